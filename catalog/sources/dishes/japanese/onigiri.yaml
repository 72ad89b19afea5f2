tuna-mayo-onigiri:
  names: [Tuna mayo rice ball/tuna onigiri/tuna mayo onigiri, ツナマヨおにぎり/ツナマヨ/ツナおにぎり, 참치마요 주먹밥/참치마요 오니기리, 金枪鱼蛋黄酱饭团/金枪鱼饭团, 鮪魚美乃滋飯糰/鮪魚飯糰, Cơm nắm cá ngừ sốt mayo/cơm nắm cá ngừ]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {rice: 98, canned-tuna: 11, mayonnaise: 7, nori: 1, salt: 0.8}

umeboshi-onigiri:
  names: [Pickled plum rice ball/umeboshi onigiri/ume onigiri, 梅おにぎり/うめおにぎり/梅干しおにぎり/梅のおにぎり, 우메보시 주먹밥/매실 주먹밥, 梅子饭团/梅干饭团, 梅子飯糰, Cơm nắm mơ muối]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {rice: 102, umeboshi: 5, nori: 1, salt: 0.4}

mentaiko-onigiri:
  names: [Cod roe rice ball/mentaiko onigiri/tarako onigiri, 明太子おにぎり/めんたいこおにぎり/たらこおにぎり, 명란 주먹밥, 明太子饭团, 明太子飯糰, Cơm nắm trứng cá tuyết]
  category: side
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {rice: 100, mentaiko: 11, nori: 1, salt: 0.5}
  picture: salmon-onigiri

kombu-onigiri:
  names: [Kombu rice ball/kelp onigiri/kombu onigiri, 昆布おにぎり/こんぶおにぎり/昆布のおにぎり, 다시마 주먹밥, 昆布饭团/海带饭团, 昆布飯糰, Cơm nắm tảo bẹ]
  category: side
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {rice: 100, kombu-tsukudani: 9, sesame: 0.5, nori: 1, salt: 0.5}

okaka-onigiri:
  names: [Bonito flake rice ball/okaka onigiri, おかかおにぎり/おかかのおにぎり, 가쓰오부시 주먹밥, 木鱼花饭团/柴鱼饭团, 柴魚飯糰, Cơm nắm cá bào]
  category: side
  slots: [breakfast, lunch, snack]
  serving: 1 piece
  recipe: {rice: 102, bonito-flakes: 2, soy-sauce: 4, mirin: 1, nori: 1, salt: 0.5}

grilled-onigiri:
  names: [Grilled rice ball/yaki onigiri, 焼きおにぎり/やきおにぎり, 구운 주먹밥/야키오니기리, 烤饭团, 烤飯糰, Cơm nắm nướng]
  category: side
  slots: [breakfast, lunch, dinner, snack]
  serving: 1 piece
  recipe: {rice-ball-grilled: 100}
