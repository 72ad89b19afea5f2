french-fries:
  names: [French fries/fries/potato wedges, フライドポテト/ポテト/ポテトフライ, 감자튀김/감튀/프렌치프라이, 薯条/炸薯条, 薯條/炸薯條, Khoai tây chiên/khoai chiên]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 serving
  servedGrams: 117
  recipe: {french-fries: 125, oil: 6, salt: 0.8}

mashed-potatoes:
  names: [Mashed potatoes/mashed potato/mash, マッシュポテト, 매시트포테이토/으깬 감자, 土豆泥, 馬鈴薯泥/薯泥, Khoai tây nghiền]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {potato-steamed: 145, milk: 32, butter: 10, salt: 1}

mashed-potatoes-with-gravy:
  names: [Mashed potatoes with gravy/mashed potatoes and gravy, マッシュポテトのグレイビーがけ, 그레이비 매시트포테이토, 肉汁土豆泥, 肉汁薯泥, Khoai tây nghiền sốt thịt]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: mashed-potatoes
  includes: {mashed-potatoes: 1}
  recipe: {gravy: 50}

loaded-baked-potato:
  names: [Loaded baked potato/baked potato/jacket potato, ベイクドポテト, 베이크드 포테이토/통감자 구이, 芝士焗土豆/烤土豆, 起司烤馬鈴薯/烤馬鈴薯, Khoai tây nướng phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 piece
  recipe: {potato-steamed: 240, cheddar: 22, sour-cream: 25, bacon: 12, butter: 6, scallion: 4, salt: 0.7}

roasted-vegetables:
  names: [Roasted vegetables/roasted veggies/grilled vegetables, グリル野菜/やきやさい/ローストベジタブル, 구운 채소/야채 구이, 烤蔬菜/烤时蔬, 烤蔬菜/烤時蔬, Rau củ nướng]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  recipe: {zucchini: 45, potato: 40, carrot: 35, broccoli: 35, red-bell-pepper: 30, red-onion: 25, olive-oil: 7, salt: 0.9}

sweet-potato-fries:
  names: [Sweet potato fries, さつまいもフライ, 고구마튀김, 红薯条, 地瓜薯條/甘梅地瓜, Khoai lang chiên]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 120
  picture: french-fries
  recipe: {sweet-potato: 160, oil: 14, salt: 0.8}

cheese-fries:
  names: [Cheese fries/loaded fries/poutine/chili cheese fries, チーズポテト, 치즈 감자튀김, 芝士薯条, 起司薯條, Khoai tây chiên phô mai]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 205
  picture: french-fries
  recipe: {french-fries: 150, oil: 7, cheese: 40, milk: 20, salt: 0.8}

roast-potatoes:
  names: [Roast potatoes/roasted potatoes/home fries/breakfast potatoes, ローストポテト/ジャーマンポテト, 알감자 구이, 香烤土豆块, 香烤馬鈴薯塊, Khoai tây đút lò]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 165
  picture: boiled-potato
  recipe: {potato: 220, oil: 10, salt: 1}

baked-beans:
  names: [Baked beans, ベイクドビーンズ, 베이크드 빈스, 茄汁焗豆, 茄汁焗豆, Đậu hầm sốt cà]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: beans
  recipe: {kidney-bean: 90, ketchup: 20, brown-sugar: 6, water: 15, salt: 0.6}

refried-beans:
  names: [Refried beans/frijoles, リフライドビーンズ, 리프라이드 빈스, 墨西哥豆泥, 墨西哥豆泥, Đậu nghiền Mexico]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: beans
  recipe: {kidney-bean: 90, lard: 4, water: 28, salt: 1.1}

rice-pilaf:
  names: [Rice pilaf/pilaf/Spanish rice/Mexican rice/yellow rice, バターライス, 버터 라이스, 黄油焖饭, 奶油飯, Cơm bơ]
  category: side
  slots: [lunch, dinner]
  serving: 1 measuring-cup
  picture: fried-rice
  recipe: {rice-long-grain-raw: 52, chicken-stock: 95, onion: 12, butter: 6, salt: 1}

bread-stuffing:
  names: [Stuffing, スタッフィング, 스터핑, 面包填料, 麵包填料, Nhân bánh mì nhồi]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 110
  picture: roasted-vegetables
  recipe: {bread: 45, chicken-stock: 40, onion: 14, celery: 10, butter: 10, salt: 0.5}

collard-greens:
  names: [Collard greens/collards, コラードグリーン, 콜라드 그린, 炖羽衣甘蓝, 燉羽衣甘藍, Cải rổ hầm]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  servedGrams: 120
  picture: blanched-greens
  recipe: {kale: 110, bacon: 10, onion: 10, salt: 0.7}

green-bean-casserole:
  names: [Green bean casserole, いんげんのキャセロール, 그린빈 캐서롤, 奶油焗四季豆, 奶油焗四季豆, Đậu que đút lò]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 140
  picture: dry-fried-green-beans
  recipe: {green-bean: 85, white-sauce: 50, onion: 12, flour: 4, oil: 5, salt: 0.6}

macaroni-salad:
  names: [Macaroni salad/pasta salad, マカロニサラダ/スパサラ, 마카로니 샐러드, 通心粉沙拉, 通心粉沙拉, Salad nui]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: japanese-potato-salad
  recipe: {pasta: 70, mayonnaise: 17, cucumber: 14, carrot: 9, salt: 0.5}

egg-salad:
  names: [Egg salad, たまごサラダ, 에그 샐러드/계란 샐러드, 鸡蛋沙拉, 蛋沙拉, Salad trứng]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: japanese-potato-salad
  recipe: {egg-boiled: 90, mayonnaise: 20, salt: 0.5}

tuna-salad:
  names: [Tuna salad, ツナサラダ, 참치 샐러드, 金枪鱼沙拉, 鮪魚沙拉, Salad cá ngừ]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: japanese-potato-salad
  recipe: {canned-tuna-in-water: 80, mayonnaise: 20, celery: 14, onion: 8}
