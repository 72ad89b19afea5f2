com-tam-suon-bi-cha:
  template: [ricePlate, {style: indigo}]
  layers:
    - [roundSlice, {at: [-76, 62], row: [3, 16, 10], radius: 18}]
    - [shreds, {at: [24, -76], ramp: '#eed0a0', count: 45, spread: [22, 14], width: 2.6}]
    - [meatSlice, {at: [82, -36, -24], size: [48, 62], ramp: '#e2bc90', skinRamp: yolk}]
    - [friedEgg, {at: [-48, -26]}]
    - [steak, {at: [40, 46, -20], ramp: glaze}]
    - [rings, {at: [32, 38], count: 14, spread: [30, 18]}]

com-ga-xoi-mo:
  template: [ricePlate, {style: blue, riceRamp: '#f59c48'}]
  layers:
    - [ruffledLeaf, {at: [66, -52, 40, 1.2]}]
    - [roundSlice, {at: [44, -72], row: [3, 16, 6], radius: 18}]
    - [tomatoRound, {at: [88, -34], radius: 24}]
    - [drumstick, {at: [22, 46, -12, 1.45], ramp: fried}]

com-ga-hoi-an:
  template: [plate, {style: celadon}]
  utensil: spoon
  layers:
    - [rice, {radii: [102, 94], ramp: '#fad65c'}]
    - [shreds, {ramp: '#f8e4c6', count: 30, spread: [44], length: 42, width: 9}]
    - [onionSlice, {scatter: [5, 48], ramp: redOnion}]
    - [shreds, {at: [70, 56], ramp: carrot, count: 18, spread: [16]}]
    - [herbSprig, {at: [0, 0, 0, 0.65], scatter: [5, 52], leafCount: 2}]
    - [citrusWedge, {at: [-82, 60, 40], ramp: lime}]

com-rang-dua-bo:
  template: [plate, {style: indigo}]
  utensil: spoon
  layers:
    - [rice, {radii: [108, 98], ramp: '#f5cf74'}]
    - [wiltedLeaf, {at: [8, 0, 0, 1.25], scatter: [14, 62], ramp: '#a9ad3e'}]
    - [meatStrip, {at: [8, 0], scatter: [7, 46]}]
    - [friedShallots, {spread: [70]}]
    - [rings, {count: 4, spread: [44], radius: 5, ramp: tomato}]

com-binh-dan:
  template: [ricePlate, {style: celadon}]
  layers:
    - [wiltedLeaf, {at: [48, -62, 0, 1.15], scatter: [13, 32, 22]}]
    - [meatSlice, {at: [74, 14], scatter: [7, 28], size: [28, 44], ramp: caramelSauce, hasFatLayers: true}]
    - [sauce, {at: [14, 72], radii: [44, 30], ramp: tomato}]
    - [cube, {at: [14, 70], scatter: [4, 26, 14], ramp: '#f3bd52', size: [30, 26]}]
    - [toastedTriangle, {at: [-56, 66, 20, 1.15], ramp: omelette}]
    - [rings, {at: [20, 58], count: 14, spread: [66, 24]}]
