defaults: {category: drink, slots: []}

water:
  names: [Water/mineral water, 水/みず/お水/ミネラルウォーター/白湯, 물/생수, 水/白开水/矿泉水, 水/白開水/礦泉水, Nước lọc/nước suối]
  serving: 1 glass
  recipe: {water: 250}

sparkling-water:
  names: [Sparkling water/seltzer/club soda/LaCroix/Topo Chico, 炭酸水/たんさんすい, 탄산수, 气泡水/苏打水, 氣泡水, Nước khoáng có ga]
  serving: 1 glass
  picture: water
  recipe: {water: 250}

lemon-lime-soda:
  names: [Lemon-lime soda/sprite/7up/Mountain Dew, サイダー/ラムネ/スプライト, 사이다/스프라이트, 柠檬汽水/雪碧/汽水, 汽水/雪碧, Nước ngọt vị chanh/sprite/7up]
  serving: 1 can
  picture: water
  recipe: {lemon-soda: 360}

sports-drink:
  names: [Sports drink/gatorade, スポーツドリンク/ポカリ/アクエリアス, 이온 음료/포카리, 运动饮料/电解质水, 運動飲料/舒跑, Nước điện giải/revive]
  serving: 1 bottle
  picture: water
  recipe: {sports-drink: 510}

coconut-water:
  names: [Coconut water, ココナッツウォーター, 코코넛 워터, 椰子水, 椰子水, Nước dừa/dừa tươi]
  serving: 1 glass
  picture: water
  recipe: {coconut-water: 300}

cola:
  names: [Cola/coke/soda/pop/pepsi, コーラ/コカコーラ, 콜라/탄산음료, 可乐, 可樂, Nước ngọt cola/Coca/cô ca/nước ngọt/pepsi]
  serving: 1 can
  recipe: {cola: 355}

diet-cola:
  names: [Diet cola/diet coke/coke zero/diet soda, ゼロコーラ/コーラゼロ/ダイエットコーラ, 제로 콜라/콜라 제로, 无糖可乐/零度可乐, 零卡可樂, Coca không đường/coca zero]
  serving: 1 can
  picture: cola
  recipe: {water: 355}

orange-soda:
  names: [Orange soda/fanta, オレンジソーダ/ファンタ, 오렌지 탄산음료/환타, 橙味汽水/芬达, 橘子汽水/芬達, Nước ngọt vị cam/fanta/mirinda]
  serving: 1 can
  picture: orange-juice
  recipe: {fruit-soda: 360}

energy-drink:
  names: [Energy drink/red bull, エナジードリンク/レッドブル, 에너지 음료/핫식스/레드불, 能量饮料/红牛, 能量飲料/紅牛, Nước tăng lực/bò húc/sting]
  serving: 1 can
  picture: lemonade
  recipe: {sugar: 28, water: 230, salt: 0.3}

lemonade:
  names: [Lemonade/limeade, レモネード, 레모네이드/레몬에이드, 柠檬水, 檸檬汁/檸檬水, Nước chanh]
  serving: 1 glass
  recipe: {lemon-juice: 30, sugar: 25, water: 220}

apple-juice:
  names: [Apple juice, りんごジュース/アップルジュース, 사과 주스/사과즙, 苹果汁, 蘋果汁, Nước ép táo]
  serving: 1 glass
  picture: lemonade
  recipe: {apple-juice: 208}

pineapple-juice:
  names: [Pineapple juice, パインジュース, 파인애플 주스, 菠萝汁, 鳳梨汁, Nước ép dứa/nước ép thơm]
  serving: 1 glass
  picture: lemonade
  recipe: {pineapple-juice: 208}

grapefruit-juice:
  names: [Grapefruit juice, グレープフルーツジュース, 자몽 주스, 西柚汁, 葡萄柚汁, Nước ép bưởi]
  serving: 1 glass
  picture: lemonade
  recipe: {grapefruit-juice: 208}

