# Restaurant portions of eating-out types, in display order.
defaults: {category: meal, slots: [lunch, dinner], serving: 1 serving}

rough-ramen:
  names: [Ramen, ラーメン, 라멘, 拉面, 拉麵, Mì ramen]
  picture: shoyu-ramen
  includes: {shoyu-ramen: 1.1}
  recipe: {pork-belly: 15, lard: 5}

rough-curry:
  names: [Curry, カレー, 카레, 咖喱, 咖哩, Cà ri]
  picture: curry-rice
  includes: {curry-rice: 1.2}

rough-sushi:
  names: [Sushi, 寿司, 초밥, 寿司, 壽司, Sushi]
  picture: nigiri-sushi
  includes: {nigiri-sushi: 1.3}

rough-set-meal:
  names: [Set meal, 定食, 백반·정식, 套餐, 定食套餐, Cơm phần]
  picture: karaage-set
  includes: {karaage-set: 0.5, tonkatsu-set: 0.5}

rough-fish-set:
  names: [Fish set meal, 魚の定食, 생선 정식, 鱼类套餐, 魚類定食, Cơm phần cá]
  picture: grilled-salmon-set
  includes: {grilled-salmon-set: 1.2, tamagoyaki: 0.5}

rough-rice-bowl:
  names: [Rice bowl, 丼もの, 덮밥, 盖饭, 丼飯, Cơm tô]
  picture: gyudon
  includes: {gyudon: 0.6, oyakodon: 0.5}

rough-noodles:
  names: [Udon or soba, うどん・そば, 우동·국수, 乌冬面或荞麦面, 烏龍麵或蕎麥麵, Mì udon hoặc soba]
  picture: kitsune-udon
  includes: {kitsune-udon: 0.5, zaru-soba: 0.5, shrimp-tempura: 0.4}

rough-noodle-soup:
  names: [Noodle soup, フォー・汁麺, 쌀국수·탕면, 汤面或汤粉, 湯麵或河粉, Phở hoặc bún]
  picture: beef-pho
  includes: {beef-pho: 0.5, beef-noodle-soup: 0.5}

rough-pasta:
  names: [Pasta, パスタ, 파스타, 意大利面, 義大利麵, Mì Ý]
  picture: spaghetti-bolognese
  includes: {spaghetti-bolognese: 1.2}

rough-pizza:
  names: [Pizza, ピザ, 피자, 披萨, 披薩, Pizza]
  picture: margherita-pizza
  includes: {margherita-pizza: 1.2}
  recipe: {salami: 15}

rough-burger:
  names: [Burger and fries, バーガーセット, 햄버거 세트, 汉堡套餐, 漢堡套餐, Burger và khoai tây chiên]
  picture: hamburger
  includes: {hamburger: 1}
  recipe: {french-fries: 130}

rough-sandwich:
  names: [Sandwich, サンドイッチ, 샌드위치, 三明治, 三明治, Bánh mì kẹp]
  picture: ham-sandwich
  includes: {ham-sandwich: 0.5, banh-mi: 0.6}

rough-fried-rice:
  names: [Fried rice, チャーハン, 볶음밥, 炒饭, 炒飯, Cơm chiên]
  picture: fried-rice
  includes: {fried-rice: 1.25}

rough-stir-fry:
  names: [Stir-fry with rice, 中華・炒め物, 볶음 요리와 밥, 炒菜配米饭, 熱炒配飯, Cơm với món xào]
  picture: mapo-tofu-set
  includes: {mapo-tofu: 0.7, tomato-egg-stir-fry: 0.5, shrimp-broccoli-stir-fry: 0.5, rice: 1.3}

rough-stew:
  names: [Stew with rice, チゲ・煮込み, 찌개·국밥, 炖菜配米饭, 燉菜配飯, Cơm với món hầm]
  picture: kimchi-stew
  includes: {kimchi-stew: 1.2, rice: 1.4, kimchi: 1}

rough-hot-pot:
  names: [Hot pot, 鍋, 전골·샤부샤부, 火锅, 火鍋, Lẩu]
  picture: hot-pot
  recipe: {beef: 100, pork-belly: 50, shrimp: 40, tofu: 80, napa-cabbage: 120, shiitake: 30, udon: 120, hot-pot-broth: 150, sesame-sauce: 25}

