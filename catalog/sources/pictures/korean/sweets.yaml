hotteok:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [griddleCake, {at: [-18, -16], radius: 48, ramp: onion}]
    - [griddleCake, {at: [16, 16], radius: 50, ramp: crust}]
    - [sauce, {at: [18, 16], radii: [22, 17], ramp: curry, jitter: 0.2}]
    - [disc, {at: [18, 16], scatter: [9, 16, 12], radii: [4, 2.4], ramp: dough, elevation: 1}]
    - [disc, {at: [18, 16], scatter: [4, 15], radii: [4.4, 2.4], ramp: lettuce, elevation: 1}]

patbingsu:
  utensil: brassSpoon
  layers:
    - [disc, {radii: [134], ramp: celadon}]
    - [snowIceBowl]
    - [blob, {at: [0, -60], radii: [50, 30], ramp: '#7c3028'}]
    - [disc, {at: [0, -62], scatter: [34, 44, 24], radii: [7, 5], ramp: '#96423a', elevation: 1}]
    - [cube, {at: [[-54, -8, 20], [-18, 8, -10], [22, 6, 14], [56, -12, -20], [0, -90, 10]], size: [24, 21], ramp: onion}]

songpyeon:
  template: [dessertPlate, {style: charcoal}]
  layers:
    - [shape, {at: [-30, -26, -20], path: 'M-29 10C-26 -26 26 -26 29 10Q0 24 -29 10Z', radii: [24, 18], ramp: ivory, isGlossy: true}]
    - [shape, {at: [32, -22, 24], path: 'M-29 10C-26 -26 26 -26 29 10Q0 24 -29 10Z', radii: [24, 18], ramp: '#f7a8b8', isGlossy: true}]
    - [shape, {at: [-28, 26, 10], path: 'M-29 10C-26 -26 26 -26 29 10Q0 24 -29 10Z', radii: [24, 18], ramp: '#7fa850', isGlossy: true}]
    - [shape, {at: [30, 30, -16], path: 'M-29 10C-26 -26 26 -26 29 10Q0 24 -29 10Z', radii: [24, 18], ramp: noodle, isGlossy: true}]

yakgwa:
  template: [dessertPlate, {style: celadon}]
  layers:
    - [flutedDisc, {ring: [3, 37], radius: 34, ramp: '#c9772c', fluteCount: 10, isEmbossed: true}]
    - [disc, {ring: [3, 37], radii: [5, 3], ramp: dough, elevation: 1}]

sikhye:
  template: [cup, {liquid: '#e6d5a8', hasHandle: false, saucer: wood}]
  layers:
    - [seasoning, {count: 60, spread: [56], color: '#fffdf4', width: 4.4, length: 5}]
    - [rings, {count: 3, spread: [20], radius: 7, ramp: lacquer}]
    - [disc, {scatter: [4, 38], radii: [7, 4], ramp: noodle, elevation: 1}]

misugaru:
  template: [glass, {shape: short, liquid: '#dfc391', hasIce: true, straw: herb, mat: indigo}]
  layers:
    - [disc, {at: [72, 86], scatter: [9, 26, 14], radii: [8, 5], ramp: miso}]

honey-rice-cakes:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [disc, {ring: [2, 45, 0], radii: [22], ramp: ivory, elevation: 3, bevel: 6, isGlossy: true}]
    - [disc, {ring: [2, 45, 60], radii: [22], ramp: '#f7a8b8', elevation: 3, bevel: 6, isGlossy: true}]
    - [disc, {ring: [2, 45, 120], radii: [22], ramp: '#8fb860', elevation: 3, bevel: 6, isGlossy: true}]
    - [disc, {radii: [22], ramp: noodle, elevation: 3, bevel: 6, isGlossy: true}]
    - [seasoning, {count: 12, spread: [12], color: '#b9792e', width: 1.5, length: 1.3}]
