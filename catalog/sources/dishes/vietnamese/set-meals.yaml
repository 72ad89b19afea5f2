thit-kho-set:
  names: [Caramelized pork with rice and soup, ティットコー定食, 팃코 정식, 越式卤肉蛋套餐, 越式滷肉蛋套餐, Cơm thịt kho trứng/cơm thịt kho]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {thit-kho-trung: 1, rice: 1, canh-rau: 1}

ca-kho-set:
  names: [Clay pot fish with rice and sour soup, カーコート定食, 까코또 정식, 越式砂锅焖鱼套餐, 越式砂鍋滷魚套餐, Cơm cá kho canh chua/cơm cá kho]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {ca-kho-to: 1, rice: 1, canh-chua: 1}

ga-kho-set:
  names: [Ginger chicken with rice and soup, 鶏肉のしょうが煮定食, 닭고기 생강조림 정식, 越式姜焖鸡套餐, 越式薑燒雞套餐, Cơm gà kho gừng/cơm gà kho]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {ga-kho-gung: 1, rice: 1, canh-bi: 1}

dau-sot-set:
  names: [Tomato tofu with rice and greens, 揚げ豆腐のトマト煮定食, 두부 토마토 조림 정식, 越式茄汁豆腐套餐, 越式番茄豆腐套餐, Cơm đậu sốt cà chua]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {dau-sot-ca-chua: 1, rice: 1, rau-muong-luoc: 1}

suon-xao-set:
  names: [Sweet and sour ribs with rice and soup, スペアリブの甘酢炒め定食, 새콤달콤 돼지갈비 정식, 越式酸甜排骨套餐, 越式酸甜排骨套餐, Cơm sườn xào chua ngọt]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {suon-xao-chua-ngot: 1, rice: 1, canh-bi: 1}

thit-luoc-set:
  names: [Boiled pork with rice and crab soup, ベトナム風ゆで豚定食, 베트남식 수육 정식, 越式白切肉套餐, 越式白切肉套餐, Cơm thịt luộc canh cua/cơm thịt luộc/cơm nhà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {thit-luoc: 1, rice: 1, canh-cua: 1}

tom-rim-set:
  names: [Caramelized shrimp with rice and soup, えびの甘辛煮定食, 베트남식 새우조림 정식, 越式焦糖虾套餐, 越式焦糖蝦套餐, Cơm tôm rim]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {tom-rim: 1, rice: 1, canh-rau-ngot: 1}

ca-chien-set:
  names: [Fried fish with rice and greens, ベトナム風揚げ魚定食, 베트남식 생선튀김 정식, 越式炸鱼套餐, 越式炸魚套餐, Cơm cá chiên/cơm cá rán]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {ca-chien: 1, rice: 1, rau-muong-luoc: 1}

trung-chien-set:
  names: [Vietnamese omelet with rice and greens, ベトナム風卵焼き定食, 베트남식 달걀부침 정식, 越式肉末煎蛋套餐, 越式肉末煎蛋套餐, Cơm trứng rán rau xào/cơm trứng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {trung-chien: 1, rice: 1, rau-muong-xao-toi: 1}
