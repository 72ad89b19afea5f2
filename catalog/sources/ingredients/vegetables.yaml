defaults: {aisle: produce, group: vegetable}

onion: {names: [Onion/onions/shallot, 玉ねぎ/たまねぎ/玉葱, 양파, 洋葱, 洋蔥, Hành tây/hành tím], food: 06153, variants: {red-onion: 06156}}
garlic: {names: [Garlic, にんにく/ガーリック, 마늘, 大蒜/蒜, 蒜頭/大蒜, Tỏi], group: seasoning, food: 06223}
ginger: {names: [Ginger, しょうが/生姜, 생강, 姜/生姜, 薑, Gừng], group: seasoning, food: 06103, variants: {red-ginger: 06104, sushi-ginger: 06105}}
chili: {names: [Chili/chilli/chilies/hot pepper, 唐辛子/とうがらし, 고추/청양고추, 辣椒, 辣椒, Ớt], group: seasoning, food: 06171, variants: {chili-dried: 06172, chili-powder: 17073}}
carrot: {names: [Carrot/carrots, にんじん/人参, 당근, 胡萝卜, 紅蘿蔔/胡蘿蔔, Cà rốt], food: 06214}
daikon: {names: [Daikon/radish, 大根/だいこん, 무, 白萝卜/萝卜, 白蘿蔔/菜頭, Củ cải], food: 06134, variants: {daikon-dried: [06136, 10]}}
turnip: {names: [Turnip/turnips, かぶ/蕪, 순무, 芜菁, 蕪菁, Củ cải tròn], food: 06036}
kohlrabi: {names: [Kohlrabi, コールラビ, 콜라비, 苤蓝, 大頭菜, Su hào], food: 06081}
beet: {names: [Beets/beet/beetroot, ビーツ, 비트, 甜菜根, 甜菜根, Củ dền], food: 06243}
burdock: {names: [Burdock, ごぼう, 우엉, 牛蒡, 牛蒡, Ngưu bàng], food: 06084}
lotus-root: {names: [Lotus root, れんこん/蓮根, 연근, 莲藕/藕, 蓮藕, Củ sen], food: 06317}
bamboo-shoot: {names: [Bamboo shoots/bamboo shoot, たけのこ/筍/メンマ, 죽순, 竹笋/笋, 竹筍, Măng], food: 06150, variants: {menma: 06152}}
tomato: {names: [Tomato/tomatoes, トマト, 토마토, 番茄/西红柿, 番茄, Cà chua], food: 06182}
cherry-tomato: {names: [Cherry tomatoes/cherry tomato, ミニトマト/プチトマト, 방울토마토, 圣女果/小番茄, 小番茄, Cà chua bi], parent: tomato, food: 06183}
canned-tomato: {names: [Canned tomatoes/tomato sauce, トマト缶/トマトソース, 토마토 통조림, 番茄罐头, 番茄罐頭, Cà chua đóng hộp], aisle: pantry, parent: tomato, food: 06184, variants: {tomato-puree: 17034, tomato-paste: 17035, tomato-sauce: 17037}}
cucumber: {names: [Cucumber/cucumbers, きゅうり/胡瓜, 오이, 黄瓜, 小黃瓜, Dưa chuột/dưa leo], food: 06065, variants: {cucumber-pickled: 06066, dill-pickle: 06070}}
eggplant: {names: [Eggplant/eggplants/aubergine, なす/茄子, 가지, 茄子, 茄子, Cà tím], food: 06191}
bell-pepper: {names: [Bell pepper/peppers/green pepper/capsicum, ピーマン/パプリカ, 피망/파프리카, 青椒/甜椒, 青椒/甜椒, Ớt chuông], food: 06245, variants: {red-bell-pepper: 06247, yellow-bell-pepper: 06249}}
shishito: {names: [Shishito, ししとう, 꽈리고추, 杭椒, 糯米椒, Ớt shishito], food: 06093}
zucchini: {names: [Zucchini/courgette, ズッキーニ, 애호박, 西葫芦, 櫛瓜, Bí ngòi], food: 06116}
pumpkin: {names: [Pumpkin/squash/kabocha, かぼちゃ/南瓜, 단호박/호박, 南瓜, 南瓜, Bí đỏ/bí ngô], food: 06048}
winter-melon: {names: [Winter melon, 冬瓜/とうがん, 동과, 冬瓜, 冬瓜, Bí đao/bí xanh], food: 06173}
bitter-melon: {names: [Bitter melon/bitter gourd, ゴーヤ/にがうり, 여주, 苦瓜, 苦瓜, Khổ qua/mướp đắng], food: 06205}
luffa: {names: [Luffa, へちま, 수세미, 丝瓜, 絲瓜, Mướp], food: 06265}
okra: {names: [Okra, オクラ, 오크라, 秋葵, 秋葵, Đậu bắp], food: 06032}
broccoli: {names: [Broccoli, ブロッコリー, 브로콜리, 西兰花, 青花菜/綠花椰菜, Bông cải xanh/súp lơ xanh], food: 06263, variants: {broccoli-boiled: 06264}}
cauliflower: {names: [Cauliflower, カリフラワー, 콜리플라워, 花菜/菜花, 白花椰菜, Súp lơ trắng], food: 06054}
asparagus: {names: [Asparagus, アスパラガス/アスパラ, 아스파라거스, 芦笋, 蘆筍, Măng tây], food: 06007}
garlic-scape: {names: [Garlic scapes, にんにくの芽, 마늘종, 蒜薹, 蒜苔, Ngồng tỏi], food: 06224}
green-bean: {names: [Green beans/green bean, さやいんげん/いんげん, 그린빈, 四季豆/豆角, 四季豆, Đậu cô ve/đậu que], food: 06010}
snow-pea: {names: [Snow peas/snap peas, さやえんどう/絹さや/スナップえんどう, 껍질완두, 荷兰豆, 荷蘭豆/甜豆, Đậu Hà Lan non], food: 06020, variants: {snap-pea: 06022}}
green-pea: {names: [Peas/pea/green peas, グリーンピース, 완두콩, 豌豆/青豆, 豌豆/青豆仁, Đậu Hà Lan], food: 06023}
corn: {names: [Corn/sweetcorn, とうもろこし/コーン, 옥수수, 玉米, 玉米, Ngô/bắp], food: 06176, variants: {corn-canned: 06180, corn-creamed: 06179, baby-corn: 06181}}
mixed-vegetables: {names: [Mixed vegetables, ミックスベジタブル, 냉동 채소 믹스, 什锦蔬菜, 三色豆, Rau củ đông lạnh], aisle: chilled, food: 06382}
green-papaya: {names: [Green papaya, 青パパイヤ, 그린 파파야, 青木瓜, 青木瓜, Đu đủ xanh], food: 07110}
kimchi: {names: [Kimchi, キムチ, 김치/배추김치, 辛奇/泡菜/辣白菜, 韓式泡菜/泡菜, Kim chi], aisle: chilled, food: 06236}
pickled-radish: {names: [Pickled radish/takuan, たくあん/漬物, 단무지, 腌萝卜/萝卜干, 醃蘿蔔/菜脯, Củ cải muối], aisle: chilled, food: 06138, variants: {fukujinzuke: 06143}}
zha-cai: {names: [Zha cai, ザーサイ, 짜사이, 榨菜, 榨菜, Cải muối Tứ Xuyên], aisle: pantry, food: 06088}
olive: {names: [Olives/olive, オリーブ, 올리브, 橄榄, 橄欖, Ô liu], aisle: pantry, food: 07038}
brussels-sprout: {names: [Brussels sprouts, 芽キャベツ/めきゃべつ, 방울양배추, 抱子甘蓝, 球芽甘藍, Bắp cải tí hon], food: 06284}
