ramyeon:
  names: [Korean ramyeon/ramyun/Shin Ramyun, 韓国ラーメン/ラミョン/辛ラーメン, 라면/신라면/계란라면/진라면, 韩式辣拉面/辛拉面, 韓式泡麵/辛拉麵, Mì cay Hàn Quốc/mì cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {instant-noodles-dry: 112, egg: 25, leek: 8, chili-powder: 1, water: 430}

cheese-ramyeon:
  names: [Cheese ramyeon, チーズラミョン/チーズラーメン, 치즈라면, 芝士拉面, 起司泡麵, Mì cay phô mai]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {ramyeon: 1}
  recipe: {cheese: 18}
  picture: ramyeon

jjajangmyeon:
  names: [Jjajangmyeon/black bean noodles/jajangmyeon, チャジャンミョン/韓国ジャージャー麺, 짜장면/자장면/짜장/간짜장, 韩式炸酱面, 韓式炸醬麵, Mì tương đen]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 290, pork: 40, onion: 90, cabbage: 35, cucumber: 10, sweet-bean-sauce: 32, oil: 16, sugar: 4, starch: 6, salt: 1, water: 90}

instant-jjajang:
  names: [Instant black bean noodles/Chapagetti, インスタントチャジャンミョン/チャパゲティ, 짜장라면/짜파게티, 韩式炸酱方便面, 韓式炸醬泡麵, Mì tương đen ăn liền]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {instant-noodles-unseasoned-dry: 115, sweet-bean-sauce: 18, oil: 5, salt: 1, water: 190}
  picture: jjajangmyeon

jjamppong:
  names: [Jjamppong/spicy seafood noodle soup, 韓国チャンポン/チャンポン, 짬뽕/해물짬뽕, 韩式辣海鲜面, 韓式炒碼麵/炒碼麵, Mì hải sản cay Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 270, squid: 45, mussel: 20, shrimp: 20, pork: 20, onion: 50, cabbage: 45, carrot: 10, chili-powder: 6, oil: 11, soy-sauce: 18, salt: 1.5, chicken-stock: 350}

mul-naengmyeon:
  names: [Cold noodles in broth/mul naengmyeon/naengmyeon, 冷麺/れいめん/水冷麺/ムルネンミョン, 물냉면/냉면/물냉/평양냉면/밀면, 韩式冷面/冷面/朝鲜冷面, 韓式水冷麵/冷麵, Mì lạnh Hàn Quốc/mì lạnh]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {naengmyeon-noodles-raw: 150, water: 100, beef-round: 20, egg-boiled: 25, cucumber: 25, daikon: 25, pear: 20, vinegar: 10, sugar: 8, salt: 2, beef-stock: 300}

bibim-naengmyeon:
  names: [Spicy cold noodles/bibim naengmyeon, ビビン冷麺/ビビンネンミョン, 비빔냉면/비냉/함흥냉면/회냉면, 韩式拌冷面, 韓式辣拌冷麵, Mì lạnh trộn cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {naengmyeon-noodles-raw: 150, water: 110, beef-round: 15, egg-boiled: 25, cucumber: 25, daikon: 25, pear: 20, gochujang: 28, chili-powder: 3, vinegar: 10, sugar: 7, sesame-oil: 5}

bibim-guksu:
  names: [Spicy mixed noodles/bibim guksu, ビビンククス/ビビン麺, 비빔국수/비빔면, 韩式辣拌面, 韓式辣拌麵, Mì trộn cay Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {somen: 260, kimchi: 40, cucumber: 30, egg-boiled: 25, gochujang: 26, vinegar: 10, sugar: 7, sesame-oil: 5}
  picture: bibim-naengmyeon

jjolmyeon:
  names: [Chewy spicy noodles/jjolmyeon, チョルミョン, 쫄면, 韩式筋面, 韓式Q麵, Mì dai trộn cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 260, cabbage: 35, soybean-sprouts: 30, cucumber: 25, egg-boiled: 25, gochujang: 30, vinegar: 12, sugar: 8, sesame-oil: 4}
  picture: bibim-naengmyeon

makguksu:
  names: [Spicy buckwheat noodles/makguksu, マッククス, 막국수/메밀막국수, 韩式荞麦拌面, 韓式蕎麥拌麵, Mì kiều mạch trộn cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {soba: 260, cucumber: 30, daikon: 25, egg-boiled: 25, gochujang: 22, vinegar: 10, sugar: 6, sesame-oil: 5, beef-stock: 70}

kalguksu:
  names: [Knife-cut noodle soup/kalguksu, カルグクス, 칼국수/바지락칼국수/해물칼국수, 韩式刀切面, 韓式刀削麵, Mì cắt Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {flour: 120, water: 170, salt: 1, clam: 40, zucchini: 35, potato: 30, carrot: 10, leek: 8, light-soy-sauce: 10, anchovy-stock: 330}

janchi-guksu:
  names: [Korean thin noodle soup/janchi guksu, チャンチグクス, 잔치국수/국수/멸치국수, 韩式喜面, 韓式宴會麵, Mì nước Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {somen: 270, egg: 25, zucchini: 30, carrot: 15, nori: 1, soy-sauce: 14, sesame-oil: 3, anchovy-stock: 340}

kongguksu:
  names: [Cold soy milk noodles/kongguksu, コングクス, 콩국수, 韩式豆浆冷面, 韓式豆漿冷麵, Mì sữa đậu nành lạnh]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {somen: 250, soybean: 110, cucumber: 25, cherry-tomato: 15, sesame: 4, salt: 2, water: 260}

japchae:
  names: [Japchae/Korean glass noodles, チャプチェ, 잡채, 韩式炒杂菜/韩式炒粉丝, 韓式雜菜/韓式炒冬粉, Miến trộn Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 160
  recipe: {glass-noodles-dry: 30, water: 45, beef-round: 18, spinach: 18, carrot: 12, onion: 18, shiitake: 10, soy-sauce: 11, sugar: 5, sesame-oil: 4, oil: 4}

cup-ramyeon:
  names: [Korean cup ramyeon, 韓国カップラーメン/カップラミョン, 컵라면/사발면, 韩式杯面, 韓式杯麵, Mì ly Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 tub
  recipe: {cup-noodles-dry: 68, chili-powder: 1, water: 270}
  picture: cup-ramen

sujebi:
  names: [Hand-torn noodle soup/sujebi, スジェビ/すいとん, 수제비, 韩式面片汤/面疙瘩, 韓式麵疙瘩/麵疙瘩, Canh bột mì sujebi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {flour: 100, water: 90, potato: 60, zucchini: 35, carrot: 10, leek: 8, light-soy-sauce: 12, anchovy-stock: 380}
