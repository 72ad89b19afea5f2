leafy-greens:
  template: [bowl, {style: wood}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.45], ring: [7, 66]}]
    - [ruffledLeaf, {at: [-20, 0, 0, 1.3], scatter: [4, 40], ramp: cabbage}]
    - [fruitLeaf, {at: [-26, 48, -122, 2.2], row: [3, 6, 0, 30]}]
    - [bokChoy, {at: [[30, -4, 8, 1.5], [52, 22, 36, 1.35]]}]

seaweed:
  template: [plate, {style: yellow}]
  layers:
    - [nori, {at: [-2, 0, 0, 2.15], row: [4, 28, 2, 10]}]
    - [seasoning, {at: [38, 2], count: 26, spread: [36, 56], color: '#f6e6b8', width: 2.6, length: 2.4}]

tomatoes:
  template: [dessertPlate, {style: green}]
  layers:
    - [roundFruit, {at: [-20, -22], ramp: tomato, radius: 42, hasStem: false}]
    - [calyx, {at: [-20, -30, 10], radius: 22}]
    - [cherryTomato, {at: [[42, -28, 0, 1.15], [54, 6, 40, 1.1], [22, 18, 80, 1.15], [34, 48, 20, 1.1], [-4, 50, 60, 1.15], [-38, 40, 0, 1.1]]}]

broccoli:
  template: [bowl, {style: white}]
  utensil: fork
  layers:
    - [broccoli, {at: [0, 0, 90, 1.55], ring: [6, 66]}]
    - [disc, {ring: [3, 52, 0], radii: [20], ramp: carrot}]
    - [broccoli, {at: [[-22, 14, -40, 1.45]], ramp: ivory}]
    - [broccoli, {at: [18, -10, 20, 1.6]}]

garden-vegetables:
  template: [board, {ramp: birch}]
  layers:
    - [wholeEggplant, {at: [-40, -62, -8, 1.15]}]
    - [slab, {at: [-42, 8, -10], size: [180, 38], cornerRadius: 19, ramp: herb}, [[line, {path: 'M-74 -7H72M-70 6H74', color: '#a6d870', width: 2, opacity: 0.6}]]]
    - [wholeBellPepper, {at: [96, -34, 14, 1.05], ramp: '#fcc52a'}]
    - [wholeBellPepper, {at: [72, 54, -8, 1.15]}]
    - [roundSlice, {at: [-58, 72], row: [4, 28, -2], radius: 24}]

corn-on-the-cob:
  template: [plate, {style: indigo}]
  utensil: none
  layers:
    - [fruitLeaf, {at: [[-100, 0, -52, 3], [-84, 70, 6, 3]], ramp: lettuce}]
    - [cornEar, {at: [[-4, -34, -18, 1.05], [8, 32, -18, 1.08]]}]

mushrooms:
  template: [bowl, {style: celadon}]
  utensil: none
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.4], ring: [5, 54]}]
    - [mushroomCluster, {at: [[-58, -12, -24, 1.7], [-30, -30, -8, 1.9]]}]
    - [mushroomCluster, {at: [22, -36, 14, 1.8], capRamp: '#a98058', capRadius: 7}]
    - [shiitake, {at: [[68, 4, 0, 1.4], [44, 58, 20, 1.55], [-18, 58, 70, 1.6]]}]

pickles:
  template: [dessertPlate, {style: blue}]
  utensil: chopsticks
  layers:
    - [roundSlice, {at: [-20, -34], row: [3, 19, -5], radius: 23, ramp: lemon, skinRamp: banana}]
    - [roundSlice, {at: [-22, 30], row: [4, 15, 8], radius: 19, ramp: '#cfd57c', skinRamp: '#5f8030'}]
    - [driedFruitPiece, {at: [[46, -8], [42, 22, 70]], ramp: '#d6454e', radii: [17, 16]}]

root-vegetables:
  template: [board, {}]
  layers:
    - [taproot, {at: [14, -58, -6, 1.36], ramp: ivory}]
    - [taproot, {at: [[-14, 6, -8, 1.1], [-28, 62, -6, 1]]}]
    - - shape
      - {at: [94, 52, 12], path: 'M0 -54C8 -34 44 -30 44 4C44 50 -44 50 -44 4C-44 -30 -8 -34 0 -54Z', radii: [44, 44], ramp: '#e3a04c', isGlossy: true}
      - [[line, {path: 'M0 -44C-34 -10 -28 24 -8 37M0 -44C34 -10 28 24 8 37M0 -44Q-6 0 0 38', color: '#a8661e', width: 1.2, opacity: 0.6}]]

boiled-potato:
  template: [dessertPlate, {style: indigo}]
  layers:
    - [speckledFruit, {at: [[-24, -30, -20], [38, -8, 60, 0.85]], ramp: '#dcae68', radii: [40, 30]}]
    - - disc
      - {at: [[-32, 26, 20], [20, 40, -24, 0.92]], radii: [34, 27], ramp: '#cf9c54'}
      - - [blob, {radii: [31, 24], ramp: '#fde9a6', jitter: 0.04, elevation: 0}]
        - [seasoning, {count: 12, spread: [20, 15], color: '#4f9a38', length: 1.6}]

baked-sweet-potato:
  template: [dessertPlate, {style: celadon}]
  utensil: none
  layers:
    - [sweetPotatoHalf, {at: [[2, -30, -14, 0.98], [2, 32, 166, 1.02]]}]

edamame:
  template: [bowl, {style: charcoal}]
  utensil: none
  layers:
    - [soybeanPod, {at: [0, 0, 80, 1.25], ring: [8, 82]}]
    - [soybeanPod, {at: [0, 0, 0, 1.35], scatter: [15, 66]}]
    - [seasoning, {count: 40, spread: [80], color: '#ffffff', width: 2, length: 0.4}]

beans:
  template: [smallBowl, {style: white}]
  utensil: woodenSpoon
  layers:
    - [disc, {radii: [50], ramp: '#b8683c', isShaded: true}]
    - [cookedBean, {at: [0, 0, 0, 0.85], scatter: [44, 48]}]
    - [cookedBean, {at: [0, 0, 0, 0.8], scatter: [12, 44], ramp: dough}]
    - [disc, {scatter: [12, 42], radii: [6.5, 6], ramp: onion, elevation: 1.5}]
    - [herbSprig, {at: [4, -2, 0, 0.55]}]
