defaults: {category: side, slots: []}

scone:
  names: [Scone, スコーン, 스콘, 司康, 司康, Bánh scone]
  serving: 1 piece
  servedGrams: 98
  picture: assorted-bread
  recipe: {flour: 48, butter: 18, sugar: 14, milk: 22, egg: 8, salt: 0.6}

danish-pastry:
  names: [Danish pastry/danish/cheese danish/pastry/bear claw/strudel/turnover, デニッシュ, 데니시/페이스트리, 丹麦酥, 丹麥麵包, Bánh Đan Mạch]
  serving: 1 piece
  picture: cinnamon-roll
  recipe: {danish: 80}

toaster-pastry:
  names: [Toaster pastry/Pop-Tart/toaster strudel, ポップタルト, 팝타르트, 果酱夹心烤饼, 果醬夾心烤餅, Bánh nướng nhân mứt]
  serving: 1 piece
  picture: crackers
  recipe: {flour: 23, jam: 12, sugar: 9, shortening: 5, salt: 0.4}

cupcake:
  names: [Cupcake, カップケーキ, 컵케이크, 纸杯蛋糕, 杯子蛋糕, Bánh cupcake]
  serving: 1 piece
  picture: blueberry-muffin
  recipe: {pound-cake: 42, butter: 7, sugar: 16}

carrot-cake:
  names: [Carrot cake, キャロットケーキ, 당근 케이크, 胡萝卜蛋糕, 紅蘿蔔蛋糕, Bánh cà rốt]
  serving: 1 wedge
  servedGrams: 122
  picture: banana-bread
  recipe: {flour: 24, carrot: 22, sugar: 40, oil: 14, egg: 14, cream-cheese: 14, walnut: 5}

pound-cake:
  names: [Pound cake/coffee cake/crumb cake/lemon loaf/bundt cake, パウンドケーキ/バウムクーヘン/バームクーヘン, 파운드케이크, 磅蛋糕/黄油蛋糕, 磅蛋糕/年輪蛋糕, Bánh bông lan bơ]
  serving: 1 wedge
  picture: banana-bread
  recipe: {pound-cake: 65}

swiss-roll:
  names: [Swiss roll/roll cake, ロールケーキ, 롤케이크, 瑞士卷/蛋糕卷, 生乳捲/瑞士捲, Bánh bông lan cuộn]
  serving: 1 wedge
  picture: strawberry-shortcake
  recipe: {sponge-cake: 40, whipped-cream: 28}

pumpkin-pie:
  names: [Pumpkin pie/sweet potato pie, パンプキンパイ, 호박 파이, 南瓜派, 南瓜派, Bánh bí đỏ]
  serving: 1 wedge
  servedGrams: 133
  picture: apple-pie
  recipe: {pie-crust: 35, pumpkin: 45, evaporated-milk: 30, egg: 12, sugar: 19}

pecan-pie:
  names: [Pecan pie, ピーカンパイ, 피칸 파이/호두 파이, 碧根果派, 胡桃派, Bánh hồ đào]
  serving: 1 wedge
  servedGrams: 120
  picture: apple-pie
  recipe: {pie-crust: 35, walnut: 22, starch-syrup: 32, sugar: 14, egg: 18, butter: 5}

key-lime-pie:
  names: [Key lime pie/lemon meringue pie/lemon tart, キーライムパイ/レモンタルト, 레몬 타르트, 青柠派/柠檬挞, 檸檬派/檸檬塔, Bánh tart chanh]
  serving: 1 wedge
  picture: cheesecake
  recipe: {hard-biscuit: 20, butter: 9, condensed-milk: 55, egg-yolk: 9, lime-juice: 16, whipped-cream: 10}

fruit-cobbler:
  names: [Fruit cobbler/cobbler/peach cobbler/apple crisp/crumble, クランブル/コブラー, 크럼블, 烤水果酥, 烤水果奶酥, Bánh crumble trái cây]
  serving: 1 serving
  servedGrams: 155
  picture: apple-pie
  recipe: {peach: 110, flour: 22, sugar: 26, butter: 12}

macaron:
  names: [Macaron/macaroon, マカロン, 마카롱/뚱카롱, 马卡龙, 馬卡龍, Bánh macaron]
  serving: 1 piece
  servedGrams: 21
  picture: chocolate-chip-cookies
  recipe: {almond: 5, sugar: 10, egg-white: 4, butter: 3}

churro:
  names: [Churro, チュロス, 츄러스/추로스, 吉事果, 吉拿棒, Bánh churros]
  serving: 1 stick
  servedGrams: 44
  picture: youtiao
  recipe: {flour: 18, water: 20, oil: 9, sugar: 6, butter: 2}

cannoli:
  names: [Cannoli, カンノーリ, 카놀리, 意式奶油卷, 卡諾里捲, Bánh cannoli]
  serving: 1 piece
  picture: cream-puff
  recipe: {flour: 16, oil: 6, ricotta: 42, sugar: 14, dark-chocolate: 4}

sweet-crepe:
  names: [Sweet crepe/crepe, クレープ, 크레페, 可丽饼, 可麗餅, Bánh crepe]
  serving: 1 piece
  servedGrams: 145
  picture: pancakes
  recipe: {flour: 20, milk: 45, egg: 15, sugar: 6, butter: 3, whipped-cream: 35, banana: 35}
