red-braised-pork:
  names: [Red-braised pork belly/hong shao rou, 紅焼肉/ホンシャオロウ, 홍소육/훙사오러우, 红烧肉, 紅燒肉/焢肉/控肉, Thịt kho kiểu Thượng Hải]
  category: side
  slots: [lunch, dinner]
  serving: 5 chunk
  servedGrams: 120
  recipe: {pork-belly: 115, soy-sauce: 13, sugar: 9, shaoxing-wine: 10, ginger: 2}

dongpo-pork:
  names: [Dongpo pork, トンポーロウ/東坡肉, 동파육, 东坡肉, 東坡肉, Thịt kho Đông Pha]
  category: side
  slots: [lunch, dinner]
  serving: 1 chunk
  servedGrams: 100
  recipe: {pork-belly: 100, soy-sauce: 11, sugar: 8, shaoxing-wine: 15}
  picture: red-braised-pork

red-braised-pork-set:
  names: [Red-braised pork with rice, 紅焼肉定食, 홍소육 정식, 红烧肉套餐/红烧肉盖饭, 焢肉飯/爌肉飯/控肉飯, Cơm thịt kho Thượng Hải]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {red-braised-pork: 0.8, rice: 1, stir-fried-bok-choy: 0.5}
  picture: red-braised-pork

kung-pao-chicken:
  names: [Kung pao chicken/gong bao chicken, 宮保鶏丁/クンパオチキン/鶏肉とピーナッツの炒め物, 궁보계정/쿵파오 치킨, 宫保鸡丁/宫爆鸡丁, 宮保雞丁, Gà Cung Bảo]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 180
  recipe: {chicken-thigh-skinless: 105, peanut: 15, leek: 25, cucumber: 20, chili-dried: 2, soy-sauce: 11, black-vinegar: 6, sugar: 6, starch: 4, oil: 10}

kung-pao-chicken-set:
  names: [Kung pao chicken with rice, 宮保鶏丁定食, 궁보계정 정식, 宫保鸡丁套餐/宫保鸡丁盖饭, 宮保雞丁套餐/宮保雞丁飯, Cơm gà Cung Bảo]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {kung-pao-chicken: 1, rice: 1}
  picture: kung-pao-chicken

yuxiang-pork:
  names: [Shredded pork in garlic sauce/yuxiang rousi, 魚香肉絲/ユーシャンロースー, 어향육사, 鱼香肉丝, 魚香肉絲, Thịt heo xào ngư hương]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 185
  recipe: {pork-leg: 85, bamboo-shoot: 30, wood-ear: 25, carrot: 25, doubanjiang: 8, soy-sauce: 6, black-vinegar: 8, sugar: 8, starch: 4, oil: 12}

yuxiang-pork-set:
  names: [Garlic sauce pork with rice, 魚香肉絲定食, 어향육사 정식, 鱼香肉丝套餐/鱼香肉丝盖饭, 魚香肉絲套餐, Cơm thịt xào ngư hương]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {yuxiang-pork: 1, rice: 1}
  picture: yuxiang-pork

twice-cooked-pork:
  names: [Twice-cooked pork/hui guo rou, 回鍋肉/ホイコーロー, 회과육, 回锅肉, 回鍋肉, Thịt heo xào hai lần]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  recipe: {pork-belly: 80, cabbage: 50, bell-pepper: 25, leek: 25, doubanjiang: 8, sweet-bean-sauce: 7, oil: 5}

pepper-pork:
  names: [Shredded pork with green pepper/pepper steak, 青椒肉絲/チンジャオロース, 고추잡채, 青椒肉丝, 青椒肉絲, Thịt heo xào ớt chuông]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 175
  recipe: {pork-leg: 85, bell-pepper: 70, bamboo-shoot: 25, soy-sauce: 9, oyster-sauce: 5, starch: 3, oil: 10}

pepper-pork-set:
  names: [Green pepper pork with rice, 青椒肉絲定食/チンジャオロース定食, 고추잡채 정식/고추잡채밥, 青椒肉丝套餐/青椒肉丝盖饭, 青椒肉絲套餐, Cơm thịt xào ớt chuông]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {pepper-pork: 1, rice: 1}
  picture: pepper-pork

hunan-pork:
  names: [Hunan pork with chilies/xiao chao rou, 豚肉の青唐辛子炒め/シャオチャオロウ, 후난식 고추 돼지볶음, 小炒肉/辣椒炒肉/农家小炒肉, 湖南小炒肉/小炒肉, Thịt xào ớt Hồ Nam]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 155
  recipe: {pork-belly: 50, pork-leg: 45, shishito: 70, garlic: 5, soy-sauce: 12, oil: 8}
  picture: pepper-pork

