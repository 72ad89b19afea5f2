defaults: {aisle: snacks, group: nut, parent: nuts}

nuts: {names: [Nuts/nut, ナッツ, 견과류, 坚果, 堅果, Quả hạch], parent: null}
almond: {names: [Almonds/almond, アーモンド, 아몬드, 巴旦木/杏仁, 杏仁果/杏仁, Hạnh nhân], food: 05040, containedIn: [granola, almond-chocolate]}
cashew: {names: [Cashews/cashew, カシューナッツ, 캐슈너트, 腰果, 腰果, Hạt điều], food: 05005}
walnut: {names: [Walnuts/walnut, くるみ/胡桃, 호두, 核桃, 核桃, Óc chó], food: 05014}
pistachio: {names: [Pistachios/pistachio, ピスタチオ, 피스타치오, 开心果, 開心果, Hạt dẻ cười], food: 05026}
macadamia: {names: [Macadamias/macadamia, マカダミアナッツ, 마카다미아, 夏威夷果, 夏威夷豆, Hạt mắc ca], food: 05031}
pine-nut: {names: [Pine nuts, 松の実, 잣, 松子, 松子, Hạt thông], food: 05033}
peanut: {names: [Peanuts/peanut, ピーナッツ/落花生, 땅콩, 花生, 花生, Đậu phộng/lạc], food: 05035}
peanut-butter: {names: [Peanut butter, ピーナッツバター, 땅콩버터, 花生酱, 花生醬, Bơ đậu phộng], aisle: pantry, parent: peanut, food: 05037}
chestnut: {names: [Chestnuts/chestnut, 栗/くり, 밤, 栗子/板栗, 栗子, Hạt dẻ], food: 05011, variants: {chestnut-roasted: 05013}}
sesame: {names: [Sesame/sesame seeds/tahini, ごま/胡麻, 참깨/깨, 芝麻, 芝麻, Vừng/mè], aisle: pantry, group: seasoning, parent: null, food: 05018, variants: {sesame-paste: 05042}, containedIn: [sesame-oil, sesame-sauce, sesame-dressing]}
sunflower-seed: {names: [Sunflower seeds, ひまわりの種, 해바라기씨, 葵花籽/瓜子, 葵瓜子, Hạt hướng dương], parent: null, food: 05027}
chia-seed: {names: [Chia seeds/chia, チアシード, 치아시드, 奇亚籽, 奇亞籽, Hạt chia], parent: null, food: 05046}
lotus-seed: {names: [Lotus seeds, はすの実, 연자육, 莲子, 蓮子, Hạt sen], aisle: pantry, parent: null, food: 05043}
pecan: {names: [Pecans, ピーカンナッツ, 피칸, 碧根果, 胡桃, Hạt hồ đào], food: 05030}
