youtiao:
  template: [plate, {style: celadon}]
  layers:
    - [twinDoughStick, {at: [0, 0, -28, 0.94], row: [2, 28, 50]}]
  extras:
    - [dip, {at: [-156, 104], ramp: dough, radius: 42, oilColor: '#fffaea'}]

jianbing:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [[-60, -56, 80], [40, -66, 100]]}]
    - [slab, {at: [[-60, -54, -12], [44, -62, 8]], size: [62, 50], ramp: crumb, browning: 0.4}]
    - [slab, {at: [[-48, 20, -8], [46, 12, 4]], size: [90, 136], cornerRadius: 18, ramp: dough, elevation: 4}]
    - [blob, {at: [-48, 20], scatter: [6, 24, 46], radii: [18, 13], jitter: 0.3, ramp: omelette, elevation: 0}]
    - [blob, {at: [46, 12], scatter: [6, 24, 46], radii: [18, 13], jitter: 0.3, ramp: omelette, elevation: 0}]
    - [rings, {at: [[-48, 20], [46, 12]], count: 9, spread: [32, 54]}]
    - [seasoning, {at: [[-48, 20], [46, 12]], count: 20, spread: [34, 56], color: '#8a5a2c', width: 1.8, length: 2}]

danbing:
  template: [platter, {ramp: indigo}]
  layers:
    - [slab, {at: [0, 0, 8], row: [5, 56], size: [51, 112], cornerRadius: 16, ramp: omelette}]
    - [slab, {at: [0, 0, 8], row: [5, 56], size: [41, 110], cornerRadius: 14, ramp: '#f8d88a', browning: 0.4}]
    - [rings, {count: 26, spread: [130, 44], radius: 4}]
    - [rings, {row: [5, 56], count: 4, spread: [12, 40], radius: 4.4}]
  extras:
    - [dip, {at: [152, 106], ramp: dough, radius: 38, oilColor: '#fffaea'}]

fantuan:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [rice, {at: [-20, -44, -22], radii: [92, 42], grainSize: 4}]
    - [seasoning, {at: [-20, -44, -22], count: 26, spread: [80, 32], color: '#4a3a2c', width: 1.8, length: 1.6}]
    - [rice, {at: [34, 48], radii: [62, 56], grainSize: 4}]
    - [mince, {at: [22, 52], count: 26, spread: [22, 28], ramp: fried, size: 4}]
    - [cube, {at: [50, 68], scatter: [7, 14, 10], size: [12, 9], ramp: herb}]
    - [slab, {at: [28, 24, -14], size: [50, 14], ramp: omelette}]
    - [fritter, {at: [50, 42, 50], radii: [21, 15], ramp: batter, squareness: 0.6}]

shaobing:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [slab, {at: [[-8, -38, -12], [8, 38, -12]], size: [178, 80], cornerRadius: 26, ramp: crust, browning: 0.35, elevation: 5}]
    - [seasoning, {at: [[-8, -40, -12], [8, 38, -12]], count: 90, spread: [78, 29], color: '#fff6dc', width: 2.6, length: 2.6}]

scallion-pancake:
  template: [plate, {style: blue, radii: [138, 138]}]
  layers:
    - [griddleCake, {isCoiled: true}]
    - [cube, {scatter: [40, 90], size: [8, 5], ramp: herb}]
    - [line, {path: 'M-102 0H102M-51 -88L51 88M51 -88L-51 88', color: '#96500c', width: 1.8}]

tea-egg:
  template: [bowl, {style: celadon}]
  layers:
    - [sauce, {at: [0, 10], radii: [92, 78], ramp: shoyu}]
    - [marbledEgg, {at: [[-42, -20, -24, 1.4], [38, -32, 30, 1.3]]}]
    - [boiledEgg, {at: [18, 48, 70, 1.6]}]
    - [herbSprig, {at: [-56, 58, 40, 0.9], leafCount: 2}]

mantou:
  template: [basket]
  layers:
    - [disc, {radii: [106], ramp: celadon, elevation: 1}]
    - [slab, {at: [0, 0, 90], ring: [3, 56], size: [96, 68], cornerRadius: 27, ramp: ivory, elevation: 5, bevel: 9, isGlossy: true}]

millet-congee:
  template: [soupBowl, {style: china, broth: noodle}]
  layers:
    - [seasoning, {count: 600, spread: [108], color: '#efbb3c', width: 3}]
    - [seasoning, {count: 400, spread: [104], color: '#fff6cc', width: 3}]
    - [blob, {at: [0, 0, 40], ring: [3, 20], radii: [17, 11], ramp: lacquer, isGlossy: true}]
    - [disc, {scatter: [6, 54], radii: [7, 3.5], ramp: tomato, elevation: 1}]

eight-treasure-congee:
  template: [soupBowl, {style: white, broth: '#a8604e'}]
  layers:
    - [seasoning, {color: '#e2b8a4', count: 170, spread: [104], width: 3.6, length: 4}]
    - [disc, {scatter: [16, 90], radii: [8, 5.5], ramp: '#8c3a30', elevation: 1}]
    - [disc, {scatter: [10, 84], radii: [10, 6.5], ramp: pork, elevation: 1}]
    - [disc, {scatter: [7, 72], radii: [10], ramp: dough, elevation: 1}]
    - [blob, {scatter: [3, 40], radii: [17, 11], ramp: lacquer, isGlossy: true}]

savory-soy-milk:
  template: [soupBowl, {style: indigo, broth: dough, submerged: [[blob, {scatter: [26, 94], radii: [14, 10], jitter: 0.3, ramp: ivory, elevation: 1}]]}]
  layers:
    - [disc, {scatter: [14, 96], radii: [4], ramp: chili, elevation: 0}]
    - [fritter, {ring: [5, 50], radii: [25, 19], squareness: 0.5}]
    - [blob, {ring: [5, 50], radii: [15, 10], ramp: sponge, elevation: 0}]
    - [rings, {count: 10, spread: [22], radius: 5}]

savory-tofu-pudding:
  template: [soupBowl, {style: china, broth: shoyu, oilColor: '#ffb347'}]
  layers:
    - [blob, {scatter: [6, 56], radii: [46, 34], ramp: ivory, elevation: 1.5}]
    - [sauce, {at: [16, 14], radii: [26, 20], ramp: chili, jitter: 0.2}]
    - [cube, {at: [-26, -8], scatter: [9, 18], size: [10, 8], ramp: miso}]
    - [rings, {at: [16, -26], count: 9, spread: [18], radius: 5}]
    - [herbSprig, {at: [-8, 30, 0, 0.7]}]

radish-cake:
  template: [plate, {style: celadon}]
  layers:
    - [slab, {at: [0, 0, -12], row: [3, 68, -4], size: [68, 116], cornerRadius: 7, ramp: dough, elevation: 4}]
    - [slab, {at: [-1, -2, -12], row: [3, 68, -4], size: [55, 100], cornerRadius: 12, ramp: potato, browning: 0.55, elevation: 0, bevel: 0}]
    - [rings, {count: 12, spread: [40], radius: 5}]
    - [rings, {count: 3, spread: [20], radius: 5.5, ramp: tomato}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]
