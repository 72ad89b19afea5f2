nori-bento:
  layers:
    - [slab, {size: [316, 244], cornerRadius: 26, ramp: wood, elevation: 8}]
    - [packedRice, {size: [294, 222]}]
    - [nori, {at: [-28, 0, 0, 2.2], row: [2, 104]}]
    - [fritter, {at: [-26, -32, -12], radii: [96, 35], squareness: 0.3}]
    - [sauce, {at: [-20, -34, -12], radii: [36, 16], ramp: dough, jitter: 0.18}]
    - [fritter, {at: [-20, 42, -12], radii: [92, 21], ramp: batter, squareness: 0.6}]
    - [seasoning, {at: [-20, 42, -12], count: 60, spread: [82, 15], color: '#459b38', width: 2}]
    - [shreds, {at: [112, -66], ramp: wood, count: 24, spread: [14, 22], length: 34, width: 5, curl: 0}]
    - [shreds, {at: [112, -66], ramp: carrot, count: 9, spread: [14, 20], length: 30, width: 4.4, curl: 0}]
    - [rolledOmelette, {at: [112, 8]}]
    - [wedge, {at: [110, 66, -10], row: [3, 0, 13], ramp: '#f58aa5'}]

karaage-bento:
  layers:
    - [riceBentoBox, {}]
    - [seasoning, {at: [-76, 0], count: 30, spread: [40, 60], color: '#c99a52', width: 2.4, length: 2.2}]
    - [umeboshiPlum, {at: [-76, 0, 0, 1.15]}]
    - [ruffledLeaf, {at: [[50, -66, -30], [104, -64, 30], [48, 10, -100], [106, 14, 100], [52, 70, 200]]}]
    - [friedChicken, {at: [[46, -66, 0, 1.1], [106, -60, 70, 1.1], [48, -2, 140, 1.1], [106, 4, 30, 1.1], [76, -32, 200, 1.1]]}]
    - [blob, {at: [50, 70], radii: [28, 25], ramp: dough}]
    - [cube, {at: [50, 70], scatter: [5, 16], ramp: carrot, size: [8, 7]}]
    - [citrusWedge, {at: [108, 48, -20]}]
    - [cherryTomato, {at: [116, 86]}]

salad-chicken:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-56, -36, -50, 1.4], [4, -52, 0, 1.4], [-30, 44, 200, 1.3]]}]
    - [blob, {at: [-44, 4, -10], radii: [60, 50], ramp: '#f4dcba', jitter: 0.05, isGlossy: true}]
    - [meatSlice, {at: [[0, 4, 6], [26, 6, 10, 0.96], [52, 8, 14, 0.88], [76, 12, 18, 0.76]], size: [36, 98], ramp: ivory, skinRamp: '#ecd0a6'}]
    - [seasoning, {at: [-10, 4], count: 44, spread: [80, 34], color: '#5e8a32', width: 1.8, length: 1.8}]
    - [cherryTomato, {at: [70, -60]}]
    - [citrusWedge, {at: [40, 78, -14]}]

fried-chicken-fillet:
  template: [plate, {style: celadon, radii: [138, 138]}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, 16]}
      - - [fritter, {at: [0, -14], radii: [68, 86], ramp: fried, squareness: 0.35, roughness: 3.4}]
        - [slab, {at: [0, 56], size: [152, 78], cornerRadius: 3, ramp: porcelain, bevel: 2}]
        - [line, {path: M-72 40H72M-72 72H72, color: '#f0b42e', width: 7}]
        - [line, {path: M-72 56H72, color: '#d9301c', width: 7}]
