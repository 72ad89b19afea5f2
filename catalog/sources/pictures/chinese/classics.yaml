mapo-tofu:
  table: butter
  template: [soupBowl, {broth: chili, oilColor: '#ffb347'}]
  layers:
    - [mince, {count: 110, spread: [102], ramp: ragu, size: 5}]
    - [cube, {scatter: [10, 100], ramp: glazedTofu}]
    - [brothOverlay, {radius: 114, ramp: ragu}]
    - [mince, {count: 60, spread: [100]}]
    - [cube, {scatter: [21, 88], ramp: glazedTofu, size: [29, 28], sauce: chili}]
    - [mince, {count: 22, spread: [88]}]
    - [seasoning, {count: 90, spread: [102], color: '#a81e0b', width: 1.5, length: 1.6, opacity: 0.85}]
    - [rings, {count: 14, spread: [20], radius: 3.8}]
    - [cube, {scatter: [14, 88], ramp: lettuce, size: [7, 5]}]
