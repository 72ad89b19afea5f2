latte:
  template: [cup, {liquid: '#c48648', foam: '#9a5a26', saucer: indigo}]
  layers:
    - [foamHeart, {color: '#c48648'}]

matcha-latte:
  template: [cup, {liquid: '#9cbf58', foam: '#739c38', saucer: clay}]
  layers:
    - [foamHeart, {color: '#8db24a'}]

iced-coffee: {template: [glass, {liquid: coffee, hasIce: true, straw: herb, mat: birch}]}

iced-latte: {template: [glass, {liquid: latte, bottom: dough, hasIce: true, straw: walnut, mat: celadon}]}

black-tea:
  template: [cup, {liquid: '#c4581c', saucer: rose}]
  layers:
    - [citrusHalf, {at: [-78, 78, 0, 0.8], ramp: '#fbdc3c'}]

hot-chocolate:
  template: [mug, {liquid: '#8a5230', ramp: lacquer, mat: birch}]
  layers:
    - [cube, {at: [[-24, -52, 14], [2, -46, -18], [26, -54, 30]], size: [20, 16]}]

iced-tea: {template: [glass, {liquid: '#cf7a26', hasIce: true, mat: '#8fb4d6'}]}

smoothie:
  template: [glass, {liquid: '#e8668c', straw: porcelain, mat: celadon}]
  layers:
    - [strawberry, {at: [62, 78, 20, 1.4]}]
    - [crownedBlueberry, {at: [[-60, 94, 0, 1.2], [-78, 76, 60, 1.1], [-38, 106, 20, 1.1]]}]

water: {template: [glass, {liquid: '#cfe9f5', shape: short, hasIce: true, mat: indigo}]}

cola: {template: [glass, {liquid: soy, hasIce: true, hasBubbles: true, straw: tomato, mat: rose}]}

lemonade:
  template: [glass, {liquid: '#fae47e', hasIce: true, straw: celadon, mat: '#8fb4d6'}]
  layers:
    - [citrusHalf, {at: [62, 78, 0, 0.85], ramp: '#fbdc3c'}]

vegetable-juice:
  template: [glass, {liquid: '#f2622a', mat: porcelain}]
  layers:
    - [taproot, {at: [66, 44, 112, 0.72]}]
    - [cherryTomato, {at: [-58, 84, 0, 1.9]}]

white-wine: {template: [glass, {shape: wine, liquid: '#f3e08e', mat: indigo}]}

sake:
  layers:
    - [disc, {radii: [134], ramp: lacquer, bevel: 2}]
    - - shape
      - {at: [-30, 0], path: 'M-22 -100Q-10 -76 -16 -58C-24 -34 -54 -14 -54 36C-54 78 -42 98 -26 100H26C42 98 54 78 54 36C54 -14 24 -34 16 -58Q10 -76 22 -100Z', radii: [54, 100], ramp: porcelain, bevel: 10}
      - - [disc, {at: [0, -100], radii: [22, 7], ramp: porcelain, elevation: 0, bevel: -4}]
        - [line, {path: 'M-50 22Q0 38 50 22M-51 50Q0 66 51 50', color: '#35608f', width: 3}]
        - [line, {path: 'M-48 37Q0 52 48 37', color: '#35608f', width: 10}]
    - - shape
      - {at: [62, 58], path: 'M-38 -18L-32 30C-28 44 28 44 32 30L38 -18Z', ramp: porcelain}
      - - [disc, {at: [0, -18], radii: [38, 16], ramp: porcelain, elevation: 0, bevel: 0}]
        - [disc, {at: [0, -16], radii: [32, 11], ramp: '#faf3cf', elevation: 0, bevel: 0}]
        - [line, {path: 'M-18 -16a18 6 0 1 0 36 0a18 6 0 1 0 -36 0', color: '#35608f', width: 3, opacity: 0.7}]

soju:
  layers:
    - [disc, {radii: [134], ramp: birch, bevel: 2}]
    - [labeledBottle, {at: [-30, 0, 0, 1.15], ramp: '#3fa65a', capRamp: herb}, [[fruitLeaf, {at: [-19, 54, -28]}]]]
    - [glass, {at: [56, 62, 0, 0.5], shape: short, liquid: '#dceef3'}]

whisky: {template: [glass, {shape: short, liquid: '#d98a26', hasIce: true, mat: charcoal}]}

highball:
  template: [glass, {liquid: '#f6e3a2', hasIce: true, hasBubbles: true, mat: indigo}]
  layers:
    - [citrusHalf, {at: [54, -88, 0, 0.8], ramp: '#fbdc3c'}]
