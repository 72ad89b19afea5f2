beef-tacos:
  names: [Beef tacos/tacos/taco/crunchy tacos, タコス/ビーフタコス, 비프 타코/타코, 牛肉塔可/塔可, 牛肉塔可/塔可餅, Taco bò/taco]
  category: meal
  slots: [lunch, dinner]
  serving: 3 piece
  servedGrams: 250
  recipe: {corn-tortilla: 66, oil: 7, ground-beef: 95, cheddar: 21, lettuce: 35, salsa: 55, salt: 1}

chicken-tacos:
  names: [Chicken tacos/chicken taco/street tacos/soft tacos, チキンタコス, 치킨 타코, 鸡肉塔可, 雞肉塔可, Taco gà]
  category: meal
  slots: [lunch, dinner]
  serving: 3 piece
  servedGrams: 260
  recipe: {corn-tortilla: 80, chicken-thigh-skinless: 145, oil: 7, onion: 18, red-cabbage: 20, salsa: 35, cilantro: 3, salt: 1.2}

pork-tacos:
  names: [Pork tacos/tacos al pastor/carnitas tacos/al pastor, ポークタコス/カルニタス, 돼지고기 타코/까르니따스, 猪肉塔可, 豬肉塔可, Taco thịt heo]
  category: meal
  slots: [lunch, dinner]
  serving: 3 piece
  servedGrams: 240
  picture: chicken-tacos
  recipe: {corn-tortilla: 80, pork-shoulder: 135, onion: 20, salsa: 40, cilantro: 3, oil: 3, salt: 1.2}

fish-tacos:
  names: [Fish tacos/fish taco/Baja tacos, フィッシュタコス, 피시 타코, 鱼肉塔可, 鮮魚塔可, Taco cá]
  category: meal
  slots: [lunch, dinner]
  serving: 3 piece
  servedGrams: 280
  picture: chicken-tacos
  recipe: {corn-tortilla: 80, cod: 120, flour: 12, oil: 10, red-cabbage: 40, salsa: 30, mayonnaise: 14, salt: 1}

burrito:
  names: [Beef burrito/burrito/steak burrito, ビーフブリトー/ブリトー, 비프 부리토/부리토/부리또, 墨西哥牛肉卷饼/墨西哥卷饼, 墨西哥牛肉捲餅/墨西哥捲餅, Burrito bò/burrito]
  category: meal
  slots: [lunch, dinner]
  serving: 1 roll
  servedGrams: 370
  recipe: {tortilla: 95, beef-round: 95, rice-long-grain-raw: 30, water: 45, kidney-bean: 50, cheddar: 20, salsa: 35, sour-cream: 15, lettuce: 10, oil: 5, salt: 1.2}

chicken-burrito:
  names: [Chicken burrito, チキンブリトー, 치킨 부리토/치킨 부리또, 墨西哥鸡肉卷饼, 墨西哥雞肉捲餅, Burrito gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 roll
  servedGrams: 370
  picture: burrito
  recipe: {tortilla: 95, chicken-thigh-skinless: 100, rice-long-grain-raw: 30, water: 45, kidney-bean: 50, cheddar: 20, salsa: 35, sour-cream: 15, lettuce: 10, oil: 4, salt: 1.2}

bean-burrito:
  names: [Bean and cheese burrito/bean burrito/veggie burrito, ビーンズブリトー, 콩 부리토, 墨西哥豆泥卷饼, 墨西哥豆泥捲餅, Burrito đậu phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 roll
  picture: burrito
  recipe: {tortilla: 70, kidney-bean: 95, cheddar: 22, salsa: 35, oil: 4, salt: 0.8}

burrito-bowl:
  names: [Chicken burrito bowl/burrito bowl/Chipotle bowl/taco salad, ブリトーボウル, 부리토 볼/부리또볼, 墨西哥鸡肉饭, 墨西哥雞肉飯, Cơm gà kiểu Mexico/burrito bowl]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 430
  recipe: {rice-long-grain-raw: 44, water: 66, chicken-thigh-skinless: 115, kidney-bean: 55, corn: 30, salsa: 60, avocado: 30, romaine: 40, sour-cream: 18, oil: 3, salt: 1.5}

quesadilla:
  names: [Chicken quesadilla/quesadilla, チキンケサディーヤ/ケサディーヤ, 치킨 케사디야/퀘사디아, 墨西哥鸡肉芝士饼, 墨西哥雞肉起司烤餅, Quesadilla gà/quesadilla]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 200
  recipe: {tortilla: 72, chicken-breast: 70, cheddar: 48, salsa: 30, oil: 4, salt: 0.4}

cheese-quesadilla:
  names: [Cheese quesadilla, チーズケサディーヤ, 치즈 케사디야/치즈 퀘사디아, 墨西哥芝士饼, 墨西哥起司烤餅, Quesadilla phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 155
  picture: quesadilla
  recipe: {tortilla: 72, cheddar: 58, salsa: 25, oil: 3}

nachos:
  names: [Nachos/loaded nachos, ナチョス, 나초/나쵸, 芝士玉米片, 起司玉米片/墨西哥玉米脆片, Nachos]
  category: side
  slots: [dinner, snack]
  serving: 1 plate
  servedGrams: 195
  recipe: {corn-tortilla: 70, oil: 12, cheddar: 35, ground-beef: 35, salsa: 50, sour-cream: 20, chili: 6, salt: 0.8}

enchiladas:
  names: [Chicken enchiladas/enchiladas/enchilada, エンチラーダ, 엔칠라다, 墨西哥焗卷饼, 安吉拉捲/墨西哥焗烤捲餅, Enchilada gà]
  category: meal
  slots: [lunch, dinner]
  serving: 3 roll
  servedGrams: 320
  recipe: {corn-tortilla: 80, chicken-breast: 105, tomato-sauce: 110, cheddar: 35, onion: 15, sour-cream: 15, oil: 6, chili-powder: 2, salt: 0.6}

chicken-fajitas:
  names: [Chicken fajitas/fajitas/fajita, チキンファヒータ/ファヒータ, 치킨 파히타/파히타, 墨西哥铁板鸡肉/法士达, 雞肉法士達/法士達, Fajita gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 320
  recipe: {chicken-breast: 145, bell-pepper: 45, red-bell-pepper: 55, onion: 55, tortilla: 70, oil: 11, lime-juice: 5, salt: 1.4}

guacamole-and-chips:
  names: [Chips and guacamole/guacamole/guac/chips and guac, ワカモレとチップス/ワカモレ, 과카몰리와 칩/과카몰리, 牛油果酱配玉米片/牛油果酱, 酪梨醬佐玉米片/酪梨醬, Xốt bơ guacamole với bánh ngô/guacamole]
  category: side
  slots: [dinner, snack]
  serving: 1 serving
  servedGrams: 115
  recipe: {avocado: 65, salsa: 20, corn-tortilla: 40, oil: 6, salt: 0.7}
