lanzhou-noodles:
  template: [noodleBowl, {style: china, broth: stock, noodles: straight, noodleRamp: dough}]
  layers:
    - [disc, {at: [-54, -30], row: [3, 12, -16], radii: [25], ramp: ivory}]
    - [meatSlice, {at: [42, -10, 24], row: [3, 18, 16], size: [38, 68], ramp: '#b5785a', skinRamp: beef}]
    - [sauce, {at: [-34, 48], radii: [32, 25], ramp: chili, jitter: 0.2}]
    - [seasoning, {at: [-34, 48], count: 14, spread: [20], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [rings, {count: 10, spread: [22], radius: 5}]
    - [herbSprig, {at: [10, 46, 0, 0.8]}]

zhajiang-noodles:
  template: [noodleBowl, {style: indigo, noodles: flat, noodleRamp: dough}]
  layers:
    - [shreds, {at: [-54, -40, 40], ramp: lettuce, count: 21, spread: [8, 20], length: 54, width: 4, disorder: 0.2, curl: 1}]
    - [shreds, {at: [54, -40, -40], ramp: carrot, count: 21, spread: [8, 20], length: 54, width: 4, disorder: 0.2, curl: 1}]
    - [disc, {at: [0, 68], scatter: [14, 28, 16], radii: [8, 6], ramp: lettuce}]
    - [sauce, {radii: [46, 44], ramp: mince}]
    - [mince, {count: 30, spread: [36], size: 4.5, ramp: beef}]
    - [rings, {count: 9, spread: [12], radius: 5}]

dandan-noodles:
  template: [noodleBowl, {style: charcoal, broth: chili, oilColor: '#ffb347', noodles: straight}]
  layers:
    - [bokChoy, {at: [-62, -10, 10, 1.05]}]
    - [mince, {at: [8, -4], count: 60, spread: [40], size: 4.5}]
    - [disc, {at: [44, 50], scatter: [12, 22], radii: [7, 5], ramp: onion, elevation: 1}]
    - [rings, {at: [30, -44], count: 10, spread: [20], radius: 5}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

scallion-oil-noodles:
  template: [noodleBowl, {style: china, noodles: straight, noodleRamp: '#e2ac5a'}]
  layers:
    - [shreds, {ramp: '#5c8a2c', count: 15, spread: [34], length: 52, width: 6, disorder: 0.7, curl: 4}]
    - [rings, {count: 14, spread: [66], radius: 5}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

sesame-noodles:
  template: [noodleBowl, {style: celadon, noodles: straight}]
  layers:
    - [bokChoy, {at: [-62, -14, 14]}]
    - [sauce, {at: [6, 2], radii: [56, 50], ramp: '#c98f4c', jitter: 0.16}]
    - [cube, {at: [36, -30], scatter: [9, 16], size: [10, 9], ramp: carrot}]
    - [rings, {count: 10, spread: [22], radius: 5}]
    - [seasoning, {count: 24, spread: [50], color: '#fff1cc', width: 2.1, length: 1.8}]

taiwanese-cold-noodles:
  template: [pastaPlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [shreds, {at: [-50, -28, 30], ramp: lettuce, count: 21, spread: [8, 20], length: 56, width: 4, disorder: 0.2, curl: 1}]
    - [shreds, {at: [50, -28, -30], ramp: carrot, count: 21, spread: [8, 20], length: 56, width: 4, disorder: 0.2, curl: 1}]
    - [shreds, {at: [0, 54, 90], ramp: dough, count: 18, spread: [8, 22], length: 48, width: 7, disorder: 0.3}]
    - [sauce, {radii: [36, 32], ramp: '#c98f4c', jitter: 0.16}]
    - [seasoning, {count: 18, spread: [30], color: '#fff1cc', width: 2.1, length: 1.8}]

chow-mein:
  template: [plate, {style: red}]
  layers:
    - [disc, {radii: [92], ramp: shoyu}]
    - [noodles, {radius: 104, ramp: '#dda04a', width: 4.4, bundleCount: 12}]
    - [wiltedLeaf, {scatter: [8, 76]}]
    - [meatStrip, {at: [0, 0, 0, 0.7], scatter: [7, 72]}]
    - [shreds, {ramp: carrot, count: 9, spread: [72], length: 38, width: 4}]
    - [shreds, {ramp: ivory, count: 9, spread: [66], length: 38, width: 4}]

beef-chow-fun:
  template: [plate, {style: green}]
  layers:
    - [disc, {radii: [84], ramp: shoyu}]
    - [ribbonNoodle, {at: [0, 0, 80], ring: [11, 74], ramp: stock}]
    - [ribbonNoodle, {scatter: [18, 54], ramp: stock}]
    - [meatStrip, {at: [0, 0, 0, 0.9], scatter: [6, 66], ramp: mince, fatColor: '#c8733a'}]
    - [shreds, {ramp: ivory, count: 6, spread: [66], length: 36, width: 4}]
    - [slab, {scatter: [8, 72], size: [36, 7], ramp: herb}]

cantonese-wonton-noodles:
  template: [noodleBowl, {style: ramen, broth: stock, noodles: vermicelli, noodleRamp: noodle}]
  layers:
    - [bokChoy, {at: [[-64, -4, 4], [-44, -34, 34]]}]
    - [boiledWonton, {at: [0, 0, 90, 1.05], ring: [4, 60, -60, 220]}]
    - [rings, {count: 9, spread: [18], radius: 5}]

yangchun-noodles:
  template: [noodleBowl, {style: indigo, broth: shoyu, noodles: vermicelli, noodleRamp: dough}]
  layers:
    - [bokChoy, {at: [[58, 6, -8, 1.1], [36, 40, 40]]}]
    - [rings, {at: [-14, -10], count: 22, spread: [46], radius: 4.6}]

tomato-egg-noodles:
  template: [noodleBowl, {style: white, broth: carrot, noodles: straight, noodleRamp: dough}]
  layers:
    - [scrambledEgg, {count: 8, spread: [54], radius: 21}]
    - [wedge, {scatter: [6, 62]}]
    - [rings, {count: 11, spread: [30], radius: 5}]

liangpi:
  template: [soupBowl, {style: china, broth: chili, oilColor: '#ffb347'}]
  utensil: chopsticks
  layers:
    - [ribbonNoodle, {at: [0, 0, 80], ring: [10, 70]}]
    - [ribbonNoodle, {scatter: [14, 46]}]
    - [shreds, {at: [-34, -22, 50], ramp: lettuce, count: 18, spread: [8, 18], length: 58, width: 4, disorder: 0.2, curl: 1}]
    - [cube, {at: [38, 26], scatter: [6, 24], size: [21, 19], ramp: miso}]
    - [sauce, {at: [10, -8], radii: [27, 22], ramp: ragu, jitter: 0.2}]
    - [seasoning, {count: 54, spread: [80], color: '#b8240c', width: 1.8, length: 1.6}]
    - [seasoning, {count: 16, spread: [24], color: '#fff1cc', width: 2.1, length: 1.8}]

suanlafen:
  template: [noodleBowl, {style: white, broth: ragu, oilColor: '#ffb347', noodles: flat, noodleRamp: '#e6bd86'}]
  layers:
    - [wiltedLeaf, {at: [-50, -30], scatter: [6, 20]}]
    - [disc, {at: [44, -22], scatter: [14, 24], radii: [8, 6], ramp: clay, isGlossy: true}]
    - [cube, {at: [0, 48], scatter: [10, 22], size: [12, 9], ramp: lime}]
    - [herbSprig]
    - [rings, {count: 5, spread: [66], radius: 5.5, ramp: tomato}]
    - [seasoning, {count: 31, spread: [70], color: '#fff1cc', width: 2.1, length: 1.8}]

luosifen:
  template: [noodleBowl, {style: charcoal, broth: chili, oilColor: '#ffb347', noodles: straight, noodleRamp: ivory}]
  layers:
    - [bokChoy, {at: [-64, 0, 4]}]
    - [cube, {at: [30, -54], scatter: [4, 26, 14], size: [46, 36], ramp: potato}]
    - [shreds, {at: [56, 20], ramp: onion, count: 14, spread: [14], length: 38, width: 6, disorder: 0.5}]
    - [disc, {at: [0, 58], scatter: [12, 22], radii: [8, 6], ramp: clay, isGlossy: true}]
    - [rings, {count: 9, spread: [18], radius: 5}]

yunnan-rice-noodles:
  template: [pot, {ramp: clay, broth: onion, submerged: [[noodles, {radius: 104, ramp: ivory, width: 4.4}]]}]
  utensil: chopsticks
  layers:
    - [bokChoy, {at: [-66, -4, 6]}]
    - [slab, {at: [20, -62, 30], row: [3, 20, 6], size: [28, 48], ramp: ham}]
    - [meatSlice, {at: [60, 26, 70], row: [3, -6, 20], size: [26, 58], ramp: dough, skinRamp: onion}]
    - [mushroomCluster, {at: [-20, 60, -130]}]
    - [boiledEgg, {at: [[-10, -8, 0, 0.6], [14, 4, 40, 0.6], [-14, 20, 80, 0.6]]}]
    - [rings, {count: 14, spread: [60], radius: 5}]

oyster-vermicelli:
  template: [noodleBowl, {style: white, broth: '#d4923c', noodles: vermicelli, noodleRamp: onion}]
  utensil: soupSpoon
  layers:
    - [cookedOyster, {at: [0, 0, 0, 1.15], scatter: [8, 62]}]
    - [sauce, {at: [14, 12], radii: [16, 13], ramp: chili}]
    - [herbSprig, {at: [-6, -4]}]

fried-rice-vermicelli:
  template: [pastaPlate, {style: celadon, noodleRamp: onion, width: 2.4}]
  utensil: chopsticks
  layers:
    - [cube, {scatter: [8, 76], size: [28, 14], ramp: cabbage}]
    - [meatStrip, {at: [0, 0, 0, 0.6], scatter: [6, 68]}]
    - [mushroomSlice, {scatter: [4, 68]}]
    - [shreds, {ramp: carrot, count: 12, spread: [70], length: 36}]
    - [herbSprig, {at: [0, 0, 0, 0.8]}]
