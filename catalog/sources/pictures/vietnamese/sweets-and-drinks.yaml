che-thap-cam:
  template: [glass, {liquid: ivory, bottom: '#9c3a34', hasIce: true, straw: steel, mat: celadon}]
  layers:
    - [glossyHeap, {at: [0, 76], count: 26, spread: [38, 20], ramp: '#9c3430', radii: [9, 6]}]
    - [shape, {path: 'M-49 20Q0 34 49 20L47 50Q0 66 -47 50Z', ramp: omelette, elevation: 0, bevel: 2}]
    - [shreds, {at: [0, 6], ramp: '#62bb4a', count: 24, spread: [36, 16], length: 22, width: 6}]
    - [peanutCrumbs, {at: [-6, -68], count: 14, spread: [30, 6]}]

che-dau-den:
  template: [soupBowl, {style: china, broth: '#7a4034', oilColor: '#a9705c'}]
  layers:
    - [glossyHeap, {count: 90, spread: [98], ramp: '#66302e', radii: [10, 7]}]
    - [swirledMound, {radius: 46}]
    - [shreds, {ramp: ivory, count: 14, spread: [40], width: 4, layerCount: 1}]
    - [peanutCrumbs, {spread: [18]}]

sinh-to-bo:
  template: [glass, {liquid: '#b9d870', straw: lacquer}]
  layers:
    - [drizzle, {at: [-4, -68], ramp: ivory, size: [64, 8], turnCount: 6}]
    - [avocadoCrescent, {at: [60, 86, -24, 1.3], row: [2, 10, 16]}]

sinh-to-xoai:
  template: [glass, {liquid: '#fdc648', straw: herb, mat: indigo}]
  layers:
    - [cube, {at: [68, 80], scatter: [5, 22, 16], ramp: yolk, size: [26, 24]}]
    - [herbSprig, {at: [-18, -70, -50, 0.8], leafCount: 2}]

nuoc-mia:
  template: [glass, {liquid: '#dcdc72', hasIce: true, straw: lacquer, mat: clay}]
  layers:
    - [slab, {at: [[-84, 34, 82], [-66, 48, 98]], size: [124, 20], ramp: '#b9c452'}, [[line, {path: 'M-36 -9v18M0 -9v18M36 -9v18', color: '#7a7a2a', width: 3}]]]
    - [citrusWedge, {at: [62, 86, -24, 1.1], ramp: lime}]

egg-coffee:
  template: [glass, {shape: short, liquid: '#fbdf94', bottom: coffee, mat: indigo}]
  layers:
    - [shape, {path: 'M0 -30C18 -42 44 -28 0 -16C-44 -28 -18 -42 0 -30Z', ramp: latte, elevation: 0, bevel: 0}]

tao-pho:
  template: [soupBowl, {style: china, broth: '#e3a040', oilColor: '#f3c878'}]
  layers:
    - [blob, {at: [0, 0, 70], ring: [5, 48], radii: [48, 32], ramp: ivory, jitter: 0.05, elevation: 1.5, isGlossy: true}]
    - [shreds, {ramp: noodle, count: 12, spread: [16], length: 32, width: 4, curl: 1}]
    - [herbSprig, {at: [22, -16, 0, 0.7], leafCount: 2}]
