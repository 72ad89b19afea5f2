shoyu-ramen:
  table: cream
  template: [noodleBowl, {broth: shoyu}]
  layers:
    - [nori, {at: [[36, -88, 16], [66, -72, 38]]}]
    - [bambooShoot, {at: [[-30, -76, -24], [-16, -78, -12], [-2, -74, -4], [-20, -66, 14]]}]
    - [chashu, {at: [[-62, -36, 10], [-70, 2, 100], [-52, 38, 200]]}]
    - [boiledEgg, {at: [[68, -14, 40], [72, 34, 80]]}]
    - [fishCake, {at: [24, -42]}]
    - [rings, {at: [2, -4], count: 20, spread: [19, 17]}]
