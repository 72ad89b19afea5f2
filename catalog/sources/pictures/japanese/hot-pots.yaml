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
