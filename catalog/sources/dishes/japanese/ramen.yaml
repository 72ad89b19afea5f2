miso-ramen:
  names: [Miso ramen, 味噌ラーメン/みそらーめん/札幌ラーメン, 미소 라멘/된장 라멘, 味噌拉面, 味噌拉麵, Mì ramen miso]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, chicken-stock: 340, miso: 38, soy-sauce: 6, lard: 9, char-siu: 30, bean-sprouts: 45, corn-canned: 20, leek: 10, garlic: 2}

tonkotsu-ramen:
  names: [Tonkotsu ramen/pork bone ramen/Hakata ramen, 豚骨ラーメン/とんこつらーめん/博多ラーメン, 돈코츠 라멘, 豚骨拉面, 豚骨拉麵, Mì ramen xương heo/ramen tonkotsu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 195, chicken-stock: 330, light-soy-sauce: 20, salt: 2, lard: 22, char-siu: 40, wood-ear: 12, scallion: 10, red-ginger: 5, sesame: 2}

iekei-ramen:
  names: [Tonkotsu shoyu ramen/iekei ramen, 家系ラーメン/いえけいらーめん/豚骨醤油ラーメン/家系, 이에케 라멘/돈코츠 쇼유 라멘, 豚骨酱油拉面/家系拉面, 豚骨醬油拉麵/家系拉麵, Mì ramen iekei]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 270, chicken-stock: 340, soy-sauce: 38, lard: 32, char-siu: 45, egg-boiled: 25, spinach-boiled: 25, nori: 3, leek: 8}
  picture: tonkotsu-ramen

shio-ramen:
  names: [Shio ramen/salt ramen, 塩ラーメン/しおらーめん, 시오 라멘/소금 라멘, 盐味拉面, 鹽味拉麵, Mì ramen muối/ramen shio]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, chicken-stock: 370, salt: 4, lard: 7, char-siu: 30, egg-boiled: 25, menma: 15, leek: 10}

chashu-ramen:
  names: [Chashu ramen/chashumen, チャーシュー麺/チャーシューメン, 차슈 라멘/차슈멘, 日式叉烧拉面/叉烧拉面, 叉燒拉麵, Mì ramen thịt chashu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  includes: {shoyu-ramen: 1}
  recipe: {char-siu: 75}
  picture: shoyu-ramen

tsukemen:
  names: [Tsukemen/dipping ramen, つけ麺/つけめん, 츠케멘/쓰케멘, 日式蘸面/蘸面, 日式沾麵/沾麵, Mì chấm tsukemen/tsukemen]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  recipe: {wheat-noodles: 380, chicken-stock: 180, soy-sauce: 32, lard: 14, sugar: 4, bonito-flakes: 3, char-siu: 40, egg-boiled: 25, menma: 15, leek: 10, nori: 1}

abura-soba:
  names: [Abura soba/mazesoba/soupless ramen, 油そば/あぶらそば/まぜそば/台湾まぜそば, 아부라소바/마제소바, 日式油拌面, 日式油拌麵/日式乾拌麵, Mì trộn abura soba]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 300, lard: 10, sesame-oil: 9, soy-sauce: 22, vinegar: 6, char-siu: 40, egg-yolk: 17, menma: 20, scallion: 12, nori: 1}

champon:
  names: [Nagasaki champon/champon, ちゃんぽん/長崎ちゃんぽん, 나가사키 짬뽕, 长崎什锦面, 長崎強棒麵/強棒麵, Mì champon Nagasaki]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 230, chicken-stock: 300, milk: 40, pork-belly: 30, shrimp: 20, squid: 20, kamaboko: 15, cabbage: 80, bean-sprouts: 50, carrot: 12, lard: 10, light-soy-sauce: 14, salt: 2.5}

tanmen:
  names: [Tanmen/vegetable ramen, タンメン/野菜ラーメン/野菜タンメン, 탄멘/야채 라멘, 日式蔬菜汤面/蔬菜拉面, 日式蔬菜湯麵/蔬菜拉麵, Mì ramen rau củ]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {wheat-noodles: 220, chicken-stock: 340, pork-belly: 25, cabbage: 80, bean-sprouts: 70, carrot: 15, wood-ear: 10, oil: 8, salt: 4.5}
  picture: champon

hiyashi-chuka:
  names: [Hiyashi chuka/cold ramen, 冷やし中華/ひやしちゅうか/冷し中華, 히야시추카/일본식 냉라멘, 日式中华冷面, 日式中華涼麵/日式涼麵, Mì lạnh hiyashi chuka]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {wheat-noodles: 220, ham: 25, egg: 35, cucumber: 40, tomato: 35, cold-noodle-sauce: 60, oil: 2, red-ginger: 4}

yakisoba:
  names: [Yakisoba/Japanese fried noodles, 焼きそば/やきそば/ソース焼きそば, 야키소바/야끼소바, 日式炒面, 日式炒麵, Mì xào yakisoba/yakisoba]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 300
  recipe: {wheat-noodles-steamed: 160, pork-belly: 35, cabbage: 65, carrot: 12, bean-sprouts: 25, worcestershire-sauce: 28, oil: 8, red-ginger: 5, aonori: 0.3}

tantanmen:
  names: [Tantanmen/tantan ramen, 担々麺/担担麺/坦々麺/たんたんめん, 탄탄멘, 日式担担面, 日式擔擔麵, Mì tantanmen]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: dandan-noodles
  recipe: {wheat-noodles: 230, ground-pork: 60, bok-choy: 40, leek: 10, sesame-paste: 22, soy-sauce: 18, sweet-bean-sauce: 6, chili-oil: 6, chicken-stock: 320}