vegetable-juice:
  names: [Vegetable juice, 野菜ジュース/やさいじゅーす, 야채 주스/채소 주스, 蔬菜汁/果蔬汁, 蔬菜汁/蔬果汁, Nước ép rau củ]
  slots: [snack]
  serving: 1 glass
  recipe: {vegetable-juice: 70, carrot-juice: 80, apple-juice: 58}

tomato-juice:
  names: [Tomato juice, トマトジュース, 토마토 주스, 番茄汁, 番茄汁, Nước ép cà chua]
  serving: 1 glass
  picture: vegetable-juice
  recipe: {tomato-juice: 206}

carrot-juice:
  names: [Carrot juice, にんじんジュース, 당근 주스, 胡萝卜汁, 紅蘿蔔汁, Nước ép cà rốt]
  serving: 1 glass
  picture: vegetable-juice
  recipe: {carrot-juice: 206}

grape-juice:
  names: [Grape juice, ぶどうジュース/グレープジュース, 포도 주스, 葡萄汁, 葡萄汁, Nước ép nho]
  serving: 1 glass
  picture: smoothie
  recipe: {grape-juice: 208}

watermelon-juice:
  names: [Watermelon juice, すいかジュース, 수박 주스, 西瓜汁, 西瓜汁, Nước ép dưa hấu]
  serving: 1 glass
  picture: smoothie
  recipe: {watermelon: 280, sugar: 5}

peach-tea:
  names: [Peach iced tea, ピーチティー, 복숭아 아이스티, 蜜桃茶/水果茶, 水蜜桃茶/水果茶, Trà đào/trà đào cam sả]
  serving: 1 glass
  picture: iced-tea
  recipe: {black-tea: 280, peach-canned: 50, orange-juice: 20, sugar: 25}

winter-melon-tea:
  names: [Winter melon tea, 冬瓜茶/とうがんちゃ, 동과차, 冬瓜茶, 冬瓜茶, Trà bí đao]
  serving: 1 cup
  picture: iced-tea
  recipe: {water: 440, winter-melon: 15, brown-sugar: 45}

root-beer:
  names: [Root beer/Dr Pepper/cream soda, ルートビア/ドクターペッパー, 루트비어/닥터페퍼, 根汁汽水, 沙士/黑松沙士, Xá xị]
  serving: 1 can
  picture: cola
  recipe: {cola: 355}

ginger-ale:
  names: [Ginger ale/ginger beer/tonic water, ジンジャーエール, 진저에일, 姜汁汽水, 薑汁汽水, Soda gừng]
  serving: 1 can
  picture: highball
  recipe: {lemon-soda: 320, water: 35}

cranberry-juice:
  names: [Cranberry juice/fruit punch, クランベリージュース, 크랜베리 주스, 蔓越莓汁, 蔓越莓汁, Nước nam việt quất]
  serving: 1 glass
  picture: smoothie
  recipe: {grape-juice: 65, sugar: 20, water: 160}

kombucha:
  names: [Kombucha, コンブチャ, 콤부차, 康普茶, 康普茶, Kombucha]
  serving: 1 bottle
  picture: iced-tea
  recipe: {black-tea: 430, sugar: 13, vinegar: 10}

sour-plum-drink:
  names: [Sour plum drink, 梅ジュース/うめじゅーす, 매실차/매실주스, 酸梅汤, 酸梅湯, Nước mơ/nước sấu]
  serving: 1 glass
  picture: iced-tea
  recipe: {plum: 15, sugar: 24, water: 260}

sweet-herbal-tea:
  names: [Sweet herbal tea, 涼茶/りゃんちゃ, 량차, 凉茶/王老吉/加多宝, 青草茶, Nước sâm/trà thảo mộc ngọt]
  serving: 1 glass
  picture: iced-tea
  recipe: {barley-tea: 285, sugar: 25}
