pepperoni-pizza:
  names: [Pepperoni pizza/pizza slice/slice of pizza, ペパロニピザ/サラミピザ, 페퍼로니 피자, 意式辣肠披萨/萨拉米披萨, 美式臘腸披薩/臘腸披薩, Pizza pepperoni]
  category: meal
  slots: [lunch, dinner]
  serving: 2 wedge
  servedGrams: 205
  recipe: {pizza-crust: 112, mozzarella: 58, salami: 22, tomato-sauce: 42, olive-oil: 3, salt: 0.5}

sausage-pizza:
  names: [Sausage pizza/supreme pizza/tavern-style pizza/meat pizza, ミックスピザ/ソーセージピザ, 콤비네이션 피자/소시지 피자, 至尊披萨/香肠披萨, 總匯披薩/香腸披薩, Pizza xúc xích/pizza thập cẩm]
  category: meal
  slots: [lunch, dinner]
  serving: 2 wedge
  servedGrams: 240
  picture: pepperoni-pizza
  recipe: {pizza-crust: 112, mozzarella: 58, sausage-fresh: 45, tomato-sauce: 42, bell-pepper: 12, onion: 12, olive-oil: 3, salt: 0.5}

vegetable-pizza:
  names: [Veggie pizza/vegetable pizza/mushroom pizza, 野菜ピザ/やさいピザ, 채소 피자/야채 피자, 蔬菜披萨, 蔬菜披薩, Pizza rau củ/pizza chay]
  category: meal
  slots: [lunch, dinner]
  serving: 2 wedge
  servedGrams: 230
  recipe: {pizza-crust: 112, mozzarella: 52, tomato-sauce: 42, bell-pepper: 18, onion: 15, button-mushroom: 20, olive: 8, olive-oil: 3, salt: 0.5}

deep-dish-pizza:
  names: [Deep-dish pizza/deep dish/Chicago pizza, シカゴピザ/ディープディッシュピザ, 시카고 피자/딥디시 피자, 芝加哥深盘披萨, 芝加哥深盤披薩, Pizza đế dày Chicago]
  category: meal
  slots: [lunch, dinner]
  serving: 1 wedge
  servedGrams: 225
  recipe: {pizza-crust: 80, mozzarella: 68, sausage-fresh: 35, canned-tomato: 70, parmesan: 3, oil: 7, salt: 0.7}

carbonara:
  names: [Spaghetti carbonara/carbonara, カルボナーラ, 까르보나라/카르보나라, 培根蛋酱意面/奶油培根意面/卡邦尼, 培根蛋奶義大利麵/奶油培根義大利麵, Mì Ý carbonara/mì Ý sốt kem]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 320
  recipe: {pasta: 220, bacon: 38, egg: 45, parmesan: 15, cream: 15, black-pepper: 0.5}

spaghetti-and-meatballs:
  names: [Spaghetti and meatballs/meatball pasta, ミートボールスパゲッティ/ミートボールパスタ, 미트볼 스파게티, 肉丸意面, 肉丸義大利麵, Mì Ý thịt viên]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 400
  recipe: {pasta: 200, ground-beef: 80, breadcrumbs: 8, egg: 10, tomato-sauce: 120, olive-oil: 4, parmesan: 5, salt: 0.6}

tomato-pasta:
  names: [Pasta with tomato sauce/penne marinara/pasta pomodoro/tomato pasta/penne, トマトソースパスタ/トマトパスタ/ポモドーロ/ペンネ, 토마토 파스타/토마토 스파게티, 番茄意面, 番茄義大利麵/紅醬義大利麵, Mì Ý sốt cà chua/nui sốt cà chua]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 340
  recipe: {pasta: 220, canned-tomato: 130, onion: 20, garlic: 3, olive-oil: 10, parmesan: 5, basil: 1, salt: 0.6}

arrabbiata:
  names: [Penne arrabbiata/arrabbiata, ペンネアラビアータ/アラビアータ, 아라비아타, 香辣番茄通心粉, 辣味番茄筆管麵, Nui sốt cà chua cay/arrabbiata]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 325
  picture: tomato-pasta
  recipe: {pasta: 220, canned-tomato: 130, garlic: 5, chili-dried: 0.5, olive-oil: 13, salt: 0.6}

vodka-pasta:
  names: [Penne alla vodka/vodka pasta/tomato cream pasta, トマトクリームパスタ, 로제 파스타, 番茄奶油意面, 粉紅醬義大利麵, Nui sốt kem cà chua]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 330
  picture: tomato-pasta
  recipe: {pasta: 220, canned-tomato: 95, cream: 35, onion: 15, olive-oil: 5, parmesan: 6, salt: 0.6}

