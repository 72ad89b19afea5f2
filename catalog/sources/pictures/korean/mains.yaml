samgyeopsal:
  template: [skillet]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [[-50, -64, -30, 1.1], [0, -78, 0]]}]
    - [kimchi, {at: [62, -44, 0, 0.85], scatter: [6, 22]}]
    - [meatSlice, {at: [-14, 0, 8], row: [5, 35, 2], size: [33, 70], ramp: '#e0a060', hasFatLayers: true}]
    - [meatSlice, {at: [-4, 64, 14], row: [3, 36, 2], size: [33, 62], ramp: '#d8914e', hasFatLayers: true}]
    - [disc, {at: [84, 34], scatter: [4, 14], radii: [10, 8], ramp: dough, browning: 0.3}]
    - [seasoning, {at: [0, 24], count: 42, spread: [60], color: '#6b4a32', width: 1.3}]
  extras:
    - [dip, {at: [-160, 108], ramp: ragu, radius: 32}]

spicy-pork:
  template: [plate, {style: blue}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [3, 80, -110, 120]}]
    - [sauce, {radii: [92, 82], ramp: chili}]
    - [meatStrip, {at: [0, 4, 0, 1.1], scatter: [20, 74, 66], ramp: '#cc5418', fatColor: '#f9a23c'}]
    - [onionSlice, {scatter: [6, 70]}]
    - [slab, {scatter: [7, 70], size: [30, 9], ramp: lettuce}]
    - [seasoning, {count: 26, spread: [54], color: '#fff1cc', width: 2.1, length: 1.8}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

dakgalbi:
  template: [skillet]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [106, 104], ramp: chili}]
    - [cube, {scatter: [12, 88], size: [34, 26], ramp: cabbage, sauce: chili}]
    - [slab, {scatter: [7, 82], size: [48, 17], cornerRadius: 8, ramp: glazedTofu, isGlossy: true}]
    - [chunk, {scatter: [15, 80], ramp: '#dc5a26', radius: 20, isFibrous: true}]
    - [shreds, {ramp: herb, count: 14, spread: [18], length: 36, width: 5}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

grilled-galbi:
  template: [plate, {style: yellow}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.2], ring: [6, 72]}]
    - [flankenRib, {at: [0, 0, -14, 1.15], row: [3, 6, 52]}]
    - [rings, {count: 13, spread: [56], radius: 5}]
    - [seasoning, {count: 30, spread: [66], color: '#fff1cc', width: 2.1, length: 1.8}]

galbijjim:
  template: [bowl, {style: brass}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [104, 102], ramp: shoyu}]
    - [chunk, {ring: [4, 78, -40], ramp: carrot, radius: 20}]
    - [chunk, {ring: [4, 78, 0], ramp: potato}]
    - [boneInRib, {at: [0, 0, 20, 1.15], ring: [4, 42], ramp: mince}]
    - [shiitake, {at: [0, 0, 0, 0.9]}]
    - [shreds, {ramp: omelette, count: 6, spread: [40], length: 26}]
    - [rings, {count: 14, spread: [60], radius: 5}]

jjimdak:
  template: [plate, {style: green}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [112, 102], ramp: shoyu}]
    - [noodles, {radius: 92, ramp: '#b97a3c', width: 4.4, bundleCount: 6}]
    - [chunk, {scatter: [5, 80], ramp: potato, radius: 21, sauce: shoyu}]
    - [disc, {scatter: [5, 82], radii: [14], ramp: carrot}]
    - [chunk, {scatter: [7, 66], ramp: beef, radius: 22, isFibrous: true}]
    - [drumstick, {at: [6, -4, -30, 0.75]}]
    - [rings, {count: 14, spread: [60], radius: 5}]
    - [rings, {count: 5, spread: [60], radius: 5.5, ramp: tomato}]

dakbokkeumtang:
  template: [pot, {ramp: steel, broth: chili, oilColor: '#ffb347', submerged: [[onionSlice, {scatter: [12, 90]}]]}]
  layers:
    - [chunk, {ring: [5, 76], ramp: potato, radius: 24, sauce: chili}]
    - [chunk, {ring: [5, 80, -54], ramp: carrot}]
    - [drumstick, {at: [[-4, -28, -20, 0.85], [4, 30, 160, 0.85]], ramp: '#d95a28'}]
    - [slab, {scatter: [7, 74], size: [28, 9], ramp: lettuce}]
    - [seasoning, {count: 24, spread: [50], color: '#fff1cc', width: 2.1, length: 1.8}]

bossam:
  template: [platter, {ramp: charcoal}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [[-84, -34, 0, 1.2], [-26, -38, 20, 1.2]], ramp: cabbage}]
    - [shreds, {at: [76, -34], ramp: kimchi, count: 42, spread: [38, 18], length: 38, width: 6}]
    - [meatSlice, {at: [0, 30, 10], row: [8, 33], size: [38, 80], skinRamp: miso, hasFatLayers: true}]
    - [pod, {at: [14, -44, -50]}]
    - [seasoning, {at: [76, -34], count: 16, spread: [26], color: '#fff1cc', width: 2.1, length: 1.8}]

jokbal:
  template: [plate, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [7, 78]}]
    - [chashu, {at: [0, 0, 0, 0.92], ring: [10, 64]}]
    - [chashu, {at: [0, 0, 0, 0.95], ring: [3, 20]}]
    - [rings, {count: 3, spread: [24], radius: 5.5, ramp: tomato}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]
  extras:
    - [dip, {at: [-160, 108], ramp: ragu, radius: 32}]

