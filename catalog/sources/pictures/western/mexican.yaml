beef-tacos:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [foldedTaco, {at: [[-26, -42, -14, 1.1], [20, 38, 6, 1.18]]}]
    - [citrusWedge, {at: [94, -48, 50], ramp: lime}]

chicken-tacos:
  template: [board, {ramp: walnut}]
  layers:
    - [foldedTaco, {at: [[-62, -48, -12, 0.95], [64, -42, 12, 0.95], [0, 46, -2, 1.12]], ramp: flourTortilla, meatRamp: '#dd9445'}]
    - [citrusWedge, {at: [[116, 60, -50], [-116, 58, 50]], ramp: lime}]

burrito:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [toastedTriangle, {at: [[-92, 40, 20], [-70, 70, 70]]}]
    - [wrapHalf, {at: [[-36, -10, -10, 1.2], [54, 8, 16, 1.15]], fillings: [ivory, beef, lettuce, '#6b3226', ivory, tomato, beef]}]
    - [citrusWedge, {at: [-6, 92, 0], ramp: lime}]

burrito-bowl:
  template: [riceBowl, {style: clay}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-70, -34, -60, 1.1], [-40, -68, -30, 1.1]]}]
    - [glossyHeap, {at: [24, -70], count: 26, spread: [34, 26], ramp: '#6b3226', radii: [9, 6]}]
    - [glossyHeap, {at: [74, -14], count: 40, spread: [26, 32], ramp: omelette}]
    - [cube, {at: [52, 58], scatter: [18, 28], ramp: tomato, size: [15, 14]}]
    - [chunk, {at: [-40, 48], scatter: [12, 42, 36], ramp: '#dd9445', radius: 17, isFibrous: true}]
    - [avocadoCrescent, {at: [-52, -36, -50], row: [3, 11, 11]}]
    - [swirledMound, {at: [6, -4], radius: 24}]
    - [herbFlecks, {count: 40, spread: [84]}]

quesadilla:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -90], ring: [6, 70]}
      - - [blob, {at: [0, 32], radii: [46, 13], ramp: yolk, jitter: 0.25}]
        - [cube, {at: [0, 36, 20], row: [3, 26], ramp: tomato, size: [10, 10]}]
        - [toastedTriangle, {at: [2, 3, 0, 1.65], ramp: yolk}]
        - [toastedTriangle, {at: [0, -2, 0, 1.6], ramp: flourTortilla}]
    - [herbFlecks, {count: 30, spread: [84]}]
    - [dip, {ramp: tomato, radius: 30, bowlRamp: clay}]

nachos:
  template: [skillet]
  utensil: none
  layers:
    - [toastedTriangle, {at: [0, 0, 0, 1.1], scatter: [26, 88]}]
    - [drizzle, {at: [0, 0, 30], ramp: yolk, size: [140, 74], thickness: 9}]
    - [mince, {count: 26, spread: [66], size: 5}]
    - [cube, {scatter: [13, 74], ramp: tomato, size: [12, 11]}]
    - [roundSlice, {scatter: [7, 76], radius: 11, ramp: lime}]
    - [swirledMound, {radius: 22}]

enchiladas:
  template: [platter, {ramp: indigo}]
  utensil: fork
  layers:
    - [sauce, {radii: [142, 72], ramp: ragu, jitter: 0.04}]
    - [slab, {at: [0, 0, 8], row: [3, 66], size: [60, 144], cornerRadius: 20, ramp: flourTortilla, browning: 0.4}]
    - [sauce, {radii: [116, 40], ramp: '#d2401c', jitter: 0.14}]
    - [shreds, {ramp: omelette, count: 42, spread: [92, 24], length: 20, curl: 2}]
    - [drizzle, {ramp: ivory, size: [190, 32]}]
    - [herbSprig, {at: [0, 0, 0, 0.5], scatter: [5, 86, 20]}]

chicken-fajitas:
  template: [skillet]
  utensil: none
  layers:
    - [onionSlice, {at: [0, 0, 0, 1.3], scatter: [16, 88]}]
    - [shreds, {ramp: yolk, count: 12, spread: [80], width: 9, length: 56, curl: 14}]
    - [shreds, {ramp: herb, count: 12, spread: [84], width: 9, length: 56, curl: 14}]
    - [slab, {scatter: [11, 72], size: [64, 24], cornerRadius: 11, ramp: '#e2a152', hasGrillMarks: true}]
    - [shreds, {ramp: tomato, count: 8, spread: [80], width: 9, length: 52, curl: 14, layerCount: 1}]
    - [citrusWedge, {at: [-56, 70, 30], ramp: lime}]
  extras:
    - [disc, {at: [146, 84], row: [3, -3, -6], radii: [56], ramp: flourTortilla, bevel: 2}, [[bakedSpots, {count: 9, spread: [42]}]]]

guacamole-and-chips:
  template: [plate, {style: red}]
  utensil: none
  layers:
    - [toastedTriangle, {at: [0, 0, 70, 1.1], ring: [13, 90]}]
    - - bowl
      - {radius: 72, ramp: charcoal}
      - - [sauce, {radii: [58, 58], ramp: '#a2c94e'}]
        - [cube, {scatter: [8, 40], ramp: tomato, size: [10, 9]}]
        - [cube, {scatter: [7, 38], ramp: redOnion, size: [7, 7]}]
        - [herbSprig, {at: [0, 0, 0, 0.55]}]
