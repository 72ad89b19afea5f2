curry-rice:
  names: [Curry rice/curry/Japanese curry, カレーライス/カレー, 카레라이스/카레, 咖喱饭/咖喱, 咖哩飯/咖哩, Cơm cà ri Nhật/cà ri]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 220, pork: 55, onion: 60, potato: 50, carrot: 25, curry-roux: 22, oil: 4, water: 90, fukujinzuke: 10}

gyudon:
  names: [Gyudon/beef bowl, 牛丼/ぎゅうどん/牛めし, 규동/소고기 덮밥, 牛肉盖饭/肥牛饭/牛丼, 牛丼/牛肉蓋飯, Cơm bò gyudon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 230, beef-rib: 70, onion: 50, soy-sauce: 16, mirin: 10, sugar: 5, dashi: 30, red-ginger: 5}

oyakodon:
  names: [Oyakodon/chicken and egg bowl, 親子丼/おやこどん, 오야코동/닭고기 달걀 덮밥, 亲子盖饭/亲子丼, 親子丼, Cơm gà trứng oyakodon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, chicken-thigh: 65, egg: 70, onion: 40, dashi: 50, soy-sauce: 16, mirin: 12, sugar: 2, mitsuba: 3}

salmon-onigiri:
  names: [Salmon rice ball/onigiri/rice ball, 鮭おにぎり/おにぎり/おむすび/さけおにぎり/しゃけおにぎり, 연어 주먹밥/주먹밥/오니기리, 三文鱼饭团/饭团, 鮭魚飯糰/御飯糰, Cơm nắm cá hồi/cơm nắm]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {rice: 100, salmon-salted: 12, nori: 1, salt: 0.6}

nigiri-sushi:
  names: [Nigiri sushi/sushi, にぎり寿司/寿司/すし/お寿司/にぎりずし/鮨, 모둠 초밥/초밥/스시, 握寿司/寿司, 握壽司/壽司, Sushi nigiri/sushi]
  category: meal
  slots: [lunch, dinner]
  serving: 8 sushi
  recipe: {rice: 170, sushi-vinegar: 16, tuna: 28, salmon-sashimi: 28, shrimp-boiled: 18, sea-bream: 12, egg-rolled: 25, soy-sauce: 8, sushi-ginger: 10, wasabi: 2}
