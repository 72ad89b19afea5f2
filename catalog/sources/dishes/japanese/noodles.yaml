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

somen:
  names: [Somen/cold somen noodles/hiyamugi, そうめん/素麺/冷やしそうめん/ひやむぎ, 일본식 냉소면/소멘, 日式冷素面/素面, 日式冷素麵/素麵/日式涼麵線, Mì somen lạnh/somen]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {somen: 270, mentsuyu: 80, scallion: 5, ginger: 3}

cup-ramen:
  names: [Cup ramen/cup noodles/instant cup noodles, カップラーメン/カップ麺/カップめん/カップヌードル, 일본 컵라멘/컵누들/컵라면, 日式杯面/杯面/桶面, 日式杯麵/杯麵, Mì ly Nhật/mì ly/mì cốc]
  category: meal
  slots: [lunch, dinner]
  serving: 1 tub
  recipe: {cup-noodles-dry: 80, water: 300}

cup-yakisoba:
  names: [Instant yakisoba/cup yakisoba, カップ焼きそば/かっぷやきそば, 컵 야키소바, 速食日式炒面/方便炒面, 日式炒麵泡麵, Mì xào yakisoba ăn liền]
  category: meal
  slots: [lunch, dinner]
  serving: 1 tub
  recipe: {cup-yakisoba-dry: 128, water: 130}
  picture: yakisoba

cup-udon:
  names: [Instant udon/cup udon, カップうどん/カップきつねうどん, 컵우동, 速食乌冬面, 烏龍麵泡麵, Mì udon ăn liền]
  category: meal
  slots: [lunch, dinner]
  serving: 1 tub
  recipe: {cup-udon-dry: 96, water: 400}
  picture: kitsune-udon
