spaghetti-bolognese:
  table: cream
  template: [pastaPlate]
  layers:
    - [brothOverlay, {radius: 76, ramp: carrot}]
    - [sauce, {radii: [65, 62], ramp: ragu, jitter: 0.1}]
    - [mince, {count: 70, spread: [66, 63], ramp: ragu, size: 4}]
    - [mince, {count: 64, spread: [57, 54]}]
    - [cube, {scatter: [9, 50], ramp: tomato, size: [9, 8]}]
    - [seasoning, {count: 70, spread: [26], color: '#fff3c9', width: 2, length: 3.4}]
    - [herbSprig, {at: [8, -10, -40, 0.82]}]
    - [seasoning, {count: 36, spread: [100], color: '#3f8a30', width: 1.9, length: 1.5}]

toast-and-egg-set:
  table: sky
  template: [plate, {style: yellow, radii: [160, 138]}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[26, -72, -20], [92, -36, 80], [66, -68, 36]]}]
    - [ruffledLeaf, {at: [[38, -38, -90, 0.8], [64, -40, 30, 0.8]]}]
    - [roundSlice, {at: [[34, -70], [46, -58], [42, -40]]}]
    - [cherryTomato, {at: [[78, -62, 0, 0.95], [94, -32, 30, 0.95]]}]
    - [toast, {at: [-66, 0, -12, 1.06]}, [[sauce, {radii: [23, 20], ramp: noodle, jitter: 0.16}], [cube, {at: [0, -2, 20], ramp: noodle, size: [25, 22]}]]]
    - [friedEgg, {at: [60, 48, 0, 1.2]}, [[seasoning, {at: [8, 10], count: 14, spread: [20], color: '#6b4a32', width: 0.9, length: 0.5}]]]

hamburger:
  template: [dessertPlate, {style: red}]
  utensil: none
  layers:
    - [filledBun, {at: [0, -2, 0, 0.96], fillings: [patty, onion, tomato, lettuce]}]

margherita-pizza:
  template: [plate, {style: green, radii: [140, 140]}]
  utensil: none
  layers:
    - [pizza, {at: [0, 0, 0, 1.05]}]
    - [blob, {scatter: [9, 80], radii: [22, 19], ramp: dough, jitter: 0.16, elevation: 1}]
    - [herbSprig, {at: [0, 0, 0, 0.85], scatter: [4, 68], leafCount: 2}]

ham-sandwich:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[-26, -38, -14, 1.05], [18, 24, 8, 1.1]], fillings: [lettuce, ham, cheese]}]

pancakes:
  template: [plate]
  utensil: fork
  layers:
    - [pancake, {at: [-4, 0], row: [3, -3, -14], radius: 88}]
    - [blob, {at: [0, -8], radii: [48, 40], ramp: shoyu, jitter: 0.2, elevation: 1, bevel: 2, isGlossy: true}]
    - [cube, {at: [-6, -18, 20], ramp: noodle, size: [32, 28]}]
    - [strawberry, {at: [[92, 44, 30, 1.1], [62, 78, -30, 1.1]]}]

oatmeal:
  template: [soupBowl, {style: indigo, broth: dough}]
  utensil: woodenSpoon
  layers:
    - [seasoning, {count: 130, spread: [102], color: '#dfc08a', width: 5.5, length: 4}]
    - [seasoning, {count: 80, spread: [100], color: '#fffaea', width: 4.5, length: 4}]
    - [roundSlice, {ring: [5, 62, -190, 170], ramp: sponge, skinRamp: sponge, radius: 24}]
    - [drizzle, {at: [-4, 14, -30], ramp: beer, size: [80, 30], turnCount: 6}]
    - [disc, {at: [44, 46], scatter: [9, 32, 28], radii: [11], ramp: blueberry, isGlossy: true}]
    - [herbSprig, {at: [54, 14, 20, 0.7], leafCount: 2}]

roast-chicken:
  template: [plate, {style: green}]
  utensil: fork
  layers:
    - [wedge, {at: [-52, -54], scatter: [6, 40, 28], ramp: potato, skinRamp: fried}]
    - [broccoli, {at: [[20, -78, 0, 1.1], [62, -60, 40, 1.1]]}]
    - [chunk, {at: [[-98, 0], [-90, 30, 50]], ramp: carrot}]
    - [drumstick, {at: [[6, 2, -18, 1.25], [26, 56, -20, 1.25]]}]
    - [seasoning, {at: [-10, 36], count: 22, spread: [44], color: '#459b38', width: 2, length: 2}]

beef-steak:
  template: [plate]
  utensil: fork
  layers:
    - [shreds, {at: [-34, -60, -20], ramp: potato, count: 15, spread: [30, 22], length: 70, width: 9, curl: 1, disorder: 0.5}]
    - [broccoli, {at: [[46, -68, 10, 1.1], [84, -40, 50, 1.1]]}]
    - [steak, {at: [0, 32, -10, 1.35]}]
    - [cube, {at: [0, 22, 15], ramp: noodle, size: [26, 22]}]
    - [seasoning, {at: [0, 22], count: 12, spread: [18], color: '#459b38', width: 2, length: 1.6}]

strawberry-shortcake:
  template: [dessertPlate]
  layers:
    - [cakeSlice, {at: [0, 4], fruitRamp: berry}]
    - [bun, {at: [[-14, -12], [42, -20]], radius: 10}]
    - [strawberry, {at: [18, -34, 180, 0.85], hasCalyx: false}]
