cheese-tteokbokki:
  names: [Cheese tteokbokki, チーズトッポッキ, 치즈떡볶이, 芝士炒年糕, 起司辣炒年糕, Bánh gạo cay phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  includes: {tteokbokki: 1}
  recipe: {mozzarella: 35}
  picture: tteokbokki

rose-tteokbokki:
  names: [Rosé tteokbokki, ロゼトッポッキ, 로제떡볶이, 奶油辣炒年糕, 粉紅醬辣炒年糕, Bánh gạo sốt kem cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  includes: {tteokbokki: 0.9}
  recipe: {cream: 30, milk: 40, sausage: 20}
  picture: tteokbokki

rabokki:
  names: [Rabokki, ラッポッキ, 라볶이, 拉面炒年糕, 辣炒年糕泡麵, Mì bánh gạo cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  includes: {tteokbokki: 0.75}
  recipe: {instant-noodles-unseasoned-dry: 50, gochujang: 8, water: 110}
  picture: tteokbokki

steamed-mandu:
  names: [Steamed mandu/mandu/Korean dumplings, マンドゥ/韓国蒸し餃子, 고기만두/만두/찐만두, 韩式蒸饺, 韓式蒸餃, Mandu hấp/bánh xếp Hàn Quốc]
  category: meal
  slots: [lunch, dinner, snack]
  serving: 6 piece
  recipe: {dumpling-wrapper: 54, ground-pork: 60, tofu: 25, glass-noodles: 15, garlic-chives: 15, onion: 15, soy-sauce: 7, sesame-oil: 3}

kimchi-mandu:
  names: [Kimchi mandu/kimchi dumplings, キムチマンドゥ, 김치만두, 泡菜饺子, 泡菜蒸餃, Mandu kim chi]
  category: meal
  slots: [lunch, dinner]
  serving: 6 piece
  recipe: {dumpling-wrapper: 54, ground-pork: 45, tofu: 25, glass-noodles: 15, kimchi: 50, soy-sauce: 4, sesame-oil: 4}
  picture: steamed-mandu

korean-blood-sausage:
  names: [Korean blood sausage/soondae, スンデ, 순대/찰순대, 韩式米肠, 韓式血腸, Dồi Hàn Quốc]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 plate
  recipe: {glass-noodles-dry: 45, water: 60, sticky-rice: 20, pork-offal: 25, pork-liver: 22, onion: 10, lard: 5, salt: 2}

fish-cake-skewers:
  names: [Fish cake skewers/eomuk/odeng, 韓国おでん/オムク, 어묵꼬치/오뎅/어묵탕/어묵국, 韩式鱼饼串, 韓式魚板串, Chả cá xiên Hàn Quốc]
  category: side
  slots: [lunch, dinner, snack]
  serving: 2 skewer
  recipe: {eomuk: 90, daikon: 20, leek: 5, light-soy-sauce: 4, anchovy-stock: 150}

street-toast:
  names: [Korean street toast/gilgeori toast, 韓国トースト/キルゴリトースト, 길거리토스트/햄치즈토스트/이삭토스트, 韩式街头吐司, 韓式街頭吐司, Bánh mì nướng kẹp trứng Hàn Quốc]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {bread: 70, egg: 50, cabbage: 35, carrot: 8, ham: 15, cheese: 15, margarine: 8, ketchup: 10, sugar: 4}

korean-corn-dog:
  names: [Korean corn dog/cheese corn dog, チーズハットグ/ハットグ, 치즈 핫도그/감자핫도그/명랑핫도그/핫도그, 韩式芝士热狗棒, 韓式起司熱狗, Hotdog phô mai Hàn Quốc]
  category: side
  slots: [snack]
  serving: 1 stick
  servedGrams: 120
  recipe: {flour: 32, water: 22, frankfurter: 22, mozzarella: 22, breadcrumbs: 7, oil: 10, sugar: 6, ketchup: 8}

seafood-pajeon:
  names: [Seafood scallion pancake/haemul pajeon/pajeon, 海鮮チヂミ/チヂミ/パジョン, 해물파전/파전/부침개/전, 韩式海鲜葱饼, 韓式海鮮煎餅, Bánh xèo hải sản Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1/2 sheet
  servedGrams: 200
  recipe: {flour: 48, water: 55, egg: 25, scallion: 45, squid: 25, shrimp: 20, oil: 15, salt: 1.2}

chive-jeon:
  names: [Korean chive pancake/buchujeon, ニラチヂミ, 부추전/정구지전, 韩式韭菜饼, 韓式韭菜煎餅, Bánh hẹ chiên Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 150
  recipe: {flour: 45, water: 55, garlic-chives: 50, squid: 15, chili: 3, oil: 12, salt: 1}
  picture: seafood-pajeon

kimchi-jeon:
  names: [Kimchi pancake/kimchijeon, キムチチヂミ, 김치전/김치부침개, 泡菜饼, 泡菜煎餅, Bánh kim chi chiên]
  category: side
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 160
  recipe: {flour: 45, water: 45, kimchi: 70, onion: 15, oil: 12}

fried-seaweed-rolls:
  names: [Fried seaweed rolls/gimmari, キムマリ, 김말이/김말이튀김, 炸紫菜卷, 炸海苔捲, Rong biển cuộn chiên]
  category: side
  slots: [lunch, dinner]
  serving: 3 piece
  picture: chinese-spring-rolls
  recipe: {glass-noodles: 55, nori: 2, tempura-flour: 16, oil: 11, soy-sauce: 4}

sotteok:
  names: [Sausage and rice cake skewer, ソトクソトク, 소떡소떡/소떡, 香肠年糕串, 香腸年糕串, Xiên xúc xích bánh gạo]
  category: side
  slots: [lunch, dinner]
  serving: 1 skewer
  picture: yakitori
  recipe: {rice-cake: 60, sausage: 50, ketchup: 9, gochujang: 5, starch-syrup: 6, oil: 3}
