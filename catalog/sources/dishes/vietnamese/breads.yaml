banh-mi-trung:
  names: [Egg banh mi/banh mi op la, 卵のバインミー/たまごのバインミー, 달걀 반미/에그 반미, 越南煎蛋法棍, 越式煎蛋法國麵包, Bánh mì trứng/bánh mì ốp la/bánh mỳ trứng]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  servedGrams: 200
  recipe: {baguette: 80, egg: 95, oil: 7, cucumber: 25, cilantro: 3, soy-sauce: 4}

banh-mi-thit-nuong:
  names: [Grilled pork banh mi, 焼き豚のバインミー/バインミーティットヌン, 돼지고기 구이 반미, 越南烤肉法棍, 越式烤肉法國麵包, Bánh mì thịt nướng/bánh mì thịt xiên/bánh mì heo quay]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 piece
  servedGrams: 200
  recipe: {baguette: 85, pork-shoulder: 75, cucumber: 20, carrot: 15, daikon: 15, cilantro: 3, sugar: 5, fish-sauce: 5, oil: 2}

banh-mi-cha-lua:
  names: [Pork roll banh mi/banh mi cha lua, ベトナムハムのバインミー, 베트남 햄 반미, 越南扎肉法棍, 越式火腿法國麵包, Bánh mì chả lụa/bánh mì chả/bánh mì giò]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  picture: banh-mi
  recipe: {baguette: 85, pork-roll: 55, cucumber: 25, carrot: 12, cilantro: 3, mayonnaise: 4, soy-sauce: 3}

banh-mi-pate:
  names: [Pâté banh mi, パテのバインミー, 파테 반미, 越南肝酱法棍, 越式肝醬法國麵包, Bánh mì pa-tê/bánh mì pate/bánh mỳ pate]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  picture: banh-mi
  recipe: {baguette: 85, liver-pate: 35, margarine: 4, cucumber: 25, cilantro: 3, chili-sauce: 5}

banh-mi-ga:
  names: [Chicken banh mi, チキンバインミー, 치킨 반미/닭고기 반미, 越南鸡肉法棍, 越式雞肉法國麵包, Bánh mì gà/bánh mì gà nướng/bánh mì gà xé]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  servedGrams: 195
  picture: banh-mi-thit-nuong
  recipe: {baguette: 85, chicken: 70, cucumber: 20, carrot: 15, daikon: 15, cilantro: 3, mayonnaise: 7, fish-sauce: 4}

banh-mi-cha-ca:
  names: [Fish cake banh mi, さつま揚げのバインミー/バインミーチャーカー, 어묵 반미, 越南鱼饼法棍, 越式魚餅法國麵包, Bánh mì chả cá]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  picture: banh-mi-thit-nuong
  recipe: {baguette: 85, fish-cake: 65, oil: 6, cucumber: 25, cilantro: 3, chili-sauce: 8}

banh-mi-chao:
  names: [Vietnamese breakfast skillet/banh mi chao/bo ne, バインミーチャオ/ボーネー, 반미짜오/보네, 越式铁板早餐配法棍, 越式鐵板早餐佐法國麵包, Bánh mì chảo/bò né]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 serving
  recipe: {baguette: 80, egg: 50, beef-round: 45, sausage: 28, liver-pate: 18, tomato-sauce: 45, onion: 12, oil: 7}

bo-kho:
  names: [Bo kho with baguette/bo kho/Vietnamese beef stew, ボーコー/ベトナム風ビーフシチュー, 보코/베트남 소고기 스튜, 越式炖牛肉配法棍, 越式燉牛肉佐法國麵包, Bánh mì bò kho/bò kho/bò sốt vang/bánh mì sốt vang]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 430
  recipe: {baguette: 75, beef: 95, beef-tendon: 20, carrot: 60, onion: 20, beef-stock: 200, tomato-paste: 8, lemongrass: 3, oil: 5, sugar: 4, fish-sauce: 9}
