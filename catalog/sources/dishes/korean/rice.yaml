dolsot-bibimbap:
  names: [Stone pot bibimbap/dolsot bibimbap, 石焼きビビンバ/いしやきびびんば, 돌솥비빔밥, 石锅拌饭, 石鍋拌飯, Cơm trộn thố đá]
  category: meal
  slots: [lunch, dinner]
  serving: 1 pot
  servedGrams: 440
  includes: {bibimbap: 1}
  recipe: {sesame-oil: 4}
  picture: bibimbap

vegetable-bibimbap:
  names: [Vegetable bibimbap/sanchae bibimbap, 山菜ビビンバ/さんさいびびんば, 산채비빔밥/나물비빔밥/야채비빔밥, 山菜拌饭/蔬菜拌饭, 山菜拌飯/蔬菜拌飯, Cơm trộn rau Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, fern: 35, spinach: 35, soybean-sprouts: 35, shiitake: 20, daikon: 25, carrot: 15, gochujang: 20, soy-sauce: 5, sesame-oil: 7}
  picture: bibimbap

tuna-gimbap:
  names: [Tuna gimbap/tuna kimbap, ツナキンパ, 참치김밥, 金枪鱼紫菜包饭, 鮪魚韓式飯捲, Kimbap cá ngừ]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 long-roll
  pieceCount: 10
  includes: {gimbap: 1}
  recipe: {canned-tuna: 25, mayonnaise: 8, shiso: 2}
  picture: gimbap

cheese-gimbap:
  names: [Cheese gimbap/cheese kimbap, チーズキンパ, 치즈김밥, 芝士紫菜包饭, 起司韓式飯捲, Kimbap phô mai]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 long-roll
  pieceCount: 10
  includes: {gimbap: 1}
  recipe: {cheese: 18}
  picture: gimbap

beef-gimbap:
  names: [Beef gimbap/bulgogi kimbap, プルコギキンパ, 소고기김밥/불고기김밥/쇠고기김밥, 牛肉紫菜包饭, 牛肉韓式飯捲, Kimbap bò]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 long-roll
  pieceCount: 10
  includes: {gimbap: 1, bulgogi: 0.2}
  picture: gimbap

kimchi-fried-rice:
  names: [Kimchi fried rice/kimchi bokkeumbap, キムチチャーハン/キムチ炒飯/キムチポックンパ, 김치볶음밥/김볶밥, 泡菜炒饭/辛奇炒饭, 泡菜炒飯, Cơm chiên kim chi/cơm rang kim chi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 210, kimchi: 80, ham: 20, egg: 50, scallion: 8, gochujang: 6, oil: 9, sesame-oil: 3, nori: 1}

tuna-mayo-rice:
  names: [Tuna mayo rice bowl/chamchi mayo deopbap, ツナマヨ丼/つなまよどん, 참치마요덮밥/참치마요/컵밥, 金枪鱼蛋黄酱盖饭, 鮪魚美乃滋蓋飯, Cơm cá ngừ sốt mayo]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, canned-tuna: 45, egg: 40, onion: 20, mayonnaise: 12, soy-sauce: 8, sugar: 3, nori: 1}

chicken-mayo-rice:
  names: [Chicken mayo rice bowl, チキンマヨ丼/ちきんまよどん, 치킨마요덮밥/치킨마요, 蛋黄酱鸡肉盖饭, 美乃滋雞肉蓋飯, Cơm gà sốt mayo]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, chicken-karaage: 55, egg: 35, mayonnaise: 15, soy-sauce: 10, sugar: 5, nori: 1}
  picture: tuna-mayo-rice

hoe-deopbap:
  names: [Korean raw fish rice bowl/hoe deopbap, フェドッパプ/韓国風刺身丼, 회덮밥, 韩式生鱼片拌饭, 韓式生魚片拌飯, Cơm trộn cá sống]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 200, flounder-sashimi: 40, tuna: 40, leaf-lettuce: 25, cabbage: 30, cucumber: 20, carrot: 15, gochujang: 22, vinegar: 8, sugar: 5, sesame-oil: 4}

