oyster-omelette:
  names: [Oyster omelette/o-a-jian, 牡蠣オムレツ/オアチェン, 대만식 굴전/굴전, 海蛎煎/蚵仔煎/蚝烙, 蚵仔煎, Trứng chiên hàu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 240
  recipe: {oyster: 60, egg: 50, sweet-potato-starch: 32, water: 65, bok-choy: 35, oil: 16, chili-sauce: 20, sugar: 4}

stinky-tofu:
  names: [Fried stinky tofu, 臭豆腐/しゅうどうふ, 취두부, 臭豆腐/炸臭豆腐, 臭豆腐/炸臭豆腐, Đậu hũ thối]
  category: side
  slots: [dinner, snack]
  serving: 4 chunk
  servedGrams: 200
  recipe: {fried-tofu: 150, oil: 10, cabbage: 40, sweet-vinegar: 8, soy-sauce: 10, garlic: 3}

popcorn-chicken:
  names: [Taiwanese popcorn chicken/salt and pepper chicken, 塩酥鶏/イェンスージー, 옌수지/대만식 팝콘치킨, 盐酥鸡/鸡米花, 鹽酥雞/鹹酥雞, Gà chiên muối tiêu Đài Loan]
  category: side
  slots: [dinner, snack]
  serving: 1 bag
  servedGrams: 140
  recipe: {chicken: 135, sweet-potato-starch: 20, oil: 14, soy-sauce: 7, basil: 4, salt: 0.6}

taiwanese-chicken-cutlet:
  names: [Taiwanese fried chicken cutlet/ji pai, ダージーパイ/大鶏排/ジーパイ, 지파이, 炸鸡排/大鸡排, 雞排/炸雞排/香雞排, Gà miếng chiên Đài Loan]
  category: side
  slots: [dinner, snack]
  serving: 1 slice
  servedGrams: 230
  recipe: {chicken-breast-with-skin: 210, sweet-potato-starch: 35, oil: 25, soy-sauce: 9, sugar: 3, salt: 1}

gua-bao:
  names: [Pork belly bun/gua bao, 割包/グァバオ/角煮まん, 과바오, 刈包/割包, 刈包/割包/虎咬豬, Bánh bao kẹp thịt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 piece
  servedGrams: 155
  recipe: {flour: 42, water: 24, pork-belly: 50, mustard-greens-pickled: 15, peanut: 6, sugar: 8, soy-sauce: 7, cilantro: 2}

roujiamo:
  names: [Roujiamo/Chinese pork burger, ロージャーモー/肉夾饃, 러우자모, 肉夹馍, 肉夾饃, Bánh kẹp thịt Tây An]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  servedGrams: 160
  recipe: {flour: 65, water: 34, pork-belly: 30, pork: 40, bell-pepper: 8, soy-sauce: 8, sugar: 2}

taiwanese-sausage:
  names: [Taiwanese sausage, 台湾ソーセージ/たいわんそーせーじ/腸詰, 대만 소시지/샹창, 台式烤肠/烤肠, 香腸/烤香腸, Xúc xích Đài Loan]
  category: side
  slots: [dinner, snack]
  serving: 1 stick
  servedGrams: 65
  recipe: {pork-belly: 35, pork-leg: 32, sugar: 6, salt: 1.2, garlic: 2}

ba-wan:
  names: [Taiwanese meatball dumpling/ba-wan, バーワン/肉圓, 바완/러우위안, 台湾肉圆, 肉圓/彰化肉圓, Bánh ba-wan Đài Loan]
  category: meal
  slots: [lunch, snack]
  serving: 1 piece
  recipe: {sweet-potato-starch: 40, rice-flour: 10, water: 65, pork: 35, bamboo-shoot: 15, oil: 9, chili-sauce: 15, soy-sauce: 6, sugar: 3}

run-bing:
  names: [Taiwanese popiah/run bing, 潤餅/ルンビン, 룬빙, 润饼, 潤餅/潤餅捲, Bò bía Đài Loan]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 roll
  picture: chicken-wrap
  recipe: {spring-roll-wrapper: 45, cabbage: 70, bean-sprouts: 40, char-siu: 30, tofu-pressed: 20, egg: 15, peanut: 12, sugar: 8, oil: 5}

pig-blood-cake:
  names: [Pig's blood cake, 豚の血もち/ぶたのちもち, 돼지피 떡, 猪血糕, 豬血糕/米血/米血糕, Bánh nếp huyết]
  category: side
  slots: [lunch, dinner]
  serving: 1 stick
  picture: korean-blood-sausage
  recipe: {sticky-rice: 85, pork-liver: 12, peanut: 7, soy-sauce: 6, sugar: 3}

sausage-in-rice-sausage:
  names: [Sausage in sticky rice, もち米ホットドッグ/もちごめほっとどっぐ, 찹쌀 소시지 핫도그, 大肠包小肠, 大腸包小腸, Xúc xích kẹp xôi]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  picture: hot-dog
  recipe: {sticky-rice: 125, sausage-fresh: 65, sugar: 5, lard: 5, mustard-greens-pickled: 15, soy-sauce: 6}

pepper-bun:
  names: [Pepper pork bun, 胡椒餅/こしょうもち, 후자오빙, 胡椒饼, 胡椒餅, Bánh nướng nhân thịt tiêu]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 160
  picture: shaobing
  recipe: {flour: 58, water: 30, ground-pork: 65, scallion: 20, lard: 7, soy-sauce: 7, sesame: 2}
