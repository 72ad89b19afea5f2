cheeseburger:
  names: [Cheeseburger/cheese burger/quarter pounder, チーズバーガー, 치즈버거, 芝士汉堡/吉士汉堡, 起司漢堡/吉事漢堡, Burger phô mai/cheeseburger]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 205
  recipe: {burger-bun: 65, ground-beef: 90, cheese: 18, lettuce: 10, tomato: 18, onion: 8, dill-pickle: 8, ketchup: 12, mayonnaise: 5, salt: 0.6}

double-cheeseburger:
  names: [Double cheeseburger/double burger/Big Mac/Whopper, ダブルチーズバーガー/ダブチ/ビッグマック, 더블 치즈버거/빅맥/와퍼, 双层芝士汉堡/巨无霸, 雙層起司漢堡/大麥克, Burger phô mai hai lớp/Big Mac]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 260
  picture: cheeseburger
  includes: {cheeseburger: 1}
  recipe: {ground-beef: 55, cheese: 16}

bacon-cheeseburger:
  names: [Bacon cheeseburger/bacon burger, ベーコンチーズバーガー, 베이컨 치즈버거, 培根芝士汉堡, 培根起司漢堡, Burger phô mai thịt xông khói]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 220
  picture: cheeseburger
  includes: {cheeseburger: 1}
  recipe: {bacon: 22}

