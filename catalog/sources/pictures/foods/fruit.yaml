mandarin:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [speckledFruit, {at: [-14, -16], ramp: '#ff9420', radii: [46, 39]}]
    - [fruitLeaf, {at: [-12, -42, -22]}]
    - [calyx, {at: [-13, -41], radius: 7, innerRatio: 0.55}]
    - [mandarinSegment, {at: [[-22, 46, 10], [22, 42, -24], [52, 10, -66]]}]

orange:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [speckledFruit, {at: [-22, -20], ramp: '#fb8a1c', radii: [46, 45]}]
    - [fruitLeaf, {at: [-22, -54, -8]}]
    - [calyx, {at: [-23, -53], radius: 6, innerRatio: 0.55}]
    - [citrusHalf, {at: [26, 26, 0, 1.12], skinRamp: '#fb8a1c'}]

citrus-fruit:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [speckledFruit, {at: [-20, -26], ramp: '#d5dc52', radii: [45, 44]}]
    - [citrusHalf, {at: [30, 10, 0, 1.15], ramp: '#fa6f5e', skinRamp: '#fdb23c'}]
    - [citrusHalf, {at: [-30, 38, 0, 0.8], ramp: '#fbdc3c'}]

grapes:
  template: [dessertPlate, {style: yellow}]
  utensil: none
  layers:
    - [grapeBunch, {at: [0, 2, 24, 1.06], ramp: '#84409a'}]

blueberries:
  template: [smallBowl, {style: white}]
  utensil: spoon
  layers:
    - [crownedBlueberry, {at: [0, 0, 0, 0.9], scatter: [26, 47]}]
    - [crownedBlueberry, {scatter: [9, 30]}]
    - [herbSprig, {at: [20, -22, 20, 0.6], leafCount: 2}]

cherries:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [cherryPair, {at: [[-32, -20, 14, 1.05], [34, -18, -16, 1.05], [0, 30, 4, 1.1]]}]
    - [fruitLeaf, {at: [-19, -56, -8, 0.8]}]

peach:
  table: sky
  template: [dessertPlate, {style: green}]
  layers:
    - [wholePeach, {at: [-12, -8, -8, 1.08]}]
    - [fruitLeaf, {at: [[-17, -47, -24], [-17, -47, 204, 0.75]]}]
    - [wedge, {at: [[44, 24, -62], [20, 48, -24]], ramp: '#ffdc8c', skinRamp: '#f4707a'}]

asian-pear:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [speckledFruit, {at: [-14, -14], ramp: '#e3b552', speckleColor: '#fff3c8', radii: [48, 45]}]
    - [line, {path: 'M-24 -45Q-14 -38 -4 -45', color: '#9a6c22', width: 1.4}]
    - [drizzle, {path: 'M-14 -43Q-15 -56 -9 -66', ramp: walnut, thickness: 3}]
    - [wedge, {at: [[48, 14, -70, 1.1], [28, 40, -36, 1.1], [-10, 52, 0, 1.1]], ramp: '#fff6d8', skinRamp: '#e3b552'}]

persimmon:
  template: [dessertPlate, {style: charcoal}]
  layers:
    - [slab, {at: [-12, -14, -10], size: [94, 86], cornerRadius: 42, ramp: '#fa7d1c', isGlossy: true}]
    - [calyx, {at: [-12, -20, 30], pointCount: 4, radius: 36, innerRatio: 0.42, rounding: 0.36, ramp: '#728c38'}]
    - [wedge, {at: [[48, 22, -62, 1.05], [14, 50, -16, 1.05]], ramp: '#ffab45', skinRamp: '#f06f14'}]

kiwi:
  template: [dessertPlate, {style: rose}]
  utensil: spoon
  layers:
    - [speckledFruit, {at: [-14, -32, -24], ramp: '#a67c45', radii: [44, 33]}]
    - [kiwiHalf, {at: [[42, -6, 0, 1.02], [22, 26, 20, 1.1], [-20, 34, 40, 1.16]]}]

melon:
  template: [dessertPlate, {style: blue}]
  layers:
    - [melonCrescent, {at: [-2, -32, -12], ramp: '#c8e57c', skinRamp: '#6fa04a'}]
    - [melonCrescent, {at: [2, 24, -12, 1.08]}]

