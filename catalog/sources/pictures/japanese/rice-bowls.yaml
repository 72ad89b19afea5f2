katsudon:
  template: [riceBowl, {style: indigo}]
  layers:
    - [sauce, {radii: [100, 90], ramp: omelette}]
    - [onionSlice, {scatter: [14, 84, 76]}]
    - [cutlet, {at: [0, 0, -14, 1.02]}]
    - [scrambledEgg, {at: [[-6, 48, -14], [-14, -46, -14]], count: 6, spread: [56, 10], radius: 17}]
    - [herbSprig, {at: [2, 0, 20, 0.9]}]

tempura-bowl:
  template: [riceBowl, {style: lacquer}]
  layers:
    - [fritter, {at: [-46, -50, -30], radii: [46, 28], ramp: batter, roughness: 3}]
    - [wedge, {at: [-46, -50, 150, 1.4], ramp: yolk, skinRamp: herb}]
    - [fritter, {at: [52, 56], radii: [36, 35], ramp: batter, roughness: 3}]
    - [renkon, {at: [52, 56], ramp: batter}]
    - [friedShrimp, {at: [0, 0, -42, 1.25], row: [2, 26, 30, 8], ramp: batter}]
    - [drizzle, {at: [-10, 8, -42], ramp: shoyu, size: [100, 42], turnCount: 6}]
    - [pod, {at: [-2, 78, -20, 1.1], row: [2, 8, 14]}]

kaisendon:
  template: [riceBowl, {style: charcoal}]
  layers:
    - [ruffledLeaf, {at: [30, -64, 20, 1.1], ramp: herb}]
    - [sashimi, {at: [0, 0, 0, 1.15], ring: [4, 64, 175, 100], ramp: '#d8384a'}]
    - [sashimi, {at: [0, 0, 0, 1.15], ring: [4, 64, 70, 100], stripeColor: '#ffe9d2'}]
    - [rolledOmelette, {at: [50, -52, -50]}]
    - [sashimi, {at: [0, 0, 0, 1.1], ring: [2, 66, 18, 50], ramp: rose}]
    - [shrimp, {at: [72, -16, 0, 0.95]}]
    - [ikura, {count: 32, spread: [28]}]
    - [blob, {at: [12, -46], radii: [12, 10], ramp: lime}]

tuna-bowl:
  template: [riceBowl, {style: indigo}]
  layers:
    - [sashimi, {at: [0, 0, 14, 1.2], ring: [12, 60], ramp: '#d8384a'}]
    - [ruffledLeaf, {at: [0, -6, 20], ramp: herb}]
    - [blob, {radii: [15, 13], ramp: lime}]
    - [seasoning, {count: 40, spread: [84], color: '#fff1cc', width: 2, length: 1.8}]

negitoro-bowl:
  template: [riceBowl, {style: charcoal}]
  layers:
    - [ruffledLeaf, {at: [44, -52, 40, 1.3], ramp: herb}]
    - [sauce, {radii: [82, 78], ramp: '#ee8486', jitter: 0.12}]
    - [mince, {count: 50, spread: [68], ramp: '#f0908f', size: 5}]
    - [rings, {count: 36, spread: [66], radius: 4.6}]
    - [yolk, {radius: 24}]
    - [blob, {at: [62, 66], radii: [13, 11], ramp: lime}]

salmon-sashimi-bowl:
  template: [riceBowl, {style: indigo}]
  layers:
    - [sashimi, {at: [0, 0, -18, 1.2], ring: [11, 62], stripeColor: '#ffe9d2'}]
    - [ruffledLeaf, {at: [[-10, -10, -30, 1.1], [14, -6, 50, 1.1]], ramp: herb}]
    - [ikura, {at: [0, 4], count: 28, spread: [25]}]

unadon:
  utensil: chopsticks
  layers:
    - [slab, {size: [280, 250], cornerRadius: 24, ramp: charcoal, elevation: 8}]
    - [slab, {size: [262, 232], cornerRadius: 18, ramp: lacquer, elevation: 0, bevel: -5}]
    - [packedRice, {size: [244, 214]}]
    - [sauce, {radii: [106, 80], ramp: stock}]
    - [kabayaki, {at: [0, 0, -5, 1.3], row: [2, 4, 84]}]
    - [herbSprig, {at: [6, 2, 30, 0.8]}]

butadon:
  template: [riceBowl, {style: celadon}]
  layers:
    - [blob, {at: [0, 0, 24], ring: [8, 56], radii: [48, 29], ramp: glaze, browning: 0.7, hasGrillMarks: true, isGlossy: true}]
    - [shreds, {ramp: cabbage, count: 30, spread: [16], length: 38, width: 2.4}]
    - [rings, {count: 10, spread: [18]}]

soboro-bowl:
  template: [riceBowl, {style: lacquer}]
  layers:
    - [shape, {path: M-4 -102A102 102 0 0 0 -4 102Z, ramp: beef, elevation: 1}]
    - [shape, {path: M4 -102A102 102 0 0 1 4 102Z, ramp: omelette, elevation: 1}]
    - [mince, {at: [[-34, -56], [-62, 0], [-34, 56], [-26, 0]], count: 44, spread: [38, 42], ramp: '#c98a4c', size: 4.4}]
    - [mince, {at: [[34, -56], [62, 0], [34, 56], [26, 0]], count: 36, spread: [38, 42], ramp: omelette, size: 5}]
    - [pod, {at: [0, 0, -30, 0.9], row: [12, 0, 16]}]
    - [beniShoga, {at: [0, 0, 0, 0.85]}]

chukadon:
  template: [riceBowl, {style: ramen}]
  utensil: soupSpoon
  layers:
    - [sauce, {radii: [100, 98], ramp: stock}]
    - [ruffledLeaf, {at: [0, 0, 0, 0.72], scatter: [9, 76], ramp: cabbage}]
    - [meatStrip, {at: [0, 0, 0, 0.9], scatter: [5, 70], ramp: pork}]
    - [slab, {scatter: [6, 80], size: [34, 14], cornerRadius: 2, ramp: carrot}]
    - [mushroomSlice, {scatter: [4, 76]}]
    - [pod, {at: [0, 0, 0, 0.85], scatter: [4, 74]}]
    - [shrimp, {at: [0, 0, 0, 0.8], ring: [3, 48]}]
    - [disc, {at: [0, 0, 30], radii: [17, 13], ramp: ivory, isGlossy: true}]

tenshinhan:
  template: [soupBowl, {style: china, broth: shoyu}]
  layers:
    - [blob, {radii: [88, 86], ramp: omelette, jitter: 0.05, vertexCount: 22, bevel: 10, browning: 0.15, isGlossy: true}]
    - [sauce, {radii: [58, 54], ramp: '#f2b441', jitter: 0.18}]
    - [meatSlice, {scatter: [10, 52], size: [11, 32], ramp: ivory, skinRamp: tomato}]
    - [disc, {scatter: [8, 30], radii: [6.5], ramp: lettuce, elevation: 1, isGlossy: true}]
