caesar-salad:
  template: [bowl, {style: white}]
  utensil: fork
  layers:
    - [saladBed]
    - [drizzle, {at: [0, 0, 30], ramp: dough, size: [150, 76], thickness: 4.5}]
    - [cube, {scatter: [11, 84], ramp: crust, size: [23, 21]}]
    - [slab, {scatter: [9, 76], ramp: '#fdf0c0', size: [26, 12], cornerRadius: 2, elevation: 1.5, bevel: 1}]
    - [groundSpice, {spread: [70]}]

chicken-caesar-salad:
  utensil: fork
  layers:
    - [scene, {id: caesar-salad}]
    - [carvedBreast, {at: [0, 2, -24, 1.05]}]
    - [gratedCheese, {count: 24, spread: [46, 28]}]

cobb-salad:
  template: [bowl, {style: indigo}]
  utensil: fork
  layers:
    - [saladBed]
    - [tomatoRound, {at: [-74, 0], scatter: [7, 12, 46], radius: 15}]
    - [cube, {at: [-38, 0], scatter: [13, 11, 78], ramp: '#ebb670', size: [22, 20]}]
    - [cube, {at: [40, 0], scatter: [22, 11, 78], ramp: '#bb482b', size: [17, 11]}]
    - [avocadoCrescent, {at: [76, 0, 0, 0.72], row: [7, 0, 14]}]
    - [boiledEgg, {at: [2, 0, 20, 0.95], row: [3, 0, 56]}]
    - [mince, {count: 14, spread: [80], ramp: ivory, size: 4}]

greek-salad:
  table: sky
  template: [bowl, {style: china}]
  utensil: fork
  layers:
    - [saladBed, {at: [0, 0, 0, 0.92]}]
    - [roundSlice, {scatter: [12, 82], radius: 21}]
    - [wedge, {at: [0, 0, 40, 1.05], ring: [6, 64]}]
    - [onionSlice, {at: [0, 0, 0, 1.2], scatter: [6, 66], ramp: redOnion}]
    - [glossyHeap, {count: 7, spread: [80], ramp: '#6a3350', radii: [12, 9]}]
    - [cube, {scatter: [7, 52], size: [24, 22]}]
    - [herbFlecks, {spread: [56]}]

caprese-salad:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [group, {ring: [6, 70]}, [[tomatoRound, {at: [0, -16], radius: 35}], [blob, {at: [0, 12], radii: [30, 27], ramp: ivory, jitter: 0.04}], [herbSprig, {at: [-14, 16, 90], leafCount: 1}]]]
    - [herbSprig, {leafCount: 4}]
    - [groundSpice, {count: 50, spread: [92]}]

coleslaw:
  template: [smallBowl, {style: indigo}]
  utensil: fork
  layers:
    - [blob, {radii: [50], ramp: cabbage}]
    - [shreds, {ramp: '#eef3c8', count: 90, spread: [40], length: 26}]
    - [shreds, {ramp: carrot, count: 15, spread: [38], length: 20, width: 2, layerCount: 1}]
    - [shreds, {ramp: '#a5508f', count: 12, spread: [38], length: 20, width: 2, layerCount: 1}]

quinoa-bowl:
  template: [bowl, {style: celadon}]
  utensil: fork
  layers:
    - [rice, {radii: [112], ramp: '#eed7a2', grainSize: 3.4}]
    - [wiltedLeaf, {at: [-56, -46, 0, 1.2], scatter: [11, 28]}]
    - [cube, {at: [34, -62], scatter: [9, 34, 24], ramp: carrot, size: [24, 22]}]
    - [glossyHeap, {at: [70, 14], count: 22, spread: [26, 34], ramp: '#e3ac58', radii: [9]}]
    - [shreds, {at: [14, 74], ramp: '#9a3f86', count: 27, spread: [24, 16], width: 4}]
    - [avocadoCrescent, {at: [-54, 36, 50, 1.15], row: [4, -10, 10]}]
    - [tomatoRound, {scatter: [3, 18], radius: 16}]

poke-bowl:
  template: [riceBowl, {style: wood}]
  layers:
    - [roundSlice, {ring: [4, 78, -170, 80], radius: 22}]
    - [glossyHeap, {at: [18, -74], count: 18, spread: [32, 20], ramp: lettuce, radii: [10, 7]}]
    - [avocadoCrescent, {at: [72, -8, 80, 1.1], row: [3, 13, 0]}]
    - [cube, {at: [36, 70], scatter: [8, 28, 18], ramp: yolk, size: [20, 19]}]
    - [shreds, {at: [-56, 52], ramp: '#9a3f86', count: 27, spread: [22], width: 4}]
    - [cube, {at: [-6, -2], scatter: [13, 38], ramp: salmon, size: [26, 24]}]
    - [seasoning, {count: 30, spread: [40], color: '#fff4d2', width: 2, length: 2}]
    - [rings, {at: [-6, -2], count: 8, spread: [26]}]

