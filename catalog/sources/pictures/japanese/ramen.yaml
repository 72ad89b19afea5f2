miso-ramen:
  template: [noodleBowl, {style: charcoal, broth: '#d9963f'}]
  layers:
    - [chashu, {at: [[-62, -26, 10], [-58, 22, 100]]}]
    - [shreds, {at: [14, -48], ramp: ivory, count: 33, spread: [34, 24], length: 40, width: 4.4, tipRamp: noodle}]
    - [slab, {at: [56, 30], scatter: [40, 30, 34], size: [11, 10], cornerRadius: 4, ramp: banana, elevation: 1}]
    - [cube, {at: [50, 24, 20], ramp: '#fdf0b0', size: [28, 24]}]
    - [rings, {at: [-2, 6], count: 20, spread: [20], radius: 4.6}]
    - [boiledEgg, {at: [-6, 72, 70]}]

tonkotsu-ramen:
  template: [noodleBowl, {style: lacquer, broth: '#f1dcb4', noodles: straight, noodleRamp: '#fbe9b0'}]
  layers:
    - [nori, {at: [56, -72, 34]}]
    - [chashu, {at: [[-34, -62, 10, 1.1], [-64, -22, 100, 1.1], [-58, 28, 60, 1.1]]}]
    - [boiledEgg, {at: [70, 6, 60, 1.1]}]
    - [beniShoga, {at: [22, 66, 0, 1.15]}]
    - [rings, {at: [8, -2], count: 34, spread: [26]}]
    - [seasoning, {count: 30, spread: [80], color: '#c99a52', width: 2, length: 1.8}]

shio-ramen:
  template: [noodleBowl, {style: china, broth: '#efd48a'}]
  layers:
    - [bambooShoot, {at: [50, -54, 40], row: [4, 11, 8, 6]}]
    - [chashu, {at: [[-44, -50, 10], [-66, -8, 100]]}]
    - [boiledEgg, {at: [62, 34, 50, 1.1]}]
    - [wiltedLeaf, {at: [-22, 64], scatter: [7, 20, 12]}]
    - [shreds, {ramp: cabbage, count: 30, spread: [14], length: 38, width: 2.4}]
    - [citrusWedge, {at: [26, 70, -20, 0.85]}]

tsukemen:
  utensil: none
  layers:
    - [chopsticks, {at: [-40, 128, -92, 0.9]}]
    - - bowl
      - {at: [-62, -18], radius: 118, ramp: indigo, pattern: stripe, patternRamp: porcelain}
      - - [disc, {radii: [84], ramp: noodle, isShaded: true}]
        - [noodles, {radius: 90, width: 6, bundleCount: 8}]
        - [nori, {at: [30, -58, 24, 0.9]}]
        - [chashu, {at: [[-44, -38], [-56, 2, 80]]}]
        - [boiledEgg, {at: [-18, 54, 60]}]
    - - bowl
      - {at: [108, 48], radius: 78, ramp: charcoal, innerRamp: lacquer}
      - - [broth, {radius: 62, ramp: curry}]
        - [bambooShoot, {at: [-22, -18, 30, 0.9], row: [3, 11, 4]}]
        - [fishCake, {at: [24, -14]}]
        - [rings, {at: [0, 24], count: 16, spread: [24, 16]}]

abura-soba:
  template: [noodleBowl, {style: charcoal, noodleRamp: '#ebb85c'}]
  layers:
    - [cube, {at: [-58, -8], scatter: [13, 24, 38], ramp: pork, size: [22, 18], sauce: glaze}]
    - [bambooShoot, {at: [4, 62, 10], row: [5, 12, 0, -6]}]
    - [rings, {at: [58, 6], count: 44, spread: [26, 36], radius: 4.6}]
    - [shreddedNori, {at: [2, -62], count: 22, spread: [28, 14]}]
    - [yolk, {radius: 25}]

champon:
  template: [noodleBowl, {style: ramen, broth: '#f3e0b8', noodles: straight}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 0, 0.7], scatter: [9, 62], ramp: lime}]
    - [meatStrip, {at: [0, 0, 0, 0.85], scatter: [5, 62], ramp: pork}]
    - [shreds, {ramp: ivory, count: 18, spread: [48], length: 38, width: 4, tipRamp: noodle}]
    - [meatSlice, {scatter: [5, 68], size: [12, 42], ramp: ivory, skinRamp: '#f5809f'}]
    - [slab, {scatter: [5, 60], size: [30, 10], cornerRadius: 2, ramp: carrot}]
    - [shrimp, {at: [0, 0, 0, 0.75], ring: [3, 44, 20]}]

hiyashi-chuka:
  table: sky
  template: [pastaPlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [shreds, {at: [[0, -54, 90], [0, 54, 90]], ramp: lettuce, count: 24, spread: [10, 20], length: 70, width: 5, disorder: 0.18, curl: 1}]
    - [shreds, {at: [[48, -27, -30], [-48, 27, -30]], ramp: ham, count: 21, spread: [10, 19], length: 70, width: 6, disorder: 0.18, curl: 1}]
    - [shreds, {at: [[48, 27, 30], [-48, -27, 30]], ramp: omelette, count: 27, spread: [10, 20], length: 68, width: 4.6, disorder: 0.2, curl: 4}]
    - [wedge, {at: [0, -2, -50], row: [3, 15, 6, 14]}]

yakisoba:
  template: [plate, {style: blue, radii: [138, 138]}]
  layers:
    - [disc, {radii: [96], ramp: '#d4913f', isShaded: true}]
    - [noodles, {radius: 106, ramp: '#d4913f', width: 4.6, waveAmplitude: 2, bundleCount: 12}]
    - [cube, {scatter: [11, 86], ramp: lime, size: [28, 20], sauce: stock}]
    - [meatStrip, {at: [0, 0, 0, 0.85], scatter: [6, 74], ramp: pork}]
    - [slab, {scatter: [7, 80], size: [30, 9], cornerRadius: 2, ramp: carrot}]
    - [seasoning, {count: 110, spread: [50], color: '#3e7f24', width: 2, length: 1.4}]
    - [beniShoga, {at: [4, 0, 0, 1.1]}]
