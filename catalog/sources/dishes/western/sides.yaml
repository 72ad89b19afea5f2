french-fries:
  names: [French fries/fries/potato wedges, フライドポテト/ポテト/ポテトフライ, 감자튀김/감튀/프렌치프라이, 薯条/炸薯条, 薯條/炸薯條, Khoai tây chiên/khoai chiên]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 serving
  servedGrams: 117
  recipe: {french-fries: 125, oil: 6, salt: 0.8}

mashed-potatoes:
  names: [Mashed potatoes/mashed potato/mash, マッシュポテト, 매시트포테이토/으깬 감자, 土豆泥, 馬鈴薯泥/薯泥, Khoai tây nghiền]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {potato-steamed: 145, milk: 32, butter: 10, salt: 1}

mashed-potatoes-with-gravy:
  names: [Mashed potatoes with gravy/mashed potatoes and gravy, マッシュポテトのグレイビーがけ, 그레이비 매시트포테이토, 肉汁土豆泥, 肉汁薯泥, Khoai tây nghiền sốt thịt]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: mashed-potatoes
  includes: {mashed-potatoes: 1}
  recipe: {gravy: 50}

loaded-baked-potato:
  names: [Loaded baked potato/baked potato/jacket potato, ベイクドポテト, 베이크드 포테이토/통감자 구이, 芝士焗土豆/烤土豆, 起司烤馬鈴薯/烤馬鈴薯, Khoai tây nướng phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {potato-steamed: 240, cheddar: 22, sour-cream: 25, bacon: 12, butter: 6, scallion: 4, salt: 0.7}

roasted-vegetables:
  names: [Roasted vegetables/roasted veggies/grilled vegetables, グリル野菜/やきやさい/ローストベジタブル, 구운 채소/야채 구이, 烤蔬菜/烤时蔬, 烤蔬菜/烤時蔬, Rau củ nướng]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  recipe: {zucchini: 45, potato: 40, carrot: 35, broccoli: 35, red-bell-pepper: 30, red-onion: 25, olive-oil: 7, salt: 0.9}
