miso-soup:
  template: [smallBowl, {style: lacquer, broth: miso}]
  layers:
    - [wiltedLeaf, {at: [[-28, -10, 70, 0.85], [18, -28, 20, 0.85], [15, 30, -30, 0.85]], ramp: '#3f6b3a'}]
    - [cube, {at: [[-13, -30, 15], [33, 0, 40], [-23, 24, 65], [1, 0, 0]], size: [18, 18]}]
    - [rings, {count: 8, spread: [32], radius: 3.4}]

natto:
  template: [smallBowl, {style: china}]
  layers:
    - [sauce, {radii: [44, 44], ramp: shoyu}]
    - [disc, {scatter: [60, 42], radii: [7.5, 5.5], ramp: wood, elevation: 1, isGlossy: true}]
    - [rings, {count: 10, spread: [13], radius: 3.6}]
    - [blob, {at: [22, 18], radii: [7], ramp: lemon, elevation: 1}]

tamagoyaki:
  template: [plate, {style: indigo, radii: [138, 138]}]
  layers:
    - [ruffledLeaf, {at: [30, -50, 40, 1.4], ramp: herb}]
    - [rolledOmelette, {at: [0, 8, 100, 1.8], row: [3, 60, 4]}]

hiyayakko:
  template: [smallBowl, {style: indigo}]
  layers:
    - [sauce, {at: [0, 8], radii: [48, 40], ramp: shoyu}]
    - [cutBlock, {}]
    - [katsuobushi, {at: [-6, -16, 0, 0.6], count: 12, spread: [20, 12]}]
    - [rings, {at: [10, -12, 0, 0.7], count: 12, spread: [16, 11]}]
    - [blob, {at: [2, -22], radii: [6, 5], ramp: potato, elevation: 1}]

agedashi-tofu:
  template: [smallBowl, {style: charcoal, broth: shoyu}]
  layers:
    - [fritter, {at: [[-21, -16, -10], [22, -12, 14], [-2, 22, 4]], radii: [22, 19], ramp: batter, squareness: 0.7, roughness: 0.7}]
    - [gratedDaikon, {at: [0, -4, 0, 0.6]}]
    - [rings, {at: [0, -6, 0, 0.65], count: 12, spread: [15]}]
    - [pod, {at: [34, 24, -56, 0.65]}]

spinach-ohitashi:
  template: [smallBowl, {style: white}]
  layers:
    - [sauce, {radii: [48, 46], ramp: stock}]
    - [wiltedLeaf, {at: [0, 0, 0, 0.9], scatter: [18, 32, 28]}]
    - [shreds, {at: [0, 4, -20], ramp: lettuce, count: 12, spread: [14, 22], length: 44, width: 3.2, disorder: 0.15, curl: 2}]
    - [katsuobushi, {at: [0, -2, 0, 0.6], count: 14, spread: [20]}]

kinpira:
  template: [bowl, {style: celadon}]
  layers:
    - [blob, {radii: [76], ramp: wood, isShaded: true}]
    - [slab, {scatter: [70, 70], size: [62, 9], cornerRadius: 1, ramp: wood, elevation: 1.5}]
    - [slab, {scatter: [20, 66], size: [56, 8], cornerRadius: 1, ramp: carrot, elevation: 1.5}]
    - [seasoning, {count: 40, spread: [50], color: '#fff6dc', width: 3, length: 2.4}]
    - [rings, {count: 3, spread: [14], ramp: tomato, radius: 5}]

simmered-hijiki:
  template: [bowl, {style: china}]
  layers:
    - [blob, {radii: [86], ramp: '#4a4038', jitter: 0.08, vertexCount: 30}]
    - [seasoning, {count: 200, spread: [82], color: '#2a2522', width: 4.6, length: 12}]
    - [slab, {scatter: [9, 68], size: [36, 13], cornerRadius: 2, ramp: crust}]
    - [slab, {scatter: [16, 72], size: [34, 8], cornerRadius: 1, ramp: carrot}]
    - [disc, {scatter: [13, 72], radii: [10, 8], ramp: onion, isGlossy: true}]
    - [disc, {scatter: [9, 62], radii: [11, 8], ramp: lettuce, isGlossy: true}]

simmered-dried-daikon:
  template: [bowl, {style: indigo}]
  layers:
    - [sauce, {radii: [86, 84], ramp: stock}]
    - [shreds, {ramp: onion, count: 120, spread: [68], length: 54, width: 6, curl: 8, layerCount: 4}]
    - [slab, {scatter: [6, 60], size: [38, 14], cornerRadius: 2, ramp: crust}]
    - [slab, {scatter: [12, 68], size: [40, 8], cornerRadius: 1, ramp: carrot}]
    - [pod, {at: [0, -4, -40, 0.9], row: [2, 12, 8, 20]}]

simmered-kabocha:
  template: [smallBowl, {style: charcoal}]
  layers:
    - [sauce, {radii: [48, 48], ramp: shoyu}]
    - [meatSlice, {at: [[-22, -20, 50], [22, -20, 130], [24, 20, 215], [-20, 24, -40], [0, 0, 80]], size: [30, 38], ramp: yolk, skinRamp: '#4a7030'}]

japanese-potato-salad:
  template: [bowl, {style: wood}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.3], ring: [5, 62, 150, 260]}]
    - [blob, {radii: [80, 76], ramp: dough, jitter: 0.1, vertexCount: 24, bevel: 10, elevation: 5}]
    - [chunk, {scatter: [8, 54], ramp: sponge, radius: 15, sauce: dough}]
    - [roundSlice, {scatter: [6, 58], radius: 14}]
    - [slab, {scatter: [6, 56], size: [24, 12], cornerRadius: 2, ramp: ham, elevation: 1}]
    - [wedge, {at: [0, 0, 0, 0.42], scatter: [7, 60], ramp: carrot}]

sunomono:
  template: [smallBowl, {style: indigo}]
  layers:
    - [roundSlice, {scatter: [16, 34], radius: 13}]
    - [wiltedLeaf, {at: [0, 0, 0, 0.7], scatter: [5, 32], ramp: '#3f6b3a'}]
    - [roundSlice, {scatter: [4, 18], radius: 12}]
    - [seasoning, {count: 20, spread: [24], color: '#e2b870', width: 1.6, length: 1.4}]

chawanmushi:
  template: [smallBowl, {style: china, broth: sponge, oilColor: '#fff0b8'}]
  utensil: woodenSpoon
  layers:
    - [kamaboko, {at: [18, -22, 30, 0.7]}]
    - [shiitake, {at: [-22, -14, 20, 0.72]}]
    - [shrimp, {at: [6, 18, 40, 0.72]}]
    - [herbSprig, {at: [-4, -2, 0, 0.5]}]

tsukemono:
  template: [dessertPlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [ruffledLeaf, {at: [0, -34, 0, 0.55], scatter: [7, 24, 12], ramp: cabbage}]
    - [wedge, {at: [-32, 18, 70, 1.15], row: [4, 9, 6], ramp: lemon}]
    - [roundSlice, {at: [32, 20], row: [4, -7, 13], radius: 20}]
    - [carrotBlossom, {at: [0, -8, 0, 0.8]}]
