daifuku:
  template: [dessertPlate, {style: charcoal}]
  utensil: none
  layers:
    - [blob, {at: [-16, -18], radii: [46, 41], ramp: ivory, jitter: 0.03, bevel: 8, elevation: 4}]
    - [seasoning, {at: [-18, -22], count: 60, spread: [32, 28], color: '#ffffff', width: 1.8}]
    - [ankoHalf, {at: [20, 32, -12, 1.1]}]

dorayaki:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [dorayaki, {at: [0, -3, -8, 1.2]}]

taiyaki:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [slab, {at: [0, 0, 10], size: [118, 104], cornerRadius: 1, ramp: porcelain, bevel: 0, elevation: 1}]
    - [taiyaki, {at: [0, 2, 12, 1.05]}]

mitarashi-dango:
  template: [platter, {ramp: celadon}]
  utensil: none
  layers:
    - [sauce, {at: [-28, 6, -7], radii: [112, 62], ramp: shoyu}]
    - - skewer
      - {at: [0, 0, -7, 1.35], row: [2, 8, 64], count: 4, isRound: true, ramps: [dough]}
      - - [blob, {at: [-21, -2], row: [4, 37.5], radii: [20, 16], ramp: glaze, jitter: 0.12, elevation: 0, bevel: 2, isGlossy: true}]

yokan:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [cutBlock, {at: [0, -8, 0, 1.25], ramp: anko}]
    - [blob, {at: [[-34, 6, 40], [10, 20, -20], [36, 8, 10], [2, -28]], radii: [10, 7], ramp: potato, elevation: 0}]
    - [drizzle, {path: M-30 62L52 40, ramp: bamboo, thickness: 4}]

warabimochi:
  template: [dessertPlate, {style: charcoal}]
  utensil: none
  layers:
    - [cutBlock, {at: [[0, -40, 0, 0.6], [-38, -14, -8, 0.6], [38, -14, 8, 0.6], [-26, 30, 6, 0.6], [26, 32, -6, 0.6], [0, -6, 4, 0.6]], ramp: miso}]
    - [seasoning, {count: 320, spread: [58], color: '#f3dca8', width: 1.3, length: 0.2}]
  extras:
    - [dip, {at: [142, 92], radius: 44, bowlRamp: lacquer}]

zenzai:
  template: [smallBowl, {style: lacquer, broth: anko, oilColor: '#96504a'}]
  layers:
    - [disc, {scatter: [48, 48], radii: [5.6, 4], ramp: '#8f433c', elevation: 0.6, isGlossy: true}]
    - [slab, {at: [0, -2, 16], size: [50, 40], cornerRadius: 12, ramp: ivory}, [[blob, {radii: [15, 11], ramp: crust, jitter: 0.25, elevation: 0, bevel: 0, browning: 0.6}]]]

ohagi:
  template: [dessertPlate, {style: yellow}]
  utensil: none
  layers:
    - [pod, {at: [0, 6, -14, 2.7], ramp: herb}]
    - [blob, {at: [28, -10, 14], radii: [31, 42], ramp: '#e6c488', jitter: 0.04}]
    - [seasoning, {at: [28, -10, 14], count: 110, spread: [26, 36], color: '#f8e6b8', width: 1.3, length: 0.2}]
    - [blob, {at: [-24, 8, 14], radii: [34, 44], ramp: anko, jitter: 0.05, vertexCount: 24, isGlossy: true}]
    - [disc, {at: [-24, 8], scatter: [14, 24, 33], radii: [5, 3.4], ramp: '#96504a', elevation: 0}]

manju:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [bun, {at: [-16, -18], radius: 42, ramp: '#c4884e', isPleated: false}]
    - [ankoHalf, {at: [20, 30, -12, 1.05], ramp: wood}]

isobe-mochi:
  template: [dessertPlate, {style: rose}]
  utensil: chopsticks
  layers:
    - [slab, {at: [0, 0, 14], row: [2, 62, 10], size: [56, 86], cornerRadius: 18, ramp: onion, browning: 0.5, elevation: 4}, [[nori, {at: [0, 0, 90, 0.86]}]]]
