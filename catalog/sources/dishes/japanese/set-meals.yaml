grilled-salmon-set:
  names: [Grilled salmon set, 焼き鮭定食/やきざけていしょく, 연어구이 정식, 烤三文鱼套餐, 烤鮭魚定食, Cơm phần cá hồi nướng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {grilled-salmon: 1, rice: 1, miso-soup: 1}

natto-breakfast-set:
  names: [Natto breakfast set, 納豆定食/なっとうていしょく, 낫토 정식, 纳豆套餐, 納豆定食, Cơm phần natto]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {natto: 1, rice: 1, miso-soup: 1, tamagoyaki: 1}

onigiri-set:
  names: [Rice balls and miso soup, おにぎりと味噌汁, 주먹밥과 미소 된장국, 饭团配味噌汤, 飯糰配味噌湯, Cơm nắm và súp miso]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 set
  setMeal: {salmon-onigiri: 2, miso-soup: 1}

karaage-set:
  names: [Karaage set, 唐揚げ定食/からあげていしょく, 가라아게 정식, 日式炸鸡套餐, 唐揚雞定食, Cơm phần gà karaage]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {karaage: 1, rice: 1, miso-soup: 1}

tonkatsu-set:
  names: [Tonkatsu set, とんかつ定食/とんかつていしょく, 돈가스 정식, 炸猪排套餐, 炸豬排定食, Cơm phần thịt heo chiên xù]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {tonkatsu: 1, rice: 1, miso-soup: 1}

shrimp-fry-set:
  names: [Shrimp fry set, エビフライ定食/えびふらいていしょく, 새우 프라이 정식, 炸虾套餐, 炸蝦定食, Cơm phần tôm chiên xù]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {shrimp-fry: 1, rice: 1, miso-soup: 1}

hamburg-steak-set:
  names: [Hamburg steak set, ハンバーグ定食/はんばーぐていしょく, 함박스테이크 정식, 汉堡肉饼套餐, 漢堡排定食, Cơm phần bít tết thịt băm]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {hamburg-steak: 1, rice: 1, green-salad: 1}
