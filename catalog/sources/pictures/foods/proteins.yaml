plain-tofu:
  template: [dessertPlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [fruitLeaf, {at: [-10, 0, -40, 1.9]}]
    - [cube, {at: [-16, -12, -10], size: [78, 64]}]
    - [cube, {at: [[46, 16, 14], [20, 46, -12], [-16, 48, 8]], size: [27, 27]}]

cooked-chicken-breast:
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-52, -48, -30, 1.4], [4, -62, 10, 1.3]]}]
    - [shape, {at: [-30, 4, -10], path: 'M30 -50C-20 -58 -70 -24 -84 14C-60 44 -10 54 30 48Z', radii: [60, 50], ramp: '#ecb468', browning: 0.3, hasGrillMarks: true}]
    - [meatSlice, {at: [50, 4, 4], row: [4, 22, 4, 5], ramp: '#fcebd0', skinRamp: '#dc9a48', size: [28, 90]}]
    - [citrusWedge, {at: [-30, 80, 0, 1.2]}]

cooked-chicken-leg:
  template: [plate, {style: yellow}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [-10, 0, 90, 1.4], ring: [5, 56]}]
    - [drumstick, {at: [[2, -36, -14, 1.35], [6, 42, -8, 1.35]], ramp: fried}]

cooked-pork:
  template: [plate, {style: indigo}]
  layers:
    - [ruffledLeaf, {at: [0, -50, 0, 1.4], row: [3, 52, 0, 30]}]
    - [meatSlice, {at: [0, 14, 6], row: [5, 38, 2, 4], size: [46, 116], hasFatLayers: true}]
    - [rings, {at: [0, 14], count: 9, spread: [34, 16], radius: 5}]

cooked-beef:
  template: [plate, {style: blue}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-56, -44, -30, 1.4], [0, -60, 10, 1.3]]}]
    - [meatSlice, {at: [0, 12, 10], row: [6, 32, 0, 3], size: [38, 108], ramp: '#cf7a68', skinRamp: seared}]
    - [cherryTomato, {at: [62, -66, 0, 1.3]}]
    - [herbSprig, {at: [20, 80]}]

deli-meats:
  template: [board, {ramp: birch}]
  layers:
    - [ruffledLeaf, {at: [[-92, -52, -40, 1.3], [-92, 50, 220, 1.3]]}]
    - [disc, {at: [-62, 0], row: [3, 6, 44], radii: [54, 50], ramp: '#e58a7c'}, [[disc, {radii: [50, 46], ramp: '#f9bcb2', elevation: 0, bevel: 0}], [seasoning, {count: 14, spread: [40], color: '#ffe6de', width: 2, length: 6}]]]
    - [sausage, {at: [70, -54, -14, 1.25], row: [2, 6, 38]}]
    - [disc, {at: [72, 56], row: [3, 30, -4], radii: [30], ramp: '#bd3f3c'}, [[seasoning, {count: 20, spread: [24], color: '#fbd9cc', width: 3}]]]

fish-fillet:
  template: [plate, {style: indigo}]
  layers:
    - [ruffledLeaf, {at: [52, -50, 30, 1.4]}]
    - [fillet, {at: [-4, 0, -12, 1.5], browning: 0.3}]
    - [citrusWedge, {at: [50, 66, -20, 1.4]}]
    - [herbSprig, {at: [-10, -6]}]

canned-fish:
  utensil: fork
  layers:
    - [disc, {radii: [134], ramp: '#8fb4d6', bevel: 2}]
    - - disc
      - {at: [40, -42], radii: [74], ramp: brass, bevel: 2}
      - - [disc, {radii: [62], ramp: brass, elevation: 0, bevel: -2}]
        - [drizzle, {path: 'M22 -38a14 14 0 1 0 28 0a14 14 0 1 0 -28 0', ramp: steel, thickness: 5}]
    - - disc
      - {at: [-16, 20], radii: [96], ramp: steel, elevation: 7}
      - - [disc, {radii: [85], ramp: stock, elevation: 0, bevel: -5}]
        - [chunk, {scatter: [20, 62], radius: 21, ramp: '#efc6a4', isFibrous: true}]
        - [herbSprig, {at: [4, -4]}]

shellfish:
  template: [plate, {style: indigo}]
  layers:
    - [ruffledLeaf, {at: [-30, -10, 90, 1.2], ring: [4, 42]}]
    - [clam, {at: [[56, -52, 30, 1.3], [84, 8, 80, 1.3], [50, 60, 140, 1.3]]}]
    - [shrimp, {at: [[-30, -54, 0, 1.4], [-68, 8, -40, 1.4], [-2, 8, 20, 1.4]]}]
    - [citrusWedge, {at: [-24, 74, 10, 1.3]}]

cured-fish:
  template: [plate, {style: charcoal}]
  layers:
    - [ruffledLeaf, {at: [56, 40, 120, 1.5]}]
    - [sashimi, {at: [-28, -14, -62, 1.9], row: [4, 32, 2, 4]}]
    - [disc, {at: [60, 50], scatter: [22, 28, 24], radii: [8], ramp: '#fa5f22', isGlossy: true, elevation: 1}]
    - [citrusWedge, {at: [-34, 76, 10, 1.2]}]

fish-cakes:
  template: [plate, {style: celadon}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 0, 1.6]}]
    - [slab, {at: [-50, -34, 20], row: [3, 27, 6], size: [26, 100], ramp: ivory}, [[slab, {at: [-2, 0], size: [18, 98], ramp: '#f0503c', elevation: 0, bevel: 0}]]]
    - - slab
      - {at: [56, -24, 16], size: [40, 124], cornerRadius: 14, ramp: dough}
      - - [blob, {radii: [19, 38], ramp: fried, browning: 0.5, elevation: 0}]
        - [disc, {at: [0, 52], radii: [9, 5], ramp: miso, isShaded: true, elevation: 0}]
    - [shape, {at: [0, 70], row: [3, 40, 0, 6], path: 'M-36 20C-42 -42 42 -42 36 20Z', ramp: '#f78fa8'}, [[shape, {path: 'M-29 20C-34 -32 34 -32 29 20Z', ramp: ivory, elevation: 0, bevel: 0}]]]
