defaults: {aisle: grains, group: grain}

rice: {names: [Rice/white rice/cooked rice, 米/お米/こめ/ご飯/ごはん/白米, 쌀/밥/백미, 大米/米饭, 白米/白飯/米飯, Gạo/cơm], food: [01088, 0.46], variants: {rice-raw: 01083, rice-long-grain-raw: 01152, rice-porridge: [01093, 0.19], rice-ball: [01111, 0.5], rice-ball-grilled: [01112, 0.5]}}
brown-rice: {names: [Brown rice, 玄米/げんまい, 현미, 糙米, 糙米, Gạo lứt], parent: rice, food: [01085, 0.44]}
sticky-rice: {names: [Sticky rice/glutinous rice, もち米/もちごめ, 찹쌀, 糯米, 糯米, Gạo nếp/nếp], parent: rice, food: [01154, 0.55], variants: {sticky-rice-raw: 01151, sekihan: [01118, 0.5]}}
barley: {names: [Barley, 押麦/大麦/もち麦, 보리, 大麦, 大麥, Lúa mạch], food: [01170, 0.36]}
millet: {names: [Millet, あわ/雑穀, 좁쌀, 小米, 小米, Hạt kê], variants: {millet-dry: 01002}}
quinoa: {names: [Quinoa, キヌア, 퀴노아, 藜麦, 藜麥, Diêm mạch], variants: {quinoa-dry: 01167}}
oats: {names: [Oats/oat/oatmeal, オートミール/オーツ麦, 오트밀/귀리, 燕麦/燕麦片, 燕麥/燕麥片, Yến mạch], food: 01004}
cornflakes: {names: [Cornflakes/cereal, コーンフレーク/シリアル, 콘플레이크/시리얼, 玉米片, 玉米片, Ngũ cốc ngô], food: 01137}
granola: {names: [Granola/muesli, グラノーラ, 그래놀라, 格兰诺拉麦片, 烤燕麥穀片, Granola], food: {oats: 58, honey: 16, oil: 9, almond: 8, raisin: 9}}
flour: {names: [Flour/wheat/wheat flour, 小麦粉/薄力粉/こむぎこ, 밀가루, 面粉/小麦, 麵粉/小麥, Bột mì/lúa mì], food: 01015, variants: {bread-flour: 01020, pancake-mix: 01024, tempura-flour: 01025, tempura-bits: [01172, 0.4]}, containedIn: [bread, wholemeal-bread, rye-bread, baguette, bread-roll, burger-bun, croissant, english-muffin, bagel, naan, tortilla, pizza-crust, pie-crust, cookie, cracker, cake, pastry, sweet-bun, chocolate-biscuit, dorayaki, imagawayaki, manju, karinto, anman, breadcrumbs, wheat-gluten, udon, soba, somen, wheat-noodles, instant-noodles, pasta, naengmyeon-noodles, dumpling-wrapper, spring-roll-wrapper, curry-roux, demi-glace, white-sauce, gravy, chicken-nugget, chicken-karaage, pork-loin-cutlet, pork-fillet-cutlet, eomuk]}
rice-flour: {names: [Rice flour, 米粉/上新粉/白玉粉, 쌀가루/찹쌀가루, 粘米粉/糯米粉, 在來米粉/糯米粉, Bột gạo/bột nếp], food: 01114, variants: {sticky-rice-flour: 01120}}
cornmeal: {names: [Cornmeal, コーンミール, 옥수숫가루, 玉米面, 粗玉米粉, Bột ngô], food: 01132}
breadcrumbs: {names: [Breadcrumbs/panko, パン粉, 빵가루, 面包糠, 麵包粉, Bột chiên xù], food: 01079}
mochi: {names: [Mochi, 餅/もち/切り餅, 찰떡, 日式年糕, 日式麻糬, Bánh dày], food: 01117}
rice-cake: {names: [Rice cakes/rice cake/tteok, トック/トッポギ, 가래떡/떡/떡국떡, 年糕, 年糕, Bánh gạo], aisle: chilled, food: {rice-flour: 66, water: 34}}
wheat-gluten: {names: [Dried wheat gluten, 麩/お麩, 밀 글루텐, 面筋, 麵筋, Mì căn], food: 01066}
tapioca: {names: [Tapioca pearls/tapioca/boba, タピオカ, 타피오카 펄, 珍珠粉圆/西米, 粉圓/珍珠, Trân châu/bột báng], food: [02057, 0.17], variants: {tapioca-dry: 02038}}
