tuna-mayo-onigiri:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [riceBall, {at: [0, -2]}]
    - [blob, {at: [0, -27], radii: [18, 15], ramp: noodle, elevation: 1}]
    - [mince, {at: [0, -27], count: 9, spread: [11, 9], ramp: '#e8b994', size: 4}]

umeboshi-onigiri:
  template: [dessertPlate, {style: charcoal}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [-28, 0, -50, 1.25], ramp: herb}]
    - [riceBall, {at: [0, -2]}]
    - [umeboshiPlum, {at: [0, -24, 0, 0.9]}]

okaka-onigiri:
  template: [dessertPlate, {style: rose}]
  utensil: none
  layers:
    - [wedge, {at: [50, -22, -120, 0.85], row: [2, 8, 14], ramp: lemon}]
    - [riceBall, {at: [-4, -2], fillingRamp: beef}]
    - [katsuobushi, {at: [-4, -28, 0, 0.7], count: 12, spread: [17]}]

grilled-onigiri:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [30, -4, 50, 1.25], ramp: herb}]
    - [shape, {path: M-19 -42Q0 -74 19 -42L51 14Q70 46 32 46H-32Q-70 46 -51 14Z, radii: [40, 40], ramp: crust, elevation: 5, browning: 0.75}]
    - [seasoning, {at: [[0, -24], [-26, 22], [26, 22], [0, 8]], count: 20, spread: [20], color: '#fbdc9a', width: 3, length: 4, opacity: 0.75}]
    - [line, {path: M-14 -30L36 20M-26 -6L16 36M-38 18L-20 36, color: '#7a330c', width: 5, opacity: 0.55}]

kombu-onigiri:
  template: [dessertPlate, {style: indigo}]
  utensil: none
  layers:
    - [wedge, {at: [50, -22, -120, 0.85], row: [2, 8, 14], ramp: lemon}]
    - [riceBall, {at: [-4, -2], fillingRamp: '#6f7a30'}]
    - [slab, {at: [-4, -27, 8], row: [3, 0, 8], size: [27, 9], cornerRadius: 2, ramp: '#66742c', isGlossy: true, elevation: 1}]
    - [seasoning, {at: [-4, -27], count: 8, spread: [11], color: '#fff1cc', width: 1.5, length: 1.3}]
