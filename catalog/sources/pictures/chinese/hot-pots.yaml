mala-hot-pot:
  template: [pot, {ramp: brass, broth: ragu, oilColor: '#ffb347', submerged: [[pod, {at: [0, 0, 0, 0.6], scatter: [20, 100], ramp: tomato}]]}]
  utensil: chopsticks
  layers:
    - [beefSlice, {at: [0, 0, 20], ring: [4, 68, -170, 120]}]
    - [cube, {at: [62, -28, 30], row: [3, 8, 22], size: [40, 26]}]
    - [mushroomCluster, {at: [30, 62, 150]}]
    - [ruffledLeaf, {at: [-48, 56, 40, 0.85], ramp: cabbage}]
    - [disc, {scatter: [4, 20], radii: [15], ramp: dough, isGlossy: true}]
    - [rings, {count: 5, spread: [60], radius: 5.5, ramp: tomato}]
    - [rings, {count: 14, spread: [60], radius: 5}]

malatang:
  template: [soupBowl, {style: white, broth: chili, oilColor: '#ffb347', submerged: [[noodles, {radius: 100, ramp: onion, width: 5}]]}]
  utensil: chopsticks
  layers:
    - [bokChoy, {at: [-62, -14, 10]}]
    - [mushroomCluster, {at: [-4, -60, 20]}]
    - [meatStrip, {at: [52, -24], scatter: [4, 22]}]
    - [disc, {at: [44, 50], scatter: [4, 22], radii: [15], ramp: ivory, isGlossy: true}]
    - [cube, {at: [-24, 56], scatter: [4, 22], size: [27, 25], ramp: potato}]
    - [herbSprig, {at: [0, 0, 0, 0.8]}]
    - [seasoning, {count: 31, spread: [70], color: '#fff1cc', width: 2.1, length: 1.8}]

mala-xiangguo:
  template: [skillet]
  layers:
    - [sauce, {radii: [106, 104], ramp: ragu}]
    - [disc, {scatter: [9, 84], radii: [25, 20], ramp: potato, browning: 0.4}]
    - [broccoli, {scatter: [5, 80]}]
    - [meatStrip, {scatter: [6, 70]}]
    - [slab, {scatter: [3, 64], size: [38, 24], ramp: sausage}]
    - [shrimp, {scatter: [4, 60]}]
    - [pod, {at: [0, 0, 0, 0.55], scatter: [9, 80], ramp: tomato}]
    - [seasoning, {count: 34, spread: [80], color: '#fff1cc', width: 2.1, length: 1.8}]

luwei:
  template: [plate, {style: green}]
  layers:
    - [sauce, {radii: [106, 94], ramp: shoyu}]
    - [broccoli, {at: [-58, -40], scatter: [3, 20]}]
    - [slab, {at: [42, -46, 20], row: [4, 18, 6], size: [22, 56], ramp: beef}]
    - [slab, {at: [-52, 36, -20], row: [3, 18, 6], size: [20, 50], ramp: '#4a6a34'}]
    - [disc, {at: [58, 34], scatter: [4, 22], radii: [17], ramp: wood, isGlossy: true}]
    - [boiledEgg, {at: [[-4, -4, -20], [6, 56, 30]]}]
    - [rings, {count: 12, spread: [40], radius: 5}]
