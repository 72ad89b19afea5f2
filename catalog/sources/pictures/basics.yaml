rice:
  template: [smallBowl, {style: indigo}]
  layers:
    - [rice, {radii: [55], grainSize: 3.8}]
    - [seasoning, {count: 10, spread: [13], color: '#c99a52', width: 1.8, length: 1.6}]

toast:
  template: [dessertPlate, {style: blue}]
  layers:
    - [toast, {at: [0, 0, -10, 0.88]}]
    - [sauce, {radii: [21, 18], ramp: noodle, jitter: 0.16}]
    - [cube, {at: [0, -2, 20], ramp: noodle, size: [23, 20]}]

green-salad:
  template: [bowl, {style: wood}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.35], ring: [8, 70]}]
    - [ruffledLeaf, {at: [0, 0, 0, 1.2], scatter: [5, 48], ramp: cabbage}]
    - [roundSlice, {at: [-34, 30], row: [4, 20, 14], radius: 24}]
    - [onionSlice, {at: [0, -14, 0, 1.3], scatter: [4, 56], ramp: redOnion}]
    - [cherryTomato, {at: [[50, -30, 0, 1.45], [-40, -48, 40, 1.45], [58, 24, 80, 1.35]]}]

fried-egg:
  template: [dessertPlate, {style: celadon}]
  layers:
    - [friedEgg, {at: [0, 0, 0, 1.45]}]
    - [seasoning, {at: [10, 12], count: 16, spread: [34], color: '#6b4a32', width: 1.1, length: 0.5}]

boiled-egg:
  template: [smallBowl, {style: indigo}]
  layers:
    - [boiledEgg, {at: [[-24, -4, -14, 1.15], [25, 6, 16, 1.15]]}]

yogurt:
  template: [smallBowl, {style: indigo}]
  utensil: woodenSpoon
  layers:
    - [blob, {radii: [56], ramp: ivory, jitter: 0.02, elevation: 1}]
    - [line, {path: 'M-36 8C-40 -36 30 -44 34 -4C36 28 -14 34 -16 6C-16 -12 10 -14 12 0', color: '#eddfc0', width: 4}]
    - [herbSprig, {at: [12, -4, 10, 0.6], leafCount: 2}]

banana:
  table: sky
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [banana, {at: [2, 0, -8, 1.05]}]

apple:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [roundFruit, {at: [0, 4], ramp: berry, radius: 54, blushColor: '#ffd968'}]

strawberries:
  template: [smallBowl, {style: white}]
  utensil: fork
  layers:
    - [strawberry, {at: [0, 0, 100, 0.9], ring: [6, 36]}]
    - [strawberry, {at: [0, 0, 10, 0.95]}]

coffee: {template: [cup, {liquid: coffee, foam: '#c98f52'}]}

green-tea: {template: [mug, {liquid: '#b5c957', ramp: clay, hasHandle: false, mat: celadon}]}

milk: {template: [glass, {liquid: ivory, mat: '#8fb4d6'}]}

soy-milk:
  template: [glass, {liquid: dough, shape: short, mat: celadon}]
  layers:
    - [disc, {at: [72, 84], scatter: [7, 26, 14], radii: [9, 8], ramp: onion}]

orange-juice:
  template: [glass, {liquid: yolk, straw: herb}]
  layers:
    - [citrusWedge, {at: [62, 82, -24, 1.6], ramp: carrot}]

beer: {template: [glass, {shape: stein, liquid: beer, foam: ivory, hasBubbles: true, mat: indigo}]}

red-wine: {template: [glass, {shape: wine, liquid: '#8f1d3a'}]}
