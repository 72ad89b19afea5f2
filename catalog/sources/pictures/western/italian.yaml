pepperoni-pizza:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - - pizzaWedge
      - {at: [[-44, 2, -4, 1.02], [44, -2, 176, 1.02]]}
      - - [pepperoniRound, {at: [[-28, -42], [22, -44], [-4, -14], [12, 16], [-6, 46, 0, 0.85]]}]
        - [herbFlecks, {at: [0, -20], count: 16, spread: [30, 40]}]

deep-dish-pizza:
  template: [dessertPlate, {style: blue}]
  layers:
    - [deepDishWedge, {at: [0, 2]}]
    - [herbSprig, {at: [14, -16, -30, 0.5]}]

carbonara:
  template: [pastaPlate, {style: celadon}]
  layers:
    - [brothOverlay, {radius: 84, ramp: dough}]
    - [meatSlice, {at: [0, 0, 0, 0.55], scatter: [14, 80], ramp: '#dd7a5a', size: [26, 46]}]
    - [gratedCheese, {count: 90, spread: [56]}]
    - [yolk, {radius: 23}]
    - [groundSpice, {count: 70, spread: [72]}]
    - [herbFlecks, {spread: [84]}]

spaghetti-and-meatballs:
  template: [pastaPlate, {style: red}]
  layers:
    - [sauce, {radii: [74, 70], ramp: '#d63c1e', jitter: 0.12}]
    - [brownedBall, {ring: [5, 42], radius: 24}]
    - [gratedCheese, {spread: [50]}]
    - [herbSprig, {at: [0, 2, 20, 0.85]}]

tomato-pasta:
  template: [plate, {style: green}]
  utensil: fork
  layers:
    - [sauce, {radii: [98, 90], ramp: '#d63c1e'}]
    - [penneTube, {at: [0, 0, 0, 1.15], scatter: [34, 88, 80], ramp: '#f28a3c'}]
    - [mince, {count: 26, spread: [78], ramp: tomato, size: 6}]
    - [penneTube, {at: [0, 0, 0, 1.15], scatter: [14, 62], ramp: '#f8ab4e'}]
    - [gratedCheese, {spread: [38]}]
    - [herbSprig, {at: [4, -4, 20]}]

chicken-alfredo:
  template: [pastaPlate, {style: indigo, noodleRamp: '#fbe8b0', width: 8}]
  layers:
    - [sauce, {radii: [62, 56], ramp: dough, jitter: 0.15}]
    - [carvedBreast, {at: [0, 0, -20, 0.95]}]
    - [herbSprig, {at: [34, 46, 60, 0.85]}]
    - [herbFlecks, {count: 44, spread: [90]}]

pesto-pasta:
  template: [pastaPlate, {style: yellow, noodleRamp: '#b4c957'}]
  layers:
    - [noodles, {radius: 62, ramp: '#a3c04a', width: 4.2, bundleCount: 5}]
    - [herbFlecks, {count: 130, spread: [96]}]
    - [tomatoRound, {ring: [5, 68], radius: 15}]
    - [glossyHeap, {count: 12, spread: [56], ramp: dough, radii: [5, 3]}]
    - [gratedCheese, {spread: [32]}]
    - [herbSprig, {leafCount: 4}]

aglio-e-olio:
  template: [pastaPlate, {style: charcoal}]
  layers:
    - [noodles, {radius: 62, width: 4.2, bundleCount: 5}]
    - [blob, {scatter: [11, 74], radii: [12, 8], ramp: onion, elevation: 1.5}]
    - [rings, {count: 12, spread: [66], ramp: tomato, radius: 5.5}]
    - [herbFlecks, {count: 70, spread: [88]}]

lasagna:
  template: [dessertPlate, {style: green}]
  layers:
    - [sauce, {at: [0, 26], radii: [70, 40], ramp: '#d63c1e'}]
    - [layeredSquare, {topRamp: noodle, layerRamps: [ragu, noodle, mince, ivory, ragu, noodle], waveAmplitude: 2.6, browning: 0.8}]
    - [herbFlecks, {at: [0, -22, 0, 0.7], spread: [60, 24]}]
    - [herbSprig, {at: [2, -24, -40, 0.55]}]

