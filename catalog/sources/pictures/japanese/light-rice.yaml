egg-on-rice:
  template: [riceBowl, {style: indigo}]
  layers:
    - [rice, {radii: [66, 62], ramp: noodle}]
    - [yolk, {radius: 35}]
    - [katsuobushi, {at: [-44, 42], count: 14, spread: [18]}]
    - [rings, {at: [42, -44], count: 14, spread: [22, 18], radius: 5}]

natto-rice:
  template: [riceBowl, {style: celadon}]
  layers:
    - [sauce, {radii: [66, 64], ramp: miso}]
    - [disc, {scatter: [74, 64], radii: [10.5, 7.5], ramp: wood, elevation: 1, isGlossy: true}]
    - [rings, {count: 16, spread: [20], radius: 5.4}]
    - [blob, {at: [36, 30], radii: [10], ramp: lemon, elevation: 1}]

salmon-ochazuke:
  template: [soupBowl, {style: clay, broth: '#c9cf72'}]
  utensil: chopsticks
  layers:
    - [rice, {radii: [86]}]
    - [brothOverlay, {radius: 112, ramp: '#c9cf72'}]
    - [disc, {scatter: [34, 98], radii: [4.4], ramp: crust, elevation: 1}]
    - [seasoning, {count: 50, spread: [98], color: '#459b38', width: 2.4, length: 3}]
    - [chunk, {at: [-4, 8], scatter: [9, 36], ramp: salmon, radius: 17, isFibrous: true}]
    - [shreddedNori, {at: [22, -38], count: 12}]
    - [herbSprig, {at: [-28, -24, -30, 0.8]}]

egg-zosui:
  template: [pot, {ramp: walnut, broth: dough, submerged: [[rice, {radii: [108]}]]}]
  utensil: soupSpoon
  layers:
    - [blob, {scatter: [16, 82], radii: [30, 13], ramp: noodle, jitter: 0.45, vertexCount: 18, elevation: 0, bevel: 1}]
    - [mushroomSlice, {scatter: [5, 78]}]
    - [carrotBlossom, {at: [[40, 22], [-46, -20], [-10, 54]]}]
    - [rings, {count: 22, spread: [24], radius: 5}]

umeboshi-porridge:
  template: [soupBowl, {style: lacquer, broth: ivory, oilColor: '#ffffff', submerged: [[rice, {radii: [102]}]]}]
  utensil: woodenSpoon
  layers:
    - [ruffledLeaf, {at: [14, -12, 40], ramp: herb}]
    - [umeboshiPlum, {at: [0, 0, 0, 1.6]}]
    - [seasoning, {count: 34, spread: [64], color: '#c99a52', width: 2.6, length: 2.4}]

takikomi-rice:
  template: [riceBowl, {style: indigo, riceRamp: '#e6c38a'}]
  layers:
    - [slab, {scatter: [16, 92], size: [26, 8], cornerRadius: 2, ramp: carrot, elevation: 1}]
    - [mushroomSlice, {at: [0, 0, 0, 0.9], scatter: [7, 86]}]
    - [blob, {scatter: [9, 80], radii: [15, 12], ramp: crust, jitter: 0.2, browning: 0.3}]
    - [herbSprig, {at: [0, 0, 10]}]
