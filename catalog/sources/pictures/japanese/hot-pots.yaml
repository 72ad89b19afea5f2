sukiyaki:
  template: [pot, {broth: '#a35a1e', submerged: [[ruffledLeaf, {at: [0, 0, 90], ring: [7, 72], ramp: cabbage}]]}]
  utensil: none
  layers:
    - [slab, {at: [-58, -48, 40], row: [3, 22, -20], size: [32, 52], ramp: dough, hasGrillMarks: true}]
    - [wiltedLeaf, {at: [36, -70], scatter: [10, 28, 18]}]
    - [negiCut, {at: [76, -6, -10], row: [4, 0, 19]}]
    - [mushroomCluster, {at: [-72, 22, -80]}]
    - [meatStrip, {at: [0, 10, 0, 1.3], scatter: [13, 40, 44]}]
    - [shiitake, {at: [[-38, 76, 10], [6, 86, 50]]}]
    - [carrotBlossom, {at: [54, 66]}]
  extras:
    - [dip, {at: [150, 96], radius: 44, ramp: noodle, bowlRamp: lacquer, oilColor: '#ffffff'}]
    - [yolk, {at: [150, 96], radius: 17}]

shabu-shabu:
  layers:
    - - group
      - {at: [-62, -26, 0, 0.84]}
      - - [stonePot, {at: [0, 0, -32], radius: 136, ramp: clay}]
        - [broth, {radius: 118, ramp: stock}]
        - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [4, 68, 150, 150], ramp: cabbage}]
        - [wiltedLeaf, {at: [56, -52], scatter: [9, 24]}]
        - [cube, {at: [-42, 66, 20], row: [2, 40, 10], size: [38, 34]}]
        - [mushroomCluster, {at: [-50, -10, -50, 1.1]}]
        - [meatStrip, {at: [16, 4, -50, 1.5], row: [2, 22, 22], ramp: rareBeef, fatColor: '#fff0e0'}]
        - [carrotBlossom, {at: [[-10, -56], [-78, 30]]}]
    - - plate
      - {at: [94, 54], radii: [90, 88], ramp: charcoal, bandRamp: brass}
      - - [meatStrip, {at: [0, 0, 10, 1.1], ring: [11, 42], ramp: '#e2646a', fatColor: '#fff0e6'}]
        - [herbSprig, {at: [0, 2, 0, 0.75]}]

oden:
  template: [pot, {ramp: charcoal, broth: shoyu}]
  utensil: chopsticks
  layers:
    - [shape, {at: [-4, -62, 10], path: M-44 26L0 -38L44 26Z, ramp: '#aaa094'}]
    - [seasoning, {at: [-4, -56], count: 26, spread: [20, 16], color: '#5d554c'}]
    - [fritter, {at: [62, -34, 30], radii: [38, 32], squareness: 0.6, roughness: 0.6}]
    - [shape, {at: [-64, -24, -30], path: M-38 24L0 -34L38 24Z, ramp: ivory}]
    - - slab
      - {at: [58, 44, -50], size: [98, 36], cornerRadius: 15, ramp: dough}
      - - [blob, {at: [-6, 0], radii: [27, 16], ramp: glaze, jitter: 0.16, elevation: 0, bevel: 1, browning: 0.5}]
        - [disc, {at: [38, 0], radii: [6, 10], ramp: wood, elevation: 0, bevel: -2}]
    - [disc, {at: [-40, 46], radii: [46], ramp: onion, isGlossy: true}]
    - [line, {at: [-40, 46, 20], path: M-20 0H20M0 -20V20, color: '#c99548', width: 2.4}]
    - [disc, {at: [8, -2, -30], radii: [32, 25], ramp: '#eec48c', isGlossy: true}]
    - [blob, {at: [14, 92], radii: [11, 9], ramp: lemon}]

mizutaki:
  template: [pot, {ramp: clay, broth: '#f3e2b8', submerged: [[ruffledLeaf, {at: [0, 0, 90], ring: [7, 72], ramp: cabbage}]]}]
  utensil: soupSpoon
  layers:
    - [ruffledLeaf, {at: [[-62, 30, -100], [-36, 62, -140]], ramp: lime}]
    - [cube, {at: [70, 10, 10], row: [3, -4, 27], size: [42, 30]}]
    - [negiCut, {at: [20, 76, -50], row: [3, 20, 0]}]
    - [poachedChickenCut, {at: [0, 0, 90], ring: [5, 64, -165, 150]}]
    - [shiitake, {at: [[-18, 4, 10, 0.9], [22, 6, 50, 0.9], [6, 36, 30, 0.9]]}]
    - [carrotBlossom, {at: [[2, -14], [-28, 40]]}]

motsunabe:
  template: [pot, {ramp: steel, broth: stock}]
  utensil: soupSpoon
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 0.9], ring: [8, 68], ramp: cabbage}]
    - [blob, {scatter: [16, 84], radii: [18, 14], ramp: '#f2c89a', jitter: 0.15, isGlossy: true}]
    - [slab, {at: [0, 0, 90], row: [17, 9.5, 0], size: [62, 9], cornerRadius: 2, ramp: herb, elevation: 1}]
    - [disc, {scatter: [6, 66, 14], radii: [9, 7], ramp: dough}]
    - [rings, {count: 12, spread: [66, 12], ramp: tomato, radius: 5}]
