caesar-salad:
  names: [Caesar salad/Caesar, シーザーサラダ, 시저 샐러드, 凯撒沙拉, 凱薩沙拉, Salad Caesar]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 135
  recipe: {romaine: 90, baguette: 16, parmesan: 8, mayonnaise: 16, olive-oil: 3, lemon-juice: 5, anchovy-in-oil: 2}

chicken-caesar-salad:
  names: [Chicken Caesar salad/chicken salad/grilled chicken salad, チキンシーザーサラダ/チキンサラダ, 치킨 시저 샐러드/닭가슴살 샐러드/치킨 샐러드, 鸡肉凯撒沙拉/鸡胸肉沙拉, 雞肉凱薩沙拉/雞胸肉沙拉, Salad Caesar gà/salad ức gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 295
  includes: {caesar-salad: 1.5}
  recipe: {chicken-breast: 120, oil: 2, salt: 0.7}

cobb-salad:
  names: [Cobb salad/chopped salad/chef salad, コブサラダ/チョップドサラダ, 콥 샐러드, 考伯沙拉/科布沙拉, 科布沙拉, Salad Cobb]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 365
  recipe: {romaine: 100, chicken-breast: 85, egg-boiled: 50, avocado: 45, tomato: 50, bacon: 20, blue-cheese: 18, french-dressing: 25}

greek-salad:
  names: [Greek salad/Mediterranean salad, ギリシャサラダ/グリークサラダ, 그릭 샐러드, 希腊沙拉, 希臘沙拉, Salad Hy Lạp]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {tomato: 75, cucumber: 65, romaine: 40, red-onion: 15, olive: 15, goat-cheese: 30, olive-oil: 9, vinegar: 6, salt: 0.4}

caprese-salad:
  names: [Caprese salad/caprese/tomato and mozzarella, カプレーゼ, 카프레제, 卡普里沙拉/番茄芝士沙拉, 卡布里沙拉, Salad cà chua mozzarella/caprese]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {tomato: 120, mozzarella: 60, basil: 3, olive-oil: 7, salt: 0.5}

coleslaw:
  names: [Coleslaw/slaw, コールスロー, 코울슬로/콜슬로, 卷心菜沙拉, 高麗菜沙拉, Salad bắp cải/bắp cải trộn]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  recipe: {cabbage: 65, red-cabbage: 10, carrot: 12, mayonnaise: 16, sugar: 4, vinegar: 4, salt: 0.3}

quinoa-bowl:
  names: [Quinoa and chickpea bowl/grain bowl/Buddha bowl/quinoa salad/quinoa bowl, キヌアボウル/ブッダボウル/サラダボウル, 퀴노아 볼/곡물 샐러드/샐러드 볼, 藜麦能量碗/藜麦沙拉/轻食碗, 藜麥蔬食碗/藜麥沙拉, Salad diêm mạch đậu gà/salad quinoa]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 360
  recipe: {quinoa-dry: 42, water: 75, chickpea: 55, sweet-potato: 60, avocado: 40, spinach: 30, red-cabbage: 25, cherry-tomato: 30, olive-oil: 7, lemon-juice: 7, salt: 1.2}

poke-bowl:
  names: [Salmon poke bowl/poke bowl/poke, サーモンポキ丼/ポキボウル/ポケ, 연어 포케/포케, 三文鱼波奇饭/波奇饭, 鮭魚波奇碗/夏威夷生魚飯, Cơm poke cá hồi/poke]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 150, salmon-sashimi: 80, avocado: 35, edamame: 25, cucumber: 35, mango: 25, red-cabbage: 20, soy-sauce: 12, sesame-oil: 3, sesame: 1}

hummus-with-pita:
  names: [Hummus with pita/hummus/houmous, フムスとピタパン/フムス, 후무스와 피타/후무스, 鹰嘴豆泥配皮塔饼/鹰嘴豆泥, 鷹嘴豆泥佐口袋餅/鷹嘴豆泥, Hummus với bánh pita/hummus]
  category: side
  slots: [lunch, snack]
  serving: 1 serving
  recipe: {chickpea: 45, sesame-paste: 8, olive-oil: 5, lemon-juice: 5, water: 8, garlic: 1, salt: 0.6, naan: 45}
