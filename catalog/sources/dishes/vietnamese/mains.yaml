thit-kho-trung:
  names: [Caramelized pork with eggs/thit kho, ティットコー/豚肉と卵のベトナム風煮込み, 팃코/베트남 돼지고기 달걀조림, 越式卤肉蛋, 越式滷肉蛋, Thịt kho trứng/thịt kho tàu/thịt kho/thịt kho hột vịt]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 170
  recipe: {pork-belly: 45, pork-leg: 35, egg: 50, coconut-water: 55, sugar: 5, fish-sauce: 9}

thit-kho-tieu:
  names: [Caramelized pepper pork/thit kho tieu, 豚肉の黒こしょう煮/ティットコーティエウ, 베트남 돼지고기 후추조림, 越式胡椒烧肉, 越式胡椒滷肉, Thịt kho tiêu/thịt rang cháy cạnh/thịt rang/thịt ram]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 95
  recipe: {pork-belly: 50, pork-leg: 50, onion: 10, sugar: 6, fish-sauce: 9, black-pepper: 0.6}

ca-kho-to:
  names: [Clay pot fish/ca kho to/caramelized fish, カーコート/魚の土鍋煮, 까코또/베트남 생선조림, 越式砂锅焖鱼, 越式砂鍋滷魚, Cá kho tộ/cá kho/cá kho tiêu/cá kho riềng]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 130
  recipe: {catfish: 115, sugar: 7, fish-sauce: 11, oil: 3, scallion: 5, chili: 2, water: 25}

ga-luoc:
  names: [Vietnamese poached chicken/ga luoc, ベトナム風ゆで鶏/ガールオック, 베트남식 삶은 닭, 越式白切鸡, 越式白斬雞, Gà luộc/thịt gà luộc/gà luộc lá chanh/gà hấp]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 125
  recipe: {chicken: 150, salt: 1.2, lime-juice: 3}

ga-kho-gung:
  names: [Ginger braised chicken/ga kho gung, 鶏肉のしょうが煮/ガーコーグン, 닭고기 생강조림, 越式姜焖鸡, 越式薑燒雞, Gà kho gừng/gà rang gừng/gà kho/gà rang]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 125
  recipe: {chicken: 120, ginger: 10, sugar: 5, fish-sauce: 9, oil: 3, water: 15}

ga-xao-sa-ot:
  names: [Lemongrass chicken/ga xao sa ot, 鶏肉のレモングラス炒め/レモングラスチキン, 레몬그라스 닭볶음, 香茅炒鸡, 香茅炒雞, Gà xào sả ớt/gà kho sả/gà sả ớt]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 125
  picture: ga-kho-gung
  recipe: {chicken: 125, lemongrass: 10, chili: 4, onion: 15, sugar: 4, fish-sauce: 9, oil: 6}

suon-xao-chua-ngot:
  names: [Vietnamese sweet and sour ribs/suon xao chua ngot, ベトナム風スペアリブの甘酢炒め/スオンサオチュアゴット, 베트남식 새콤달콤 돼지갈비, 越式酸甜排骨, 越式酸甜排骨, Sườn xào chua ngọt/sườn chua ngọt/sườn rim/sườn ram]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 120
  recipe: {pork-rib: 90, tomato: 25, onion: 12, sugar: 8, vinegar: 8, fish-sauce: 8, oil: 3}

