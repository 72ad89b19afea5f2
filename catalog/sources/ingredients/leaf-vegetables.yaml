defaults: {aisle: produce, group: vegetable}

cabbage: {names: [Cabbage, キャベツ, 양배추, 卷心菜/包菜/圆白菜, 高麗菜, Bắp cải], food: 06061, variants: {red-cabbage: 06064}}
napa-cabbage: {names: [Napa cabbage/Chinese cabbage, 白菜/はくさい, 배추, 大白菜/白菜, 大白菜/白菜, Cải thảo], food: 06233, variants: {napa-cabbage-pickled: 06235}}
lettuce: {names: [Lettuce/romaine/salad greens, レタス/サンチュ, 상추/양상추, 生菜, 萵苣/生菜, Xà lách], food: 06312, variants: {leaf-lettuce: 06314, romaine: 06316}}
spinach: {names: [Spinach, ほうれん草/ほうれんそう, 시금치, 菠菜, 菠菜, Cải bó xôi/rau chân vịt], food: 06267, variants: {spinach-boiled: [06268, 1.4]}}
komatsuna: {names: [Komatsuna/choy sum, 小松菜/こまつな, 소송채, 小松菜/菜心, 小松菜/油菜, Cải ngọt/rau cải], food: 06086}
bok-choy: {names: [Bok choy/pak choi, チンゲン菜/ちんげんさい, 청경채, 上海青/青菜/小白菜, 青江菜, Cải thìa/cải chíp], food: 06160}
mustard-greens: {names: [Mustard greens, からし菜/高菜, 갓, 芥菜/酸菜, 芥菜/酸菜, Cải bẹ xanh/dưa cải], food: 06052, variants: {mustard-greens-pickled: 06148}}
water-spinach: {names: [Water spinach/morning glory, 空心菜/くうしんさい, 공심채, 空心菜, 空心菜, Rau muống], food: 06298}
malabar-spinach: {names: [Malabar spinach, つるむらさき, 말라바시금치, 木耳菜, 皇宮菜, Mồng tơi], food: 06165}
chrysanthemum-greens: {names: [Chrysanthemum greens, 春菊/しゅんぎく, 쑥갓, 茼蒿, 茼蒿, Cải cúc/tần ô], food: 06099}
mizuna: {names: [Mizuna, 水菜/みずな, 경수채, 水菜, 水菜, Cải mizuna], food: 06072}
kale: {names: [Kale, ケール, 케일, 羽衣甘蓝, 羽衣甘藍, Cải xoăn], food: 06080}
arugula: {names: [Arugula/rocket, ルッコラ, 루콜라, 芝麻菜, 芝麻葉, Rau rocket], food: 06319}
water-parsley: {names: [Water parsley/minari, せり, 미나리, 水芹, 水芹, Rau cần], food: 06117}
pea-shoots: {names: [Pea shoots, 豆苗/とうみょう, 완두순, 豌豆苗, 豆苗, Rau mầm đậu], food: 06329}
bean-sprouts: {names: [Bean sprouts/sprouts, もやし, 숙주/숙주나물, 豆芽/绿豆芽, 豆芽菜/豆芽, Giá đỗ/giá], food: 06291}
soybean-sprouts: {names: [Soybean sprouts, 豆もやし, 콩나물, 黄豆芽, 黃豆芽, Giá đậu nành], parent: bean-sprouts, food: 06287}
garlic-chives: {names: [Garlic chives/chives, にら/韮, 부추, 韭菜, 韭菜, Hẹ], food: 06207}
scallion: {names: [Scallion/scallions/green onion/spring onion, ねぎ/葱/青ねぎ, 쪽파/파, 葱/小葱, 蔥/青蔥, Hành lá], food: 06227}
leek: {names: [Leek/leeks, 長ねぎ/ながねぎ/白ねぎ, 대파, 大葱, 大蔥, Hành boa rô], parent: scallion, food: 06226}
celery: {names: [Celery, セロリ, 셀러리, 芹菜/西芹, 芹菜/西洋芹, Cần tây], food: 06119}
cilantro: {names: [Cilantro/coriander, パクチー/香菜, 고수, 香菜, 香菜, Rau mùi/ngò], food: 06385}
basil: {names: [Basil, バジル, 바질, 罗勒, 九層塔/羅勒, Húng quế/rau thơm], food: 06238}
shiso: {names: [Perilla leaves/perilla/shiso, 大葉/しそ/おおば, 깻잎, 紫苏, 紫蘇, Tía tô], food: 06095}
parsley: {names: [Parsley, パセリ, 파슬리, 欧芹, 巴西里, Mùi tây], food: 06239}
mitsuba: {names: [Mitsuba, 三つ葉/みつば, 참나물, 三叶芹, 山芹菜, Rau mitsuba], food: 06278}
fern: {names: [Fernbrake/bracken, ぜんまい/わらび/山菜, 고사리, 蕨菜, 蕨菜, Rau dớn], food: 06123}
