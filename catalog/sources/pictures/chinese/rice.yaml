shrimp-fried-rice:
  template: [plate, {style: celadon, radii: [138, 138]}]
  utensil: soupSpoon
  layers:
    - [rice, {radii: [102], ramp: noodle}]
    - [scrambledEgg, {count: 12, spread: [82], radius: 13}]
    - [disc, {scatter: [14, 86], radii: [5.5], ramp: lettuce, elevation: 1}]
    - [shrimp, {at: [0, 0, 0, 0.8], scatter: [6, 66]}]
    - [rings, {count: 12, spread: [40], radius: 5}]

lu-rou-fan:
  template: [riceBowl, {style: indigo}]
  layers:
    - [sauce, {at: [-4, 6], radii: [72, 68], ramp: shoyu, jitter: 0.12}]
    - [cube, {at: [-4, 6], scatter: [34, 60], size: [19, 13], ramp: mince}]
    - [cube, {at: [-4, 6], scatter: [16, 54], size: [16, 11], ramp: '#dd9c54'}]
    - [disc, {at: [52, -62], row: [2, 20, 14], radii: [21], ramp: lemon}]
    - [herbSprig, {at: [-6, 0, 0, 0.75]}]

turkey-rice:
  template: [riceBowl, {style: clay}]
  layers:
    - [sauce, {radii: [66, 62], ramp: stock, jitter: 0.14}]
    - [shreds, {ramp: '#f3d6ae', count: 42, spread: [44], length: 50, width: 8, disorder: 0.8}]
    - [mince, {count: 12, spread: [26], ramp: fried}]
    - [disc, {at: [54, -60], row: [2, 20, 14], radii: [21], ramp: lemon}]
    - [herbSprig, {at: [-46, 50, 0, 0.8]}]

pork-chop-bento:
  template: [board, {ramp: birch}]
  layers:
    - [rice, {at: [[-62, -36], [-62, 36]], radii: [78, 72]}]
    - [bokChoy, {at: [[84, -72, 80, 1.1], [88, -44, 96, 1.1]]}]
    - [cube, {at: [90, 18], scatter: [10, 36, 16], size: [30, 22], ramp: cabbage}]
    - [boiledEgg, {at: [104, 74, 60]}]
    - [disc, {at: [52, 80], radii: [20], ramp: lemon}]
    - [steak, {at: [-52, 0, -64, 1.2], ramp: fried}]
    - [seasoning, {at: [-52, 0], count: 37, spread: [50], color: '#6b4a32', width: 1.3}]

chicken-leg-bento:
  template: [board, {ramp: birch}]
  layers:
    - [rice, {at: [[-62, -36], [-62, 36]], radii: [78, 72]}]
    - [broccoli, {at: [86, -62], scatter: [4, 34, 18]}]
    - [cube, {at: [90, 14], scatter: [10, 36, 16], size: [30, 22], ramp: cabbage}]
    - [shreds, {at: [90, 14], ramp: carrot, count: 6, spread: [26, 14]}]
    - [boiledEgg, {at: [100, 74, 60]}]
    - [drumstick, {at: [-48, 6, 56, 1.5]}]
    - [seasoning, {at: [-64, -20], count: 18, spread: [30], color: '#fff1cc', width: 2.1, length: 1.8}]

char-siu-rice:
  template: [ricePlate, {style: celadon}]
  utensil: chopsticks
  layers:
    - [bokChoy, {at: [[-36, 70, -80], [-20, 84, -96, 0.9]]}]
    - [meatSlice, {at: [52, 0, 80], row: [6, -2, 25], size: [28, 88], skinRamp: lacquer}]
    - [seasoning, {at: [52, 0], count: 21, spread: [40], color: '#fff1cc', width: 2.1, length: 1.8}]

roast-duck-rice:
  template: [ricePlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [bokChoy, {at: [[-36, 70, -80], [-20, 84, -96, 0.9]]}]
    - [slab, {at: [54, 3, -8], row: [6, -2, 25], size: [92, 26], cornerRadius: 10, ramp: '#d9a888'}]
    - [slab, {at: [52, -2, -8], row: [6, -2, 25], size: [92, 21], cornerRadius: 10, ramp: '#b5501a', browning: 0.4, isGlossy: true}]
    - [herbSprig, {at: [-50, -20, 0, 0.7]}]

claypot-rice:
  template: [pot, {ramp: clay, broth: crust}]
  utensil: soupSpoon
  layers:
    - [rice, {radii: [110]}]
    - [bokChoy, {at: [[-62, -6, 6, 1.1], [-40, -38, 40]]}]
    - [disc, {at: [48, -22, 20], row: [5, 6, 19], radii: [31, 13], ramp: '#c2402e', isGlossy: true}]
    - [disc, {at: [-6, 62, 70], row: [4, 19, 2], radii: [29, 13], ramp: '#c2402e', isGlossy: true}]
    - [seasoning, {at: [48, -22], count: 30, spread: [22, 44], color: '#f9c9ae', width: 3}]
    - [seasoning, {at: [-6, 62], count: 22, spread: [34, 20], color: '#f9c9ae', width: 3}]
    - [yolk, {at: [-8, 4]}]
    - [rings, {count: 11, spread: [30], radius: 5}]
