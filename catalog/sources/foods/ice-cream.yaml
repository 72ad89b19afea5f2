defaults: {category: side, slots: []}

vanilla-ice-cream:
  names: [Vanilla ice cream/ice cream/gelato, バニラアイス/アイス/アイスクリーム/ハーゲンダッツ, 바닐라 아이스크림/아이스크림, 香草冰淇淋/冰淇淋/冰激凌, 香草冰淇淋/冰淇淋, Kem vani/kem]
  slots: [snack]
  serving: 1 scoop
  picture: ice-cream
  recipe: {ice-cream-rich: 80}

chocolate-ice-cream:
  names: [Chocolate ice cream, チョコアイス, 초코 아이스크림, 巧克力冰淇淋, 巧克力冰淇淋, Kem sô cô la]
  serving: 1 scoop
  picture: ice-cream
  recipe: {ice-cream: 72, milk-chocolate: 6, cocoa: 2}

strawberry-ice-cream:
  names: [Strawberry ice cream, ストロベリーアイス/いちごアイス, 딸기 아이스크림, 草莓冰淇淋, 草莓冰淇淋, Kem dâu]
  serving: 1 scoop
  picture: ice-cream
  recipe: {ice-cream-rich: 66, strawberry: 9, jam: 5}

matcha-ice-cream:
  names: [Matcha ice cream/green tea ice cream, 抹茶アイス/まっちゃあいす, 녹차 아이스크림, 抹茶冰淇淋, 抹茶冰淇淋, Kem trà xanh]
  serving: 1 scoop
  picture: ice-cream
  recipe: {ice-cream-rich: 79, matcha-powder: 1}

sorbet:
  names: [Sorbet/sherbet, シャーベット/ソルベ, 셔벗/샤베트, 雪葩, 雪酪, Kem sorbet]
  serving: 1 scoop
  picture: ice-cream
  recipe: {sherbet: 80}

soft-serve:
  names: [Soft serve/ice cream cone, ソフトクリーム, 소프트아이스크림/소프트콘, 甜筒/圆筒冰淇淋, 霜淇淋/蛋捲冰淇淋, Kem ốc quế/kem tươi]
  slots: [snack]
  serving: 1 piece
  recipe: {soft-serve: 110, wafer: 5}

ice-pop:
  names: [Ice pop/popsicle/ice lolly, アイスキャンディー/棒アイス/ガリガリ君, 아이스바/하드, 冰棍/棒冰, 冰棒/枝仔冰, Kem que trái cây/kem đá]
  slots: [snack]
  serving: 1 stick
  picture: ice-pops
  recipe: {orange-juice: 30, sugar: 13, water: 37}

ice-cream-bar:
  names: [Ice cream bar, チョコアイスバー/アイスバー, 초코 아이스바/메로나, 雪糕/脆皮雪糕, 雪糕, Kem que sô cô la/kem que]
  serving: 1 stick
  picture: ice-pops
  recipe: {ice-cream: 60, milk-chocolate: 18}

sundae:
  names: [Sundae/hot fudge sundae/McFlurry/Blizzard/banana split, パフェ/サンデー, 파르페/선데 아이스크림, 圣代/麦旋风, 聖代/冰炫風, Kem sundae]
  serving: 1 tub
  picture: ice-cream
  recipe: {ice-cream: 150, milk-chocolate: 15, whipped-cream: 15, peanut: 5}

ice-cream-sandwich:
  names: [Ice cream sandwich, アイスサンド/モナカアイス, 아이스크림 샌드/붕어싸만코, 冰淇淋三明治, 冰淇淋三明治, Bánh kẹp kem]
  serving: 1 piece
  picture: ice-pops
  recipe: {ice-cream: 52, hard-biscuit: 18, cocoa: 1}
