defaults: {category: side, slots: []}

milk-chocolate:
  names: [Milk chocolate/chocolate/chocolate bar, チョコレート/チョコ/板チョコ, 초콜릿/초콜렛/밀크 초콜릿, 牛奶巧克力/巧克力, 牛奶巧克力/巧克力, Sô cô la sữa/sô cô la/socola]
  slots: [snack]
  serving: 6 chunk
  picture: chocolate
  recipe: {milk-chocolate: 25}

dark-chocolate:
  names: [Dark chocolate, ダークチョコレート/ビターチョコ/高カカオチョコ, 다크 초콜릿, 黑巧克力/黑巧, 黑巧克力, Sô cô la đen]
  slots: [snack]
  serving: 4 chunk
  recipe: {dark-chocolate: 20}

white-chocolate:
  names: [White chocolate, ホワイトチョコレート/ホワイトチョコ, 화이트 초콜릿, 白巧克力, 白巧克力, Sô cô la trắng]
  serving: 6 chunk
  picture: chocolate
  recipe: {white-chocolate: 25}

chocolate-almonds:
  names: [Chocolate almonds, アーモンドチョコ, 아몬드 초콜릿, 巴旦木巧克力, 杏仁巧克力, Sô cô la hạnh nhân]
  serving: 6 candy
  picture: chocolate
  recipe: {almond-chocolate: 24}

chocolate-biscuit-sticks:
  names: [Chocolate biscuit sticks/pocky, チョコプレッツェル/ポッキー, 초코 막대 과자/빼빼로, 巧克力饼干棒/百奇, 巧克力餅乾棒, Bánh que sô cô la]
  serving: 1 bag
  picture: chocolate
  recipe: {chocolate-biscuit: 35}

candy-bar:
  names: [Candy bar/snickers/Kit Kat/Twix, チョコバー/スニッカーズ, 초코바/스니커즈, 花生夹心巧克力/士力架, 花生巧克力棒/士力架, Thanh sô cô la đậu phộng]
  serving: 1 bar
  picture: chocolate
  recipe: {milk-chocolate: 20, caramel: 19, peanut: 11}

chocolate-pie:
  names: [Chocolate marshmallow pie/choco pie, チョコパイ, 초코파이, 巧克力派, 巧克力派, Bánh Choco Pie/chocopie]
  serving: 1 piece
  picture: chocolate
  recipe: {milk-chocolate: 11, cookie: 8, sponge-cake: 9, marshmallow: 8}

gummies:
  names: [Gummies/gummy bears/gummy candy, グミ, 구미 젤리/하리보, 软糖/橡皮糖, 軟糖/QQ糖, Kẹo dẻo]
  slots: [snack]
  serving: 8 candy
  recipe: {gummy: 28}

hard-candy:
  names: [Hard candy/candy/lollipop, 飴/あめ/キャンディ/のど飴, 사탕/캔디, 硬糖/糖果, 糖果/硬糖, Kẹo cứng/kẹo]
  serving: 1 candy
  picture: gummies
  recipe: {candy: 4}

caramels:
  names: [Caramels/toffee, キャラメル, 캐러멜/카라멜, 太妃糖/奶糖, 牛奶糖, Kẹo caramen/kẹo sữa]
  serving: 3 candy
  picture: gummies
  recipe: {caramel: 15}

marshmallows:
  names: [Marshmallows/marshmallow, マシュマロ, 마시멜로, 棉花糖, 棉花糖, Kẹo xốp/marshmallow]
  serving: 4 piece
  picture: gummies
  recipe: {marshmallow: 20}

konjac-jelly:
  names: [Konjac jelly, こんにゃくゼリー/蒟蒻ゼリー, 곤약 젤리, 蒟蒻果冻, 蒟蒻果凍, Thạch konjac]
  serving: 2 piece
  picture: gummies
  recipe: {konjac-jelly: 50}

granola-bar:
  names: [Granola bar/cereal bar/energy bar/Kind bar, シリアルバー/グラノーラバー, 시리얼바/에너지바, 谷物棒/能量棒, 穀物棒/能量棒, Thanh ngũ cốc]
  slots: [snack]
  serving: 1 bar
  picture: snack-bars
  recipe: {granola: 26, honey: 5, almond: 4}

protein-bar:
  names: [Protein bar/Clif bar/Quest bar/RXBar, プロテインバー, 단백질바/프로틴바, 蛋白棒, 蛋白棒, Thanh protein]
  slots: [snack]
  serving: 1 bar
  picture: snack-bars
  recipe: {soy-protein: 15, kinako: 4, milk-chocolate: 18, granola: 4, starch-syrup: 4}

castella:
  names: [Castella, カステラ, 카스텔라/카스테라, 长崎蛋糕, 蜂蜜蛋糕, Bánh bông lan]
  serving: 1 slice
  picture: banana-bread
  recipe: {castella: 50}

wheel-cake:
  names: [Wheel cake/imagawayaki, 今川焼き/いまがわやき/大判焼き/回転焼き, 오방떡, 车轮饼, 車輪餅/紅豆餅, Bánh imagawayaki]
  serving: 1 piece
  picture: dorayaki
  recipe: {imagawayaki: 85}

fruit-jelly:
  names: [Fruit jelly/jello, ゼリー/フルーツゼリー, 과일 젤리, 果冻, 果凍, Thạch trái cây/rau câu]
  serving: 1 tub
  picture: gummies
  recipe: {jelly: 120}

sandwich-cookies:
  names: [Sandwich cookies/Oreos/Oreo cookies, クリームサンドクッキー/オレオ, 샌드 쿠키/오레오, 夹心饼干/奥利奥, 夾心餅乾/奧利奧, Bánh quy kẹp kem/bánh Oreo]
  serving: 3 piece
  picture: chocolate-chip-cookies
  recipe: {hard-biscuit: 21, cocoa: 2, sugar: 8, shortening: 3.5}

peanut-butter-cups:
  names: [Peanut butter cups/Reese's/Reese's cups, ピーナッツバターカップ, 땅콩버터 초콜릿, 花生酱巧克力杯, 花生醬巧克力杯, Sô-cô-la bơ đậu phộng]
  serving: 2 piece
  picture: chocolate
  recipe: {milk-chocolate: 24, peanut-butter: 11, sugar: 7}
