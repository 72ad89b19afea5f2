grilled-chicken-plate:
  template: [ricePlate, {style: indigo}]
  utensil: fork
  layers:
    - [broccoli, {at: [[36, -74, 0, 1.15], [82, -44, 50, 1.15], [46, -34, 20]]}]
    - [carvedBreast, {at: [20, 44, -14, 1.2]}, [[herbFlecks, {spread: [56, 24]}]]]
    - [citrusWedge, {at: [-88, 58, 40]}]

baked-salmon:
  template: [plate, {style: blue}]
  utensil: fork
  layers:
    - [roastAsparagus, {at: [-14, -58, -18, 1.2], row: [4, 4, 13]}]
    - [blob, {at: [24, 74], row: [4, 36, -11], radii: [22, 18], ramp: potato, isGlossy: true, jitter: 0.04}]
    - - slab
      - {at: [-2, 12, -18], size: [196, 72], cornerRadius: 20, ramp: salmon, browning: 0.3, elevation: 5}
      - - [line, {row: [8, 22], path: 'M-6 -30Q12 0 -6 28', color: '#ffd9b8', width: 2.4, opacity: 0.85}]
        - [herbFlecks, {count: 34, spread: [82, 26]}]
        - [citrusWedge, {at: [20, 0, -60], row: [2, 28]}]

meatloaf:
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - [swirledMound, {at: [-52, -48], radius: 50, ramp: '#fcebb8'}, [[herbFlecks, {count: 14, spread: [30]}]]]
    - [shreds, {at: [56, -54, 30], ramp: herb, count: 12, spread: [20, 22], length: 66, width: 8, disorder: 0.3}]
    - - group
      - {at: [[-34, 44, -8], [44, 40, 12]]}
      - - [slab, {size: [100, 80], cornerRadius: 24, ramp: beef, elevation: 5}]
        - [mince, {count: 34, spread: [40, 30], ramp: '#bf7c48', size: 2.6}]
        - [drizzle, {path: 'M-44 -16Q-44 -36 -20 -36H20Q44 -36 44 -16', ramp: ragu, thickness: 13}]
        - [herbFlecks, {count: 10, spread: [34, 22]}]

pork-chop-plate:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [swirledMound, {at: [52, -50], radius: 48, ramp: '#fcebb8'}, [[herbFlecks, {count: 12, spread: [26]}]]]
    - [shreds, {at: [-54, -52, -30], ramp: lettuce, count: 12, spread: [20, 22], length: 66, width: 8, disorder: 0.3}]
    - [sauce, {at: [0, 50], radii: [96, 54], ramp: shoyu}]
    - [steak, {at: [0, 38, 4, 1.25], ramp: '#e2a152'}]
    - [herbSprig, {at: [-14, 36, 0, 0.65]}]

barbecue-ribs:
  template: [board]
  layers:
    - [slab, {at: [0, 0, 4], size: [268, 200], ramp: porcelain, elevation: 1, bevel: 1}]
    - - group
      - {at: [-6, -14, -12], row: [6, 38, -7]}
      - - [slab, {size: [14, 150], cornerRadius: 7, ramp: dough}]
        - [slab, {size: [42, 118], cornerRadius: 15, ramp: '#a53f1a', browning: 0.7}]
        - [line, {path: 'M-9 -42Q-13 -20 -9 0M-9 14v10', color: '#ffd2a8', width: 3, opacity: 0.6}]
        - [herbFlecks, {count: 6, spread: [14, 44]}]
    - [roundSlice, {at: [24, 86], row: [3, 20, -3], radius: 17, ramp: '#c5cf6c'}]
    - [dip, {at: [108, 76], ramp: '#8f2a12', radius: 32, bowlRamp: steel}]

beef-stew:
  template: [pot, {ramp: lacquer, broth: '#8f4519'}]
  utensil: woodenSpoon
  layers:
    - [chunk, {ring: [5, 80, 10], ramp: potato, radius: 21, sauce: curry}]
    - [chunk, {ring: [5, 82, 46], ramp: carrot, radius: 17}]
    - [chunk, {scatter: [7, 50], ramp: beef, radius: 24, isFibrous: true}]
    - [glossyHeap, {count: 14, spread: [92], ramp: lettuce}]
    - [herbSprig, {at: [0, 0, 0, 0.7]}]

southern-fried-chicken:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [4, 80, 110, 170]}]
    - - group
      - {at: [[-34, -30, -18, 1.1], [-20, 50, -14, 1.1]]}
      - - [slab, {at: [90, 0], size: [40, 14], ramp: dough}]
        - [disc, {at: [[110, -6], [110, 6]], radii: [9], ramp: dough, elevation: 1}]
        - [friedChicken, {at: [[66, 0, 0, 0.6], [40, 0, 0, 0.92], [0, 0, 0, 1.4]]}]

