bun-thit-nuong:
  template: [noodleBowl, {style: indigo, noodles: vermicelli}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [[-70, -22, -70], [-44, -62, -30]]}]
    - [roundSlice, {at: [-62, -26], row: [3, 10, -16], radius: 18}]
    - [shreds, {at: [-48, 54], ramp: carrot, count: 21, spread: [18], disorder: 0.6}]
    - [springRoll, {at: [30, 64, -24, 0.72], row: [2, 8, 22]}]
    - [blob, {at: [34, -28], scatter: [7, 40, 38], radii: [32, 20], ramp: glaze, jitter: 0.16, hasGrillMarks: true}]
    - [rings, {at: [16, -10], count: 14, spread: [40]}]
    - [peanutCrumbs, {at: [-12, 12]}]
  extras:
    - [nuocChamDip, {at: [152, 96]}]

bun-bo-nam-bo:
  template: [noodleBowl, {style: clay, noodles: vermicelli}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 0.9], ring: [3, 80, -80, 110]}]
    - [sproutHeap, {at: [-66, -28, 70]}]
    - [shreds, {at: [-36, 64], ramp: carrot, count: 21, spread: [18], disorder: 0.6}]
    - [meatStrip, {at: [6, 0], scatter: [12, 44]}]
    - [peanutCrumbs, {at: [6, -4], count: 26, spread: [32]}]
    - [herbSprig, {at: [44, 56], leafCount: 4}]
    - [rings, {count: 4, spread: [44], radius: 5, ramp: tomato}]

bun-dau-mam-tom:
  template: [basket]
  layers:
    - [bananaLeafLiner, {at: [0, 0, 12], size: 190}]
    - [pastaNest, {at: [[-62, -34], [-20, -68], [-16, -20]], radius: 32, ramp: ivory, width: 3}]
    - [cube, {at: [52, -34], scatter: [7, 30, 36], ramp: '#f3bd52', size: [34, 29]}]
    - [meatSlice, {at: [-46, 46, 24], row: [3, 24, 10], size: [28, 60], skinRamp: dough, hasFatLayers: true}]
    - [roundSlice, {at: [8, 84], row: [2, 16, -2], radius: 17}]
    - [dip, {at: [54, 48], ramp: '#a9808a', bowlRamp: porcelain}, [[rings, {count: 4, spread: [14], ramp: tomato}]]]

mi-quang:
  template: [noodleBowl, {style: china, broth: '#e8963a', noodles: udon, noodleRamp: '#fad250'}]
  layers:
    - [ruffledLeaf, {at: [[-70, 24, -100], [-44, 62, -150]]}]
    - [toastedTriangle, {at: [52, -58, 30, 1.6], ramp: dough}]
    - [meatSlice, {at: [-38, -48, -30], row: [3, 20, -12], size: [26, 58], hasFatLayers: true}]
    - [shrimp, {at: [[10, 2, 0, 1.1], [62, 18, 60, 1.1]]}]
    - [boiledEgg, {at: [20, 66, 20, 0.85]}]
    - [peanutCrumbs, {at: [-24, 14]}]
    - [rings, {count: 14, spread: [60]}]

mi-xao-bo:
  template: [plate, {style: blue}]
  layers:
    - [disc, {radii: [92], ramp: '#f1c060', isShaded: true}]
    - [noodles, {radius: 102, ramp: '#f1c060', waveAmplitude: 2.6, bundleCount: 13}]
    - [wiltedLeaf, {at: [0, 0, 0, 1.3], scatter: [10, 80]}]
    - [slab, {scatter: [6, 74], size: [34, 10], cornerRadius: 2, ramp: carrot}]
    - [meatStrip, {scatter: [8, 54]}]
    - [rings, {count: 4, spread: [40], radius: 5, ramp: tomato}]

pho-xao:
  template: [plate, {style: celadon}]
  layers:
    - [disc, {radii: [92], ramp: onion, isShaded: true}]
    - [noodles, {radius: 102, ramp: onion, width: 8, bundleCount: 7}]
    - [bokChoy, {at: [0, 0, 20, 0.8], ring: [4, 62]}]
    - [meatStrip, {scatter: [9, 46]}]
    - [onionSlice, {scatter: [5, 56], ramp: ivory}]
    - [rings, {count: 5, spread: [50], radius: 5, ramp: tomato}]

nui-xao-bo:
  template: [plate, {style: green}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [3, 84, -170, 100]}]
    - [penneTube, {at: [4, 6, 0, 1.1], scatter: [50, 86, 78], ramp: '#f8c45e'}]
    - [meatStrip, {at: [4, 4], scatter: [8, 46]}]
    - [tomatoRound, {at: [[84, 44], [60, 72]], radius: 23}]
    - [rings, {count: 18, spread: [60]}]

pho-cuon:
  template: [plate, {style: charcoal}]
  utensil: none
  layers:
    - - group
      - {at: [0, 0, 76, 1.15], row: [4, 50, -10]}
      - - [ruffledLeaf, {at: [[-62, 0, -90, 0.6], [62, 0, 90, 0.6]]}]
        - [chunk, {at: [-68, 0], ramp: beef, radius: 11, isFibrous: true}]
        - [riceSheetRoll, {at: [0, 0, 0, 0.95], fillingColors: ['#a6d468', '#d9a478']}]
  extras:
    - [nuocChamDip, {at: [152, 96]}]
