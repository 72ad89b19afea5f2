defaults: {category: side, slots: []}

carrot:
  names: [Carrot/carrots/baby carrots, にんじん/人参, 당근, 胡萝卜, 紅蘿蔔/胡蘿蔔, Cà rốt]
  serving: 1 root
  picture: root-vegetables
  recipe: {carrot: 110}

daikon:
  names: [Daikon/white radish/radish, 大根/だいこん/大根おろし, 무, 白萝卜/萝卜, 白蘿蔔/菜頭, Củ cải trắng/củ cải]
  serving: 100 g
  picture: root-vegetables
  recipe: {daikon: 100}

onion:
  names: [Onion/onions, 玉ねぎ/たまねぎ, 양파, 洋葱, 洋蔥, Hành tây]
  serving: 1/2 tuber
  picture: root-vegetables
  recipe: {onion: 90}

beet:
  names: [Beet/beetroot/beets, ビーツ, 비트, 甜菜根, 甜菜根, Củ dền]
  serving: 1 tuber
  picture: root-vegetables
  recipe: {beet: 90}

lotus-root:
  names: [Lotus root, れんこん/蓮根, 연근, 莲藕/藕, 蓮藕, Củ sen]
  serving: 5 slice
  picture: root-vegetables
  recipe: {lotus-root: 60}

pumpkin:
  names: [Kabocha squash/pumpkin/squash, かぼちゃ/南瓜, 단호박/호박, 南瓜/蒸南瓜, 南瓜, Bí đỏ/bí ngô]
  serving: 3 chunk
  picture: root-vegetables
  recipe: {pumpkin: 100}

bamboo-shoots:
  names: [Bamboo shoots, たけのこ/筍, 죽순, 竹笋, 竹筍, Măng/măng luộc]
  serving: 1 small-dish
  picture: root-vegetables
  recipe: {bamboo-shoot: 70}

chinese-yam:
  names: [Chinese yam/nagaimo, 長いも/ながいも/山芋/とろろ, 참마, 山药, 山藥, Củ mài/củ từ]
  serving: 100 g
  picture: root-vegetables
  recipe: {yam: 100}

boiled-potato:
  names: [Boiled potato/potato/potatoes, じゃがいも/ふかしいも, 찐 감자/감자/삶은 감자, 土豆/马铃薯, 馬鈴薯, Khoai tây luộc/khoai tây]
  serving: 1 tuber
  recipe: {potato-steamed: 135}

taro:
  names: [Taro, 里いも/さといも/里芋, 토란, 芋头/芋艿, 芋頭, Khoai sọ/khoai môn]
  serving: 100 g
  picture: boiled-potato
  recipe: {taro: 100}

baked-sweet-potato:
  names: [Baked sweet potato/roasted sweet potato, 焼き芋/やきいも, 군고구마, 烤红薯/烤地瓜/烘山芋, 烤地瓜/烤番薯, Khoai lang nướng]
  slots: [snack]
  serving: 1 root
  recipe: {sweet-potato-baked: 160}

steamed-sweet-potato:
  names: [Steamed sweet potato/sweet potato, さつまいも/蒸しさつまいも, 찐 고구마/고구마, 蒸红薯/红薯/地瓜/紫薯, 蒸地瓜/地瓜/番薯, Khoai lang luộc/khoai lang]
  serving: 1 root
  picture: baked-sweet-potato
  recipe: {sweet-potato: 150}

dried-sweet-potato:
  names: [Dried sweet potato, 干し芋/ほしいも, 고구마 말랭이, 红薯干/地瓜干, 地瓜乾, Khoai lang sấy dẻo]
  serving: 2 slice
  picture: baked-sweet-potato
  recipe: {sweet-potato-dried: 50}
