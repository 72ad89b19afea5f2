defaults: {category: side, slots: []}

tomato:
  names: [Tomato/tomatoes, トマト, 토마토, 番茄/西红柿, 番茄/牛番茄, Cà chua]
  serving: 1 fruit
  picture: tomatoes
  recipe: {tomato: 150}

cherry-tomatoes:
  names: [Cherry tomatoes/cherry tomato/grape tomatoes, ミニトマト/プチトマト, 방울토마토, 圣女果/小番茄, 小番茄/聖女番茄, Cà chua bi]
  slots: [snack]
  serving: 8 fruit
  picture: tomatoes
  recipe: {cherry-tomato: 100}

broccoli:
  names: [Broccoli, ブロッコリー, 브로콜리, 西兰花, 青花菜/綠花椰菜, Bông cải xanh/súp lơ xanh]
  serving: 1 small-dish
  recipe: {broccoli-boiled: 80}

cauliflower:
  names: [Cauliflower, カリフラワー, 콜리플라워, 花菜/菜花, 白花椰菜, Súp lơ trắng/bông cải trắng]
  serving: 1 small-dish
  picture: broccoli
  recipe: {cauliflower: 80}

mixed-vegetables:
  names: [Mixed vegetables/vegetables/veggies, ミックスベジタブル/野菜/やさい, 모둠 채소/채소/야채, 什锦蔬菜/蔬菜, 三色豆/蔬菜, Rau củ hỗn hợp/rau củ]
  serving: 1 small-dish
  picture: broccoli
  recipe: {mixed-vegetables: 80}

cucumber:
  names: [Cucumber, きゅうり/胡瓜, 오이, 黄瓜/青瓜, 小黃瓜, Dưa chuột/dưa leo]
  serving: 1 long-fruit
  picture: garden-vegetables
  recipe: {cucumber: 100}

bell-pepper:
  names: [Bell pepper/green pepper/sweet pepper, ピーマン/パプリカ, 파프리카/피망, 甜椒/青椒/彩椒, 甜椒/青椒, Ớt chuông]
  serving: 1 small-dish
  picture: garden-vegetables
  recipe: {bell-pepper: 35, red-bell-pepper: 35}

eggplant:
  names: [Eggplant/aubergine, なす/茄子, 가지, 茄子, 茄子, Cà tím]
  serving: 1 long-fruit
  picture: garden-vegetables
  recipe: {eggplant: 90}

zucchini:
  names: [Zucchini/courgette, ズッキーニ, 애호박/주키니, 西葫芦, 櫛瓜, Bí ngòi]
  serving: 1/2 long-fruit
  picture: garden-vegetables
  recipe: {zucchini: 100}

asparagus:
  names: [Asparagus, アスパラガス/アスパラ, 아스파라거스, 芦笋, 蘆筍, Măng tây]
  serving: 4 stick
  picture: garden-vegetables
  recipe: {asparagus: 70}

green-beans:
  names: [Green beans/string beans, さやいんげん/いんげん, 그린빈/껍질콩, 四季豆/豆角, 四季豆, Đậu cô ve/đậu que]
  serving: 1 small-dish
  picture: garden-vegetables
  recipe: {green-bean: 70}

green-peas:
  names: [Green peas/peas, グリーンピース, 완두콩, 豌豆/青豆, 豌豆仁/青豆, Đậu Hà Lan]
  serving: 1/2 measuring-cup
  picture: garden-vegetables
  recipe: {green-pea: 75}

okra:
  names: [Okra, オクラ, 오크라, 秋葵, 秋葵, Đậu bắp]
  serving: 5 long-fruit
  picture: garden-vegetables
  recipe: {okra: 50}

bitter-melon:
  names: [Bitter melon/bitter gourd, ゴーヤ/にがうり, 여주, 苦瓜, 苦瓜, Mướp đắng/khổ qua]
  serving: 100 g
  picture: garden-vegetables
  recipe: {bitter-melon: 100}

corn-on-the-cob:
  names: [Corn on the cob/corn/boiled corn, とうもろこし/ゆでとうもろこし, 찐 옥수수/옥수수, 煮玉米/玉米, 水煮玉米/玉米, Ngô luộc/bắp luộc/ngô/bắp/bắp ngô]
  slots: [snack]
  serving: 1 ear
  recipe: {corn: 140}

sweet-corn-kernels:
  names: [Sweet corn kernels/canned corn, コーン/コーン缶, 스위트콘/옥수수 통조림, 玉米粒, 玉米粒, Ngô ngọt hạt/bắp hạt]
  serving: 1/2 measuring-cup
  picture: corn-on-the-cob
  recipe: {corn-canned: 80}

