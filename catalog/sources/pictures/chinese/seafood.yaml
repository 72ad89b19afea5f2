cantonese-steamed-fish:
  template: [platter, {ramp: porcelain}]
  layers:
    - [sauce, {radii: [146, 66], ramp: shoyu, jitter: 0.04}]
    - [wholeFish, {at: [0, 0, 0, 1.15], depth: 1.25, browning: 0, backColor: '#7a8f9c'}]
    - [shreds, {at: [6, 0, -40], ramp: lettuce, count: 15, spread: [18, 30], length: 54, disorder: 0.6, curl: 12}]
    - [shreds, {at: [6, 0, -40], ramp: noodle, count: 9, spread: [22], length: 42, disorder: 0.6}]
    - [shreds, {at: [6, 0, -40], ramp: tomato, count: 6, spread: [24], length: 38, width: 2.4, disorder: 0.8}]
  extras:
    - [scene, {id: rice, at: [150, 104, 0, 0.3]}]

sichuan-boiled-fish:
  template: [soupBowl, {style: china, broth: ragu, oilColor: '#ffb347', submerged: [[shreds, {ramp: dough, count: 30, spread: [80], length: 42}]]}]
  utensil: chopsticks
  layers:
    - [meatStrip, {scatter: [13, 70], ramp: ivory, fatColor: '#fddfaa'}]
    - [pod, {at: [0, 0, 0, 0.55], scatter: [12, 70], ramp: tomato}]
    - [seasoning, {count: 49, spread: [70], color: '#b8240c', width: 1.8, length: 1.6}]
    - [herbSprig, {at: [0, 0, 0, 0.8]}]
    - [seasoning, {count: 28, spread: [60], color: '#fff1cc', width: 2.1, length: 1.8}]

pickled-greens-fish:
  template: [soupBowl, {style: charcoal, broth: '#e6c64e', submerged: [[wiltedLeaf, {scatter: [22, 90], ramp: '#8a9a34'}]]}]
  utensil: chopsticks
  layers:
    - [meatStrip, {scatter: [12, 66], ramp: ivory, fatColor: '#eddfc0'}]
    - [wiltedLeaf, {scatter: [4, 60], ramp: '#8a9a34'}]
    - [rings, {count: 6, spread: [76], radius: 5.5, ramp: tomato}]
    - [rings, {count: 10, spread: [24], radius: 5}]

chili-shrimp:
  template: [plate, {style: blue}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.05], ring: [8, 78]}]
    - [sauce, {radii: [88, 82], ramp: chili}]
    - [shrimp, {scatter: [10, 62], ramp: '#fa8444'}]
    - [rings, {count: 13, spread: [50], radius: 5}]
