katsu-curry:
  template: [ricePlate, {style: indigo, sauce: '#8a4a16'}]
  layers:
    - [chunk, {at: [[72, -52, 0], [92, 46, 50], [44, 78, 20]], ramp: carrot, radius: 15, sauce: curry}]
    - [cutlet, {at: [-4, -2, -24, 1.05]}]
    - [cube, {at: [-74, -62], scatter: [13, 17, 14], ramp: tomato, size: [13, 8]}]

hayashi-rice:
  template: [ricePlate, {style: rose, sauce: '#8f3a1a'}]
  layers:
    - [meatStrip, {at: [48, 8, 0, 0.85], scatter: [11, 54, 74], ramp: mince, fatColor: '#d08c4f'}]
    - [onionSlice, {at: [48, 8], scatter: [8, 58, 76], ramp: shoyu}]
    - [mushroomSlice, {at: [48, 8, 0, 0.85], scatter: [5, 52, 70]}]
    - [disc, {at: [48, 8], scatter: [9, 48, 62], radii: [6], ramp: lettuce, elevation: 1, isGlossy: true}]
    - [seasoning, {at: [-76, -20], count: 22, spread: [18], color: '#459b38', width: 2, length: 1.6}]

omurice:
  template: [plate, {style: blue}]
  utensil: spoon
  layers:
    - [ruffledLeaf, {at: [-34, -64, -30, 1.15]}]
    - [broccoli, {at: [-2, -76, 10]}]
    - [cherryTomato, {at: [-54, -58, 0, 1.1]}]
    - [omelette, {at: [4, 18, -14, 1.32]}]
    - [sauce, {at: [8, 26, -14], radii: [36, 56], ramp: '#d9301c', jitter: 0.14}]
    - [seasoning, {at: [4, 10], count: 16, spread: [18], color: '#7cc450', width: 2.4, length: 1.6}]

napolitan:
  template: [pastaPlate, {style: blue, noodleRamp: '#f07a38'}]
  layers:
    - [onionSlice, {scatter: [6, 76]}]
    - [meatSlice, {scatter: [8, 78], size: [19, 36], ramp: ham, skinRamp: sausage}]
    - [onionSlice, {at: [0, 0, 0, 1.15], scatter: [8, 80], ramp: herb}]
    - [mushroomSlice, {at: [0, 0, 0, 0.8], ring: [3, 52, 10]}]
    - [seasoning, {count: 90, spread: [26], color: '#fff4d2', width: 2.4}]

mentaiko-pasta:
  template: [pastaPlate, {style: indigo}]
  layers:
    - [seasoning, {count: 620, spread: [92], color: '#f58a7c', width: 2.8, length: 0.2}]
    - [ruffledLeaf, {at: [16, -14, 40], ramp: herb}]
    - [blob, {radii: [29, 25], ramp: '#f2705f', jitter: 0.12}]
    - [seasoning, {count: 70, spread: [22, 19], color: '#ffc2ae', width: 1.8, length: 0.2}]
    - [shreddedNori, {at: [-30, -30], count: 12}]

wafu-mushroom-pasta:
  template: [pastaPlate, {style: charcoal, noodleRamp: '#efc877'}]
  layers:
    - [meatSlice, {scatter: [6, 80], size: [18, 32], ramp: ham, skinRamp: sausage, hasFatLayers: true}]
    - [mushroomSlice, {at: [0, 0, 0, 1.15], scatter: [12, 78]}]
    - [rings, {count: 22, spread: [30], radius: 4.6}]

doria:
  template: [pot, {ramp: porcelain, broth: dough}]
  utensil: spoon
  layers:
    - [blob, {radii: [114], ramp: noodle, jitter: 0.03, vertexCount: 26, elevation: 0, browning: 0.4}]
    - [bakedSpots, {count: 44, spread: [104]}]
    - [sauce, {radii: [62, 58], ramp: ragu, jitter: 0.12}]
    - [mince, {count: 36, spread: [48]}]
    - [shreds, {ramp: noodle, count: 12, spread: [34], length: 20, width: 4, curl: 2}]
    - [seasoning, {count: 34, spread: [44], color: '#5ea832', width: 2.4, length: 1.6}]

macaroni-gratin:
  template: [pot, {ramp: lacquer, broth: dough}]
  utensil: fork
  layers:
    - [sauce, {radii: [110, 110], ramp: dough, jitter: 0.03}]
    - [drizzle, {scatter: [26, 92], path: M-13 5Q0 -10 13 5, ramp: noodle, thickness: 11}]
    - [blob, {scatter: [6, 70], radii: [30, 22], ramp: noodle, jitter: 0.25, elevation: 0, bevel: 2}]
    - [bakedSpots, {count: 34, spread: [100]}]
    - [shrimp, {at: [0, 0, 0, 0.85], ring: [4, 56, 20]}]
    - [seasoning, {count: 40, spread: [54], color: '#459b38', width: 2.4, length: 1.6}]

cream-stew:
  template: [soupBowl, {style: wood, broth: dough}]
  utensil: woodenSpoon
  layers:
    - [chunk, {ring: [4, 68, 10], ramp: potato, radius: 23, sauce: dough}]
    - [chunk, {at: [[0, 0], [44, 60, 40], [-44, -62, 90], [-34, 26, 160]], ramp: '#eab676', radius: 23, sauce: dough, isFibrous: true}]
    - [chunk, {at: [[56, -46], [-62, 54, 40], [-26, -28, 90], [26, 28, 20]], ramp: carrot, radius: 17, sauce: dough}]
    - [broccoli, {at: [[30, -24, 20], [-72, -38, -40, 0.85], [4, 58, 160, 0.9]]}]

cabbage-rolls:
  template: [soupBowl, {style: white, broth: stock}]
  utensil: spoon
  layers:
    - [carrotBlossom, {at: [[76, -46], [-78, 44]]}]
    - - slab
      - {at: [0, 0, -28], row: [2, 36, 70], size: [140, 70], cornerRadius: 34, ramp: '#c5dc82', isGlossy: true}
      - - [line, {path: M-62 6Q0 -6 62 2M-36 2L-14 -26M-30 2L-6 28M4 -1L26 -26M10 0L34 26, color: '#f1f8cf', width: 3}]
        - [meatSlice, {size: [32, 74], ramp: ham, skinRamp: sausage, hasFatLayers: true}]
        - [seasoning, {count: 14, spread: [34, 18], color: '#2b752c', width: 2}]

potato-croquette:
  template: [plate, {style: green}]
  layers:
    - [shreddedCabbage, {at: [-22, -54, -10]}]
    - [cherryTomato, {at: [62, -58, 0, 1.15]}]
    - [fritter, {at: [[-48, 30, -60], [44, 32, -66]], radii: [62, 46]}]
    - [drizzle, {at: [44, 32, -66], ramp: soy, size: [76, 36], turnCount: 6, thickness: 4.5}]

taco-rice:
  template: [plate, {style: celadon, radii: [138, 138]}]
  utensil: spoon
  layers:
    - [rice, {radii: [110]}]
    - [shreds, {ramp: lettuce, count: 100, spread: [80], length: 36, width: 6}]
    - [sauce, {radii: [58, 56], ramp: mince}]
    - [mince, {count: 70, spread: [56], size: 4}]
    - [shreds, {ramp: omelette, count: 27, spread: [50], length: 22, width: 3.6, curl: 2}]
    - [cube, {scatter: [11, 66], ramp: tomato, size: [17, 16]}]
