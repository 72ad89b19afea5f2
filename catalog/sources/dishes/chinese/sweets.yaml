egg-tart:
  names: [Egg tart/dan tat, エッグタルト, 에그타르트, 蛋挞/葡式蛋挞, 蛋塔/葡式蛋塔, Bánh tart trứng]
  category: side
  slots: [snack]
  serving: 1 piece
  servedGrams: 60
  recipe: {pie-crust: 25, egg: 12, milk: 14, cream: 9, sugar: 7}

pineapple-cake:
  names: [Pineapple cake/fengli su, パイナップルケーキ, 펑리수, 凤梨酥, 鳳梨酥, Bánh dứa Đài Loan]
  category: side
  slots: [snack]
  serving: 1 piece
  servedGrams: 45
  recipe: {flour: 14, butter: 9, egg: 3, milk-powder: 2, pineapple: 25, sugar: 8, starch-syrup: 5}

mooncake:
  names: [Mooncake, 月餅/げっぺい, 월병, 月饼, 月餅, Bánh trung thu]
  category: side
  slots: [snack]
  serving: 1 piece
  recipe: {mooncake: 80}

tangyuan:
  names: [Sesame rice balls/tangyuan, 湯圓/タンユエン, 탕위안, 黑芝麻汤圆/汤圆/元宵, 芝麻湯圓/湯圓/元宵, Chè thang viên mè đen]
  category: side
  slots: [breakfast, snack]
  serving: 5 piece
  recipe: {sticky-rice-flour: 40, sesame: 11, sugar: 12, lard: 5, water: 130}

douhua:
  names: [Taiwanese tofu pudding/douhua, 豆花/トウファ, 더우화, 甜豆花/豆花, 豆花/花生豆花, Tàu hũ Đài Loan]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {silken-tofu: 180, brown-sugar: 20, peanut: 10, tapioca: 25, water: 90}

mango-shaved-ice:
  names: [Mango shaved ice, マンゴーかき氷/まんごーかきごおり, 망고빙수, 芒果冰/芒果绵绵冰, 芒果冰/芒果雪花冰/剉冰, Đá bào xoài]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {water: 170, milk: 70, mango: 140, condensed-milk: 28, sugar: 14}

mung-bean-soup:
  names: [Sweet mung bean soup, 緑豆スープ/りょくとうすーぷ, 녹두탕, 绿豆汤, 綠豆湯, Canh đậu xanh ngọt]
  category: side
  slots: [snack]
  serving: 1 bowl
  recipe: {mung-bean-dry: 30, sugar: 18, water: 260}

bubble-tea:
  names: [Bubble tea/boba/pearl milk tea, タピオカミルクティー/タピオカ, 버블티/타피오카 밀크티, 珍珠奶茶/波霸奶茶, 珍珠奶茶/珍奶/波霸奶茶, Trà sữa trân châu/trà sữa]
  category: drink
  slots: [snack]
  serving: 1 cup
  recipe: {black-tea: 270, milk: 70, coffee-creamer: 40, tapioca-dry: 42, water: 45, sugar: 32}

half-sugar-bubble-tea:
  names: [Half-sugar bubble tea, タピオカミルクティー 甘さ控えめ/たぴおかあまさひかえめ, 버블티 당도 50, 半糖珍珠奶茶, 半糖珍珠奶茶/珍奶半糖, Trà sữa trân châu ít đường]
  category: drink
  slots: [snack]
  serving: 1 cup
  recipe: {black-tea: 286, milk: 70, coffee-creamer: 40, tapioca-dry: 42, water: 45, sugar: 16}
  picture: bubble-tea

brown-sugar-boba-milk:
  names: [Brown sugar boba milk, 黒糖タピオカミルク/こくとうたぴおか, 흑당 버블티/흑당 밀크티, 黑糖珍珠鲜奶, 黑糖珍珠鮮奶/青蛙撞奶, Sữa tươi trân châu đường đen]
  category: drink
  slots: [snack]
  serving: 1 cup
  recipe: {milk: 300, tapioca-dry: 45, water: 90, brown-sugar: 30}
  picture: bubble-tea
