banh-mi-trung:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, 18, 1.1]}
      - - [baguette, {at: [0, -30], isScored: false}]
        - [roundSlice, {at: [0, -30], row: [6, 32], radius: 18}]
        - [friedEgg, {at: [0, -12, 0, 0.92], row: [2, 76]}]
        - [herbSprig, {at: [0, -8, -70, 0.6], row: [3, 82]}]
        - [rings, {at: [0, -22], count: 4, spread: [70, 8], ramp: tomato}]
        - [baguette, {at: [0, 34]}]

banh-mi-thit-nuong:
  template: [plate, {style: blue}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -20, 1.1]}
      - - [baguette, {at: [0, -30], isScored: false}]
        - [roundSlice, {at: [0, -34], row: [6, 30], radius: 18}]
        - [blob, {at: [0, -10, -30], row: [5, 38], radii: [28, 20], ramp: glaze, hasGrillMarks: true}]
        - [shreds, {at: [0, -2], ramp: carrot, count: 12, spread: [80, 4], disorder: 0.6}]
        - [herbSprig, {at: [0, -24, -70, 0.55], row: [3, 62]}]
        - [baguette, {at: [0, 36]}]

banh-mi-chao:
  template: [skillet]
  utensil: none
  layers:
    - [sauce, {radii: [106, 104], ramp: '#d9622a', jitter: 0.04}]
    - [friedEgg, {at: [-40, -36, 0, 1.3]}]
    - [sausage, {at: [54, -36, 60], row: [2, 24, -10]}]
    - [slab, {at: [-46, 52, 20], size: [56, 42], ramp: '#c48e6c', browning: 0.3}]
    - [meatStrip, {at: [26, 46], scatter: [5, 24]}]
    - [herbSprig, {at: [2, 10, 0, 0.8]}]
  extras:
    - [baguette, {at: [150, 40, -74, 0.88]}]

bo-kho:
  template: [soupBowl, {style: china, broth: '#c4501c'}]
  utensil: none
  layers:
    - [chunk, {ring: [6, 78], ramp: carrot, radius: 20}]
    - [chunk, {scatter: [8, 58], ramp: beef, radius: 25, isFibrous: true}]
    - [onionSlice, {scatter: [5, 54], ramp: ivory}]
    - [herbSprig, {leafCount: 4}]
  extras:
    - [baguette, {at: [152, 36, -76, 0.88]}]

banh-cuon:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [riceSheetRoll, {at: [-26, 0, -14, 1.1], row: [4, 6, 43]}]
    - [meatSlice, {at: [84, -18, 70], row: [3, 4, 26], size: [28, 56], ramp: '#f3d6c2', skinRamp: fried}]
    - [friedShallots, {at: [-26, 0], count: 34, spread: [36, 62]}]
    - [herbSprig, {at: [54, -72, 0, 0.9], leafCount: 4}]
  extras:
    - [nuocChamDip, {at: [150, 96]}]

xoi-xeo:
  template: [plate, {style: blue}]
  utensil: spoon
  layers:
    - [bananaLeafLiner, {at: [0, 0, -14]}]
    - [rice, {radii: [88], ramp: '#fad24e', grainSize: 5}]
    - [blob, {scatter: [9, 42], radii: [28, 15], ramp: '#fdeaa0', elevation: 2, bevel: 2}]
    - [friedShallots, {at: [0, 0, 0, 1.3], count: 30, spread: [26]}]

xoi-man:
  template: [riceBowl, {style: indigo}]
  utensil: spoon
  layers:
    - [pepperoniRound, {ring: [5, 68, -170, 120], radius: 19}]
    - [slab, {at: [56, -26, 60], row: [4, 12, -6], size: [62, 14], ramp: '#f3ccb6', cornerRadius: 3}]
    - [shreds, {at: [-36, 42], ramp: onion, count: 110, spread: [32], length: 14, width: 1.8, shadowOpacity: 0.05}]
    - [boiledEgg, {at: [46, 56, 30, 1.05]}]
    - [rings, {count: 24, spread: [28]}]
    - [friedShallots, {spread: [34]}]

