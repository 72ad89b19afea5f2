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
