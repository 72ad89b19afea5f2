thit-kho-trung:
  template: [soupBowl, {style: china, broth: shoyu}]
  utensil: chopsticks
  layers:
    - [meatSlice, {at: [[-56, -34, 60], [-4, -62, 100], [-62, 28, 110], [-6, -4, 70], [-14, 58, 80]], size: [54, 56], ramp: caramelSauce, hasFatLayers: true}]
    - [disc, {at: [56, -38, 40], radii: [33, 27], ramp: '#dc9c52', isGlossy: true}]
    - [boiledEgg, {at: [56, 32, 20, 1.3]}]
    - [rings, {count: 12, spread: [56]}]
    - [rings, {count: 3, spread: [44], radius: 5, ramp: tomato}]

ca-kho-to:
  template: [pot, {ramp: charcoal, broth: caramelSauce}]
  utensil: chopsticks
  layers:
    - [riverFishSteak, {at: [[-44, -36, -20, 1.15], [48, -26, 24, 1.15], [-6, 50, -50, 1.15]], ramp: '#eaa856', skinColor: '#70300e'}]
    - [shreds, {ramp: lettuce, count: 8, spread: [84], width: 5, curl: 1, length: 26, layerCount: 1}]
    - [pod, {at: [[66, 50, -60], [-76, 40, 60]], ramp: tomato}]
    - [groundSpice, {spread: [70]}]

ga-luoc:
  template: [plate, {style: indigo}]
  layers:
    - [poachedChickenCut, {at: [0, 0, 90, 1.05], ring: [12, 72]}]
    - [poachedChickenCut, {at: [0, 0, 10, 1.1], row: [3, -28, -4]}]
    - [shreds, {ramp: herb, count: 14, spread: [46], width: 1.6, length: 22, layerCount: 1, curl: 2}]

ga-kho-gung:
  template: [bowl, {style: celadon}]
  layers:
    - [sauce, {radii: [102, 102], ramp: caramelSauce, jitter: 0.03}]
    - [chunk, {scatter: [13, 74], ramp: '#dd943c', radius: 26, sauce: caramelSauce}]
    - [shreds, {ramp: noodle, count: 20, spread: [58], curl: 1, layerCount: 1}]
    - [rings, {count: 16, spread: [66]}]
    - [rings, {count: 5, spread: [60], radius: 5, ramp: tomato}]

suon-xao-chua-ngot:
  template: [plate, {style: green}]
  layers:
    - [saladBed]
    - [group, {scatter: [10, 74, 66]}, [[slab, {size: [68, 12], ramp: dough}], [slab, {size: [50, 40], cornerRadius: 14, ramp: '#d9682a', browning: 0.5, isGlossy: true}]]]
    - [shreds, {ramp: lettuce, count: 9, spread: [70], width: 5, curl: 1, length: 24, layerCount: 1}]

thit-luoc:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90], ring: [7, 80]}]
    - [meatSlice, {at: [0, 0, 100], ring: [12, 70], size: [36, 64], skinRamp: onion, hasFatLayers: true}]
    - [nuocChamDip, {radius: 38, bowlRamp: porcelain}]

dau-sot-ca-chua:
  template: [plate, {style: blue}]
  layers:
    - [sauce, {radii: [108, 98], ramp: '#e8522a'}]
    - [cube, {scatter: [11, 74, 66], ramp: '#f5c35a', size: [44, 38], sauce: tomato}]
    - [rings, {count: 28, spread: [70]}]

bo-luc-lac:
  template: [plate, {style: yellow}]
  layers:
    - [saladBed, {at: [0, 0, 0, 0.98]}]
    - [tomatoRound, {ring: [4, 84, 20, 130], radius: 23}]
    - [slab, {at: [0, -6], scatter: [15, 62, 54], size: [34, 32], cornerRadius: 9, ramp: seared, isGlossy: true}]
    - [cube, {at: [0, -6], scatter: [4, 58], ramp: yolk, size: [20, 16]}]
    - [onionSlice, {at: [0, -6], scatter: [4, 52], ramp: redOnion}]

ca-chien:
  template: [platter, {ramp: celadon}]
  layers:
    - [ruffledLeaf, {at: [0, 10, 0, 1.4], row: [4, 62]}]
    - [wholeFish, {at: [0, 0, 0, 1.12], ramp: crust, backColor: '#b5601a', depth: 1.4}]
    - [rings, {at: [6, 0], count: 7, spread: [56, 22], radius: 5, ramp: tomato}]
    - [rings, {at: [6, 0], count: 12, spread: [60, 24]}]
  extras:
    - [nuocChamDip, {at: [150, 100]}]

tom-rim:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [104, 96], ramp: stock}]
    - [shrimp, {at: [0, 0, 0, 1.15], ring: [7, 66], ramp: '#ee7434'}]
    - [shrimp, {at: [0, 0, 0, 1.2], ramp: '#ee7434'}]
    - [rings, {count: 22, spread: [72]}]

cha-la-lot:
  template: [plate, {style: red}]
  layers:
    - [leafWrappedRoll, {at: [[-56, -38, -10, 1.2], [-52, 4, -10, 1.2], [-44, 46, -10, 1.2], [46, -52, -10, 1.2], [54, -10, -10, 1.2], [60, 32, -10, 1.2]]}]
    - [peanutCrumbs, {count: 26, spread: [70, 46]}]
    - [tomatoRound, {at: [16, 82], row: [2, 28, -6], radius: 20}]

trung-chien:
  template: [plate, {style: indigo}]
  layers:
    - [blob, {radii: [104, 100], ramp: omelette, jitter: 0.04, vertexCount: 26}]
    - [bakedSpots, {count: 30, spread: [88]}]
    - [mince, {count: 30, spread: [84], ramp: '#dca468'}]
    - [line, {ring: [6, 0], path: M0 0H99, color: '#c48a1c', width: 2}]
    - [rings, {count: 36, spread: [84]}]
    - [herbSprig, {at: [0, 0, 0, 0.8]}]

thit-kho-tieu:
  template: [plate, {style: blue}]
  layers:
    - [sauce, {radii: [102, 92], ramp: shoyu}]
    - [meatSlice, {scatter: [20, 76, 66], size: [32, 54], ramp: caramelSauce, hasFatLayers: true}]
    - [rings, {count: 22, spread: [70]}]
    - [rings, {count: 4, spread: [50], radius: 5, ramp: tomato}]
    - [groundSpice, {spread: [70]}]

bo-xao:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [104, 94], ramp: shoyu}]
    - [wedge, {at: [0, 0, 70], ring: [5, 80]}]
    - [wiltedLeaf, {at: [0, 0, 0, 1.2], ring: [5, 78, -54]}]
    - [meatStrip, {at: [0, 0, 0, 1.1], scatter: [15, 66, 58]}]
    - [onionSlice, {at: [0, 0, 0, 1.2], scatter: [7, 68], ramp: dough}]
    - [shreds, {ramp: lettuce, count: 11, spread: [72], width: 7, curl: 1, length: 36, layerCount: 1}]
