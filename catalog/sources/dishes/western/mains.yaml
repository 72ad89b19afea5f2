grilled-chicken-plate:
  names: [Grilled chicken with rice and broccoli/chicken and rice/chicken rice and broccoli, グリルチキンプレート/チキンプレート, 닭가슴살 구이와 밥/닭가슴살 도시락, 鸡胸肉西兰花饭/健身餐/减脂餐, 雞胸肉花椰菜餐/健康餐盒/健身餐, Cơm ức gà bông cải/cơm ức gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {chicken-breast: 160, rice: 140, broccoli: 90, olive-oil: 8, lemon-juice: 4, salt: 1.5}

baked-salmon:
  names: [Baked salmon with asparagus/baked salmon/salmon dinner/roasted salmon/salmon steak, サーモンソテー/サーモンステーキ/鮭のムニエル, 연어 스테이크, 香煎三文鱼配芦笋/煎三文鱼, 香煎鮭魚佐蘆筍/鮭魚排, Cá hồi áp chảo măng tây/cá hồi áp chảo]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 310
  recipe: {salmon-atlantic: 145, asparagus: 80, potato: 120, olive-oil: 7, lemon-juice: 6, salt: 1.5}

meatloaf:
  names: [Meatloaf with mashed potatoes/meatloaf/meat loaf, ミートローフ, 미트로프, 美式烤肉饼配土豆泥/美式肉糕, 美式烤肉餅佐薯泥/美式肉餅, Thịt băm đút lò với khoai nghiền/meatloaf]
  category: meal
  slots: [dinner]
  serving: 1 plate
  servedGrams: 355
  includes: {mashed-potatoes: 0.8}
  recipe: {ground-beef: 120, breadcrumbs: 11, egg: 14, onion: 22, ketchup: 18, green-bean: 65, salt: 1.1}

pork-chop-plate:
  names: [Pork chop with mashed potatoes/pork chop dinner/pork chops, ポークソテー/ポークチョップ/ポークステーキ, 폭찹 스테이크/포크찹, 煎猪排配土豆泥, 香煎豬排佐薯泥, Sườn cốt lết áp chảo với khoai nghiền]
  category: meal
  slots: [dinner]
  serving: 1 plate
  servedGrams: 320
  includes: {mashed-potatoes: 0.8}
  recipe: {pork-loin: 145, green-bean: 70, oil: 3, salt: 1.2}

barbecue-ribs:
  names: [Barbecue ribs/ribs/BBQ ribs/baby back ribs/rib tips, バーベキューリブ/スペアリブ, 바비큐 폭립/폭립, 美式烤肋排/烤肋排, 美式烤豬肋排/豬肋排, Sườn nướng BBQ]
  category: side
  slots: [lunch, dinner]
  serving: 6 chunk
  servedGrams: 205
  recipe: {pork-rib: 205, ketchup: 32, brown-sugar: 9, vinegar: 5, paprika: 1, salt: 1.3}

beef-stew:
  names: [Beef stew/pot roast/beef bourguignon, ビーフシチュー, 비프 스튜, 西式炖牛肉/红酒炖牛肉, 紅酒燉牛肉/西式燉牛肉, Bò hầm kiểu Âu/bò hầm khoai tây]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 390
  recipe: {beef: 120, potato: 95, carrot: 50, onion: 45, green-pea: 12, beef-stock: 150, red-wine: 15, tomato-paste: 10, flour: 7, oil: 4, salt: 2}

southern-fried-chicken:
  names: [Southern fried chicken/fried chicken/KFC, フライドチキン/ケンタッキー/ケンタ/チキン, 미국식 프라이드치킨/KFC, 美式炸鸡/炸鸡/肯德基, 美式炸雞/炸雞/肯德基, Gà rán/gà chiên giòn/KFC]
  category: side
  slots: [lunch, dinner]
  serving: 2 chunk
  servedGrams: 185
  recipe: {chicken-thigh: 190, flour: 24, milk: 15, oil: 10, salt: 2}

buffalo-wings:
  names: [Buffalo wings/hot wings/wings, バッファローウィング/バッファローチキン, 버팔로 윙/핫윙, 布法罗辣鸡翅/辣翅, 水牛城辣雞翅/辣雞翅, Cánh gà sốt Buffalo]
  category: side
  slots: [lunch, dinner]
  serving: 6 chunk
  servedGrams: 190
  recipe: {chicken-wing: 190, oil: 5, butter: 8, hot-sauce: 16, celery: 25, salt: 1.2}

chicken-nuggets:
  names: [Chicken nuggets/nuggets/nugget/McNuggets, チキンナゲット/ナゲット, 치킨 너겟/너겟, 炸鸡块/鸡块/麦乐鸡, 雞塊/麥克雞塊, Gà viên chiên/nugget gà]
  category: side
  slots: [lunch, dinner, snack]
  serving: 6 chunk
  recipe: {chicken-nugget: 100, oil: 4}

chicken-tenders:
  names: [Chicken tenders/chicken strips/chicken fingers/tenders, チキンテンダー/チキンフィンガー, 치킨 텐더, 炸鸡柳/鸡柳, 炸雞柳條/雞柳條, Gà rán không xương]
  category: side
  slots: [lunch, dinner]
  serving: 3 chunk
  servedGrams: 140
  picture: chicken-nuggets
  recipe: {chicken-tender: 125, flour: 24, egg: 8, oil: 17, salt: 1.6}

fish-and-chips:
  names: [Fish and chips/fish fry/battered fish, フィッシュアンドチップス, 피시 앤 칩스, 炸鱼薯条, 炸魚薯條, Cá tẩm bột và khoai tây chiên/fish and chips]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 360
  recipe: {cod: 150, flour: 28, water: 30, oil: 22, french-fries: 130, green-pea: 35, mayonnaise: 14, salt: 1.6}

orange-chicken:
  names: [Orange chicken/sesame chicken/General Tso chicken, オレンジチキン, 오렌지 치킨, 陈皮鸡/左宗棠鸡, 橙汁雞/左宗棠雞, Gà sốt cam]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 185
  picture: sweet-and-sour-pork
  recipe: {chicken-thigh-skinless: 115, cornstarch: 20, flour: 8, egg: 10, oil: 18, orange-juice: 25, sugar: 18, soy-sauce: 10, vinegar: 8}

california-roll:
  names: [California roll/sushi roll, カリフォルニアロール, 캘리포니아롤, 加州卷, 加州捲, Sushi cuộn California]
  category: side
  slots: [lunch, dinner]
  serving: 8 sushi
  picture: futomaki
  recipe: {rice: 120, sushi-vinegar: 12, crab-stick: 35, avocado: 25, cucumber: 18, mayonnaise: 6, nori: 1.5, sesame: 2}
