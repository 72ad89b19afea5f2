salmon-nigiri:
  template: [dessertPlate, {style: indigo}]
  utensil: chopsticks
  layers:
    - [nigiri, {at: [0, 0, 20, 1.25], row: [2, 60, 10], stripeColor: '#ffe9d2'}]

tuna-nigiri:
  template: [dessertPlate, {style: celadon}]
  utensil: chopsticks
  layers:
    - [nigiri, {at: [0, 0, 20, 1.25], row: [2, 60, 10], ramp: '#d8384a'}]

inari-sushi:
  template: [platter, {ramp: celadon}]
  layers:
    - [ruffledLeaf, {at: [112, 6, 30, 1.2], ramp: herb}]
    - [inari, {at: [-32, 0, 12, 1.25], row: [3, 78]}]
    - [wiltedLeaf, {at: [120, 16, 0, 0.9], scatter: [6, 12], ramp: ham}]

futomaki:
  template: [plate, {style: rose, radii: [138, 138]}]
  layers:
    - [rollSlice, {at: [0, 0, 0, 1.3], ring: [5, 76], fillings: [omelette, lettuce, walnut, ginger, ham]}]
    - [rollSlice, {at: [0, 0, 0, 1.3], fillings: [omelette, lettuce, walnut, ginger, ham]}]

tekkamaki:
  template: [platter, {ramp: birch}]
  layers:
    - [rollSlice, {at: [-40, -38, 0, 1.15], row: [3, 74], fillings: ['#d8384a']}]
    - [rollSlice, {at: [-28, 38, 20, 1.15], row: [3, 74], fillings: ['#d8384a']}]
    - [wiltedLeaf, {at: [118, -26], scatter: [6, 12], ramp: ham}]
    - [blob, {at: [122, 34], radii: [14, 12], ramp: lime}]
  extras:
    - [dip, {at: [144, 104]}]

kappamaki:
  template: [platter, {ramp: clay}]
  layers:
    - [rollSlice, {at: [-40, -38, 0, 1.15], row: [3, 74], fillings: [lettuce]}]
    - [rollSlice, {at: [-28, 38, 20, 1.15], row: [3, 74], fillings: [lettuce]}]
    - [wiltedLeaf, {at: [118, -26], scatter: [6, 12], ramp: ham}]
    - [blob, {at: [122, 34], radii: [14, 12], ramp: lime}]
  extras:
    - [dip, {at: [144, 104]}]

natto-roll:
  template: [platter, {ramp: indigo}]
  layers:
    - [rollSlice, {at: [-40, -38, 0, 1.15], row: [3, 74], fillings: [wood, miso, wood, miso, wood]}]
    - [rollSlice, {at: [-28, 38, 20, 1.15], row: [3, 74], fillings: [wood, miso, wood, miso, wood]}]
    - [wiltedLeaf, {at: [118, -26], scatter: [6, 12], ramp: ham}]
    - [blob, {at: [122, 34], radii: [14, 12], ramp: lime}]
  extras:
    - [dip, {at: [144, 104]}]

chirashi-sushi:
  template: [riceBowl, {style: lacquer}]
  layers:
    - [shreds, {ramp: omelette, count: 130, spread: [80], length: 34, width: 4}]
    - [renkon, {at: [0, 0, 0, 0.85], ring: [3, 70, 30]}]
    - [pod, {at: [0, 0, 40, 0.85], ring: [6, 62, 0]}]
    - [shrimp, {ring: [3, 66, 90]}]
    - [sashimi, {at: [0, 0, 90, 0.8], ring: [3, 30, 30], stripeColor: '#ffe9d2'}]
    - [ikura, {count: 10, spread: [15]}]
