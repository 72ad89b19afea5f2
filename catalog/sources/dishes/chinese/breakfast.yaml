youtiao:
  names: [Fried dough stick/youtiao/Chinese cruller, 油条/ヨウティヤオ/中華揚げパン, 유탸오/요우티아오, 油条/油炸鬼/果子, 油條/油炸粿, Quẩy/giò cháo quẩy/dầu cháo quẩy]
  category: side
  slots: [breakfast]
  serving: 1 stick
  servedGrams: 70
  recipe: {flour: 42, water: 22, oil: 14, salt: 0.8, baking-powder: 1}

youtiao-set:
  names: [Youtiao and soy milk, 油条と豆乳, 유탸오와 두유, 豆浆油条, 豆漿配油條, Quẩy và sữa đậu nành]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {youtiao: 1, soy-milk: 1}
  picture: youtiao

jianbing:
  names: [Jianbing/Chinese breakfast crepe, ジェンビン/煎餅果子/中華クレープ, 젠빙/지엔빙, 煎饼果子/煎饼/杂粮煎饼/煎饼馃子, 煎餅果子/雜糧煎餅, Bánh kếp Trung Hoa]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  servedGrams: 200
  recipe: {flour: 48, mung-bean-dry: 15, water: 60, egg: 50, lettuce: 15, scallion: 5, sweet-bean-sauce: 10, oil: 11}

danbing:
  names: [Taiwanese egg crepe/danbing/dan bing, ダンピン/蛋餅, 단빙/대만식 계란 전병, 台式蛋饼/蛋饼/鸡蛋饼, 蛋餅/原味蛋餅, Bánh trứng cuộn Đài Loan]
  category: side
  slots: [breakfast]
  serving: 1 serving
  servedGrams: 120
  recipe: {flour: 30, tapioca-starch: 5, water: 30, egg: 50, scallion: 5, oil: 7, soy-sauce: 5}

cheese-danbing:
  names: [Cheese egg crepe/cheese danbing, チーズダンピン, 치즈 단빙, 芝士蛋饼, 起司蛋餅, Bánh trứng cuộn phô mai]
  category: meal
  slots: [breakfast]
  serving: 1 serving
  includes: {danbing: 1}
  recipe: {cheese: 20}
  picture: danbing

tuna-danbing:
  names: [Tuna egg crepe/tuna danbing, ツナダンピン, 참치 단빙, 金枪鱼蛋饼, 鮪魚蛋餅, Bánh trứng cuộn cá ngừ]
  category: meal
  slots: [breakfast]
  serving: 1 serving
  includes: {danbing: 1}
  recipe: {canned-tuna: 30, mayonnaise: 4}
  picture: danbing

danbing-set:
  names: [Egg crepe and soy milk, ダンピンと豆乳, 단빙과 두유, 蛋饼配豆浆, 蛋餅配豆漿, Bánh trứng cuộn và sữa đậu nành]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {danbing: 1, soy-milk: 1}
  picture: danbing

fantuan:
  names: [Sticky rice roll/fantuan/cifantuan, ファントワン/台湾おにぎり, 판퇀/대만식 주먹밥, 粢饭团/粢饭/糯米饭团, 台式飯糰/傳統飯糰/飯糰, Xôi cuộn Đài Loan]
  category: meal
  slots: [breakfast]
  serving: 1 piece
  recipe: {sticky-rice: 160, pork-lean: 20, sugar: 3, pickled-radish: 12, mustard-greens-pickled: 12, oil: 2}
  includes: {youtiao: 0.35}

shaobing:
  names: [Sesame flatbread/shaobing, シャオビン/焼餅, 사오빙, 烧饼/芝麻烧饼/大饼, 燒餅, Bánh nướng mè Trung Hoa]
  category: side
  slots: [breakfast]
  serving: 1 piece
  servedGrams: 80
  recipe: {flour: 48, water: 26, oil: 8, sesame: 3, salt: 0.7}

shaobing-youtiao:
  names: [Flatbread with youtiao, シャオビンと油条/焼餅と油条, 사오빙과 유탸오, 大饼油条/烧饼油条, 燒餅油條, Bánh nướng mè kẹp quẩy]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {shaobing: 1, youtiao: 1}

scallion-pancake:
  names: [Scallion pancake/cong you bing, 葱油餅/ツォンヨゥピン/ねぎ餅, 총유빙/중국식 파전병, 葱油饼, 蔥油餅, Bánh hành chiên]
  category: side
  slots: [breakfast, snack]
  serving: 1 sheet
  servedGrams: 105
  recipe: {flour: 55, water: 34, scallion: 14, oil: 12, salt: 1}

