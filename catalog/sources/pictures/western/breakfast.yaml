scrambled-eggs:
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[62, -58, 40, 1.2], [86, -22, 80]]}]
    - [scrambledEgg, {at: [-14, 8], count: 24, spread: [68, 62], radius: 24}]
    - [cherryTomato, {at: [[76, -44, 0, 1.2], [94, -10, 40, 1.1]]}]
    - [herbFlecks, {at: [-14, 8], spread: [58]}]

scrambled-eggs-on-toast:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [toast, {at: [-20, 0, -12, 1.3]}]
    - [scrambledEgg, {at: [-20, 0], count: 16, spread: [44, 50], radius: 21}]
    - [herbFlecks, {at: [-20, 0], spread: [44]}]
    - [cherryTomato, {at: [[94, -14, 0, 1.2], [96, 24, 40, 1.2]]}]
    - [herbSprig, {at: [84, -50, 20, 0.9]}]

bacon-and-eggs:
  table: sky
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - [toast, {at: [50, -44, 20, 0.8]}, [[cube, {ramp: noodle, size: [28, 24]}]]]
    - [friedEgg, {at: [[-46, -44, 0, 1.25], [-66, 28, 80, 1.15]]}, [[groundSpice, {count: 12, spread: [28]}]]]
    - [crispBacon, {at: [38, 54, -24, 1.05], row: [2, 10, 28]}]
    - [herbSprig, {at: [-32, 84, 20, 0.7]}]

cheese-omelette:
  template: [plate, {style: blue}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-62, -54, -40, 1.1], [-18, -72, 0, 1.1], [24, -68, 30]]}]
    - [cherryTomato, {at: [[-70, -50, 0, 1.1], [-38, -68, 40, 1.1], [22, -74, 70, 1.1]]}]
    - - group
      - {at: [6, 26, -16]}
      - - [shape, {path: 'M-108 26C-108 -84 108 -84 108 26C80 66 -80 66 -108 26Z', radii: [100, 50], ramp: omelette, browning: 0.2}]
        - [blob, {at: [0, 28], radii: [90, 20], ramp: yolk, jitter: 0.25, vertexCount: 20}]
        - [cube, {at: [0, 34], scatter: [7, 76, 7], ramp: tomato, size: [12, 11]}]
        - [shape, {path: 'M-108 20C-108 -86 108 -86 108 20Q80 30 50 22Q0 32 -44 23Q-80 30 -108 20Z', radii: [86, 46], ramp: omelette}]
        - [bakedSpots, {at: [0, -16, 0, 0.7], count: 18, spread: [104, 38]}]
        - [herbFlecks, {at: [0, -14], spread: [64, 24]}]

avocado-toast:
  table: peach
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - - rusticToast
      - {at: [-16, -48, -14, 1.05]}
      - - [avocadoCrescent, {at: [0, 3, -72, 1.15], row: [7, 17]}]
        - [groundSpice, {spread: [54, 26], color: '#c9301a'}]
    - - rusticToast
      - {at: [12, 50, -14, 1.05]}
      - - [sauce, {at: [0, 4], radii: [70, 39], ramp: '#a9cf52'}]
        - [friedEgg, {at: [4, 2, 0, 0.95]}]
        - [groundSpice, {spread: [50, 26], color: '#c9301a'}]
    - [cherryTomato, {at: [[102, -26, 0, 1.1], [-100, 42, 30, 1.1]]}]

eggs-benedict:
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[-44, -68, -30], [-6, -76, 10], [50, 72, 150]]}]
    - [cherryTomato, {at: [[-26, -72, 0, 1.1], [26, 84, 30, 1.1]]}]
    - - disc
      - {at: [[-56, 22, 0, 1.12], [56, -18, 70, 1.12]], radii: [57], ramp: crust, elevation: 5}
      - - [blob, {radii: [52], ramp: ham, jitter: 0.1}]
        - [blob, {radii: [42, 39], ramp: ivory, jitter: 0.04}]
        - [shape, {path: 'M-30 -12C-26 -40 24 -40 32 -12Q50 4 40 16Q30 18 26 28Q26 56 10 54Q0 50 -2 34Q-14 28 -26 36Q-42 34 -34 16Z', ramp: omelette, isGlossy: true, bevel: 4}]
        - [herbFlecks, {count: 14, spread: [20]}]
        - [groundSpice, {spread: [24], color: '#d9541e'}]

french-toast:
  template: [plate, {style: rose}]
  utensil: fork
  layers:
    - [toast, {at: [[-42, -18, -20, 0.98], [30, 2, 12, 1.02]]}, [[bakedSpots, {count: 22, spread: [42, 48]}]]]
    - [blob, {at: [30, 4], radii: [42, 46], ramp: '#cf7f24', jitter: 0.22, elevation: 1, bevel: 2, isGlossy: true}]
    - [groundSpice, {count: 170, spread: [86, 60], color: '#ffffff'}]
    - [swirledMound, {at: [28, -6], radius: 23}]
    - [strawberrySlice, {at: [[-58, 68, 40, 1.3], [-22, 84, -20, 1.3], [56, 20, -40, 1.2]]}]
    - [glossyHeap, {at: [22, 84], count: 5, spread: [24, 12], ramp: blueberry, radii: [10]}]

