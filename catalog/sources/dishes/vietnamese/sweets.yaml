che-thap-cam:
  names: [Three-color che/che/che ba mau/Vietnamese sweet soup, チェー/ミックスチェー, 쩨/베트남 빙수, 越南三色冰, 越式三色冰, Chè thập cẩm/chè/chè ba màu/chè Thái]
  category: side
  slots: [snack]
  serving: 1 glass
  recipe: {red-bean: 40, mung-bean: 30, tapioca: 35, agar-jelly: 30, coconut-milk: 50, sugar: 28, peanut: 4, water: 80}

che-dau-den:
  names: [Black bean che/che dau den, 黒豆のチェー/くろまめのチェー, 검은콩 쩨, 越南黑豆糖水, 越式黑豆甜湯, Chè đỗ đen/chè đậu đen]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {red-bean: 75, sugar: 26, coconut-milk: 22, coconut-dried: 2, water: 120}

tao-pho:
  names: [Tofu pudding in ginger syrup/tao pho, タオフォー/ベトナム風豆花, 따오퍼/베트남 연두부 디저트, 越式姜汁豆花, 越式薑汁豆花, Tào phớ/tàu hũ nước đường/tàu hũ/tào phở]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {silken-tofu: 140, brown-sugar: 20, ginger: 2, water: 70}
