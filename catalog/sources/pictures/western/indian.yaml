butter-chicken:
  template: [ricePlate, {style: indigo, sauce: '#e8742a'}]
  layers:
    - [chunk, {at: [48, 8], scatter: [8, 50, 68], ramp: '#ee9a48', sauce: '#e8742a', radius: 20}]
    - [drizzle, {at: [48, 8, 80], ramp: ivory, size: [120, 44], turnCount: 6, thickness: 3}]
    - [herbFlecks, {at: [46, 8], spread: [54, 70]}]
    - [herbSprig, {at: [-62, -14, 0, 0.8]}]

dal:
  template: [ricePlate, {style: charcoal, sauce: '#eeb02e'}]
  layers:
    - [glossyHeap, {at: [47, 8], count: 90, spread: [66, 84], ramp: '#f6c64c', radii: [5, 4]}]
    - [drizzle, {at: [48, 8], ramp: chili, path: 'M-36 8C-40 -46 36 -50 36 -4C36 34 -14 38 -16 6', thickness: 4}]
    - [cube, {at: [48, 8], scatter: [6, 48, 62], ramp: tomato, size: [12, 11]}]
    - [herbSprig, {at: [52, 4, 0, 0.8]}]

palak-paneer:
  template: [soupBowl, {style: brass, broth: '#5b9234'}]
  utensil: brassSpoon
  layers:
    - [sauce, {radii: [104, 104], ramp: '#5b9234', jitter: 0.02}]
    - [drizzle, {ramp: ivory, path: 'M-80 10C-84 -90 80 -96 80 -4C80 76 -44 88 -46 14', thickness: 3}]
    - [cube, {scatter: [10, 70], ramp: dough, size: [32, 30]}]
    - [groundSpice, {count: 50, spread: [60], color: '#d9541e'}]

chicken-biryani:
  template: [riceBowl, {style: charcoal, riceRamp: '#f7c95a'}]
  utensil: brassSpoon
  layers:
    - [seasoning, {count: 110, spread: [102], color: '#fff9ea', width: 3.4, length: 8}]
    - [seasoning, {count: 70, spread: [102], color: '#ee8420', width: 3.4, length: 8}]
    - [drumstick, {at: [4, -10, -30, 1.15], ramp: '#cf6526'}]
    - [boiledEgg, {at: [48, 52, 30]}]
    - [onionSlice, {at: [-40, -60], scatter: [3, 20], ramp: redOnion}]
    - [herbSprig, {at: [-14, 64, 0, 0.8]}]

tandoori-chicken:
  template: [plate, {style: charcoal}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [5, 76, 130, 200]}]
    - [drumstick, {at: [[-2, -26, -18, 1.35], [14, 42, -14, 1.35]], ramp: '#d94a22'}, [[line, {path: 'M-46 -16l8 30M-28 -18l8 34M-10 -14l6 26', color: '#7a1f0c', width: 4, opacity: 0.7}]]]
    - [onionSlice, {at: [-76, 56, 0, 1.1], scatter: [4, 14], ramp: redOnion}]
    - [citrusWedge, {at: [66, 78, -30, 1.1]}]

samosa:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [toastedTriangle, {at: [[-50, -4, -16, 2.3], [42, -34, 44, 2.2]], ramp: crust, bevel: 5}, [[line, {path: 'M0 -27L2 6L23 17M2 6L-22 17', color: '#fbdc98', width: 1.4}]]]
    - [dip, {at: [50, 64], ramp: herb, radius: 42, bowlRamp: brass, oilColor: '#c4e996'}]
    - [onionSlice, {at: [-30, 76], scatter: [3, 16, 8], ramp: redOnion}]

naan:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [blisteredNaan, {at: [2, 0, -24, 1.28]}, [[herbFlecks, {at: [-14, 0], spread: [62, 36]}]]]

chana-masala:
  template: [ricePlate, {style: indigo, sauce: '#cf6226'}]
  layers:
    - [glossyHeap, {at: [47, 8], count: 52, spread: [62, 80], ramp: '#efbb68', radii: [9.5, 8.5]}]
    - [onionSlice, {at: [52, -14, 0, 0.8], row: [2, 12, 8], ramp: '#c773ab'}]
    - [herbSprig, {at: [50, 20, 0, 0.8]}]
