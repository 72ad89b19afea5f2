egg-sando:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[-24, -38, -10, 1.05], [16, 18, 6, 1.1]], fillings: [eggSalad]}]
    - [herbSprig, {at: [-84, 56, -30, 0.8]}]

katsu-sando:
  template: [board]
  layers:
    - - slab
      - {at: [0, 0, 6], row: [3, 90], size: [84, 176], cornerRadius: 8, ramp: ivory, elevation: 6}
      - - [shreds, {at: [-22, 0, 90], ramp: lettuce, count: 24, spread: [66, 2], length: 26, disorder: 0.3}]
        - [fritter, {radii: [22, 86], ramp: mince, squareness: 0.7, roughness: 1.2, elevation: 0}]
        - [slab, {size: [28, 156], cornerRadius: 12, ramp: pork, elevation: 0, bevel: 2}]

pizza-toast:
  template: [plate, {style: blue, radii: [138, 138]}]
  utensil: none
  layers:
    - - toast
      - {at: [0, 2, -8, 1.36]}
      - - [slab, {size: [102, 108], cornerRadius: 22, ramp: ragu, elevation: 0, bevel: 1}]
        - [blob, {radii: [50, 54], ramp: noodle, jitter: 0.16, vertexCount: 20, elevation: 1, bevel: 2, browning: 0.3}]
        - [disc, {scatter: [6, 38, 42], radii: [10], ramp: sausage, elevation: 1}]
        - [drizzle, {at: [[-20, -22], [22, -4, 40], [-10, 28, 80]], path: M0 -12C14 -20 20 -2 11 4C12 20 -10 20 -10 6C-22 0 -14 -18 0 -12Z, ramp: herb, thickness: 3}]

yakisoba-pan:
  template: [plate, {style: green}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -22]}
      - - [baguette, {at: [[0, -24, 0, 1.05], [0, 26, 0, 1.05]], isScored: false}]
        - [slab, {size: [200, 48], cornerRadius: 24, ramp: curry}]
        - [shreds, {ramp: crust, count: 66, spread: [82, 22], length: 54, width: 5, disorder: 0.7, curl: 26}]
        - [seasoning, {count: 40, spread: [86, 18], color: '#459b38', width: 2.2, length: 1.4}]
        - [beniShoga, {}]

melon-pan:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [melonPan, {at: [0, 0, 35]}]

anpan:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [bun, {at: [-14, -16], radius: 50, ramp: fried, isPleated: false}]
    - [seasoning, {at: [-14, -20], count: 30, spread: [12], color: '#fff1cc', width: 1.6, length: 1.2}]
    - [ankoHalf, {at: [22, 36, -14, 1.1], ramp: dough, skinRamp: fried}]

cream-pan:
  template: [dessertPlate, {style: rose}]
  utensil: none
  layers:
    - [shape, {at: [-6, -14, -12], path: M-60 16C-66 -58 66 -58 60 16C56 42 -56 42 -60 16Z, radii: [54, 36], ramp: crust, elevation: 4, browning: 0.3}]
    - [line, {at: [-6, -14, -12], path: M-36 -27L-24 -6M0 -38V-12M36 -27L24 -6, color: '#fdebbd', width: 4.5}]
    - [disc, {at: [18, 38, -12], radii: [42, 25], ramp: crust}, [[disc, {radii: [38, 21], ramp: ivory, elevation: 0, bevel: 0}], [blob, {radii: [29, 14], ramp: omelette, elevation: 0, isGlossy: true}]]]

curry-pan:
  template: [dessertPlate, {style: green}]
  utensil: none
  layers:
    - [fritter, {at: [-6, -18, -18], radii: [62, 38], squareness: 0, roughness: 1.2}]
    - - fritter
      - {at: [16, 34, -12], radii: [42, 28], roughness: 1.2}
      - - [disc, {radii: [36, 22], ramp: ivory, elevation: 0, bevel: 0}]
        - [sauce, {radii: [29, 16], ramp: curry}]
        - [cube, {scatter: [4, 18, 8], ramp: carrot, size: [7, 6]}]