buffalo-wings:
  template: [plate, {style: charcoal}]
  utensil: none
  layers:
    - [slab, {at: [68, -48, 50], row: [3, 12, -10], size: [88, 13], ramp: '#b5d96e'}]
    - [drumstick, {at: [[-42, -68, 10, 0.78], [-66, -22, 170, 0.78], [10, -18, 40, 0.78], [-62, 32, 150, 0.78], [-14, 74, 10, 0.78], [-4, 26, 20, 0.78]], ramp: '#e8601e'}]
    - [herbFlecks, {at: [-30, 0], spread: [48, 74]}]
    - [dip, {at: [84, 40], ramp: ivory, bowlRamp: steel, oilColor: '#9cc27a'}]

chicken-nuggets:
  template: [plate, {style: yellow}]
  utensil: none
  layers:
    - [fritter, {at: [[-62, -50, -30], [8, -72, 10], [-82, 14, 80], [-12, -10, 30], [62, -34, 50], [-30, 60, -10]], radii: [38, 28], squareness: 0.3}]
    - [dip, {at: [60, 50], ramp: tomato, radius: 44}]

fish-and-chips:
  template: [plate, {style: indigo}]
  utensil: fork
  layers:
    - [friesPile, {at: [-24, -50, -10], count: 20, spread: [52, 28], width: 14}]
    - [fritter, {at: [-8, 34, -14], radii: [108, 40], roughness: 3.5}]
    - [glossyHeap, {at: [84, -40], count: 24, spread: [22], ramp: lettuce}]
    - [swirledMound, {at: [66, 72], radius: 23}, [[herbFlecks, {count: 8, spread: [13]}]]]
    - [citrusWedge, {at: [4, 88, -10, 1.1]}]

french-fries:
  template: [plate, {style: red}]
  utensil: none
  layers:
    - [friesPile, {at: [-16, -10, -40, 1.35], count: 40, spread: [48, 54]}]
    - [dip, {at: [80, 62], ramp: tomato, radius: 40, bowlRamp: steel}]

mashed-potatoes:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [shape, {path: 'M-66 26Q-76 6 -58 -6Q-62 -26 -42 -32Q-38 -54 -14 -50Q4 -64 22 -48Q44 -50 46 -28Q66 -22 60 -2Q78 12 64 30Q62 50 36 50Q18 64 -4 55Q-30 62 -42 48Q-66 46 -66 26Z', ramp: '#fcebb8', bevel: 7, elevation: 4}]
    - [line, {path: 'M-58 -6Q-52 10 -34 10M-48 28Q-34 40 -16 34M60 -2Q54 12 40 12M14 40Q32 42 44 30M-42 -32Q-42 -20 -34 -16', color: '#e2c488', width: 2}]
    - [shape, {path: 'M-34 -24Q-28 -44 0 -42Q32 -42 36 -24Q38 -12 30 -4Q28 4 34 14Q38 28 26 28Q14 26 12 8Q8 -2 -4 -3Q-38 -2 -34 -24Z', ramp: '#c98236', bevel: 3, elevation: 1}]
    - [cube, {at: [0, -28, 14], ramp: noodle, size: [20, 15]}]
    - [herbFlecks, {at: [0, 0, 0, 0.66], count: 30, spread: [76, 60]}]

loaded-baked-potato:
  template: [plate, {style: celadon}]
  utensil: fork
  layers:
    - - blob
      - {at: [0, 0, -20], radii: [114, 78], ramp: '#bd7e3e', jitter: 0.03, browning: 0.5, elevation: 6}
      - - [sauce, {radii: [92, 50], ramp: '#fce6a6', jitter: 0.14}]
        - [shreds, {ramp: yolk, count: 33, spread: [64, 28], length: 22, curl: 2}]
        - [swirledMound, {radius: 27}]
        - [cube, {scatter: [11, 66, 32], ramp: '#bb482b', size: [12, 9]}]
        - [rings, {count: 14, spread: [56, 28]}]

roasted-vegetables:
  template: [plate, {style: charcoal}]
  utensil: fork
  layers:
    - [wedge, {at: [0, 0, 60, 1.25], ring: [8, 88], ramp: potato, skinRamp: fried}]
    - [roundSlice, {scatter: [9, 88, 80], radius: 25, ramp: '#ece594'}, [[line, {path: 'M-15 -8l8 22M-4 -16l11 30M9 -15l7 19', color: '#8f4a16', width: 3, opacity: 0.6}]]]
    - [chunk, {scatter: [9, 84, 76], ramp: carrot, radius: 19}]
    - [slab, {at: [0, 0, 50], ring: [5, 58], size: [46, 22], ramp: tomato, browning: 0.6}]
    - [broccoli, {at: [[0, 0, 0, 1.15], [-70, -38, -50], [74, -30, 60], [4, 76, 170]]}]
