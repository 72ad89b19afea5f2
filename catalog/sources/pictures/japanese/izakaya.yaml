yakitori:
  template: [platter, {ramp: charcoal}]
  utensil: none
  layers:
    - - skewer
      - {at: [0, 0, -7, 1.25], row: [3, 6, 52]}
      - - [slab, {at: [[-51, 0], [9, 0]], size: [22, 42], ramp: cabbage, elevation: 1}, [[line, {path: M-6 -7H6M-6 6H6, color: '#b5742a', width: 3, opacity: 0.7}]]]
    - [citrusWedge, {at: [130, 60, -30, 0.85]}]

tsukune:
  template: [platter, {ramp: celadon}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [-70, 0, -80, 1.7], ramp: herb}]
    - - skewer
      - {at: [0, 0, -7, 1.35], row: [2, 8, 68], count: 3}
      - - [seasoning, {at: [[-71, 0], [-21, 0], [29, 0]], count: 9, spread: [16, 12], color: '#fff1cc', width: 1.8, length: 1.6}]

kushikatsu:
  template: [platter, {ramp: steel}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [[-112, -28, -40, 1.2], [-110, 30, -120, 1.2]], ramp: lime}]
    - [drizzle, {at: [0, 0, -7], row: [3, 6, 52], path: M-100 0H138, ramp: bamboo, thickness: 4}, [[fritter, {at: [-30, 0], radii: [86, 23], squareness: 0.45}]]]
  extras:
    - [dip, {at: [144, 104]}]

motsuni:
  template: [soupBowl, {style: indigo, broth: shoyu}]
  utensil: chopsticks
  layers:
    - [wedge, {scatter: [8, 80], ramp: onion}]
    - [cube, {scatter: [6, 78], ramp: '#aaa094', size: [30, 22]}]
    - [meatStrip, {at: [0, 0, 0, 0.85], scatter: [18, 72], ramp: onion, fatColor: '#fff0d6'}]
    - [wedge, {at: [0, 0, 0, 0.75], scatter: [6, 78], ramp: carrot}]
    - [rings, {count: 26, spread: [26], radius: 5.6}]
    - [seasoning, {count: 30, spread: [28], color: '#de4a1a', width: 2}]

okonomiyaki:
  template: [skillet]
  layers:
    - [fritter, {radii: [110, 108], ramp: crust, squareness: 0, roughness: 3}]
    - [sauce, {radii: [92, 90], ramp: '#7a3316'}]
    - [drizzle, {at: [0, 0, -30], ramp: dough, size: [140, 112], turnCount: 11, thickness: 4}]
    - [seasoning, {count: 150, spread: [78], color: '#5ea832', width: 2.4, length: 1.6}]
    - [katsuobushi, {count: 22, spread: [34]}]
    - [beniShoga, {at: [62, 66]}]

takoyaki:
  template: [platter, {ramp: birch}]
  layers:
    - [takoyaki, {at: [-22, -38, 10, 1.15], row: [3, 80]}]
    - [takoyaki, {at: [-10, 36, -14, 1.15], row: [3, 80]}]
    - [katsuobushi, {at: [-16, 0], count: 14, spread: [84, 16]}]
    - [beniShoga, {at: [130, -30]}]
