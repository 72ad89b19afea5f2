cheeseburger:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [filledBun, {at: [0, -2, 0, 0.98], fillings: [pickle, patty, cheese, onion, tomato, lettuce]}]

burger-and-fries:
  table: sky
  template: [board, {ramp: walnut}]
  layers:
    - [slab, {at: [0, 0, -5], size: [270, 206], ramp: porcelain, elevation: 1, bevel: 1}]
    - [friesPile, {at: [90, -18, 80, 1.15], count: 24, spread: [44, 24]}]
    - [filledBun, {at: [-46, 2, 0, 1.2], fillings: [patty, cheese, onion, tomato, lettuce]}]
    - [dip, {at: [96, 78], ramp: tomato, radius: 32, bowlRamp: steel}]

fried-chicken-sandwich:
  template: [dessertPlate, {style: red}]
  utensil: none
  layers:
    - [filledBun, {at: [0, -2, 0, 0.96], hasSeeds: false, fillings: [pickle, crispyChicken, mayonnaise, lettuce]}]

grilled-chicken-sandwich:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [filledBun, {at: [0, -2, 0, 0.96], fillings: [lettuce, grilledChicken, onion, tomato, lettuce]}]

pulled-pork-sandwich:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [filledBun, {at: [0, -2, 0, 0.96], hasSeeds: false, fillings: [pickle, pulledPork, slaw]}]

hot-dog:
  template: [plate, {style: red}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -24, 1.1]}
      - - [slab, {at: [[0, -25], [0, 25]], size: [200, 52], cornerRadius: 26, ramp: crust, elevation: 5}]
        - [slab, {size: [228, 38], cornerRadius: 19, ramp: sausage}]
        - [drizzle, {ramp: tomato, size: [170, 14], turnCount: 9, thickness: 5}]
        - [drizzle, {ramp: lemon, size: [186, 18], turnCount: 14, thickness: 5}]

chicago-hot-dog:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -22, 1.1]}
      - - [slab, {at: [[0, -32], [0, 32]], size: [196, 54], cornerRadius: 27, ramp: crust, elevation: 5}, [[groundSpice, {count: 70, spread: [88, 22]}]]]
        - [tomatoRound, {at: [0, -18], row: [3, 54], radius: 24}]
        - [slab, {at: [0, 25], size: [176, 20], cornerRadius: 10, ramp: '#93b144'}]
        - [slab, {size: [226, 34], cornerRadius: 17, ramp: sausage}]
        - [drizzle, {ramp: lemon, size: [186, 16], turnCount: 14, thickness: 4}]
        - [mince, {at: [0, -8], count: 30, spread: [80, 6], ramp: '#2fb548', size: 4}]
        - [cube, {scatter: [12, 80, 10], size: [7, 7]}]
        - [pod, {at: [0, 10, 8, 0.8], row: [2, 84], ramp: '#b2b83e'}]

italian-beef:
  template: [plate, {style: green}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -22, 1.08]}
      - - [baguette, {at: [0, -32], isScored: false}]
        - [meatStrip, {at: [0, -10], scatter: [22, 82, 20]}]
        - [cube, {at: [0, -18], scatter: [9, 80, 16], ramp: lettuce, size: [14, 10]}]
        - [cube, {at: [0, -18], scatter: [6, 72, 14], ramp: carrot, size: [11, 10]}]
        - [rings, {at: [0, -16], count: 5, spread: [70, 12], ramp: tomato, radius: 5}]
        - [baguette, {at: [0, 40]}]
  extras:
    - [dip, {at: [150, 96], ramp: shoyu, radius: 42}]

turkey-sub:
  template: [plate, {style: blue}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -20, 1.1]}
      - - [baguette, {at: [0, 32], isScored: false}]
        - [ruffledLeaf, {at: [0, 22, 180, 0.8], row: [6, 34]}]
        - [blob, {at: [0, 14], row: [5, 40], radii: [28, 20], ramp: '#f4c4b0', jitter: 0.14}]
        - [cube, {at: [0, 2, 45], row: [3, 62], ramp: omelette, size: [40, 40]}]
        - [tomatoRound, {at: [0, -6], row: [4, 50], radius: 23}]
        - [baguette, {at: [0, -28]}]

turkey-sandwich:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[-26, -42, -12, 1.08], [20, 34, 6, 1.15]], breadRamp: '#e0b983', fillings: [turkey, cheese, tomato, lettuce]}]

blt-sandwich:
  template: [plate, {style: blue}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[24, -42, 12, 1.08], [-18, 34, -6, 1.15]], isToasted: true, fillings: [lettuce, tomato, bacon, mayonnaise]}]

grilled-cheese:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[-24, -42, -12, 1.15], [18, 30, 8, 1.22]], isToasted: true, fillings: [meltedCheese]}]
    - [roundSlice, {at: [92, -44], row: [2, 12, 20], radius: 18, ramp: '#c5cf6c'}]

peanut-butter-jelly-sandwich:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[22, -42, 12, 1.12], [-18, 32, -8, 1.2]], fillings: [peanutButter, jam]}]

tuna-sandwich:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[24, -42, 10, 1.08], [-18, 34, -8, 1.15]], breadRamp: '#d9ad74', fillings: [lettuce, tuna, onion]}]

chicken-wrap:
  template: [board, {ramp: walnut}]
  layers:
    - [ruffledLeaf, {at: [[-100, 56, -110, 1.1], [104, -50, 50, 1.1]]}]
    - [wrapHalf, {at: [[-44, -8, 12, 1.2], [48, 10, 24, 1.2]], fillings: [lettuce, '#efc287', herb, '#efc287', tomato, dough]}]
    - [cherryTomato, {at: [[-112, 76, 0, 1.1], [116, 70, 0, 1.1]]}]

gyro:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, 28]}
      - - [disc, {at: [0, -18], radii: [88, 90], ramp: flourTortilla, browning: 0.3}]
        - [ruffledLeaf, {at: [0, -58, 0], row: [3, 40, 0, 36]}]
        - [tomatoRound, {at: [[-46, -36], [46, -36]]}]
        - [meatStrip, {at: [0, -26], scatter: [11, 26, 46]}]
        - [onionSlice, {at: [0, -44], scatter: [4, 44, 22], ramp: redOnion}]
        - [swirledMound, {at: [0, -32], radius: 19}, [[herbFlecks, {count: 8, spread: [12]}]]]
        - [shape, {path: 'M88 -24Q20 -8 -30 60L0 108Q76 50 88 -24Z', radii: [70, 50], ramp: flourTortilla, browning: 0.4}]
        - [shape, {path: 'M-88 -24Q-10 -4 44 64L0 108Q-76 50 -88 -24Z', radii: [70, 50], ramp: flourTortilla, browning: 0.4}]
        - [shape, {path: 'M-64 44Q0 62 64 44L4 116H-4Z', ramp: porcelain}]

philly-cheesesteak:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, -22, 1.08]}
      - - [baguette, {at: [0, -34], isScored: false}]
        - [meatStrip, {at: [0, -12], scatter: [22, 82, 20]}]
        - [blob, {at: [0, -14], row: [4, 44], radii: [27, 14], ramp: omelette, jitter: 0.25, elevation: 1, isGlossy: true}]
        - [onionSlice, {at: [0, -18, 0, 0.7], scatter: [6, 78, 12]}]
        - [slab, {at: [0, -18], scatter: [6, 78, 14], size: [24, 7], ramp: herb}]
        - [baguette, {at: [0, 42]}]
