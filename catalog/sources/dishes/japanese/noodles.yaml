shoyu-ramen:
  names: [Shoyu ramen/ramen/soy sauce ramen, 醤油ラーメン/ラーメン/しょうゆらーめん/中華そば, 쇼유 라멘/라멘, 酱油拉面/拉面/日式拉面, 醬油拉麵/拉麵, Mì ramen nước tương/mì ramen]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, chicken-stock: 350, soy-sauce: 32, lard: 7, char-siu: 35, egg-boiled: 25, menma: 15, leek: 10, naruto: 5, nori: 1}

kitsune-udon:
  names: [Kitsune udon/udon, きつねうどん/うどん, 유부 우동/우동, 油豆腐乌冬面/乌冬面, 豆皮烏龍麵/烏龍麵, Mì udon đậu phụ chiên/mì udon]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {udon: 250, dashi: 300, light-soy-sauce: 18, mirin: 15, tofu-pouch-seasoned: 45, kamaboko: 10, scallion: 8}

zaru-soba:
  names: [Zaru soba/soba/cold soba, ざるそば/そば/蕎麦/もりそば, 판메밀/메밀국수/소바, 日式荞麦凉面/荞麦面, 日式蕎麥涼麵/蕎麥麵, Mì soba lạnh/mì soba]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {soba: 240, mentsuyu: 80, leek: 10, nori: 1, wasabi: 2}
