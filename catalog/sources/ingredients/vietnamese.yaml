# The table lacks these foods, so each is a blend of similar composition.
defaults: {aisle: produce, group: vegetable}

lemongrass: {names: [Lemongrass, レモングラス, 레몬그라스, 香茅/柠檬草, 香茅/檸檬草, Sả], group: seasoning, food: {ginger: 100}}
lolot-leaf: {names: [Wild betel leaves/la lot, ロットの葉/ラーロット, 라롯 잎, 假蒟叶, 假蒟葉, Lá lốt], food: {shiso: 100}}
katuk: {names: [Katuk/sweet leaf, アマメシバ, 카툭, 树仔菜, 守宮木, Rau ngót/bồ ngót], food: {shiso: 100}}
tamarind: {names: [Tamarind, タマリンド, 타마린드, 罗望子/酸角, 羅望子, Me chua], aisle: pantry, group: seasoning, food: {prune: 100}}
sugarcane-juice: {names: [Sugarcane juice/sugarcane, さとうきびジュース, 사탕수수즙, 甘蔗汁, 甘蔗汁, Nước mía/mía], aisle: drinks, group: beverage, food: {brown-sugar: 18, water: 82}}
rambutan: {names: [Rambutans/rambutan, ランブータン, 람부탄, 红毛丹, 紅毛丹, Chôm chôm], group: fruit, food: {lychee: 100}}
jackfruit: {names: [Jackfruit, ジャックフルーツ, 잭프루트, 菠萝蜜, 波羅蜜, Mít], group: fruit, food: {banana: 100}}
