defaults: {aisle: snacks, group: confectionery}

chocolate: {names: [Chocolate, チョコレート/チョコ, 초콜릿, 巧克力, 巧克力, Sô cô la], variants: {milk-chocolate: 15116, dark-chocolate: 15187, white-chocolate: 15115, almond-chocolate: 15137, chocolate-biscuit: 15114, chocolate-cream: 15180}}
cookie: {names: [Cookies/cookie/biscuits, クッキー/ビスケット, 쿠키, 饼干/曲奇, 餅乾, Bánh quy], food: 15098, variants: {hard-biscuit: 15097, wafer: 15141, pretzel: 15099}}
cracker: {names: [Crackers/cracker, クラッカー, 크래커, 苏打饼干, 蘇打餅乾, Bánh quy giòn], food: 15094}
rice-cracker: {names: [Rice crackers, せんべい/煎餅, 쌀과자, 米饼, 仙貝, Bánh gạo giòn], food: 15060, variants: {arare: 15059}}
potato-chips: {names: [Potato chips/crisps, ポテトチップス, 감자칩, 薯片, 洋芋片, Snack khoai tây], food: 15103}
corn-snack: {names: [Corn snacks, コーンスナック, 옥수수 과자, 玉米零食, 玉米點心, Snack ngô], food: 15102, variants: {popcorn: 01136}}
candy: {names: [Candy/sweets, キャンディ/飴, 사탕, 糖果, 糖果, Kẹo], food: 15041, variants: {caramel: 15105, gummy: 15107, marshmallow: 15113}}
cake: {names: [Cake, ケーキ, 케이크, 蛋糕, 蛋糕, Bánh ngọt], aisle: bakery, variants: {sponge-cake: 15074, shortcake: 15170, cheesecake: 15134, unbaked-cheesecake: 15135, pound-cake: 15082, castella: 15009, fruit-tart: 15133}}
pastry: {names: [Pastries/pastry, 洋菓子, 페이스트리, 西点, 西點, Bánh nướng], aisle: bakery, variants: {cream-puff: 15073, danish: 15182, doughnut: 15077, cake-doughnut: 15078, apple-pie: 15080, custard-waffle: 15084, mooncake: 15020}}
sweet-bun: {names: [Filled buns, 菓子パン, 단과자빵, 夹心面包, 夾餡麵包, Bánh mì ngọt], aisle: bakery, parent: bread, variants: {anpan: 15168, cream-bun: 15070, jam-bun: 15071, melon-bun: 15132, chocolate-cornet: 15072, curry-bun: 15127, fried-bun: 15125}}
wagashi: {names: [Japanese sweets/wagashi, 和菓子/わがし, 화과자, 和果子, 和菓子, Bánh wagashi], variants: {daifuku: 15023, dorayaki: 15027, imagawayaki: 15145, mitarashi-dango: 15019, manju: 15033, monaka: 15036, yokan: 15038, sakura-mochi: 15022, kuzumochi: 15121, karinto: 15045, anman: 15034}}
custard: {names: [Custard/pudding, カスタード/プリン, 커스터드/푸딩, 布丁/卡仕达, 布丁/卡士達, Kem trứng], aisle: chilled, parent: dairy, food: 15138, variants: {custard-pudding: 15086}}
jelly: {names: [Jelly, ゼリー, 젤리, 果冻, 果凍, Thạch], aisle: chilled, food: 15087, variants: {coffee-jelly: 15088, milk-jelly: 15136, konjac-jelly: 15142}}
