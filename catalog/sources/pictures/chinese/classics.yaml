mapo-tofu:
  table: butter
  template: [soupBowl, {broth: chili, oilColor: '#ffb347'}]
  layers:
    - [mince, {count: 110, spread: [102], ramp: ragu, size: 5}]
    - [cube, {scatter: [10, 100], ramp: glazedTofu}]
    - [brothOverlay, {radius: 114, ramp: ragu}]
    - [mince, {count: 60, spread: [100]}]
    - [cube, {scatter: [21, 88], ramp: glazedTofu, size: [29, 28], sauce: chili}]
    - [mince, {count: 22, spread: [88]}]
    - [seasoning, {count: 90, spread: [102], color: '#a81e0b', width: 1.5, length: 1.6, opacity: 0.85}]
    - [rings, {count: 14, spread: [20], radius: 3.8}]
    - [cube, {scatter: [14, 88], ramp: lettuce, size: [7, 5]}]

fried-rice:
  template: [plate, {style: indigo, radii: [138, 138]}]
  utensil: soupSpoon
  layers:
    - [rice, {radii: [100], ramp: onion, grainSize: 5}]
    - [scrambledEgg, {count: 13, spread: [80], radius: 15}]
    - [cube, {scatter: [13, 80], size: [14, 12], ramp: sausage}]
    - [disc, {scatter: [12, 84], radii: [5.5], ramp: lettuce, elevation: 1}]
    - [rings, {count: 12, spread: [26]}]

tomato-egg-stir-fry:
  template: [plate]
  layers:
    - [sauce, {radii: [106, 94], ramp: carrot}]
    - [scrambledEgg, {count: 15, spread: [84, 72], radius: 28}]
    - [wedge, {scatter: [10, 86, 74]}]
    - [scrambledEgg, {count: 4, spread: [52], radius: 20}]
    - [rings, {count: 14, spread: [58]}]

shrimp-broccoli-stir-fry:
  template: [plate]
  layers:
    - [sauce, {radii: [106, 94], ramp: onion}]
    - [broccoli, {at: [0, 0, 0, 1.15], scatter: [10, 90, 78]}]
    - [mushroomSlice, {scatter: [4, 76]}]
    - [shrimp, {scatter: [7, 80, 68]}]

xiaolongbao:
  template: [basket]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.6], ring: [5, 50], ramp: cabbage}]
    - [bun, {ring: [5, 72], radius: 38}]
    - [bun, {radius: 37}]

beef-noodle-soup:
  template: [noodleBowl, {style: china, broth: '#a4501c', oilColor: '#ff9a4a', noodles: flat, noodleRamp: dough}]
  layers:
    - [bokChoy, {at: [[-66, -8, 4, 1.15], [-42, -40, 36, 1.15]]}]
    - [chunk, {at: [[-18, 66], [16, 76, 60]], ramp: carrot}]
    - [chunk, {at: [40, -4], scatter: [6, 44, 58], ramp: mince, radius: 26, isFibrous: true}]
    - [rings, {at: [-8, 14], count: 16, spread: [20], radius: 4.6}]

century-egg-congee:
  template: [soupBowl, {style: indigo, broth: ivory}]
  layers:
    - [seasoning, {count: 150, spread: [104], color: '#eadbb8', width: 3.6, length: 4}]
    - [chunk, {at: [-34, 24], scatter: [7, 34], ramp: pork, isFibrous: true}]
    - [wedge, {at: [0, 0, 0, 1.15], ring: [3, 56, -100, 130], ramp: '#b0a23c', skinRamp: '#7a3a0c'}]
    - [shreds, {ramp: noodle, count: 9, spread: [14], length: 28, curl: 2}]
    - [rings, {count: 16, spread: [34], radius: 4.6}]

pork-bun:
  template: [basket]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.5], ring: [5, 52]}]
    - [bun, {radius: 80}]
