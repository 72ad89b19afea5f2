rau-muong-xao-toi:
  names: [Water spinach with garlic/morning glory/rau muong, 空心菜のにんにく炒め/空芯菜炒め/くうしんさいいため, 공심채 마늘볶음/모닝글로리 볶음, 蒜蓉空心菜/炒空心菜, 蒜炒空心菜/炒空心菜, Rau muống xào tỏi/rau muống xào/rau xào]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 125
  recipe: {water-spinach: 140, garlic: 6, oil: 7, fish-sauce: 5}

rau-muong-luoc:
  names: [Boiled water spinach with fish sauce, ゆで空心菜/ゆでくうしんさい, 데친 공심채, 白灼空心菜, 燙空心菜, Rau muống luộc/rau luộc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 125
  picture: rau-muong-xao-toi
  recipe: {water-spinach: 130, nuoc-cham: 12}

goi-ga:
  names: [Vietnamese chicken salad/goi ga, ゴイガー/ベトナム風チキンサラダ, 고이가/베트남 닭고기 샐러드, 越式鸡丝沙拉, 越式涼拌雞絲, Gỏi gà/nộm gà/gà xé phay/gỏi gà bắp cải]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 215
  recipe: {chicken: 85, cabbage: 75, carrot: 18, red-onion: 18, cilantro: 5, peanut: 7, oil: 2, nuoc-cham: 30}

nom-du-du:
  names: [Green papaya salad/papaya salad/som tam, 青パパイヤのサラダ/ソムタム, 그린 파파야 샐러드/쏨땀, 青木瓜沙拉, 涼拌青木瓜, Nộm đu đủ bò khô/nộm bò khô/gỏi đu đủ/gỏi khô bò/nộm]
  category: side
  slots: [lunch, dinner, snack]
  serving: 1 plate
  recipe: {green-papaya: 110, carrot: 20, beef-jerky: 18, peanut: 10, basil: 3, nuoc-cham: 40}

mong-toi-xao-toi:
  names: [Malabar spinach with garlic, つるむらさきのにんにく炒め/つるむらさきいため, 말라바 시금치 마늘볶음, 蒜蓉木耳菜, 蒜炒皇宮菜, Mồng tơi xào tỏi/rau mồng tơi xào]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 125
  picture: rau-muong-xao-toi
  recipe: {malabar-spinach: 140, garlic: 6, oil: 7, fish-sauce: 5}
