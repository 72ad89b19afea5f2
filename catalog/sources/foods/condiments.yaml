defaults: {category: side, slots: []}

butter:
  names: [Butter, バター, 버터, 黄油, 奶油, Bơ/bơ lạt]
  serving: 2 teaspoon
  picture: spreads
  recipe: {butter: 8}

margarine:
  names: [Margarine, マーガリン, 마가린, 人造黄油, 乳瑪琳/人造奶油, Bơ thực vật]
  serving: 2 teaspoon
  picture: spreads
  recipe: {margarine: 8}

cream-cheese:
  names: [Cream cheese, クリームチーズ, 크림치즈, 奶油奶酪, 奶油乳酪, Phô mai kem]
  serving: 2 tablespoon
  picture: spreads
  recipe: {cream-cheese: 29}

jam:
  names: [Jam/strawberry jam/marmalade, ジャム/いちごジャム, 잼/딸기잼, 果酱/草莓酱, 果醬/草莓果醬, Mứt dâu/mứt]
  serving: 1 tablespoon
  picture: spreads
  recipe: {jam: 20}

honey:
  names: [Honey, はちみつ/蜂蜜, 꿀, 蜂蜜, 蜂蜜, Mật ong]
  serving: 1 tablespoon
  picture: spreads
  recipe: {honey: 21}

maple-syrup:
  names: [Maple syrup/syrup, メープルシロップ, 메이플 시럽, 枫糖浆, 楓糖漿, Xi-rô lá phong]
  serving: 1 tablespoon
  picture: spreads
  recipe: {maple-syrup: 20}

peanut-butter:
  names: [Peanut butter, ピーナッツバター, 땅콩버터/땅콩잼, 花生酱, 花生醬, Bơ đậu phộng/bơ lạc]
  serving: 1 tablespoon
  picture: spreads
  recipe: {peanut-butter: 16}

chocolate-spread:
  names: [Chocolate spread/nutella, チョコクリーム/ヌテラ, 초코잼/누텔라, 巧克力酱, 巧克力醬, Sốt sô cô la]
  serving: 1 tablespoon
  picture: spreads
  recipe: {chocolate-cream: 18}

whipped-cream:
  names: [Whipped cream, ホイップクリーム/生クリーム, 휘핑크림/생크림, 打发奶油/鲜奶油, 鮮奶油, Kem sữa đánh bông]
  serving: 2 tablespoon
  picture: spreads
  recipe: {whipped-cream: 12}

condensed-milk:
  names: [Condensed milk, 練乳/れんにゅう, 연유, 炼乳, 煉乳, Sữa đặc]
  serving: 1 tablespoon
  picture: spreads
  recipe: {condensed-milk: 20}

sugar:
  names: [Sugar, 砂糖/さとう, 설탕, 白糖/砂糖, 砂糖/白糖, Đường trắng/đường]
  serving: 1 teaspoon
  picture: spreads
  recipe: {sugar: 4}

mayonnaise:
  names: [Mayonnaise/mayo, マヨネーズ, 마요네즈, 蛋黄酱/沙拉酱, 美乃滋, Sốt mayonnaise]
  serving: 1 tablespoon
  picture: sauces
  recipe: {mayonnaise: 13}

ketchup:
  names: [Ketchup, ケチャップ, 케첩/케찹, 番茄酱, 番茄醬, Tương cà]
  serving: 1 tablespoon
  picture: sauces
  recipe: {ketchup: 17}

mustard:
  names: [Mustard, マスタード, 머스터드, 黄芥末酱, 黃芥末醬, Mù tạt vàng]
  serving: 1 teaspoon
  picture: sauces
  recipe: {mustard: 5}

soy-sauce:
  names: [Soy sauce, しょうゆ/醤油, 간장, 酱油/生抽, 醬油, Nước tương/xì dầu]
  serving: 1 teaspoon
  picture: sauces
  recipe: {soy-sauce: 6}

fish-sauce:
  names: [Fish sauce, ナンプラー/魚醤/ヌクマム, 액젓/피시소스, 鱼露, 魚露, Nước mắm]
  serving: 1 teaspoon
  picture: sauces
  recipe: {fish-sauce: 6}

chili-sauce:
  names: [Chili sauce/sriracha/hot sauce, チリソース, 칠리소스/스리라차, 辣椒酱, 辣椒醬, Tương ớt]
  serving: 1 tablespoon
  picture: sauces
  recipe: {chili-sauce: 17}

chili-oil:
  names: [Chili oil/chili crisp, ラー油/らーゆ, 고추기름, 辣椒油/油辣子, 辣油, Dầu ớt/sa tế]
  serving: 1 teaspoon
  picture: sauces
  recipe: {chili-oil: 4}

