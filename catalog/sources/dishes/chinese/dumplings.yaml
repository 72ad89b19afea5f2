boiled-dumplings:
  names: [Boiled pork dumplings/jiaozi/shuijiao/dumplings, 水餃子/すいぎょうざ, 물만두/중국식 물만두, 猪肉白菜水饺/水饺/饺子, 高麗菜水餃/水餃/餃子, Sủi cảo luộc/sủi cảo]
  category: meal
  slots: [lunch, dinner]
  serving: 10 piece
  recipe: {dumpling-wrapper: 85, ground-pork: 85, napa-cabbage: 55, scallion: 6, soy-sauce: 8, sesame-oil: 5, water: 15}

pork-chive-dumplings:
  names: [Pork and chive dumplings, ニラ水餃子/にらすいぎょうざ, 부추 물만두, 韭菜猪肉水饺/韭菜饺子, 韭菜水餃, Sủi cảo hẹ thịt]
  category: meal
  slots: [lunch, dinner]
  serving: 10 piece
  recipe: {dumpling-wrapper: 85, ground-pork: 85, garlic-chives: 50, soy-sauce: 8, sesame-oil: 5, water: 20}
  picture: boiled-dumplings

vegetable-dumplings:
  names: [Egg and vegetable dumplings/vegetable dumplings, 野菜水餃子/やさいぎょうざ, 채소 물만두/야채만두, 素三鲜水饺/素饺子/韭菜鸡蛋饺子, 蔬菜水餃/素水餃, Sủi cảo rau trứng]
  category: meal
  slots: [lunch, dinner]
  serving: 10 piece
  recipe: {dumpling-wrapper: 85, egg: 50, garlic-chives: 60, wood-ear: 15, glass-noodles: 15, oil: 8, salt: 1.6, water: 10}
  picture: boiled-dumplings