veggie-burger:
  names: [Veggie burger/bean burger/plant-based burger, ベジバーガー/ソイバーガー, 베지 버거/비건 버거, 素食汉堡/素汉堡, 蔬食漢堡/素漢堡, Burger chay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 200
  picture: hamburger
  recipe: {burger-bun: 65, kidney-bean: 60, oats: 12, onion: 20, oil: 6, lettuce: 10, tomato: 20, ketchup: 12, salt: 1}

burger-and-fries:
  names: [Cheeseburger and fries/burger and fries/burger meal/burger combo, チーズバーガーとポテトのセット/バーガーセット, 치즈버거 세트/햄버거 세트, 汉堡薯条套餐/汉堡套餐, 漢堡薯條套餐/漢堡套餐, Combo burger và khoai tây chiên]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {cheeseburger: 1, french-fries: 1}

fried-chicken-sandwich:
  names: [Fried chicken sandwich/chicken sandwich/chicken burger/crispy chicken sandwich/McChicken, チキンバーガー/チキンフィレサンド, 치킨버거/싸이버거, 炸鸡汉堡/鸡腿堡/鸡肉汉堡/麦辣鸡腿堡/香辣鸡腿堡, 卡啦雞腿堡/炸雞漢堡/雞腿堡, Burger gà giòn/burger gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 200
  recipe: {burger-bun: 65, chicken-breast: 100, flour: 16, oil: 12, mayonnaise: 14, dill-pickle: 10, lettuce: 10, salt: 1.6}

fish-sandwich:
  names: [Fried fish sandwich/fish sandwich/fish burger/Filet-O-Fish, フィッシュバーガー/フィレオフィッシュ, 피시버거/생선 버거, 鳕鱼汉堡/麦香鱼, 鱈魚堡/麥香魚, Burger cá]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 145
  picture: fried-chicken-sandwich
  recipe: {burger-bun: 55, cod: 55, breadcrumbs: 10, oil: 8, mayonnaise: 16, cheese: 8, lettuce: 8, salt: 0.5}

grilled-chicken-sandwich:
  names: [Grilled chicken sandwich/grilled chicken burger, グリルチキンバーガー/グリルチキンサンド, 그릴드 치킨버거/닭가슴살 버거, 烤鸡汉堡/板烧鸡腿堡, 烤雞漢堡/嫩煎雞腿堡, Burger gà nướng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 210
  recipe: {burger-bun: 65, chicken-breast: 125, oil: 3, mayonnaise: 11, lettuce: 12, tomato: 25, red-onion: 6, salt: 1.2}

pulled-pork-sandwich:
  names: [Pulled pork sandwich/barbecue sandwich, プルドポークサンド, 풀드포크 샌드위치, 手撕猪肉汉堡, 手撕豬肉堡, Burger thịt heo xé]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 215
  recipe: {burger-bun: 65, pork-shoulder: 115, ketchup: 22, brown-sugar: 6, vinegar: 5, cabbage: 30, mayonnaise: 6, salt: 0.8}

hot-dog:
  names: [Hot dog/hotdog/frank, ホットドッグ, 미국식 핫도그/핫도그 빵, 热狗, 熱狗堡/大亨堡, Bánh mì kẹp xúc xích/hot dog]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {hot-dog-bun: 48, frankfurter: 57, ketchup: 10, mustard: 4}

bratwurst:
  names: [Bratwurst on a bun/brat/bratwurst/Polish sausage, ブラートヴルストドッグ/ソーセージドッグ, 브라트부르스트 핫도그, 德式香肠热狗, 德式香腸堡, Bánh mì xúc xích Đức]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  picture: hot-dog
  recipe: {hot-dog-bun: 58, sausage-fresh: 95, onion: 20, mustard: 6, oil: 2}

chicago-hot-dog:
  names: [Chicago-style hot dog/Chicago dog, シカゴドッグ, 시카고 핫도그, 芝加哥热狗, 芝加哥熱狗堡, Hot dog kiểu Chicago]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {hot-dog-bun: 50, frankfurter: 57, tomato: 30, dill-pickle: 40, onion: 10, chili: 6, mustard: 5, sugar: 3}

italian-beef:
  names: [Italian beef sandwich/Italian beef/French dip/roast beef sandwich, イタリアンビーフサンド/ローストビーフサンド, 이탈리안 비프 샌드위치/로스트비프 샌드위치, 意式牛肉三明治/烤牛肉三明治, 義式牛肉三明治/烤牛肉三明治, Bánh mì bò kiểu Ý]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {baguette: 90, roast-beef: 125, beef-stock: 50, bell-pepper: 25, carrot: 10, celery: 10, olive-oil: 6, salt: 0.8}

philly-cheesesteak:
  names: [Philly cheesesteak/cheesesteak/steak sandwich/steak and cheese, フィリーチーズステーキ/ステーキサンド, 필리 치즈스테이크, 费城芝士牛肉三明治, 費城起司牛肉堡, Bánh mì bò phô mai Philly]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 290
  recipe: {hot-dog-bun: 100, beef-steak: 135, cheese: 38, onion: 40, bell-pepper: 20, oil: 4, salt: 0.8}

turkey-sub:
  names: [Turkey sub/sub/sub sandwich/hoagie/Subway, ターキーサブサンド/サブウェイ, 터키 서브 샌드위치/서브웨이/써브웨이, 火鸡潜艇三明治/赛百味, 火雞潛艇堡/潛艇堡, Bánh mì dài kẹp gà tây/Subway]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {hot-dog-bun: 78, turkey: 65, cheese: 15, lettuce: 22, tomato: 35, red-onion: 8, mayonnaise: 8, salt: 1.2}

italian-sub:
  names: [Italian sub/salami sandwich/cold cut sub, イタリアンサブサンド/サラミサンド, 이탈리안 서브 샌드위치/이탈리안 비엠티, 意式潜艇三明治, 義式潛艇堡, Bánh mì dài kẹp salami]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  picture: turkey-sub
  recipe: {hot-dog-bun: 78, salami: 32, ham-lean: 35, cheese: 18, lettuce: 22, tomato: 35, olive-oil: 5, vinegar: 4}

turkey-sandwich:
  names: [Turkey sandwich/turkey and cheese sandwich/deli sandwich, ターキーサンド, 터키 샌드위치/칠면조 샌드위치, 火鸡三明治, 火雞三明治, Sandwich gà tây]
  category: meal
  slots: [lunch]
  serving: 1 serving
  recipe: {wholemeal-bread: 70, turkey: 65, cheese: 18, lettuce: 12, tomato: 25, mayonnaise: 9, salt: 1.1}

blt-sandwich:
  names: [BLT sandwich/BLT/bacon sandwich, BLTサンド/ベーコンレタストマトサンド, BLT 샌드위치/베이컨 샌드위치, 培根生菜番茄三明治/培根三明治, 培根生菜番茄三明治/培根三明治, Sandwich thịt xông khói/BLT]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 serving
  servedGrams: 150
  recipe: {bread: 65, bacon: 36, lettuce: 15, tomato: 40, mayonnaise: 12}

club-sandwich:
  names: [Club sandwich/turkey club/chicken club, クラブハウスサンド/クラブサンド, 클럽 샌드위치, 俱乐部三明治/总汇三明治, 總匯三明治, Club sandwich/sandwich ba tầng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 250
  picture: blt-sandwich
  recipe: {bread: 90, turkey: 70, bacon: 28, lettuce: 18, tomato: 40, mayonnaise: 18, salt: 1}

grilled-cheese:
  names: [Grilled cheese sandwich/grilled cheese/cheese toastie/panini, グリルドチーズサンド/ホットサンド/パニーニ, 그릴드 치즈 샌드위치/치즈 토스트/파니니, 烤芝士三明治/帕尼尼, 烤起司三明治/熱壓吐司/帕尼尼, Sandwich phô mai nướng/panini]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 118
  recipe: {bread: 68, cheddar: 44, butter: 11}

peanut-butter-jelly-sandwich:
  names: [Peanut butter and jelly sandwich/PB&J/PBJ/peanut butter sandwich/peanut butter and jelly, ピーナッツバターとジャムのサンド/ジャムサンド, 땅콩버터 잼 샌드위치, 花生酱果酱三明治, 花生果醬三明治/果醬吐司, Sandwich bơ đậu phộng và mứt]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 serving
  recipe: {bread: 62, peanut-butter: 30, jam: 20}

tuna-sandwich:
  names: [Tuna salad sandwich/tuna sandwich/tuna melt, ツナサンド, 참치 샌드위치, 金枪鱼三明治/吞拿鱼三明治, 鮪魚三明治/鮪魚吐司, Sandwich cá ngừ]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 serving
  recipe: {wholemeal-bread: 70, canned-tuna-in-water: 75, mayonnaise: 22, celery: 12, red-onion: 8, lettuce: 12}

chicken-salad-sandwich:
  names: [Chicken salad sandwich/chicken mayo sandwich, チキンサラダサンド/チキンサンド, 치킨 샐러드 샌드위치/닭가슴살 샌드위치, 鸡肉沙拉三明治/鸡肉三明治, 雞肉沙拉三明治/雞肉三明治, Sandwich gà/sandwich salad gà]
  category: meal
  slots: [lunch]
  serving: 1 serving
  servedGrams: 185
  picture: tuna-sandwich
  recipe: {wholemeal-bread: 70, chicken-breast: 85, mayonnaise: 22, celery: 12, red-onion: 6, lettuce: 12, salt: 0.6}

chicken-wrap:
  names: [Chicken wrap/wrap/chicken Caesar wrap, チキンラップ/ラップサンド/トルティーヤラップ, 치킨 랩/또띠아 랩, 鸡肉卷/墨西哥鸡肉卷, 雞肉捲餅/雞肉捲, Bánh cuộn gà/wrap gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 roll
  servedGrams: 235
  recipe: {tortilla: 70, chicken-breast: 110, romaine: 35, tomato: 25, parmesan: 6, mayonnaise: 15, oil: 2, salt: 0.8}

gyro:
  names: [Gyro/gyros/doner kebab/kebab/shawarma, ケバブサンド/ケバブ/ギロス, 케밥/기로스, 土耳其烤肉卷/沙威玛, 沙威瑪/希臘捲餅, Bánh mì kebab/doner kebab/bánh mì Thổ Nhĩ Kỳ]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 270
  recipe: {naan: 85, lamb: 55, ground-beef: 60, yogurt: 35, cucumber: 12, tomato: 30, red-onion: 15, olive-oil: 4, salt: 1.4}
