croissant:
  names: [Croissant/butter croissant/croissants, クロワッサン, 크루아상/크로와상, 可颂/牛角包/羊角面包, 可頌/牛角麵包, Bánh sừng bò/croissant]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {croissant: 57}

chocolate-croissant:
  names: [Chocolate croissant/pain au chocolat, チョコクロワッサン/パンオショコラ, 초코 크루아상/뺑오쇼콜라, 巧克力可颂, 巧克力可頌, Bánh sừng bò sô-cô-la]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  picture: croissant
  recipe: {croissant: 60, dark-chocolate: 13}

blueberry-muffin:
  names: [Blueberry muffin/muffin/muffins, ブルーベリーマフィン/マフィン, 블루베리 머핀/머핀, 蓝莓玛芬/玛芬/麦芬, 藍莓瑪芬/瑪芬/馬芬, Bánh muffin việt quất/muffin]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  servedGrams: 110
  recipe: {flour: 37, sugar: 26, oil: 16, egg: 15, milk: 18, blueberry: 18, baking-powder: 1.5, salt: 0.3}

doughnut:
  names: [Glazed doughnut/donut/doughnut/donuts, ドーナツ/ドーナッツ, 도넛/도너츠, 甜甜圈, 甜甜圈/多拿滋, Bánh donut/donut]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {doughnut: 54, sugar: 10, oil: 2}

chocolate-chip-cookies:
  names: [Chocolate chip cookies/cookie/cookies/chocolate chip cookie, チョコチップクッキー/クッキー, 초코칩 쿠키/쿠키, 巧克力曲奇/曲奇, 巧克力豆餅乾/軟餅乾, Bánh quy sô-cô-la chip/cookie]
  category: side
  slots: [snack]
  serving: 2 sheet
  servedGrams: 42
  recipe: {flour: 14, butter: 8, brown-sugar: 9, egg: 4, dark-chocolate: 11, salt: 0.2}

brownie:
  names: [Brownie/brownies, ブラウニー, 브라우니, 布朗尼, 布朗尼, Bánh brownie]
  category: side
  slots: [snack]
  serving: 1 piece
  servedGrams: 60
  recipe: {dark-chocolate: 13, butter: 10, sugar: 16, egg: 13, flour: 9, cocoa: 2, walnut: 3}

cheesecake:
  names: [Cheesecake/New York cheesecake, チーズケーキ/ベイクドチーズケーキ/レアチーズケーキ, 치즈케이크, 芝士蛋糕/乳酪蛋糕, 起司蛋糕/乳酪蛋糕, Bánh phô mai/cheesecake]
  category: side
  slots: [snack]
  serving: 1 wedge
  servedGrams: 120
  recipe: {cream-cheese: 62, sugar: 17, egg: 16, cream: 10, hard-biscuit: 13, butter: 5, blueberry-jam: 8}

chocolate-cake:
  names: [Chocolate cake/birthday cake, チョコレートケーキ/チョコケーキ/ガトーショコラ, 초콜릿 케이크/초코 케이크, 巧克力蛋糕, 巧克力蛋糕, Bánh kem sô-cô-la/bánh socola]
  category: side
  slots: [snack]
  serving: 1 wedge
  servedGrams: 105
  recipe: {flour: 18, sugar: 28, egg: 16, milk: 16, butter: 13, cocoa: 5, dark-chocolate: 11, cream: 10, salt: 0.3}

apple-pie:
  names: [Apple pie/pie, アップルパイ, 애플파이/사과 파이, 苹果派, 蘋果派, Bánh táo nướng/bánh táo]
  category: side
  slots: [snack]
  serving: 1 wedge
  servedGrams: 125
  recipe: {apple: 80, flour: 26, butter: 16, sugar: 15, cinnamon: 0.3, salt: 0.3}

cinnamon-roll:
  names: [Cinnamon roll/cinnamon bun, シナモンロール, 시나몬 롤, 肉桂卷, 肉桂捲, Bánh cuộn quế]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  servedGrams: 100
  recipe: {bread-flour: 42, milk: 24, egg: 7, butter: 15, sugar: 24, cinnamon: 1.5, yeast: 1, salt: 0.5}

tiramisu:
  names: [Tiramisu, ティラミス, 티라미수, 提拉米苏, 提拉米蘇, Bánh tiramisu]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {mascarpone: 38, cream: 18, egg-yolk: 8, sugar: 11, sponge-cake: 22, coffee: 15, cocoa: 1.5}

banana-bread:
  names: [Banana bread/banana loaf/banana cake, バナナブレッド/バナナケーキ, 바나나 브레드, 香蕉面包/香蕉蛋糕, 香蕉蛋糕/香蕉磅蛋糕, Bánh mì chuối/bánh chuối nướng]
  category: side
  slots: [breakfast, snack]
  serving: 1 wedge
  servedGrams: 65
  recipe: {banana: 26, flour: 20, sugar: 13, butter: 8, egg: 8, walnut: 3, baking-powder: 0.7}

custard-pudding:
  names: [Custard pudding/pudding/flan/crème caramel, プリン/カスタードプリン, 푸딩/커스터드 푸딩, 焦糖布丁/布丁, 焦糖布丁/布丁, Bánh flan/caramen/kem flan]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {custard-pudding: 95, sugar: 6}

cream-puff:
  names: [Cream puff/profiterole/eclair, シュークリーム/エクレア, 슈크림/슈, 泡芙/奶油泡芙, 泡芙, Bánh su kem/su kem]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {cream-puff: 80}