rough-barbecue:
  names: [Barbecue, 焼肉・BBQ, 고기구이, 烧烤, 燒烤, Đồ nướng]
  picture: barbecue
  includes: {rice: 1, kimchi: 1}
  recipe: {beef-rib: 90, pork-belly: 60, beef-skirt: 60, leaf-lettuce: 40, yakiniku-sauce: 30}

rough-steak:
  names: [Steak, ステーキ, 스테이크, 牛排, 牛排, Bít tết]
  picture: beef-steak
  includes: {beef-steak: 1.2, green-salad: 1}
  recipe: {bread-roll: 30}

rough-fried-chicken:
  names: [Fried chicken, フライドチキン, 치킨, 炸鸡, 炸雞, Gà rán]
  picture: karaage
  includes: {karaage: 2}

rough-dim-sum:
  names: [Dim sum, 点心・餃子, 딤섬·만두, 点心或饺子, 港式點心或餃子, Dim sum]
  picture: xiaolongbao
  includes: {xiaolongbao: 0.7, gyoza: 0.6, pork-bun: 1}

rough-bento:
  names: [Bento, 弁当, 도시락, 盒饭, 便當, Cơm hộp]
  picture: bento
  includes: {rice: 1.4, karaage: 0.6, grilled-salmon: 0.4, tamagoyaki: 0.5}
  recipe: {broccoli: 20}

rough-salad:
  names: [Salad bowl, サラダボウル, 샐러드 볼, 轻食沙拉, 輕食沙拉, Salad trộn]
  picture: green-salad
  includes: {green-salad: 2, boiled-egg: 1}
  recipe: {chicken-breast: 90, avocado: 40}

rough-breakfast:
  names: [Café breakfast, モーニング, 브런치, 西式早餐, 早午餐, Bữa sáng ở quán]
  slots: [breakfast]
  picture: toast-and-egg-set
  includes: {toast-and-egg-set: 1, coffee: 1}
  recipe: {bacon: 25}

rough-street-food:
  names: [Street food, 屋台・軽食, 분식, 街头小吃, 夜市小吃, Đồ ăn vặt]
  picture: tteokbokki
  includes: {tteokbokki: 0.6, grilled-pork-skewers: 0.6}

rough-drinking-party:
  names: [Drinking party, 飲み会, 술자리·회식, 聚餐喝酒, 聚餐喝酒, Bữa nhậu]
  picture: drinking-party
  includes: {beer: 3, karaage: 0.7, grilled-pork-skewers: 0.7, gyoza: 0.5, green-salad: 1, salmon-onigiri: 1}
  recipe: {edamame: 40}

rough-buffet:
  names: [Buffet, ビュッフェ, 뷔페, 自助餐, 吃到飽, Buffet]
  picture: buffet
  includes: {beef-steak: 0.5, nigiri-sushi: 0.5, spaghetti-bolognese: 0.4, karaage: 0.4, green-salad: 1, strawberry-shortcake: 0.8}

rough-course-dinner:
  names: [Course dinner, コース料理, 코스 요리, 西餐套餐或宴席, 排餐或桌菜, Tiệc nhiều món]
  picture: course-dinner
  includes: {green-salad: 1, beef-steak: 0.7, strawberry-shortcake: 0.7, red-wine: 1}
  recipe: {sea-bream: 60, baguette: 45, butter: 10}

rough-cake:
  names: [Cake or dessert, ケーキ・デザート, 케이크·디저트, 蛋糕甜点, 蛋糕甜點, Bánh ngọt]
  category: side
  slots: [snack]
  serving: 1 serving
  picture: strawberry-shortcake
  includes: {strawberry-shortcake: 1.1}

rough-cafe-drink:
  names: [Café drink, カフェドリンク, 카페 음료, 咖啡或奶茶, 咖啡或手搖飲, Cà phê hoặc trà sữa]
  category: drink
  slots: [snack]
  serving: 1 glass
  picture: vietnamese-iced-coffee
  recipe: {coffee: 90, milk: 220, sugar: 15, whipped-cream: 8}
