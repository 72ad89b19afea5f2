defaults: {category: drink, slots: []}

espresso:
  names: [Espresso, エスプレッソ, 에스프레소, 浓缩咖啡, 濃縮咖啡, Espresso]
  serving: 1 cup
  picture: coffee
  recipe: {coffee-instant: 1.2, water: 29}

coffee-with-sugar:
  names: [Coffee with sugar, 砂糖入りコーヒー/さとういりこーひー/微糖コーヒー, 설탕 커피, 加糖咖啡, 加糖咖啡, Cà phê đen có đường]
  serving: 1 cup
  picture: coffee
  recipe: {coffee: 180, sugar: 6}

latte:
  names: [Latte/caffe latte/flat white, カフェラテ/ラテ, 카페라테/라떼/카페라떼, 拿铁/拿铁咖啡, 拿鐵/拿鐵咖啡, Cà phê latte/latte]
  slots: [snack]
  serving: 1 cup
  recipe: {milk: 240, coffee: 60}

cappuccino:
  names: [Cappuccino, カプチーノ, 카푸치노, 卡布奇诺, 卡布奇諾, Cappuccino]
  serving: 1 cup
  picture: latte
  recipe: {milk: 160, coffee: 60}

cafe-au-lait:
  names: [Coffee with milk/cafe au lait, カフェオレ/ミルクコーヒー, 카페오레, 牛奶咖啡, 咖啡歐蕾, Cà phê sữa tươi]
  serving: 1 cup
  picture: latte
  recipe: {milk: 100, coffee: 100}

coffee-with-cream:
  names: [Coffee with cream/coffee with creamer, クリーム入りコーヒー/くりーむいりこーひー, 크림 커피, 加奶精咖啡, 加奶精咖啡, Cà phê kem béo]
  serving: 1 cup
  picture: latte
  recipe: {coffee: 220, coffee-creamer: 20}

soy-latte:
  names: [Soy latte, ソイラテ/豆乳ラテ, 두유 라테/소이 라떼, 豆乳拿铁, 豆漿拿鐵, Latte sữa đậu nành]
  serving: 1 cup
  picture: latte
  recipe: {soy-milk-sweetened: 240, coffee: 60}

oat-latte:
  names: [Oat milk latte/oat latte, オーツミルクラテ/オーツラテ, 오트 라테/오트 라떼, 燕麦拿铁, 燕麥奶拿鐵, Latte sữa yến mạch]
  serving: 1 cup
  picture: latte
  recipe: {oats: 24, oil: 4, water: 212, coffee: 60}

mocha:
  names: [Mocha/caffe mocha, カフェモカ/モカ, 카페모카, 摩卡, 摩卡咖啡/摩卡, Cà phê mocha]
  serving: 1 cup
  picture: latte
  recipe: {milk: 220, coffee: 60, cocoa: 6, sugar: 20, whipped-cream: 15}

vanilla-latte:
  names: [Vanilla latte, バニララテ, 바닐라 라테/바닐라 라떼, 香草拿铁, 香草拿鐵, Latte vani]
  serving: 1 cup
  picture: latte
  recipe: {milk: 230, coffee: 60, sugar: 16}

caramel-macchiato:
  names: [Caramel macchiato/caramel latte, キャラメルマキアート/キャラメルラテ, 캐러멜 마키아토/카라멜 마끼아또, 焦糖玛奇朵, 焦糖瑪奇朵, Caramel macchiato]
  serving: 1 cup
  picture: latte
  recipe: {milk: 230, coffee: 60, sugar: 11, caramel: 7}

instant-coffee-mix:
  names: [Three-in-one coffee/instant coffee mix, スティックコーヒー, 믹스커피/커피믹스, 三合一咖啡/速溶咖啡, 三合一咖啡/即溶咖啡, Cà phê hòa tan]
  serving: 1 cup
  picture: latte
  recipe: {coffee-instant: 1.7, sugar: 6, coffee-creamer: 10, water: 90}

iced-coffee:
  names: [Iced coffee/iced americano/cold brew, アイスコーヒー, 아이스 아메리카노/아아/콜드브루, 冰美式/冰咖啡/冷萃, 冰美式/冰咖啡, Americano đá/cold brew]
  slots: [snack]
  serving: 1 glass
  recipe: {coffee: 300}

iced-latte:
  names: [Iced latte, アイスカフェラテ/アイスラテ, 아이스 라테/아이스 라떼, 冰拿铁, 冰拿鐵, Latte đá]
  slots: [snack]
  serving: 1 glass
  recipe: {milk: 190, coffee: 60}

canned-coffee:
  names: [Canned coffee, 缶コーヒー/かんこーひー, 캔커피, 罐装咖啡, 罐裝咖啡, Cà phê lon]
  serving: 1 can
  picture: iced-latte
  recipe: {coffee-canned: 185}

