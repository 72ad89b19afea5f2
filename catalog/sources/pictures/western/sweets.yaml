croissant:
  template: [dessertPlate, {style: blue}]
  utensil: none
  layers:
    - [butterCroissant, {at: [0, -2, -14, 0.92]}]

blueberry-muffin:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [casedMuffin, {at: [0, 0, 0, 1.1]}]

doughnut:
  template: [plate, {style: celadon}]
  utensil: none
  layers:
    - - bakedRing
      - {at: [0, 0, 0, 1.7], toppingRamp: '#f79ab4'}
      - - [seasoning, {ring: [8, 36], count: 3, spread: [10], color: '#ffffff', width: 2.2, length: 4}]
        - [seasoning, {ring: [7, 36, 10], count: 2, spread: [10], color: '#ffe14f', width: 2.2, length: 4}]
        - [seasoning, {ring: [7, 36, 30], count: 2, spread: [10], color: '#58b5d9', width: 2.2, length: 4}]

chocolate-chip-cookies:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [chunkCookie, {at: [[-28, -20, 0, 1.05], [26, 20, 70, 1.08]]}]

brownie:
  template: [dessertPlate, {style: rose}]
  layers:
    - [layeredSquare, {at: [0, 4], topRamp: chocolate, layerRamps: ['#54301c'], height: 36}]
    - [mince, {at: [[-32, 18, 24], [32, 18, -24]], count: 5, spread: [26, 8], ramp: onion, size: 3}]
    - [drizzle, {at: [0, -18], ramp: latte, size: [76, 18], thickness: 2}]
    - [strawberrySlice, {at: [48, 46, -40, 0.9]}]
    - [herbSprig, {at: [4, -22, -40, 0.5], leafCount: 2}]

cheesecake:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [cakeSlice, {topRamp: '#f0b95a', layerRamps: ['#fdedb8', '#fdedb8', '#fdedb8', '#fdedb8', '#bd7e3e']}]
    - [shape, {path: 'M-14 -22Q16 -46 40 -28Q48 -14 34 -8Q34 14 26 12Q20 10 20 -4Q8 4 2 -6Q-22 -8 -14 -22Z', ramp: '#c92444', bevel: 2, elevation: 1}]
    - [glossyHeap, {at: [16, -24], count: 4, spread: [14, 7], ramp: blueberry, radii: [7]}]

chocolate-cake:
  template: [dessertPlate, {style: yellow}]
  layers:
    - [cakeSlice, {at: [0, 2], topRamp: chocolate, layerRamps: ['#54301c', '#a56c44', '#54301c', '#a56c44', '#54301c']}]
    - [swirledMound, {at: [24, -26], radius: 15}]
    - [glossyHeap, {at: [22, -34], count: 1, spread: [1], ramp: berry, radii: [9]}]

apple-pie:
  template: [plate, {style: red, radii: [138, 138]}]
  utensil: fork
  layers:
    - [latticePie]

cinnamon-roll:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [coiledBun, {at: [0, 0, 0, 1.08]}]
    - [drizzle, {at: [0, 0, 30], ramp: ivory, size: [92, 62], turnCount: 7, thickness: 4}]

tiramisu:
  template: [dessertPlate, {style: celadon}]
  layers:
    - [layeredSquare, {topRamp: '#8a5230', layerRamps: ['#fdf0cc', '#b9793c', '#fdf0cc', '#b9793c'], waveAmplitude: 2}]
    - [herbSprig, {at: [0, -22, -50, 0.55], leafCount: 2}]

banana-bread:
  template: [dessertPlate, {style: blue}]
  layers:
    - - shape
      - {at: [[-18, -14, -14], [12, 6, 8]], path: 'M-40 42L-44 -18C-52 -52 52 -52 44 -18L40 42Z', ramp: '#9c5522'}
      - - [shape, {path: 'M-35 37L-39 -18C-44 -44 44 -44 39 -18L35 37Z', ramp: '#e8b970', elevation: 0, bevel: 0}]
        - [groundSpice, {count: 50, spread: [32], color: '#b57a34'}]
        - [mince, {count: 7, spread: [28], ramp: beef, size: 3.6}]
    - [roundSlice, {at: [-34, 50], row: [2, 20, 8], ramp: sponge, skinRamp: sponge, radius: 14}]

custard-pudding:
  template: [dessertPlate, {style: celadon}]
  utensil: spoon
  layers:
    - [blob, {at: [0, 34], radii: [68, 28], ramp: shoyu, elevation: 0, bevel: 2}]
    - [shape, {path: 'M-36 -30L-50 30C-44 56 44 56 50 30L36 -30Z', ramp: '#fcd978', bevel: 8}]
    - [shape, {path: 'M-36 -32C-32 -52 32 -52 36 -32L39 -18Q30 -12 22 -12Q20 4 13 2Q8 0 8 -10Q-22 -8 -39 -18Z', ramp: '#a5501a', elevation: 0, bevel: 3}]
    - [line, {path: 'M-26 -33Q-18 -41 -4 -41M-33 -4L-39 24', color: '#fffdf4', width: 3, opacity: 0.6}]

cream-puff:
  template: [dessertPlate, {style: rose}]
  layers:
    - [blob, {at: [0, 28], radii: [60, 28], ramp: crust, elevation: 5}]
    - [blob, {at: [0, 14, 20], row: [6, 18], radii: [13, 19], ramp: '#fdeab0', jitter: 0.03, elevation: 1}]
    - [shape, {path: 'M-58 2C-70 -16 -52 -34 -40 -34C-36 -56 -8 -58 2 -52C20 -62 42 -48 42 -34C62 -32 68 -10 56 2Q30 10 0 4Q-30 10 -58 2Z', radii: [50, 40], ramp: crust, browning: 0.3}]
    - [line, {path: 'M-40 -34Q-30 -26 -32 -12M2 -52Q8 -36 0 -22M42 -34Q30 -26 32 -12', color: '#fde9b4', width: 2.4}]
    - [groundSpice, {at: [0, -32], count: 110, spread: [36, 18], color: '#ffffff'}]
