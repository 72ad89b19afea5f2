beef-pho:
  table: peach
  template: [noodleBowl, {style: celadon, broth: stock, noodles: flat}]
  layers:
    - [beefSlice, {at: [[-42, -58, -50], [-8, -68, -70], [28, -62, -56], [56, -40, -30], [70, -8, -10], [18, -28, -40]]}]
    - [shreds, {at: [-70, 6, 80], ramp: cabbage, tipRamp: noodle, count: 12, spread: [22], length: 36, curl: 12, disorder: 0.9}]
    - [onionSlice, {at: [-16, -14, 0, 0.9], scatter: [6, 36, 20], ramp: redOnion}]
    - [rings, {count: 26, spread: [92], radius: 3.4}]
    - [herbSprig, {at: [4, 14, 20], leafCount: 4}]
    - [citrusWedge, {at: [62, 56, -42], ramp: lime}]
    - [rings, {at: [-12, 44], count: 5, spread: [46, 30], radius: 5.4, ramp: tomato}]

banh-mi:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -24, 1.12]}
      - - [baguette, {at: [0, -24], isScored: false}]
        - [roundSlice, {at: [0, -26], row: [6, 32], radius: 18}]
        - [disc, {at: [0, -10], row: [4, 46], radii: [30, 20], ramp: ham}]
        - [shreds, {at: [0, -10], ramp: carrot, count: 15, spread: [82, 8], disorder: 0.7}]
        - [herbSprig, {at: [0, -16, -70, 0.65], row: [3, 62]}]
        - [baguette, {at: [0, 28]}]

com-tam:
  template: [ricePlate]
  layers:
    - [roundSlice, {at: [44, -76], row: [3, 20, 8], radius: 19}]
    - [wedge, {at: [94, -30, 240], row: [2, 8, 20]}]
    - [steak, {at: [26, 44, -20, 1.08], ramp: glaze}]
    - [rings, {at: [-58, -36], count: 14, spread: [24]}]

bun-cha:
  layers:
    - [plate, {at: [92, -44], radii: [96, 96], ramp: indigo, bandRamp: porcelain}]
    - [pastaNest, {at: [96, -48], radius: 70, ramp: ivory, width: 3.4}]
    - [ruffledLeaf, {at: [120, 84], scatter: [4, 30, 18]}]
    - [herbSprig, {at: [122, 84], leafCount: 4}]
    - - bowl
      - {at: [-66, 20], radius: 116, ramp: indigo, innerRamp: porcelain, pattern: scallop}
      - - [broth, {radius: 94, ramp: stock}]
        - [cube, {scatter: [7, 76], size: [22, 20], ramp: carrot}]
        - [cube, {scatter: [6, 74], size: [22, 20], ramp: cabbage}]
        - [meatStrip, {at: [22, 34], scatter: [4, 30]}]
        - [blob, {at: [[-40, 8, 20], [-18, -40], [34, -26, 70]], radii: [29, 26], ramp: glaze, browning: 0.7, hasGrillMarks: true}]
        - [rings, {count: 5, spread: [50], ramp: tomato}]

fresh-spring-rolls:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [summerRoll, {at: [0, 0, -18, 1.35], row: [3, 14, 62]}]
  extras:
    - [dip, {at: [150, 96], radius: 42, ramp: shoyu, bowlRamp: celadon}]

chicken-sticky-rice:
  template: [bowl, {style: clay}]
  utensil: spoon
  layers:
    - [slab, {at: [0, 0, 20], size: [196, 196], cornerRadius: 40, ramp: herb}]
    - [rice, {radii: [92], grainSize: 5}]
    - [meatSlice, {at: [0, -4, 14, 1.1], row: [5, 24, 3], ramp: pork, skinRamp: fried}]
    - [mince, {at: [-14, 52], count: 9, spread: [26, 10], ramp: crumb}]
    - [rings, {at: [4, -6], count: 14, spread: [46, 24]}]

grilled-pork-skewers:
  template: [platter, {ramp: celadon}]
  layers:
    - [ruffledLeaf, {at: [-24, 0, 0, 1.7], row: [3, 70]}]
    - [skewer, {at: [4, 0, -6, 1.25], row: [3, 4, 52]}]
    - [seasoning, {at: [-22, 0], count: 40, spread: [86, 66], color: '#fff1cc', width: 2, length: 1.8}]

vietnamese-iced-coffee: {template: [glass, {liquid: '#7a4420', bottom: dough, hasIce: true, straw: lacquer, mat: celadon}]}
