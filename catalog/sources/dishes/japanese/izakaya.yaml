yakitori:
  names: [Yakitori/grilled chicken skewers/negima, 焼き鳥/やきとり/焼鳥/ねぎま/もも串, 야키토리/야끼도리, 日式烤鸡肉串/烧鸟, 日式烤雞肉串/雞肉串燒/串燒, Gà xiên nướng yakitori/yakitori]
  category: side
  slots: [dinner]
  serving: 3 skewer
  servedGrams: 110
  recipe: {chicken-thigh: 105, leek: 25, yakitori-sauce: 18}

tsukune:
  names: [Tsukune/chicken meatball skewers, つくね/つくね串/鶏つくね, 츠쿠네/닭고기 완자 꼬치, 日式鸡肉丸串, 雞肉丸串燒, Gà viên xiên nướng/tsukune]
  category: side
  slots: [dinner]
  serving: 2 skewer
  recipe: {tsukune: 90, yakitori-sauce: 8}

kushikatsu:
  names: [Kushikatsu/kushiage/deep-fried skewers, 串カツ/くしかつ/串揚げ/くしあげ, 쿠시카츠/꼬치 튀김, 日式炸串, 日式炸串/串炸, Xiên chiên xù kushikatsu]
  category: side
  slots: [dinner]
  serving: 3 skewer
  servedGrams: 125
  recipe: {pork-leg: 60, onion: 25, flour: 9, egg: 9, breadcrumbs: 12, oil: 15, worcestershire-sauce: 12}

motsuni:
  names: [Motsuni/simmered pork offal, もつ煮込み/もつ煮/もつに/もつにこみ, 모츠니/일본식 곱창조림, 日式味噌炖猪杂, 味噌燉大腸, Lòng heo hầm miso]
  category: side
  slots: [dinner]
  serving: 1 bowl
  servedGrams: 220
  recipe: {pork-offal: 75, daikon: 35, carrot: 15, konjac: 25, leek: 8, miso: 14, mirin: 6, soy-sauce: 3, dashi: 70}

okonomiyaki:
  names: [Okonomiyaki/Japanese savory pancake, お好み焼き/おこのみやき/お好み焼/豚玉, 오코노미야키/오꼬노미야끼, 大阪烧/御好烧, 大阪燒/御好燒, Bánh xèo Nhật/okonomiyaki]
  category: meal
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 320
  recipe: {flour: 50, dashi: 50, egg: 50, cabbage: 120, pork-belly: 35, tempura-bits: 6, oil: 4, okonomiyaki-sauce: 28, mayonnaise: 10, bonito-flakes: 1, aonori: 0.3}

hiroshima-okonomiyaki:
  names: [Hiroshima okonomiyaki/okonomiyaki with noodles, 広島風お好み焼き/ひろしまふうおこのみやき/広島焼き/モダン焼き, 히로시마 오코노미야키, 广岛烧, 廣島燒, Bánh xèo Hiroshima]
  category: meal
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 430
  recipe: {flour: 25, dashi: 40, wheat-noodles-steamed: 140, egg: 50, cabbage: 140, bean-sprouts: 30, pork-belly: 40, tempura-bits: 6, oil: 7, okonomiyaki-sauce: 45, aonori: 0.3}
  picture: okonomiyaki

takoyaki:
  names: [Takoyaki/octopus balls, たこ焼き/たこやき/たこ焼, 다코야키/타코야키/타코야끼, 章鱼小丸子/章鱼烧, 章魚燒/章魚小丸子, Bánh bạch tuộc/takoyaki]
  category: side
  slots: [lunch, dinner, snack]
  serving: 6 piece
  servedGrams: 175
  recipe: {flour: 32, dashi: 100, egg: 22, octopus-boiled: 28, tempura-bits: 6, scallion: 5, oil: 5, okonomiyaki-sauce: 16, mayonnaise: 7, aonori: 0.2}

chikuwa-tempura:
  names: [Chikuwa tempura, ちくわ天/ちくわてん/磯辺揚げ/ちくわの磯辺揚げ/ちくわの天ぷら, 치쿠와 튀김, 竹轮天妇罗, 竹輪天婦羅, Tempura chả cá ống]
  category: side
  slots: [lunch, dinner]
  serving: 1 stick
  servedGrams: 60
  picture: shrimp-tempura
  recipe: {chikuwa: 40, tempura-flour: 10, water: 8, oil: 8}

chicken-tempura:
  names: [Chicken tempura/toriten, とり天/とりてん/かしわ天/鶏天, 닭고기 덴푸라, 鸡肉天妇罗, 雞肉天婦羅, Tempura gà]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 68
  picture: chicken-nuggets
  recipe: {chicken-breast: 55, tempura-flour: 11, water: 8, oil: 8, soy-sauce: 3}

kakiage:
  names: [Vegetable tempura fritter/kakiage, かき揚げ/かきあげ/野菜かき揚げ, 야채튀김, 什锦蔬菜天妇罗, 炸蔬菜餅, Tempura rau củ thái sợi]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 85
  picture: assorted-tempura
  recipe: {onion: 45, carrot: 15, tempura-flour: 20, water: 15, oil: 22}

ham-katsu:
  names: [Ham cutlet, ハムカツ, 햄카츠, 炸火腿排, 炸火腿排, Giăm bông chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 66
  picture: potato-croquette
  recipe: {ham: 40, flour: 5, egg: 6, breadcrumbs: 10, oil: 9}

niku-dofu:
  names: [Simmered beef and tofu, 肉豆腐/にくどうふ, 소고기 두부조림, 日式牛肉炖豆腐, 日式牛肉燉豆腐, Bò om đậu phụ]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: sukiyaki
  recipe: {beef: 60, tofu: 150, onion: 40, soy-sauce: 15, mirin: 10, sugar: 5, dashi: 40}

buta-kimchi:
  names: [Pork and kimchi stir-fry, 豚キムチ/ぶたきむち/豚キムチ炒め, 돼지고기 김치볶음, 泡菜炒猪肉, 泡菜炒豬肉, Thịt heo xào kim chi]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  picture: spicy-pork
  recipe: {pork-belly: 75, kimchi: 80, onion: 30, sesame-oil: 3, soy-sauce: 4}
