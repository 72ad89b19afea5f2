defaults: {category: side, slots: []}

potato-chips:
  names: [Potato chips/chips/crisps/Pringles/Lay's/Ruffles, ポテトチップス/ポテチ, 감자칩/포테이토칩, 薯片, 洋芋片, Snack khoai tây/bim bim]
  slots: [snack]
  serving: 1 bag
  recipe: {potato-chips: 50}

tortilla-chips:
  names: [Tortilla chips/corn chips/doritos, トルティーヤチップス/ドリトス, 토르티야 칩/나초칩, 玉米片/多力多滋, 玉米片/多力多滋, Snack tortilla]
  serving: 1 bag
  servedGrams: 42
  picture: potato-chips
  recipe: {cornmeal: 34, oil: 9.5, salt: 0.5}

corn-puffs:
  names: [Corn puffs/cheese puffs/cheetos, コーンスナック/スナック菓子, 옥수수 과자/과자/꼬깔콘, 粟米条/膨化食品, 玉米棒/乖乖, Snack ngô/snack bắp]
  serving: 1 bag
  picture: potato-chips
  recipe: {corn-snack: 50}

shrimp-crackers:
  names: [Shrimp crackers/prawn crackers, えびせん/えびせんべい, 새우 과자/새우깡, 虾条/虾片, 蝦餅/蝦味先, Bánh phồng tôm/snack tôm]
  serving: 1 handful
  servedGrams: 25
  picture: potato-chips
  recipe: {flour: 12, tapioca-starch: 7, oil: 6, shrimp-dried: 1, salt: 0.4}

popcorn:
  names: [Popcorn, ポップコーン, 팝콘, 爆米花, 爆米花, Bỏng ngô/bắp rang bơ]
  slots: [snack]
  serving: 1 bowl
  recipe: {popcorn: 30}

rice-crackers:
  names: [Rice crackers/senbei, せんべい/煎餅/おせんべい, 쌀과자/센베이, 米饼/仙贝/雪饼, 仙貝/米果, Bánh gạo giòn]
  slots: [snack]
  serving: 2 sheet
  recipe: {rice-cracker: 30}

kaki-no-tane:
  names: [Rice crackers with peanuts/kaki no tane, 柿の種/かきのたね/柿ピー, 카키노타네, 柿种花生, 柿種米果, Bánh gạo trộn lạc]
  serving: 1 bag
  picture: rice-crackers
  recipe: {arare: 21, peanut: 9}

crackers:
  names: [Crackers/saltines/soda crackers/Ritz/Triscuits/Wheat Thins, クラッカー, 크래커, 苏打饼干, 蘇打餅乾, Bánh quy giòn/bánh quy mặn]
  slots: [snack]
  serving: 6 sheet
  recipe: {cracker: 20}

plain-biscuits:
  names: [Plain biscuits/Marie biscuits/graham crackers/biscuit, ビスケット/マリービスケット, 비스킷, 玛丽饼干/饼干, 瑪莉餅乾/牛奶餅, Bánh quy sữa]
  serving: 4 sheet
  picture: crackers
  recipe: {hard-biscuit: 24}

pretzels:
  names: [Pretzels, プレッツェル/プリッツ, 프레첼, 椒盐卷饼/百力滋, 蝴蝶脆餅, Bánh quy xoắn]
  serving: 1 handful
  picture: crackers
  recipe: {pretzel: 28}

wafers:
  names: [Wafers/wafer, ウエハース, 웨하스, 威化饼干, 威化餅/夾心酥, Bánh xốp]
  serving: 3 sheet
  picture: crackers
  recipe: {wafer: 21}

cheese-crackers:
  names: [Cheese crackers/Cheez-Its/Goldfish/Goldfish crackers, チーズクラッカー, 치즈 크래커, 芝士饼干, 起司餅乾, Bánh quy phô mai]
  serving: 1 handful
  servedGrams: 30
  picture: crackers
  recipe: {cracker: 22, cheddar: 6, oil: 3}

pork-rinds:
  names: [Pork rinds/chicharrones, ポークスクラッチング, 돼지껍질 튀김, 炸猪皮, 炸豬皮, Da heo chiên giòn/tóp mỡ]
  serving: 1 handful
  picture: potato-chips
  recipe: {gelatin: 10, lard: 5, salt: 0.7}

spicy-gluten-sticks:
  names: [Spicy gluten sticks/latiao, ラーティアオ, 라티아오, 辣条, 辣條, Que cay]
  serving: 1 bag
  picture: potato-chips
  recipe: {flour: 34, chili-oil: 13, sugar: 4, salt: 3, water: 11}
