mala-hot-pot:
  names: [Sichuan hot pot/mala hot pot/huoguo, 火鍋/ひなべ, 훠궈, 麻辣火锅/火锅/四川火锅, 麻辣鍋/麻辣火鍋, Lẩu Tứ Xuyên]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  recipe: {beef: 100, lamb: 60, fish-ball: 45, tofu: 60, napa-cabbage: 90, enoki: 35, potato: 45, lotus-root: 30, beef-tallow: 14, sesame-oil: 10, doubanjiang: 15, water: 100}

taiwanese-mini-hot-pot:
  names: [Taiwanese mini hot pot, 台湾式ひとり鍋/たいわんなべ, 대만식 1인 훠궈, 清汤小火锅/小火锅, 小火鍋/涮涮鍋/臭臭鍋/火鍋, Lẩu mini Đài Loan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 pot
  recipe: {pork-shoulder: 100, cabbage: 140, fish-ball: 45, tofu: 55, corn: 35, enoki: 30, shrimp: 25, glass-noodles: 50, soy-sauce: 12, oil: 6, chinese-stock: 300}
  picture: hot-pot

malatang:
  names: [Malatang/spicy soup bowl, マーラータン/麻辣湯, 마라탕, 麻辣烫/冒菜, 麻辣燙, Malatang/lẩu ly cay tê]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {glass-noodles: 110, beef: 50, fish-ball: 40, tofu-skin: 20, quail-egg: 20, bok-choy: 60, enoki: 30, wood-ear: 20, doubanjiang: 14, chili-oil: 13, sesame-paste: 8, chinese-stock: 280}

mala-xiangguo:
  names: [Mala dry pot/mala xiang guo, 麻辣香鍋/マーラーシャングオ, 마라샹궈, 麻辣香锅/香锅/干锅, 麻辣香鍋/麻辣乾鍋, Lẩu khô cay tê]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 340
  recipe: {shrimp: 50, pork-belly: 40, luncheon-meat: 30, lotus-root: 50, potato: 50, broccoli: 55, tofu-skin: 20, wood-ear: 25, doubanjiang: 14, chili-dried: 3, oil: 24}

luwei:
  names: [Taiwanese braised snacks/lu wei, ルーウェイ/滷味, 루웨이, 卤味/卤味拼盘, 滷味/加熱滷味/滷豆干, Phá lấu Đài Loan]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {fried-tofu: 60, egg-boiled: 50, fish-ball: 40, kombu: 30, broccoli: 50, soy-sauce: 15, sugar: 4, sesame-oil: 2}