chicken-alfredo:
  names: [Chicken Alfredo/fettuccine Alfredo/Alfredo/cream pasta, チキンクリームパスタ/クリームパスタ/フェットチーネ, 치킨 크림 파스타/크림 파스타/알프레도, 奶油鸡肉意面/白酱意面, 白醬雞肉義大利麵/白醬義大利麵, Mì Ý gà sốt kem/Alfredo]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 360
  recipe: {pasta: 200, chicken-breast: 100, cream: 45, milk: 30, butter: 7, parmesan: 15, garlic: 2, salt: 0.7}

pesto-pasta:
  names: [Pesto pasta/pesto/Genovese, ジェノベーゼ/バジルパスタ, 바질 페스토 파스타/바질 파스타, 青酱意面/罗勒意面, 青醬義大利麵, Mì Ý sốt pesto]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {pasta: 220, basil: 12, pine-nut: 6, parmesan: 9, olive-oil: 15, garlic: 2, cherry-tomato: 40}

aglio-e-olio:
  names: [Spaghetti aglio e olio/aglio e olio/garlic pasta, ペペロンチーノ/アーリオオーリオ, 알리오 올리오/오일 파스타, 蒜香意面, 蒜香義大利麵/清炒義大利麵, Mì Ý dầu tỏi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {pasta: 230, olive-oil: 18, garlic: 9, chili-dried: 0.5, parsley: 2, water: 20}

lasagna:
  names: [Lasagna/lasagne/baked ziti, ラザニア, 라자냐, 千层面/肉酱千层面, 千層麵, Lasagna/mì Ý nướng nhiều lớp]
  category: meal
  slots: [lunch, dinner]
  serving: 1 wedge
  servedGrams: 290
  recipe: {pasta: 100, ground-beef: 60, tomato-sauce: 95, ricotta: 35, mozzarella: 30, onion: 15, parmesan: 5, salt: 0.5}

mac-and-cheese:
  names: [Mac and cheese/macaroni and cheese/mac n cheese, マカロニチーズ/マッケンチーズ, 맥앤치즈, 芝士通心粉, 起司通心粉, Nui phô mai/mac and cheese]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 260
  recipe: {pasta: 150, cheddar: 42, milk: 75, butter: 8, flour: 5}

ravioli:
  names: [Cheese ravioli/ravioli/tortellini, ラビオリ, 라비올리, 意式芝士饺/意大利饺, 義大利起司餃/義大利餃, Ravioli phô mai/ravioli]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 290
  recipe: {pasta: 135, ricotta: 60, parmesan: 10, egg: 10, tomato-sauce: 90, olive-oil: 5}

mushroom-risotto:
  names: [Mushroom risotto/risotto, きのこリゾット/リゾット, 버섯 리소토/리소토/리조또, 蘑菇烩饭/意式烩饭, 野菇燉飯/燉飯, Cơm Ý nấm/risotto]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 330
  recipe: {rice-raw: 70, button-mushroom: 70, onion: 25, chicken-stock: 220, white-wine: 15, butter: 10, olive-oil: 5, parmesan: 14, salt: 1.2}

chicken-parmesan:
  names: [Chicken Parmesan with spaghetti/chicken Parmesan/chicken parm/chicken parmigiana, チキンパルミジャーナ, 치킨 파르미자나, 帕玛森鸡排, 帕瑪森雞排, Gà phủ phô mai Parmesan]
  category: meal
  slots: [dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {chicken-breast: 140, breadcrumbs: 18, egg: 12, oil: 13, mozzarella: 30, parmesan: 7, tomato-sauce: 90, pasta: 110, salt: 0.8}

garlic-bread:
  names: [Garlic bread/garlic toast/breadsticks, ガーリックトースト/ガーリックブレッド, 마늘빵/갈릭 브레드, 蒜香面包/蒜蓉面包, 大蒜麵包/香蒜麵包, Bánh mì bơ tỏi]
  category: side
  slots: [lunch, dinner]
  serving: 2 slice
  servedGrams: 60
  recipe: {baguette: 50, butter: 11, garlic: 3, parsley: 0.5}

cheese-pizza:
  names: [Cheese pizza/plain pizza, チーズピザ, 치즈 피자, 芝士披萨, 起司披薩, Pizza phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 2 slice
  servedGrams: 200
  recipe: {pizza-crust: 115, tomato-sauce: 40, mozzarella: 55, cheddar: 12, olive-oil: 3}
