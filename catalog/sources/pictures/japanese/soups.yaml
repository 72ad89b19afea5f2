tonjiru:
  template: [soupBowl, {style: lacquer, broth: miso, submerged: [[chunk, {scatter: [9, 84], ramp: dough, radius: 19}]]}]
  utensil: chopsticks
  layers:
    - [wedge, {scatter: [6, 76], ramp: dough}]
    - [meatStrip, {scatter: [7, 68], ramp: pork, fatColor: '#fff0d6'}]
    - [slab, {ring: [3, 74, 40], size: [20, 34], ramp: '#aaa094'}]
    - [wedge, {at: [0, 0, 0, 0.8], scatter: [6, 78], ramp: carrot}]
    - [rings, {count: 18, spread: [22], radius: 5.6}]

clam-miso-soup:
  template: [soupBowl, {style: lacquer, broth: miso}]
  utensil: chopsticks
  layers:
    - [clam, {at: [0, 0, 30, 1.3], ring: [5, 64]}]
    - [rings, {count: 14, spread: [34], radius: 6}]
