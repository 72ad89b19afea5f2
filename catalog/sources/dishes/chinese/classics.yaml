mapo-tofu:
  names: [Mapo tofu, 麻婆豆腐/マーボー豆腐/まーぼーどうふ, 마파두부, 麻婆豆腐, 麻婆豆腐, Đậu phụ Tứ Xuyên/đậu hũ Tứ Xuyên]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {tofu: 150, ground-pork: 40, leek: 12, garlic: 3, doubanjiang: 7, sweet-bean-sauce: 5, soy-sauce: 6, oil: 6, chili-oil: 2, starch: 3, chinese-stock: 45}

mapo-tofu-set:
  names: [Mapo tofu with rice, 麻婆豆腐定食, 마파두부 정식, 麻婆豆腐套餐, 麻婆豆腐套餐, Cơm đậu phụ Tứ Xuyên]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {mapo-tofu: 1, rice: 1}

fried-rice:
  names: [Fried rice/egg fried rice, チャーハン/炒飯/焼き飯, 볶음밥/계란 볶음밥, 蛋炒饭/炒饭, 蛋炒飯/炒飯, Cơm chiên trứng/cơm chiên/cơm rang]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 310
  recipe: {rice: 220, egg: 50, char-siu: 20, scallion: 12, green-pea: 8, oil: 13, soy-sauce: 6, salt: 1.2}

tomato-egg-stir-fry:
  names: [Tomato and egg stir-fry, トマトと卵の炒め物/とまたま, 토마토 달걀 볶음, 番茄炒蛋/西红柿炒鸡蛋, 番茄炒蛋, Trứng xào cà chua]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 225
  recipe: {tomato: 150, egg: 85, oil: 9, sugar: 3, salt: 1.2, scallion: 4}

tomato-egg-set:
  names: [Tomato and egg with rice, トマト卵炒め定食, 토마토 달걀 볶음 정식, 番茄炒蛋套餐, 番茄炒蛋套餐, Cơm trứng xào cà chua]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {tomato-egg-stir-fry: 1, rice: 1}

shrimp-broccoli-stir-fry:
  names: [Shrimp and broccoli stir-fry, えびとブロッコリーの炒め物/えびぶろっこりー, 새우 브로콜리 볶음, 西兰花炒虾仁, 花椰菜炒蝦仁, Tôm xào bông cải]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {shrimp: 90, broccoli: 110, shiitake: 15, garlic: 4, oil: 8, starch: 3, salt: 1.2}

xiaolongbao:
  names: [Soup dumplings/xiaolongbao, 小籠包/しょうろんぽう, 샤오룽바오/소룡포, 小笼包/小笼汤包, 小籠包/小籠湯包, Tiểu long bao]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 6 piece
  recipe: {flour: 42, water: 22, ground-pork: 75, lard: 4, chinese-stock: 36, gelatin: 1, scallion: 5, ginger: 3, soy-sauce: 7, sesame-oil: 2}

beef-noodle-soup:
  names: [Beef noodle soup, 牛肉麺/にゅうろうめん/ぎゅうにくめん, 우육면, 红烧牛肉面/牛肉面, 紅燒牛肉麵/牛肉麵, Mì bò Đài Loan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 210, beef: 95, bok-choy: 45, carrot: 20, scallion: 6, beef-stock: 300, soy-sauce: 16, doubanjiang: 5, sugar: 3, oil: 4}

century-egg-congee:
  names: [Pork and century egg congee/congee, ピータン粥/ぴーたんがゆ/中華粥, 피단 돼지고기 죽, 皮蛋瘦肉粥, 皮蛋瘦肉粥, Cháo thịt trứng bắc thảo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-porridge: 300, chicken-stock: 50, pork-lean: 35, century-egg: 30, scallion: 4, ginger: 3, salt: 1.2, sesame-oil: 1}

pork-bun:
  names: [Steamed pork bun/baozi/bao, 肉まん/にくまん/豚まん/中華まん, 고기 찐빵/왕만두, 鲜肉包/肉包子/包子, 鮮肉包/肉包/包子, Bánh bao nhân thịt/bánh bao]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {flour: 40, water: 22, sugar: 3, ground-pork: 28, scallion: 6, soy-sauce: 5, sesame-oil: 2}

pork-bun-set:
  names: [Pork buns and soy milk, 肉まんと豆乳, 고기 찐빵과 두유, 包子配豆浆, 肉包配豆漿, Bánh bao và sữa đậu nành]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {pork-bun: 2, soy-milk: 1}
