hot-and-sour-soup:
  template: [soupBowl, {style: white, broth: '#cf8838', submerged: [[meatStrip, {at: [0, 0, 0, 0.7], scatter: [14, 90], ramp: omelette, fatColor: '#fff6cc'}]]}]
  layers:
    - [slab, {scatter: [12, 78], size: [40, 10], cornerRadius: 2, ramp: ivory, elevation: 1}]
    - [slab, {scatter: [8, 76], size: [34, 6], cornerRadius: 1, ramp: carrot, elevation: 1}]
    - [mushroomSlice, {scatter: [4, 68]}]
    - [rings, {count: 10, spread: [26], radius: 5}]

egg-drop-soup:
  template: [soupBowl, {style: china, broth: stock, submerged: [[blob, {scatter: [22, 90], radii: [24, 8], jitter: 0.4, vertexCount: 18, ramp: noodle, elevation: 0}]]}]
  layers:
    - [wedge, {at: [0, 0, 0, 0.85], scatter: [5, 70]}]
    - [blob, {scatter: [12, 70], radii: [24, 9], jitter: 0.4, vertexCount: 18, ramp: omelette, elevation: 0.5}]
    - [rings, {count: 13, spread: [56], radius: 5}]

pork-rib-soup:
  template: [soupBowl, {style: clay, broth: onion, submerged: [[chunk, {scatter: [9, 86], ramp: ivory, radius: 22}]]}]
  layers:
    - [chunk, {scatter: [4, 76], ramp: carrot}]
    - [chunk, {scatter: [4, 64], ramp: ivory, radius: 22}]
    - [boneInRib, {at: [0, 0, 50], ring: [3, 42], ramp: '#cf9f7c'}]
    - [rings, {count: 12, spread: [44], radius: 5}]

pork-ball-soup:
  template: [soupBowl, {style: indigo, broth: onion}]
  layers:
    - [blob, {ring: [4, 44, -60], radii: [31], ramp: pork, jitter: 0.04, elevation: 1.5, isGlossy: true}]
    - [seasoning, {ring: [4, 44, -60], count: 12, spread: [22], color: '#bb9070', width: 2}]
    - [cube, {scatter: [20, 92], size: [8, 7], ramp: lettuce}]
