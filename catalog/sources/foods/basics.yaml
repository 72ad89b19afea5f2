rice:
  names: [Rice/white rice/steamed rice, ご飯/ごはん/白米/ライス/白ご飯, 쌀밥/밥/공깃밥/흰밥, 米饭/白米饭/白饭, 白飯/米飯, Cơm trắng/cơm]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 rice-bowl
  isStaple: true
  recipe: {rice: 150}

toast:
  names: [Toast/buttered toast/bread, トースト/パン/バタートースト, 토스트/빵, 烤吐司/吐司/面包, 烤吐司/吐司/麵包, Bánh mì nướng]
  category: side
  slots: [breakfast, snack]
  serving: 1 slice
  servedGrams: 60
  isStaple: true
  recipe: {bread: 60, butter: 5}

green-salad:
  names: [Green salad/salad/side salad, グリーンサラダ/サラダ/野菜サラダ, 그린 샐러드/샐러드, 蔬菜沙拉/沙拉, 生菜沙拉/沙拉, Salad rau/salad/xà lách trộn]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  recipe: {lettuce: 45, cucumber: 25, cherry-tomato: 30, french-dressing: 10}

fried-egg:
  names: [Fried egg/sunny side up/eggs over easy/over easy eggs, 目玉焼き/めだまやき, 달걀 프라이/계란 후라이/계란 프라이, 煎蛋/荷包蛋, 荷包蛋/煎蛋, Trứng ốp la/ốp la]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 egg
  servedGrams: 46
  recipe: {egg: 50, oil: 2, salt: 0.2}

boiled-egg:
  names: [Boiled egg/egg/hard-boiled egg, ゆで卵/ゆでたまご/卵/たまご, 삶은 달걀/삶은 계란/달걀/계란/맥반석계란/구운란, 水煮蛋/鸡蛋/煮鸡蛋, 水煮蛋/雞蛋/蛋, Trứng luộc/trứng]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 egg
  recipe: {egg-boiled: 50}

yogurt:
  names: [Plain yogurt/yogurt/yoghurt, ヨーグルト/プレーンヨーグルト, 플레인 요거트/요거트, 原味酸奶/酸奶, 原味優格/優格, Sữa chua không đường/sữa chua]
  category: side
  slots: [breakfast, snack]
  serving: 1 tub
  recipe: {yogurt: 120}

banana:
  names: [Banana, バナナ, 바나나, 香蕉, 香蕉, Chuối]
  category: side
  slots: [breakfast, snack]
  serving: 1 long-fruit
  recipe: {banana: 100}

apple:
  names: [Apple, りんご/林檎, 사과, 苹果, 蘋果, Táo]
  category: side
  slots: [breakfast, snack]
  serving: 1 fruit
  recipe: {apple: 220}

strawberries:
  names: [Strawberries/strawberry, いちご/苺, 딸기, 草莓, 草莓, Dâu tây]
  category: side
  slots: [breakfast, snack]
  serving: 7 berry
  recipe: {strawberry: 105}
