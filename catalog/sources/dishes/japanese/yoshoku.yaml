katsu-curry:
  names: [Katsu curry/pork cutlet curry, カツカレー, 돈가스 카레/카츠 카레, 炸猪排咖喱饭/猪排咖喱, 豬排咖哩飯/豬排咖哩, Cơm cà ri thịt chiên xù/cà ri katsu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 230, pork-loin-cutlet: 95, onion: 50, carrot: 15, curry-roux: 22, oil: 3, water: 110, fukujinzuke: 10}

beef-curry-rice:
  names: [Beef curry rice/Japanese beef curry, ビーフカレー, 비프 카레/소고기 카레, 日式牛肉咖喱饭/牛肉咖喱饭, 牛肉咖哩飯, Cơm cà ri bò Nhật]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 220, beef: 65, onion: 60, potato: 40, carrot: 25, curry-roux: 22, oil: 4, water: 90, fukujinzuke: 10}
  picture: curry-rice

chicken-curry-rice:
  names: [Chicken curry rice/Japanese chicken curry, チキンカレーライス/チキンカレー, 치킨 카레라이스/치킨 카레, 日式鸡肉咖喱饭/咖喱鸡饭, 雞肉咖哩飯/咖哩雞飯, Cơm cà ri gà Nhật]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 220, chicken-thigh: 70, onion: 60, potato: 40, carrot: 25, curry-roux: 22, oil: 4, water: 90, fukujinzuke: 10}
  picture: curry-rice

hayashi-rice:
  names: [Hayashi rice/hashed beef rice, ハヤシライス/ハッシュドビーフ, 하이라이스/하야시라이스, 日式牛肉烩饭/林氏盖饭, 日式牛肉燴飯/香雅飯, Cơm bò sốt hayashi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 220, beef: 65, onion: 70, button-mushroom: 20, hayashi-roux: 20, ketchup: 8, butter: 4, water: 90, green-pea: 4}

omurice:
  names: [Omurice/omelette rice/omelet rice, オムライス, 오므라이스, 蛋包饭, 蛋包飯, Cơm cuộn trứng omurice/omurice]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 390
  recipe: {rice: 190, egg: 100, chicken-thigh: 40, onion: 35, ketchup: 40, milk: 12, butter: 8, oil: 5, salt: 1}

napolitan:
  names: [Napolitan spaghetti/napolitan/ketchup spaghetti, ナポリタン/スパゲッティナポリタン, 나폴리탄/나폴리탄 스파게티, 那不勒斯意面/拿坡里意面, 拿坡里義大利麵, Mì Ý Napolitan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {pasta: 230, sausage: 30, onion: 40, bell-pepper: 20, button-mushroom: 12, ketchup: 48, oil: 6, butter: 4, parmesan: 3}

mentaiko-pasta:
  names: [Mentaiko pasta/cod roe spaghetti/tarako pasta, 明太子パスタ/めんたいこぱすた/たらこパスタ/たらこスパゲッティ/明太パスタ, 명란 파스타, 明太子意面, 明太子義大利麵, Mì Ý trứng cá tuyết/mì Ý mentaiko]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {pasta: 240, mentaiko: 35, butter: 12, milk: 15, soy-sauce: 3, nori: 1, shiso: 1}

wafu-mushroom-pasta:
  names: [Japanese mushroom pasta/wafu pasta, きのこの和風パスタ/和風パスタ/わふうぱすた/きのこパスタ, 일본식 버섯 파스타/간장 버섯 파스타, 和风菌菇意面, 和風野菇義大利麵, Mì Ý nấm kiểu Nhật]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 335
  recipe: {pasta: 235, shimeji: 45, shiitake: 25, bacon: 18, butter: 6, olive-oil: 5, soy-sauce: 10, scallion: 4, nori: 1}

doria:
  names: [Doria/rice gratin, ドリア/ミートドリア/ミラノ風ドリア, 도리아/라이스 그라탱, 肉酱焗饭/焗饭, 肉醬焗烤飯/焗烤飯, Cơm đút lò phô mai/doria]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 165, white-sauce: 110, ground-beef: 25, onion: 20, tomato-sauce: 30, cheese: 25, butter: 4, salt: 0.5}

