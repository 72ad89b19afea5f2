seolleongtang:
  template: [pot, {broth: ivory, submerged: [[noodles, {radius: 76, ramp: dough, width: 3}]]}]
  layers:
    - [meatSlice, {at: [-8, 14, 24], row: [4, 30, 6], size: [40, 84], ramp: '#bf8d6c', skinRamp: '#dfbd96'}]
    - [rings, {at: [8, -44], count: 24, spread: [36, 24], radius: 6.5}]
    - [seasoning, {count: 37, spread: [50], color: '#6b4a32', width: 1.3}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

galbitang:
  template: [soupBowl, {style: brass, broth: onion, submerged: [[noodles, {radius: 84, ramp: dough, width: 2.6}]]}]
  utensil: brassSpoon
  layers:
    - [cube, {scatter: [5, 84], size: [32, 26], ramp: ivory}]
    - [boneInRib, {at: [[-26, -36, -30, 1.35], [0, 8, -20, 1.35], [-6, 54, -6, 1.25]], ramp: '#b07a54'}]
    - [shreds, {at: [-18, -4], ramp: omelette, count: 12, spread: [14], length: 36, disorder: 0.4}]
    - [rings, {count: 15, spread: [74], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

samgyetang:
  template: [pot, {broth: onion}]
  layers:
    - [trussedBird, {at: [0, -2, 24, 1.1]}]
    - [blob, {at: [[-84, 20, 60], [76, 44, -30], [-62, -66, 20]], radii: [15, 10], ramp: lacquer, isGlossy: true}]
    - [disc, {at: [[88, -6], [-78, 48], [34, 84]], radii: [8, 7], ramp: lemon}]
    - [rings, {at: [10, -28], count: 9, spread: [18], radius: 5}]
    - [shreds, {at: [10, -22], ramp: omelette, count: 6, spread: [12], length: 28}]

yukgaejang:
  template: [soupBowl, {style: white, broth: chili, oilColor: '#ffb347', submerged: [[shreds, {ramp: dough, count: 36, spread: [78], length: 46, width: 4}]]}]
  utensil: brassSpoon
  layers:
    - [slab, {scatter: [9, 78], size: [50, 13], ramp: lettuce}]
    - [meatStrip, {at: [0, 0, 0, 0.85], scatter: [11, 62], fatColor: '#c8733a'}]
    - [scrambledEgg, {count: 5, spread: [62], radius: 13}]
    - [rings, {count: 10, spread: [20], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

sundae-gukbap:
  template: [pot, {broth: dough, submerged: [[seasoning, {color: '#ffffff', count: 170, spread: [100], width: 3.6, length: 4}]]}]
  layers:
    - [meatStrip, {at: [34, -34], scatter: [6, 48], ramp: pork}]
    - [bloodSausageSlice, {ring: [5, 68, 30, 220]}]
    - [shreds, {ramp: herb, count: 22, spread: [18], length: 42, disorder: 0.5, curl: 2}]
    - [sauce, {at: [14, -14], radii: [18, 15], ramp: ragu}]
    - [seasoning, {count: 18, spread: [30], color: '#fff1cc', width: 2.1, length: 1.8}]

pork-gukbap:
  template: [pot, {ramp: clay, broth: dough, submerged: [[seasoning, {color: '#ffffff', count: 170, spread: [100], width: 3.6, length: 4}]]}]
  layers:
    - [meatSlice, {at: [0, 0, 70], ring: [8, 58], size: [36, 66], skinRamp: onion, hasFatLayers: true}]
    - [shreds, {ramp: herb, count: 28, spread: [20], length: 46, disorder: 0.5, curl: 2}]
    - [sauce, {at: [6, -4], radii: [17, 14], ramp: ragu}]
    - [rings, {count: 16, spread: [84], radius: 5}]

bean-sprout-soup:
  template: [soupBowl, {style: indigo, broth: onion}]
  utensil: brassSpoon
  layers:
    - [shreds, {ramp: ivory, tipRamp: lemon, count: 54, spread: [70], length: 58, width: 5, curl: 18}]
    - [rings, {count: 12, spread: [40], radius: 5}]
    - [rings, {count: 4, spread: [44], radius: 5.5, ramp: tomato}]

dried-pollock-soup:
  template: [soupBowl, {style: celadon, broth: dough, submerged: [[cube, {scatter: [9, 88], ramp: ivory}]]}]
  utensil: brassSpoon
  layers:
    - [meatStrip, {at: [0, 0, 0, 0.9], scatter: [9, 70], ramp: miso, fatColor: '#fdeabb'}]
    - [scrambledEgg, {count: 7, spread: [72], radius: 15}]
    - [cube, {scatter: [4, 56], ramp: ivory}]
    - [rings, {count: 12, spread: [44], radius: 5}]
    - [rings, {count: 3, spread: [24], radius: 5.5, ramp: tomato}]

beef-radish-soup:
  template: [soupBowl, {style: china, broth: stock, submerged: [[cube, {scatter: [12, 90], size: [32, 28]}]]}]
  utensil: brassSpoon
  layers:
    - [cube, {scatter: [8, 70], size: [34, 28]}]
    - [chunk, {scatter: [8, 70], ramp: beef, radius: 16, isFibrous: true}]
    - [rings, {count: 12, spread: [46], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

tteokguk:
  template: [soupBowl, {style: brass, broth: onion, submerged: [[disc, {scatter: [18, 88], radii: [25, 15], ramp: ivory}]]}]
  utensil: brassSpoon
  layers:
    - [disc, {scatter: [18, 72], radii: [26, 16], ramp: ivory}]
    - [mince, {at: [-18, 6], count: 16, spread: [18], ramp: beef, size: 4.5}]
    - [shreds, {at: [18, -8, 70], ramp: omelette, count: 15, spread: [10, 14], length: 42, width: 4, disorder: 0.3}]
    - [slab, {at: [0, -26], row: [3, 2, 7, 6], size: [26, 5], cornerRadius: 1, ramp: seaweed, elevation: 1}]
    - [rings, {at: [8, 28], count: 9, spread: [14], radius: 5}]

mandu-soup:
  template: [soupBowl, {style: charcoal, broth: onion, submerged: [[disc, {scatter: [14, 90], radii: [22, 14], ramp: ivory}]]}]
  utensil: brassSpoon
  layers:
    - [crescentDumpling, {at: [0, 0, 90], ring: [5, 62]}]
    - [shreds, {ramp: omelette, count: 15, spread: [14], length: 40, width: 4, disorder: 0.4}]
    - [slab, {row: [3, 2, 7, 6], size: [26, 5], cornerRadius: 1, ramp: seaweed, elevation: 1}]
    - [rings, {count: 13, spread: [50], radius: 5}]
