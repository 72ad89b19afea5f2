lanzhou-noodles:
  names: [Lanzhou beef noodles/hand-pulled noodles/lamian, 蘭州ラーメン/らんしゅうらーめん, 란저우 라면, 兰州牛肉面/兰州拉面/牛肉拉面, 蘭州拉麵, Mì kéo Lan Châu]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 270, beef-round: 45, daikon: 35, cilantro: 5, chili-oil: 7, salt: 2.5, beef-stock: 350}

clear-beef-noodles:
  names: [Clear beef noodle soup, 清燉牛肉麺/ちんどぅんにゅうろうめん, 맑은 우육면, 清炖牛肉面, 清燉牛肉麵, Mì bò nước trong]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, beef-round: 100, daikon: 40, scallion: 6, salt: 2.5, beef-stock: 330}
  picture: lanzhou-noodles

zhajiang-noodles:
  names: [Beijing zhajiang noodles/zhajiangmian, ジャージャー麺/じゃーじゃーめん, 베이징 자장면/작장면, 炸酱面/老北京炸酱面, 炸醬麵, Mì trộn tương Bắc Kinh]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 240, ground-pork: 50, sweet-bean-sauce: 18, red-miso: 12, cucumber: 35, bean-sprouts: 20, carrot: 15, oil: 8}

dandan-noodles:
  names: [Dan dan noodles/dandanmian, 汁なし担々麺/しるなしたんたんめん, 쓰촨 탄탄면/단단면, 担担面, 擔擔麵, Mì cay Tứ Xuyên]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 210, ground-pork: 40, sesame-paste: 10, chili-oil: 9, soy-sauce: 13, zha-cai: 10, peanut: 6, bok-choy: 30, chicken-stock: 40}

scallion-oil-noodles:
  names: [Scallion oil noodles, ねぎ油そば/ねぎあぶらそば/葱油拌麺, 파기름 비빔면/총유반몐, 葱油拌面/拌面/葱油面, 蔥油拌麵/乾麵/乾拌麵, Mì trộn dầu hành]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 230, scallion: 25, oil: 14, soy-sauce: 16, sugar: 5}

sesame-noodles:
  names: [Sesame paste noodles/majiang mian, 麻醤麺/マージャンメン, 마장면, 麻酱拌面/麻酱面, 麻醬麵, Mì trộn sốt mè]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, sesame-paste: 20, soy-sauce: 12, sugar: 3, sesame-oil: 3, bok-choy: 30, water: 25}

hot-dry-noodles:
  names: [Wuhan hot dry noodles/reganmian, 熱乾麺/ルーガンミエン, 러간몐/열간면, 热干面, 熱乾麵, Mì khô nóng Vũ Hán]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {wheat-noodles: 230, sesame-paste: 24, sesame-oil: 5, soy-sauce: 12, pickled-radish: 15, scallion: 5, chili-oil: 2}
  picture: sesame-noodles

taiwanese-cold-noodles:
  names: [Cold sesame noodles/liangmian, 台湾涼麺/リャンメン, 대만식 냉국수/량몐, 鸡丝凉面/凉面, 涼麵/雞絲涼麵, Mì lạnh sốt mè Đài Loan]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  recipe: {wheat-noodles: 210, chicken-breast: 25, cucumber: 30, carrot: 12, sesame-paste: 16, soy-sauce: 12, vinegar: 6, sugar: 5, oil: 4, water: 20}

chow-mein:
  names: [Chow mein/lo mein/fried noodles, 上海焼きそば/チャーメン, 차오몐/중국식 볶음면, 炒面/肉丝炒面, 炒麵/肉絲炒麵, Mì xào Trung Hoa]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 320
  recipe: {wheat-noodles-steamed: 190, pork: 40, cabbage: 50, bean-sprouts: 25, carrot: 12, soy-sauce: 14, oyster-sauce: 6, oil: 14}

beef-chow-fun:
  names: [Beef chow fun/beef ho fun, 牛肉の河粉炒め/ビーフチャウファン, 소고기 차우펀, 干炒牛河/炒河粉, 乾炒牛河/炒粄條, Hủ tiếu xào bò Quảng Đông]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice-noodles: 250, beef-round: 65, bean-sprouts: 45, scallion: 15, soy-sauce: 17, sugar: 3, oil: 20}

cantonese-wonton-noodles:
  names: [Cantonese wonton noodles, 香港ワンタン麺/えびわんたんめん, 완탕면, 云吞面/馄饨面, 餛飩麵/雲吞麵, Mì hoành thánh Hồng Kông]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 170, wonton-wrapper: 24, shrimp: 35, ground-pork: 25, bok-choy: 30, light-soy-sauce: 12, sesame-oil: 2, chicken-stock: 300}

