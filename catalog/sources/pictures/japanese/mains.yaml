karaage:
  table: peach
  template: [plate]
  layers:
    - [ruffledLeaf, {at: [[-70, 48, -115, 1.2], [-16, 78, 190, 1.15], [78, 8, 80, 1.2]]}]
    - [ruffledLeaf, {at: [-38, -56, 65, 1.55], ramp: cabbage}]
    - [shreds, {at: [-38, -56, -24], ramp: cabbage, count: 150, spread: [54, 36], length: 42, width: 2.2, curl: 16, disorder: 1.1, layerCount: 5, shadowOpacity: 0.05}]
    - [cherryTomato, {at: [[44, -82, 0], [72, -62, 40]]}]
    - [friedChicken, {at: [[24, -26, 0, 1.12], [70, 8, 70, 1.08], [-52, 28, 140, 1.12], [-12, 68, 30, 1.1], [44, 58, 200, 1.08], [4, 18, 100, 1.18]]}]
    - [citrusWedge, {at: [96, 58, -52, 1.1]}]

gyoza:
  table: butter
  template: [platter, {ramp: charcoal}]
  layers:
    - [dumpling, {at: [4, 0, -82, 1.18], row: [5, -56]}]
  extras:
    - [dip, {at: [140, 100], radius: 42}]

grilled-salmon:
  template: [platter]
  layers:
    - [ruffledLeaf, {at: [88, 22, 50, 1.45], ramp: herb}]
    - [salmon, {at: [-12, 0, -5, 1.55]}]
    - [citrusWedge, {at: [118, -42, 215, 1.1]}]

tonkatsu:
  template: [plate]
  layers:
    - [shreddedCabbage, {at: [-20, -58, -10]}]
    - [cherryTomato, {at: [66, -62]}]
    - [cutlet, {at: [0, 32, -8, 1.2]}]
    - [sauce, {at: [-4, 32, -8], radii: [84, 17], ramp: soy, jitter: 0.16}]
    - [seasoning, {at: [-4, 32, -8], count: 22, spread: [64, 9], color: '#fff1cc', width: 2, length: 1.6}]
    - [citrusWedge, {at: [100, -30, 240]}]

shrimp-fry:
  template: [plate]
  layers:
    - [shreddedCabbage, {at: [-40, -52, -30]}]
    - [cherryTomato, {at: [-96, 4]}]
    - [friedShrimp, {at: [12, 18, -42, 1.2], row: [3, 30, 30, 8]}]
    - [sauce, {at: [-58, 70], radii: [26, 22], ramp: dough}]
    - [seasoning, {at: [-58, 70], count: 10, spread: [16], color: '#459b38', width: 2}]

shrimp-tempura:
  template: [plate, {style: charcoal, radii: [138, 138]}]
  layers:
    - [slab, {at: [0, 0, 14], size: [176, 164], cornerRadius: 2, ramp: porcelain, bevel: 0, elevation: 1.5}]
    - [ruffledLeaf, {at: [-44, -42, -40, 1.2], ramp: herb}]
    - [friedShrimp, {at: [0, 4, -46, 1.25], row: [3, 30, 28, 10], ramp: batter}]
    - [citrusWedge, {at: [66, 72, -40]}]

hamburg-steak:
  template: [plate, {style: red}]
  utensil: fork
  layers:
    - [broccoli, {at: [[-62, -58, -30, 1.15], [-18, -76, 10, 1.1]]}]
    - [disc, {at: [54, -64], row: [3, 20, 12], radii: [18], ramp: carrot, isGlossy: true}]
    - [blob, {at: [0, 28, -8], radii: [90, 64], ramp: beef, jitter: 0.03, vertexCount: 24, bevel: 10, elevation: 6, browning: 0.7, hasGrillMarks: true}]
    - [sauce, {at: [8, 38, 30], radii: [50, 46], ramp: '#7a3316', jitter: 0.16}]
    - [seasoning, {at: [4, 28], count: 18, spread: [22], color: '#7cc450', width: 2.4, length: 1.6}]
