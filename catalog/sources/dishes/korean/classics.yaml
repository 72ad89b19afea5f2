bibimbap:
  names: [Bibimbap, ビビンバ/ピビンパ, 비빔밥, 韩式拌饭/拌饭, 韓式拌飯/拌飯, Cơm trộn Hàn Quốc/cơm trộn]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, beef-round: 35, egg: 50, soybean-sprouts: 35, spinach: 35, carrot: 20, cucumber: 20, shiitake: 15, kimchi: 20, gochujang: 20, soy-sauce: 5, sesame-oil: 5, oil: 2}

kimchi-stew:
  names: [Kimchi stew/kimchi jjigae, キムチチゲ/チゲ, 김치찌개, 泡菜汤/辛奇汤, 韓式泡菜鍋/泡菜鍋, Canh kim chi]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {kimchi: 110, pork-shoulder: 50, tofu: 60, onion: 20, leek: 10, garlic: 4, chili-powder: 2, sesame-oil: 3, anchovy-stock: 140}

kimchi-stew-set:
  names: [Kimchi stew with rice, キムチチゲ定食, 김치찌개 백반, 泡菜汤套餐, 泡菜鍋套餐, Cơm canh kim chi]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {kimchi-stew: 1, rice: 1}

bulgogi:
  names: [Bulgogi/Korean marinated beef, プルコギ, 불고기/소불고기, 韩式烤牛肉, 韓式銅盤烤肉, Bò xào bulgogi]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 195
  recipe: {beef: 110, onion: 40, carrot: 12, leek: 12, pear: 15, soy-sauce: 15, sugar: 7, garlic: 4, sesame-oil: 3, sesame: 1}

bulgogi-set:
  names: [Bulgogi with rice, プルコギ定食, 불고기 백반, 韩式烤牛肉套餐, 韓式烤肉套餐, Cơm bò bulgogi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {bulgogi: 1, rice: 1, kimchi: 1}

gimbap:
  names: [Gimbap/kimbap, キンパ/韓国のり巻き, 김밥, 紫菜包饭, 韓式飯捲, Cơm cuộn Hàn Quốc/kimbap]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 long-roll
  pieceCount: 10
  recipe: {rice: 160, egg: 25, ham: 15, pickled-radish: 15, carrot: 15, spinach: 20, nori: 3, sesame-oil: 5, sesame: 1, salt: 0.8}

tteokbokki:
  names: [Tteokbokki/spicy rice cakes/topokki, トッポッキ/トッポギ, 떡볶이, 辣炒年糕, 辣炒年糕, Bánh gạo cay/tokbokki]
  category: meal
  slots: [lunch, dinner, snack]
  serving: 1 plate
  recipe: {rice-cake: 140, eomuk: 35, egg-boiled: 25, leek: 15, gochujang: 25, sugar: 7, soy-sauce: 4, anchovy-stock: 70}

seaweed-soup:
  names: [Seaweed soup/miyeokguk, わかめスープ, 미역국/소고기 미역국, 韩式海带汤, 韓式海帶芽湯, Canh rong biển]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {wakame: 45, beef-round: 25, sesame-oil: 3, light-soy-sauce: 7, garlic: 2, water: 240}

seaweed-soup-set:
  names: [Seaweed soup with rice and egg, わかめスープ定食, 미역국 백반, 海带汤套餐, 海帶芽湯套餐, Cơm canh rong biển]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {seaweed-soup: 1, rice: 1, fried-egg: 1, kimchi: 1}

kimchi:
  names: [Kimchi, キムチ/白菜キムチ, 배추김치/김치, 韩式泡菜/泡菜/辛奇/辣白菜, 韓式泡菜/泡菜, Kim chi]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {kimchi: 40}
