kake-udon:
  template: [noodleBowl, {style: indigo, broth: stock, noodles: udon}]
  layers:
    - [kamaboko, {at: [44, -42, 30, 1.1], row: [2, 10, 22]}]
    - [mince, {at: [-44, 30], count: 26, spread: [26], ramp: batter, size: 4}]
    - [rings, {at: [-4, -6], count: 26, spread: [26], radius: 5}]

tsukimi-udon:
  template: [noodleBowl, {style: charcoal, broth: stock, noodles: udon}]
  layers:
    - [wiltedLeaf, {at: [-56, -36, 0, 1.2], scatter: [6, 18], ramp: '#3f6b3a'}]
    - [kamaboko, {at: [54, -50, 40], row: [2, 10, 18]}]
    - [blob, {at: [0, 6], radii: [48, 44], ramp: ivory, jitter: 0.14}]
    - [yolk, {at: [0, 6], radius: 26}]
    - [rings, {at: [-36, 62], count: 18, spread: [22, 16], radius: 5}]

curry-udon:
  template: [noodleBowl, {style: celadon, broth: curry, noodles: udon}]
  layers:
    - [sauce, {at: [20, 18], radii: [84, 80], ramp: curry, jitter: 0.1}]
    - [meatStrip, {at: [22, 20], scatter: [7, 54], ramp: '#d9a066'}]
    - [onionSlice, {at: [22, 20], scatter: [6, 60]}]
    - [negiCut, {at: [20, 18, 0, 0.85], ring: [3, 50]}]
    - [rings, {at: [14, 10], count: 18, spread: [20], radius: 5}]

beef-udon:
  template: [noodleBowl, {style: clay, broth: stock, noodles: udon}]
  layers:
    - [meatStrip, {at: [-14, -18], scatter: [16, 52, 46]}]
    - [onionSlice, {at: [-14, -18], scatter: [5, 48]}]
    - [kamaboko, {at: [66, 30, 100]}]
    - [rings, {at: [12, 24], count: 24, spread: [24], radius: 5}]

tempura-udon:
  template: [noodleBowl, {style: indigo, broth: shoyu, noodles: udon}]
  layers:
    - [friedShrimp, {at: [0, -18, -30, 1.2], row: [2, 16, 36, 8], ramp: batter}]
    - [kamaboko, {at: [54, 56, 140]}]
    - [rings, {at: [-8, 68], count: 20, spread: [24, 16], radius: 5}]

zaru-udon:
  template: [basket]
  utensil: none
  layers:
    - [disc, {radii: [90], ramp: ivory, isShaded: true}]
    - [noodles, {radius: 100, ramp: ivory, width: 8, bundleCount: 8}]
    - [shreddedNori, {spread: [24, 16]}]
    - [rings, {at: [-64, 62], count: 14, spread: [16], radius: 4.6}]
    - [blob, {at: [-28, 86], radii: [13, 11], ramp: potato}]
  extras:
    - [dip, {at: [144, 88], radius: 48}]

nabeyaki-udon:
  template: [pot, {ramp: walnut, submerged: [[noodles, {radius: 104, ramp: ivory, width: 8, bundleCount: 7}]]}]
  utensil: soupSpoon
  layers:
    - [wiltedLeaf, {at: [-70, 14], scatter: [8, 16, 22]}]
    - [friedShrimp, {at: [0, -52, -10, 1.15], ramp: batter}]
    - [negiCut, {at: [-26, 70, 50], row: [3, 18, 2]}]
    - [kamaboko, {at: [72, 6, 90], row: [2, 16, 4]}]
    - [blob, {at: [-4, 10], radii: [38, 34], ramp: ivory, jitter: 0.14}]
    - [yolk, {at: [-4, 10], radius: 20}]
    - [shiitake, {at: [44, 62, 20, 1.1]}]

yaki-udon:
  template: [plate, {style: charcoal, radii: [138, 138]}]
  layers:
    - [disc, {radii: [94], ramp: onion, isShaded: true}]
    - [noodles, {radius: 104, ramp: onion, width: 8, bundleCount: 8}]
    - [ruffledLeaf, {at: [0, 0, 0, 0.55], scatter: [9, 84]}]
    - [meatStrip, {at: [0, 0, 0, 0.9], scatter: [6, 76]}]
    - [slab, {scatter: [8, 82], size: [32, 10], cornerRadius: 2, ramp: carrot}]
    - [katsuobushi, {count: 26, spread: [28]}]

kake-soba:
  template: [noodleBowl, {style: lacquer, broth: shoyu, noodles: soba}]
  layers:
    - [wiltedLeaf, {at: [-48, -32, 0, 1.2], scatter: [7, 20], ramp: '#3f6b3a'}]
    - [kamaboko, {at: [44, -34, 30, 1.15], row: [2, 10, 22]}]
    - [rings, {at: [-4, 20], count: 24, spread: [26], radius: 5.6}]
    - [seasoning, {at: [-4, 20], count: 24, spread: [26], color: '#de4a1a', width: 2}]

tempura-soba:
  template: [noodleBowl, {style: charcoal, broth: shoyu, noodles: soba}]
  layers:
    - [wiltedLeaf, {at: [52, 52], scatter: [7, 18]}]
    - [friedShrimp, {at: [-2, -18, -26, 1.2], row: [2, 14, 38, 8], ramp: batter}]
    - [kamaboko, {at: [-34, 66, 200]}]
    - [rings, {at: [10, 62], count: 14, spread: [16], radius: 5}]

kakiage-soba:
  template: [noodleBowl, {style: white, broth: shoyu, noodles: soba}]
  layers:
    - [fritter, {at: [10, -14], radii: [68, 64], ramp: batter, roughness: 5}]
    - [shreds, {at: [10, -14], ramp: carrot, count: 15, spread: [46], length: 38, width: 4.5}]
    - [shreds, {at: [10, -14], ramp: lettuce, count: 12, spread: [48], length: 28, width: 4.5}]
    - [shreds, {at: [10, -14], ramp: batter, count: 27, spread: [50], length: 38, width: 6.5}]
    - [rings, {at: [-46, 58], count: 20, spread: [22, 18], radius: 5}]

tororo-soba:
  template: [noodleBowl, {style: indigo, broth: shoyu, noodles: soba}]
  layers:
    - [blob, {radii: [74, 68], ramp: dough, jitter: 0.09, vertexCount: 26, elevation: 1, bevel: 2}]
    - [seasoning, {count: 70, spread: [62, 56], color: '#ffffff', width: 4.5, length: 0.5}]
    - [seasoning, {count: 40, spread: [52], color: '#5ea832', width: 2, length: 1.4}]
    - [yolk, {radius: 23}]
    - [shreddedNori, {at: [42, -48]}]
    - [rings, {at: [-44, 46], count: 18, spread: [20], radius: 5}]
    - [blob, {at: [52, 48], radii: [12, 10], ramp: lime}]