spicy-squid:
  template: [plate, {style: indigo}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [102, 92], ramp: chili}]
    - [onionSlice, {scatter: [10, 82]}]
    - [slab, {scatter: [7, 80], size: [38, 11], ramp: carrot}]
    - [crosshatchedSquid, {at: [0, 0, 0, 1.15], scatter: [13, 76, 68], ramp: '#fdc59a'}]
    - [slab, {scatter: [8, 72], size: [32, 9], ramp: herb}]
    - [seasoning, {count: 26, spread: [56], color: '#fff1cc', width: 2.1, length: 1.8}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

spicy-braised-mackerel:
  template: [soupBowl, {style: white, broth: chili, oilColor: '#ffb347'}]
  utensil: steelChopsticks
  layers:
    - [disc, {ring: [5, 72], radii: [31], ramp: '#f5ab5c'}]
    - [fishCrosscut, {at: [[-30, -28, -20, 1.15], [30, 34, -10, 1.15]], sauce: chili}]
    - [sauce, {at: [[-24, -14], [34, 46]], radii: [22, 11], ramp: ragu, jitter: 0.25}]
    - [rings, {count: 12, spread: [40], radius: 5}]
    - [rings, {count: 5, spread: [50], radius: 5.5, ramp: tomato}]
    - [seasoning, {count: 49, spread: [70], color: '#b8240c', width: 1.8, length: 1.6}]

korean-fried-chicken:
  template: [plate, {style: red}]
  utensil: none
  layers:
    - [slab, {at: [0, 0, 12], size: [186, 176], ramp: birch, elevation: 1}]
    - [drumstick, {at: [-4, -50, -14, 1.1], ramp: crumb}]
    - [fritter, {at: [-30, -44, -14], radii: [48, 36], roughness: 3}]
    - [friedChicken, {at: [[-54, 28, 0, 1.4], [58, 16, 80, 1.35], [4, 52, 160, 1.4]]}]
  extras:
    - [dip, {at: [160, 104], ramp: ivory, radius: 36}]
    - [cube, {at: [160, 104], scatter: [6, 15], size: [14, 14]}]

yangnyeom-chicken:
  template: [plate, {style: yellow}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [3, 78, -180, 140]}]
    - [fritter, {scatter: [9, 70, 62], radii: [35, 28], ramp: '#d4451c', roughness: 2.6}]
    - [seasoning, {count: 26, spread: [78], color: '#ffc9a0', width: 2, length: 6}]
    - [seasoning, {count: 31, spread: [70], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [rings, {count: 11, spread: [30], radius: 5}]

tangsuyuk:
  template: [plate, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [108, 96], ramp: '#e08a2c'}]
    - [fritter, {scatter: [15, 76, 66], radii: [36, 17], ramp: '#f3c765'}]
    - [roundSlice, {scatter: [3, 76]}]
    - [disc, {scatter: [3, 62], radii: [12], ramp: carrot}]
    - [onionSlice, {scatter: [3, 54], ramp: redOnion}]
    - [cube, {scatter: [4, 64], size: [16, 13], ramp: tomato}]

grilled-gopchang:
  template: [skillet]
  utensil: steelChopsticks
  layers:
    - [disc, {at: [[-62, -58], [-22, -80]], radii: [24, 21], ramp: potato, browning: 0.4}]
    - [onionSlice, {at: [48, -68], scatter: [5, 20]}]
    - [slab, {at: [0, 18, 90], ring: [8, 68, -30, 270], size: [44, 31], cornerRadius: 13, ramp: crust, browning: 0.5, isGlossy: true}]
    - [slab, {at: [0, 18], scatter: [6, 32], size: [44, 31], cornerRadius: 13, ramp: crust, browning: 0.5, isGlossy: true}]
    - [shreds, {at: [0, -34], ramp: herb, count: 24, spread: [20, 12], length: 48, disorder: 0.4, curl: 2}]
    - [seasoning, {at: [0, -34], count: 27, spread: [26, 14], color: '#b8240c', width: 1.8, length: 1.6}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

spicy-octopus:
  template: [plate, {style: celadon}]
  utensil: steelChopsticks
  layers:
    - [sauce, {radii: [102, 92], ramp: chili}]
    - [onionSlice, {scatter: [10, 82]}]
    - [slab, {scatter: [9, 80], size: [32, 9], ramp: herb}]
    - [octopusArm, {ring: [6, 58]}]
    - [octopusArm, {at: [0, 0, 30]}]
    - [seasoning, {count: 26, spread: [56], color: '#fff1cc', width: 2.1, length: 1.8}]

yukhoe:
  template: [plate, {style: charcoal}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90], ring: [3, 66, 30]}]
    - [shreds, {ring: [3, 74, 90], ramp: ivory, count: 14, spread: [6, 22], length: 56, width: 6, disorder: 0.2, curl: 0}]
    - [disc, {radii: [58], ramp: '#c8383f'}]
    - [slab, {scatter: [46, 52], size: [28, 10], cornerRadius: 4, ramp: '#d8464c', elevation: 1}]
    - [seasoning, {count: 26, spread: [56], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [yolk, {radius: 23}]
