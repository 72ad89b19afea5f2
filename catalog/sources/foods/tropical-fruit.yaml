defaults: {category: side, slots: []}

pineapple:
  names: [Pineapple, パイナップル/パイン, 파인애플, 菠萝/凤梨, 鳳梨, Dứa/thơm/khóm]
  slots: [snack]
  serving: 3 slice
  recipe: {pineapple: 140}

mango:
  names: [Mango, マンゴー, 망고, 芒果, 芒果, Xoài]
  slots: [snack]
  serving: 1/2 fruit
  recipe: {mango: 130}

dragon-fruit:
  names: [Dragon fruit/pitaya, ドラゴンフルーツ, 용과, 火龙果, 火龍果, Thanh long]
  slots: [snack]
  serving: 1/2 fruit
  recipe: {dragon-fruit: 160}

papaya:
  names: [Papaya, パパイヤ, 파파야, 木瓜, 木瓜, Đu đủ]
  serving: 1 wedge
  picture: tropical-fruit
  recipe: {papaya: 150}

guava:
  names: [Guava, グァバ/グアバ, 구아바, 番石榴/芭乐, 芭樂, Ổi]
  serving: 1 fruit
  picture: tropical-fruit
  recipe: {guava: 180}

lychees:
  names: [Lychees/lychee, ライチ, 리치, 荔枝, 荔枝, Vải/vải thiều]
  serving: 8 berry
  picture: tropical-fruit
  recipe: {lychee: 110}

longans:
  names: [Longans/longan, 竜眼/りゅうがん, 용안, 龙眼/桂圆, 龍眼, Nhãn]
  serving: 15 berry
  picture: tropical-fruit
  recipe: {longan: 80}

mangosteen:
  names: [Mangosteen, マンゴスチン, 망고스틴, 山竹, 山竹, Măng cụt]
  serving: 3 fruit
  picture: tropical-fruit
  recipe: {mangosteen: 75}

durian:
  names: [Durian, ドリアン, 두리안, 榴莲, 榴槤, Sầu riêng]
  serving: 1 segment
  picture: tropical-fruit
  recipe: {durian: 100}

passion-fruit:
  names: [Passion fruit, パッションフルーツ, 패션프루트/백향과, 百香果, 百香果, Chanh leo/chanh dây]
  serving: 2 fruit
  picture: tropical-fruit
  recipe: {passion-fruit: 50}

custard-apple:
  names: [Custard apple/sugar apple/atemoya, アテモヤ/釈迦頭, 슈가애플/석가, 释迦果/番荔枝, 釋迦/鳳梨釋迦, Quả na/mãng cầu]
  serving: 1 fruit
  picture: tropical-fruit
  recipe: {custard-apple: 150}

star-fruit:
  names: [Star fruit/carambola, スターフルーツ, 스타프루트, 杨桃, 楊桃, Khế]
  serving: 1 fruit
  picture: tropical-fruit
  recipe: {star-fruit: 110}

avocado:
  names: [Avocado, アボカド, 아보카도, 牛油果, 酪梨, Quả bơ/trái bơ]
  serving: 1/2 fruit
  recipe: {avocado: 70}

rambutans:
  names: [Rambutans/rambutan, ランブータン, 람부탄, 红毛丹, 紅毛丹, Chôm chôm]
  serving: 6 berry
  picture: tropical-fruit
  recipe: {rambutan: 90}

jackfruit:
  names: [Jackfruit, ジャックフルーツ, 잭프루트, 菠萝蜜, 波羅蜜, Mít]
  serving: 5 segment
  picture: tropical-fruit
  recipe: {jackfruit: 110}
