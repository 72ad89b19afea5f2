defaults: {category: side, slots: []}

brown-rice:
  names: [Brown rice, 玄米ご飯/玄米/げんまい, 현미밥/현미, 糙米饭/糙米, 糙米飯/糙米, Cơm gạo lứt/gạo lứt]
  serving: 1 rice-bowl
  isStaple: true
  recipe: {brown-rice: 150}

multigrain-rice:
  names: [Multigrain rice/mixed grain rice/purple rice, 雑穀ご飯/雑穀米/ざっこくまい/五穀米, 잡곡밥/흑미밥/오곡밥, 杂粮饭/五谷饭, 五穀飯/雜糧飯/紫米飯, Cơm ngũ cốc]
  serving: 1 rice-bowl
  isStaple: true
  picture: brown-rice
  recipe: {rice: 115, barley: 15, red-bean: 8, millet-dry: 5, water: 7}

barley-rice:
  names: [Barley rice, 麦ご飯/むぎごはん/麦飯/もち麦ご飯, 보리밥, 大麦饭, 大麥飯, Cơm lúa mạch]
  serving: 1 rice-bowl
  isStaple: true
  picture: brown-rice
  recipe: {rice: 105, barley: 45}

quinoa:
  names: [Quinoa, キヌア, 퀴노아, 藜麦, 藜麥, Diêm mạch/hạt quinoa]
  serving: 1 measuring-cup
  isStaple: true
  picture: brown-rice
  recipe: {quinoa-dry: 62, water: 123}

sticky-rice:
  names: [Plain sticky rice/glutinous rice, 白おこわ/おこわ/もち米, 찰밥/찹쌀밥, 白糯米饭/糯米, 白糯米飯/糯米, Xôi trắng/cơm nếp]
  serving: 1 rice-bowl
  isStaple: true
  picture: rice
  recipe: {sticky-rice: 150}

jasmine-rice:
  names: [Jasmine rice/basmati rice/long-grain rice, ジャスミンライス/タイ米/バスマティライス, 안남미 밥/재스민 라이스, 香米饭/籼米饭, 香米飯/泰國米, Cơm gạo thơm/cơm gạo tám]
  serving: 1 rice-bowl
  isStaple: true
  picture: rice
  recipe: {rice-long-grain-raw: 56, water: 84}

microwave-rice:
  names: [Microwave rice/instant rice, パックご飯/ぱっくごはん, 즉석밥/햇반, 即食米饭/方便米饭, 微波白飯/即食飯, Cơm ăn liền]
  serving: 1 pack
  isStaple: true
  picture: rice
  recipe: {rice: 200}

plain-porridge:
  names: [Plain rice porridge/plain congee/rice porridge, 白がゆ/おかゆ/お粥/白粥, 흰죽/쌀죽, 白粥/稀饭/大米粥, 白粥/稀飯/清粥, Cháo trắng/cháo]
  serving: 1 bowl
  isStaple: true
  recipe: {rice-porridge: 280}

mochi:
  names: [Plain mochi/mochi/kirimochi, 餅/もち/お餅/おもち/切り餅/焼き餅, 구운 찰떡/키리모찌, 烤年糕/糯米年糕, 烤麻糬/日式年糕, Bánh mochi nướng]
  serving: 1 piece
  isStaple: true
  recipe: {mochi: 50}

plain-rice-cake:
  names: [Plain rice cake/tteok/garaetteok, 韓国餅/かんこくもち/カレトック, 가래떡/떡/흰떡, 年糕/白年糕, 年糕/寧波年糕, Bánh gạo trắng]
  serving: 1 stick
  isStaple: true
  picture: mochi
  recipe: {rice-cake: 70}

cornflakes:
  names: [Cornflakes (dry)/corn flakes/Frosted Flakes/Special K/Rice Krispies, コーンフレーク, 콘플레이크/콘푸레이크, 早餐玉米片, 早餐玉米脆片, Ngũ cốc ngô]
  serving: 1 bowl
  picture: cereal
  recipe: {cornflakes: 40}

granola:
  names: [Granola/muesli, グラノーラ/フルグラ/ミューズリー, 그래놀라/뮤즐리, 格兰诺拉麦片/烘焙麦片, 烤燕麥穀片/穀片, Granola/ngũ cốc granola]
  serving: 50 g
  picture: cereal
  recipe: {granola: 50}

rolled-oats:
  names: [Rolled oats (dry)/oats, オーツ麦/おーつむぎ/ロールドオーツ, 귀리/압착 귀리, 燕麦片/燕麦, 燕麥片/燕麥, Yến mạch]
  serving: 40 g
  picture: cereal
  recipe: {oats: 40}

sekihan:
  names: [Red bean sticky rice/sekihan, 赤飯/せきはん/お赤飯, 팥찰밥, 红豆糯米饭, 紅豆糯米飯, Xôi đậu đỏ]
  serving: 1 rice-bowl
  picture: brown-rice
  recipe: {sekihan: 150, sesame: 1, salt: 0.4}

couscous:
  names: [Couscous/bulgur/farro, クスクス, 쿠스쿠스, 古斯米, 北非小米, Couscous]
  serving: 1 measuring-cup
  picture: brown-rice
  recipe: {pasta-dry: 52, water: 105}

grits:
  names: [Grits/polenta, グリッツ/ポレンタ, 그리츠/폴렌타, 玉米糊/玉米粥, 玉米糊, Cháo bột ngô]
  serving: 1 bowl
  picture: millet-congee
  recipe: {cornmeal: 40, water: 200, butter: 5, salt: 1}

oat-cereal:
  names: [Oat cereal/Cheerios/Honey Nut Cheerios, オーツシリアル/チェリオス, 귀리 시리얼, 燕麦圈, 燕麥圈, Ngũ cốc vòng yến mạch]
  serving: 1 bowl
  picture: cereal
  recipe: {oats: 32, cornstarch: 3, sugar: 4, salt: 0.5}
