egg-sando:
  names: [Japanese egg sandwich/egg sando/tamago sando, たまごサンド/卵サンド/玉子サンド, 타마고 산도/달걀 샌드위치, 日式鸡蛋三明治, 日式蛋沙拉三明治, Sandwich trứng kiểu Nhật]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 pack
  recipe: {bread: 55, egg-boiled: 60, mayonnaise: 16, margarine: 2, salt: 0.4}

katsu-sando:
  names: [Katsu sando/pork cutlet sandwich, カツサンド/ヒレカツサンド, 가츠 산도/돈가스 샌드위치, 炸猪排三明治, 炸豬排三明治, Sandwich thịt heo chiên xù]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 pack
  recipe: {bread: 65, pork-loin-cutlet: 65, cabbage: 12, tonkatsu-sauce: 16, mustard: 1}

pizza-toast:
  names: [Pizza toast, ピザトースト, 피자 토스트, 披萨吐司, 披薩吐司, Bánh mì nướng pizza]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 slice
  servedGrams: 135
  recipe: {bread: 70, cheese: 28, sausage: 15, bell-pepper: 8, onion: 10, ketchup: 15}

yakisoba-pan:
  names: [Yakisoba pan/yakisoba bun, 焼きそばパン/やきそばぱん, 야키소바빵, 炒面面包, 炒麵麵包, Bánh mì kẹp yakisoba]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {hot-dog-bun: 60, wheat-noodles-steamed: 60, worcestershire-sauce: 13, oil: 4, mayonnaise: 4, red-ginger: 3}

melon-pan:
  names: [Melon pan/melon bread/melonpan, メロンパン, 멜론빵/메론빵, 蜜瓜包/日式菠萝包, 日式菠蘿麵包/哈密瓜麵包, Bánh mì dưa lưới/melon pan]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {melon-bun: 100}

anpan:
  names: [Anpan/red bean bun, あんパン/餡パン/菓子パン, 앙팡/단팥빵, 日式红豆面包/红豆面包, 日式紅豆麵包/紅豆麵包, Bánh mì đậu đỏ/anpan]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {anpan: 100}

cream-pan:
  names: [Cream pan/Japanese custard bun, クリームパン, 커스터드 크림빵/크림빵, 卡仕达奶油面包, 克林姆麵包, Bánh mì kem trứng]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {cream-bun: 95}

curry-pan:
  names: [Curry bread/curry pan/kare pan, カレーパン, 카레빵, 咖喱面包, 咖哩麵包, Bánh mì cà ri chiên]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {curry-bun: 105}
