daifuku:
  names: [Daifuku/red bean mochi, 大福/だいふく/大福餅/豆大福, 다이후쿠/일본식 찹쌀떡, 大福/红豆大福, 大福/紅豆大福, Bánh mochi đậu đỏ/daifuku]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {daifuku: 70}

dorayaki:
  names: [Dorayaki/red bean pancake, どら焼き/どらやき/どら焼, 도라야키/도라야끼, 铜锣烧, 銅鑼燒, Bánh rán dorayaki/dorayaki/bánh rán Doraemon]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {dorayaki: 75}

taiyaki:
  names: [Taiyaki/fish-shaped cake, たい焼き/たいやき/鯛焼き, 다이야키/타이야키/도미빵, 鲷鱼烧, 鯛魚燒, Bánh cá taiyaki/taiyaki]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {imagawayaki: 100}

mitarashi-dango:
  names: [Mitarashi dango/dango, みたらし団子/みたらしだんご/団子/だんご/お団子, 미타라시 당고/당고, 御手洗团子/日式团子, 醬油糰子/日式糰子, Bánh dango sốt tương/dango]
  category: side
  slots: [snack]
  serving: 2 skewer
  recipe: {mitarashi-dango: 110}

yokan:
  names: [Yokan/sweet bean jelly, ようかん/羊羹/練りようかん, 양갱/팥양갱, 羊羹, 羊羹, Thạch đậu đỏ yokan/yokan]
  category: side
  slots: [snack]
  serving: 1 wedge
  recipe: {yokan: 55}

warabimochi:
  names: [Warabimochi/warabi mochi, わらび餅/わらびもち/くず餅, 와라비모치, 蕨饼, 蕨餅, Bánh warabi mochi]
  category: side
  slots: [snack]
  serving: 1 small-dish
  recipe: {kuzumochi: 100, kinako: 8, brown-sugar-syrup: 12}

zenzai:
  names: [Zenzai/oshiruko/red bean soup with mochi, ぜんざい/おしるこ/お汁粉, 젠자이/일본식 단팥죽, 日式年糕红豆汤, 日式麻糬紅豆湯, Chè đậu đỏ mochi/zenzai]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {red-bean-sweetened: 90, water: 60, mochi: 50}

ohagi:
  names: [Ohagi/botamochi, おはぎ/ぼたもち/ぼた餅, 오하기, 萩饼/牡丹饼, 萩餅/牡丹餅, Bánh nếp ohagi/ohagi]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {sticky-rice: 40, red-bean-paste: 50}

manju:
  names: [Manju/steamed red bean cake, まんじゅう/饅頭/おまんじゅう/温泉まんじゅう, 만주/만쥬, 日式豆沙馒头, 日式豆沙饅頭, Bánh manju]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {manju: 40}

isobe-mochi:
  names: [Isobe mochi/isobeyaki/grilled mochi with nori, 磯辺焼き/いそべやき/磯辺餅/いそべもち/焼き餅, 이소베야키/김 떡구이, 海苔烤年糕, 海苔烤麻糬, Mochi nướng cuộn rong biển]
  category: side
  slots: [breakfast, snack]
  serving: 2 piece
  recipe: {mochi: 100, soy-sauce: 6, sugar: 2, nori: 1}
