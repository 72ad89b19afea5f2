chicken-noodle-soup:
  names: [Chicken noodle soup/chicken soup/soup, チキンヌードルスープ/チキンスープ, 치킨 누들 수프/치킨 수프, 美式鸡肉面条汤, 美式雞肉麵湯, Súp gà nui]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 360
  recipe: {chicken-stock: 230, chicken-breast: 50, pasta: 50, carrot: 22, celery: 15, onion: 15, oil: 2, salt: 1.5}

tomato-soup:
  names: [Tomato soup/tomato bisque/tomato basil soup, トマトスープ, 토마토 수프, 番茄浓汤, 番茄濃湯, Súp cà chua]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 260
  recipe: {canned-tomato: 160, chicken-stock: 80, onion: 25, cream: 12, butter: 4, sugar: 3, baguette: 6, salt: 1.2}

minestrone:
  names: [Minestrone/vegetable soup, ミネストローネ/野菜スープ, 미네스트로네/야채 수프, 意式蔬菜汤/蔬菜汤, 義式蔬菜湯/蔬菜湯, Súp rau củ kiểu Ý/súp rau củ]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 300
  recipe: {chicken-stock: 140, canned-tomato: 55, kidney-bean: 25, pasta: 25, potato: 20, carrot: 20, zucchini: 20, onion: 18, olive-oil: 4, parmesan: 2, salt: 1.4}

clam-chowder:
  names: [Clam chowder/chowder, クラムチャウダー, 클램 차우더, 蛤蜊浓汤/周打蚬汤, 蛤蜊巧達濃湯/巧達濃湯, Súp kem nghêu]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 270
  recipe: {clam: 45, potato: 55, onion: 22, bacon: 8, milk: 100, water: 50, cream: 12, butter: 5, flour: 8, salt: 0.7}

corn-soup:
  names: [Cream of corn soup/corn soup/corn chowder, コーンスープ/コーンポタージュ/コンポタ/ポタージュ/スープ, 옥수수 수프/콘수프/콘스프, 玉米浓汤, 玉米濃湯, Súp kem ngô/súp bắp]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 200
  recipe: {corn-creamed: 70, corn: 12, milk: 90, water: 30, onion: 10, butter: 4, flour: 2, salt: 0.7}

chili-con-carne:
  names: [Chili con carne/chili/beef chili/bowl of chili, チリコンカン/チリビーンズ, 칠리 콘 카르네, 墨西哥辣肉酱, 墨西哥辣肉醬, Bò băm hầm đậu cay/chili con carne]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 350
  recipe: {ground-beef: 90, kidney-bean: 90, canned-tomato: 140, onion: 35, water: 30, cheddar: 12, sour-cream: 12, chili-powder: 3, salt: 2}

broccoli-cheddar-soup:
  names: [Broccoli cheddar soup/broccoli cheese soup, ブロッコリーチーズスープ, 브로콜리 치즈 수프/브로콜리 수프, 西兰花芝士浓汤, 花椰菜起司濃湯, Súp bông cải phô mai]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: corn-soup
  recipe: {broccoli: 55, milk: 110, chicken-stock: 70, cheddar: 28, butter: 8, flour: 8, salt: 1.2}

mushroom-soup:
  names: [Cream of mushroom soup/mushroom soup, きのこのポタージュ, 양송이 수프/버섯 수프, 奶油蘑菇汤/蘑菇汤, 蘑菇濃湯, Súp kem nấm]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: clam-chowder
  recipe: {button-mushroom: 55, milk: 90, chicken-stock: 80, cream: 12, butter: 6, flour: 8, salt: 1.4}

french-onion-soup:
  names: [French onion soup/onion soup, オニオングラタンスープ, 양파 수프, 法式洋葱汤, 法式洋蔥湯, Súp hành kiểu Pháp]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 300
  picture: macaroni-gratin
  recipe: {onion: 110, beef-stock: 180, butter: 7, baguette: 20, gouda: 28, salt: 1.4}

lentil-soup:
  names: [Lentil soup/split pea soup/bean soup, レンズ豆のスープ/れんずまめのすーぷ, 렌틸콩 수프, 扁豆汤, 扁豆湯, Súp đậu lăng]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: minestrone
  recipe: {lentil: 110, carrot: 25, onion: 25, chicken-stock: 150, olive-oil: 4, salt: 1.6}
