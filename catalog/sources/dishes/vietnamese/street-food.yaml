nem-ran:
  names: [Vietnamese fried spring rolls/cha gio/nem ran, 揚げ春巻き/あげはるまき/チャーゾー/ネムザン, 짜조/넴잔, 越南炸春卷, 越式炸春捲, Nem rán/chả giò/nem/chả ram]
  category: side
  slots: [lunch, dinner, snack]
  serving: 4 roll
  servedGrams: 140
  recipe: {rice-paper: 18, ground-pork: 55, egg: 12, glass-noodles: 20, wood-ear: 8, carrot: 15, oil: 15, nuoc-cham: 20}

banh-xeo:
  names: [Banh xeo/Vietnamese crepe/sizzling pancake, バインセオ/ベトナム風お好み焼き, 반쎄오/반세오, 越南煎饼, 越式煎餅, Bánh xèo/bánh khoái]
  category: meal
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 320
  recipe: {rice-flour: 50, coconut-milk: 30, water: 70, shrimp: 40, pork-belly: 28, bean-sprouts: 60, leaf-lettuce: 40, oil: 16, nuoc-cham: 40}

banh-beo:
  names: [Banh beo/steamed rice cakes with shrimp, バインベオ, 반베오, 越南浮萍粿, 越式水粿, Bánh bèo/bánh bèo chén]
  category: side
  slots: [breakfast, snack]
  serving: 6 piece
  recipe: {rice-flour: 34, tapioca-starch: 5, water: 100, shrimp-dried: 7, scallion: 4, oil: 5, nuoc-cham: 28}

banh-bot-loc:
  names: [Banh bot loc/tapioca shrimp dumplings, バインボットロック, 반봇록, 越南水晶虾饺, 越式水晶蝦餃, Bánh bột lọc/bánh lọc]
  category: side
  slots: [breakfast, snack]
  serving: 8 piece
  recipe: {tapioca-starch: 50, water: 50, shrimp: 32, pork-belly: 16, oil: 4, nuoc-cham: 25}

banh-trang-tron:
  names: [Rice paper salad/banh trang tron, バインチャンチョン/ライスペーパーサラダ, 반짱쫀/라이스페이퍼 무침, 越南凉拌米纸, 越式涼拌米紙, Bánh tráng trộn]
  category: side
  slots: [snack]
  serving: 1 bag
  recipe: {rice-paper: 45, mango: 35, quail-egg: 20, beef-jerky: 9, shrimp-dried: 3, peanut: 8, chili-oil: 7, cilantro: 3, lime-juice: 6, soy-sauce: 4}

bot-chien:
  names: [Fried rice flour cakes/bot chien, ボッチエン, 봇찌엔, 越式炒粿, 越式煎粿, Bột chiên]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 255
  picture: radish-cake
  recipe: {rice-flour: 50, tapioca-starch: 10, water: 100, egg: 55, oil: 20, green-papaya: 30, soy-sauce: 14, sugar: 4}

banh-khot:
  names: [Mini shrimp pancakes/banh khot, バインコット, 반콧, 越式小煎饼, 越式小煎餅, Bánh khọt/bánh căn]
  category: side
  slots: [lunch, dinner]
  serving: 8 piece
  servedGrams: 240
  picture: banh-beo
  recipe: {rice-flour: 55, coconut-milk: 35, water: 60, shrimp: 50, oil: 14, lettuce: 30, nuoc-cham: 25}

banh-goi:
  names: [Fried pillow dumpling/banh goi, バインゴイ, 반고이, 越式炸角, 越式炸餃, Bánh gối/bánh xếp]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 92
  picture: chive-pocket
  recipe: {flour: 28, water: 12, ground-pork: 25, glass-noodles: 14, quail-egg: 10, wood-ear: 5, oil: 10, salt: 0.6}

banh-trang-nuong:
  names: [Grilled rice paper, バインチャンヌン, 반짱느엉, 越式烤米纸, 越式烤米紙, Bánh tráng nướng]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 105
  picture: jianbing
  recipe: {rice-paper: 22, egg: 50, sausage: 18, shrimp-dried: 4, scallion: 8, mayonnaise: 8, chili-sauce: 8}

banh-chuoi-chien:
  names: [Banana fritter, 揚げバナナ/あげばなな, 바나나 튀김, 炸香蕉, 炸香蕉, Bánh chuối chiên/chuối chiên/bánh khoai]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 98
  picture: hash-browns
  recipe: {banana: 70, flour: 20, sugar: 5, oil: 13}

nem-chua:
  names: [Fermented pork roll/nem chua, ネムチュア, 넴쭈아, 越式酸肉, 越式酸肉, Nem chua]
  category: side
  slots: [lunch, dinner]
  serving: 2 piece
  picture: gio-lua
  recipe: {pork-lean: 42, gelatin: 3, sugar: 3, garlic: 2, salt: 1}

nem-chua-ran:
  names: [Fried fermented pork rolls, 揚げネムチュア/あげねむちゅあ, 넴쭈아 튀김, 越式炸酸肉, 越式炸酸肉, Nem chua rán/nem chua chiên]
  category: side
  slots: [lunch, dinner]
  serving: 5 piece
  servedGrams: 115
  picture: chicken-nuggets
  recipe: {ground-pork: 90, gelatin: 3, breadcrumbs: 14, oil: 11, sugar: 3, salt: 1.3}

nem-nuong:
  names: [Grilled pork sausage/nem nuong, ネムヌン, 넴느엉, 越式烤肉肠, 越式烤肉腸, Nem nướng/nem lụi]
  category: side
  slots: [lunch, dinner]
  serving: 4 skewer
  servedGrams: 120
  picture: tsukune
  recipe: {ground-pork: 130, sugar: 7, fish-sauce: 8, tapioca-starch: 5}