sweet-and-sour-pork:
  names: [Sweet and sour pork, 酢豚/すぶた, 구라오러우/광둥식 탕수육, 咕咾肉/糖醋里脊/菠萝咕噜肉, 咕咾肉/糖醋里肌, Thịt heo xào chua ngọt]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 210
  recipe: {pork: 90, starch: 14, bell-pepper: 30, onion: 30, pineapple: 30, ketchup: 15, sugar: 11, vinegar: 11, soy-sauce: 7, oil: 14}

sweet-and-sour-ribs:
  names: [Shanghai sweet and sour ribs/tangcu paigu, スペアリブの甘酢煮/タンツーパイグー, 탕추파이구, 糖醋排骨/糖醋小排, 糖醋排骨, Sườn chua ngọt Thượng Hải]
  category: side
  slots: [lunch, dinner]
  serving: 6 chunk
  servedGrams: 125
  recipe: {pork-rib: 115, sugar: 15, black-vinegar: 14, soy-sauce: 10, oil: 5, sesame: 1}

red-braised-ribs:
  names: [Red-braised pork ribs, スペアリブの醤油煮/ホンシャオパイグー, 훙사오파이구, 红烧排骨/排骨, 紅燒排骨, Sườn kho xì dầu]
  category: side
  slots: [lunch, dinner]
  serving: 6 chunk
  servedGrams: 125
  recipe: {pork-rib: 120, soy-sauce: 13, sugar: 6, shaoxing-wine: 8, oil: 4}
  picture: sweet-and-sour-ribs

