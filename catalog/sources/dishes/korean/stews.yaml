doenjang-stew:
  names: [Soybean paste stew/doenjang jjigae, テンジャンチゲ, 된장찌개/된찌/차돌된장찌개, 大酱汤, 韓式大醬湯/大醬鍋, Canh tương đậu Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {doenjang: 28, tofu: 70, zucchini: 40, potato: 35, onion: 25, shiitake: 10, chili: 4, garlic: 3, anchovy-stock: 170}

doenjang-stew-set:
  names: [Soybean paste stew with rice, テンジャンチゲ定食, 된장찌개 백반/백반/집밥, 大酱汤套餐, 大醬湯套餐, Cơm canh tương đậu]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {doenjang-stew: 1, rice: 1, spinach-namul: 1, kimchi: 1}

cheonggukjang:
  names: [Fermented soybean stew/cheonggukjang, チョングッチャン, 청국장찌개/청국장, 清麴酱汤, 清麴醬鍋, Canh đậu nành lên men]
  category: side
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {soybean: 45, doenjang: 16, tofu: 60, kimchi: 35, zucchini: 25, onion: 20, garlic: 3, anchovy-stock: 170}
  picture: doenjang-stew

soft-tofu-stew:
  names: [Soft tofu stew/sundubu jjigae/soondubu, スンドゥブチゲ/スンドゥブ/純豆腐, 순두부찌개/순두부/해물순두부, 韩式嫩豆腐汤, 韓式嫩豆腐鍋/豆腐鍋, Canh đậu hũ non cay]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {silken-tofu: 160, egg: 50, clam: 25, onion: 20, leek: 10, garlic: 4, chili-powder: 4, chili-oil: 6, soy-sauce: 10, anchovy-stock: 130}

soft-tofu-stew-set:
  names: [Soft tofu stew with rice, スンドゥブ定食, 순두부찌개 백반/순두부 백반, 嫩豆腐汤套餐, 嫩豆腐鍋套餐, Cơm canh đậu hũ non cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {soft-tofu-stew: 1, rice: 1}
  picture: soft-tofu-stew

tuna-kimchi-stew:
  names: [Tuna kimchi stew/chamchi kimchi jjigae, ツナキムチチゲ, 참치김치찌개/참치찌개, 金枪鱼泡菜汤, 鮪魚泡菜鍋, Canh kim chi cá ngừ]
  category: side
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {kimchi: 110, canned-tuna: 45, tofu: 60, onion: 20, leek: 10, chili-powder: 2, anchovy-stock: 150}
  picture: kimchi-stew

army-stew:
  names: [Army stew/budae jjigae, プデチゲ, 부대찌개/부찌, 部队锅/部队火锅, 部隊鍋, Lẩu quân đội Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  recipe: {luncheon-meat: 45, sausage: 40, kimchi: 50, tofu: 40, instant-noodles-unseasoned-dry: 30, kidney-bean: 15, cheese: 9, leek: 15, gochujang: 12, chili-powder: 3, anchovy-stock: 260}

army-stew-set:
  names: [Army stew with rice, プデチゲ定食, 부대찌개 백반, 部队锅套餐, 部隊鍋套餐, Cơm lẩu quân đội]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {army-stew: 1, rice: 1}
  picture: army-stew

gamjatang:
  names: [Pork bone stew/gamjatang, カムジャタン, 감자탕/뼈해장국/뼈다귀해장국/해장국, 韩式土豆脊骨汤, 馬鈴薯豬骨湯, Canh xương heo khoai tây]
  category: side
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {pork-shoulder: 120, potato: 80, napa-cabbage: 70, leek: 15, shiso: 3, perilla-seed: 6, doenjang: 15, chili-powder: 4, soy-sauce: 8, chinese-stock: 330}

kimchi-jjim:
  names: [Braised kimchi with pork/kimchi jjim, キムチチム, 김치찜/돼지고기 김치찜/묵은지찜, 泡菜炖猪肉, 泡菜燉豬肉, Kim chi om thịt heo]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 310
  picture: kimchi-stew
  recipe: {kimchi: 170, pork-shoulder: 110, onion: 25, garlic: 4, chili-powder: 3, sugar: 4, sesame-oil: 2, water: 60}

spicy-fish-stew:
  names: [Spicy fish stew/maeuntang, メウンタン, 매운탕/동태찌개/동태탕/생태탕/대구탕, 韩式辣鱼汤, 韓式辣魚湯, Canh cá cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: soft-tofu-stew
  recipe: {pollock: 150, daikon: 60, tofu: 50, soybean-sprouts: 30, gochujang: 12, chili-powder: 5, anchovy-stock: 260, salt: 1.5}
