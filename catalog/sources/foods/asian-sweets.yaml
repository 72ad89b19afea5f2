defaults: {category: side, slots: []}

injeolmi:
  names: [Injeolmi, きなこ餅/きなこもち/インジョルミ, 인절미, 黄豆粉年糕/驴打滚, 黃豆粉麻糬, Bánh gạo injeolmi]
  serving: 5 piece
  picture: warabimochi
  recipe: {mochi: 80, kinako: 7, sugar: 4}

baekseolgi:
  names: [Steamed rice cake/baekseolgi, ペクソルギ, 백설기/설기/시루떡, 白米蒸糕, 白米蒸糕, Bánh gạo hấp]
  serving: 1 piece
  picture: songpyeon
  recipe: {rice-flour: 55, sugar: 9, water: 36, salt: 0.6}

walnut-cakes:
  names: [Walnut cakes, くるみまんじゅう, 호두과자, 核桃小蛋糕, 核桃燒, Bánh óc chó]
  serving: 4 piece
  picture: manju
  recipe: {pancake-mix: 25, egg: 12, red-bean-sweetened: 45, walnut: 7, butter: 3}

egg-bread:
  names: [Korean egg bread/gyeranppang, ケランパン, 계란빵, 韩式鸡蛋面包, 韓式雞蛋糕, Bánh trứng Hàn Quốc]
  serving: 1 piece
  servedGrams: 102
  picture: egg-tart
  recipe: {pancake-mix: 32, egg: 52, milk: 22, sugar: 4, butter: 3}

twisted-doughnut:
  names: [Twisted doughnut, ツイストドーナツ, 꽈배기, 软麻花/麻花, 麻花捲, Bánh quẩy đường]
  serving: 1 piece
  picture: youtiao
  recipe: {doughnut: 60, sugar: 5}

candied-fruit-skewer:
  names: [Candied fruit skewer/tanghulu, いちご飴/いちごあめ, 탕후루, 糖葫芦/冰糖葫芦, 糖葫蘆, Kẹo hồ lô]
  serving: 1 skewer
  picture: strawberries
  recipe: {strawberry: 75, sugar: 35}

sesame-ball:
  names: [Sesame ball/jian dui, ごま団子/ごまだんご, 참깨 도넛/찹쌀도넛, 麻球/麻团/煎堆, 芝麻球, Bánh rán vừng/bánh rán/bánh cam]
  serving: 1 piece
  servedGrams: 60
  picture: manju
  recipe: {sticky-rice-flour: 22, water: 12, red-bean-sweetened: 16, sugar: 5, sesame: 4, oil: 6}

sweet-potato-balls:
  names: [Sweet potato balls, さつまいもボール, 고구마볼, 地瓜球, 地瓜球/QQ蛋, Khoai lang bong bóng]
  serving: 1 bag
  servedGrams: 100
  picture: baked-sweet-potato
  recipe: {sweet-potato: 65, tapioca-starch: 28, sugar: 12, oil: 12}

candied-sweet-potato:
  names: [Candied sweet potato/daigaku imo, 大学芋/大学いも/だいがくいも, 고구마 맛탕/맛탕, 拔丝地瓜, 蜜地瓜, Khoai lang ngào đường]
  serving: 5 piece
  servedGrams: 100
  picture: baked-sweet-potato
  recipe: {sweet-potato: 100, oil: 5, sugar: 14, sesame: 1}

egg-cakes:
  names: [Taiwanese egg cakes, ベビーカステラ, 미니 카스텔라, 鸡蛋仔, 雞蛋糕, Bánh trứng gà non]
  serving: 5 piece
  servedGrams: 95
  picture: taiyaki
  recipe: {pancake-mix: 45, egg: 28, milk: 20, sugar: 8, butter: 5}

egg-yolk-pastry:
  names: [Egg yolk pastry, 蛋黄酥/たんふぁんすー, 단황수, 蛋黄酥, 蛋黃酥, Bánh trứng muối ngàn lớp]
  serving: 1 piece
  servedGrams: 62
  picture: mooncake
  recipe: {flour: 17, lard: 8, red-bean-sweetened: 25, egg-yolk: 14, sugar: 3}

mung-bean-cake:
  names: [Mung bean cake, 緑豆ケーキ/りょくとうけーき, 녹두 과자, 绿豆糕, 綠豆糕, Bánh đậu xanh]
  serving: 2 piece
  picture: pineapple-cake
  recipe: {mung-bean-dry: 15, sugar: 13, oil: 6, water: 6}

mango-sago:
  names: [Mango pomelo sago/mango sago, ヨンジーガムロ, 망고 사고, 杨枝甘露, 楊枝甘露, Chè xoài bưởi]
  serving: 1 glass
  picture: sinh-to-xoai
  recipe: {mango: 150, pomelo: 25, tapioca: 60, coconut-milk: 60, milk: 100, sugar: 22, water: 60}

taro-balls:
  names: [Taro balls, 芋圓/ゆーゆぇん, 타로볼, 芋圆, 芋圓, Chè khoai dẻo]
  serving: 1 bowl
  picture: tangyuan
  recipe: {taro: 60, sweet-potato: 30, tapioca-starch: 40, sugar: 22, water: 150}

grass-jelly:
  names: [Grass jelly, 仙草ゼリー/せんそうぜりー, 선초 젤리, 仙草冻/龟苓膏/仙草, 仙草/仙草凍/仙草蜜, Sương sáo/thạch đen]
  serving: 1 bowl
  picture: che-dau-den
  recipe: {agar-jelly: 200, starch: 4, brown-sugar: 22, water: 60}

almond-jelly:
  names: [Almond jelly/almond tofu, 杏仁豆腐/あんにんどうふ, 행인두부, 杏仁豆腐, 杏仁豆腐, Chè khúc bạch]
  serving: 1 tub
  picture: douhua
  recipe: {milk-jelly: 110, cream: 8, sugar: 5}

snow-fungus-soup:
  names: [Snow fungus soup, 白きくらげのシロップ煮/しろきくらげ, 흰목이버섯 탕, 银耳羹/银耳汤/银耳莲子羹, 銀耳湯/白木耳蓮子湯, Chè tuyết nhĩ/chè dưỡng nhan]
  serving: 1 bowl
  picture: douhua
  recipe: {wood-ear: 50, jujube: 8, lotus-seed: 15, sugar: 18, water: 170}
