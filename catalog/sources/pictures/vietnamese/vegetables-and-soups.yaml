rau-muong-xao-toi:
  template: [plate, {style: blue}]
  layers:
    - [wiltedLeaf, {at: [0, 0, 0, 1.4], scatter: [26, 84, 72]}]
    - [shreds, {at: [0, 0, -20], ramp: lettuce, count: 36, spread: [66, 60], width: 6, length: 70, disorder: 0.7}]
    - [wiltedLeaf, {at: [0, 0, 0, 1.2], scatter: [8, 64]}]
    - [chunk, {scatter: [11, 58], ramp: dough, radius: 7}]
    - [rings, {count: 3, spread: [40], radius: 5, ramp: tomato}]

canh-chua:
  template: [soupBowl, {style: china, broth: '#eeb050', submerged: [[sproutHeap, {ring: [3, 66]}]]}]
  layers:
    - [wedge, {at: [0, 0, 90, 1.1], ring: [3, 78, -50]}]
    - [chunk, {ring: [3, 78, -10], ramp: lemon, radius: 19}]
    - [pod, {at: [0, 0, 60], ring: [3, 74, 26]}]
    - [riverFishSteak, {at: [0, 0, 20, 1.1]}]
    - [herbFlecks, {count: 40, spread: [84]}]
    - [rings, {count: 4, spread: [50], radius: 5, ramp: tomato}]

canh-rau:
  template: [soupBowl, {style: white, broth: '#dcd88a', submerged: [[wiltedLeaf, {at: [0, 0, 0, 1.25], scatter: [28, 88]}]]}]
  layers:
    - [wiltedLeaf, {at: [0, 0, 0, 1.2], scatter: [9, 56]}]
    - [mince, {count: 20, spread: [66], ramp: '#e8c4a0', size: 7}]

canh-bi:
  template: [soupBowl, {style: indigo, broth: '#eedc9c'}]
  layers:
    - [wedge, {at: [0, 0, 0, 1.15], scatter: [13, 78], ramp: cabbage, skinRamp: lettuce}]
    - [shrimp, {at: [0, 0, 0, 0.68], scatter: [6, 64]}]
    - [rings, {count: 20, spread: [84]}]

canh-kho-qua:
  template: [soupBowl, {style: clay, broth: '#eedc9c'}]
  layers:
    - - group
      - {ring: [4, 56, -60]}
      - - [disc, {ring: [12, 31], radii: [9], ramp: '#93b548', elevation: 2}]
        - [disc, {radii: [33], ramp: '#bcd478', elevation: 0, bevel: 1}]
        - [mince, {count: 34, spread: [19], size: 5, ramp: '#dcab7c'}]
    - [rings, {count: 18, spread: [92]}]
    - [herbSprig, {at: [0, 0, 0, 0.75], leafCount: 4}]

goi-ga:
  template: [plate, {style: indigo}]
  layers:
    - [shreddedCabbage, {at: [0, 0, 90, 1.05], ring: [4, 44]}]
    - [shreds, {ramp: carrot, count: 22, spread: [80], layerCount: 1}]
    - [shreds, {ramp: '#f3d6a8', count: 21, spread: [54], length: 40, width: 9}]
    - [onionSlice, {scatter: [5, 68], ramp: redOnion}]
    - [herbSprig, {at: [0, 0, 0, 0.65], scatter: [5, 64], leafCount: 2}]
    - [friedShallots]

nom-du-du:
  template: [plate, {style: charcoal}]
  layers:
    - [blob, {radii: [90, 82], ramp: cabbage}]
    - [shreds, {ramp: cabbage, count: 130, spread: [82, 74], length: 52, width: 4}]
    - [shreds, {ramp: carrot, count: 26, spread: [76, 68], length: 44, layerCount: 1}]
    - [slab, {scatter: [8, 46], size: [38, 17], cornerRadius: 3, ramp: '#a9482a', browning: 0.4}]
    - [peanutCrumbs, {count: 30, spread: [48]}]
    - [herbSprig, {at: [0, 0, 0, 0.7], ring: [3, 62]}]
