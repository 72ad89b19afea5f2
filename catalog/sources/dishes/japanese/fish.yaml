salt-grilled-mackerel:
  names: [Salt-grilled mackerel/saba shioyaki/grilled mackerel, さばの塩焼き/さばのしおやき/鯖の塩焼き/焼きさば/焼き鯖/塩さば/さば/鯖, 사바 시오야키/고등어 소금구이, 盐烤青花鱼/盐烤鲭鱼, 鹽烤鯖魚/烤鯖魚, Cá saba nướng muối/cá saba nướng]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 fillet
  servedGrams: 105
  recipe: {mackerel: 105, salt: 1.2, daikon: 25}

miso-mackerel:
  names: [Miso-simmered mackerel/saba misoni/miso mackerel, さばの味噌煮/さばのみそに/鯖の味噌煮/さば味噌/さばみそ, 고등어 된장조림/사바 미소니, 味噌煮青花鱼/味噌鲭鱼, 味噌煮鯖魚/味噌鯖魚, Cá saba kho miso]
  category: side
  slots: [lunch, dinner]
  serving: 1 fillet
  servedGrams: 125
  recipe: {mackerel: 90, miso: 13, sugar: 5, mirin: 8, cooking-wine: 8, ginger: 4, leek: 12, water: 15}

grilled-saury:
  names: [Salt-grilled saury/sanma/grilled saury, さんまの塩焼き/さんまのしおやき/さんま/秋刀魚/焼きさんま, 꽁치 소금구이/꽁치구이, 盐烤秋刀鱼/秋刀鱼, 鹽烤秋刀魚/秋刀魚, Cá thu đao nướng muối/cá sanma nướng]
  category: side
  slots: [lunch, dinner]
  serving: 1 fish
  servedGrams: 105
  recipe: {saury: 95, salt: 1.2, daikon: 30}

yellowtail-teriyaki:
  names: [Yellowtail teriyaki/buri teriyaki, ぶりの照り焼き/ぶりのてりやき/鰤の照り焼き/ぶり照り, 방어 데리야키, 照烧鰤鱼, 照燒青甘/照燒鰤魚, Cá cam sốt teriyaki]
  category: side
  slots: [lunch, dinner]
  serving: 1 fillet
  servedGrams: 100
  recipe: {yellowtail: 90, soy-sauce: 10, mirin: 10, sugar: 2, oil: 2, shishito: 10}

yellowtail-daikon:
  names: [Simmered yellowtail and daikon/buri daikon, ぶり大根/ぶりだいこん/鰤大根, 방어 무조림, 鰤鱼炖萝卜, 青甘燉蘿蔔/鰤魚燉蘿蔔, Cá cam kho củ cải]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 210
  recipe: {yellowtail: 80, daikon: 120, soy-sauce: 15, mirin: 11, sugar: 4, ginger: 3, water: 30}

grilled-hokke:
  names: [Grilled Atka mackerel/hokke, ほっけの開き/ほっけ/ほっけのひらき/焼きほっけ/ほっけ焼き, 임연수어 구이/임연수 구이, 烤远东多线鱼/烤花鱼, 烤花魚一夜干/花魚一夜干, Cá hokke nướng]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1/2 fish
  servedGrams: 130
  recipe: {atka-mackerel: 125, daikon: 25}

dried-horse-mackerel:
  names: [Grilled dried horse mackerel/aji no hiraki/himono, あじの開き/あじのひらき/あじの干物/鯵の開き/干物/ひもの, 반건조 전갱이 구이/전갱이 구이, 烤竹荚鱼干, 竹筴魚一夜干, Cá sòng một nắng nướng]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 fish
  servedGrams: 80
  recipe: {horse-mackerel-dried: 75, daikon: 20}
  picture: grilled-hokke

simmered-flounder:
  names: [Simmered flounder/karei nitsuke/nitsuke, かれいの煮付け/かれいのにつけ/煮魚/にざかな/魚の煮付け, 일본식 가자미조림/가자미조림, 日式酱煮鲽鱼, 日式醬煮鰈魚, Cá bơn kho kiểu Nhật]
  category: side
  slots: [lunch, dinner]
  serving: 1 fillet
  servedGrams: 125
  recipe: {flounder: 100, soy-sauce: 13, mirin: 11, sugar: 4, ginger: 3, snow-pea: 8, water: 15}

assorted-sashimi:
  names: [Assorted sashimi/sashimi/sashimi platter, 刺身の盛り合わせ/刺身/さしみ/お刺身/お造り/刺し盛り, 모둠 사시미/사시미, 刺身拼盘/刺身/生鱼片, 綜合生魚片/生魚片/沙西米, Sashimi thập cẩm/sashimi]
  category: side
  slots: [lunch, dinner]
  serving: 9 wedge
  recipe: {tuna: 40, salmon-sashimi: 40, sea-bream: 32, daikon: 20, shiso: 1, soy-sauce: 7, wasabi: 2}

horse-mackerel-fry:
  names: [Fried horse mackerel/aji fry/aji furai, アジフライ/鯵フライ, 전갱이 튀김/아지 후라이, 炸竹荚鱼, 炸竹筴魚, Cá sòng chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 2 sheet
  servedGrams: 175
  recipe: {horse-mackerel: 95, flour: 7, egg: 10, breadcrumbs: 14, oil: 18, cabbage: 35, tonkatsu-sauce: 12}

fried-oysters:
  names: [Fried oysters/kaki fry/kaki furai, カキフライ/牡蠣フライ, 굴튀김/카키 후라이, 炸牡蛎/炸生蚝, 炸牡蠣, Hàu chiên xù]
  category: side
  slots: [lunch, dinner]
  serving: 5 piece
  servedGrams: 165
  recipe: {oyster: 90, flour: 8, egg: 10, breadcrumbs: 15, oil: 17, mayonnaise: 10, cabbage: 35, lemon: 5}

assorted-tempura:
  names: [Assorted tempura/mixed tempura/tempura platter, 天ぷらの盛り合わせ/てんぷらのもりあわせ/天ぷら盛り合わせ/天盛り, 모둠 덴푸라/일본식 모둠 튀김/튀김/모둠튀김, 天妇罗拼盘, 綜合天婦羅, Tempura thập cẩm]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 185
  recipe: {shrimp: 40, pumpkin: 25, sweet-potato: 25, lotus-root: 20, shishito: 8, tempura-flour: 26, water: 14, oil: 22, mentsuyu: 25}
