beef-pho:
  names: [Beef pho/pho/pho bo, 牛肉のフォー/フォー, 소고기 쌀국수/쌀국수, 越南牛肉河粉/越南河粉, 越南牛肉河粉/越南河粉, Phở bò/phở/phở tái]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 200, beef-round: 50, beef-rib: 20, beef-stock: 350, bean-sprouts: 30, onion: 15, scallion: 6, cilantro: 3, basil: 2, fish-sauce: 10, sugar: 3, lime-juice: 4}

banh-mi:
  names: [Banh mi/Vietnamese sandwich, バインミー, 반미/반미 샌드위치, 越南法棍三明治, 越南法國麵包, Bánh mì thịt/bánh mì/bánh mỳ]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {baguette: 85, pork-roll: 30, char-siu: 25, liver-pate: 15, mayonnaise: 7, cucumber: 20, carrot: 15, daikon: 15, cilantro: 3, sweet-vinegar: 6}

com-tam:
  names: [Broken rice with pork chop/com tam, コムタム, 껌땀, 越南猪排碎米饭, 越式豬排碎米飯, Cơm tấm sườn/cơm tấm/cơm sườn]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 190, pork-loin: 85, cucumber: 25, tomato: 25, scallion: 5, oil: 4, sugar: 4, garlic: 2, nuoc-cham: 30, fish-sauce: 4}

bun-cha:
  names: [Bun cha/grilled pork with vermicelli, ブンチャー, 분짜, 越南烤肉米线, 越式烤肉米線, Bún chả/bún chả Hà Nội]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  recipe: {rice-vermicelli: 200, ground-pork: 55, pork-belly: 40, nuoc-cham: 100, green-papaya: 20, carrot: 10, leaf-lettuce: 30, shiso: 3, garlic: 3, sugar: 3}

fresh-spring-rolls:
  names: [Fresh spring rolls/summer rolls/goi cuon, 生春巻き/なまはるまき, 월남쌈/고이꾸온, 越南鲜虾春卷, 越南生春捲, Gỏi cuốn/nem cuốn]
  category: side
  slots: [lunch, dinner, snack]
  serving: 3 roll
  recipe: {rice-paper: 24, rice-vermicelli: 55, shrimp-boiled: 36, pork: 25, leaf-lettuce: 25, garlic-chives: 5, water: 15, nuoc-cham: 25}

chicken-sticky-rice:
  names: [Sticky rice with chicken/xoi ga, 鶏おこわ（ソイガー）/ソイガー, 닭고기 찹쌀밥, 越南鸡肉糯米饭, 越式雞肉糯米飯, Xôi gà]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {sticky-rice: 160, chicken: 55, onion: 10, scallion: 4, oil: 4, fish-sauce: 5}

grilled-pork-skewers:
  names: [Grilled pork skewers, 豚の串焼き/ぶたくし, 돼지고기 꼬치, 烤猪肉串, 烤豬肉串, Thịt xiên nướng]
  category: side
  slots: [dinner, snack]
  serving: 3 skewer
  servedGrams: 100
  recipe: {pork-shoulder: 105, fish-sauce: 6, honey: 7, garlic: 3, oil: 2, sesame: 1}

vietnamese-iced-coffee:
  names: [Vietnamese iced coffee, ベトナムコーヒー, 베트남 연유 커피, 越南冰咖啡, 越南冰咖啡, Cà phê sữa đá/cà phê sữa/nâu đá]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  recipe: {coffee: 80, condensed-milk: 35, water: 90}
