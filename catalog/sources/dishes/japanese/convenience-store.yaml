makunouchi-bento:
  names: [Makunouchi bento/bento/bento box, 幕の内弁当/まくのうちべんとう/弁当/お弁当/べんとう/おべんとう/コンビニ弁当, 마쿠노우치 도시락/일본식 도시락/벤토, 幕之内便当/日式便当, 幕之內便當/日式便當, Cơm hộp makunouchi/bento/cơm hộp Nhật]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  recipe: {rice: 210, salmon-salted: 35, chicken-karaage: 45, egg-rolled: 30, kamaboko: 10, broccoli-boiled: 20, carrot: 15, lotus-root: 15, umeboshi: 4, soy-sauce: 6, sugar: 3, oil: 3}
  picture: bento

salmon-bento:
  names: [Salmon bento, 鮭弁当/さけべんとう/しゃけ弁/しゃけべん, 연어 도시락, 三文鱼便当, 鮭魚便當, Cơm hộp cá hồi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  recipe: {rice: 200, salmon-salted: 65, egg-rolled: 30, broccoli-boiled: 20, umeboshi: 4}
  includes: {kinpira: 0.5}
  picture: bento

nori-bento:
  names: [Nori bento/noriben, のり弁当/のり弁/のりべん/海苔弁当, 노리벤/김 도시락, 海苔便当, 海苔便當, Cơm hộp rong biển]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  recipe: {rice: 230, nori: 2, bonito-flakes: 2, soy-sauce: 6, pollock: 45, breadcrumbs: 9, flour: 10, chikuwa: 25, oil: 15, mayonnaise: 6, pickled-radish: 8}
  includes: {kinpira: 0.3}

karaage-bento:
  names: [Karaage bento/fried chicken bento, 唐揚げ弁当/からあげべんとう/から揚げ弁当/からあげ弁当, 가라아게 도시락, 日式炸鸡便当, 唐揚雞便當, Cơm hộp gà karaage]
  category: meal
  slots: [lunch, dinner]
  serving: 1 box
  recipe: {rice: 230, chicken-karaage: 120, lettuce: 10, lemon: 5, umeboshi: 4}
  includes: {japanese-potato-salad: 0.3}

salad-chicken:
  names: [Salad chicken/ready-to-eat chicken breast, サラダチキン, 샐러드 치킨/편의점 닭가슴살, 即食鸡胸肉, 即食雞胸肉/舒肥雞胸, Ức gà ăn liền]
  category: side
  slots: [breakfast, lunch, dinner, snack]
  serving: 1 pack
  servedGrams: 110
  recipe: {chicken-breast: 110, salt: 1.2, starch: 1}

fried-chicken-fillet:
  names: [Convenience store fried chicken/boneless fried chicken, コンビニのフライドチキン/コンビニチキン/ファミチキ/ななチキ/Lチキ, 편의점 치킨, 便利店炸鸡, 超商炸雞, Gà rán cửa hàng tiện lợi]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 piece
  servedGrams: 95
  recipe: {chicken-thigh: 78, flour: 11, starch: 4, oil: 6, salt: 1.2}

corn-dog:
  names: [Corn dog, アメリカンドッグ, 콘도그, 玉米热狗, 炸熱狗, Xúc xích tẩm bột chiên]
  category: side
  slots: [snack]
  serving: 1 stick
  servedGrams: 100
  picture: korean-corn-dog
  recipe: {pancake-mix: 38, milk: 22, egg: 6, frankfurter: 30, oil: 9, ketchup: 6}
