canh-chua:
  names: [Vietnamese sour fish soup/canh chua, カインチュア/ベトナム風甘酸っぱいスープ, 깐쭈어, 越南酸鱼汤, 越式酸魚湯, Canh chua cá/canh chua/canh cá/canh chua cá lóc]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {catfish: 45, tomato: 30, pineapple: 22, okra: 15, bean-sprouts: 20, tamarind: 4, sugar: 4, fish-sauce: 7, water: 150}

canh-rau:
  names: [Mustard greens soup with pork/canh cai, 青菜とひき肉のスープ/カインカイ, 갓 돼지고기국, 芥菜肉末汤, 芥菜肉末湯, Canh cải thịt băm/canh cải/canh rau]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {mustard-greens: 60, ground-pork: 14, fish-sauce: 5, water: 160}

canh-rau-ngot:
  names: [Katuk soup with pork/canh rau ngot, アマメシバのスープ, 카툭 돼지고기국, 树仔菜肉末汤, 守宮木肉末湯, Canh rau ngót/canh bồ ngót]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: canh-rau
  recipe: {katuk: 45, ground-pork: 16, fish-sauce: 5, water: 170}

canh-cua:
  names: [Crab and Malabar spinach soup/canh cua, かにとつるむらさきのスープ/カインクア, 깐꾸어/민물게 채소국, 蟹肉木耳菜汤, 蟹肉皇宮菜湯, Canh cua mồng tơi/canh cua/canh mồng tơi/canh cua rau đay]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  picture: canh-rau
  recipe: {blue-crab: 35, malabar-spinach: 55, luffa: 25, fish-sauce: 5, water: 150}

canh-bi:
  names: [Winter melon and shrimp soup/canh bi, 冬瓜とえびのスープ/とうがんとえびのスープ, 동과 새우국, 冬瓜虾仁汤, 冬瓜蝦仁湯, Canh bí nấu tôm/canh bí/canh bí đao/canh bầu]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {winter-melon: 85, shrimp: 20, scallion: 3, oil: 1, fish-sauce: 5, water: 150}

canh-kho-qua:
  names: [Stuffed bitter melon soup/canh kho qua, ゴーヤの肉詰めスープ/カインコークア, 여주 고기완자국, 酿苦瓜汤, 苦瓜封湯/苦瓜鑲肉湯, Canh khổ qua nhồi thịt/canh khổ qua/canh mướp đắng]
  category: side
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {bitter-melon: 100, ground-pork: 55, wood-ear: 6, glass-noodles: 10, scallion: 3, fish-sauce: 8, water: 160}
