doenjang-stew:
  template: [pot, {broth: '#cf9440', submerged: [[cube, {scatter: [14, 92], ramp: potato}]]}]
  layers:
    - [roundSlice, {scatter: [7, 82], radius: 21, ramp: noodle}]
    - [mushroomSlice, {scatter: [4, 74]}]
    - [cube, {scatter: [8, 70], size: [30, 28], ramp: dough, sauce: miso}]
    - [rings, {count: 10, spread: [28], radius: 5}]
    - [rings, {count: 4, spread: [34], radius: 5.5, ramp: tomato}]

soft-tofu-stew:
  template: [pot, {broth: chili, oilColor: '#ffb347', submerged: [[blob, {scatter: [12, 88], radii: [24, 19], ramp: ivory, jitter: 0.2}]]}]
  layers:
    - [chunk, {scatter: [7, 70], radius: 24, ramp: ivory, sauce: chili}]
    - [clam, {at: [[-66, -42, -40], [70, 30, 100], [-30, 74, 200]]}]
    - [blob, {radii: [34, 30], ramp: ivory, elevation: 1}]
    - [yolk, {radius: 20}]
    - [rings, {at: [34, -52], count: 10, spread: [22], radius: 5}]
    - [seasoning, {count: 54, spread: [80], color: '#b8240c', width: 1.8, length: 1.6}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

army-stew:
  template: [pot, {ramp: steel, broth: chili, oilColor: '#ffb347', submerged: [[kimchi, {scatter: [14, 90]}]]}]
  layers:
    - [slab, {at: [-66, -26, 20], row: [3, -6, 24], size: [54, 32], ramp: ham}]
    - [disc, {at: [52, -56], scatter: [7, 28], radii: [17, 13], ramp: sausage}]
    - [cube, {at: [62, 44, -40], row: [3, -14, 16], size: [44, 26], ramp: ivory}]
    - [kimchi, {at: [-26, 72, 0, 0.8], scatter: [4, 20]}]
    - [noodles, {radius: 54, waveAmplitude: 2.8, bundleCount: 6}]
    - [slab, {at: [0, 0, 20], size: [42, 42], ramp: yolk}]
    - [rings, {at: [-24, -76], count: 9, spread: [18], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

gamjatang:
  template: [pot, {broth: chili, oilColor: '#ffb347', submerged: [[wiltedLeaf, {scatter: [16, 92]}]]}]
  layers:
    - [blob, {at: [[-62, 40], [58, -52, 40]], radii: [31, 26], ramp: potato}]
    - [boneInRib, {at: [[-30, -40, -120, 1.4], [40, 32, 20, 1.4], [-10, 30, 110, 1.3]]}]
    - [wiltedLeaf, {at: [4, -6], scatter: [5, 16]}]
    - [seasoning, {count: 16, spread: [24], color: '#fff1cc', width: 2.1, length: 1.8}]
    - [rings, {count: 5, spread: [60], radius: 5.5, ramp: tomato}]