soy-egg-rice:
  names: [Rice with fried egg and soy sauce/gyeran bap, ケランパプ/目玉焼きご飯, 간장계란밥/계란밥/간계밥/달걀밥, 酱油鸡蛋拌饭, 醬油荷包蛋拌飯, Cơm trứng trộn xì dầu]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {rice: 200, egg-fried: 50, soy-sauce: 8, sesame-oil: 4, sesame: 1, nori: 1}

jumeokbap:
  names: [Seaweed rice balls/jumeokbap, チュモッパ, 김가루 주먹밥/참치 주먹밥, 韩式紫菜饭团, 韓式海苔飯糰, Cơm nắm rong biển Hàn Quốc]
  category: meal
  slots: [breakfast, lunch]
  serving: 6 piece
  recipe: {rice: 180, nori-seasoned: 5, canned-tuna: 15, pickled-radish: 15, sesame-oil: 4, sesame: 2}

abalone-porridge:
  names: [Abalone porridge/jeonbokjuk, アワビ粥/あわびがゆ/チョンボッチュク, 전복죽, 鲍鱼粥, 鮑魚粥, Cháo bào ngư]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-raw: 68, abalone: 50, carrot: 8, sesame-oil: 7, salt: 2, water: 360}

vegetable-porridge:
  names: [Korean vegetable porridge/yachaejuk/juk, 韓国風野菜粥/やさいがゆ, 야채죽/채소죽/죽, 韩式蔬菜粥, 韓式蔬菜粥, Cháo rau củ Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-raw: 70, carrot: 20, zucchini: 25, onion: 20, shiitake: 10, sesame-oil: 6, salt: 2, water: 350}

beef-porridge:
  names: [Korean beef porridge/sogogi juk, 韓国風牛肉粥/ぎゅうにくがゆ, 소고기죽/쇠고기죽/소고기야채죽, 韩式牛肉粥, 韓式牛肉粥, Cháo bò Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  includes: {vegetable-porridge: 1}
  recipe: {beef-round: 40}
  picture: vegetable-porridge

dakjuk:
  names: [Korean chicken porridge/dakjuk, タッチュク/韓国風鶏粥, 닭죽/삼계죽, 韩式鸡肉粥, 韓式雞肉粥, Cháo gà Hàn Quốc]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  includes: {vegetable-porridge: 1}
  recipe: {chicken-breast: 55, garlic: 4}
  picture: vegetable-porridge

pumpkin-porridge:
  names: [Pumpkin porridge/hobakjuk, かぼちゃ粥/かぼちゃがゆ/ホバクチュク, 호박죽/단호박죽, 南瓜粥, 南瓜粥, Cháo bí đỏ]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 bowl
  recipe: {pumpkin: 190, sticky-rice-flour: 28, red-bean: 12, sugar: 12, salt: 1, water: 190}

nurungji:
  names: [Scorched rice porridge/nurungji, ヌルンジ/おこげ湯, 누룽지/누룽지탕/숭늉, 锅巴粥, 鍋巴粥, Cháo cơm cháy]
  category: side
  slots: [breakfast]
  serving: 1 bowl
  recipe: {rice-raw: 60, water: 300}

nurungji-set:
  names: [Nurungji with steamed egg, ヌルンジ定食, 누룽지와 계란찜, 锅巴粥配蒸蛋, 鍋巴粥配蒸蛋, Cháo cơm cháy và trứng hấp]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {nurungji: 1, gyeranjjim: 1, kimchi: 1}

triangle-gimbap:
  names: [Triangle gimbap/samgak gimbap, 三角キンパ/サムガクキンパ, 삼각김밥/삼김/참치마요 삼각김밥, 韩式三角饭团, 韓式三角飯糰, Kimbap tam giác]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {rice: 92, canned-tuna: 10, mayonnaise: 4, nori: 1.3, sesame-oil: 1, salt: 0.7}
  picture: tuna-mayo-onigiri
