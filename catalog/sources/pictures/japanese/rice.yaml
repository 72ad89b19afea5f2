curry-rice:
  table: butter
  template: [ricePlate, {sauce: curry}]
  layers:
    - [onionSlice, {at: [[12, -2, 20, 0.8], [92, -10, 160, 0.8], [34, 52, 200, 0.7]], ramp: shoyu}]
    - [chunk, {at: [[40, -58, 0], [98, 18, 70], [6, 22, 30], [46, 78, 9]], ramp: mince, radius: 20, sauce: curry, isFibrous: true}]
    - [chunk, {at: [[82, -40, 0], [54, 30, 50], [4, 64, 100, 0.85]], ramp: potato, radius: 22, sauce: curry}]
    - [chunk, {at: [[48, -14, 0], [84, 58, 50, 0.9], [4, -26, 20, 0.9]], ramp: carrot, radius: 17, sauce: curry}]
    - [cube, {at: [-82, 52], scatter: [13, 17, 14], ramp: tomato, size: [13, 8]}]
    - [seasoning, {at: [-76, -28], count: 22, spread: [18], color: '#459b38', width: 2, length: 1.6}]

gyudon:
  table: cream
  template: [riceBowl]
  layers:
    - [sauce, {at: [8, -8], radii: [80, 78], ramp: beef}]
    - [meatStrip, {at: [8, -8], scatter: [30, 82, 80]}]
    - [onionSlice, {at: [8, -8], scatter: [9, 84]}]
    - [meatStrip, {at: [8, -8], scatter: [9, 60]}]
    - [onionSlice, {at: [8, -8], scatter: [8, 74]}]
    - [rings, {at: [0, -16], count: 16, spread: [22]}]
    - [shreds, {at: [44, 44], ramp: ginger, count: 24, spread: [14], length: 26, curl: 3}]
