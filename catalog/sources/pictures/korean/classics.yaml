bibimbap:
  table: cream
  template: [skillet]
  utensil: brassSpoon
  layers:
    - [rice, {radii: [115]}]
    - [shreds, {at: [0, -76, 90], ramp: carrot, count: 45, spread: [16, 33], length: 48, width: 3.8, disorder: 0.4, curl: 3}]
    - [shreds, {at: [76, 18, 12], ramp: dough, tipRamp: lemon, count: 42, spread: [16, 32], length: 42, disorder: 0.6, curl: 12}]
    - [wiltedLeaf, {at: [62, -48], scatter: [17, 28]}]
    - [mushroomSlice, {at: [[-50, -76, -30], [-72, -58, -50], [-86, -34, -66], [-44, -58, -34], [-64, -36, -56], [-42, -38, -44]]}]
    - [roundSlice, {at: [-76, 16], scatter: [10, 24, 28], radius: 16}]
    - [kimchi, {at: [-36, 70, 0, 0.8], scatter: [11, 26]}]
    - [meatStrip, {at: [34, 72, 0, 0.7], scatter: [13, 26]}]
    - [seasoning, {at: [[34, 68], [60, -46]], count: 16, spread: [24], color: '#fff1cc', width: 1.9, length: 1.8}]
    - [friedEgg, {at: [0, -2, 0, 1.04]}]
    - [sauce, {at: [29, 24], radii: [16, 14], ramp: ragu, jitter: 0.1}]
    - [seasoning, {at: [29, 24], count: 6, spread: [9], color: '#fff1cc', width: 1.7, length: 1.6}]

kimchi-stew:
  table: sky
  template: [pot, {broth: chili, oilColor: '#ffb347', submerged: [[kimchi, {scatter: [22, 88]}]]}]
  layers:
    - [meatStrip, {at: [[-62, -34, 70, 0.85], [-30, 66, 20, 0.85], [6, -74, -10, 0.85], [-66, 22, 120, 0.8]], fatColor: '#ffe6bd'}]
    - [kimchi, {at: [-20, 0], scatter: [4, 36]}]
    - [cube, {at: [[58, -22, -14], [62, 6, 4], [54, 34, 22], [38, 58, 40]], size: [50, 30], ramp: dough, sauce: chili}]
    - [cube, {at: [[-84, -4, 70], [-34, -72, -40], [44, -66, 30], [2, 88, -10], [-58, 56, 50]], size: [25, 9], ramp: lettuce}]
    - [seasoning, {at: [54, 18], count: 26, spread: [22, 50], color: '#d13e16', length: 1.2}]
    - [rings, {at: [-8, -4], count: 14, spread: [26], radius: 6.5}]
    - [rings, {at: [-6, -6], count: 3, spread: [28], radius: 5.5, ramp: tomato}]

bulgogi:
  template: [plate, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [3, 80, -170, 120]}]
    - [sauce, {at: [4, 6], radii: [92, 84], ramp: shoyu}]
    - [meatStrip, {at: [4, 6, 0, 1.1], scatter: [22, 76, 68], fatColor: '#d99a58'}]
    - [onionSlice, {scatter: [8, 76]}]
    - [slab, {scatter: [6, 72], size: [32, 8], cornerRadius: 2, ramp: carrot}]
    - [rings, {count: 12, spread: [50], radius: 5.5}]
    - [seasoning, {count: 36, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

gimbap:
  template: [platter, {ramp: celadon}]
  utensil: steelChopsticks
  layers:
    - [rollSlice, {at: [-6, -38, 0, 1.18], row: [4, 72], fillings: [omelette, carrot, herb, ham, lemon]}]
    - [rollSlice, {at: [6, 38, 40, 1.18], row: [4, 72], fillings: [omelette, carrot, herb, ham, lemon]}]

tteokbokki:
  template: [soupBowl, {style: white, broth: chili, oilColor: '#ffb347'}]
  utensil: fork
  layers:
    - [chunk, {scatter: [6, 84], ramp: glazedTofu, radius: 26, sauce: chili}]
    - [slab, {scatter: [19, 82], size: [62, 21], cornerRadius: 9, ramp: '#f8894a', isGlossy: true}]
    - [boiledEgg, {at: [48, 40, 30, 1.15]}]
    - [rings, {at: [-8, -8], count: 12, spread: [34], radius: 5.5}]
    - [seasoning, {count: 30, spread: [70], color: '#fff1cc', width: 2, length: 1.8}]

seaweed-soup:
  template: [soupBowl, {style: china, broth: stock, submerged: [[blob, {scatter: [14, 84], radii: [28, 15], jitter: 0.3, vertexCount: 22, ramp: '#3f7a26', elevation: 1}]]}]
  utensil: brassSpoon
  layers:
    - [blob, {scatter: [6, 46], radii: [30, 14], jitter: 0.3, vertexCount: 22, ramp: '#2f6a1c', elevation: 1.5, isGlossy: true}]
    - [chunk, {scatter: [6, 66], ramp: beef, radius: 17}]
    - [seasoning, {count: 22, spread: [44], color: '#fff1cc', width: 2.4, length: 2}]

kimchi:
  template: [smallBowl, {style: white}]
  utensil: steelChopsticks
  layers:
    - [kimchi, {scatter: [11, 30]}]
    - [rings, {count: 4, spread: [12], radius: 3}]
