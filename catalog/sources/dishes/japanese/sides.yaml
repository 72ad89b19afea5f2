miso-soup:
  names: [Miso soup, 味噌汁/みそしる/みそ汁/お味噌汁, 미소 된장국/미소국/미소시루, 味噌汤/味增汤, 味噌湯, Súp miso/canh miso]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 150, miso: 11, silken-tofu: 30, wakame: 8, scallion: 3}

natto:
  names: [Natto/fermented soybeans, 納豆/なっとう, 낫토/낫또, 纳豆, 納豆, Đậu nành lên men natto/natto]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pack
  recipe: {natto: 45, mentsuyu: 6, scallion: 2}

tamagoyaki:
  names: [Tamagoyaki/rolled omelette, 卵焼き/たまごやき/玉子焼き, 일본식 달걀말이/다마고야키, 玉子烧/厚蛋烧, 玉子燒, Trứng cuộn kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 3 wedge
  servedGrams: 88
  recipe: {egg: 75, dashi: 12, sugar: 4, light-soy-sauce: 3, oil: 2}