coffee-frappe:
  names: [Coffee frappe/frappuccino, コーヒーフラッペ/フラペチーノ, 커피 프라페/프라푸치노, 咖啡冰沙/星冰乐, 咖啡冰沙/星冰樂, Cà phê đá xay]
  serving: 1 glass
  picture: iced-latte
  recipe: {milk: 120, coffee: 60, water: 120, sugar: 32, whipped-cream: 20}

milk-tea:
  names: [Tea with milk and sugar/milk tea, ミルクティー/ロイヤルミルクティー, 밀크티, 原味奶茶/奶茶, 鮮奶茶/奶茶, Hồng trà sữa]
  serving: 1 glass
  picture: iced-latte
  recipe: {black-tea: 220, milk: 110, sugar: 18}

chai-latte:
  names: [Chai latte/chai/masala chai, チャイ/チャイラテ, 차이 라테/차이티, 印度奶茶, 印度奶茶, Trà sữa Ấn Độ]
  serving: 1 cup
  picture: iced-latte
  recipe: {black-tea: 100, milk: 150, sugar: 18, cinnamon: 0.3}

black-tea:
  names: [Black tea/tea/Earl Grey, 紅茶/こうちゃ/ストレートティー, 홍차/얼그레이, 红茶/茶, 紅茶/茶, Trà đen/hồng trà/trà]
  slots: [snack]
  serving: 1 cup
  recipe: {black-tea: 200}

oolong-tea:
  names: [Oolong tea, ウーロン茶/うーろんちゃ/烏龍茶, 우롱차, 乌龙茶/铁观音, 烏龍茶/高山茶/四季春, Trà ô long]
  serving: 1 cup
  picture: black-tea
  recipe: {oolong-tea: 200}

hojicha:
  names: [Hojicha/roasted green tea, ほうじ茶/ほうじちゃ, 호지차, 焙茶, 焙茶, Trà hojicha]
  serving: 1 cup
  picture: black-tea
  recipe: {hojicha: 150}

herbal-tea:
  names: [Herbal tea/chamomile tea/rooibos, ハーブティー/ルイボスティー, 허브차/캐모마일/루이보스, 花草茶/菊花茶, 花草茶/國寶茶, Trà thảo mộc/trà hoa cúc]
  serving: 1 cup
  picture: black-tea
  recipe: {water: 200}

citron-tea:
  names: [Citron tea/yuzu tea, ゆず茶/ゆずちゃ, 유자차, 蜂蜜柚子茶, 柚子茶, Trà thanh yên mật ong]
  serving: 1 cup
  picture: black-tea
  recipe: {marmalade: 35, water: 180}

jasmine-tea:
  names: [Jasmine tea, ジャスミン茶/ジャスミンティー, 재스민차/자스민차, 茉莉花茶, 茉莉花茶/香片, Trà lài/trà nhài]
  serving: 1 cup
  picture: green-tea
  recipe: {green-tea: 200}

matcha:
  names: [Matcha, 抹茶/まっちゃ, 말차, 抹茶, 抹茶, Trà matcha/matcha]
  serving: 1 cup
  picture: green-tea
  recipe: {matcha-powder: 2, water: 70}

matcha-latte:
  names: [Matcha latte/green tea latte, 抹茶ラテ/まっちゃらて, 말차 라테/녹차 라떼, 抹茶拿铁, 抹茶拿鐵, Matcha latte]
  slots: [snack]
  serving: 1 cup
  recipe: {milk: 230, matcha-powder: 3, sugar: 14, water: 40}

hot-chocolate:
  names: [Hot chocolate/cocoa/hot cocoa, ココア/ホットチョコレート, 핫초코/코코아, 热巧克力/热可可, 熱可可/熱巧克力, Ca cao nóng/cacao]
  slots: [snack]
  serving: 1 cup
  recipe: {milk: 180, cocoa-mix: 18}

iced-tea:
  names: [Unsweetened iced tea/iced tea, アイスティー, 무가당 아이스티, 无糖冰茶/无糖茶, 無糖茶/無糖紅茶, Trà đá]
  serving: 1 glass
  recipe: {black-tea: 300}

sweet-iced-tea:
  names: [Sweet iced tea/sweet tea/lemon tea, レモンティー/加糖アイスティー, 아이스티/복숭아 아이스티, 冰红茶/柠檬茶, 檸檬紅茶/冰紅茶, Trà chanh]
  serving: 1 glass
  picture: iced-tea
  recipe: {black-tea: 300, sugar: 24, lemon-juice: 8}

barley-tea:
  names: [Barley tea/mugicha, 麦茶/むぎちゃ, 보리차, 大麦茶, 麥茶, Trà lúa mạch]
  serving: 1 glass
  picture: iced-tea
  recipe: {barley-tea: 200}

coconut-latte:
  names: [Coconut latte, ココナッツラテ, 코코넛 라떼, 生椰拿铁/椰子拿铁, 生椰拿鐵, Cà phê cốt dừa/cà phê dừa]
  serving: 1 glass
  picture: iced-latte
  recipe: {coffee: 60, coconut-milk: 80, coconut-water: 150, sugar: 8}