watermelon:
  table: sky
  template: [dessertPlate, {style: yellow}]
  utensil: none
  layers:
    - [watermelonSlice, {at: [[-28, -12, -14, 1.02], [26, 8, 12, 1.1]]}]

cut-fruit:
  template: [smallBowl, {style: white}]
  utensil: fork
  layers:
    - [cube, {ring: [7, 39], ramp: '#ffab55', size: [23, 21]}]
    - [cube, {scatter: [7, 40], ramp: lemon, size: [21, 19]}]
    - [kiwiHalf, {at: [[-24, -20, 0, 0.6], [24, 24, 0, 0.6]]}]
    - [strawberry, {at: [[22, -22, 30, 0.8], [-20, 24, 200, 0.8]], hasCalyx: false}]
    - [crownedBlueberry, {at: [[0, 0, 0, 0.7], [-42, 6, 0, 0.65], [43, -2, 50, 0.65], [0, -42, 90, 0.65], [2, 44, 0, 0.65]]}]

pineapple:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [shape, {at: [26, -22, 40], row: [5, 0, 0, 22], path: 'M-7 0Q-9 -28 0 -52Q9 -28 7 0Z', radii: [8, 14], ramp: herb}]
    - [pineappleRing, {at: [[-28, -20], [28, 8], [-14, 32]]}]

mango:
  template: [dessertPlate, {style: celadon}]
  layers:
    - [shape, {at: [-28, -10, 10], path: 'M4 -52C44 -50 44 10 18 38C4 54 -18 58 -22 44C-42 10 -36 -52 4 -52Z', radii: [36, 44], ramp: '#f6683a', isGlossy: true}]
    - [fruitLeaf, {at: [-16, -60, -4]}]
    - [scoredMango, {at: [24, 12, 22, 0.94]}]

dragon-fruit:
  template: [dessertPlate, {style: celadon}]
  utensil: spoon
  layers:
    - [dragonFruitHalf, {at: [[-28, -6, -20, 0.96], [28, 18, 22, 1.02]]}]

tropical-fruit:
  template: [board, {ramp: birch}]
  layers:
    - [fruitLeaf, {at: [[-10, 0, -36, 3.6], [10, 10, 160, 3.2]]}]
    - [pearShapedHalf, {at: [-62, -6, -16, 1.85], ramp: '#fb9a38', centerColor: '#fa7a36', skinRamp: '#9cb53a', hasSeeds: true}]
    - [speckledFruit, {at: [62, -42, 0, 1.2], ramp: '#a9d45e'}]
    - [speckledFruit, {at: [[42, 42, 0, 0.68], [100, 36, 0, 0.68]], ramp: '#e04a55', speckleColor: '#8f1c2c'}]
    - [speckledFruit, {at: [74, 78, 0, 0.7], ramp: '#e04a55', speckleColor: '#8f1c2c'}]
    - [disc, {at: [73, 73], radii: [24, 22], ramp: ivory, isGlossy: true, elevation: 1}]

avocado:
  template: [dessertPlate, {style: rose}]
  utensil: spoon
  layers:
    - [pearShapedHalf, {at: [-32, -6, -14]}]
    - [pearShapedHalf, {at: [32, 6, 16, 1.05], hasPit: true}]

dried-fruit:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [driedFruitPiece, {at: [-26, -20, -48], row: [4, 15, 12, 12], ramp: '#fdbb2e', radii: [40, 14]}]
    - [driedFruitPiece, {at: [[42, -20], [50, 12, 60], [20, 12, 120], [28, 44, 30], [-4, 40, 80]], ramp: '#f58a24', radii: [21, 17]}]
    - [driedFruitPiece, {at: [[-34, 42, 20], [-48, 30, 100], [-22, 58, 60], [8, 62, 0], [18, -46, 40], [34, -50, 120], [4, -60, 0]], ramp: '#a8324a', radii: [10, 7]}]

muscat-grapes:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [grapeBunch, {at: [0, 2, -24, 1.06], ramp: '#bfe06a'}]
