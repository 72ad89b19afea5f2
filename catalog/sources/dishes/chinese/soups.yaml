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
