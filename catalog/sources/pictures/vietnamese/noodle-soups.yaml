chicken-pho:
  template: [noodleBowl, {style: china, broth: stock, noodles: flat}]
  layers:
    - [poachedChickenCut, {at: [14, -42, 18, 1.1], row: [4, 32, 10]}]
    - [onionSlice, {at: [-56, 10], scatter: [4, 22], ramp: redOnion}]
    - [rings, {at: [0, 34], count: 30, spread: [76, 46]}]
    - [herbSprig, {at: [-6, 28], leafCount: 4}]
    - [citrusWedge, {at: [58, 58, -42], ramp: lime}]
    - [rings, {at: [-30, 64], count: 4, spread: [26, 14], radius: 5.4, ramp: tomato}]

bun-bo-hue:
  template: [noodleBowl, {style: white, broth: '#e2702a', noodles: flat, oilColor: '#ffb040'}]
  layers:
    - [meatSlice, {at: [-28, -52, -20], row: [3, 30, -10], size: [42, 68], ramp: '#b9805c', skinRamp: beef}]
    - [disc, {at: [66, -6], row: [3, 0, 24], radii: [29, 26], ramp: '#f3d6c2', bevel: 3}]
    - [shreds, {at: [-62, 30], ramp: '#c98aa8', count: 18, spread: [20], curl: 12}]
    - [sproutHeap, {at: [-6, 70]}]
    - [rings, {count: 22, spread: [84]}]
    - [herbSprig, {at: [0, 10], leafCount: 4}]
    - [rings, {at: [34, 54], count: 4, spread: [18], radius: 5.4, ramp: tomato}]

bun-rieu:
  template: [noodleBowl, {style: celadon, broth: '#ea8236', noodles: vermicelli}]
  layers:
    - [wedge, {at: [[-64, -30, -60, 1.2], [-30, -68, -20, 1.2], [-62, 40, 50, 1.2]]}]
    - [cube, {at: [[40, -62, 10], [72, -26, 40], [74, 20, 10]], ramp: crust, size: [38, 34]}]
    - [blob, {at: [[-10, -14], [22, 22, 70], [-18, 30, 130, 0.9]], radii: [31, 25], ramp: '#dc9c62', jitter: 0.22}, [[mince, {count: 16, spread: [21, 16], ramp: '#ee9444'}]]]
    - [rings, {count: 24, spread: [86]}]
    - [herbSprig, {at: [16, 72, 30, 0.95], leafCount: 4}]

bun-ca:
  template: [noodleBowl, {style: indigo, broth: '#eeb050', noodles: vermicelli}]
  layers:
    - [wedge, {at: [[-66, 26, 70, 1.15], [-32, 68, 20, 1.15]]}]
    - [shreds, {at: [52, 46, -40], ramp: lettuce, count: 15, spread: [22], width: 5, length: 46, disorder: 0.4}]
    - [fritter, {at: [[-50, -38, -50], [-4, -62, -10], [50, -40, 40], [-12, -8, -20], [32, -2, 30]], radii: [34, 21], squareness: 0.4}]
    - [herbFlecks, {count: 50, spread: [86]}]
    - [rings, {at: [4, 34], count: 4, spread: [20], radius: 5.4, ramp: tomato}]

bun-moc:
  template: [noodleBowl, {style: clay, broth: stock, noodles: vermicelli}]
  layers:
    - [meatSlice, {at: [-52, -30, 30], row: [3, 16, -20], size: [70, 28], ramp: '#f3d6c2', skinRamp: fried}]
    - [brownedBall, {at: [[40, -52], [70, -14], [26, -8], [56, 32]], ramp: '#e8c4a0', radius: 23}]
    - [shiitake, {at: [[-56, 42], [-22, 68, 40]]}]
    - [rings, {count: 24, spread: [86]}]
    - [herbSprig, {at: [6, 38, 30, 0.85]}]
    - [friedShallots, {at: [-16, 6]}]

bun-thang:
  template: [noodleBowl, {style: china, broth: stock, noodles: vermicelli}]
  layers:
    - [shreds, {at: [-30, -54, 60], ramp: omelette, count: 36, spread: [20, 26], length: 46, disorder: 0.2, width: 4}]
    - [shreds, {at: [42, -44, -45], ramp: '#f3c4b0', count: 30, spread: [20, 26], length: 46, disorder: 0.2, width: 5}]
    - [shreds, {at: [54, 32, 30], ramp: '#f1d09a', count: 24, spread: [20, 26], length: 40, disorder: 0.4, width: 7}]
    - [mushroomSlice, {at: [-10, 64, 0, 0.9], row: [3, 18]}]
    - [rings, {at: [-60, 16], count: 40, spread: [26]}]
    - [yolk, {radius: 20}]