guotie:
  names: [Long potstickers/guotie, 棒餃子/ぼうぎょうざ, 궈톄, 鲜肉锅贴/锅贴, 招牌鍋貼/鍋貼, Sủi cảo áp chảo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 8 piece
  servedGrams: 200
  recipe: {dumpling-wrapper: 76, ground-pork: 80, cabbage: 45, soy-sauce: 7, sesame-oil: 3, oil: 10}
  picture: gyoza

wonton-soup:
  names: [Wonton soup/wontons, ワンタンスープ/ワンタン/雲呑, 완탕/훈툰, 鲜肉馄饨/馄饨/小馄饨/云吞, 餛飩湯/餛飩/扁食, Súp hoành thánh/hoành thánh/vằn thắn]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  pieceCount: 10
  recipe: {wonton-wrapper: 55, ground-pork: 70, scallion: 6, nori: 1, soy-sauce: 7, sesame-oil: 3, salt: 1, chicken-stock: 280}

shanghai-wontons:
  names: [Pork and greens wontons, 菜肉ワンタン/さいにくわんたん, 채소 고기 훈툰, 菜肉大馄饨/荠菜馄饨/大馄饨, 菜肉大餛飩/溫州大餛飩, Hoành thánh rau thịt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  pieceCount: 10
  recipe: {wonton-wrapper: 90, ground-pork: 75, bok-choy: 80, soy-sauce: 7, sesame-oil: 4, salt: 1.4, chicken-stock: 260}
  picture: wonton-soup

chili-oil-wontons:
  names: [Wontons in chili oil/chili wontons/chaoshou, 紅油抄手/ピリ辛ワンタン/ホンヨウチャオショウ, 홍유차오서우/매운 완탕, 红油抄手/抄手, 紅油抄手/抄手, Hoành thánh sốt dầu ớt]
  category: meal
  slots: [lunch, dinner]
  serving: 8 piece
  recipe: {wonton-wrapper: 48, ground-pork: 65, chili-oil: 11, soy-sauce: 12, black-vinegar: 6, sugar: 3, scallion: 5, water: 45}

shengjianbao:
  names: [Pan-fried pork buns/shengjianbao, 焼き小籠包/やきしょうろんぽう/生煎, 성젠바오, 生煎包/生煎/生煎馒头, 生煎包/水煎包, Bánh bao áp chảo]
  category: meal
  slots: [breakfast, lunch]
  serving: 4 piece
  servedGrams: 180
  recipe: {flour: 60, water: 32, ground-pork: 65, chinese-stock: 20, soy-sauce: 7, sugar: 3, oil: 9, sesame: 1, scallion: 3}

vegetable-bun:
  names: [Steamed vegetable bun/cai bao, 野菜まん/やさいまん, 야채 찐빵/야채호빵, 香菇菜包/菜包/素包子, 菜包/高麗菜包, Bánh bao nhân rau]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {flour: 40, water: 22, sugar: 3, bok-choy: 30, shiitake: 8, oil: 3, salt: 0.6}
  picture: pork-bun

char-siu-bun:
  names: [Barbecue pork bun/char siu bao, チャーシューまん, 차슈바오, 叉烧包, 叉燒包, Bánh bao xá xíu]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {flour: 32, water: 17, sugar: 7, char-siu: 20, oyster-sauce: 3, lard: 2}
  picture: pork-bun

har-gow:
  names: [Crystal shrimp dumplings/har gow/dim sum, 海老蒸し餃子/ハーガオ/えびぎょうざ/点心, 하가우/딤섬, 虾饺/水晶虾饺, 蝦餃/水晶蝦餃, Há cảo tôm/há cảo]
  category: side
  slots: [breakfast, lunch]
  serving: 4 piece
  recipe: {shrimp: 55, starch: 26, water: 26, bamboo-shoot: 8, lard: 5, salt: 0.7}

siu-mai:
  names: [Cantonese siu mai/siomai, 広東シュウマイ/えびしゅうまい/シュウマイ, 사오마이/쇼마이, 广式烧卖/干蒸烧卖/烧麦, 港式燒賣/鮮蝦燒賣, Xíu mại tôm thịt]
  category: side
  slots: [breakfast, lunch]
  serving: 4 piece
  recipe: {wonton-wrapper: 18, ground-pork: 60, shrimp: 25, shiitake: 6, starch: 3, soy-sauce: 4, sesame-oil: 2}

cheung-fun:
  names: [Steamed rice noodle rolls/cheung fun, 腸粉/チョンファン, 창펀, 肠粉/鲜虾肠粉/鸡蛋肠粉, 腸粉/鮮蝦腸粉, Bánh cuốn Quảng Đông]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  recipe: {rice-flour: 48, starch: 8, water: 135, shrimp: 35, egg: 25, soy-sauce: 12, sugar: 3, oil: 6}

chive-pocket:
  names: [Chive pocket/jiucai hezi, ニラ饅頭/にらまんじゅう, 부추 호떡/주차이허쯔, 韭菜盒子, 韭菜盒子/韭菜盒, Bánh hẹ áp chảo]
  category: side
  slots: [breakfast, snack]
  serving: 1 piece
  servedGrams: 115
  recipe: {flour: 38, water: 22, garlic-chives: 30, egg: 18, glass-noodles: 10, oil: 8, salt: 0.8}

zongzi:
  names: [Sticky rice dumpling/zongzi, 中華ちまき/ちまき, 쭝쯔, 鲜肉粽/粽子/肉粽, 肉粽/粽子, Bánh bá trạng/bánh ú mặn]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {sticky-rice: 140, pork-belly: 28, shiitake: 8, peanut: 5, soy-sauce: 9, oil: 3}

chinese-spring-rolls:
  names: [Chinese spring rolls/egg rolls, 春巻き/はるまき/春巻, 춘권, 炸春卷/春卷, 炸春捲/春捲, Chả giò Trung Hoa]
  category: side
  slots: [lunch, dinner, snack]
  serving: 2 roll
  servedGrams: 105
  recipe: {spring-roll-wrapper: 26, pork: 25, napa-cabbage: 35, bamboo-shoot: 12, shiitake: 8, starch: 2, soy-sauce: 5, oil: 13}
