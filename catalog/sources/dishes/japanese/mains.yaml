grilled-salmon:
  names: [Grilled salmon/salmon/grilled fish, 焼き鮭/鮭/やきざけ/さけ/しゃけ/鮭の塩焼き/焼き魚, 연어구이/연어, 盐烤三文鱼/三文鱼, 鹽烤鮭魚/鮭魚, Cá hồi nướng/cá hồi]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 fillet
  servedGrams: 70
  recipe: {salmon-salted: 80, lemon: 5}

karaage:
  names: [Karaage/Japanese fried chicken, 鶏の唐揚げ/唐揚げ/からあげ/から揚げ/とりのからあげ/鳥の唐揚げ, 가라아게/닭튀김, 日式炸鸡块, 日式唐揚雞/唐揚雞, Gà chiên karaage]
  category: side
  slots: [lunch, dinner]
  serving: 5 chunk
  servedGrams: 165
  recipe: {chicken-thigh: 140, soy-sauce: 10, ginger: 3, garlic: 2, starch: 13, oil: 8, cabbage: 25, lemon: 5}

gyoza:
  names: [Gyoza/potstickers/pan-fried dumplings, 焼き餃子/餃子/ぎょうざ/ギョーザ, 군만두/교자, 煎饺/锅贴, 煎餃/鍋貼, Há cảo chiên/gyoza]
  category: side
  slots: [lunch, dinner]
  serving: 6 piece
  servedGrams: 145
  recipe: {dumpling-wrapper: 36, ground-pork: 50, cabbage: 50, garlic-chives: 10, garlic: 2, soy-sauce: 7, sesame-oil: 2, oil: 5}

tonkatsu:
  names: [Tonkatsu/pork cutlet, とんかつ/豚カツ/ロースカツ, 돈가스/돈까스/돈카츠, 日式炸猪排/炸猪排, 日式炸豬排/炸豬排, Thịt heo chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 185
  recipe: {pork-loin: 100, flour: 6, egg: 10, breadcrumbs: 12, oil: 14, cabbage: 45, tonkatsu-sauce: 15}

shrimp-fry:
  names: [Shrimp fry/fried shrimp/ebi fry/breaded prawns, エビフライ/海老フライ, 새우 프라이/새우가스, 炸虾/面包虾, 炸蝦, Tôm chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 3 shrimp
  servedGrams: 130
  recipe: {shrimp: 65, flour: 5, egg: 9, breadcrumbs: 12, oil: 11, salt: 0.4, mayonnaise: 8, cabbage: 30}

shrimp-tempura:
  names: [Shrimp tempura/prawn tempura/tempura, 海老天/えびてん/えび天/海老の天ぷら/天ぷら/てんぷら, 새우튀김/덴푸라, 虾天妇罗/天妇罗, 炸蝦天婦羅/天婦羅, Tempura tôm]
  category: side
  slots: [lunch, dinner]
  serving: 3 shrimp
  recipe: {shrimp: 60, flour: 15, egg: 5, water: 8, oil: 11, mentsuyu: 20}

hamburg-steak:
  names: [Hamburg steak/Salisbury steak, ハンバーグ, 함박스테이크/햄버그스테이크, 汉堡肉饼/汉堡排, 漢堡排, Bít tết thịt băm]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 205
  recipe: {ground-beef: 60, ground-pork: 40, onion: 35, breadcrumbs: 7, egg: 10, milk: 10, salt: 0.8, oil: 3, demi-glace: 30, broccoli: 25, carrot: 20}
