kimchi-fried-rice:
  template: [plate, {style: blue, radii: [138, 138]}]
  utensil: brassSpoon
  layers:
    - [rice, {radii: [104], ramp: '#f08a44'}]
    - [kimchi, {at: [0, 0, 0, 0.55], scatter: [16, 86]}]
    - [cube, {scatter: [9, 86], size: [12, 11], ramp: ham}]
    - [friedEgg, {at: [4, -4, 0, 1.15]}]
    - [rings, {at: [-48, 52], count: 9, spread: [16], radius: 5}]
    - [rings, {at: [54, -50], count: 9, spread: [16], radius: 5}]
    - [seasoning, {count: 38, spread: [90], color: '#fff1cc', width: 2.1, length: 1.8}]

tuna-mayo-rice:
  template: [riceBowl, {style: indigo}]
  utensil: brassSpoon
  layers:
    - [scrambledEgg, {ring: [12, 70], count: 3, spread: [13], radius: 16}]
    - [blob, {radii: [58], ramp: wood}]
    - [chunk, {scatter: [22, 48], ramp: '#dfac7e', radius: 16, isFibrous: true}]
    - [drizzle, {ramp: ivory, size: [112, 76], turnCount: 9, thickness: 5}]
    - [slab, {scatter: [7, 30], size: [20, 6], cornerRadius: 1, ramp: seaweed, elevation: 1}]
    - [rings, {count: 10, spread: [22], radius: 5}]

hoe-deopbap:
  template: [riceBowl, {style: brass}]
  utensil: brassSpoon
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 0.95], ring: [3, 68, 150, 150]}]
    - [shreds, {at: [60, -44], ramp: carrot, count: 30, spread: [20], length: 42, disorder: 0.5}]
    - [shreds, {at: [66, 32], ramp: '#a4548b', count: 30, spread: [20], length: 40}]
    - [roundSlice, {at: [-6, 76], row: [4, 18], radius: 19}]
    - [cube, {scatter: [7, 44], size: [30, 26], ramp: '#e2505a'}]
    - [cube, {scatter: [5, 34], size: [28, 24], ramp: rose}]
    - [sauce, {radii: [19, 16], ramp: ragu}]
    - [seasoning, {count: 21, spread: [40], color: '#fff1cc', width: 2.1, length: 1.8}]

soy-egg-rice:
  template: [riceBowl, {style: clay}]
  utensil: brassSpoon
  layers:
    - [rice, {radii: [88], ramp: onion}]
    - [friedEgg, {at: [0, 0, 0, 1.5]}]
    - [rings, {at: [44, 42], count: 9, spread: [18], radius: 5}]
    - [seasoning, {count: 34, spread: [70], color: '#c99a52', width: 2.2, length: 2}]

jumeokbap:
  template: [plate, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [5, 72, -54]}]
    - [rice, {ring: [5, 72], radii: [35], grainSize: 4, ramp: dough}]
    - [rice, {radii: [35], grainSize: 4, ramp: dough}]
    - [mince, {ring: [5, 72], count: 13, spread: [27], ramp: '#4a6a34', size: 2.2}]
    - [mince, {count: 13, spread: [27], ramp: '#4a6a34', size: 2.2}]
    - [seasoning, {ring: [5, 72], count: 9, spread: [27], color: '#ffd23e', width: 5.6}]
    - [seasoning, {ring: [5, 72], count: 8, spread: [27], color: '#f9822a', width: 4.6}]
    - [seasoning, {count: 9, spread: [26], color: '#ffd23e', width: 5.6}]
    - [seasoning, {count: 8, spread: [26], color: '#f9822a', width: 4.6}]

abalone-porridge:
  template: [soupBowl, {style: indigo, broth: '#ebdfa4'}]
  utensil: brassSpoon
  layers:
    - [seasoning, {color: '#fffbe6', count: 170, spread: [104], width: 3.6, length: 4}]
    - [cube, {scatter: [18, 92], size: [8, 8], ramp: carrot}]
    - [cube, {scatter: [12, 90], size: [7, 7], ramp: lettuce}]
    - [wedge, {at: [0, 0, 40, 1.15], ring: [6, 42], ramp: ivory, skinRamp: wood}]
    - [yolk, {radius: 19}]
    - [seasoning, {count: 24, spread: [64], color: '#c99a52', width: 2.2, length: 2}]

vegetable-porridge:
  template: [soupBowl, {style: brass, broth: dough}]
  utensil: brassSpoon
  layers:
    - [seasoning, {color: '#fffdf4', count: 170, spread: [104], width: 3.6, length: 4}]
    - [cube, {scatter: [24, 96], size: [9, 8], ramp: carrot}]
    - [cube, {scatter: [24, 94], size: [9, 8], ramp: lettuce}]
    - [roundSlice, {at: [0, 8], row: [3, 20, -6], radius: 22, ramp: noodle}]
    - [shreds, {at: [0, -14], ramp: carrot, count: 9, spread: [10], length: 36, disorder: 0.3, width: 4}]
    - [seasoning, {count: 24, spread: [44], color: '#c99a52', width: 2.2, length: 2}]

pumpkin-porridge:
  template: [soupBowl, {style: white, broth: '#f9b52e'}]
  utensil: brassSpoon
  layers:
    - [line, {path: 'M-78 10C-80 -90 80 -96 80 -4C80 76 -44 90 -56 24', color: '#ffd878', width: 7, opacity: 0.7}]
    - [disc, {ring: [5, 36], radii: [17], ramp: ivory, elevation: 1, isGlossy: true}]
    - [disc, {ring: [5, 11], radii: [9, 4.5], ramp: lettuce, elevation: 1}]
    - [disc, {ring: [5, 58, -54], radii: [8, 4], ramp: dough, elevation: 1}]

nurungji:
  template: [soupBowl, {style: charcoal, broth: dough, submerged: [[rice, {radii: [100], ramp: dough}]]}]
  utensil: brassSpoon
  layers:
    - [rice, {ring: [5, 52], radii: [27, 31], ramp: onion}]
    - [rice, {radii: [26], ramp: potato}]
    - [seasoning, {ring: [5, 52], count: 16, spread: [20], color: '#cf8f3c', width: 4, length: 5}]
    - [seasoning, {count: 14, spread: [18], color: '#c07a2a', width: 4, length: 5}]
