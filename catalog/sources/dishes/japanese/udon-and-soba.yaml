kake-udon:
  names: [Kake udon/udon in broth, かけうどん/素うどん/すうどん/ぶっかけうどん, 가케 우동, 清汤乌冬面, 清湯烏龍麵, Mì udon nước dùng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {udon: 260, dashi: 300, light-soy-sauce: 20, mirin: 16, kamaboko: 12, scallion: 8}

tanuki-udon:
  names: [Tanuki udon/udon with tempura bits, たぬきうどん/ハイカラうどん, 다누키 우동/튀김 부스러기 우동, 天妇罗碎乌冬面, 天婦羅花烏龍麵, Mì udon vụn tempura]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {kake-udon: 1}
  recipe: {tempura-bits: 14}
  picture: kake-udon

tsukimi-udon:
  names: [Tsukimi udon/udon with egg, 月見うどん/つきみうどん/卵うどん, 달걀 우동/츠키미 우동, 月见乌冬面/鸡蛋乌冬面, 月見烏龍麵, Mì udon trứng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  includes: {kake-udon: 1}
  recipe: {egg: 50, wakame: 10}

curry-udon:
  names: [Curry udon, カレーうどん/カレー南蛮, 카레 우동, 咖喱乌冬面, 咖哩烏龍麵, Mì udon cà ri]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {udon: 250, dashi: 280, pork: 40, onion: 40, curry-roux: 20, soy-sauce: 12, mirin: 10, starch: 3, leek: 12}

beef-udon:
  names: [Beef udon/niku udon, 肉うどん/にくうどん, 소고기 우동/니쿠 우동, 肥牛乌冬面/牛肉乌冬面, 牛肉烏龍麵, Mì udon bò]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {udon: 250, dashi: 290, light-soy-sauce: 17, mirin: 14, beef-rib: 50, onion: 25, soy-sauce: 6, sugar: 4, scallion: 8}

tempura-udon:
  names: [Tempura udon, 天ぷらうどん/てんぷらうどん/海老天うどん, 새우튀김 우동/튀김 우동, 天妇罗乌冬面, 天婦羅烏龍麵/炸蝦烏龍麵, Mì udon tempura]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {kake-udon: 1}
  recipe: {shrimp: 40, tempura-flour: 12, oil: 8}

zaru-udon:
  names: [Zaru udon/cold udon, ざるうどん/冷やしうどん/ぶっかけうどん, 자루 우동/냉우동, 日式乌冬凉面/冷乌冬, 烏龍涼麵/冷烏龍麵, Mì udon lạnh]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {udon: 290, mentsuyu: 80, scallion: 6, ginger: 3, nori: 1}

nabeyaki-udon:
  names: [Nabeyaki udon/hot pot udon, 鍋焼きうどん/なべやきうどん/煮込みうどん, 냄비 우동/나베야키 우동, 锅烧乌冬面, 鍋燒烏龍麵, Mì udon nồi đất]
  category: meal
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {udon: 240, dashi: 280, light-soy-sauce: 20, mirin: 15, egg: 50, shrimp: 20, tempura-flour: 7, oil: 5, chicken-thigh: 25, kamaboko: 15, shiitake: 15, leek: 20, spinach-boiled: 20}

yaki-udon:
  names: [Yaki udon/stir-fried udon, 焼きうどん/やきうどん, 볶음 우동/야키 우동, 炒乌冬面/炒乌冬, 炒烏龍麵/炒烏龍, Mì udon xào]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {udon: 230, pork-belly: 35, cabbage: 60, carrot: 15, onion: 20, soy-sauce: 15, mirin: 6, oil: 7, bonito-flakes: 2}

kake-soba:
  names: [Kake soba/hot soba/soba in broth, かけそば/かけ蕎麦/温かいそば, 온메밀/가케 소바/온소바, 清汤荞麦面, 清湯蕎麥麵, Mì soba nóng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {soba: 220, dashi: 300, soy-sauce: 22, mirin: 16, kamaboko: 12, wakame: 8, leek: 10}

tempura-soba:
  names: [Tempura soba, 天ぷらそば/てんぷらそば/天そば/海老天そば/年越しそば, 새우튀김 소바/튀김 소바, 天妇罗荞麦面, 天婦羅蕎麥麵, Mì soba tempura]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {kake-soba: 1}
  recipe: {shrimp: 40, tempura-flour: 12, oil: 8}

kakiage-soba:
  names: [Kakiage soba/soba with vegetable fritter, かき揚げそば/かきあげそば, 야채튀김 소바/가키아게 소바, 炸什锦荞麦面, 炸蔬菜餅蕎麥麵, Mì soba rau củ chiên]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  includes: {kake-soba: 1}
  recipe: {onion: 25, carrot: 8, sakura-shrimp: 1, tempura-flour: 14, oil: 15}

tororo-soba:
  names: [Tororo soba/soba with grated yam, とろろそば/山かけそば/やまかけそば, 마 소바/도로로 소바, 山药泥荞麦面, 山藥泥蕎麥麵, Mì soba củ mài]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {soba: 230, yam: 70, mentsuyu: 100, egg-yolk: 17, scallion: 5, nori: 1}
