egg-tart:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [flutedDisc, {radius: 62, ramp: crust, fluteCount: 18}]
    - [disc, {radii: [47], ramp: omelette, elevation: 0, bevel: -4, isGlossy: true}]

pineapple-cake:
  template: [dessertPlate, {style: celadon}]
  layers:
    - [slab, {at: [-22, -24, -14], size: [72, 54], cornerRadius: 9, ramp: crust, elevation: 4}]
    - [slab, {at: [18, 28, 10], size: [72, 50], cornerRadius: 9, ramp: sponge, elevation: 4}]
    - [slab, {at: [17, 27, 10], size: [54, 32], cornerRadius: 10, ramp: yolk, elevation: 0, bevel: -2}]
    - [seasoning, {at: [17, 27, 10], count: 20, spread: [22, 11], color: '#ffe28a', length: 5}]
    - [cube, {at: [[46, -36, 20], [54, -16, 50]], size: [19, 15], ramp: lemon}]

mooncake:
  template: [dessertPlate, {style: red}]
  layers:
    - [flutedDisc, {radius: 66, ramp: '#dc9238', fluteCount: 14, isEmbossed: true}]

tangyuan:
  template: [soupBowl, {style: lacquer, broth: onion}]
  layers:
    - [disc, {ring: [5, 52], radii: [30], ramp: ivory, elevation: 2, isGlossy: true}]
    - [disc, {scatter: [5, 90], radii: [7, 4], ramp: tomato, elevation: 1}]
    - [seasoning, {count: 30, spread: [70], color: '#f5b21d', width: 3.4}]

douhua:
  template: [soupBowl, {style: celadon, broth: shoyu}]
  layers:
    - [blob, {scatter: [5, 52], radii: [50, 36], ramp: ivory, elevation: 1.5}]
    - [disc, {at: [-34, 26], scatter: [16, 28], radii: [9, 6.5], ramp: onion, elevation: 1}]
    - [cube, {at: [38, -2], scatter: [4, 20], size: [20, 17], ramp: '#b99ac8'}]
    - [cube, {at: [14, -40], scatter: [4, 18], size: [20, 17], ramp: yolk}]

mango-shaved-ice:
  utensil: spoon
  layers:
    - [disc, {radii: [134], ramp: '#8fb4d6'}]
    - [snowIceBowl, {ramp: '#fff0bc', bowlRamp: porcelain}]
    - [cube, {at: [0, -22], scatter: [15, 66, 38], size: [26, 24], ramp: yolk}]
    - [disc, {at: [0, -76], radii: [27, 24], ramp: omelette, isGlossy: true}]
    - [herbSprig, {at: [16, -94, 20, 0.6], leafCount: 2}]

mung-bean-soup:
  template: [soupBowl, {style: white, broth: '#cdc070', submerged: [[disc, {scatter: [70, 98], radii: [7, 5], ramp: '#8fa53e', elevation: 0}]]}]
  layers:
    - [disc, {scatter: [70, 62], radii: [7.5, 5.5], ramp: '#8fa53e', elevation: 1}]
    - [seasoning, {count: 50, spread: [66], color: '#f6efbc', width: 3.4, length: 4}]

bubble-tea:
  template: [glass, {liquid: '#dcb58a', straw: ginger, mat: celadon}]
  layers:
    - [disc, {at: [0, 88], row: [5, 15], radii: [7.5], ramp: soy, elevation: 0, isGlossy: true}]
    - [disc, {at: [0, 74], row: [6, 14.5], radii: [7.5], ramp: soy, elevation: 0, isGlossy: true}]
    - [disc, {at: [0, 60], row: [5, 16], radii: [7.5], ramp: soy, elevation: 0, isGlossy: true}]
    - [disc, {at: [[-22, 42], [12, 45], [30, 34]], radii: [7], ramp: soy, elevation: 0, isGlossy: true}]
