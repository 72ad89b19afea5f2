almonds:
  template: [smallBowl, {style: white}]
  utensil: none
  layers:
    - [almondKernel, {at: [0, 0, 30, 0.9], ring: [11, 41]}]
    - [almondKernel, {at: [0, 0, 0, 0.92], scatter: [13, 32]}]

mixed-nuts:
  template: [smallBowl, {style: indigo}]
  utensil: none
  layers:
    - [almondKernel, {at: [0, 0, 0, 0.85], scatter: [18, 44]}]
    - [cashewKernel, {at: [0, 0, 40, 0.88], ring: [5, 37]}]
    - [walnutKernel, {at: [0, 0, 20, 0.9], ring: [3, 21, -50]}]
    - [disc, {at: [[0, 0, 30], [-38, 14, 80], [24, 38, 0], [-14, -36, 20]], radii: [8, 5.5], ramp: '#a9c254', elevation: 1.5}]

potato-chips:
  template: [bowl, {style: indigo}]
  utensil: none
  layers:
    - [ridgedChip, {at: [0, 0, 70], ring: [9, 80]}]
    - [ridgedChip, {at: [0, 0, 0, 1.1], scatter: [10, 60]}]

popcorn:
  template: [bowl, {style: lacquer}]
  utensil: none
  layers:
    - [disc, {radii: [96], ramp: onion, isShaded: true}]
    - [poppedKernel, {at: [0, 0, 0, 1.15], scatter: [36, 98]}]
    - [poppedKernel, {at: [0, 0, 0, 1.35], scatter: [11, 64]}]

rice-crackers:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [glazedRiceCracker, {at: [[-28, -24], [32, -18]]}]
    - [glazedRiceCracker, {at: [-2, 28, -12, 1.12], hasNori: true}]

crackers:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [dockedCracker, {ring: [5, 43]}]
    - [dockedCracker, {}]

chocolate:
  template: [dessertPlate, {style: rose}]
  utensil: none
  layers:
    - - chocolateTablet
      - {at: [-16, -8, -16], ramp: '#8a5230', columnCount: 3, rowCount: 4}
      - - [shape, {path: 'M-39 20l12 -7l12 6l14 -8l13 7l14 -6l13 5V40H-39Z', ramp: steel, elevation: 1}]
        - [slab, {at: [0, 48], size: [80, 40], cornerRadius: 2, ramp: lacquer}, [[disc, {radii: [20, 9], ramp: brass, elevation: 0}]]]
    - [chocolateTablet, {at: [[48, -22, 20], [54, 14, -14]], ramp: '#8a5230'}]

dark-chocolate:
  template: [dessertPlate, {style: yellow}]
  utensil: none
  layers:
    - [chocolateTablet, {at: [-18, -14, -14, 1.1], columnCount: 3, rowCount: 3}]
    - [chocolateTablet, {at: [32, 30, 22, 1.1], columnCount: 2, rowCount: 2}]
    - [herbSprig, {at: [-28, 50, 0, 0.7]}]

gummies:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [gummyBear, {at: [[0, 0, 8, 1.25], [-26, 48, 30, 1.1]], ramp: '#f23d4c'}]
    - [gummyBear, {at: [[-50, 4, -20, 1.15], [28, -46, 24, 1.1]], ramp: '#6cc644'}]
    - [gummyBear, {at: [[-24, -44, -24, 1.15], [26, 46, -24, 1.15]], ramp: '#fdd030'}]
    - [gummyBear, {at: [50, 0, 18, 1.15], ramp: '#ff8f24'}]

snack-bars:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [cerealBar, {at: [-6, -24, -18]}]
    - [cerealBar, {at: [6, 25, -18]}, [[drizzle, {ramp: chocolate, size: [112, 30], turnCount: 10, thickness: 2.6}]]]

ice-cream:
  utensil: spoon
  layers:
    - [disc, {radii: [134], ramp: rose, bevel: 2}]
    - [slab, {at: [56, -66, 28, 1.7], size: [20, 52], cornerRadius: 2, ramp: '#e8b260'}, [[line, {path: 'M-4 -25V25M4 -25V25M-9 -18H9M-9 -10H9M-9 -2H9M-9 6H9', color: '#b0722a', width: 0.8}]]]
    - [disc, {at: [0, 6], radii: [84, 20], ramp: glass, elevation: 0}]
    - [frozenScoop, {at: [0, -16, 0, 2.35]}]
    - [seasoning, {at: [-3, -24], count: 20, spread: [48], color: '#8a6a3c', width: 1.3, length: 0.3}]
    - [shape, {path: 'M-8 64V92Q-12 100 -44 106Q0 120 44 106Q12 100 8 92V64Z', ramp: glass}]
    - [shape, {path: 'M-84 6C-70 32 70 32 84 6C82 98 -82 98 -84 6Z', ramp: glass, bevel: 9}]
    - [line, {path: 'M-52 32Q-46 52 -30 62M-18 36Q-16 54 -10 66M18 36Q16 54 10 66M52 32Q46 52 30 62', color: '#b4d0da', width: 2}]
    - [herbSprig, {at: [-8, -80, 80, 0.9], leafCount: 2}]

soft-serve:
  layers:
    - [disc, {radii: [134], ramp: '#8fb4d6', bevel: 2}]
    - [softServeCone, {at: [0, 0, 8, 1.03]}]

ice-pops:
  table: sky
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [icePop, {at: [-27, 0, -12], ramp: '#ffa028'}]
    - [icePop, {at: [27, 2, 12], ramp: '#f8566c'}]
