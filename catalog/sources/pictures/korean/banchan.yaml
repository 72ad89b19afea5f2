kkakdugi:
  template: [smallBowl, {style: white}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [46, 44], ramp: chili}]
    - [cube, {scatter: [13, 34], size: [20, 19], ramp: kimchi}]
    - [seasoning, {count: 60, spread: [40], color: '#b8240c', width: 1}]
    - [slab, {scatter: [4, 30], size: [12, 4], cornerRadius: 1, ramp: herb, elevation: 1}]

spinach-namul:
  template: [smallBowl, {style: white}]
  utensil: steelChopsticks
  layers:
    - [wiltedLeaf, {at: [0, 0, 0, 0.75], scatter: [26, 34]}]
    - [seasoning, {count: 26, spread: [24], color: '#fff1cc', width: 1.3, length: 1.2}]

bean-sprout-namul:
  template: [smallBowl, {style: indigo}]
  utensil: steelChopsticks
  layers:
    - [shreds, {ramp: ivory, tipRamp: lemon, count: 60, spread: [33], length: 32, width: 2.8, curl: 10}]
    - [rings, {count: 6, spread: [22], radius: 3}]
    - [seasoning, {count: 24, spread: [30], color: '#d13e16', width: 1}]

spicy-cucumber-salad:
  template: [smallBowl, {style: brass}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [44, 42], ramp: chili}]
    - [roundSlice, {scatter: [12, 32], radius: 14}]
    - [onionSlice, {at: [0, 0, 0, 0.6], scatter: [4, 28], ramp: kimchi}]
    - [seasoning, {count: 110, spread: [42], color: '#d13e16', width: 1.6}]

gyeranjjim:
  template: [pot, {broth: omelette}]
  layers:
    - [blob, {radii: [112], ramp: omelette, jitter: 0.06, vertexCount: 30, bevel: 10}]
    - [blob, {scatter: [9, 66], radii: [36, 30], ramp: '#fddf72', jitter: 0.2, vertexCount: 20, elevation: 1}]
    - [cube, {scatter: [16, 80], size: [6, 6], ramp: carrot}]
    - [rings, {count: 11, spread: [34], radius: 5}]
    - [seasoning, {count: 21, spread: [40], color: '#fff1cc', width: 2.1, length: 1.8}]

stir-fried-anchovies:
  template: [bowl, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [blob, {radii: [78], ramp: miso}]
    - [wholeFish, {at: [0, 0, 0, 0.27], scatter: [34, 74], ramp: miso, backColor: '#b9803c', depth: 0.75}]
    - [pod, {scatter: [4, 60]}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

braised-tofu:
  template: [platter, {ramp: porcelain}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [138, 66], ramp: chili}]
    - [slab, {at: [0, 0, 8], row: [4, 62], size: [64, 92], ramp: potato, browning: 0.5}]
    - [sauce, {row: [4, 62], radii: [19, 26], ramp: ragu, jitter: 0.25}]
    - [rings, {count: 18, spread: [100, 22], radius: 5}]
    - [seasoning, {count: 44, spread: [110, 30], color: '#fff1cc', width: 2.1, length: 1.8}]

jangjorim:
  template: [smallBowl, {style: white, broth: shoyu}]
  utensil: steelChopsticks
  layers:
    - [chunk, {at: [-14, 4], scatter: [6, 24, 30], ramp: beef, radius: 13, isFibrous: true}]
    - [disc, {at: [[24, -18, 30], [32, 6, 80], [16, 26, -20]], radii: [13, 10], ramp: wood, isGlossy: true}]
    - [pod, {at: [[-4, -22, -30, 0.6], [-8, 18, 40, 0.6]]}]

stir-fried-fish-cake:
  template: [bowl, {style: indigo}]
  utensil: steelChopsticks
  layers:
    - [slab, {scatter: [17, 68], size: [68, 26], cornerRadius: 3, ramp: miso, browning: 0.35}]
    - [onionSlice, {scatter: [4, 62]}]
    - [slab, {scatter: [6, 66], size: [38, 9], ramp: carrot}]
    - [rings, {count: 13, spread: [56], radius: 5}]
    - [seasoning, {count: 24, spread: [50], color: '#fff1cc', width: 2.1, length: 1.8}]
