hot-and-sour-soup:
  names: [Hot and sour soup, 酸辣湯/サンラータン, 산라탕, 酸辣汤/胡辣汤, 酸辣湯, Súp chua cay Tứ Xuyên]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {tofu: 35, egg: 20, pork-leg: 15, bamboo-shoot: 15, wood-ear: 12, carrot: 10, starch: 7, black-vinegar: 10, soy-sauce: 10, sesame-oil: 2, chicken-stock: 190}

egg-drop-soup:
  names: [Egg drop soup/tomato egg soup, 中華卵スープ/ちゅうかたまごすーぷ, 계란국/달걀국/계란탕, 番茄蛋花汤/蛋花汤/紫菜蛋花汤/汤, 番茄蛋花湯/蛋花湯/湯, Súp trứng kiểu Hoa]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {egg: 28, tomato: 40, scallion: 3, sesame-oil: 1.5, salt: 1.4, chicken-stock: 200}

pork-rib-soup:
  names: [Pork rib and radish soup, スペアリブと大根のスープ/パイグータン, 중국식 돼지갈비탕, 萝卜排骨汤/排骨汤/冬瓜排骨汤, 蘿蔔排骨湯/排骨湯, Canh sườn củ cải kiểu Hoa]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {pork-rib: 55, daikon: 70, carrot: 20, ginger: 2, salt: 1.7, water: 220}

pork-ball-soup:
  names: [Taiwanese meatball soup/gongwan soup, 貢丸湯/ゴンワンタン, 대만식 완자탕, 贡丸汤/丸子汤, 貢丸湯, Canh thịt viên Đài Loan]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  pieceCount: 4
  recipe: {ground-pork: 60, lard: 3, starch: 3, celery: 6, salt: 2, chinese-stock: 230}

pork-thick-soup:
  names: [Taiwanese thick pork soup/rou geng, 台湾風豚肉とろみスープ/ローゴン, 러우겅, 肉羹汤, 肉羹/肉焿/肉羹湯, Súp thịt heo Đài Loan]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: hot-and-sour-soup
  recipe: {pork-leg: 55, fish-ball: 25, bamboo-shoot: 25, daikon: 25, wood-ear: 10, starch: 14, soy-sauce: 8, black-vinegar: 5, sugar: 3, chinese-stock: 230}

yanduxian:
  names: [Pork and bamboo shoot soup/yanduxian, イエンドゥーシエン, 옌두셴, 腌笃鲜, 醃篤鮮, Canh măng thịt muối]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: pork-rib-soup
  recipe: {pork-belly: 40, bacon: 25, bamboo-shoot: 70, tofu-skin: 20, water: 230, salt: 0.8}

chinese-chicken-soup:
  names: [Chinese chicken soup, 中華風鶏スープ/ちゅうかふうとりすーぷ, 중국식 닭곰탕, 鸡汤/老母鸡汤/香菇鸡汤, 雞湯/香菇雞湯, Canh gà]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: pork-rib-soup
  recipe: {chicken-thigh: 70, shiitake: 20, chicken-stock: 240, salt: 1.8}

sesame-oil-chicken:
  names: [Sesame oil chicken soup, マーヨージー, 마유지, 麻油鸡, 麻油雞/燒酒雞, Gà hầm dầu mè]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: pork-rib-soup
  recipe: {chicken-thigh: 150, sesame-oil: 15, ginger: 12, sake: 40, water: 200, salt: 1}

four-herb-soup:
  names: [Four-herb soup, 四神湯/すーしぇんたん, 쓰선탕, 四神汤, 四神湯, Canh tứ thần]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: pork-rib-soup
  recipe: {pork-offal: 45, barley: 45, lotus-seed: 15, yam: 15, water: 230, salt: 1.8}

fish-ball-soup:
  names: [Fish ball soup, つみれ汁/つみれじる, 피시볼탕, 鱼丸汤, 魚丸湯, Canh cá viên]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: pork-ball-soup
  recipe: {fish-ball: 85, celery: 6, chinese-stock: 250, salt: 1}
