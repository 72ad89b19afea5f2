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
