beef-pho:
  table: peach
  template: [noodleBowl, {style: celadon, broth: stock, noodles: flat}]
  layers:
    - [beefSlice, {at: [[-42, -58, -50], [-8, -68, -70], [28, -62, -56], [56, -40, -30], [70, -8, -10], [18, -28, -40]]}]
    - [shreds, {at: [-70, 6, 80], ramp: cabbage, tipRamp: noodle, count: 12, spread: [22], length: 36, curl: 12, disorder: 0.9}]
    - [onionSlice, {at: [-16, -14, 0, 0.9], scatter: [6, 36, 20], ramp: redOnion}]
    - [rings, {count: 26, spread: [92], radius: 3.4}]
    - [herbSprig, {at: [4, 14, 20], leafCount: 4}]
    - [citrusWedge, {at: [62, 56, -42], ramp: lime}]
    - [rings, {at: [-12, 44], count: 5, spread: [46, 30], radius: 5.4, ramp: tomato}]