lions-head:
  names: [Lion's head meatballs, 獅子頭/シーズートウ/中華肉団子, 스쯔터우/난자완스, 红烧狮子头/狮子头/四喜丸子, 紅燒獅子頭/獅子頭, Thịt viên đầu sư tử]
  category: side
  slots: [lunch, dinner]
  serving: 3 piece
  servedGrams: 200
  recipe: {ground-pork: 120, egg: 12, breadcrumbs: 6, bok-choy: 50, soy-sauce: 13, sugar: 4, starch: 4, oil: 7, water: 20}

huangmen-chicken:
  names: [Braised chicken with mushrooms/huang men ji, 黄燜鶏/ホワンメンジー, 황먼지, 黄焖鸡, 黃燜雞, Gà om nấm Sơn Đông]
  category: side
  slots: [lunch, dinner]
  serving: 1 pot
  servedGrams: 280
  recipe: {chicken: 140, shiitake: 25, potato: 35, bell-pepper: 20, soy-sauce: 15, sugar: 4, oil: 6, water: 70}

huangmen-chicken-set:
  names: [Braised chicken and mushrooms with rice, 黄燜鶏定食, 황먼지 정식, 黄焖鸡米饭, 黃燜雞米飯, Cơm gà om nấm]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {huangmen-chicken: 1, rice: 1}
  picture: huangmen-chicken

three-cup-chicken:
  names: [Three cup chicken/san bei ji, 三杯鶏/サンベイジー, 싼베이지, 三杯鸡, 三杯雞, Gà ba chén]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 155
  recipe: {chicken: 150, basil: 6, garlic: 8, ginger: 6, soy-sauce: 14, cooking-wine: 14, sugar: 6, sesame-oil: 9}

white-cut-chicken:
  names: [White cut chicken/Chinese poached chicken, 白切鶏/パイチエジー, 바이체지/중국식 닭수육, 白斩鸡/白切鸡, 白斬雞/白切雞, Gà luộc Quảng Đông]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 140
  recipe: {chicken: 150, scallion: 6, ginger: 5, oil: 4, salt: 1.2}

peking-duck:
  names: [Peking duck, 北京ダック/ぺきんだっく, 베이징덕/북경오리, 北京烤鸭/烤鸭, 北京烤鴨/烤鴨, Vịt quay Bắc Kinh]
  category: side
  slots: [lunch, dinner]
  serving: 5 roll
  servedGrams: 185
  recipe: {duck: 100, flour: 35, water: 18, cucumber: 25, leek: 12, sweet-bean-sauce: 16}

cumin-lamb-skewers:
  names: [Cumin lamb skewers/chuanr, 羊肉串/ヤンロウチュアン/ラム串, 양꼬치, 羊肉串/烤串/烧烤, 孜然羊肉串/羊肉串, Thịt cừu xiên nướng]
  category: side
  slots: [dinner]
  serving: 5 skewer
  servedGrams: 105
  recipe: {lamb: 135, oil: 3, chili-powder: 1, curry-powder: 1, salt: 1.2}

cola-chicken-wings:
  names: [Cola chicken wings, 手羽のコーラ煮/てばのこーらに, 콜라 닭날개 조림, 可乐鸡翅/红烧鸡翅, 可樂雞翅/滷雞翅, Cánh gà kho cola]
  category: side
  slots: [lunch, dinner]
  serving: 4 piece
  servedGrams: 125
  picture: buffalo-wings
  recipe: {chicken-wing: 120, cola: 90, soy-sauce: 10, ginger: 3, oil: 3}

tomato-beef-brisket:
  names: [Beef brisket with tomato, 牛バラのトマト煮/ぎゅうばらのとまとに, 토마토 소고기찜, 番茄牛腩/西红柿炖牛腩/土豆炖牛肉, 番茄燉牛腩/紅燒牛腩, Nạm bò hầm cà chua]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 270
  picture: beef-stew
  recipe: {beef-rib: 45, beef: 55, tomato: 130, potato: 40, onion: 20, soy-sauce: 10, sugar: 3, oil: 4, water: 40}

braised-chicken-feet:
  names: [Braised chicken feet/chicken feet, もみじの煮込み/もみじのにこみ, 중국식 닭발찜, 凤爪/鸡爪/豉汁凤爪/泡椒凤爪, 鳳爪/雞腳/雞爪/雞腳凍, Chân gà]
  category: side
  slots: [lunch, dinner]
  serving: 4 piece
  picture: buffalo-wings
  recipe: {chicken-wing: 85, soy-sauce: 8, sugar: 4, oil: 3}

soy-braised-beef:
  names: [Soy-braised beef shank, 牛すねの醤油煮/ぎゅうすねのしょうゆに, 오향장육, 酱牛肉/卤牛肉, 滷牛腱/滷牛肉, Bắp bò ngâm tương]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 105
  picture: cooked-beef
  recipe: {beef-lean: 150, soy-sauce: 14, sugar: 3}

mouthwatering-chicken:
  names: [Chicken in chili oil, よだれ鶏/よだれどり, 커우수이지, 口水鸡, 口水雞, Gà sốt dầu ớt]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 180
  picture: white-cut-chicken
  recipe: {chicken-thigh: 150, chili-oil: 14, soy-sauce: 12, peanut: 6, sugar: 3, cucumber: 30}

chongqing-chicken:
  names: [Chongqing chili chicken/laziji, ラーズーチー, 라조기/라즈지, 辣子鸡, 辣子雞, Gà chiên ớt khô]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 150
  picture: kung-pao-chicken
  recipe: {chicken-thigh: 160, starch: 8, oil: 16, chili-dried: 5, soy-sauce: 9}

sichuan-boiled-pork:
  names: [Sichuan boiled pork, 水煮肉片/しゅいじゅーろうぴぇん, 수이주러우, 水煮肉片, 水煮肉片, Thịt heo nấu cay Tứ Xuyên]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: sichuan-boiled-fish
  recipe: {pork-lean: 130, bean-sprouts: 70, napa-cabbage: 50, doubanjiang: 15, chili-oil: 25, starch: 7, water: 90}

moo-shu-pork:
  names: [Moo shu pork, ムースーロー, 무슈러우, 木须肉/木樨肉, 木須肉, Thịt xào trứng mộc nhĩ]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 195
  picture: yuxiang-pork
  recipe: {pork-lean: 60, egg: 55, wood-ear: 30, cucumber: 50, oil: 13, soy-sauce: 10}

scallion-beef:
  names: [Beef and scallion stir-fry/Mongolian beef, 牛肉のねぎ炒め/ぎゅうにくのねぎいため, 몽골리안 비프, 葱爆牛肉, 蔥爆牛肉, Bò xào hành lá]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 180
  picture: pepper-pork
  recipe: {beef-round: 120, scallion: 60, oil: 13, soy-sauce: 13, starch: 4, sugar: 3}

beef-and-broccoli:
  names: [Beef and broccoli/broccoli beef, 牛肉とブロッコリーの炒め物/ぎゅうにくとぶろっこりーのいためもの, 소고기 브로콜리 볶음, 西兰花炒牛肉, 花椰菜炒牛肉, Bò xào bông cải]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 235
  picture: bo-xao
  recipe: {beef-round: 110, broccoli: 120, oil: 12, oyster-sauce: 16, starch: 5, sugar: 3}

hakka-stir-fry:
  names: [Hakka stir-fry, 客家炒め/はっかいため, 하카식 볶음, 客家小炒, 客家小炒, Món xào Khách Gia]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 165
  picture: twice-cooked-pork
  recipe: {pork-belly: 55, tofu-pressed: 50, squid-dried: 12, celery: 30, scallion: 15, oil: 7, soy-sauce: 10}
