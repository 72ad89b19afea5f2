defaults: {aisle: produce, group: fruit}

apple: {names: [Apple/apples, りんご/林檎, 사과, 苹果, 蘋果, Táo], food: 07176}
banana: {names: [Banana/bananas, バナナ, 바나나, 香蕉, 香蕉, Chuối], food: 07107}
mandarin: {names: [Mandarin/mandarins/tangerine, みかん/蜜柑, 귤, 橘子, 橘子, Quýt], food: 07027, variants: {mandarin-canned: 07035}}
orange: {names: [Orange/oranges, オレンジ, 오렌지, 橙子, 柳橙/柳丁, Cam], food: 07040}
grapefruit: {names: [Grapefruit, グレープフルーツ, 자몽, 西柚, 葡萄柚, Bưởi chùm], food: 07062}
pomelo: {names: [Pomelo, 文旦/ぶんたん, 포멜로, 柚子, 柚子/文旦, Bưởi], food: 07126}
lemon: {names: [Lemon/lemons, レモン, 레몬, 柠檬, 檸檬, Chanh vàng], food: 07155, variants: {lemon-juice: [07156, 3]}}
lime: {names: [Lime/limes, ライム, 라임, 青柠, 萊姆, Chanh], variants: {lime-juice: [07145, 3]}}
strawberry: {names: [Strawberries/strawberry, いちご/苺, 딸기, 草莓, 草莓, Dâu tây], food: 07012}
blueberry: {names: [Blueberries/blueberry, ブルーベリー, 블루베리, 蓝莓, 藍莓, Việt quất], food: 07124}
raspberry: {names: [Raspberries/raspberry, ラズベリー, 라즈베리, 树莓, 覆盆莓, Phúc bồn tử], food: 07146}
grape: {names: [Grapes/grape, ぶどう/葡萄, 포도, 葡萄, 葡萄, Nho], food: 07116, variants: {muscat: 07187}}
cherry: {names: [Cherries/cherry, さくらんぼ/チェリー, 체리, 樱桃/车厘子, 櫻桃, Anh đào], food: 07071}
peach: {names: [Peach/peaches, 桃, 복숭아, 桃子, 水蜜桃, Đào], food: 07136, variants: {peach-canned: 07138}}
plum: {names: [Plum/plums, すもも/プラム, 자두, 李子, 李子, Mận], food: 07080}
pear: {names: [Pear/pears, 梨, 배, 梨, 水梨, Lê], food: 07088, variants: {western-pear: 07091}}
persimmon: {names: [Persimmon/persimmons, 柿, 감, 柿子, 柿子, Quả hồng], food: 07049, variants: {persimmon-dried: 07051}}
kiwi: {names: [Kiwi/kiwifruit, キウイ, 키위, 猕猴桃, 奇異果, Kiwi], food: 07054}
melon: {names: [Melon/cantaloupe, メロン, 멜론/참외, 哈密瓜/甜瓜, 哈密瓜/香瓜, Dưa lưới], food: 07135, variants: {korean-melon: 07130}}
watermelon: {names: [Watermelon, すいか/西瓜, 수박, 西瓜, 西瓜, Dưa hấu], food: 07077}
pineapple: {names: [Pineapple, パイナップル/パイン, 파인애플, 菠萝, 鳳梨, Dứa/khóm], food: 07097, variants: {pineapple-canned: 07102}}
mango: {names: [Mango/mangoes, マンゴー, 망고, 芒果, 芒果, Xoài], food: 07132, variants: {mango-dried: 07179}}
papaya: {names: [Papaya, パパイヤ, 파파야, 木瓜, 木瓜, Đu đủ], food: 07109}
guava: {names: [Guava, グァバ, 구아바, 番石榴, 芭樂, Ổi], food: 07169}
dragon-fruit: {names: [Dragon fruit, ドラゴンフルーツ, 용과, 火龙果, 火龍果, Thanh long], food: 07111}
lychee: {names: [Lychees/lychee, ライチ, 리치, 荔枝, 荔枝, Vải], food: 07144}
mangosteen: {names: [Mangosteen, マンゴスチン, 망고스틴, 山竹, 山竹, Măng cụt], food: 07133}
durian: {names: [Durian, ドリアン, 두리안, 榴莲, 榴槤, Sầu riêng], food: 07087}
passion-fruit: {names: [Passion fruit, パッションフルーツ, 패션프루트, 百香果, 百香果, Chanh dây/chanh leo], food: 07106}
pomegranate: {names: [Pomegranate, ざくろ, 석류, 石榴, 石榴, Lựu], food: 07073}
fig: {names: [Figs/fig, いちじく, 무화과, 无花果, 無花果, Sung ngọt], food: 07015}
avocado: {names: [Avocado/avocados, アボカド, 아보카도, 牛油果, 酪梨, Quả bơ/trái bơ], food: 07006}
raisin: {names: [Raisins/raisin, レーズン/干しぶどう, 건포도, 葡萄干, 葡萄乾, Nho khô], aisle: snacks, food: 07117}
prune: {names: [Prunes/prune, プルーン, 푸룬, 西梅干, 黑棗乾, Mận khô], aisle: snacks, food: 07082}
date: {names: [Dates, デーツ, 대추야자, 椰枣, 椰棗, Chà là], aisle: snacks, food: 07096}
jujube: {names: [Jujubes/jujube, なつめ, 대추, 红枣, 紅棗, Táo đỏ], aisle: pantry, food: 07095}
umeboshi: {names: [Pickled plum/umeboshi, 梅干し/うめぼし, 우메보시, 咸梅干, 日式酸梅, Mơ muối], aisle: pantry, food: 07022}
coconut: {names: [Coconut, ココナッツ, 코코넛, 椰子, 椰子, Dừa], aisle: pantry, variants: {coconut-dried: 05016, coconut-water: 07157, nata-de-coco: 07170}}
coconut-milk: {names: [Coconut milk, ココナッツミルク, 코코넛 밀크, 椰浆/椰奶, 椰漿/椰奶, Nước cốt dừa], aisle: pantry, parent: coconut, food: 07158}
