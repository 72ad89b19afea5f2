pad-thai:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [disc, {radii: [88], ramp: '#f0a850', isShaded: true}]
    - [noodles, {radius: 98, ramp: '#f0a850', width: 6, bundleCount: 9}]
    - [scrambledEgg, {count: 7, spread: [74], radius: 11}]
    - [shreds, {ramp: herb, count: 10, spread: [74], curl: 1, width: 4, layerCount: 1}]
    - [shrimp, {at: [0, 0, 0, 1.1], ring: [3, 40]}]
    - [sproutHeap, {at: [-88, 34, 70]}]
    - [peanutCrumbs, {at: [90, -36], count: 40, spread: [18, 24]}]
    - [citrusWedge, {at: [76, 66, -40, 1.15], ramp: lime}]

thai-green-curry:
  template: [ricePlate, {style: charcoal, sauce: '#c9d478'}]
  layers:
    - [chunk, {at: [48, 8], scatter: [7, 50, 68], ramp: '#f6e0b8', radius: 19, sauce: '#c9d478'}]
    - [wedge, {at: [48, 8, 0, 0.8], ring: [3, 52, -60], ramp: cabbage, skinRamp: herb}]
    - [shreds, {at: [48, 8], ramp: tomato, count: 7, spread: [48, 66], width: 5, layerCount: 1}]
    - [herbSprig, {at: [48, 4], leafCount: 4}]

tom-yum:
  template: [soupBowl, {style: charcoal, broth: '#ee7a2e', submerged: [[slab, {ring: [3, 78], at: [0, 0, 70], size: [70, 12], ramp: cabbage}], [wedge, {ring: [3, 82, -30], at: [0, 0, 90]}]]}]
  layers:
    - [mushroomSlice, {ring: [4, 72, 0]}]
    - [shrimp, {at: [0, 0, 0, 1.25], ring: [3, 44]}]
    - [rings, {count: 7, spread: [86], radius: 5, ramp: tomato}]
    - [herbSprig, {at: [0, 0, 0, 0.9], leafCount: 4}]

hainanese-chicken-rice:
  template: [ricePlate, {style: indigo, riceRamp: '#fdf0c4'}]
  layers:
    - [roundSlice, {at: [-66, 66], row: [3, 16, 9], radius: 19}]
    - [poachedChickenCut, {at: [42, 40, -24, 1.25], row: [4, -32, 15]}]
    - [dip, {at: [56, -60], ramp: chili, radius: 34, bowlRamp: porcelain}]
    - [herbSprig, {at: [40, 34, 0, 0.7]}]

thai-basil-chicken-rice:
  template: [ricePlate, {style: celadon}]
  layers:
    - [sauce, {at: [46, 22], radii: [66, 74], ramp: beef}]
    - [mince, {at: [46, 22], count: 90, spread: [60, 68], size: 6, ramp: '#c98646'}]
    - [cube, {at: [46, 22], scatter: [9, 52, 60], ramp: tomato, size: [17, 10]}]
    - [herbSprig, {at: [50, 24, 0, 0.7], scatter: [4, 40, 50], leafCount: 2}]
    - [friedEgg, {at: [-44, -20, 0, 1.15]}]
