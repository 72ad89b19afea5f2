butter-chicken:
  names: [Butter chicken with rice/butter chicken/Indian curry/murgh makhani, バターチキンカレー/インドカレー/バターチキン, 버터 치킨 커리/인도 커리/치킨 마크니, 黄油鸡咖喱饭/印度咖喱, 奶油雞咖哩飯/印度咖哩, Cơm cà ri gà bơ/cà ri Ấn Độ]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 400
  recipe: {rice-long-grain-raw: 60, water: 90, chicken-thigh-skinless: 115, canned-tomato: 100, onion: 35, yogurt: 20, cream: 25, butter: 10, curry-powder: 4, garlic: 3, sugar: 3, salt: 2}

chicken-tikka-masala:
  names: [Chicken tikka masala with rice/chicken tikka masala/tikka masala, チキンティッカマサラ, 치킨 티카 마살라, 玛莎拉鸡咖喱饭, 瑪莎拉雞咖哩飯, Cơm gà tikka masala]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 400
  picture: butter-chicken
  recipe: {rice-long-grain-raw: 60, water: 90, chicken-breast: 115, canned-tomato: 100, onion: 45, yogurt: 25, cream: 18, oil: 6, curry-powder: 4, garlic: 3, salt: 2}

dal:
  names: [Dal with rice/dal/dhal/lentil curry, ダルカレー/豆カレー/ダール, 달 커리/렌틸콩 커리, 印度扁豆咖喱饭, 印度扁豆咖哩飯, Cơm cà ri đậu lăng/dal]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice-long-grain-raw: 56, water: 144, lentil: 110, tomato: 30, onion: 25, butter: 8, curry-powder: 3, garlic: 3, salt: 1.8}

chana-masala:
  names: [Chana masala with rice/chana masala/chickpea curry/chole, チャナマサラ/ひよこ豆カレー, 차나 마살라/병아리콩 커리, 鹰嘴豆咖喱饭, 鷹嘴豆咖哩飯, Cơm cà ri đậu gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice-long-grain-raw: 56, water: 109, chickpea: 115, canned-tomato: 70, onion: 40, oil: 8, curry-powder: 4, salt: 1.8}

palak-paneer:
  names: [Palak paneer/saag paneer/spinach curry, サグパニール/ほうれん草カレー/サグカレー, 팔락 파니르/시금치 커리, 印度菠菜奶酪咖喱, 印度菠菜起司咖哩, Cà ri rau chân vịt phô mai/palak paneer]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 230
  recipe: {spinach: 140, mozzarella: 65, onion: 30, tomato: 25, cream: 12, oil: 7, curry-powder: 3, salt: 1.5}

chicken-biryani:
  names: [Chicken biryani/biryani, チキンビリヤニ/ビリヤニ, 치킨 비리야니/비리야니, 印度鸡肉香饭/印度香饭, 印度雞肉香料飯/印度香飯, Cơm gà biryani/biryani]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 340
  recipe: {rice-long-grain-raw: 72, water: 108, chicken-thigh-skinless: 105, onion: 35, yogurt: 25, egg-boiled: 22, oil: 7, curry-powder: 4, salt: 2}

tandoori-chicken:
  names: [Tandoori chicken/chicken tikka, タンドリーチキン/チキンティッカ, 탄두리 치킨, 坦都里烤鸡/印度烤鸡, 坦都里烤雞/印度烤雞, Gà nướng tandoori]
  category: side
  slots: [lunch, dinner]
  serving: 2 chunk
  servedGrams: 150
  recipe: {chicken-thigh-skinless: 185, yogurt: 25, oil: 4, curry-powder: 3, paprika: 1, garlic: 3, salt: 1.6}

samosa:
  names: [Samosas/samosa, サモサ, 사모사, 印度咖喱角/咖喱角, 印度咖哩餃, Bánh samosa]
  category: side
  slots: [lunch, dinner, snack]
  serving: 2 piece
  servedGrams: 120
  recipe: {flour: 34, potato: 70, green-pea: 12, oil: 18, curry-powder: 2, salt: 1.1}

naan:
  names: [Naan/garlic naan/naan bread, ナン, 난/갈릭 난, 印度烤饼/馕, 印度烤餅, Bánh naan]
  category: side
  slots: [lunch, dinner]
  serving: 1 sheet
  isStaple: true
  recipe: {naan: 100, butter: 4}