bun-oc:
  template: [noodleBowl, {style: white, broth: '#ea8236', noodles: vermicelli}]
  layers:
    - [wedge, {at: [[66, -26, 60, 1.2], [30, -68, 20, 1.2], [66, 34, 120, 1.2]]}]
    - [cube, {at: [[-36, -62, 10], [-70, -24, 40]], ramp: crust, size: [38, 34]}]
    - [swirledMound, {at: [-6, 4], scatter: [8, 40], radius: 16, ramp: '#cf9f5e'}]
    - [wiltedLeaf, {at: [-56, 48], scatter: [4, 14], ramp: '#8f4a7c'}]
    - [rings, {count: 24, spread: [86]}]
    - [herbSprig, {at: [6, 70, 30, 0.95], leafCount: 4}]

bun-mang-vit:
  template: [noodleBowl, {style: celadon, broth: stock, noodles: vermicelli}]
  layers:
    - [shreds, {at: [-40, 46, 30], ramp: '#f1c85a', count: 15, spread: [26], width: 9, length: 52, disorder: 0.4}]
    - [meatSlice, {at: [8, -40, 14], row: [5, 26, 6], size: [30, 74], ramp: '#cf9a80', skinRamp: onion}]
    - [rings, {count: 24, spread: [86]}]
    - [herbSprig, {at: [46, 48], leafCount: 4}]
    - [friedShallots, {at: [4, 12]}]

hu-tieu:
  template: [noodleBowl, {style: china, broth: stock, noodles: vermicelli}]
  layers:
    - [ruffledLeaf, {at: [-56, 46, -130]}]
    - [meatSlice, {at: [-40, -44, -34], row: [3, 22, -16], size: [36, 64], skinRamp: dough}]
    - [shrimp, {at: [[50, -42, 30, 1.1], [66, 16, 80, 1.1]]}]
    - [mince, {at: [-2, 8], count: 34, spread: [26], ramp: '#d9ab84', size: 5}]
    - [boiledEgg, {at: [14, 68, 20, 0.85]}]
    - [rings, {count: 24, spread: [80]}]
    - [friedShallots]

banh-canh-cua:
  template: [noodleBowl, {style: indigo, broth: '#f09a3a', noodles: udon, noodleRamp: '#fde6bc'}]
  layers:
    - [shrimp, {at: [[-54, -36, -30, 1.15], [2, -64, 20, 1.15]]}]
    - [meatSlice, {at: [46, 8], scatter: [7, 30, 36], size: [22, 40], ramp: ivory, skinRamp: tomato}]
    - [boiledEgg, {at: [-46, 50, -20, 0.9]}]
    - [rings, {count: 24, spread: [86]}]
    - [herbSprig, {at: [-8, 6, 0, 0.9], leafCount: 4}]

banh-da-cua:
  template: [soupBowl, {style: white, broth: '#e8a044', submerged: [[noodles, {radius: 101, ramp: '#eec08c', width: 10, bundleCount: 5}]]}]
  utensil: chopsticks
  layers:
    - [leafWrappedRoll, {at: [-38, -44, -40, 0.95], row: [2, 20, 26]}]
    - [disc, {at: [56, -34], row: [3, 10, 18], radii: [27, 22], ramp: crust, browning: 0.3}]
    - [shreds, {at: [-46, 46, 40], ramp: lettuce, count: 15, spread: [22], width: 5, length: 46, disorder: 0.4}]
    - [wedge, {at: [52, 54, 140, 1.15]}]
    - [chunk, {at: [6, 24], scatter: [5, 18], ramp: '#ee9c48', radius: 15, isFibrous: true}]
    - [rings, {count: 22, spread: [84]}]

mien-ga:
  template: [noodleBowl, {style: celadon, broth: stock, noodles: vermicelli, noodleRamp: dough}]
  layers:
    - [poachedChickenCut, {at: [-22, -36, -24, 1.05], row: [4, 28, -12]}]
    - [shiitake, {at: [[66, 4], [50, 46, 40]]}]
    - [rings, {at: [-10, 34], count: 28, spread: [66, 44]}]
    - [herbSprig, {at: [-16, 44], leafCount: 4}]
    - [friedShallots, {at: [10, 8]}]

mi-tom-trung:
  template: [noodleBowl, {style: white, broth: '#e8963a'}]
  layers:
    - [bokChoy, {at: [[-62, -6, 6], [-36, -30, 30]]}]
    - [friedEgg, {at: [30, 4, 0, 1.15]}]
    - [wedge, {at: [-18, 70, 190, 1.1]}]
    - [rings, {at: [26, -64], count: 14, spread: [30, 16]}]