shouzhuabing:
  names: [Flaky pancake with egg/shou zhua bing, ジュアビン/葱抓餅, 총좌빙/서우좌빙, 手抓饼/鸡蛋灌饼, 蔥抓餅/蔥抓餅加蛋/抓餅, Bánh kếp ngàn lớp trứng]
  category: meal
  slots: [breakfast]
  serving: 1 sheet
  includes: {scallion-pancake: 1}
  recipe: {egg-fried: 48, chili-sauce: 8}
  picture: scallion-pancake

tea-egg:
  names: [Tea egg/marbled egg, 茶葉蛋/チャーイエダン, 차예단/찻잎 달걀, 茶叶蛋/卤蛋, 茶葉蛋/滷蛋, Trứng trà]
  category: side
  slots: [breakfast, snack]
  serving: 1 egg
  recipe: {egg-boiled: 50, soy-sauce: 3, sugar: 0.5}

mantou:
  names: [Steamed bun/mantou, マントウ/中華蒸しパン, 만터우/꽃빵, 馒头/白馒头/花卷, 饅頭/白饅頭/花捲, Màn thầu/bánh bao không nhân]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 piece
  isStaple: true
  recipe: {flour: 62, water: 34, sugar: 3, yeast: 0.6}

millet-congee:
  names: [Millet congee/millet porridge, 粟粥/あわがゆ, 좁쌀죽, 小米粥/小米稀饭, 小米粥, Cháo kê]
  category: side
  slots: [breakfast, dinner]
  serving: 1 bowl
  recipe: {millet-dry: 32, jujube: 4, water: 270}

millet-congee-set:
  names: [Millet congee with bun and egg, 粟粥と肉まん, 좁쌀죽과 찐빵, 小米粥配包子, 小米粥配包子, Cháo kê và bánh bao]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {millet-congee: 1, pork-bun: 1, tea-egg: 1}
  picture: millet-congee

eight-treasure-congee:
  names: [Eight treasure congee/babao zhou, 八宝粥/はっぽうがゆ, 팔보죽, 八宝粥/腊八粥/杂粮粥, 八寶粥/臘八粥, Cháo bát bảo]
  category: side
  slots: [breakfast, snack]
  serving: 1 bowl
  recipe: {sticky-rice-raw: 25, red-bean: 25, peanut: 5, lotus-seed: 10, jujube: 6, sugar: 12, water: 240}

savory-soy-milk:
  names: [Savory soy milk soup/xian doujiang/salty soy milk, 鹹豆漿/シェントウジャン, 셴더우장, 咸豆浆/咸浆, 鹹豆漿, Sữa đậu nành mặn]
  category: side
  slots: [breakfast]
  serving: 1 bowl
  recipe: {soy-milk: 280, zha-cai: 8, sakura-shrimp: 1, scallion: 4, black-vinegar: 6, soy-sauce: 5, chili-oil: 1}
  includes: {youtiao: 0.25}

savory-tofu-pudding:
  names: [Savory tofu pudding/doufunao, 豆腐脳/トウフナオ, 더우푸나오/중국식 순두부, 豆腐脑/咸豆花/豆腐花, 鹹豆花/豆腐腦, Tào phớ mặn]
  category: side
  slots: [breakfast]
  serving: 1 bowl
  recipe: {silken-tofu: 200, chicken-stock: 90, wood-ear: 8, zha-cai: 6, soy-sauce: 9, starch: 3, chili-oil: 2, cilantro: 2}

radish-cake:
  names: [Pan-fried radish cake/turnip cake/lo bak go, 大根餅/だいこんもち, 중국식 무떡/로박고, 萝卜糕, 蘿蔔糕/菜頭粿, Bánh củ cải chiên]
  category: side
  slots: [breakfast, lunch]
  serving: 3 slice
  servedGrams: 160
  recipe: {daikon: 80, rice-flour: 38, water: 50, shrimp-dried: 2, oil: 8, salt: 1.3}

radish-cake-set:
  names: [Radish cake with egg, 大根餅と目玉焼き, 무떡과 계란 프라이, 萝卜糕加蛋, 蘿蔔糕加蛋, Bánh củ cải và trứng]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {radish-cake: 1, fried-egg: 1}
  picture: radish-cake
