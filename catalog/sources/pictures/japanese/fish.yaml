salt-grilled-mackerel:
  template: [platter, {ramp: celadon}]
  layers:
    - [ruffledLeaf, {at: [112, 30, 50, 1.1], ramp: herb}]
    - [sabaFillet, {at: [-24, -4, -4, 1.55]}]
    - [gratedDaikon, {at: [116, 38, 0, 1.1]}]
    - [citrusWedge, {at: [118, -44, 215, 1.1]}]

miso-mackerel:
  template: [plate, {style: blue, radii: [138, 138]}]
  layers:
    - [sauce, {radii: [108, 92], ramp: shoyu}]
    - [sabaFillet, {at: [0, -12, -14, 1.2], browning: 0.45}]
    - [sauce, {at: [48, 4, -50], radii: [36, 20], ramp: shoyu, jitter: 0.2}]
    - [negiCut, {at: [6, 60, -20], row: [3, 24, 2]}]
    - [shreds, {at: [40, -8], ramp: noodle, count: 15, spread: [9], length: 32, width: 2.4, curl: 2}]

grilled-saury:
  template: [platter, {ramp: porcelain}]
  layers:
    - [wholeFish, {at: [-2, -20, -3, 1.24], depth: 0.56, backColor: '#3f5873', browning: 0.7}]
    - [ruffledLeaf, {at: [70, 46, 80], ramp: herb}]
    - [gratedDaikon, {at: [66, 46, 0, 1.1]}]
    - [citrusWedge, {at: [0, 50, -10, 1.1], ramp: lime}]

yellowtail-teriyaki:
  template: [platter, {ramp: porcelain}]
  layers:
    - [sauce, {at: [-22, 8], radii: [122, 62], ramp: '#94481a'}]
    - [fillet, {at: [-22, 0, -4, 1.55], ramp: glaze, browning: 0.7}]
    - [line, {at: [-22, 0, -4, 1.55], path: M-52 -34C0 -36 44 -28 70 -13, color: '#5a4636', width: 6}]
    - [line, {at: [-22, 0], path: M-50 -8l30 -4M10 -14l26 2, color: '#fffdf4', width: 3, opacity: 0.55}]
    - [pod, {at: [118, 22, -66, 1.35], row: [2, 20, 6]}]

yellowtail-daikon:
  template: [bowl, {style: indigo}]
  layers:
    - [broth, {radius: 106, ramp: shoyu}]
    - [disc, {at: [[-46, -38], [32, -52], [-54, 34]], radii: [42], ramp: onion, isGlossy: true}, [[line, {path: M-16 -6L16 6M6 -16L-6 16, color: '#bb7c34'}]]]
    - [fillet, {at: [[40, 8, -40, 0.78], [18, 54, -20, 0.78]], ramp: pork}, [[line, {path: M-56 -30C0 -34 44 -26 68 -12, color: '#7d848c', width: 13}]]]
    - [pod, {at: [-22, 6, -70], row: [2, 14, 0, 16]}]
    - [shreds, {at: [12, -4], ramp: lemon, count: 12, spread: [9], length: 30, width: 2.4, curl: 2}]

grilled-hokke:
  template: [platter, {ramp: indigo}]
  layers:
    - [himono, {at: [-16, -4, -2, 1.12]}]
    - [ruffledLeaf, {at: [112, 52, 80, 0.85], ramp: herb}]
    - [gratedDaikon, {at: [112, 52]}]
    - [citrusWedge, {at: [100, -58, 195]}]

simmered-flounder:
  template: [plate, {style: celadon, radii: [138, 138]}]
  layers:
    - [broth, {radius: 110, ramp: stock}]
    - [wholeFish, {at: [-2, -12, -12, 0.84], depth: 1.55, ramp: crust, backColor: '#8a4a1e'}]
    - [pod, {at: [16, 62, -40], row: [3, 18, 0, 10]}]
    - [carrotBlossom, {at: [-38, 66]}]
    - [shreds, {at: [62, 34], ramp: noodle, count: 15, spread: [9], length: 32, width: 2.4, curl: 2}]

assorted-sashimi:
  template: [plate, {style: charcoal}]
  layers:
    - [shreds, {at: [0, -50], ramp: ivory, count: 80, spread: [66, 30], length: 46, width: 2.2, curl: 14}]
    - [ruffledLeaf, {at: [[-52, -42, -35, 1.35], [50, -44, 35, 1.35], [-20, 44, -100, 1.3]], ramp: herb}]
    - [sashimi, {at: [-56, -12, 76, 1.25], row: [3, 27, -4], ramp: '#d8384a'}]
    - [sashimi, {at: [56, -14, 98, 1.25], row: [3, 27, 4], stripeColor: '#ffe9d2'}]
    - [sashimi, {at: [-4, 62, 80, 1.1], row: [3, 25], ramp: rose}]
    - [blob, {at: [66, 62], radii: [15, 13], ramp: lime}]
    - [citrusWedge, {at: [-72, 58, 50, 0.85]}]

horse-mackerel-fry:
  template: [plate, {style: blue}]
  layers:
    - [shreddedCabbage, {at: [-42, -52, -30]}]
    - [ajiFry, {at: [[30, -6, -58, 0.95], [-16, 42, -22, 0.98]]}]
    - [citrusWedge, {at: [82, 56, -50]}]
    - [cherryTomato, {at: [-100, -4]}]

fried-oysters:
  template: [plate, {style: celadon}]
  layers:
    - [shreddedCabbage, {at: [-26, -56, -14]}]
    - [fritter, {at: [[-66, 16, -60], [-6, 0, -56], [54, -8, -64], [-26, 62, -30], [38, 52, -40]], radii: [40, 27]}]
    - [citrusWedge, {at: [66, -66, 215]}]
    - [sauce, {at: [94, 34], radii: [22, 24], ramp: dough}]
    - [seasoning, {at: [94, 34], count: 10, spread: [14], color: '#459b38', width: 2}]

assorted-tempura:
  template: [basket]
  layers:
    - [slab, {at: [0, 0, 12], size: [176, 170], cornerRadius: 2, ramp: porcelain, bevel: 0, elevation: 1.5}]
    - [ruffledLeaf, {at: [-52, -48, -40, 1.2], ramp: herb}]
    - [friedShrimp, {at: [4, -24, -44, 1.15], row: [2, 32, 22, 10], ramp: batter}]
    - [fritter, {at: [[-54, 48], [62, 34]], radii: [36, 35], ramp: batter, roughness: 3}]
    - [renkon, {at: [62, 34], ramp: batter}]
    - [disc, {at: [-54, 48], radii: [27], ramp: '#b0507a', elevation: 0}, [[disc, {radii: [23], ramp: noodle, elevation: 0}]]]
    - [fritter, {at: [8, 72, -6], radii: [46, 25], ramp: batter, roughness: 3}]
    - [wedge, {at: [8, 68, -6, 1.35], ramp: yolk, skinRamp: herb}]
