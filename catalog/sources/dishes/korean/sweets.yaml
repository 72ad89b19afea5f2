hotteok:
  names: [Hotteok/Korean sweet pancake, ホットク, 호떡/씨앗호떡, 韩式糖饼, 韓式黑糖餅, Bánh hotteok]
  category: side
  slots: [snack]
  serving: 1 piece
  servedGrams: 90
  recipe: {flour: 36, sticky-rice-flour: 8, water: 28, brown-sugar: 15, peanut: 4, oil: 7, cinnamon: 0.2}

patbingsu:
  names: [Red bean shaved ice/patbingsu/bingsu, パッピンス/ピンス, 팥빙수/빙수/설빙, 韩式红豆刨冰, 韓式紅豆雪冰, Bingsu đậu đỏ/bingsu]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {water: 120, milk: 120, red-bean-sweetened: 80, condensed-milk: 20, mochi: 20, kinako: 5}

songpyeon:
  names: [Songpyeon/Korean rice cakes/tteok, ソンピョン/韓国餅, 송편/떡, 松糕/韩式松饼, 松片/韓式松糕, Bánh songpyeon]
  category: side
  slots: [snack]
  serving: 4 piece
  recipe: {rice-flour: 46, water: 36, sesame: 6, sugar: 8, sesame-oil: 1}

honey-rice-cakes:
  names: [Honey rice cakes/kkultteok, クルトック, 꿀떡, 韩式蜂蜜年糕, 韓式蜂蜜年糕, Bánh gạo mật ong]
  category: side
  slots: [snack]
  serving: 5 piece
  recipe: {rice-flour: 38, water: 30, brown-sugar: 10, sesame: 2, sesame-oil: 1}

yakgwa:
  names: [Yakgwa/Korean honey cookie, ヤックァ/薬菓, 약과, 药果/韩式蜜油饼, 藥果, Bánh mật ong yakgwa]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {flour: 15, starch-syrup: 9, honey: 2, oil: 5, sesame-oil: 1, water: 2}

sikhye:
  names: [Sweet rice punch/sikhye, シッケ, 식혜/감주, 韩式甜米露, 韓式甜米露, Nước gạo sikhye]
  category: drink
  slots: [snack]
  serving: 1 glass
  recipe: {rice: 18, sugar: 16, starch-syrup: 6, water: 180}

misugaru:
  names: [Roasted grain shake/misugaru, ミスカル, 미숫가루/선식/미숫가루 라떼, 韩式五谷茶, 韓式麵茶, Sữa bột ngũ cốc Hàn Quốc]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  recipe: {kinako: 10, oats: 10, rice-flour: 10, honey: 10, milk: 200}

bungeoppang:
  names: [Bungeoppang/Korean fish-shaped bun, プンオパン, 붕어빵/잉어빵, 韩式鲫鱼饼, 韓式鯽魚餅, Bánh cá Hàn Quốc]
  category: side
  slots: [snack]
  serving: 2 piece
  servedGrams: 100
  recipe: {flour: 32, water: 36, red-bean-paste: 36, sugar: 5, margarine: 3}
  picture: taiyaki