mac-and-cheese:
  template: [skillet]
  utensil: fork
  layers:
    - [sauce, {radii: [112, 112], ramp: yolk, jitter: 0.02}]
    - [macaroniElbow, {at: [0, 0, 0, 1.2], scatter: [56, 94]}]
    - [macaroniElbow, {at: [0, 0, 0, 1.2], scatter: [26, 78], ramp: '#fdd662'}]
    - [groundSpice, {count: 90, spread: [70], color: '#c9701c'}]
    - [herbFlecks, {spread: [50]}]

ravioli:
  template: [plate, {style: blue}]
  utensil: fork
  layers:
    - [sauce, {radii: [108, 100], ramp: '#dd4722'}]
    - [raviolo, {at: [0, 0, 20, 1.05], ring: [6, 66]}]
    - [raviolo, {at: [0, 0, 20, 1.1]}]
    - [herbFlecks, {count: 40, spread: [88]}]
    - [herbSprig, {at: [4, 0, 0, 0.8]}]

mushroom-risotto:
  template: [plate, {style: indigo}]
  utensil: spoon
  layers:
    - [sauce, {radii: [108, 100], ramp: '#f8dc94', jitter: 0.04}]
    - [rice, {radii: [96, 90], ramp: noodle, grainSize: 5.8}]
    - [shape, {at: [0, 0, 0, 1.1], scatter: [10, 68], path: 'M-20 4C-22 -24 22 -24 20 4Q12 8 6 3L7 19H-7L-6 3Q-12 8 -20 4Z', radii: [18, 16], ramp: '#d98f3e', elevation: 2}]
    - [gratedCheese, {count: 30, spread: [40]}]
    - [herbFlecks, {count: 40, spread: [82]}]
    - [herbSprig, {at: [0, 0, 0, 0.7]}]

chicken-parmesan:
  template: [plate, {style: green}]
  utensil: fork
  layers:
    - [pastaNest, {at: [-42, -36], radius: 66}]
    - [sauce, {at: [-44, -42], radii: [28, 24], ramp: ragu}]
    - - fritter
      - {at: [22, 30, -26], radii: [92, 60]}
      - - [sauce, {radii: [70, 44], ramp: '#d63c1e', jitter: 0.14}]
        - [blob, {radii: [52, 30], ramp: '#fdeeb8', jitter: 0.22, elevation: 1, bevel: 3}]
        - [bakedSpots, {count: 7, spread: [36, 16]}]
        - [herbSprig, {at: [4, 0, 0, 0.7]}]

garlic-bread:
  template: [board, {ramp: walnut}]
  layers:
    - [rusticToast, {at: [0, 0, -68, 0.98], row: [3, 82, 6], ramp: '#fbdc7c'}, [[mince, {count: 12, spread: [54, 26], ramp: dough}], [herbFlecks, {count: 40, spread: [62, 32]}]]]

vegetable-pizza:
  template: [plate, {style: celadon, radii: [140, 140]}]
  utensil: none
  layers:
    - [pizza, {at: [0, 0, 0, 1.05], isCheeseCovered: true}]
    - [tomatoRound, {ring: [6, 68, 48], radius: 17}]
    - [mushroomSlice, {at: [0, 0, 0, 0.75], ring: [6, 66, 18]}]
    - [onionSlice, {at: [0, 0, 0, 0.75], scatter: [9, 70], ramp: herb}]
    - [onionSlice, {at: [0, 0, 0, 0.6], scatter: [5, 44], ramp: '#c773ab'}]

cheese-pizza:
  template: [plate, {style: charcoal}]
  utensil: none
  layers:
    - [pizzaWedge, {at: [[-44, 2, -4, 1.02], [44, -2, 176, 1.02]]}, [[herbFlecks, {at: [0, -20], count: 18, spread: [30, 40]}]]]