macaroni-gratin:
  names: [Macaroni gratin/gratin, マカロニグラタン/グラタン/エビグラタン, 마카로니 그라탱/그라탱/그라탕, 奶油焗通心粉, 焗烤通心粉/焗烤, Nui đút lò sốt kem/gratin]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 310
  recipe: {pasta: 90, milk: 150, flour: 12, butter: 13, shrimp: 35, onion: 35, cheese: 22, breadcrumbs: 3, salt: 1}

cream-stew:
  names: [Cream stew/white stew, クリームシチュー/シチュー/ホワイトシチュー, 크림 스튜, 奶油炖菜, 奶油燉菜/白醬燉菜, Gà hầm sốt kem kiểu Nhật]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 340
  recipe: {chicken-thigh: 60, potato: 55, onion: 45, carrot: 25, broccoli: 20, milk: 100, flour: 10, butter: 9, bouillon-cube: 2.5, salt: 0.6, water: 50}

cabbage-rolls:
  names: [Cabbage rolls/stuffed cabbage, ロールキャベツ, 양배추 롤/롤캐비지, 卷心菜肉卷/包菜卷, 高麗菜捲, Bắp cải cuộn thịt kiểu Nhật/bắp cải cuộn thịt]
  category: side
  slots: [lunch, dinner]
  serving: 2 piece
  servedGrams: 300
  recipe: {cabbage: 130, ground-pork: 40, ground-beef: 30, bacon: 10, onion: 25, breadcrumbs: 5, egg: 8, bouillon-cube: 2.5, salt: 0.6, ketchup: 10, water: 90}

potato-croquette:
  names: [Potato croquette/croquette/korokke, コロッケ/ポテトコロッケ/牛肉コロッケ, 감자 고로케/고로케/크로켓, 可乐饼/土豆可乐饼, 可樂餅, Bánh khoai tây chiên xù/korokke]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 piece
  servedGrams: 80
  recipe: {potato-steamed: 50, ground-beef: 10, onion: 10, flour: 3, egg: 4, breadcrumbs: 6, oil: 9, salt: 0.4}

cream-croquette:
  names: [Crab cream croquette/cream croquette, カニクリームコロッケ/クリームコロッケ, 게살 크림 고로케/크림 고로케, 蟹肉奶油可乐饼, 蟹肉奶油可樂餅, Bánh kem cua chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 2 piece
  servedGrams: 120
  recipe: {white-sauce: 70, crab: 15, onion: 12, flour: 7, egg: 7, breadcrumbs: 10, oil: 15, salt: 0.3}
  picture: potato-croquette

menchi-katsu:
  names: [Menchi katsu/minced meat cutlet, メンチカツ/ミンチカツ/メンチ, 멘치카츠/민스 커틀릿, 日式炸肉饼, 日式炸肉餅, Thịt băm chiên xù/menchi katsu]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 95
  recipe: {ground-pork: 30, ground-beef: 25, onion: 25, flour: 4, egg: 7, breadcrumbs: 10, oil: 9, salt: 0.7}
  picture: potato-croquette

tofu-hamburg-steak:
  names: [Tofu hamburg steak/tofu patty, 豆腐ハンバーグ/とうふはんばーぐ, 두부 함박스테이크/두부 스테이크, 豆腐汉堡肉饼, 豆腐漢堡排, Bít tết đậu phụ thịt băm]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 200
  recipe: {tofu: 70, ground-chicken: 55, onion: 25, breadcrumbs: 7, egg: 10, oil: 4, soy-sauce: 9, mirin: 8, broccoli: 25, carrot: 20}
  picture: hamburg-steak

cheese-hamburg-steak:
  names: [Cheese-filled hamburg steak/cheese hamburg steak, チーズハンバーグ/チーズインハンバーグ, 치즈 함박스테이크, 芝士汉堡肉饼, 起司漢堡排, Bít tết thịt băm phô mai]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  includes: {hamburg-steak: 1}
  recipe: {cheese: 22}
  picture: hamburg-steak

taco-rice:
  names: [Taco rice, タコライス, 타코 라이스, 塔可饭, 塔可飯, Cơm taco]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice: 200, ground-beef: 65, onion: 20, lettuce: 30, tomato: 45, cheddar: 18, ketchup: 15, worcestershire-sauce: 6, chili-powder: 0.5, oil: 2}
