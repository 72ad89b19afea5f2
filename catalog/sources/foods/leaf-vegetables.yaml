defaults: {category: side, slots: []}

lettuce:
  names: [Lettuce/romaine/salad greens, レタス/サニーレタス/サンチュ, 상추/양상추, 生菜, 萵苣/美生菜/生菜, Xà lách/rau diếp]
  serving: 1 bowl
  picture: leafy-greens
  recipe: {lettuce: 30, leaf-lettuce: 30}

cabbage:
  names: [Cabbage/shredded cabbage, キャベツ/千切りキャベツ, 양배추, 卷心菜/包菜/圆白菜, 高麗菜, Bắp cải/cải bắp]
  serving: 1 small-dish
  picture: leafy-greens
  recipe: {cabbage: 70}

napa-cabbage:
  names: [Napa cabbage/Chinese cabbage, 白菜/はくさい, 배추/알배추, 大白菜/白菜/娃娃菜, 大白菜/娃娃菜, Cải thảo]
  serving: 100 g
  picture: leafy-greens
  recipe: {napa-cabbage: 100}

spinach:
  names: [Spinach, ほうれん草/ほうれんそう, 시금치, 菠菜, 菠菜, Cải bó xôi/rau chân vịt]
  serving: 1 small-dish
  picture: leafy-greens
  recipe: {spinach-boiled: 70}

komatsuna:
  names: [Komatsuna/choy sum, 小松菜/こまつな, 소송채, 小松菜/菜心, 小松菜/油菜, Cải ngọt]
  serving: 1 small-dish
  picture: leafy-greens
  recipe: {komatsuna: 80}

bok-choy:
  names: [Bok choy/pak choi, チンゲン菜/ちんげんさい, 청경채, 上海青/小白菜, 青江菜/小白菜, Cải thìa/cải chíp]
  serving: 100 g
  picture: leafy-greens
  recipe: {bok-choy: 100}

water-spinach:
  names: [Water spinach, 空心菜/くうしんさい, 공심채, 空心菜, 空心菜, Rau muống]
  serving: 100 g
  picture: leafy-greens
  recipe: {water-spinach: 100}

kale:
  names: [Kale, ケール, 케일, 羽衣甘蓝, 羽衣甘藍, Cải xoăn]
  serving: 1 bowl
  picture: leafy-greens
  recipe: {kale: 50}

perilla-leaves:
  names: [Perilla leaves/shiso, 大葉/おおば/しそ, 깻잎, 紫苏叶, 紫蘇葉, Lá tía tô]
  serving: 10 g
  picture: leafy-greens
  recipe: {shiso: 10}

bean-sprouts:
  names: [Bean sprouts, もやし, 숙주, 豆芽/绿豆芽, 豆芽菜, Giá đỗ/giá sống]
  serving: 1 small-dish
  picture: leafy-greens
  recipe: {bean-sprouts: 80}

celery:
  names: [Celery, セロリ, 셀러리/샐러리, 西芹/芹菜, 西洋芹/芹菜, Cần tây]
  serving: 1 stick
  picture: leafy-greens
  recipe: {celery: 60}

nori:
  names: [Nori/roasted seaweed/seaweed, 焼きのり/のり/海苔, 마른 김/생김, 海苔/紫菜, 海苔, Lá rong biển/rong biển]
  serving: 1 sheet
  picture: seaweed
  recipe: {nori: 3}

seasoned-seaweed:
  names: [Seaweed snack/Korean seaweed, 韓国のり/かんこくのり/味付けのり, 조미김/김/도시락 김, 调味海苔, 韓式海苔/調味海苔, Rong biển ăn liền]
  serving: 1 pack
  picture: seaweed
  recipe: {nori: 2.5, sesame-oil: 2, salt: 0.2}

wakame:
  names: [Wakame, わかめ, 미역, 裙带菜, 海帶芽, Rong biển wakame]
  serving: 1 small-dish
  picture: seaweed
  recipe: {wakame: 40}

mozuku:
  names: [Mozuku in vinegar, もずく酢/もずく, 큰실말 초무침/모즈쿠, 醋拌海蕴, 醋漬水雲, Rong mozuku ngâm giấm]
  serving: 1 pack
  picture: seaweed
  recipe: {mozuku: 50, sweet-vinegar: 12, soy-sauce: 3}
