kkakdugi:
  names: [Radish kimchi/kkakdugi, カクテキ/大根キムチ, 깍두기/무김치/총각김치/석박지, 萝卜块泡菜, 韓式蘿蔔泡菜, Kim chi củ cải]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {daikon: 45, chili-powder: 1.3, sugar: 1.2, fish-sauce: 1.5, garlic: 1, salt: 0.5}

stir-fried-kimchi:
  names: [Stir-fried kimchi, 炒めキムチ/ポックムキムチ, 볶음김치/김치볶음, 炒泡菜, 炒泡菜, Kim chi xào]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  servedGrams: 55
  recipe: {kimchi: 60, oil: 3, sugar: 1.5}
  picture: kimchi

fresh-kimchi:
  names: [Fresh kimchi/geotjeori, コッチョリ/浅漬けキムチ, 겉절이/배추겉절이, 鲜拌辣白菜, 現拌泡菜, Kim chi trộn xổi]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {napa-cabbage: 50, chili-powder: 2, fish-sauce: 3, sugar: 1.5, garlic: 1, sesame-oil: 0.7}
  picture: kimchi

spinach-namul:
  names: [Spinach namul/sigeumchi namul/namul, ほうれん草のナムル/ナムル, 시금치나물/시금치무침/나물, 韩式拌菠菜, 韓式涼拌菠菜, Rau bina trộn dầu mè]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {spinach-boiled: 55, sesame-oil: 2, sesame: 1, light-soy-sauce: 3, garlic: 1}

bean-sprout-namul:
  names: [Soybean sprout namul/kongnamul muchim, 豆もやしのナムル/もやしナムル, 콩나물무침/콩나물/숙주나물, 韩式拌豆芽, 韓式涼拌黃豆芽, Giá đậu nành trộn]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {soybean-sprouts: 55, sesame-oil: 2, sesame: 0.5, scallion: 2, salt: 0.6}

spicy-cucumber-salad:
  names: [Spicy cucumber salad/oi muchim/cucumber kimchi, オイムチム/オイキムチ, 오이무침/오이김치/오이소박이, 韩式辣拌黄瓜, 韓式辣拌小黃瓜, Dưa leo trộn cay]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {cucumber: 55, onion: 8, chili-powder: 1.5, vinegar: 3, sugar: 2, salt: 0.6, sesame: 0.5}

gyeranjjim:
  names: [Korean steamed egg/gyeranjjim, ケランチム, 계란찜/달걀찜, 韩式鸡蛋羹/鸡蛋羹/蒸蛋, 韓式蒸蛋/蒸蛋, Trứng hấp Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 pot
  recipe: {egg: 90, anchovy-stock: 70, scallion: 4, carrot: 4, salt: 1, sesame-oil: 1}

gyeranmari:
  names: [Korean rolled omelette/gyeranmari, ケランマリ, 야채 계란말이/계란말이, 韩式鸡蛋卷, 韓式蛋捲, Trứng cuộn Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 4 chunk
  servedGrams: 85
  recipe: {egg: 75, carrot: 7, scallion: 6, oil: 3, salt: 0.7}
  picture: tamagoyaki

stir-fried-anchovies:
  names: [Stir-fried anchovies/myeolchi bokkeum, ミョルチポックム/小魚の甘辛炒め, 멸치볶음/잔멸치볶음, 韩式炒小鱼干, 韓式炒小魚乾, Cá cơm rim Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {anchovy-dried: 10, shishito: 5, starch-syrup: 4, oil: 2, soy-sauce: 1, sesame: 0.5}

braised-tofu:
  names: [Korean braised tofu/dubu jorim, トゥブジョリム/豆腐のピリ辛煮, 두부조림/두부부침, 韩式烧豆腐, 韓式燒豆腐, Đậu phụ rim cay]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 4 chunk
  servedGrams: 115
  recipe: {tofu: 110, soy-sauce: 9, chili-powder: 1.5, sugar: 2, scallion: 5, oil: 4}

jangjorim:
  names: [Soy-braised beef and quail eggs/jangjorim, チャンジョリム, 장조림/소고기장조림/메추리알장조림, 韩式酱牛肉, 韓式醬牛肉, Bò rim trứng cút]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  servedGrams: 70
  recipe: {beef-lean: 35, quail-egg: 25, shishito: 5, soy-sauce: 9, sugar: 3, water: 10}

stir-fried-fish-cake:
  names: [Stir-fried fish cake/eomuk bokkeum, オムクポックム, 어묵볶음/오뎅볶음, 韩式炒鱼饼, 韓式炒魚板, Chả cá xào Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 small-dish
  recipe: {eomuk: 45, onion: 10, carrot: 5, soy-sauce: 3, starch-syrup: 3, oil: 2}

acorn-jelly-salad:
  names: [Acorn jelly salad/dotorimuk, トトリムク, 도토리묵/도토리묵무침/묵무침, 凉拌橡子冻, 涼拌橡實凍, Thạch sồi trộn]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  picture: century-egg-tofu
  recipe: {starch: 17, water: 125, cucumber: 20, soy-sauce: 10, sesame-oil: 3, chili-powder: 1}

spicy-dried-squid:
  names: [Spicy shredded squid, さきいかの甘辛和え/さきいかのあまからあえ, 진미채/진미채볶음/오징어채볶음/진미채무침, 辣拌鱿鱼丝, 辣拌魷魚絲, Mực xé sốt cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: kimchi
  recipe: {squid-shredded: 22, gochujang: 6, starch-syrup: 4, mayonnaise: 2}

braised-black-beans:
  names: [Braised black soybeans/kongjaban, 黒豆煮/くろまめに/煮豆, 콩자반/콩조림, 酱黑豆, 蜜黑豆, Đậu đen rim]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: beans
  recipe: {soybean: 26, soy-sauce: 4, starch-syrup: 5}

pickled-perilla-leaves:
  names: [Pickled perilla leaves, えごまの葉の醤油漬け/えごまのしょうゆづけ, 깻잎장아찌/깻잎김치/깻잎절임/장아찌, 腌苏子叶, 醃芝麻葉, Lá mè ngâm tương]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: leafy-greens
  recipe: {shiso: 15, soy-sauce: 8, sugar: 2}
