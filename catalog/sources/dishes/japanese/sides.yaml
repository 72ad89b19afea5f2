miso-soup:
  names: [Miso soup, 味噌汁/みそしる/みそ汁/お味噌汁, 미소 된장국/미소국/미소시루, 味噌汤/味增汤, 味噌湯, Súp miso/canh miso]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {dashi: 150, miso: 11, silken-tofu: 30, wakame: 8, scallion: 3}

natto:
  names: [Natto/fermented soybeans, 納豆/なっとう, 낫토/낫또, 纳豆, 納豆, Đậu nành lên men natto/natto]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pack
  recipe: {natto: 45, mentsuyu: 6, scallion: 2}

tamagoyaki:
  names: [Tamagoyaki/rolled omelette, 卵焼き/たまごやき/玉子焼き, 일본식 달걀말이/다마고야키, 玉子烧/厚蛋烧, 玉子燒, Trứng cuộn kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 3 wedge
  servedGrams: 88
  recipe: {egg: 75, dashi: 12, sugar: 4, light-soy-sauce: 3, oil: 2}

dashimaki:
  names: [Dashimaki tamago/dashi rolled omelette, だし巻き卵/だしまきたまご/だし巻き/出汁巻き卵/だし巻き玉子, 다시마키 달걀말이/다시마키, 高汤蛋卷/出汁玉子烧, 高湯玉子燒/高湯蛋捲, Trứng cuộn dashi]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 3 wedge
  servedGrams: 125
  recipe: {egg: 100, dashi: 40, light-soy-sauce: 5, mirin: 3, oil: 3}
  picture: tamagoyaki

hiyayakko:
  names: [Hiyayakko/chilled tofu/cold tofu, 冷奴/ひややっこ/冷やっこ/冷や奴, 히야얏코/냉두부, 日式冷豆腐/冷豆腐, 日式涼拌豆腐/冷豆腐, Đậu phụ lạnh kiểu Nhật/đậu hũ lạnh]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {silken-tofu: 150, soy-sauce: 6, scallion: 3, ginger: 2, bonito-flakes: 1}

agedashi-tofu:
  names: [Agedashi tofu, 揚げ出し豆腐/あげだしどうふ/揚げだし豆腐, 아게다시 도후/일본식 두부튀김, 日式炸豆腐/扬出豆腐, 揚出豆腐/日式炸豆腐, Đậu phụ chiên sốt dashi/đậu hũ agedashi]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  servedGrams: 190
  recipe: {silken-tofu: 130, starch: 9, oil: 9, mentsuyu: 40, daikon: 20, scallion: 3}

spinach-ohitashi:
  names: [Spinach ohitashi/ohitashi, ほうれん草のおひたし/おひたし/お浸し/ほうれんそうのおひたし/小松菜のおひたし, 시금치 오히타시/오히타시, 日式浸菠菜, 日式涼拌菠菜, Cải bó xôi chần dashi/rau chân vịt chần]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {spinach-boiled: 70, dashi: 12, soy-sauce: 4, bonito-flakes: 1}

spinach-goma-ae:
  names: [Spinach with sesame dressing/goma-ae/gomaae, ほうれん草のごま和え/ごま和え/ごまあえ/胡麻和え/ほうれんそうのごまあえ, 시금치 참깨무침/고마아에, 日式芝麻拌菠菜, 胡麻菠菜, Cải bó xôi trộn mè kiểu Nhật/rau chân vịt trộn vừng]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {spinach-boiled: 65, sesame: 6, soy-sauce: 5, sugar: 3}
  picture: spinach-ohitashi

kinpira:
  names: [Kinpira burdock/kinpira gobo/kinpira, きんぴらごぼう/きんぴら/金平ごぼう, 우엉 긴피라/우엉볶음, 金平牛蒡/炒牛蒡丝, 金平牛蒡/炒牛蒡絲, Ngưu bàng xào kinpira]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  servedGrams: 62
  recipe: {burdock: 42, carrot: 16, sesame-oil: 3, soy-sauce: 6, mirin: 4, sugar: 2, sesame: 1}

simmered-hijiki:
  names: [Simmered hijiki/hijiki salad, ひじきの煮物/ひじきのにもの/ひじき煮/ひじき, 톳조림, 日式煮羊栖菜/羊栖菜, 日式滷鹿尾菜/鹿尾菜, Rong hijiki kho]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  servedGrams: 72
  recipe: {hijiki: 40, carrot: 10, soybean: 10, tofu-pouch: 4, soy-sauce: 6, mirin: 4, sugar: 2, oil: 2}

simmered-dried-daikon:
  names: [Simmered dried daikon/kiriboshi daikon, 切り干し大根の煮物/切り干し大根/きりぼしだいこん/切干大根, 무말랭이 조림, 日式煮萝卜干丝, 日式滷蘿蔔絲乾, Củ cải khô kho kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {daikon-dried: 9, dashi: 42, carrot: 10, tofu-pouch: 4, soy-sauce: 6, mirin: 4, sugar: 1, oil: 1.5}

simmered-kabocha:
  names: [Simmered kabocha/simmered pumpkin, かぼちゃの煮物/かぼちゃのにもの/かぼちゃ煮/南瓜の煮物, 단호박 조림, 日式煮南瓜, 日式燉南瓜, Bí đỏ kho kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  servedGrams: 115
  recipe: {pumpkin: 100, dashi: 25, soy-sauce: 6, mirin: 5, sugar: 3}

japanese-potato-salad:
  names: [Japanese potato salad/potato salad, ポテトサラダ/ポテサラ, 일본식 감자 샐러드/감자 샐러드, 日式土豆沙拉/土豆沙拉, 日式馬鈴薯沙拉/馬鈴薯沙拉, Salad khoai tây kiểu Nhật/salad khoai tây]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {potato-steamed: 65, cucumber: 10, carrot: 7, onion: 5, ham: 7, mayonnaise: 14, salt: 0.4}

sunomono:
  names: [Cucumber and wakame sunomono/sunomono, きゅうりとわかめの酢の物/酢の物/すのもの/きゅうりの酢の物, 오이 미역 초무침/스노모노, 醋拌黄瓜裙带菜, 醋拌小黃瓜海帶芽, Dưa chuột rong biển trộn giấm/dưa leo trộn giấm]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  recipe: {cucumber: 50, wakame: 15, whitebait: 3, vinegar: 10, sugar: 3, light-soy-sauce: 3}

chawanmushi:
  names: [Chawanmushi/savory egg custard, 茶碗蒸し/ちゃわんむし/茶わん蒸し, 자완무시/차완무시/일본식 달걀찜, 茶碗蒸/日式蒸蛋, 茶碗蒸/日式蒸蛋, Trứng hấp kiểu Nhật/chawanmushi]
  category: side
  slots: [lunch, dinner]
  serving: 1 tub
  recipe: {egg: 32, dashi: 85, chicken-thigh: 10, shrimp: 10, shiitake: 5, kamaboko: 6, light-soy-sauce: 4, mirin: 2}

tsukemono:
  names: [Japanese pickles/tsukemono, 漬物の盛り合わせ/漬物/つけもの/お新香/おしんこ/浅漬け/ぬか漬け, 쓰케모노/일본식 채소절임, 日式腌菜/渍物, 日式醬菜/漬物, Dưa muối kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {cucumber-pickled: 18, pickled-radish: 12, napa-cabbage-pickled: 15}

shiraae:
  names: [Mashed tofu salad/shiraae, 白和え/しらあえ, 두부무침, 日式豆腐拌菜, 日式豆腐拌菜, Rau trộn đậu phụ]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: spinach-ohitashi
  recipe: {tofu: 50, spinach-boiled: 30, carrot: 10, sesame: 4, sugar: 3, soy-sauce: 4}

glass-noodle-salad:
  names: [Glass noodle salad, 春雨サラダ/はるさめさらだ, 당면 샐러드, 凉拌粉丝, 涼拌冬粉, Gỏi miến]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: japchae
  recipe: {glass-noodles: 55, cucumber: 20, ham: 10, soy-sauce: 6, vinegar: 6, sugar: 3, sesame-oil: 2}
