seolleongtang:
  names: [Ox bone soup/seolleongtang, ソルロンタン, 설렁탕/설농탕/사골국, 雪浓汤/牛骨汤, 雪濃湯/牛骨湯, Canh xương bò Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {beef: 65, somen: 40, leek: 15, beef-stock: 400, salt: 2}

seolleongtang-set:
  names: [Ox bone soup with rice, ソルロンタン定食, 설렁탕과 공깃밥, 雪浓汤套餐, 雪濃湯套餐, Cơm canh xương bò]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {seolleongtang: 1, rice: 1}
  picture: seolleongtang

gomtang:
  names: [Korean beef brisket soup/gomtang, コムタン/コムタンスープ, 곰탕/곰국/나주곰탕, 韩式牛肉清汤, 韓式牛肉清湯, Canh bò hầm gomtang]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {beef: 80, leek: 15, beef-stock: 400, salt: 2}
  picture: seolleongtang

galbitang:
  names: [Short rib soup/galbitang, カルビタン/カルビスープ, 갈비탕/왕갈비탕, 韩式牛排骨汤, 韓式牛小排湯, Canh sườn bò]
  category: side
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {beef-rib: 50, beef-round: 40, daikon: 50, glass-noodles: 35, egg: 10, leek: 12, light-soy-sauce: 12, beef-stock: 380}

galbitang-set:
  names: [Short rib soup with rice, カルビタン定食, 갈비탕과 공깃밥, 牛排骨汤套餐, 牛小排湯套餐, Cơm canh sườn bò]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {galbitang: 1, rice: 1}
  picture: galbitang

samgyetang:
  names: [Ginseng chicken soup/samgyetang, サムゲタン/参鶏湯, 삼계탕/닭백숙/백숙, 参鸡汤, 人蔘雞湯/蔘雞湯, Gà hầm sâm]
  category: meal
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {chicken: 300, sticky-rice: 100, garlic: 12, jujube: 6, leek: 10, salt: 3, water: 450}

yukgaejang:
  names: [Spicy beef soup/yukgaejang, ユッケジャン/ユッケジャンスープ, 육개장, 韩式辣牛肉汤, 韓式辣牛肉湯, Canh bò cay Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {beef-round: 60, leek: 45, fern: 30, bean-sprouts: 40, egg: 20, chili-powder: 4, chili-oil: 6, soy-sauce: 15, garlic: 4, beef-stock: 290}

yukgaejang-set:
  names: [Spicy beef soup with rice, ユッケジャン定食/ユッケジャンクッパ, 육개장 백반/소고기국밥, 辣牛肉汤套餐, 辣牛肉湯套餐, Cơm canh bò cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {yukgaejang: 1, rice: 1}
  picture: yukgaejang

sundae-gukbap:
  names: [Blood sausage soup with rice/sundae gukbap/sundaeguk, スンデクッパ, 순대국밥/순댓국/순대국, 米肠汤饭, 血腸湯飯, Canh dồi với cơm Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  includes: {korean-blood-sausage: 0.45}
  recipe: {rice: 200, pork-jowl: 35, pork-stomach: 35, garlic-chives: 10, perilla-seed: 4, salt: 2, chinese-stock: 380}

pork-gukbap:
  names: [Pork soup with rice/dwaeji gukbap/gukbap, テジクッパ/クッパ, 돼지국밥/국밥, 韩式猪肉汤饭, 韓式豬肉湯飯, Canh thịt heo với cơm Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {rice: 200, pork: 105, garlic-chives: 15, leek: 10, chili-powder: 2, salt: 2.5, chinese-stock: 400}

bean-sprout-soup:
  names: [Soybean sprout soup/kongnamul guk, 豆もやしスープ/コンナムルクク, 콩나물국, 黄豆芽汤, 黃豆芽湯, Canh giá đậu nành]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {soybean-sprouts: 65, leek: 6, garlic: 2, salt: 1.8, anchovy-stock: 230}

bean-sprout-soup-set:
  names: [Sprout soup with rice and omelette, 豆もやしスープ定食, 콩나물국 백반, 黄豆芽汤套餐, 黃豆芽湯套餐, Cơm canh giá đậu nành]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {bean-sprout-soup: 1, rice: 1, gyeranmari: 1, stir-fried-anchovies: 1}

bean-sprout-gukbap:
  names: [Kongnamul gukbap/bean sprout rice soup, コンナムルクッパ/豆もやしクッパ, 콩나물국밥/콩나물해장국, 豆芽汤饭, 黃豆芽湯飯, Cơm chan canh giá Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  includes: {bean-sprout-soup: 1.4}
  recipe: {rice: 190, egg: 50, kimchi: 20}
  picture: bean-sprout-soup

dried-pollock-soup:
  names: [Dried pollock soup/bugeoguk, プゴク/干しダラのスープ, 북엇국/북어국/황태국/황태해장국, 明太鱼汤, 明太魚湯, Canh cá minh thái khô]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {pollock-dried: 15, egg: 25, tofu: 30, daikon: 30, leek: 8, sesame-oil: 3, light-soy-sauce: 7, water: 230}

dried-pollock-soup-set:
  names: [Dried pollock soup with rice, プゴク定食, 북엇국 백반/황태국 백반, 明太鱼汤套餐, 明太魚湯套餐, Cơm canh cá khô Hàn Quốc]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 set
  setMeal: {dried-pollock-soup: 1, rice: 1, kkakdugi: 1}

beef-radish-soup:
  names: [Beef and radish soup/sogogi muguk, 牛肉と大根のスープ/ソゴギムグク, 소고기뭇국/소고기무국/뭇국/무국, 韩式牛肉萝卜汤, 韓式牛肉蘿蔔湯, Canh bò củ cải]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {beef: 35, daikon: 70, leek: 8, garlic: 2, sesame-oil: 2, light-soy-sauce: 9, water: 200}

beef-radish-soup-set:
  names: [Beef and radish soup with rice, 牛肉と大根のスープ定食, 소고기뭇국 백반, 牛肉萝卜汤套餐, 牛肉蘿蔔湯套餐, Cơm canh bò củ cải]
  category: meal
  slots: [breakfast, dinner]
  serving: 1 set
  setMeal: {beef-radish-soup: 1, rice: 1}
  picture: beef-radish-soup

doenjang-soup:
  names: [Korean soybean paste soup/doenjang guk, テンジャンクク, 배추된장국/된장국/시래기국/우거지국, 韩式白菜大酱汤, 韓式白菜大醬湯, Canh cải nấu tương]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {doenjang: 17, napa-cabbage: 50, tofu: 20, leek: 6, garlic: 2, anchovy-stock: 210}
  picture: doenjang-stew

tteokguk:
  names: [Rice cake soup/tteokguk, トック/トックク, 떡국, 韩式年糕汤, 韓式年糕湯, Canh bánh gạo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-cake: 170, beef-round: 30, egg: 30, leek: 8, nori: 1, light-soy-sauce: 10, sesame-oil: 2, beef-stock: 340}

mandu-soup:
  names: [Korean dumpling soup/manduguk, マンドゥクク/韓国餃子スープ, 만둣국/만두국/떡만둣국/떡만두국, 韩式饺子汤, 韓式餃子湯, Canh mandu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {steamed-mandu: 1}
  recipe: {rice-cake: 40, egg: 25, leek: 8, light-soy-sauce: 8, beef-stock: 340}
