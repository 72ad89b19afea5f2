stir-fried-bok-choy:
  template: [plate, {style: blue}]
  layers:
    - [sauce, {radii: [102, 90], ramp: onion}]
    - [bokChoy, {at: [0, 0, 90, 1.05], ring: [9, 56]}]
    - [shiitake, {ring: [3, 20]}]

blanched-greens:
  template: [platter, {ramp: porcelain}]
  layers:
    - [sauce, {radii: [130, 60], ramp: shoyu}]
    - [bokChoy, {at: [-52, 0, -90, 1.35], row: [3, 0, 36]}]
    - [bokChoy, {at: [54, 0, -90, 1.35], row: [3, 0, 36]}]
    - [mince, {count: 14, spread: [50, 16], ramp: noodle}]
    - [rings, {count: 4, spread: [40], radius: 5.5, ramp: tomato}]

stir-fried-cabbage:
  template: [plate, {style: indigo}]
  layers:
    - [ruffledLeaf, {at: [0, 0, 0, 0.75], scatter: [20, 76, 66], ramp: cabbage}]
    - [ruffledLeaf, {at: [0, 0, 0, 0.55], scatter: [4, 60]}]
    - [pod, {at: [0, 0, 0, 0.55], scatter: [6, 68], ramp: tomato}]
    - [disc, {scatter: [6, 60], radii: [8, 6], ramp: dough}]

shredded-potato:
  template: [plate, {style: indigo}]
  layers:
    - [blob, {radii: [84, 74], ramp: potato}]
    - [shreds, {ramp: noodle, count: 130, spread: [72, 62], length: 66, width: 4.4, curl: 4, layerCount: 4}]
    - [shreds, {ramp: herb, count: 9, spread: [62], length: 44, width: 4, curl: 2}]
    - [pod, {at: [0, 0, 0, 0.5], scatter: [6, 64], ramp: tomato}]

di-san-xian:
  template: [plate, {style: yellow}]
  layers:
    - [sauce, {radii: [102, 92], ramp: shoyu}]
    - [chunk, {scatter: [10, 78, 70], ramp: potato, radius: 22, sauce: shoyu}]
    - [wedge, {at: [0, 0, 0, 1.1], scatter: [9, 72, 64], ramp: onion, skinRamp: '#6a3470'}]
    - [chunk, {scatter: [7, 72], ramp: herb, radius: 15}]

yuxiang-eggplant:
  template: [plate, {style: blue}]
  layers:
    - [sauce, {radii: [104, 92], ramp: chili}]
    - [wedge, {at: [0, 0, 0, 1.35], scatter: [14, 72, 62], ramp: onion, skinRamp: '#6a3470'}]
    - [mince, {count: 30, spread: [70], size: 3.6}]
    - [rings, {count: 13, spread: [54], radius: 5}]
    - [rings, {count: 5, spread: [50], radius: 5.5, ramp: tomato}]

dry-fried-green-beans:
  template: [plate, {style: red}]
  layers:
    - [shreds, {at: [0, 0, -20], ramp: '#6aa336', count: 39, spread: [56, 64], length: 92, width: 9, disorder: 0.6, curl: 8}]
    - [mince, {count: 24, spread: [56], size: 3.6, ramp: beef}]
    - [pod, {at: [0, 0, 0, 0.5], scatter: [6, 64], ramp: tomato}]

smashed-cucumber:
  template: [bowl, {style: china}]
  layers:
    - [sauce, {radii: [92, 90], ramp: shoyu}]
    - [wedge, {at: [0, 0, 0, 1.1], scatter: [20, 70], ramp: cabbage, skinRamp: herb}]
    - [mince, {count: 12, spread: [44], ramp: dough}]
    - [rings, {count: 5, spread: [56], radius: 5.5, ramp: tomato}]

home-style-tofu:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [104, 92], ramp: shoyu}]
    - [cube, {scatter: [8, 84, 74], size: [26, 22], ramp: herb}]
    - [shape, {scatter: [10, 70, 62], path: 'M-30 18L0 -26L30 18Z', radii: [22, 18], ramp: potato, browning: 0.45}]
    - [cube, {scatter: [5, 70], size: [20, 15], ramp: tomato}]
    - [mushroomSlice, {scatter: [3, 60]}]
    - [rings, {count: 11, spread: [30], radius: 5}]
  extras:
    - [scene, {id: rice, at: [-158, 106, 0, 0.3]}]

century-egg-tofu:
  template: [plate, {style: celadon}]
  layers:
    - [sauce, {radii: [84, 74], ramp: shoyu}]
    - [wedge, {at: [0, 0, -90, 1.1], ring: [6, 84], ramp: '#b0a23c', skinRamp: '#7a3a0c'}]
    - [cube, {at: [0, 0, -8], size: [100, 88]}]
    - [sauce, {radii: [26, 20], ramp: mince, jitter: 0.25}]
    - [rings, {count: 10, spread: [24], radius: 5}]
    - [rings, {count: 3, spread: [24], radius: 5.5, ramp: tomato}]
