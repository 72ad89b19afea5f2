nem-ran:
  template: [plate, {style: blue}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [7, 72]}]
    - [springRoll, {at: [0, 0, 70, 1.3], row: [4, 44, -12]}]
    - [herbSprig, {at: [36, 76, 0, 0.85]}]
  extras:
    - [nuocChamDip, {at: [150, 96]}]

banh-xeo:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [-12, -68, -10, 1.1], row: [3, 48, -10, 30]}]
    - [herbSprig, {at: [-14, -76], leafCount: 4}]
    - - group
      - {at: [2, 14, -12]}
      - - [foldedCrepe, {at: [0, 28, 0, 0.98]}]
        - [sproutHeap, {at: [[-72, 20, 40], [-28, 46], [28, 46], [72, 20, -40]]}]
        - [shrimp, {at: [[-54, 38, 200, 0.8], [0, 54, 180, 0.8], [54, 38, 150, 0.8]]}]
        - [foldedCrepe, {at: [0, -8]}]
  extras:
    - [nuocChamDip, {at: [152, 98], bowlRamp: celadon}]

banh-beo:
  template: [basket]
  utensil: spoon
  layers:
    - - bowl
      - {ring: [6, 76], radius: 38, ramp: indigo}
      - - [disc, {radii: [30], ramp: ivory, elevation: 0, bevel: -2}]
        - [mince, {count: 26, spread: [14], ramp: carrot, size: 2.6}]
        - [rings, {count: 4, spread: [15], radius: 3}]
    - [nuocChamDip, {radius: 35, bowlRamp: porcelain}]

banh-bot-loc:
  template: [plate, {style: yellow}]
  utensil: none
  layers:
    - [bananaLeafLiner, {at: [0, 0, 10], size: 206}]
    - [tapiocaDumpling, {at: [0, 0, 70, 1.05], ring: [7, 68]}]
    - [tapiocaDumpling, {at: [0, 0, 0, 1.1]}]
    - [rings, {count: 14, spread: [70], radius: 3.4}]
  extras:
    - [nuocChamDip, {at: [150, 96]}]

banh-trang-tron:
  template: [bowl, {style: white}]
  layers:
    - [blob, {radii: [92], ramp: '#f0a458'}]
    - [shreds, {ramp: '#f6b872', count: 72, spread: [78], length: 54, width: 9, curl: 14}]
    - [shreds, {ramp: '#dce26a', count: 16, spread: [74], length: 44, layerCount: 1, curl: 2}]
    - [slab, {scatter: [8, 66], size: [28, 11], cornerRadius: 2, ramp: '#b5421f'}]
    - [boiledEgg, {at: [0, 0, 0, 0.72], ring: [3, 48]}]
    - [herbSprig, {at: [0, 0, 0, 0.6], scatter: [5, 72], leafCount: 2}]
    - [peanutCrumbs]

gio-lua:
  template: [plate, {style: red}]
  layers:
    - [bananaLeafLiner, {at: [0, 0, 30]}]
    - [disc, {at: [0, 0], row: [3, 42, 18], radii: [55], ramp: '#c9cf9a', elevation: 4}, [[disc, {at: [-1, -2], radii: [51], ramp: '#f3d2bc', elevation: 0, bevel: 0}], [groundSpice, {spread: [44], color: '#d4a488'}]]]
    - [carrotBlossom, {at: [-48, 66]}]
    - [herbSprig, {at: [44, 18, 0, 0.7]}]