gochujang:
  names: [Gochujang, コチュジャン, 고추장, 韩式辣酱, 韓式辣醬, Tương ớt Hàn Quốc]
  serving: 1 tablespoon
  picture: sauces
  recipe: {gochujang: 18}

ssamjang:
  names: [Ssamjang, サムジャン, 쌈장, 韩式包饭酱, 韓式包飯醬, Tương chấm ssamjang]
  serving: 1 tablespoon
  picture: sauces
  recipe: {doenjang: 10, gochujang: 5, sugar: 1, sesame-oil: 1, garlic: 1}

barbecue-sauce:
  names: [Barbecue sauce/BBQ sauce, 焼肉のたれ/バーベキューソース, 바비큐 소스, 烧烤酱, 烤肉醬, Sốt BBQ]
  serving: 1 tablespoon
  picture: sauces
  recipe: {yakiniku-sauce: 17}

vinaigrette:
  names: [Vinaigrette/salad dressing/Italian dressing, ドレッシング/フレンチドレッシング, 드레싱/비네그레트, 油醋汁, 油醋醬, Sốt dầu giấm]
  serving: 1 tablespoon
  picture: sauces
  recipe: {french-dressing: 15}

sesame-dressing:
  names: [Sesame dressing, ごまドレッシング/ごまドレ, 참깨 드레싱, 焙煎芝麻沙拉汁, 胡麻醬, Sốt mè rang]
  serving: 1 tablespoon
  picture: sauces
  recipe: {sesame-dressing: 15}

ranch-dressing:
  names: [Ranch dressing/ranch, ランチドレッシング, 랜치 드레싱, 牧场沙拉酱, 田園沙拉醬, Sốt ranch]
  serving: 2 tablespoon
  picture: sauces
  recipe: {mayonnaise: 18, yogurt: 12, salt: 0.3}

olive-oil:
  names: [Olive oil, オリーブオイル, 올리브유/올리브 오일, 橄榄油, 橄欖油, Dầu ô liu]
  serving: 1 tablespoon
  picture: sauces
  recipe: {olive-oil: 13}

sesame-oil:
  names: [Sesame oil, ごま油/ごまあぶら, 참기름, 香油/芝麻油, 香油/麻油, Dầu mè]
  serving: 1 teaspoon
  picture: sauces
  recipe: {sesame-oil: 4}

coffee-creamer:
  names: [Coffee creamer/creamer/half and half, コーヒーフレッシュ, 커피 크림/프림, 咖啡伴侣, 奶精/奶球, Kem sữa pha cà phê]
  serving: 1 tablespoon
  picture: spreads
  recipe: {coffee-creamer: 15}

cheese-dip:
  names: [Cheese dip/queso/cheese sauce/nacho cheese, チーズディップ/チーズソース, 치즈 소스, 芝士酱, 起司醬, Sốt phô mai]
  serving: 4 tablespoon
  picture: sauces
  recipe: {cheese: 28, milk: 26, salsa: 6}

spinach-dip:
  names: [Spinach dip/spinach artichoke dip/spinach and artichoke dip/artichoke dip, スピナッチディップ, 시금치 딥, 菠菜蘸酱, 菠菜沾醬, Sốt chấm cải bó xôi]
  serving: 4 tablespoon
  picture: sauces
  recipe: {spinach-boiled: 22, cream-cheese: 18, sour-cream: 10, mayonnaise: 5, parmesan: 5}

gravy:
  names: [Gravy/brown gravy, グレイビーソース, 그레이비, 肉汁酱, 肉汁醬, Nước sốt thịt]
  serving: 4 tablespoon
  picture: sauces
  recipe: {gravy: 60}

tzatziki:
  names: [Tzatziki/raita/yogurt sauce, ザジキ/ライタ, 차지키, 酸奶黄瓜酱, 優格黃瓜醬, Sốt tzatziki]
  serving: 2 tablespoon
  picture: sauces
  recipe: {yogurt: 22, cucumber: 7, olive-oil: 1.5, salt: 0.3}

cranberry-sauce:
  names: [Cranberry sauce, クランベリーソース, 크랜베리 소스, 蔓越莓酱, 蔓越莓醬, Sốt nam việt quất]
  serving: 4 tablespoon
  picture: spreads
  recipe: {blueberry: 35, sugar: 23, water: 10}

fermented-tofu:
  names: [Fermented tofu, 腐乳/ふにゅう, 푸루, 腐乳/豆腐乳, 豆腐乳/腐乳, Chao đậu hũ]
  serving: 1 piece
  picture: plain-tofu
  recipe: {tofu-pressed: 10, salt: 1, shaoxing-wine: 3}
