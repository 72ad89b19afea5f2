defaults: {aisle: dairy, group: dairy}

egg: {names: [Egg/eggs, 卵/たまご/玉子, 달걀/계란, 鸡蛋/蛋, 雞蛋/蛋, Trứng], group: egg, food: 12004, variants: {egg-boiled: 12005, egg-poached: 12006, egg-fried: 12021, egg-yolk: 12010, egg-white: 12014, egg-rolled: [12018, 0.7], egg-tofu: [12017, 0.5]}, containedIn: [mayonnaise, custard, cake, cream-puff, danish, doughnut, cake-doughnut, custard-waffle, cream-bun, melon-bun, dorayaki, imagawayaki, ice-cream-rich, thousand-island-dressing, creamy-dressing, furikake, tsukune]}
quail-egg: {names: [Quail eggs, うずらの卵, 메추리알, 鹌鹑蛋, 鵪鶉蛋, Trứng cút], group: egg, parent: egg, food: 12003}
century-egg: {names: [Century egg, ピータン, 피단, 皮蛋, 皮蛋, Trứng bắc thảo], group: egg, parent: egg, food: 12020}

dairy: {names: [Dairy/lactose/milk products, 乳製品/乳, 유제품, 乳制品/奶制品, 乳製品, Sản phẩm sữa]}
milk: {names: [Milk, 牛乳/ぎゅうにゅう/ミルク, 우유, 牛奶, 鮮奶/牛奶, Sữa tươi/sữa], parent: dairy, food: 13003, variants: {milk-low-fat: 13005, milk-skim: 13006, milk-powder: [13010, 10]}, containedIn: [coffee-canned, coffee-milk, cocoa-mix, custard, ice-cream, white-sauce, cream-puff, cream-bun, custard-waffle, shortcake, white-chocolate, almond-chocolate, chocolate-biscuit, chocolate-cream, milk-chocolate, milk-protein]}
condensed-milk: {names: [Condensed milk, 練乳, 연유, 炼乳, 煉乳, Sữa đặc], aisle: pantry, parent: dairy, food: 13013, variants: {evaporated-milk: 13012}}
cream: {names: [Cream, 生クリーム, 생크림, 淡奶油, 鮮奶油, Kem tươi], parent: dairy, food: 13014, variants: {whipped-cream: 13017, coffee-creamer: 13020}}
yogurt: {names: [Yogurt/yoghurt, ヨーグルト, 요거트/요구르트, 酸奶, 優格/優酪乳, Sữa chua], parent: dairy, food: 13025, variants: {yogurt-nonfat: 13054, yogurt-sweetened: 13026, yogurt-drink: 13027, probiotic-drink: 13028}}
butter: {names: [Butter, バター, 버터, 黄油, 奶油, Bơ], parent: dairy, food: 14017, containedIn: [croissant, danish, pound-cake]}
cheese: {names: [Cheese/cheddar, チーズ, 치즈, 奶酪/芝士, 起司/乳酪, Phô mai/phô mát], parent: dairy, food: 13040, variants: {cheddar: 13037, gouda: 13036, camembert: 13034, blue-cheese: 13039, goat-cheese: 13057}}
mozzarella: {names: [Mozzarella, モッツァレラ, 모차렐라, 马苏里拉, 莫札瑞拉起司, Phô mai mozzarella], parent: cheese, food: 13056}
parmesan: {names: [Parmesan, 粉チーズ/パルメザン, 파르메산 치즈, 帕玛森奶酪, 帕瑪森起司, Phô mai parmesan], parent: cheese, food: 13038}
cream-cheese: {names: [Cream cheese/mascarpone, クリームチーズ, 크림치즈, 奶油奶酪, 奶油乳酪, Phô mai kem], parent: cheese, food: 13035, variants: {mascarpone: 13055}, containedIn: [cheesecake, unbaked-cheesecake]}
cottage-cheese: {names: [Cottage cheese/ricotta, カッテージチーズ, 코티지치즈, 茅屋奶酪, 茅屋起司, Phô mai tươi], parent: cheese, food: 13033, variants: {ricotta: 13058}}
ice-cream: {names: [Ice cream, アイスクリーム/アイス, 아이스크림, 冰淇淋, 冰淇淋, Kem], aisle: chilled, group: confectionery, parent: dairy, food: 13043, variants: {ice-cream-rich: 13042, soft-serve: 13047, sherbet: 13049}}
