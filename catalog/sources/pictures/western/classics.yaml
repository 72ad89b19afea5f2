spaghetti-bolognese:
  table: cream
  template: [pastaPlate]
  layers:
    - [brothOverlay, {radius: 76, ramp: carrot}]
    - [sauce, {radii: [65, 62], ramp: ragu, jitter: 0.1}]
    - [mince, {count: 70, spread: [66, 63], ramp: ragu, size: 4}]
    - [mince, {count: 64, spread: [57, 54]}]
    - [cube, {scatter: [9, 50], ramp: tomato, size: [9, 8]}]
    - [seasoning, {count: 70, spread: [26], color: '#fff3c9', width: 2, length: 3.4}]
    - [herbSprig, {at: [8, -10, -40, 0.82]}]
    - [seasoning, {count: 36, spread: [100], color: '#3f8a30', width: 1.9, length: 1.5}]

toast-and-egg-set:
  table: sky
  template: [plate, {style: yellow, radii: [160, 138]}]
  utensil: fork
  layers:
    - [ruffledLeaf, {at: [[26, -72, -20], [92, -36, 80], [66, -68, 36]]}]
    - [ruffledLeaf, {at: [[38, -38, -90, 0.8], [64, -40, 30, 0.8]]}]
    - [roundSlice, {at: [[34, -70], [46, -58], [42, -40]]}]
    - [cherryTomato, {at: [[78, -62, 0, 0.95], [94, -32, 30, 0.95]]}]
    - [toast, {at: [-66, 0, -12, 1.06]}, [[sauce, {radii: [23, 20], ramp: noodle, jitter: 0.16}], [cube, {at: [0, -2, 20], ramp: noodle, size: [25, 22]}]]]
    - [friedEgg, {at: [60, 48, 0, 1.2]}, [[seasoning, {at: [8, 10], count: 14, spread: [20], color: '#6b4a32', width: 0.9, length: 0.5}]]]
