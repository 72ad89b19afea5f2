chicken-pho:
  names: [Chicken pho/pho ga, 鶏肉のフォー/フォーガー/チキンフォー, 닭고기 쌀국수/퍼가, 越南鸡肉河粉, 越南雞肉河粉, Phở gà]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 200, chicken: 85, chicken-stock: 350, onion: 15, scallion: 8, cilantro: 3, fish-sauce: 10, sugar: 2, lime-juice: 4}

brisket-pho:
  names: [Brisket pho/pho chin/pho nam, 牛バラ肉のフォー/フォーチン, 양지 쌀국수/차돌 쌀국수, 越南牛腩河粉, 越南牛腩河粉, Phở nạm gầu/phở chín/phở nạm/phở gầu/phở tái nạm]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: beef-pho
  recipe: {rice-noodles: 200, beef-rib: 50, beef-round: 35, beef-stock: 350, onion: 15, scallion: 8, cilantro: 3, fish-sauce: 10, sugar: 2}

combination-pho:
  names: [Combination pho/pho dac biet/special pho, 全部のせフォー/フォーダックビエット, 모둠 쌀국수, 越南特别牛肉河粉/火车头河粉, 越南綜合牛肉河粉, Phở đặc biệt/phở thập cẩm/phở bò viên]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: beef-pho
  recipe: {rice-noodles: 250, beef-round: 55, beef-rib: 35, beef-tendon: 20, ground-beef: 25, beef-stock: 420, bean-sprouts: 35, onion: 15, scallion: 8, fish-sauce: 12, sugar: 3}

bun-bo-hue:
  names: [Bun bo Hue/spicy beef noodle soup, ブンボーフエ, 분보후에, 顺化牛肉米线, 順化牛肉米線, Bún bò Huế/bún bò/bún bò giò heo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 220, beef-round: 65, pork-roll: 25, pork-trotter: 25, beef-stock: 350, bean-sprouts: 30, onion: 12, lemongrass: 3, chili-oil: 5, shrimp-paste: 5, fish-sauce: 8, sugar: 3}

bun-rieu:
  names: [Bun rieu/crab and tomato noodle soup, ブンリュウ/ブンリエウ, 분지에우/분리에우, 越南蟹肉番茄米线, 越式蟹肉番茄米線, Bún riêu cua/bún riêu/canh bún]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, blue-crab: 50, ground-pork: 20, egg: 15, fried-tofu: 45, tomato: 60, chinese-stock: 320, leaf-lettuce: 20, scallion: 5, oil: 6, shrimp-paste: 4, fish-sauce: 8}

bun-ca:
  names: [Bun ca/fried fish noodle soup, ブンカー, 분까/생선 쌀국수, 越南炸鱼米线, 越式炸魚米線, Bún cá/bún cá rô]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, tilapia: 85, oil: 11, tomato: 45, water-parsley: 35, chinese-stock: 330, scallion: 6, fish-sauce: 10}

bun-moc:
  names: [Bun moc/pork ball noodle soup, ブンモック, 분목/완자 쌀국수, 越南肉丸米线, 越式肉丸米線, Bún mọc/bún sườn mọc/bún sườn/bún dọc mùng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, ground-pork: 60, pork-roll: 30, shiitake: 15, wood-ear: 5, chinese-stock: 350, scallion: 6, oil: 2, fish-sauce: 10}

bun-thang:
  names: [Bun thang/Hanoi chicken noodle soup, ブンタン, 분탕, 河内鸡丝米线, 河內雞絲米線, Bún thang]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, chicken: 50, egg: 35, pork-roll: 25, shiitake: 10, shrimp-dried: 3, chicken-stock: 350, scallion: 8, oil: 2, fish-sauce: 9}

bun-oc:
  names: [Bun oc/snail noodle soup, ブンオック, 분옥/우렁이 쌀국수, 越南田螺米线, 越式田螺米線, Bún ốc/bún riêu ốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, snail: 65, fried-tofu: 35, tomato: 60, chinese-stock: 330, shiso: 4, scallion: 6, oil: 7, vinegar: 8, fish-sauce: 10}

