oyster-omelette:
  template: [plate, {style: green}]
  layers:
    - [wiltedLeaf, {at: [0, 0, 40, 1.2], ring: [9, 88]}]
    - [griddleCake, {radius: 94, ramp: omelette}]
    - [cookedOyster, {at: [0, 0, 60, 0.9], ring: [7, 64]}]
    - [sauce, {at: [6, 0], radii: [50, 38], ramp: '#ee6238', jitter: 0.25}]
    - [herbSprig, {at: [6, 0, 0, 0.7]}]

stinky-tofu:
  template: [plate, {style: red}]
  layers:
    - [sauce, {at: [-14, 12], radii: [84, 76], ramp: shoyu}]
    - [fritter, {at: [-18, 12, 45], ring: [4, 46, -40], radii: [31, 31], squareness: 0.85}]
    - [sauce, {at: [-18, 12], ring: [4, 46, -40], radii: [11, 9], ramp: ragu}]
    - [ruffledLeaf, {at: [68, -44, 0, 0.5], scatter: [9, 22], ramp: cabbage}]
    - [shreds, {at: [68, -44], ramp: carrot, count: 6, spread: [20]}]

popcorn-chicken:
  template: [plate, {style: charcoal}]
  utensil: fork
  layers:
    - [slab, {at: [0, 0, -10], size: [180, 168], ramp: birch, elevation: 1}]
    - [friedChicken, {at: [0, 0, 0, 0.66], scatter: [18, 68]}]
    - [herbSprig, {at: [[-40, -30, 0, 0.85], [44, 34, 90, 0.85]]}]
    - [seasoning, {count: 44, spread: [60], color: '#b8240c', width: 1.8, length: 1.6}]

taiwanese-chicken-cutlet:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [fritter, {at: [0, -14, -14], radii: [98, 82], roughness: 3.4, squareness: 0.3}]
    - [seasoning, {at: [0, -20], count: 54, spread: [80, 60], color: '#b8240c', width: 1.8, length: 1.6}]
    - [slab, {at: [14, 66, -14], size: [180, 76], ramp: birch}]
    - [line, {at: [14, 66, -14], path: 'M-88 -16H88M-88 -6H88', color: '#b93526', width: 4}]

gua-bao:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [disc, {at: [0, 34], radii: [96, 52], ramp: ivory, elevation: 5, bevel: 8}]
    - [ruffledLeaf, {at: [0, 28, 90, 0.8], row: [4, 40]}]
    - [braisedBellyCube, {at: [0, 22, 0, 1.2], row: [3, 50]}]
    - [mince, {at: [0, 36], count: 16, spread: [56, 10], ramp: onion, size: 2.4}]
    - [shape, {path: 'M-96 -2C-98 -100 98 -100 96 -2Q0 6 -96 -2Z', radii: [90, 60], ramp: ivory, elevation: 5, bevel: 8, isGlossy: true}]
    - [herbSprig, {at: [70, 18, 20, 0.7]}]

roujiamo:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [disc, {at: [0, 28], radii: [92, 68], ramp: dough, elevation: 5}]
    - [chunk, {at: [0, 40], scatter: [24, 72, 34], ramp: beef, radius: 15, isFibrous: true}]
    - [cube, {at: [0, 56], scatter: [8, 62, 16], size: [11, 9], ramp: herb}]
    - [disc, {at: [0, -26], radii: [92, 66], ramp: dough, elevation: 5}]
    - [disc, {at: [0, -28], radii: [66, 45], ramp: onion, browning: 0.4, elevation: 0, bevel: 0}]
    - [line, {path: 'M-46 -28a46 30 0 1 0 92 0a46 30 0 1 0 -92 0', color: '#c4782a', width: 5, opacity: 0.6}]

taiwanese-sausage:
  template: [plate, {style: yellow}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [5, 60]}]
    - [sausage, {at: [0, 0, -20, 1.9], row: [2, 16, 56], ramp: '#c4452c'}]
    - [disc, {at: [66, 66], scatter: [4, 16], radii: [11, 8], ramp: ivory}]

ba-wan:
  template: [bowl, {style: celadon}]
  utensil: fork
  layers:
    - [sauce, {radii: [102, 100], ramp: '#ee7a48'}]
    - [blob, {radii: [80], ramp: '#f3e2c0', jitter: 0.04, elevation: 4, bevel: 9, isGlossy: true}]
    - [blob, {at: [-4, -6], radii: [44, 38], ramp: '#dcb684', jitter: 0.15, elevation: 0}]
    - [chunk, {at: [-4, -6], scatter: [8, 28, 22], ramp: '#d98462', radius: 14}]
    - [cube, {at: [-4, -6], scatter: [5, 26], size: [13, 11], ramp: noodle}]
    - [drizzle, {at: [8, 48, -10], ramp: '#ee6238', size: [84, 24], turnCount: 5, thickness: 7}]
    - [herbSprig, {at: [38, -36, 0, 1]}]