waffles:
  table: butter
  template: [plate, {style: blue}]
  utensil: fork
  layers:
    - [gridWaffle, {at: [[-38, -24, -16, 1.05], [34, 20, 14, 1.1]]}]
    - [cube, {at: [34, 16, 40], ramp: noodle, size: [30, 27]}]
    - [strawberrySlice, {at: [[-78, 62, 40, 1.3], [-48, 80, -20, 1.3]]}]
    - [glossyHeap, {at: [62, -70], count: 6, spread: [24, 14], ramp: blueberry, radii: [10]}]

bagel-with-cream-cheese:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [bakedRing, {at: [-48, -28, 0, 1.2]}, [[seasoning, {ring: [9, 37], count: 7, spread: [13], color: '#fff4d2', width: 2.2, length: 2.2}]]]
    - [bakedRing, {at: [46, 28, 0, 1.2], toppingRamp: ivory}, [[line, {path: 'M-34 8A35 35 0 0 0 30 18M-10 -34A35 35 0 0 1 36 -6', color: '#eddfc0', width: 3}], [herbFlecks, {ring: [6, 36], count: 4, spread: [10]}]]]

lox-bagel:
  template: [board, {ramp: walnut}]
  layers:
    - [bakedRing, {at: [-68, -38, 0, 1.15]}, [[seasoning, {ring: [9, 37], count: 7, spread: [13], color: '#fff4d2', width: 2.2, length: 2.2}]]]
    - - bakedRing
      - {at: [44, 18, 0, 1.55], toppingRamp: ivory}
      - - [sashimi, {at: [0, 0, 70, 0.78], ring: [6, 33]}]
        - [onionSlice, {at: [0, 0, 40, 0.7], ring: [4, 32], ramp: redOnion}]
        - [disc, {ring: [7, 38, 10], radii: [3.6], ramp: '#6f8f34', elevation: 1}]
        - [herbFlecks, {ring: [5, 32], count: 4, spread: [10]}]
    - [citrusWedge, {at: [-88, 74, 20, 1.2]}]

breakfast-sandwich:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [filledBun, {at: [0, 0, 0, 0.96], isMuffin: true, fillings: [patty, cheese, egg, bacon]}]

breakfast-burrito:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [wrapHalf, {at: [[-48, -4, -14, 1.15], [48, 6, 14, 1.15]], fillings: [omelette, sausage, omelette, herb, yolk, tomato, omelette]}]
  extras:
    - [dip, {at: [150, 96], ramp: tomato, radius: 42}]

yogurt-parfait:
  template: [bowl, {style: celadon}]
  utensil: spoon
  layers:
    - [swirledMound, {radius: 110}]
    - [mince, {at: [-44, -22, 30], count: 90, spread: [40, 70], size: 6, ramp: crust}]
    - [strawberrySlice, {at: [0, 0, 90, 1.4], ring: [4, 70, -66, 130]}]
    - [glossyHeap, {at: [8, 56], count: 11, spread: [36, 28], ramp: blueberry, radii: [11]}]
    - [herbSprig, {at: [14, -2, 0, 0.8], leafCount: 2}]

cereal-with-milk:
  table: butter
  template: [bowl, {style: indigo}]
  utensil: spoon
  layers:
    - [disc, {radii: [115], ramp: ivory, elevation: 0, bevel: -5}]
    - [blob, {scatter: [74, 88], radii: [16, 12], ramp: '#f3b649', jitter: 0.28, elevation: 1.5, browning: 0.2}]
    - [strawberrySlice, {at: [[30, -34, 30, 1.3], [48, 14, -50, 1.3], [4, 4, 100, 1.3]]}]

smoothie-bowl:
  template: [bowl, {style: wood}]
  utensil: spoon
  layers:
    - [disc, {radii: [115], ramp: '#8f3572', elevation: 0, bevel: -5}]
    - [mince, {at: [-8, 0], count: 64, spread: [20, 98], size: 6, ramp: crust}]
    - [roundSlice, {at: [-56, 0], row: [5, 0, 31], ramp: sponge, skinRamp: sponge, radius: 22}]
    - [strawberrySlice, {at: [34, 0, 0, 1.25], row: [5, 0, -34]}]
    - [glossyHeap, {at: [78, 0], count: 9, spread: [13, 48], ramp: blueberry, radii: [10]}]
    - [gratedCheese, {at: [-92, 0], count: 28, spread: [9, 40], color: '#ffffff'}]

peanut-butter-toast:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - - toast
      - {at: [0, 0, 10, 0.95]}
      - - [slab, {size: [98, 108], cornerRadius: 24, ramp: '#bf7a32', elevation: 1, bevel: 3}]
        - [roundSlice, {at: [[-22, -32], [20, -33], [-21, 0], [22, -1], [-22, 32], [21, 31]], ramp: sponge, skinRamp: sponge, radius: 18}]
        - [drizzle, {at: [0, 0, 70], ramp: beer, size: [80, 52], thickness: 2, turnCount: 6}]

hash-browns:
  template: [plate, {style: red}]
  utensil: fork
  layers:
    - [fritter, {at: [[-50, -8, 76], [30, -16, 98]], radii: [76, 46], squareness: 0.5}, [[gratedCheese, {count: 70, spread: [62, 34], color: '#fddf8a'}]]]
    - [swirledMound, {at: [74, 72], ramp: tomato, radius: 23}]
    - [herbSprig, {at: [8, 86, 0, 0.8]}]
