hot-pot:
  template: [pot, {ramp: clay, submerged: [[ruffledLeaf, {at: [0, 0, 90], ring: [7, 72], ramp: cabbage}]]}]
  utensil: soupSpoon
  layers:
    - [beefSlice, {at: [0, 0, 20], ring: [4, 66, -150, 120]}]
    - [cube, {at: [68, 4, 10], row: [3, -4, 27], size: [42, 30]}]
    - [wiltedLeaf, {at: [-66, 22], scatter: [8, 22]}]
    - [shrimp, {at: [-18, 72, 10], row: [2, 40, 6]}]
    - [mushroomCluster, {at: [24, 6, 24]}]
    - [disc, {at: [[48, 76], [62, 64]], radii: [14], ramp: carrot}]
    - [shiitake, {at: [[-14, -8, 10], [-28, 24, 50]]}]

barbecue:
  template: [skillet]
  utensil: steelChopsticks
  layers:
    - [line, {ring: [18, 0], path: M24 0H122, color: '#77706c', width: 3}]
    - [slab, {at: [-22, -52, 14], row: [3, 46, 4], size: [40, 76], cornerRadius: 12, ramp: beef, browning: 0.5, hasGrillMarks: true}]
    - [meatSlice, {at: [-28, 44, 14], row: [3, 42, 8], size: [36, 84], hasFatLayers: true}]
    - [shiitake, {at: [84, -24]}]
    - [pod, {at: [72, 40, -60, 1.2], row: [2, 20, 8]}]
    - [rings, {at: [-20, -44], count: 10, spread: [46, 20]}]

bento:
  layers:
    - [slab, {size: [316, 244], cornerRadius: 26, ramp: charcoal, elevation: 8}]
    - [slab, {at: [-76, 0], size: [144, 224], cornerRadius: 18, ramp: lacquer, elevation: 0, bevel: -5}]
    - [slab, {at: [[76, -58], [76, 58]], size: [144, 108], cornerRadius: 18, ramp: lacquer, elevation: 0, bevel: -5}]
    - [rice, {at: [[-76, -42], [-76, 42], [-76, 0]], radii: [64]}]
    - [disc, {at: [-76, -46], radii: [15], ramp: ginger, isGlossy: true}]
    - [salmon, {at: [-78, 36, -20, 0.72]}]
    - [ruffledLeaf, {at: [76, -58, 90, 1.2], row: [2, 46]}]
    - [friedChicken, {at: [[44, -68], [104, -70, 70], [76, -40, 140]]}]
    - [rolledOmelette, {at: [50, 58, 90, 1.05], row: [2, 38]}]
    - [broccoli, {at: [116, 38]}]
    - [cherryTomato, {at: [116, 86, 0, 1.15]}]

drinking-party:
  layers:
    - [scene, {id: karaage, at: [104, -62, 0, 0.55]}]
    - [scene, {id: grilled-pork-skewers, at: [84, 82, -6, 0.56]}]
    - [glass, {at: [[-62, -34, 6, 0.8], [-118, 30, -6, 0.86]], shape: stein, liquid: beer, foam: ivory, hasBubbles: true}]

buffet:
  layers:
    - [scene, {id: beef-steak, at: [-118, -68, 0, 0.48]}]
    - [scene, {id: green-salad, at: [14, -78, 0, 0.4]}]
    - [scene, {id: spaghetti-bolognese, at: [132, -52, 0, 0.44]}]
    - [scene, {id: nigiri-sushi, at: [-66, 72, -3, 0.64]}]
    - [scene, {id: strawberry-shortcake, at: [116, 78, 0, 0.45]}]

course-dinner:
  layers:
    - [fork, {at: [[-180, 14, 0, 0.8], [-154, 10, 0, 0.9]]}]
    - [plate, {at: [-10, 8], radii: [124, 124], bandRamp: brass}]
    - [sauce, {at: [-10, 20], radii: [68, 42], ramp: soy}]
    - [pod, {at: [-16, -36, -14, 1.5], row: [2, 6, 14]}]
    - [meatSlice, {at: [-10, 16, 16], row: [4, 25], size: [34, 68], ramp: rareBeef, skinRamp: seared}]
    - [cherryTomato, {at: [[44, 62, 0, 0.85], [-72, -20, 0, 0.85]]}]
    - [herbSprig, {at: [-8, 4, 0, 0.7]}]
    - [glass, {at: [148, -44, 0, 0.72], shape: wine, liquid: '#8f1d3a'}]
