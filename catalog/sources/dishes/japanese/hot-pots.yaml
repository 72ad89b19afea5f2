sukiyaki:
  names: [Sukiyaki, すき焼き/すきやき/すき焼/牛すき鍋, 스키야키/스끼야끼, 寿喜烧/寿喜锅, 壽喜燒, Lẩu sukiyaki/sukiyaki]
  category: meal
  slots: [dinner]
  serving: 1 pot
  servedGrams: 450
  recipe: {beef-marbled: 100, tofu-grilled: 60, shirataki: 50, leek: 45, napa-cabbage: 50, chrysanthemum-greens: 30, shiitake: 18, egg: 50, soy-sauce: 26, mirin: 20, sugar: 10, beef-tallow: 3, water: 30}

shabu-shabu:
  names: [Shabu-shabu/shabu, しゃぶしゃぶ/牛しゃぶ/豚しゃぶ, 샤부샤부/샤브샤브, 日式涮涮锅/涮涮锅, 日式涮涮鍋/涮涮鍋, Lẩu shabu shabu/shabu shabu]
  category: meal
  slots: [dinner]
  serving: 1 pot
  servedGrams: 390
  recipe: {beef: 120, napa-cabbage: 100, tofu: 50, enoki: 30, leek: 25, carrot: 15, glass-noodles: 40, ponzu: 22, sesame-sauce: 22}

yosenabe:
  names: [Yosenabe/Japanese hot pot/nabe, 寄せ鍋/よせなべ/鍋/なべ/鍋料理/ちゃんこ鍋, 요세나베/나베/일본식 모둠 전골, 日式什锦火锅/日式火锅, 日式什錦鍋/日式火鍋, Lẩu thập cẩm kiểu Nhật/lẩu Nhật]
  category: meal
  slots: [dinner]
  serving: 1 pot
  recipe: {chicken-thigh: 60, pork: 30, cod: 40, shrimp: 30, tofu: 60, napa-cabbage: 100, leek: 30, shiitake: 18, enoki: 20, carrot: 15, dashi: 200, light-soy-sauce: 16, mirin: 12}
  picture: hot-pot

mizutaki:
  names: [Mizutaki/Japanese chicken hot pot, 水炊き/みずたき/鶏鍋/とりなべ, 미즈타키/일본식 닭 전골, 日式鸡肉水炊锅/水炊锅, 雞肉水炊鍋/水炊鍋, Lẩu gà mizutaki]
  category: meal
  slots: [dinner]
  serving: 1 pot
  recipe: {chicken-thigh: 140, tofu: 60, napa-cabbage: 110, leek: 30, shiitake: 18, enoki: 20, carrot: 15, chicken-stock: 150, ponzu: 30}

oden:
  names: [Oden/fish cake stew, おでん/関東煮, 일본식 오뎅/오뎅 나베, 关东煮, 關東煮/黑輪/甜不辣, Lẩu oden/oden]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {daikon: 100, egg-boiled: 50, konjac: 50, chikuwa: 35, fish-cake: 45, fried-tofu: 55, hanpen: 35, dashi: 130, light-soy-sauce: 9, mirin: 8, mustard: 2}

kimchi-nabe:
  names: [Kimchi hot pot/kimchi nabe, キムチ鍋/きむちなべ/チゲ鍋, 김치전골, 日式泡菜火锅, 日式泡菜火鍋, Lẩu kim chi]
  category: meal
  slots: [dinner]
  serving: 1 pot
  picture: kimchi-stew
  recipe: {pork-belly: 70, kimchi: 80, tofu: 100, napa-cabbage: 100, garlic-chives: 20, enoki: 30, miso: 12, sesame-oil: 3, dashi: 200}

motsunabe:
  names: [Motsunabe/offal hot pot, もつ鍋/もつなべ, 모츠나베, 日式牛肠锅, 日式牛腸鍋, Lẩu lòng bò motsunabe]
  category: meal
  slots: [dinner]
  serving: 1 pot
  recipe: {beef-offal: 130, cabbage: 150, garlic-chives: 40, tofu: 60, garlic: 6, chili-dried: 1, hot-pot-broth: 220}
