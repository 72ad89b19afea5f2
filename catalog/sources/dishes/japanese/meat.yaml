ginger-pork:
  names: [Ginger pork/shogayaki/pork shogayaki, 豚の生姜焼き/生姜焼き/しょうがやき/しょうが焼き/豚肉の生姜焼き, 돼지고기 생강구이/쇼가야키, 生姜烧肉/姜汁猪肉, 薑汁燒肉/薑燒豬肉, Thịt heo xào gừng/thịt lợn xào gừng/shogayaki]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 175
  recipe: {pork-loin: 100, onion: 30, ginger: 6, soy-sauce: 13, mirin: 11, oil: 4, cabbage: 45}

teriyaki-chicken:
  names: [Teriyaki chicken/chicken teriyaki/teriyaki, 鶏の照り焼き/照り焼きチキン/とりのてりやき/てりやきちきん, 데리야키 치킨/닭 데리야키, 照烧鸡腿/照烧鸡, 照燒雞腿/照燒雞, Gà sốt teriyaki/gà teriyaki]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 140
  recipe: {chicken-thigh: 130, soy-sauce: 13, mirin: 13, sugar: 3, oil: 2, lettuce: 20}

chicken-nanban:
  names: [Chicken nanban/fried chicken with tartar sauce, チキン南蛮/チキンなんばん, 치킨 난반, 南蛮炸鸡/南蛮鸡, 南蠻炸雞/南蠻雞, Gà chiên nanban]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 220
  recipe: {chicken-thigh: 120, flour: 8, egg: 12, oil: 10, sweet-vinegar: 20, soy-sauce: 9, mayonnaise: 20, egg-boiled: 15, onion: 8, cabbage: 35}

chicken-katsu:
  names: [Chicken katsu/chicken cutlet, チキンカツ/ささみカツ, 치킨가스/치킨까스/치킨카츠, 日式炸鸡排, 日式炸雞排, Gà chiên xù katsu/gà katsu]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 190
  recipe: {chicken-breast-with-skin: 110, flour: 6, egg: 10, breadcrumbs: 13, oil: 15, cabbage: 45, tonkatsu-sauce: 15}
  picture: tonkatsu

hire-katsu:
  names: [Pork fillet cutlet/hire katsu, ヒレカツ/ヘレカツ, 안심 돈가스/히레카츠/히레가스, 炸里脊猪排, 炸腰內豬排/腰內豬排, Thăn heo chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {pork-fillet-cutlet: 90, cabbage: 45, tonkatsu-sauce: 15}
  picture: tonkatsu

nikujaga:
  names: [Nikujaga/meat and potato stew, 肉じゃが/にくじゃが, 니쿠자가/고기 감자조림, 日式土豆炖肉, 日式馬鈴薯燉肉/馬鈴薯燉肉, Thịt hầm khoai tây kiểu Nhật/nikujaga]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 270
  recipe: {potato: 110, beef: 55, onion: 50, carrot: 25, shirataki: 20, snow-pea: 5, soy-sauce: 15, mirin: 9, sugar: 5, oil: 3, dashi: 40}

yasai-itame:
  names: [Pork and vegetable stir-fry/yasai itame/stir-fry, 野菜炒め/やさいいため/肉野菜炒め/にくやさいいため/もやし炒め, 돼지고기 채소볶음/야채볶음, 日式肉片炒蔬菜, 日式肉片炒蔬菜, Rau xào thịt kiểu Nhật]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 230
  recipe: {pork-belly: 40, cabbage: 90, bean-sprouts: 70, carrot: 20, bell-pepper: 20, onion: 20, oil: 7, soy-sauce: 7, salt: 1}

liver-chive-stir-fry:
  names: [Liver and chive stir-fry/rebanira, レバニラ炒め/レバニラ/ニラレバ/ればにらいため, 간 부추볶음/레바니라, 韭菜炒猪肝, 韭菜炒豬肝, Gan xào hẹ]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 200
  recipe: {pork-liver: 85, garlic-chives: 35, bean-sprouts: 90, starch: 6, oil: 11, soy-sauce: 10, oyster-sauce: 6, garlic: 2}

pork-shabu-salad:
  names: [Cold pork shabu salad/rei shabu, 豚しゃぶサラダ/冷しゃぶ/れいしゃぶ/ぶたしゃぶさらだ/冷しゃぶサラダ, 돼지고기 냉샤브 샐러드/냉샤브, 冷涮猪肉沙拉, 冷涮豬肉沙拉, Salad thịt heo chần]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 210
  recipe: {pork-loin: 85, lettuce: 45, cucumber: 25, tomato: 40, onion: 10, sesame-dressing: 20}

goya-champuru:
  names: [Goya champuru/Okinawan bitter melon stir-fry, ゴーヤチャンプルー/ゴーヤーチャンプルー/チャンプルー, 고야 참푸루/여주 볶음, 冲绳炒苦瓜, 沖繩炒苦瓜, Khổ qua xào kiểu Okinawa/mướp đắng xào đậu phụ]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 215
  recipe: {bitter-melon: 75, tofu: 80, pork-belly: 35, egg: 40, oil: 6, soy-sauce: 7, salt: 0.7, bonito-flakes: 1}

chikuzenni:
  names: [Chikuzenni/simmered chicken and root vegetables/nimono, 筑前煮/ちくぜんに/煮物/にもの/がめ煮/煮しめ, 지쿠젠니/닭고기 뿌리채소 조림, 筑前煮/日式鸡肉炖根菜, 筑前煮/日式雞肉燉根莖, Gà kho rau củ kiểu Nhật]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  servedGrams: 175
  recipe: {chicken-thigh: 45, lotus-root: 25, burdock: 22, carrot: 25, konjac: 22, shiitake: 14, snow-pea: 5, soy-sauce: 11, mirin: 7, sugar: 3, oil: 3, dashi: 30}

kakuni:
  names: [Kakuni/Japanese braised pork belly, 豚の角煮/角煮/かくに/ぶたのかくに/ラフテー, 가쿠니/일본식 삼겹살 조림, 日式角煮/角煮, 日式角煮/角煮, Thịt ba chỉ kho kiểu Nhật/kakuni]
  category: side
  slots: [lunch, dinner]
  serving: 3 chunk
  servedGrams: 135
  recipe: {pork-belly: 100, egg-boiled: 25, soy-sauce: 13, sugar: 6, cooking-wine: 10, ginger: 3}

yakiniku:
  names: [Yakiniku/Japanese barbecue, 焼肉/焼き肉/やきにく/カルビ, 야키니쿠, 日式烤肉, 日式燒肉/燒肉, Thịt nướng yakiniku]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 190
  picture: barbecue
  recipe: {beef-rib: 80, beef-skirt: 70, onion: 30, bell-pepper: 20, shiitake: 15, yakiniku-sauce: 25}

grilled-beef-tongue:
  names: [Grilled beef tongue/gyutan, 牛タン/ぎゅうたん/タン塩, 우설구이, 烤牛舌, 烤牛舌, Lưỡi bò nướng]
  category: side
  slots: [lunch, dinner]
  serving: 6 slice
  servedGrams: 70
  picture: barbecue
  recipe: {beef-tongue: 80, leek: 8, lemon-juice: 3, salt: 0.8}
