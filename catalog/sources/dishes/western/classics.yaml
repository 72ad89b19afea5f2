spaghetti-bolognese:
  names: [Spaghetti bolognese/spaghetti/pasta/meat sauce pasta, ミートソーススパゲッティ/ボロネーゼ/パスタ/スパゲティ, 미트소스 스파게티/스파게티/파스타, 肉酱意大利面/意大利面/意面/肉酱意面, 肉醬義大利麵/義大利麵, Mì Ý sốt bò băm/mì Ý]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 380
  recipe: {pasta: 210, ground-beef: 55, canned-tomato: 90, onion: 30, carrot: 12, garlic: 2, olive-oil: 6, parmesan: 5, salt: 1}

toast-and-egg-set:
  names: [Toast with egg and salad, トーストと目玉焼きのセット/モーニングセット, 토스트 달걀 세트, 吐司煎蛋套餐, 吐司荷包蛋套餐, Bánh mì nướng với trứng và salad]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {fried-egg: 1, toast: 1, green-salad: 1}

yogurt-banana-set:
  names: [Yogurt with banana and coffee, ヨーグルトとバナナとコーヒー, 요거트와 바나나와 커피, 酸奶香蕉配咖啡, 優格香蕉配咖啡, Sữa chua với chuối và cà phê]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {yogurt: 1, banana: 1, coffee: 1}

hamburger:
  names: [Hamburger/burger, ハンバーガー/バーガー, 햄버거/버거, 汉堡包/汉堡, 漢堡, Bánh hamburger/burger]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 185
  recipe: {burger-bun: 65, ground-beef: 85, lettuce: 10, tomato: 20, onion: 10, ketchup: 12, mayonnaise: 5, salt: 0.7}

margherita-pizza:
  names: [Margherita pizza/pizza, マルゲリータ/ピザ/ピッツァ, 마르게리타 피자/피자, 玛格丽特披萨/披萨/比萨, 瑪格麗特披薩/披薩, Pizza Margherita/pizza]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 230
  pieceCount: 6
  recipe: {pizza-crust: 120, mozzarella: 70, tomato-sauce: 55, olive-oil: 5, basil: 2}

ham-sandwich:
  names: [Ham and cheese sandwich/sandwich, ハムチーズサンド/サンドイッチ/サンド, 햄 치즈 샌드위치/샌드위치, 火腿芝士三明治/三明治, 火腿起司三明治/三明治, Sandwich giăm bông phô mai/sandwich]
  category: meal
  slots: [breakfast, lunch]
  serving: 2 piece
  recipe: {bread: 70, ham: 30, cheese: 18, lettuce: 15, tomato: 20, mayonnaise: 7}

pancakes:
  names: [Pancakes/pancake/hotcakes, パンケーキ/ホットケーキ, 팬케이크/핫케이크, 美式松饼/松饼, 美式鬆餅/鬆餅, Bánh pancake]
  category: meal
  slots: [breakfast, snack]
  serving: 3 sheet
  servedGrams: 180
  recipe: {pancake-mix: 65, milk: 55, egg: 25, butter: 7, maple-syrup: 18, strawberry: 25}

oatmeal:
  names: [Oatmeal with fruit/oatmeal/porridge/oats, オートミール, 오트밀, 燕麦粥/麦片粥, 燕麥粥, Cháo yến mạch/yến mạch]
  category: meal
  slots: [breakfast]
  serving: 1 bowl
  recipe: {oats: 40, milk: 150, water: 50, banana: 45, blueberry: 20, honey: 6}

roast-chicken:
  names: [Roast chicken with vegetables/roast chicken/rotisserie chicken, ローストチキン, 로스트 치킨, 烤鸡腿配蔬菜/烤鸡, 烤雞腿佐時蔬/烤雞, Đùi gà nướng rau củ/gà nướng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 300
  recipe: {chicken-thigh: 170, potato: 110, broccoli: 50, carrot: 30, olive-oil: 6, garlic: 3, salt: 1.8}

beef-steak:
  names: [Steak with fries/steak/beef steak, ビーフステーキ/ステーキ, 스테이크, 牛排, 牛排, Bò bít tết/bít tết]
  category: meal
  slots: [dinner]
  serving: 1 plate
  servedGrams: 245
  recipe: {beef-steak: 170, french-fries: 70, broccoli: 40, butter: 5, salt: 1.8}

strawberry-shortcake:
  names: [Strawberry shortcake/cake, ショートケーキ/ケーキ, 딸기 생크림 케이크/케이크, 草莓奶油蛋糕/蛋糕, 草莓鮮奶油蛋糕/蛋糕, Bánh kem dâu/bánh kem]
  category: side
  slots: [snack]
  serving: 1 wedge
  servedGrams: 108
  recipe: {egg: 22, flour: 13, sugar: 17, butter: 3, cream: 35, strawberry: 25}