thit-luoc:
  names: [Vietnamese boiled pork/thit luoc, ベトナム風ゆで豚/ティットルオック, 베트남식 수육, 越式白切肉, 越式白切肉, Thịt luộc/ba chỉ luộc/thịt heo luộc/thịt lợn luộc/ba rọi luộc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 100
  recipe: {pork-belly: 45, pork-leg: 55, nuoc-cham: 20}

dau-sot-ca-chua:
  names: [Fried tofu in tomato sauce/dau sot ca chua, 揚げ豆腐のトマト煮/あげどうふのトマトに, 두부 토마토 조림, 越式茄汁豆腐, 越式番茄豆腐, Đậu phụ sốt cà chua/đậu sốt cà chua/đậu hũ sốt cà/đậu sốt]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 190
  recipe: {tofu: 140, tomato: 80, scallion: 6, oil: 10, fish-sauce: 7, sugar: 2}

dau-nhoi-thit:
  names: [Pork-stuffed tofu in tomato sauce/dau nhoi thit, 肉詰め豆腐のトマト煮/にくづめどうふ, 고기 채운 두부 토마토 조림, 越式茄汁酿豆腐, 越式番茄鑲豆腐, Đậu phụ nhồi thịt/đậu hũ dồn thịt/đậu nhồi thịt]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 210
  picture: dau-sot-ca-chua
  recipe: {tofu: 120, ground-pork: 50, wood-ear: 6, tomato: 70, scallion: 6, oil: 9, fish-sauce: 8}

bo-luc-lac:
  names: [Shaking beef/bo luc lac, ボールックラック/ベトナム風サイコロステーキ, 보룩락/베트남 찹스테이크, 越式牛肉粒, 越式骰子牛, Bò lúc lắc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 210
  recipe: {beef-round: 125, onion: 30, yellow-bell-pepper: 25, tomato: 35, leaf-lettuce: 20, oil: 7, butter: 3, oyster-sauce: 8, soy-sauce: 5, sugar: 3}

ca-chien:
  names: [Vietnamese fried fish/ca chien, ベトナム風揚げ魚/カーチエン, 베트남식 생선튀김, 越式炸鱼, 越式炸魚, Cá chiên/cá rán/cá chiên mắm/cá rô phi rán]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 135
  recipe: {tilapia: 135, oil: 9, nuoc-cham: 25, scallion: 3}

tom-rim:
  names: [Caramelized shrimp/tom rim, えびの甘辛煮/トムリム, 베트남식 새우조림, 越式焦糖虾, 越式焦糖蝦, Tôm rim/tôm rang/tôm kho/tép rang]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 95
  recipe: {shrimp: 105, sugar: 7, fish-sauce: 7, oil: 6, garlic: 3, scallion: 4}

cha-la-lot:
  names: [Pork in betel leaves/cha la lot, チャーラーロット/豚ひき肉のロットの葉巻き, 짜라롯, 越式假蒟叶猪肉卷, 越式假蒟葉豬肉捲, Chả lá lốt/thịt cuốn lá lốt]
  category: side
  slots: [lunch, dinner]
  serving: 6 piece
  servedGrams: 105
  recipe: {ground-pork: 100, lolot-leaf: 14, onion: 10, oil: 6, fish-sauce: 6}

bo-la-lot:
  names: [Beef in betel leaves/bo la lot, ボーラーロット/牛肉のロットの葉巻き, 보라롯, 越式假蒟叶牛肉卷, 越式假蒟葉牛肉捲, Bò lá lốt/bò nướng lá lốt]
  category: side
  slots: [lunch, dinner]
  serving: 6 piece
  servedGrams: 110
  picture: cha-la-lot
  recipe: {ground-beef: 100, lolot-leaf: 14, lemongrass: 4, peanut: 5, oil: 2, sugar: 3, fish-sauce: 6}

trung-chien:
  names: [Vietnamese omelet/trung chien, ベトナム風卵焼き/チュンチエン, 베트남식 달걀부침, 越式肉末煎蛋, 越式肉末煎蛋, Trứng chiên thịt băm/trứng rán/trứng chiên/trứng đúc thịt/trứng chiên hành]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  servedGrams: 100
  recipe: {egg: 80, ground-pork: 20, scallion: 6, oil: 6, fish-sauce: 4}

gio-lua:
  names: [Vietnamese pork roll/cha lua/gio lua, ベトナムハム/チャールア, 짜루아/베트남 햄, 越南扎肉, 越南火腿/越式扎肉, Giò lụa/chả lụa/giò chả]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 3 slice
  recipe: {pork-roll: 75}

lau-thap-cam:
  names: [Vietnamese hot pot/lau, ベトナム鍋/ラウ, 러우/베트남 전골, 越南火锅, 越式火鍋, Lẩu thập cẩm/lẩu/lẩu Thái/lẩu bò/lẩu hải sản]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  picture: hot-pot
  recipe: {rice-vermicelli: 150, beef: 95, shrimp: 55, squid: 40, tofu: 60, water-spinach: 70, napa-cabbage: 60, enoki: 40, chinese-stock: 280, lemongrass: 4, chili-oil: 5, sugar: 5, fish-sauce: 14}

bo-xao:
  names: [Vietnamese beef stir-fry/bo xao, 牛肉とセロリの炒め物/ボーサオ, 소고기 셀러리 볶음, 越式芹菜炒牛肉, 越式芹菜炒牛肉, Bò xào cần tỏi/thịt bò xào/bò xào/bò xào hành tây]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 175
  recipe: {beef-round: 90, onion: 50, celery: 35, tomato: 25, garlic: 4, oil: 8, oyster-sauce: 6, fish-sauce: 5}

heo-quay:
  names: [Crispy roast pork, 皮付きローストポーク/ヘオクアイ, 베트남식 통삼겹 구이, 脆皮烧肉, 脆皮燒肉, Thịt heo quay/heo quay/thịt quay/lợn quay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 90
  picture: samgyeopsal
  recipe: {pork-belly: 70, pork-leg: 45, salt: 1.2, sugar: 1}
