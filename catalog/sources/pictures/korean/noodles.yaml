ramyeon:
  template: [pot, {ramp: brass, broth: chili, oilColor: '#ffb347', submerged: [[noodles, {radius: 104, waveAmplitude: 3.4}]]}]
  utensil: steelChopsticks
  layers:
    - [blob, {at: [22, -10], radii: [38, 32], ramp: ivory, jitter: 0.16, elevation: 1}]
    - [yolk, {at: [22, -10]}]
    - [mushroomSlice, {at: [[-52, 34, 20, 0.8], [40, 58, -30, 0.8]]}]
    - [rings, {at: [-34, -26], count: 10, spread: [24], radius: 5}]
    - [rings, {count: 5, spread: [60], radius: 5.5, ramp: tomato}]

jjajangmyeon:
  template: [noodleBowl, {style: white, noodles: straight}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [78, 74], ramp: soy}]
    - [cube, {scatter: [12, 60], size: [15, 13], ramp: shoyu}]
    - [chunk, {scatter: [8, 56], radius: 10, ramp: mince}]
    - [disc, {scatter: [8, 58], radii: [5.5], ramp: lettuce}]
    - [shreds, {at: [4, -8, -30], ramp: lime, count: 16, spread: [8, 15], length: 54, width: 4, disorder: 0.15, curl: 1}]

jjamppong:
  template: [noodleBowl, {style: white, broth: chili, oilColor: '#ffb347', noodles: straight}]
  utensil: steelChopsticks
  layers:
    - [onionSlice, {scatter: [7, 64]}]
    - [wiltedLeaf, {scatter: [5, 54]}]
    - [clam, {at: [0, 0, 90, 1.1], ring: [3, 70, -170, 130], ramp: charcoal}]
    - [crosshatchedSquid, {at: [-34, 40], scatter: [3, 28]}]
    - [shrimp, {at: [[50, 22], [26, 60, 60]]}]
    - [rings, {count: 9, spread: [18], radius: 5}]

mul-naengmyeon:
  template: [soupBowl, {style: steel, broth: onion}]
  utensil: steelChopsticks
  layers:
    - [cube, {scatter: [16, 100], size: [20, 17], ramp: glass}]
    - [pastaNest, {radius: 76, ramp: soba, width: 2.6}]
    - [slab, {at: [-22, 6, -20], row: [2, 14], size: [22, 70], ramp: ivory}]
    - [meatSlice, {at: [22, 8, 20], size: [34, 68], ramp: '#bf8d6c', skinRamp: beef}]
    - [shreds, {at: [0, 8, 70], ramp: lettuce, count: 14, spread: [8, 14], length: 56, width: 4, disorder: 0.2, curl: 1}]
    - [boiledEgg, {at: [2, -16, 10]}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

bibim-naengmyeon:
  template: [bowl, {style: steel}]
  utensil: steelChopsticks
  layers:
    - [pastaNest, {radius: 102, ramp: '#d9683a', width: 3}]
    - [sauce, {radii: [52, 46], ramp: ragu}]
    - [slab, {at: [-48, 8, -16], row: [3, 11], size: [20, 66], ramp: ivory}]
    - [shreds, {at: [46, 4, 70], ramp: lettuce, count: 20, spread: [8, 16], length: 60, width: 4, disorder: 0.2, curl: 1}]
    - [boiledEgg, {at: [0, -8, 10, 1.1]}]
    - [seasoning, {count: 31, spread: [70], color: '#fff1cc', width: 2.1, length: 1.8}]

kalguksu:
  template: [noodleBowl, {style: clay, broth: onion, noodles: flat}]
  utensil: steelChopsticks
  layers:
    - [clam, {at: [0, 0, 90], ring: [5, 72, -40, 250]}]
    - [shreds, {ramp: lettuce, count: 16, spread: [28], length: 42, width: 5, curl: 1}]
    - [shreds, {ramp: carrot, count: 8, spread: [26], length: 38, curl: 1}]
    - [slab, {row: [3, 2, 7, 6], size: [26, 5], cornerRadius: 1, ramp: seaweed, elevation: 1}]

janchi-guksu:
  template: [noodleBowl, {style: brass, broth: stock, noodles: vermicelli}]
  utensil: steelChopsticks
  layers:
    - [shreds, {at: [0, -36, 90], ramp: omelette, count: 18, spread: [8, 16], length: 50, width: 4.5, disorder: 0.2, curl: 1}]
    - [shreds, {at: [-34, 16, -30], ramp: lettuce, count: 18, spread: [8, 16], length: 50, width: 4.5, disorder: 0.2, curl: 1}]
    - [shreds, {at: [34, 16, 30], ramp: carrot, count: 18, spread: [8, 16], length: 50, width: 4, disorder: 0.2, curl: 1}]
    - [slab, {row: [3, 2, 7, 6], size: [26, 5], cornerRadius: 1, ramp: seaweed, elevation: 1}]
    - [seasoning, {count: 16, spread: [24], color: '#fff1cc', width: 2.1, length: 1.8}]

kongguksu:
  template: [soupBowl, {style: indigo, broth: ivory}]
  utensil: steelChopsticks
  layers:
    - [pastaNest, {radius: 70, ramp: noodle, width: 3}]
    - [brothOverlay, {radius: 100, ramp: ivory}]
    - [shreds, {at: [-8, 0, 60], ramp: lettuce, count: 22, spread: [8, 20], length: 62, width: 4, disorder: 0.2, curl: 1}]
    - [cherryTomato, {at: [28, -14, 0, 1.3]}]
    - [seasoning, {count: 30, spread: [70], color: '#c99a52', width: 2.2, length: 2}]

japchae:
  template: [pastaPlate, {style: celadon, noodleRamp: '#c68e52', width: 3.2}]
  utensil: steelChopsticks
  layers:
    - [wiltedLeaf, {scatter: [8, 76]}]
    - [meatStrip, {at: [0, 0, 0, 0.7], scatter: [6, 70]}]
    - [mushroomSlice, {scatter: [4, 70]}]
    - [shreds, {ramp: carrot, count: 14, spread: [72], length: 42, width: 4.5}]
    - [shreds, {ramp: omelette, count: 10, spread: [14], length: 36, width: 4}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

makguksu:
  template: [bowl, {style: white}]
  utensil: steelChopsticks
  layers:
    - [pastaNest, {radius: 102, ramp: soba, width: 3.4}]
    - [shreds, {at: [56, 10, 70], ramp: lettuce, count: 20, spread: [8, 16], length: 60, width: 4, disorder: 0.2, curl: 1}]
    - [shreds, {at: [-58, 10, 100], ramp: '#a5508f', count: 20, spread: [8, 16], length: 54, width: 4, disorder: 0.3}]
    - [shreddedNori, {at: [0, 62]}]
    - [sauce, {radii: [42, 38], ramp: ragu}]
    - [seasoning, {count: 26, spread: [56], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [boiledEgg, {at: [0, -44, 80]}]

sujebi:
  template: [soupBowl, {style: charcoal, broth: onion}]
  utensil: brassSpoon
  layers:
    - [blob, {scatter: [16, 80], radii: [29, 20], ramp: ivory, jitter: 0.25, elevation: 2}]
    - [chunk, {scatter: [4, 70], ramp: potato, radius: 17}]
    - [roundSlice, {ring: [5, 56, 20], radius: 16}]
    - [shreds, {ramp: carrot, count: 8, spread: [26], length: 38, curl: 1}]
    - [rings, {count: 9, spread: [20], radius: 5.5}]