xoi-gac:
  template: [plate, {style: yellow}]
  layers:
    - [bananaLeafLiner, {at: [0, 0, 20]}]
    - [rice, {ring: [6, 52], radii: [38], ramp: '#f2622c', grainSize: 5}]
    - [rice, {radii: [50], ramp: '#f2622c', grainSize: 5}]
    - [gratedCheese, {count: 26, spread: [22], color: '#ffffff'}]

chao-ga:
  template: [soupBowl, {style: china, broth: dough}]
  layers:
    - [seasoning, {count: 170, spread: [104], color: '#ffffff', width: 4, length: 4}]
    - [poachedChickenCut, {at: [-12, -22, -20, 1.1], row: [4, -29, 10]}]
    - [rings, {count: 30, spread: [66]}]
    - [friedShallots, {at: [-14, 46]}]
    - [herbSprig, {at: [40, 40, 0, 0.9], leafCount: 4}]
    - [groundSpice, {spread: [60]}]

chao-suon:
  template: [soupBowl, {style: clay, broth: ivory}]
  layers:
    - [cube, {at: [0, 0, 20], ring: [6, 68, -200, 210], ramp: crust, size: [36, 30]}, [[blob, {radii: [11, 8], ramp: dough, elevation: 0, bevel: -1}]]]
    - [chunk, {at: [22, 52], scatter: [5, 36, 20], ramp: '#dcae88', isFibrous: true}]
    - [shreds, {at: [0, -4], ramp: onion, count: 90, spread: [26], length: 14, width: 1.8, shadowOpacity: 0.05}]
    - [rings, {at: [-10, 30], count: 14, spread: [50, 30]}]

banh-gio:
  template: [plate, {style: blue}]
  utensil: spoon
  layers:
    - [bananaLeafLiner, {at: [0, 0, 40], size: 188}]
    - [shape, {path: 'M-12 -78Q-2 -90 8 -78L78 28Q84 40 70 46L8 66Q-2 68 -12 64L-76 40Q-88 34 -80 22Z', ramp: '#e4ebbe', bevel: 8, elevation: 5}]
    - [line, {path: 'M-2 -78L2 60M-18 -50L-56 12', color: '#ffffff', width: 4, opacity: 0.7}]
    - [blob, {at: [20, 16], radii: [33, 27], ramp: '#cf9a70', elevation: 0, bevel: -3}, [[mince, {count: 24, spread: [24, 18], ramp: '#c48a5c', size: 4}]]]
    - [drizzle, {at: [-30, 10, -50], ramp: chili, size: [54, 16], turnCount: 5, thickness: 5}]
    - [roundSlice, {at: [66, -46], row: [3, 10, 16], radius: 18}]

banh-chung:
  template: [plate, {style: red}]
  layers:
    - - slab
      - {at: [-34, -24, -10], size: [136, 136], cornerRadius: 12, ramp: herb, elevation: 6}
      - - [drizzle, {path: 'M-22 -67V67M22 -67V67M-67 -22H67M-67 22H67', ramp: birch, thickness: 5}]
    - - slab
      - {at: [44, 48, -16], size: [122, 82], cornerRadius: 16, ramp: '#a9cc6c', elevation: 6}
      - - [seasoning, {count: 110, spread: [58, 38], color: '#dcecb0', width: 3, length: 3}]
        - [blob, {radii: [44, 24], ramp: noodle, elevation: 0}]
        - [blob, {radii: [28, 10], ramp: '#e8ac94', jitter: 0.2, elevation: 0}]

xoi-bap:
  template: [plate, {style: yellow}]
  utensil: spoon
  layers:
    - [bananaLeafLiner, {at: [0, 0, 12]}]
    - [rice, {radii: [88], grainSize: 5}]
    - [glossyHeap, {count: 60, spread: [76], ramp: banana, radii: [7, 6]}]
    - [friedShallots, {at: [0, 0, 0, 1.3], count: 20, spread: [20]}]
