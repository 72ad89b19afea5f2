defaults: {category: side, slots: [lunch, dinner]}

onion-rings:
  names: [Onion rings, オニオンリング, 어니언링, 洋葱圈, 洋蔥圈, Hành tây chiên vòng]
  serving: 8 piece
  servedGrams: 115
  picture: chicken-nuggets
  recipe: {onion: 80, flour: 25, breadcrumbs: 14, oil: 22, salt: 1.4}

mozzarella-sticks:
  names: [Mozzarella sticks/mozz sticks/cheese curds/fried cheese, モッツァレラスティック, 치즈스틱, 炸芝士条, 炸起司條, Phô mai que]
  serving: 5 stick
  servedGrams: 130
  picture: chicken-nuggets
  recipe: {mozzarella: 85, breadcrumbs: 22, flour: 10, egg: 10, oil: 13, salt: 1}

jalapeno-poppers:
  names: [Jalapeño poppers, ハラペーニョポッパー, 할라피뇨 튀김, 芝士酿辣椒, 起司鑲辣椒, Ớt nhồi phô mai chiên]
  serving: 5 piece
  servedGrams: 120
  picture: chicken-nuggets
  recipe: {shishito: 55, cream-cheese: 45, breadcrumbs: 20, oil: 11, salt: 1}

potato-skins:
  names: [Potato skins, ポテトスキン, 포테이토 스킨, 芝士烤薯皮, 起司烤薯皮, Vỏ khoai tây nướng]
  serving: 4 piece
  servedGrams: 190
  picture: loaded-baked-potato
  recipe: {potato-steamed: 140, cheddar: 35, bacon: 18, sour-cream: 20, oil: 6}

fried-calamari:
  names: [Fried calamari/calamari/fried squid, いかリング/イカフライ/げそ揚げ, 오징어튀김, 炸鱿鱼圈, 炸魷魚/炸花枝, Mực chiên giòn]
  serving: 1 plate
  servedGrams: 155
  picture: fried-oysters
  recipe: {squid: 140, flour: 30, oil: 18, salt: 1.2}

deviled-eggs:
  names: [Deviled eggs, デビルドエッグ, 데빌드 에그, 魔鬼蛋, 惡魔蛋, Trứng nhồi sốt]
  serving: 2 piece
  picture: boiled-egg
  recipe: {egg-boiled: 50, mayonnaise: 9, mustard: 2}

egg-bites:
  names: [Egg bites/egg muffins, エッグバイツ, 에그 바이트, 迷你烘蛋, 迷你烘蛋, Trứng nướng mini]
  serving: 2 piece
  servedGrams: 130
  picture: egg-tart
  recipe: {egg: 70, cottage-cheese: 35, gouda: 22, bacon: 10}

quiche:
  names: [Quiche/quiche Lorraine, キッシュ, 키슈, 法式咸派, 法式鹹派, Bánh quiche]
  serving: 1 wedge
  servedGrams: 155
  picture: apple-pie
  recipe: {pie-crust: 40, egg: 45, cream: 22, milk: 30, gouda: 18, bacon: 14}

falafel:
  names: [Falafel, ファラフェル, 팔라펠, 炸鹰嘴豆丸, 炸鷹嘴豆餅, Falafel]
  serving: 4 piece
  servedGrams: 95
  picture: potato-croquette
  recipe: {chickpea: 90, onion: 12, flour: 5, oil: 13, salt: 1}

tamales:
  names: [Tamale/tamal/pork tamale/chicken tamale, タマレス, 타말레, 墨西哥粽, 墨西哥粽, Bánh tamale]
  serving: 1 piece
  picture: zongzi
  recipe: {cornmeal: 32, lard: 9, pork-shoulder: 28, salsa: 12, water: 40, salt: 1}

empanada:
  names: [Empanada, エンパナーダ, 엠파나다, 南美馅饼, 南美餡餅, Bánh empanada]
  serving: 1 piece
  servedGrams: 90
  picture: chive-pocket
  recipe: {pie-crust: 48, ground-beef: 36, onion: 14, salt: 0.7}

taquitos:
  names: [Taquitos/flautas, タキートス, 타키토, 炸墨西哥卷, 炸墨西哥捲, Bánh taquito]
  serving: 3 stick
  servedGrams: 108
  picture: chinese-spring-rolls
  recipe: {corn-tortilla: 60, chicken-breast: 45, cheddar: 10, oil: 11, salt: 1}

elote:
  names: [Mexican street corn/elote/esquites/street corn, エローテ, 마약옥수수, 墨西哥烤玉米, 墨西哥烤玉米, Bắp nướng kiểu Mexico]
  serving: 1 ear
  picture: corn-on-the-cob
  recipe: {corn: 110, mayonnaise: 15, parmesan: 10, lime-juice: 4}

pierogi:
  names: [Pierogi/pierogies, ピエロギ, 피에로기, 波兰饺子, 波蘭餃子, Bánh pierogi]
  serving: 5 piece
  picture: boiled-dumplings
  recipe: {dumpling-wrapper: 70, potato-steamed: 85, cheddar: 14, onion: 15, butter: 9, salt: 1.4}

meatballs:
  names: [Meatballs, ミートボール/肉団子, 미트볼, 肉丸/肉丸子, 肉丸/肉丸子, Xíu mại/thịt viên]
  serving: 4 piece
  servedGrams: 130
  picture: lions-head
  recipe: {ground-beef: 55, ground-pork: 40, breadcrumbs: 8, egg: 10, tomato-sauce: 35, salt: 0.9}

crab-cakes:
  names: [Crab cake, クラブケーキ, 크랩 케이크, 蟹肉饼, 蟹肉餅, Chả cua]
  serving: 1 piece
  servedGrams: 85
  picture: potato-croquette
  recipe: {crab: 65, breadcrumbs: 9, mayonnaise: 9, egg: 8, oil: 4}

fish-sticks:
  names: [Fish sticks/fish fingers, フィッシュスティック, 생선가스 스틱, 炸鱼条, 炸魚條, Cá que chiên xù]
  serving: 5 stick
  servedGrams: 95
  picture: chicken-nuggets
  recipe: {cod: 70, breadcrumbs: 18, flour: 8, oil: 11, salt: 0.9}

crab-rangoon:
  names: [Crab rangoon/fried wontons, 揚げワンタン/あげわんたん, 완탕 튀김, 炸馄饨, 炸餛飩, Hoành thánh chiên]
  serving: 4 piece
  servedGrams: 85
  picture: samosa
  recipe: {wonton-wrapper: 30, cream-cheese: 36, crab-stick: 16, oil: 9}

pizza-rolls:
  names: [Pizza rolls/bagel bites, ピザロール, 피자롤, 披萨卷, 披薩捲, Pizza cuộn]
  serving: 6 piece
  picture: chinese-spring-rolls
  recipe: {dumpling-wrapper: 42, tomato-sauce: 22, mozzarella: 12, salami: 6, oil: 5}

stuffed-peppers:
  names: [Stuffed pepper, ピーマンの肉詰め/ぴーまんのにくづめ, 고추전/피망전, 青椒酿肉, 青椒鑲肉, Ớt chuông nhồi thịt]
  serving: 1 serving
  servedGrams: 175
  picture: cabbage-rolls
  recipe: {bell-pepper: 80, ground-beef: 45, ground-pork: 35, onion: 25, breadcrumbs: 7, ketchup: 15, oil: 3}
