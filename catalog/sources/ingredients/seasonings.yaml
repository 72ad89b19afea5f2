# An entry without names is a kitchen basic: it counts in the figures but is no main ingredient.
defaults: {aisle: pantry, group: seasoning}

# The table has no row for water. Every figure of this herbal infusion is zero too.
water: {food: 16061}
oil: {food: 14006, variants: {olive-oil: 14001, sesame-oil: 14002, chili-oil: 17006, lard: 14016, beef-tallow: 14015, margarine: 14020, shortening: 14022}}
salt: {food: 17012}
sugar: {food: 03003, variants: {brown-sugar: 03001, starch-syrup: 03024, brown-sugar-syrup: 03029, liquid-sugar: 03027}}
starch: {food: 02034, variants: {cornstarch: 02035, tapioca-starch: 02028, sweet-potato-starch: 02033}}
soy-sauce: {food: 17007, variants: {light-soy-sauce: 17008, mentsuyu: 17029, mentsuyu-concentrate: 17030, ponzu: 17137}}
fish-sauce: {food: 17107, variants: {nuoc-cham: {fish-sauce: 16, sugar: 14, lime-juice: 10, water: 60}}}
vinegar: {food: 17015, variants: {black-vinegar: 17090, balsamic-vinegar: 17091, sushi-vinegar: 17101, sweet-vinegar: 17094}}
cooking-wine: {food: 17138, variants: {mirin: 16025, shaoxing-wine: 16013}}
stock: {variants: {dashi: 17021, anchovy-stock: 17023, chicken-stock: 17024, chinese-stock: 17025, beef-stock: 17026, bouillon-cube: 17027, chicken-stock-powder: 17093, dashi-powder: 17028, hot-pot-broth: 17140, ramen-soy-base: 17142, ramen-miso-base: 17143}}
sauce: {variants: {worcestershire-sauce: 17001, tonkatsu-sauce: 17002, okonomiyaki-sauce: 17085, oyster-sauce: 17031, ketchup: 17036, chili-sauce: 17038, hot-sauce: 17005, yakitori-sauce: 17112, yakiniku-sauce: 17113, sesame-sauce: 17098, cold-noodle-sauce: 17108, mitarashi-sauce: 17114}}
dressing: {variants: {french-dressing: 17040, soy-dressing: 17116, oil-free-dressing: 17039, sesame-dressing: 17117, thousand-island-dressing: 17041, creamy-dressing: 17149}}
spice: {variants: {black-pepper: 17063, sichuan-pepper: 17066, curry-powder: 17061, cinnamon: 17067, paprika: 17079, mustard: 17059, perilla-seed: 05004}}
topping: {variants: {bonito-flakes: 10092, furikake: 17127, ochazuke-mix: 17125}}
baking: {variants: {baking-powder: 17084, yeast: 17083, gelatin: 11198, agar-jelly: 09028, milk-protein: 13048, soy-protein: 04057}}

miso: {names: [Miso/soybean paste/doenjang, 味噌/みそ, 된장/미소, 味噌/大酱, 味噌, Tương miso], food: 17045, variants: {sweet-miso: 17044, red-miso: 17046, doenjang: 17048}}
gochujang: {names: [Gochujang/chili paste, コチュジャン, 고추장, 韩式辣酱, 韓式辣醬, Tương ớt Hàn Quốc], food: {sweet-miso: 35, starch-syrup: 30, chili-powder: 10, salt: 4.5, water: 20.5}}
doubanjiang: {names: [Chili bean paste/doubanjiang, 豆板醤/トウバンジャン, 두반장, 豆瓣酱, 辣豆瓣醬, Tương đậu cay], food: 17004}
sweet-bean-sauce: {names: [Sweet bean sauce/hoisin, 甜麺醤/テンメンジャン, 춘장, 甜面酱, 甜麵醬, Tương đen], food: 17106}
mayonnaise: {names: [Mayonnaise/mayo, マヨネーズ/マヨ, 마요네즈, 蛋黄酱, 美乃滋, Sốt mayonnaise], food: 17042, variants: {mayonnaise-light: 17118}}
wasabi: {names: [Wasabi, わさび, 고추냉이/와사비, 山葵/芥末, 山葵/哇沙米, Mù tạt wasabi], food: 17081}
curry-roux: {names: [Curry roux, カレールウ/カレールー, 고형 카레, 咖喱块, 咖哩塊, Viên cà ri], food: 17051}
demi-glace: {names: [Demi-glace, デミグラスソース/ハヤシルウ, 데미글라스 소스, 多蜜酱, 多蜜醬, Sốt demi-glace], food: 17105, variants: {hayashi-roux: 17052}}
white-sauce: {names: [White sauce/béchamel, ホワイトソース, 화이트소스, 白酱, 白醬, Sốt kem trắng], parent: dairy, food: 17109}
honey: {names: [Honey, はちみつ/蜂蜜, 꿀, 蜂蜜, 蜂蜜, Mật ong], food: 03022}
maple-syrup: {names: [Maple syrup, メープルシロップ, 메이플 시럽, 枫糖浆, 楓糖漿, Si rô lá phong], food: 03023}
jam: {names: [Jam/marmalade, ジャム, 잼, 果酱, 果醬, Mứt], food: 07014, variants: {marmalade: 07047, blueberry-jam: 07125}}
