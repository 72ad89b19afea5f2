defaults: {aisle: drinks, group: beverage}

coffee: {names: [Coffee, コーヒー/珈琲, 커피, 咖啡, 咖啡, Cà phê], food: [16045, 0.07], variants: {coffee-instant: 16046, coffee-canned: 16047, coffee-milk: 13007}}
green-tea: {names: [Green tea, 緑茶/お茶, 녹차, 绿茶, 綠茶, Trà xanh], food: [16037, 0.02], variants: {hojicha: [16040, 0.02], matcha-powder: 16035}}
black-tea: {names: [Black tea/tea, 紅茶/こうちゃ, 홍차, 红茶, 紅茶, Trà đen], food: [16044, 0.015]}
oolong-tea: {names: [Oolong tea, ウーロン茶, 우롱차, 乌龙茶, 烏龍茶, Trà ô long], food: [16042, 0.02]}
barley-tea: {names: [Barley tea, 麦茶/むぎちゃ, 보리차, 大麦茶, 麥茶, Trà lúa mạch], food: [16055, 0.03]}
cocoa: {names: [Cocoa, ココア, 코코아, 可可粉, 可可粉, Bột ca cao], food: 16048, variants: {cocoa-mix: 16049}}
fruit-juice: {names: [Fruit juice/juice, ジュース, 주스, 果汁, 果汁, Nước ép trái cây], variants: {orange-juice: 07043, apple-juice: 07150, grape-juice: 07119, grapefruit-juice: 07064, pineapple-juice: 07099}}
vegetable-juice: {names: [Vegetable juice, 野菜ジュース, 야채 주스, 蔬菜汁, 蔬菜汁, Nước ép rau củ], food: 06399, variants: {tomato-juice: 06185, carrot-juice: 06217}}
soft-drink: {names: [Soft drink/soda, 清涼飲料/炭酸飲料, 탄산음료, 汽水, 汽水, Nước ngọt], variants: {cola: 16053, lemon-soda: 16054, fruit-soda: 16052, sports-drink: 16057, alcohol-free-beer: 16058}}
amazake: {names: [Amazake, 甘酒/あまざけ, 감주, 甜酒酿, 甘酒, Cơm rượu], food: 16050}

alcohol: {names: [Alcohol, お酒/アルコール, 술, 酒, 酒, Rượu bia], group: alcohol}
beer: {names: [Beer, ビール, 맥주, 啤酒, 啤酒, Bia], group: alcohol, parent: alcohol, food: 16006, variants: {stout: 16008, low-malt-beer: 16009}}
wine: {names: [Wine, ワイン, 와인, 葡萄酒, 葡萄酒, Rượu vang], group: alcohol, parent: alcohol, variants: {red-wine: 16011, white-wine: 16010, rose-wine: 16012}}
sake: {names: [Sake/rice wine, 日本酒/にほんしゅ, 청주/사케, 清酒, 清酒, Rượu sake], group: alcohol, parent: alcohol, food: 16001}
shochu: {names: [Shochu/soju, 焼酎/しょうちゅう, 소주, 烧酒, 燒酒, Rượu soju], group: alcohol, parent: alcohol, food: 16015, variants: {chuhai: 16059}}
spirits: {names: [Spirits/liquor, 蒸留酒, 양주, 烈酒, 烈酒, Rượu mạnh], group: alcohol, parent: alcohol, variants: {whisky: 16016, brandy: 16017, vodka: 16018, gin: 16019, rum: 16020, baijiu: 16021}}
plum-wine: {names: [Plum wine/umeshu, 梅酒/うめしゅ, 매실주, 梅酒, 梅酒, Rượu mơ], group: alcohol, parent: alcohol, food: 16022}
