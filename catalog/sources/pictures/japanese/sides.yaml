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
