pad-thai:
  names: [Pad Thai/Thai fried noodles, パッタイ, 팟타이, 泰式炒河粉, 泰式炒河粉, Pad Thái/hủ tiếu xào Thái]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice-noodles: 190, shrimp: 50, egg: 45, fried-tofu: 20, bean-sprouts: 40, garlic-chives: 8, peanut: 9, oil: 14, tamarind: 6, sugar: 9, fish-sauce: 12}

thai-green-curry:
  names: [Thai green curry with rice/green curry/Thai curry, グリーンカレー/タイカレー, 그린 커리/태국 커리, 泰式绿咖喱鸡饭/绿咖喱, 泰式綠咖哩雞飯/綠咖哩, Cơm cà ri xanh Thái/cà ri Thái]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 420
  recipe: {rice: 170, chicken-thigh-skinless: 85, coconut-milk: 95, eggplant: 45, red-bell-pepper: 15, basil: 3, chili: 5, lemongrass: 3, oil: 5, sugar: 4, fish-sauce: 12, water: 20}

tom-yum:
  names: [Tom yum soup/tom yum/tom yum goong, トムヤムクン/トムヤム, 똠얌꿍/똠양꿍, 冬阴功汤/冬阴功, 泰式酸辣蝦湯/冬蔭功, Canh tom yum/tom yum/súp Thái]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {shrimp: 65, oyster-mushroom: 35, tomato: 30, chicken-stock: 200, coconut-milk: 20, lemongrass: 4, chili-oil: 4, lime-juice: 10, sugar: 3, fish-sauce: 11}

hainanese-chicken-rice:
  names: [Hainanese chicken rice/chicken rice/khao man gai, 海南鶏飯/カオマンガイ/シンガポールチキンライス, 하이난 치킨라이스/카오만까이, 海南鸡饭, 海南雞飯, Cơm gà Hải Nam]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 190, chicken: 120, oil: 7, sesame-oil: 2, cucumber: 35, ginger: 4, chili-sauce: 12, soy-sauce: 7, salt: 1}

thai-basil-chicken-rice:
  names: [Thai basil chicken with rice/pad kra pao/basil chicken, ガパオライス/ガパオ, 팟카파오/바질 치킨 덮밥, 泰式打抛鸡饭/打抛饭, 泰式打拋雞飯/打拋飯, Cơm gà xào húng quế kiểu Thái]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 180, ground-chicken: 90, egg: 50, red-bell-pepper: 25, onion: 20, basil: 6, garlic: 4, oil: 9, oyster-sauce: 8, fish-sauce: 6, sugar: 2}
