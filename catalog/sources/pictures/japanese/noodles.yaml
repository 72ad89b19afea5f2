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

somen:
  table: sky
  template: [noodleBowl, {style: indigo, broth: '#cfe8f2', oilColor: '#ffffff', noodles: vermicelli}]
  utensil: none
  layers:
    - [cube, {at: [[-78, -40, 20], [-54, -72, 50], [72, -50, 10], [-62, 64, 30]], ramp: '#dff1f8', size: [32, 30]}]
    - [roundSlice, {at: [34, 22], row: [3, 12, 12], radius: 18}]
    - [ruffledLeaf, {at: [-4, -12, -30, 0.85], ramp: herb}]
    - [cherryTomato, {at: [2, 2]}]
  extras:
    - [dip, {at: [144, 88], radius: 48}]
    - [rings, {at: [144, 88], count: 8, spread: [16]}]

cup-ramen:
  template: [noodleBowl, {style: white, broth: stock}]
  layers:
    - [line, {path: M-133 0a133 133 0 1 0 266 0a133 133 0 1 0 -266 0, color: '#d9301c', width: 7}]
    - [scrambledEgg, {at: [0, 22], count: 6, spread: [74, 60], radius: 16}]
    - [cube, {at: [0, 22], scatter: [7, 76, 60], ramp: beef, size: [19, 17]}]
    - [shrimp, {at: [0, 22, 0, 0.55], ring: [4, 46, 20]}]
    - [rings, {at: [0, 22], count: 20, spread: [74, 60]}]
    - [shape, {path: M-124 -62A138.6 138.6 0 0 1 124 -62Z, ramp: porcelain, elevation: 5}]
    - [line, {path: M-100 -74A124 124 0 0 1 100 -74, color: '#d9301c', width: 10}]
    - [line, {path: M-72 -78A106 106 0 0 1 72 -78, color: '#e2c173', width: 4}]
    - [slab, {at: [0, -62], size: [254, 24], cornerRadius: 11, ramp: steel, elevation: 5}]
