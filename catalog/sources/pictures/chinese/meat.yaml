red-braised-pork:
  template: [plate, {style: blue}]
  layers:
    - [bokChoy, {at: [0, 0, 90, 0.8], ring: [8, 74]}]
    - [sauce, {radii: [82, 78], ramp: mince}]
    - [braisedBellyCube, {at: [[-30, -42, -12], [28, -42, 10], [-54, 8, -8], [54, 8, 14], [-26, 50, 6], [28, 50, -10], [0, 0, 4, 1.1]]}]
    - [rings, {count: 9, spread: [14], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

kung-pao-chicken:
  template: [plate, {style: blue}]
  layers:
    - [sauce, {radii: [102, 92], ramp: shoyu}]
    - [chunk, {scatter: [28, 82, 72], ramp: '#dd8438', radius: 15}]
    - [cube, {scatter: [9, 76], size: [16, 13], ramp: lettuce}]
    - [pod, {at: [0, 0, 0, 0.6], scatter: [8, 78], ramp: tomato}]
    - [disc, {scatter: [18, 76], radii: [7.5, 5.5], ramp: onion, elevation: 1}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

yuxiang-pork:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [102, 92], ramp: chili}]
    - [slab, {scatter: [34, 76, 66], size: [50, 11], cornerRadius: 4, ramp: '#dc8a48'}]
    - [slab, {scatter: [8, 72], size: [38, 9], ramp: walnut}]
    - [slab, {scatter: [10, 74], size: [42, 7], cornerRadius: 1, ramp: carrot}]
    - [slab, {scatter: [9, 70], size: [40, 7], cornerRadius: 1, ramp: lime}]
    - [rings, {count: 11, spread: [30], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

twice-cooked-pork:
  template: [plate, {style: red}]
  layers:
    - [sauce, {radii: [102, 92], ramp: chili}]
    - [cube, {scatter: [11, 80, 72], size: [38, 30], ramp: cabbage, sauce: shoyu}]
    - [meatSlice, {scatter: [10, 66, 58], size: [30, 64], ramp: '#dd8a4a', hasFatLayers: true}]
    - [chunk, {scatter: [6, 74], radius: 13, ramp: herb}]
    - [seasoning, {count: 49, spread: [70], color: '#b8240c', width: 1.8, length: 1.6}]

pepper-pork:
  template: [plate, {style: yellow}]
  layers:
    - [sauce, {radii: [100, 90], ramp: stock}]
    - [slab, {scatter: [16, 76, 66], size: [56, 9], cornerRadius: 2, ramp: herb}]
    - [slab, {scatter: [26, 74, 64], size: [50, 11], cornerRadius: 4, ramp: '#d09a62'}]
    - [slab, {scatter: [12, 70, 62], size: [52, 8], cornerRadius: 2, ramp: lettuce}]
    - [slab, {scatter: [5, 64], size: [42, 7], cornerRadius: 2, ramp: tomato}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

sweet-and-sour-pork:
  template: [plate, {style: green}]
  layers:
    - [sauce, {radii: [102, 92], ramp: chili}]
    - [cube, {scatter: [8, 84, 74], size: [28, 24], ramp: herb}]
    - [fritter, {scatter: [11, 72, 64], radii: [24, 20], ramp: '#e56a24'}]
    - [cube, {scatter: [6, 72], size: [24, 19], ramp: lemon}]
    - [cube, {scatter: [3, 50], size: [22, 17], ramp: lettuce}]
    - [seasoning, {count: 24, spread: [50], color: '#fff1cc', width: 2.1, length: 1.8}]

sweet-and-sour-ribs:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [100, 90], ramp: mince}]
    - [boneInRib, {at: [0, 0, 30, 0.95], ring: [6, 60], ramp: '#a8421a'}]
    - [boneInRib, {at: [0, 0, -30], ramp: '#b84c1c'}]
    - [seasoning, {count: 33, spread: [76], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [rings, {count: 11, spread: [30], radius: 5}]

lions-head:
  template: [bowl, {style: white}]
  layers:
    - [sauce, {radii: [106, 104], ramp: shoyu}]
    - [bokChoy, {at: [0, 0, 90, 0.95], ring: [3, 64, -30]}]
    - [fritter, {ring: [3, 46], radii: [41, 40], ramp: '#b05a24', squareness: 0, roughness: 1.2}]
    - [rings, {count: 9, spread: [16], radius: 5}]
    - [rings, {count: 3, spread: [10], radius: 5.5, ramp: tomato}]

huangmen-chicken:
  template: [pot, {broth: '#cf8a2c', submerged: [[chunk, {scatter: [10, 92], ramp: potato}]]}]
  utensil: chopsticks
  layers:
    - [chunk, {scatter: [13, 76], ramp: '#dc9c48', radius: 21, isFibrous: true}]
    - [shiitake, {at: [0, 0, 0, 0.8], scatter: [3, 70]}]
    - [cube, {scatter: [6, 74], size: [24, 18], ramp: herb}]
    - [rings, {count: 5, spread: [60], radius: 5.5, ramp: tomato}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

three-cup-chicken:
  template: [pot, {broth: mince}]
  utensil: chopsticks
  layers:
    - [chunk, {scatter: [20, 84], ramp: '#d98a3c', radius: 22, isFibrous: true}]
    - [disc, {scatter: [7, 76], radii: [10, 8], ramp: onion, isGlossy: true}]
    - [herbSprig, {at: [[-34, -24], [44, 30, 100, 0.9], [10, -60, 40, 0.7]]}]
    - [rings, {count: 5, spread: [70], radius: 5.5, ramp: tomato}]

white-cut-chicken:
  template: [plate, {style: indigo}]
  layers:
    - [roundSlice, {ring: [9, 96, 20, 160], radius: 17}]
    - [drumstick, {at: [-6, -62, -6, 0.95], ramp: '#f7d774'}]
    - [meatSlice, {at: [0, 12, 6], row: [6, 29, 0, 4], size: [32, 88], ramp: '#fbe8d0', skinRamp: '#f3c54e'}]
    - [mince, {at: [0, 12], count: 14, spread: [44, 10], ramp: noodle}]
    - [rings, {at: [0, 12], count: 12, spread: [44, 12], radius: 5}]
    - [herbSprig, {at: [-84, -44]}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

peking-duck:
  template: [plate, {style: celadon}]
  layers:
    - [disc, {at: [-62, -34], row: [3, 7, -4], radii: [46], ramp: ivory, elevation: 1.5}]
    - [shreds, {at: [-66, 46, 30], ramp: lettuce, count: 15, spread: [6, 14], length: 56, width: 5, disorder: 0.1, curl: 0}]
    - [trussedBird, {at: [44, -18, 20, 0.92], ramp: '#bd5a1c'}]
    - [line, {path: 'M16 -52q8 -22 28 -24', color: '#fffdf4', width: 3.5, opacity: 0.6}]
    - [meatSlice, {at: [-4, 78, 20], row: [4, 20, 3], size: [24, 50], skinRamp: '#b5501a'}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

cumin-lamb-skewers:
  template: [platter, {ramp: steel}]
  utensil: none
  layers:
    - [skewer, {at: [6, 0, -3, 1.1], row: [3, 8, 52], count: 6, ramps: [glaze, beef]}]
    - [seasoning, {at: [-22, 0, -3], row: [3, 8, 52], count: 40, spread: [80, 12], color: '#e8401c', width: 2.4}]
    - [seasoning, {at: [-22, 0, -3], row: [3, 8, 52], count: 30, spread: [80, 12], color: '#f7e2a4', length: 3}]
    - [herbSprig, {at: [124, -28]}]
