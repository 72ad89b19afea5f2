steamed-mandu:
  template: [basket]
  utensil: steelChopsticks
  layers:
    - [disc, {radii: [106], ramp: celadon, elevation: 1}]
    - [crescentDumpling, {at: [0, 0, 90, 0.98], ring: [5, 70], fillingColor: '#ecd08a'}]
    - [crescentDumpling, {fillingColor: '#ecd08a'}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

korean-blood-sausage:
  template: [plate, {style: green}]
  utensil: steelChopsticks
  layers:
    - [ruffledLeaf, {at: [0, 0, 90, 1.1], ring: [3, 76, -170, 130]}]
    - [bloodSausageSlice, {at: [0, 0, 0, 1.15], ring: [9, 66]}]
    - [bloodSausageSlice, {at: [0, 0, 0, 1.15], ring: [3, 22]}]
    - [rings, {count: 3, spread: [20], radius: 5.5, ramp: tomato}]
  extras:
    - [dip, {at: [-160, 108], ramp: rose, radius: 32}]

fish-cake-skewers:
  template: [soupBowl, {style: charcoal, broth: shoyu, submerged: [[disc, {scatter: [5, 84], radii: [24], ramp: dough}]]}]
  utensil: none
  layers:
    - [foldedFishCake, {at: [4, -2, -28], row: [2, 26, 52]}]
    - [rings, {count: 17, spread: [90], radius: 5}]
    - [rings, {count: 6, spread: [84], radius: 5.5, ramp: tomato}]

street-toast:
  template: [plate, {style: blue}]
  utensil: none
  layers:
    - [deliSandwich, {at: [[-26, -40, -12, 1], [24, 24, 8, 1.05]], fillings: [egg, ham, cheese, lettuce], isToasted: true}]

korean-corn-dog:
  template: [platter, {ramp: celadon}]
  utensil: none
  layers:
    - [crumbedCornDog, {at: [[-34, -36, -3], [-26, 38, -3]]}]
    - [drizzle, {at: [[-34, -36, -3], [-26, 38, -3]], ramp: tomato, size: [130, 22], thickness: 5}]
    - [drizzle, {at: [[-30, -36, -3], [-22, 38, -3]], ramp: lemon, size: [120, 16], turnCount: 5}]

seafood-pajeon:
  template: [plate, {style: charcoal, radii: [138, 138]}]
  utensil: steelChopsticks
  layers:
    - [griddleCake, {radius: 108}]
    - [shreds, {ramp: herb, count: 21, spread: [34, 76], length: 104, width: 5, disorder: 0.14, shadowOpacity: 0}]
    - [shrimp, {at: [0, 0, 0, 0.65], scatter: [5, 72]}]
    - [crosshatchedSquid, {at: [0, 0, 0, 0.6], scatter: [5, 68]}]
    - [rings, {count: 6, spread: [76], radius: 5.5, ramp: tomato}]
  extras:
    - [dip, {at: [-160, 108], radius: 32}]

kimchi-jeon:
  template: [plate, {style: celadon, radii: [138, 138]}]
  utensil: steelChopsticks
  layers:
    - [griddleCake, {radius: 108, ramp: '#f58f3c'}]
    - [blob, {scatter: [20, 86], radii: [14, 9], jitter: 0.3, ramp: chili, elevation: 0}]
    - [slab, {scatter: [12, 84], size: [20, 5], cornerRadius: 2, ramp: herb, elevation: 0}]
    - [line, {path: 'M-106 0H106M0 -106V106', color: '#96400c', width: 2}]
    - [rings, {count: 9, spread: [16], radius: 5}]
