com-tam-suon-bi-cha:
  names: [Broken rice combination plate/com tam suon bi cha, 全部のせコムタム/コムタムスオンビーチャー, 모둠 껌땀, 越南招牌碎米饭, 越式綜合碎米飯, Cơm tấm sườn bì chả/cơm sườn bì chả/cơm tấm sườn trứng/cơm tấm đặc biệt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  servedGrams: 470
  includes: {com-tam: 1}
  recipe: {egg: 62, ground-pork: 22, pork-lean: 18, glass-noodles: 10, wood-ear: 4, oil: 3}

com-ga-xoi-mo:
  names: [Crispy chicken with red rice/com ga xoi mo, コムガーソイモー/揚げ鶏のせご飯, 껌가 쏘이머/베트남 닭튀김 덮밥, 越式脆皮鸡腿饭, 越式脆皮雞腿飯, Cơm gà xối mỡ/cơm gà chiên/cơm đùi gà]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 390
  recipe: {rice: 200, chicken-thigh: 150, oil: 13, tomato-paste: 5, cucumber: 25, tomato: 25, leaf-lettuce: 8, soy-sauce: 8, salt: 1}

com-ga-hoi-an:
  names: [Hoi An chicken rice/com ga, コムガー/ホイアン風チキンライス, 껌가/호이안 치킨라이스, 会安鸡饭, 會安雞飯, Cơm gà Hội An/cơm gà/cơm gà xé/cơm gà Tam Kỳ]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {rice: 200, chicken: 95, onion: 25, green-papaya: 20, carrot: 12, cilantro: 4, oil: 6, nuoc-cham: 20, salt: 0.8}

com-rang-dua-bo:
  names: [Beef and pickled greens fried rice/com rang dua bo, 牛肉と高菜のベトナムチャーハン/コムランズアボー, 소고기 갓절임 볶음밥, 越式酸菜牛肉炒饭, 越式酸菜牛肉炒飯, Cơm rang dưa bò/cơm chiên bò]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 360
  recipe: {rice: 220, beef-round: 60, mustard-greens-pickled: 55, egg: 30, onion: 10, oil: 16, fish-sauce: 5}

com-binh-dan:
  names: [Vietnamese canteen rice plate/com binh dan, コムビンザン/ベトナム大衆食堂のご飯, 껌빈전/베트남 백반, 越南平民饭, 越式自助餐飯, Cơm bình dân/cơm văn phòng/cơm phần/cơm suất/cơm bụi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  includes: {thit-kho-tieu: 0.5, dau-sot-ca-chua: 0.35, trung-chien: 0.3, rau-muong-luoc: 0.6}
  recipe: {rice: 200}