bun-mang-vit:
  names: [Duck and bamboo noodle soup/bun mang vit, ブンマンヴィット, 오리 죽순 쌀국수, 越南竹笋鸭肉米线, 越式竹筍鴨肉米線, Bún măng vịt/bún vịt/bún ngan/bún măng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 200, duck: 85, bamboo-shoot: 55, chicken-stock: 340, scallion: 6, ginger: 3, oil: 2, nuoc-cham: 15, fish-sauce: 8}

hu-tieu:
  names: [Hu tieu/pork and shrimp noodle soup/hu tieu Nam Vang, フーティウ, 후띠우/후띠에우, 金边粿条/越南粿条, 金邊粿條/越式粿條, Hủ tiếu Nam Vang/hủ tiếu/hủ tíu/hủ tiếu gõ]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 185, pork-leg: 35, ground-pork: 25, shrimp: 35, quail-egg: 12, bean-sprouts: 30, garlic-chives: 8, chinese-stock: 340, lard: 4, sugar: 4, fish-sauce: 10}

banh-canh-cua:
  names: [Banh canh with crab/banh canh, バインカンクア/バインカン, 반깐꾸어/반깐, 越南蟹肉粗米粉, 越式蟹肉米苔目, Bánh canh cua/bánh canh/bánh canh ghẹ]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 110, tapioca-starch: 32, water: 60, blue-crab: 45, shrimp: 35, pork-leg: 25, quail-egg: 12, chinese-stock: 300, scallion: 6, oil: 5, fish-sauce: 10}

banh-da-cua:
  names: [Banh da cua/Hai Phong crab noodle soup, バインダークア, 반다꾸어, 海防蟹汤红河粉, 海防蟹湯紅河粉, Bánh đa cua/canh bánh đa]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 190, blue-crab: 45, ground-pork: 30, lolot-leaf: 3, fish-cake: 30, water-spinach: 40, tomato: 30, chinese-stock: 330, oil: 7, fish-sauce: 9}

mien-ga:
  names: [Chicken glass noodle soup/mien ga, ミエンガー/鶏肉の春雨スープ, 미엔가/닭고기 당면국, 越南鸡肉粉丝汤, 越式雞肉冬粉湯, Miến gà/miến nước]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {glass-noodles: 230, chicken: 80, shiitake: 15, wood-ear: 8, chicken-stock: 340, scallion: 8, oil: 2, fish-sauce: 10}

mi-tom-trung:
  names: [Vietnamese instant noodles with egg/mi tom, ベトナム風卵入り即席麺/ミートム, 베트남식 달걀 라면/하오하오, 越南鸡蛋方便面, 越式泡麵加蛋, Mì tôm trứng/mì tôm/mì gói/mì gói trứng/mì Hảo Hảo/mì/mỳ]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {instant-noodles-dry: 75, egg: 50, mustard-greens: 40, tomato: 15, scallion: 4, water: 380}

bun-cha-ca:
  names: [Fish cake noodle soup/bun cha ca, ブンチャーカー, 분짜까/어묵 쌀국수, 越南鱼饼米线, 越式魚餅米線, Bún chả cá/bún cá Nha Trang]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: bun-ca
  recipe: {rice-vermicelli: 200, fish-cake: 85, tomato: 40, pineapple: 15, chinese-stock: 340, scallion: 6, oil: 5, sugar: 3, fish-sauce: 8}

banh-canh-gio-heo:
  names: [Banh canh with pork hock, 豚足のバインカン/バインカンゾーヘオ, 족발 반깐, 越南猪脚粗米粉, 越式豬腳米苔目, Bánh canh giò heo/bánh canh Trảng Bàng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: banh-canh-cua
  recipe: {rice-noodles: 110, tapioca-starch: 32, water: 60, pork-trotter: 50, pork-leg: 45, chinese-stock: 320, scallion: 6, oil: 2, fish-sauce: 10}

mien-ngan:
  names: [Duck glass noodle soup/mien ngan, あひるの春雨スープ/ミエンガン, 오리 당면국, 越南鸭肉粉丝汤, 越式鴨肉冬粉湯, Miến ngan/miến vịt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: mien-ga
  recipe: {glass-noodles: 230, duck: 75, bamboo-shoot: 35, chicken-stock: 340, scallion: 8, fish-sauce: 10}
