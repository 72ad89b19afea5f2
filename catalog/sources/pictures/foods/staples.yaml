brown-rice:
  template: [smallBowl, {style: celadon}]
  layers:
    - [rice, {radii: [55], grainSize: 3.8, ramp: '#e6c99a'}]
    - [seasoning, {count: 34, spread: [46], color: '#a8703c', width: 2, length: 2.4}]

plain-porridge:
  template: [smallBowl, {style: indigo}]
  utensil: soupSpoon
  layers:
    - [disc, {radii: [57], ramp: '#f6eed8', elevation: 0, bevel: -3}]
    - [disc, {at: [0, 0, 0, 0.5], scatter: [70, 50], radii: [7, 3.6], ramp: ivory, elevation: 0}]
    - [brothOverlay, {radius: 57, ramp: ivory}]
    - [rings, {count: 7, spread: [10], radius: 3}]

mochi:
  template: [dessertPlate, {style: celadon}]
  utensil: chopsticks
  layers:
    - - slab
      - {at: [[-30, -12, -14], [30, 14, 10]], size: [56, 86], cornerRadius: 16, ramp: ivory}
      - - [blob, {radii: [21, 36], ramp: dough, elevation: 0, bevel: 0, browning: 0.3}]
        - [slab, {at: [0, 8], size: [59, 34], cornerRadius: 2, ramp: seaweed, elevation: 1, bevel: 1}]

cereal:
  template: [smallBowl, {style: china}]
  utensil: spoon
  layers:
    - [disc, {radii: [56], ramp: ivory, elevation: 0}]
    - [blob, {scatter: [36, 47], radii: [11, 8], ramp: '#eaa93e', jitter: 0.25, elevation: 1.2}]
    - [blob, {scatter: [24, 40], radii: [11, 8], ramp: '#f8c95c', jitter: 0.25, elevation: 1.2, browning: 0.15}]

assorted-bread:
  template: [board, {ramp: walnut}]
  layers:
    - [baguette, {at: [0, -64, -6, 1.15]}]
    - [toast, {at: [[-76, 42, -14, 0.78], [-40, 48, 4, 0.78]]}]
    - [bun, {at: [[92, 14], [70, 70]], radius: 40, ramp: crust, isPleated: false}]

plain-noodles:
  template: [noodleBowl, {style: indigo, noodles: flat, noodleRamp: dough}]
  layers:
    - [herbSprig, {at: [4, -4, 0, 1.1]}]

fruit-yogurt:
  template: [smallBowl, {style: celadon}]
  utensil: spoon
  layers:
    - [blob, {radii: [56], ramp: ivory, jitter: 0.02, elevation: 1}]
    - [line, {path: 'M4 -42C48 -38 54 24 14 38C-10 42 -12 8 10 4C28 2 28 -18 12 -22', color: '#f28c9c', width: 5, opacity: 0.7}]
    - [strawberry, {at: [0, 0, 90, 0.72], ring: [4, 35, 110, 190], hasCalyx: false}]
    - [crownedBlueberry, {at: [[-6, -12, 0, 0.65], [-10, 4, 70, 0.65], [6, -1, 140, 0.68], [4, 16, 30, 0.62], [14, -24, 0, 0.6]]}]
    - [herbSprig, {at: [20, -6, 60, 0.5]}]

cheese:
  template: [board, {ramp: walnut}]
  layers:
    - [holedCheese, {at: [-22, -24, 0, 1.85]}]
    - [cube, {at: [[34, 78, 10], [78, 66, -20], [112, 34, 24]], ramp: '#fbb03c', size: [36, 34]}]
    - [herbSprig, {at: [-66, 84, 0, 1.2]}]

spreads:
  layers:
    - [disc, {radii: [134], ramp: celadon, bevel: 2}]
    - [labeledJar, {at: [-54, -30, 0, 1.2], ramp: '#c42a3c', lidRamp: porcelain}, [[strawberry, {at: [0, 11, 0, 0.7]}]]]
    - [labeledJar, {at: [54, -30, 0, 1.2], ramp: beer}, [[shape, {path: 'M0 -7C16 12 12 25 0 25S-16 12 0 -7Z', radii: [10, 12], ramp: beer, elevation: 0}]]]
    - [disc, {at: [0, 76], radii: [78, 36], ramp: porcelain}]
    - [cube, {at: [-10, 68, -4], ramp: noodle, size: [76, 40]}]
    - [cube, {at: [44, 78, 20], ramp: noodle, size: [22, 28]}]

sauces:
  layers:
    - [disc, {radii: [134], ramp: birch, bevel: 2}]
    - [labeledBottle, {at: [-70, 4, 0, 0.88], ramp: soy, capRamp: lacquer}, [[soybeanPod, {at: [0, 44, -24, 0.66]}]]]
    - [labeledBottle, {at: [70, 4, 0, 0.88], ramp: '#cbbd38', capRamp: herb}, [[fruitLeaf, {at: [-19, 54, -28]}]]]
    - [labeledBottle, {at: [0, 2, 0, 1.08], ramp: tomato, capRamp: porcelain}, [[cherryTomato, {at: [0, 44, 0, 1.2]}]]]

plain-bagel:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [shape, {path: 'M-62 0a62 60 0 1 0 124 0a62 60 0 1 0 -124 0ZM-15 0a15 14 0 1 1 30 0a15 14 0 1 1 -30 0Z', radii: [62, 60], ramp: crust, bevel: 8, browning: 0.18, isGlossy: true}]
    - [seasoning, {ring: [8, 37], count: 7, spread: [14], color: '#fff4d2', width: 1.8, length: 2}]
