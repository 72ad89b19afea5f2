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

kitsune-udon:
  template: [noodleBowl, {style: lacquer, broth: stock, noodles: udon}]
  layers:
    - [fritter, {at: [[-34, -36, -24], [16, -42, -8]], radii: [34, 46], squareness: 0.7, roughness: 0.6}]
    - [wedge, {at: [58, 30, -110, 1.2], row: [2, -12, 20], ramp: ivory, skinRamp: '#f58aa5'}]
    - [rings, {at: [-20, 40], count: 20, spread: [24, 20], radius: 5}]

zaru-soba:
  template: [basket]
  utensil: none
  layers:
    - [disc, {radii: [90], ramp: soba, isShaded: true}]
    - [noodles, {radius: 100, ramp: soba, width: 4.4, bundleCount: 11}]
    - [slab, {scatter: [9, 22], size: [30, 6], cornerRadius: 1, ramp: '#3f5f38', elevation: 1}]
    - [rings, {at: [-64, 62], count: 12, spread: [15]}]
    - [blob, {at: [-30, 86], radii: [13, 11], ramp: lime}]
  extras:
    - [dip, {at: [144, 88], radius: 48}]
