defaults: {category: side, slots: []}

dried-fruit:
  names: [Dried fruit, ドライフルーツ, 말린 과일/건과일, 果干/水果干, 果乾/水果乾, Trái cây sấy/hoa quả sấy]
  slots: [snack]
  serving: 1 handful
  recipe: {raisin: 10, mango-dried: 10, apricot-dried: 15}

raisins:
  names: [Raisins, レーズン/干しぶどう, 건포도, 葡萄干, 葡萄乾, Nho khô]
  serving: 1 handful
  picture: dried-fruit
  recipe: {raisin: 28}

prunes:
  names: [Prunes/prune, プルーン, 푸룬/건자두, 西梅干, 黑棗乾/加州梅, Mận khô]
  serving: 3 berry
  picture: dried-fruit
  recipe: {prune: 28}

dates:
  names: [Dates/medjool dates, デーツ, 대추야자, 椰枣, 椰棗, Chà là]
  serving: 3 berry
  picture: dried-fruit
  recipe: {date: 24}

jujubes:
  names: [Dried jujubes/red dates, なつめ, 대추, 红枣/大枣, 紅棗, Táo đỏ/táo tàu]
  serving: 5 berry
  picture: dried-fruit
  recipe: {jujube: 20}

dried-mango:
  names: [Dried mango, ドライマンゴー, 건망고, 芒果干, 芒果乾, Xoài sấy]
  serving: 4 slice
  picture: dried-fruit
  recipe: {mango-dried: 30}

dried-apricots:
  names: [Dried apricots, 干しあんず/ほしあんず, 건살구, 杏干, 杏桃乾, Mơ sấy]
  serving: 4 piece
  picture: dried-fruit
  recipe: {apricot-dried: 30}

dried-persimmon:
  names: [Dried persimmon, 干し柿/ほしがき, 곶감, 柿饼, 柿餅, Hồng treo gió/hồng khô]
  serving: 1 piece
  picture: dried-fruit
  recipe: {persimmon-dried: 35}

almonds:
  names: [Almonds/almond, アーモンド, 아몬드, 巴旦木/杏仁, 杏仁果, Hạnh nhân]
  slots: [snack]
  serving: 20 nut
  recipe: {almond: 24}

mixed-nuts:
  names: [Mixed nuts/nuts, ミックスナッツ/ナッツ, 견과류/믹스넛/하루견과, 混合坚果/坚果/每日坚果, 綜合堅果/堅果, Hạt hỗn hợp/hạt dinh dưỡng]
  slots: [snack]
  serving: 1 handful
  recipe: {almond: 10, cashew: 8, walnut: 7}

trail-mix:
  names: [Trail mix, トレイルミックス, 트레일 믹스, 坚果果干, 堅果果乾, Hạt trộn trái cây sấy]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {peanut: 12, almond: 6, raisin: 12, milk-chocolate: 5}

walnuts:
  names: [Walnuts/walnut, くるみ/胡桃, 호두, 核桃, 核桃, Hạt óc chó]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {walnut: 25}

cashews:
  names: [Cashews/cashew nuts, カシューナッツ, 캐슈너트/캐슈넛, 腰果, 腰果, Hạt điều]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {cashew: 25}

peanuts:
  names: [Peanuts/peanut, ピーナッツ/落花生, 땅콩, 花生/花生米, 花生/土豆, Lạc rang/đậu phộng/lạc]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {peanut: 25}

pistachios:
  names: [Pistachios/pistachio, ピスタチオ, 피스타치오, 开心果, 開心果, Hạt dẻ cười]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {pistachio: 20}

macadamias:
  names: [Macadamia nuts/macadamias, マカダミアナッツ, 마카다미아, 夏威夷果, 夏威夷豆, Hạt mắc ca]
  serving: 10 nut
  picture: mixed-nuts
  recipe: {macadamia: 22}

roasted-chestnuts:
  names: [Roasted chestnuts/chestnuts, 甘栗/あまぐり/栗/くり, 군밤/맛밤, 糖炒栗子/板栗/栗子, 糖炒栗子/栗子, Hạt dẻ rang/hạt dẻ]
  serving: 8 nut
  picture: mixed-nuts
  recipe: {chestnut-roasted: 50}

sunflower-seeds:
  names: [Sunflower seeds, ひまわりの種/ひまわりのたね, 해바라기씨, 瓜子/葵花籽, 葵瓜子/瓜子, Hạt hướng dương]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {sunflower-seed: 18}

pumpkin-seeds:
  names: [Pumpkin seeds/pepitas, かぼちゃの種/かぼちゃのたね, 호박씨, 南瓜子, 南瓜子, Hạt bí]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {pumpkin-seed: 18}

chia-seeds:
  names: [Chia seeds, チアシード, 치아시드, 奇亚籽, 奇亞籽, Hạt chia]
  serving: 1 tablespoon
  picture: mixed-nuts
  recipe: {chia-seed: 12}

pecans:
  names: [Pecans, ピーカンナッツ, 피칸, 碧根果, 胡桃, Hạt hồ đào]
  serving: 1 handful
  picture: mixed-nuts
  recipe: {pecan: 25}
