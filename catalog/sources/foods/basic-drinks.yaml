coffee:
  names: [Coffee/black coffee/americano, コーヒー/珈琲/ブラックコーヒー, 커피/아메리카노/블랙커피, 黑咖啡/咖啡/美式咖啡, 黑咖啡/咖啡/美式咖啡, Cà phê đen/cà phê/cafe]
  category: drink
  slots: [breakfast, lunch, snack]
  serving: 1 cup
  recipe: {coffee: 180}

green-tea:
  names: [Green tea, 緑茶/りょくちゃ/お茶/おちゃ, 녹차, 绿茶, 綠茶, Trà xanh]
  category: drink
  slots: [breakfast, lunch, dinner, snack]
  serving: 1 cup
  recipe: {green-tea: 150}

milk:
  names: [Milk/whole milk, 牛乳/ぎゅうにゅう/ミルク, 우유, 牛奶, 鮮奶/牛奶, Sữa tươi/sữa]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  recipe: {milk: 206}

soy-milk:
  names: [Soy milk/soymilk, 豆乳/とうにゅう, 두유, 豆浆, 豆漿, Sữa đậu nành]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  recipe: {soy-milk: 206}

orange-juice:
  names: [Orange juice/juice/OJ, オレンジジュース/ジュース, 오렌지 주스/주스, 橙汁, 柳橙汁, Nước cam]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  recipe: {orange-juice: 208}

beer:
  names: [Beer/lager/draft beer/Corona/Modelo/Heineken/Budweiser, ビール/生ビール/なまびーる/生中, 맥주/생맥주, 啤酒, 啤酒/台啤/台灣啤酒, Bia/Tiger/Heineken/bia Sài Gòn]
  category: drink
  slots: [dinner]
  serving: 1 glass
  recipe: {beer: 353}

red-wine:
  names: [Red wine/wine/pinot noir/cabernet/merlot/malbec, 赤ワイン/ワイン/あかわいん, 레드 와인/와인, 红葡萄酒/红酒, 紅酒/葡萄酒, Rượu vang đỏ/rượu vang]
  category: drink
  slots: [dinner]
  serving: 1 glass
  recipe: {red-wine: 125}
