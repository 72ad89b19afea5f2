tonjiru:
  names: [Tonjiru/pork miso soup/butajiru, 豚汁/とんじる/ぶたじる, 돈지루/돼지고기 된장국, 猪肉味噌汤/豚汁, 豬肉味噌湯/豚汁, Canh miso thịt heo/tonjiru]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 160, miso: 13, pork-belly: 25, daikon: 30, carrot: 15, burdock: 12, taro: 22, konjac: 12, leek: 6, sesame-oil: 1}

vegetable-miso-soup:
  names: [Vegetable miso soup, 野菜の味噌汁/やさいのみそしる/具だくさん味噌汁/大根の味噌汁, 채소 미소 된장국, 蔬菜味噌汤, 蔬菜味噌湯, Canh miso rau củ]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 150, miso: 12, daikon: 30, carrot: 15, onion: 20, tofu-pouch: 5, scallion: 3}
  picture: tonjiru

nameko-miso-soup:
  names: [Nameko miso soup/mushroom miso soup, なめこの味噌汁/なめこのみそしる/なめこ汁/きのこの味噌汁/赤だし, 버섯 미소 된장국, 滑子菇味噌汤, 滑菇味噌湯, Canh miso nấm]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 150, red-miso: 11, nameko: 25, silken-tofu: 20, scallion: 3}
  picture: miso-soup

clam-miso-soup:
  names: [Clam miso soup, あさりの味噌汁/あさりのみそしる/あさり汁/しじみの味噌汁/しじみ汁, 바지락 미소 된장국, 蛤蜊味噌汤, 蛤蜊味噌湯, Canh miso nghêu/canh miso ngao]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 150, miso: 10, clam: 25, scallion: 3}
