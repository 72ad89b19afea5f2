cantonese-steamed-fish:
  names: [Cantonese steamed fish, 白身魚の中華蒸し/チンジョンユー, 중국식 생선찜, 清蒸鲈鱼/清蒸鱼, 清蒸鱸魚/清蒸魚, Cá hấp xì dầu Hồng Kông]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 160
  recipe: {sea-bass: 150, leek: 12, ginger: 5, soy-sauce: 12, oil: 5}

cantonese-steamed-fish-set:
  names: [Steamed fish with rice and greens, 蒸し魚定食, 중국식 생선찜 정식, 清蒸鱼套餐, 清蒸魚套餐, Cơm cá hấp xì dầu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {cantonese-steamed-fish: 1, rice: 1, stir-fried-bok-choy: 1}
  picture: cantonese-steamed-fish

sichuan-boiled-fish:
  names: [Sichuan boiled fish/shui zhu yu, 水煮魚/シュイジューユー, 수이주위, 水煮鱼/水煮鱼片, 水煮魚, Cá nấu cay Tứ Xuyên]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {catfish: 130, soybean-sprouts: 60, doubanjiang: 12, chili-dried: 3, sichuan-pepper: 1, starch: 5, oil: 20, water: 110}

pickled-greens-fish:
  names: [Fish with pickled greens/suan cai yu, 酸菜魚/サンツァイユー, 쏸차이위, 酸菜鱼, 酸菜魚, Cá nấu dưa chua Tứ Xuyên]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {catfish: 140, mustard-greens-pickled: 60, chili: 5, starch: 5, oil: 13, chicken-stock: 180}

chili-shrimp:
  names: [Shrimp in chili sauce/chili shrimp/ebi chili, エビチリ/海老のチリソース, 칠리새우/깐쇼새우, 干烧虾仁/茄汁虾仁, 乾燒蝦仁, Tôm sốt ớt]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  recipe: {shrimp: 115, leek: 18, ketchup: 18, doubanjiang: 5, sugar: 4, starch: 6, oil: 10, chicken-stock: 30}

red-braised-fish:
  names: [Red-braised fish, 魚の中華醤油煮/ホンシャオユイ, 중국식 생선조림, 红烧鱼/红烧鲫鱼, 紅燒魚/紅燒吳郭魚, Cá kho xì dầu]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 165
  picture: ca-chien
  recipe: {tilapia: 150, scallion: 8, ginger: 4, soy-sauce: 14, shaoxing-wine: 8, sugar: 5, oil: 9}