hummus-with-pita:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [toastedTriangle, {at: [0, 0, -80, 1.35], ring: [5, 88, -80, 190], ramp: flourTortilla}]
    - - bowl
      - {at: [-34, 0], radius: 88, ramp: clay}
      - - [swirledMound, {radius: 70, ramp: '#efd29a'}]
        - [blob, {radii: [26], ramp: '#e2bc34', elevation: 0, bevel: -2}]
        - [glossyHeap, {count: 7, spread: [16], ramp: '#e3ac58', radii: [7]}]
        - [groundSpice, {count: 60, spread: [54], color: '#cf4318'}]
        - [herbFlecks, {spread: [50]}]

chicken-noodle-soup:
  template: [soupBowl, {style: indigo, broth: '#f0c862', submerged: [[shreds, {ramp: noodle, count: 30, spread: [82], width: 9, length: 48, curl: 18}]]}]
  utensil: spoon
  layers:
    - [chunk, {scatter: [8, 72], ramp: '#f6dcb8', radius: 17, isFibrous: true}]
    - [disc, {scatter: [8, 86], ramp: carrot, radii: [13], elevation: 1}]
    - [cube, {scatter: [9, 82], ramp: lettuce, size: [16, 9]}]
    - [herbFlecks, {count: 36, spread: [90]}]

tomato-soup:
  template: [soupBowl, {style: white, broth: '#e2502a', oilColor: '#f58a4e'}]
  utensil: spoon
  layers:
    - [line, {path: 'M-72 16C-80 -72 60 -88 68 -8C72 56 -28 68 -32 12C-32 -24 20 -28 24 0', color: '#fff1dc', width: 7, opacity: 0.9}]
    - [cube, {at: [30, 34], scatter: [4, 24], ramp: crust, size: [22, 20]}]
    - [herbSprig, {at: [-4, -8]}]
    - [groundSpice, {spread: [70]}]

minestrone:
  template: [soupBowl, {style: celadon, broth: '#dd5e2a', submerged: [[macaroniElbow, {scatter: [18, 92], ramp: noodle}]]}]
  utensil: spoon
  layers:
    - [cube, {scatter: [9, 84], ramp: carrot, size: [18, 17]}]
    - [cube, {scatter: [7, 74], ramp: potato, size: [20, 18]}]
    - [roundSlice, {scatter: [6, 78], radius: 14}]
    - [glossyHeap, {count: 11, spread: [84], ramp: '#9c3430', radii: [10, 6]}]
    - [gratedCheese, {spread: [24]}]
    - [herbSprig, {at: [0, 0, 0, 0.7]}]

clam-chowder:
  template: [soupBowl, {style: clay, broth: dough, submerged: [[cube, {scatter: [14, 90], ramp: '#f8d478', size: [24, 22]}], [cube, {ring: [7, 78], ramp: carrot, size: [15, 14]}]]}]
  utensil: spoon
  layers:
    - [cube, {scatter: [9, 80], ramp: '#cf6a48', size: [14, 10]}]
    - [clam, {at: [[-46, -30, -40, 1.15], [48, -26, 50, 1.15], [0, 54, 170, 1.15]], ramp: '#d9b184'}]
    - [herbFlecks, {count: 30, spread: [86]}]
    - [herbSprig, {at: [0, 0, 0, 0.7]}]

corn-soup:
  template: [soupBowl, {style: celadon, broth: '#fbdc78'}]
  utensil: woodenSpoon
  layers:
    - [line, {path: 'M-72 16C-80 -72 60 -88 68 -8C72 56 -20 76 -44 44', color: '#fffaea', width: 6}]
    - [glossyHeap, {count: 26, spread: [46], ramp: '#fcc62e', radii: [7, 6]}]
    - [cube, {scatter: [4, 26], ramp: crust, size: [19, 18]}]
    - [herbFlecks, {spread: [42]}]

chili-con-carne:
  template: [soupBowl, {style: white, broth: ragu}]
  utensil: spoon
  layers:
    - [mince, {count: 110, spread: [102], size: 5}]
    - [glossyHeap, {count: 26, spread: [96], ramp: '#8f2a26', radii: [11, 7]}]
    - [cube, {scatter: [10, 90], ramp: tomato, size: [15, 13]}]
    - [shreds, {ramp: yolk, count: 33, spread: [34], length: 22, curl: 2}]
    - [swirledMound, {radius: 23}]
    - [rings, {count: 12, spread: [44], radius: 5}]
