curry-rice:
  table: butter
  template: [ricePlate, {sauce: curry}]
  layers:
    - [onionSlice, {at: [[12, -2, 20, 0.8], [92, -10, 160, 0.8], [34, 52, 200, 0.7]], ramp: shoyu}]
    - [chunk, {at: [[40, -58, 0], [98, 18, 70], [6, 22, 30], [46, 78, 9]], ramp: mince, radius: 20, sauce: curry, isFibrous: true}]
    - [chunk, {at: [[82, -40, 0], [54, 30, 50], [4, 64, 100, 0.85]], ramp: potato, radius: 22, sauce: curry}]
    - [chunk, {at: [[48, -14, 0], [84, 58, 50, 0.9], [4, -26, 20, 0.9]], ramp: carrot, radius: 17, sauce: curry}]
    - [cube, {at: [-82, 52], scatter: [13, 17, 14], ramp: tomato, size: [13, 8]}]
    - [seasoning, {at: [-76, -28], count: 22, spread: [18], color: '#459b38', width: 2, length: 1.6}]

gyudon:
  table: cream
  template: [riceBowl]
  layers:
    - [sauce, {at: [8, -8], radii: [80, 78], ramp: beef}]
    - [meatStrip, {at: [8, -8], scatter: [30, 82, 80]}]
    - [onionSlice, {at: [8, -8], scatter: [9, 84]}]
    - [meatStrip, {at: [8, -8], scatter: [9, 60]}]
    - [onionSlice, {at: [8, -8], scatter: [8, 74]}]
    - [rings, {at: [0, -16], count: 16, spread: [22]}]
    - [shreds, {at: [44, 44], ramp: ginger, count: 24, spread: [14], length: 26, curl: 3}]

oyakodon:
  template: [riceBowl, {style: lacquer}]
  layers:
    - [sauce, {radii: [96, 94], ramp: omelette}]
    - [scrambledEgg, {count: 14, spread: [76]}]
    - [onionSlice, {scatter: [8, 78]}]
    - [blob, {scatter: [9, 72], radii: [20, 15], ramp: crust, jitter: 0.18, browning: 0.3, isGlossy: true}]
    - [herbSprig, {at: [0, -2, 20, 0.9]}]

salmon-onigiri:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [26, 10, 60, 1.2], ramp: herb}]
    - [riceBall, {at: [0, -2], fillingRamp: salmon}]

onigiri-set:
  layers:
    - [tray, {size: [384, 286], ramp: birch}]
    - [platter, {at: [-58, -20], size: [240, 190], ramp: indigo}]
    - [riceBall, {at: [[-106, -34, -8], [-10, -2, 8]], fillingRamp: salmon}]
    - [scene, {id: miso-soup, at: [124, 50, 0, 0.42]}]
    - [chopsticks, {at: [-60, 112, -90, 0.8]}]

nigiri-sushi:
  template: [platter, {ramp: charcoal}]
  layers:
    - [nigiri, {at: [-90, -42, 20, 0.95], row: [2, 56], ramp: '#d8384a'}]
    - [nigiri, {at: [26, -42, 20, 0.95], row: [2, 56], stripeColor: '#ffe9d2'}]
    - [nigiri, {at: [-112, 42, 20, 0.95], ramp: rose}]
    - [nigiri, {at: [-26, 42, 20, 0.95], row: [2, 56], ramp: shrimp, stripeColor: '#f0582a'}]
    - [nigiri, {at: [60, 42, 20, 0.95], ramp: omelette, hasNoriBand: true}]
    - [ruffledLeaf, {at: [122, -14, 20], ramp: herb}]
    - [wiltedLeaf, {at: [122, -14, 0, 0.8], scatter: [5, 10], ramp: ham}]
    - [blob, {at: [122, 46], radii: [13, 11], ramp: lime}]
  extras:
    - [dip, {at: [144, 104]}]
