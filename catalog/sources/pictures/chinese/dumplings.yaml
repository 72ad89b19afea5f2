boiled-dumplings:
  template: [plate, {style: indigo}]
  layers:
    - [crescentDumpling, {at: [0, 0, 100, 0.88], ring: [7, 76]}]
    - [crescentDumpling, {at: [0, 0, 70, 0.88], ring: [3, 26]}]
    - [rings, {count: 9, spread: [12], radius: 5}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

wonton-soup:
  template: [soupBowl, {style: china, broth: stock, submerged: [[wiltedLeaf, {scatter: [9, 92]}]]}]
  layers:
    - [boiledWonton, {at: [0, 0, 60], ring: [7, 70]}]
    - [boiledWonton, {at: [[-18, -10, -30], [22, 10, 120]]}]
    - [rings, {count: 14, spread: [60], radius: 5}]

chili-oil-wontons:
  template: [soupBowl, {style: celadon, broth: chili, oilColor: '#ffb347'}]
  layers:
    - [boiledWonton, {at: [0, 0, 130, 1.05], ring: [6, 66], ramp: glazedTofu}]
    - [boiledWonton, {at: [0, 0, 0, 1.1], ramp: glazedTofu}]
    - [blob, {scatter: [9, 70], radii: [11, 7], jitter: 0.3, ramp: chili, elevation: 0}]
    - [seasoning, {count: 59, spread: [90], color: '#b8240c', width: 1.8, length: 1.6}]
    - [rings, {count: 12, spread: [44], radius: 5}]
    - [seasoning, {count: 34, spread: [80], color: '#fff1cc', width: 2.1, length: 1.8}]

shengjianbao:
  template: [skillet]
  layers:
    - [disc, {ring: [4, 62, -45], radii: [47], ramp: fried}]
    - [bun, {at: [-1, -2], ring: [4, 62, -45], radius: 41}]
    - [seasoning, {ring: [4, 62, -45], count: 14, spread: [24], color: '#4a3a32', width: 1.8, length: 1.8}]
    - [rings, {ring: [4, 62, -45], count: 6, spread: [20], radius: 3.6}]

har-gow:
  template: [basket]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.5], ring: [5, 52]}]
    - [crescentDumpling, {at: [0, 0, 90, 1.15], ring: [4, 58, -45], fillingColor: '#ff8a5c'}]

siu-mai:
  template: [basket]
  layers:
    - [disc, {radii: [106], ramp: porcelain, elevation: 1}]
    - [flutedDisc, {ring: [4, 60, -45], radius: 43, ramp: omelette}]
    - [blob, {ring: [4, 60, -45], radii: [31], ramp: pork, elevation: 1}]
    - [mince, {ring: [4, 60, -45], count: 12, spread: [22], ramp: pork, size: 4}]
    - [shrimp, {at: [0, 0, 0, 0.6], ring: [4, 60, -45]}]
    - [herbSprig, {at: [0, 0, 0, 0.6]}]

cheung-fun:
  template: [platter, {ramp: celadon}]
  layers:
    - [sauce, {radii: [142, 72], ramp: shoyu, jitter: 0.03}]
    - [slab, {at: [0, 0, -2], row: [3, 4, 45], size: [226, 44], cornerRadius: 18, ramp: ivory}]
    - [line, {row: [3, 4, 45], path: 'M-82 2h26M-14 0h26M56 -2h26', color: '#ffab7e', width: 21, opacity: 0.5}]
    - [line, {path: 'M-40 -64L-30 66M32 -66L42 64', color: '#c9b287', width: 1.5}]
    - [rings, {count: 15, spread: [70, 44], radius: 5}]
    - [shrimp, {at: [122, 44, 0, 0.7]}]

chive-pocket:
  template: [plate, {style: green}]
  layers:
    - [shreds, {at: [0, 0, -30], ramp: herb, count: 9, spread: [14], length: 200, width: 5, disorder: 0.1}]
    - [dumpling, {at: [[-14, -34, -14, 1.5], [14, 50, -8, 1.5]]}]

zongzi:
  template: [plate, {style: yellow}]
  layers:
    - [zongzi]
    - [braisedBellyCube, {at: [-8, 18, -14, 0.8]}]
    - [yolk, {at: [22, -4], radius: 13}]
    - [herbSprig, {at: [-2, -44, 0, 0.6]}]

chinese-spring-rolls:
  template: [plate, {style: red}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [5, 66]}]
    - [springRoll, {at: [0, 0, -24, 1.45], row: [3, 20, 46]}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]