yangchun-noodles:
  names: [Plain noodle soup/yangchun noodles, 陽春麺/ヤンチュンメン, 양춘면, 阳春面/清汤面/汤面/面条/面, 陽春麵/湯麵/麵, Mì nước Dương Xuân]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, bok-choy: 30, scallion: 5, lard: 5, soy-sauce: 15, chicken-stock: 320}

tomato-egg-noodles:
  names: [Tomato and egg noodles, トマト卵麺/とまとたまごめん, 토마토 달걀 국수, 西红柿鸡蛋面/番茄鸡蛋面, 番茄蛋麵, Mì trứng cà chua]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  includes: {tomato-egg-stir-fry: 0.7}
  recipe: {wheat-noodles: 220, soy-sauce: 8, water: 220}

liangpi:
  names: [Cold skin noodles/liangpi, 涼皮/リャンピー, 량피, 凉皮/陕西凉皮/米皮, 涼皮, Mì lạnh lương bì]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {flour: 40, starch: 30, water: 170, wheat-gluten: 7, cucumber: 35, bean-sprouts: 20, chili-oil: 11, black-vinegar: 12, soy-sauce: 10}

suanlafen:
  names: [Hot and sour glass noodles/suanlafen, 酸辣粉/サンラーフェン, 쏸라펀, 酸辣粉, 酸辣粉, Miến chua cay Trùng Khánh]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {glass-noodles-dry: 75, peanut: 10, zha-cai: 10, bok-choy: 25, chili-oil: 13, black-vinegar: 18, soy-sauce: 14, water: 380}

luosifen:
  names: [River snail rice noodles/luosifen, ルオスーフェン/螺蛳粉/タニシ麺, 뤄쓰펀, 螺蛳粉, 螺螄粉, Bún ốc Liễu Châu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli-dry: 100, bamboo-shoot: 30, tofu-pouch: 15, peanut: 10, wood-ear: 12, bok-choy: 25, snail: 8, chili-oil: 14, salt: 4, water: 430}

yunnan-rice-noodles:
  names: [Yunnan rice noodle soup/crossing the bridge noodles/mixian, 過橋米線/ミーシェン, 윈난 쌀국수/미셴, 过桥米线/米线/砂锅米线, 過橋米線/米線, Bún qua cầu Vân Nam]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-vermicelli: 260, chicken-breast: 35, ham: 15, quail-egg: 20, bok-choy: 35, enoki: 20, lard: 7, salt: 2.5, chicken-stock: 360}

oyster-vermicelli:
  names: [Oyster vermicelli/mee sua, 台湾麺線/ミェンシェン/めんせん, 곱창국수/굴 국수, 蚵仔面线/面线糊, 蚵仔麵線/大腸麵線/麵線, Mì sợi hàu Đài Loan]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {somen-dry: 55, oyster: 40, pork-offal: 25, sweet-potato-starch: 12, soy-sauce: 8, black-vinegar: 5, oil: 3, cilantro: 3, dashi: 320}

fried-rice-vermicelli:
  names: [Fried rice vermicelli/chow mei fun, 焼きビーフン/ビーフン, 대만식 볶음 쌀국수/미펀, 炒米粉/炒粉, 炒米粉/米粉炒, Bún gạo xào Đài Loan]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  recipe: {rice-vermicelli-dry: 75, water: 90, pork: 30, cabbage: 45, carrot: 12, shiitake: 10, soy-sauce: 13, oil: 11}

instant-noodles:
  names: [Instant noodles/instant ramen, インスタントラーメン/袋麺/ふくろめん, 인스턴트 라면, 方便面/泡面, 泡麵/速食麵, Mì ăn liền]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: cup-ramen
  recipe: {instant-noodles-dry: 100, scallion: 3, water: 450}

teppan-noodles:
  names: [Black pepper noodles/teppan noodles, 台湾鉄板麺/てっぱんめん, 대만식 철판면, 黑椒铁板面, 鐵板麵/黑胡椒鐵板麵/蘑菇麵, Mì xào tiêu đen]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  servedGrams: 270
  picture: chow-mein
  recipe: {wheat-noodles-steamed: 180, ground-pork: 20, onion: 30, mixed-vegetables: 15, oyster-sauce: 12, ketchup: 10, black-pepper: 1.5, oil: 8, water: 20}