shiitake:
  names: [Shiitake/shiitake mushrooms, しいたけ/椎茸, 표고버섯, 香菇, 香菇, Nấm hương/nấm đông cô]
  serving: 3 piece
  picture: mushrooms
  recipe: {shiitake: 45}

button-mushrooms:
  names: [Mushrooms/button mushrooms, マッシュルーム/きのこ, 양송이버섯/버섯, 口蘑/蘑菇, 洋菇/蘑菇, Nấm mỡ/nấm]
  serving: 5 piece
  picture: mushrooms
  recipe: {button-mushroom: 60}

enoki:
  names: [Enoki/enoki mushrooms, えのき/えのきたけ, 팽이버섯, 金针菇, 金針菇, Nấm kim châm]
  serving: 1/2 bag
  picture: mushrooms
  recipe: {enoki: 80}

shimeji:
  names: [Shimeji/beech mushrooms, しめじ/ぶなしめじ, 만가닥버섯, 蟹味菇, 鴻喜菇, Nấm ngọc châm]
  serving: 1/2 pack
  picture: mushrooms
  recipe: {shimeji: 50}

king-oyster-mushroom:
  names: [King oyster mushroom/eringi, エリンギ, 새송이버섯, 杏鲍菇, 杏鮑菇, Nấm đùi gà]
  serving: 1 stick
  picture: mushrooms
  recipe: {eringi: 50}

dill-pickle:
  names: [Dill pickle/pickle/gherkin, ピクルス, 오이 피클/피클, 酸黄瓜, 酸黃瓜, Dưa chuột muối]
  serving: 1 long-fruit
  picture: pickles
  recipe: {dill-pickle: 40}

olives:
  names: [Olives/olive, オリーブ, 올리브, 橄榄, 橄欖, Quả ô liu]
  serving: 6 berry
  picture: pickles
  recipe: {olive: 20}

umeboshi:
  names: [Pickled plum/umeboshi, 梅干し/うめぼし, 우메보시/매실 장아찌, 日式梅干, 日式醃梅, Mơ muối]
  serving: 1 piece
  picture: pickles
  recipe: {umeboshi: 10}

pickled-radish:
  names: [Yellow pickled radish/takuan/danmuji, たくあん/沢庵, 단무지/치킨무, 腌黄萝卜, 醃黃蘿蔔, Củ cải vàng muối]
  serving: 3 wedge
  picture: pickles
  recipe: {pickled-radish: 25}

zha-cai:
  names: [Zha cai/pickled mustard stem, ザーサイ/搾菜, 자차이/짜사이, 榨菜, 榨菜, Cải muối Tứ Xuyên]
  serving: 1 small-dish
  picture: pickles
  recipe: {zha-cai: 15}

brussels-sprouts:
  names: [Brussels sprouts/brussel sprouts, 芽キャベツ/めきゃべつ, 방울양배추, 抱子甘蓝, 球芽甘藍, Bắp cải tí hon]
  serving: 100 g
  picture: broccoli
  recipe: {brussels-sprout: 100}

sauerkraut:
  names: [Sauerkraut/kraut, ザワークラウト, 사우어크라우트, 德式酸菜, 德式酸菜, Bắp cải muối]
  serving: 1 small-dish
  picture: pickles
  recipe: {cabbage: 70, salt: 1.2}

jalapenos:
  names: [Jalapeños/hot peppers/sport peppers/banana peppers/pepperoncini, ハラペーニョ, 할라피뇨, 墨西哥辣椒, 墨西哥辣椒, Ớt jalapeño]
  serving: 1 small-dish
  picture: garden-vegetables
  recipe: {shishito: 25, vinegar: 4, salt: 0.8}

giardiniera:
  names: [Giardiniera, ジャルディニエラ, 자르디니에라, 意式油浸泡菜, 義式油漬泡菜, Rau củ ngâm dầu]
  serving: 2 tablespoon
  picture: broccoli
  recipe: {cauliflower: 8, carrot: 6, celery: 6, shishito: 5, oil: 5, salt: 0.8}

pickled-shallots:
  names: [Pickled shallots/pickled onions, らっきょう, 락교, 糖醋藠头, 醃蕗蕎, Dưa hành/hành muối/củ kiệu/dưa kiệu]
  serving: 1 small-dish
  picture: pickles
  recipe: {onion: 40, sugar: 4, vinegar: 5, salt: 1}

pickled-mustard-greens:
  names: [Pickled mustard greens, 高菜漬け/たかなづけ, 갓 절임, 雪菜/雪里蕻, 雪裡紅, Dưa muối/dưa cải muối/dưa cải chua]
  serving: 1 small-dish
  picture: pickles
  recipe: {mustard-greens-pickled: 50}
