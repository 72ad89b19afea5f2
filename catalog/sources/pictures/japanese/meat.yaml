ginger-pork:
  template: [plate, {style: blue}]
  layers:
    - [shreddedCabbage, {at: [-24, -56, -14]}]
    - [wedge, {at: [66, -54, 220], row: [2, 14, 14]}]
    - [sauce, {at: [0, 36], radii: [104, 64], ramp: '#94481a'}]
    - [blob, {at: [0, 32, -66], row: [4, 44, 0, 5], radii: [58, 31], ramp: glaze, jitter: 0.1, vertexCount: 20, bevel: 3, browning: 0.7, isGlossy: true}, [[line, {path: M-42 -12Q0 -36 42 -12, color: '#f8d596', width: 6, opacity: 0.8}]]]
    - [onionSlice, {at: [0, 66], scatter: [5, 56, 14]}]
    - [mince, {at: [0, 26], count: 7, spread: [11], ramp: noodle}]

teriyaki-chicken:
  template: [plate, {style: celadon}]
  layers:
    - [ruffledLeaf, {at: [[-46, -54, -40, 1.3], [6, -64, 10, 1.25]]}]
    - [cherryTomato, {at: [64, -56, 0, 1.15]}]
    - [sauce, {at: [0, 26, -8], radii: [108, 64], ramp: '#94481a'}]
    - [meatSlice, {at: [[76, 10, -6, 0.78], [48, 14, -6, 0.95], [17, 18, -6], [-15, 22, -6], [-46, 26, -6, 0.95]], size: [40, 108], ramp: dough}]
    - [slab, {at: [[68, 10, -6, 0.78], [40, 14, -6, 0.95], [9, 18, -6], [-23, 22, -6], [-54, 26, -6, 0.95], [-80, 30, -6, 0.75]], size: [25, 106], cornerRadius: 12, ramp: glaze, elevation: 1, bevel: 3, browning: 0.8, isGlossy: true}]
    - [seasoning, {at: [0, 18], count: 34, spread: [72, 32], color: '#fff1cc', width: 2, length: 1.8}]
    - [rings, {at: [0, 14], count: 10, spread: [26, 14]}]

chicken-nanban:
  template: [plate, {style: indigo}]
  layers:
    - [shreddedCabbage, {at: [-22, -56, -10]}]
    - [cherryTomato, {at: [64, -60, 0, 1.1]}]
    - [cutlet, {at: [0, 30, -8, 1.2], ramp: fried}]
    - [sauce, {at: [0, 28, -8], radii: [70, 32], ramp: dough, jitter: 0.18}]
    - [cube, {at: [0, 28], scatter: [12, 52, 18], ramp: omelette, size: [9, 8]}]
    - [seasoning, {at: [0, 28], count: 26, spread: [52, 18], color: '#459b38', width: 2.2, length: 1.4}]

nikujaga:
  template: [soupBowl, {style: indigo, broth: shoyu}]
  utensil: chopsticks
  layers:
    - [onionSlice, {at: [0, 0, 0, 1.2], scatter: [14, 88]}]
    - [meatStrip, {at: [0, 0, 0, 1.1], scatter: [11, 76]}]
    - [chunk, {at: [[-46, -40], [40, -46, 60], [56, 34, 120], [-30, 50, 200], [-2, 0, 30]], ramp: potato, radius: 31}]
    - [chunk, {at: [[-2, -68], [-70, 10, 50], [16, 64, 100], [74, -12, 20]], ramp: carrot, radius: 20}]
    - [meatStrip, {at: [[-22, 16, 30], [28, -10, -50]]}]
    - [pod, {at: [2, -14, -40], row: [3, 12, 8, 16]}]

yasai-itame:
  template: [plate, {style: red}]
  layers:
    - [sauce, {radii: [104, 92], ramp: stock}]
    - [ruffledLeaf, {at: [0, 0, 0, 0.8], scatter: [15, 84, 72], ramp: lime}]
    - [shreds, {ramp: dough, count: 36, spread: [78, 66], length: 42, width: 4.4, tipRamp: noodle}]
    - [meatStrip, {scatter: [8, 76, 64], ramp: '#d9a066'}]
    - [slab, {scatter: [9, 82, 70], size: [36, 11], cornerRadius: 2, ramp: carrot}]
    - [onionSlice, {scatter: [7, 78, 66], ramp: herb}]

liver-chive-stir-fry:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [104, 92], ramp: shoyu}]
    - [shreds, {ramp: dough, count: 90, spread: [84, 72], length: 44, width: 4.6, tipRamp: noodle}]
    - [shreds, {ramp: herb, count: 27, spread: [80, 68], length: 46, width: 6, curl: 3}]
    - [blob, {scatter: [8, 72, 62], radii: [28, 18], ramp: seared, jitter: 0.16, isGlossy: true}]
    - [shreds, {ramp: lettuce, count: 9, spread: [60], length: 42, width: 5.5, curl: 3}]
    - [rings, {count: 5, spread: [30], ramp: tomato}]

pork-shabu-salad:
  table: sky
  template: [plate, {style: indigo, radii: [138, 138]}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [9, 72]}]
    - [wedge, {at: [0, 0, -90], ring: [4, 84, 20]}]
    - [roundSlice, {ring: [4, 82, 65], radius: 19}]
    - [meatStrip, {at: [0, 0, 0, 1.15], scatter: [17, 50], ramp: pork, fatColor: '#fff6e6'}]
    - [sauce, {radii: [30, 24], ramp: miso, jitter: 0.25}]
    - [rings, {count: 14, spread: [20]}]

goya-champuru:
  template: [plate, {style: indigo}]
  layers:
    - [scrambledEgg, {count: 20, spread: [88, 76], radius: 23}]
    - [meatStrip, {scatter: [7, 78, 66], ramp: pork}]
    - [cube, {scatter: [7, 76, 66], ramp: dough, size: [36, 28]}]
    - [goyaSlice, {scatter: [14, 86, 76]}]
    - [katsuobushi, {count: 12, spread: [16]}]

chikuzenni:
  template: [bowl, {style: celadon}]
  layers:
    - [sauce, {radii: [98, 98], ramp: shoyu}]
    - [blob, {scatter: [13, 78], radii: [26, 21], ramp: '#d9a066', jitter: 0.16, browning: 0.3, isGlossy: true}]
    - [slab, {scatter: [5, 76], size: [42, 17], ramp: wood}]
    - [shiitake, {at: [[52, -46, 10], [-60, 30, 40]]}]
    - [renkon, {at: [[-38, -46], [56, 30], [-6, 62]], ramp: onion}]
    - [carrotBlossom, {at: [[6, -60, 0, 1.15], [-28, 4, 20, 1.15], [26, 20, 40, 1.15]]}]
    - [pod, {at: [10, -16, -30], row: [2, 8, 12, 20]}]

kakuni:
  template: [bowl, {style: china}]
  layers:
    - [sauce, {radii: [100, 98], ramp: shoyu, jitter: 0.03}]
    - [bokChoy, {at: [34, -58, 70, 1.05]}]
    - [meatSlice, {at: [[-44, -20, 80], [28, 2, 100], [-24, 48, 92]], size: [62, 68], ramp: beef, skinRamp: seared, hasFatLayers: true}]
    - [boiledEgg, {at: [52, 58, 40, 1.1]}]
    - [shreds, {at: [-12, 6], ramp: cabbage, count: 18, spread: [10], length: 36, width: 2.4}]
