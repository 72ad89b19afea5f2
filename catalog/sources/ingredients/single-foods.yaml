defaults: {aisle: produce, group: fruit}

apricot: {names: [Apricots/apricot, あんず/杏, 살구, 杏, 杏桃, Quả mơ], aisle: snacks, variants: {apricot-dried: 07008}}
# The table lists only dried longan, so the fresh fruit is that row with its water restored.
longan: {names: [Longans/longan, 竜眼/りゅうがん, 용안, 龙眼/桂圆, 龍眼/桂圓, Nhãn], food: {longan-dried: 21, water: 79}, variants: {longan-dried: 07147}}
custard-apple: {names: [Custard apple, アテモヤ, 슈가애플, 释迦果, 釋迦, Quả na/mãng cầu], food: 07005}
star-fruit: {names: [Star fruit, スターフルーツ, 스타프루트, 杨桃, 楊桃, Khế], food: 07069}
pumpkin-seed: {names: [Pumpkin seeds, かぼちゃの種, 호박씨, 南瓜子, 南瓜子, Hạt bí], aisle: snacks, group: nut, food: 05006}
