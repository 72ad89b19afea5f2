yangzhou-fried-rice:
  names: [Yangzhou fried rice/special fried rice, 五目チャーハン/ごもくちゃーはん, 양저우 볶음밥, 扬州炒饭/什锦炒饭, 揚州炒飯/什錦炒飯, Cơm chiên Dương Châu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  includes: {fried-rice: 1}
  recipe: {shrimp: 25, ham: 12, carrot: 10}
  picture: fried-rice

shrimp-fried-rice:
  names: [Shrimp fried rice/prawn fried rice, えびチャーハン/海老炒飯, 새우볶음밥, 虾仁炒饭, 蝦仁炒飯/蝦仁蛋炒飯, Cơm chiên tôm]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 320
  recipe: {rice: 220, egg: 50, shrimp: 50, scallion: 10, oil: 13, soy-sauce: 4, salt: 1.4}

lu-rou-fan:
  names: [Braised pork rice/lu rou fan, ルーローハン/魯肉飯, 루러우판, 卤肉饭/肉燥饭, 滷肉飯/魯肉飯/肉燥飯, Cơm thịt kho Đài Loan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 180, pork-belly: 50, onion: 8, soy-sauce: 11, sugar: 4, pickled-radish: 10, water: 15}

turkey-rice:
  names: [Chiayi turkey rice/shredded chicken rice, ジーローハン/鶏肉飯, 지러우판, 嘉义火鸡肉饭, 雞肉飯/火雞肉飯, Cơm gà tây Gia Nghĩa]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 180, turkey: 55, lard: 7, onion: 5, soy-sauce: 8, pickled-radish: 10}

pork-chop-bento:
  names: [Taiwanese pork chop rice/pork chop bento, パイコー飯/パイコーハン/排骨飯, 파이구판/대만식 돼지갈비 덮밥, 排骨饭/大排饭/盒饭, 排骨便當/排骨飯/台鐵便當, Cơm sườn Đài Loan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  servedGrams: 480
  recipe: {rice: 230, pork-loin: 105, sweet-potato-starch: 10, egg-boiled: 25, cabbage: 55, bok-choy: 45, soy-sauce: 14, sugar: 4, oil: 15}

chicken-leg-bento:
  names: [Taiwanese chicken leg rice/chicken leg bento, 台湾鶏もも弁当/ジートゥイファン, 대만식 닭다리 도시락, 鸡腿饭/鸡腿盒饭, 雞腿便當/雞腿飯, Cơm đùi gà Đài Loan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  servedGrams: 500
  recipe: {rice: 230, chicken-thigh: 145, egg-boiled: 25, cabbage: 55, broccoli: 40, soy-sauce: 15, sugar: 5, oil: 9}

char-siu-rice:
  names: [Char siu rice/barbecue pork rice, 叉焼飯/チャーシューハン, 홍콩식 차슈 덮밥/차슈판, 叉烧饭/烧腊饭, 叉燒飯/燒臘飯/燒臘便當, Cơm xá xíu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice: 220, pork-shoulder: 105, bok-choy: 50, honey: 10, soy-sauce: 13, sweet-bean-sauce: 5}

roast-duck-rice:
  names: [Roast duck rice, ローストダックご飯/ろーすとだっくらいす, 오리구이 덮밥, 烧鸭饭/烤鸭饭/烧鹅饭, 燒鴨飯/鴨肉飯, Cơm vịt quay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice: 220, duck: 85, duck-skinless: 35, bok-choy: 50, soy-sauce: 12, honey: 6}

claypot-rice:
  names: [Claypot rice/bo zai fan, ボウジャイファン/煲仔飯, 뽀짜이판/홍콩식 솥밥, 腊味煲仔饭/煲仔饭, 臘味煲仔飯/煲仔飯, Cơm niêu lạp xưởng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {rice: 250, salami: 40, pork-belly: 20, bok-choy: 45, soy-sauce: 10, sugar: 6, oil: 6}

you-fan:
  names: [Taiwanese sticky oil rice/you fan, 台湾おこわ/たいわんおこわ/中華おこわ, 대만식 찹쌀밥, 台式油饭, 油飯/米糕, Xôi mặn Đài Loan]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: takikomi-rice
  recipe: {sticky-rice: 160, pork: 25, shiitake: 12, shrimp-dried: 3, soy-sauce: 8, sesame-oil: 6}
