# Labels are in the order en, ja, ko, zh-Hans, zh-Hant, vi. A countable unit sets the piece count.
serving: {plural: servings, labels: [serving, 人前, 인분, 份, 份, phần]}
set: {plural: sets, labels: [set, 食, 상, 套, 套, suất]}
meal: {plural: meals, labels: [meal, 食, 끼, 餐, 餐, bữa]}
bowl: {plural: bowls, labels: [bowl, 杯, 그릇, 碗, 碗, bát]}
rice-bowl: {plural: bowls, labels: [bowl, 杯, 공기, 碗, 碗, bát]}
plate: {plural: plates, labels: [plate, 皿, 접시, 盘, 盤, đĩa]}
small-dish: {plural: small dishes, labels: [small dish, 皿, 접시, 小碟, 小碟, đĩa nhỏ]}
pot: {plural: pots, labels: [pot, 人前, 뚝배기, 锅, 鍋, nồi]}
basket: {plural: baskets, labels: [basket, せいろ, 판, 笼, 籠, xửng]}
box: {plural: boxes, labels: [box, 個, 개, 盒, 盒, hộp]}
pack: {plural: packs, labels: [pack, パック, 팩, 盒, 盒, hộp]}
bag: {plural: bags, labels: [bag, 袋, 봉지, 袋, 包, gói]}
cup: {plural: cups, labels: [cup, 杯, 잔, 杯, 杯, tách]}
tub: {plural: cups, labels: [cup, 個, 개, 杯, 杯, hộp]}
glass: {plural: glasses, labels: [glass, 杯, 잔, 杯, 杯, ly]}
can: {plural: cans, labels: [can, 缶, 캔, 罐, 罐, lon]}
bottle: {plural: bottles, labels: [bottle, 本, 병, 瓶, 瓶, chai]}
handful: {plural: handfuls, labels: [handful, つかみ, 줌, 把, 把, nắm]}
scoop: {plural: scoops, labels: [scoop, スクープ, 스쿱, 球, 球, viên]}
tablespoon: {plural: tablespoons, labels: [tablespoon, 杯（大さじ）, 큰술, 汤匙, 大匙, thìa canh]}
teaspoon: {plural: teaspoons, labels: [teaspoon, 杯（小さじ）, 작은술, 茶匙, 小匙, thìa cà phê]}
g: {plural: g, labels: [g, g, g, 克, 公克, g]}
ml: {plural: ml, labels: [ml, ml, ml, 毫升, 毫升, ml]}
piece: {plural: pieces, isCountable: true, labels: [piece, 個, 개, 个, 個, cái]}
chunk: {plural: pieces, isCountable: true, labels: [piece, 個, 조각, 块, 塊, miếng]}
fruit: {plural: pieces, isCountable: true, labels: [piece, 個, 개, 个, 顆, quả]}
long-fruit: {plural: pieces, isCountable: true, labels: [piece, 本, 개, 根, 根, quả]}
berry: {plural: pieces, isCountable: true, labels: [piece, 粒, 알, 颗, 顆, quả]}
sushi: {plural: pieces, isCountable: true, labels: [piece, 貫, 개, 贯, 貫, miếng]}
shrimp: {plural: pieces, isCountable: true, labels: [piece, 尾, 마리, 只, 隻, con]}
fish: {plural: fish, isCountable: true, labels: [fish, 尾, 마리, 条, 尾, con]}
egg: {plural: eggs, isCountable: true, labels: [egg, 個, 개, 个, 顆, quả]}
slice: {plural: slices, isCountable: true, labels: [slice, 枚, 장, 片, 片, lát]}
wedge: {plural: slices, isCountable: true, labels: [slice, 切れ, 조각, 块, 片, miếng]}
fillet: {plural: fillets, isCountable: true, labels: [fillet, 切れ, 토막, 块, 片, miếng]}
sheet: {plural: pieces, isCountable: true, labels: [piece, 枚, 장, 张, 片, cái]}
stick: {plural: sticks, isCountable: true, labels: [stick, 本, 개, 根, 根, cái]}
skewer: {plural: skewers, isCountable: true, labels: [skewer, 本, 꼬치, 串, 串, xiên]}
roll: {plural: rolls, isCountable: true, labels: [roll, 本, 개, 卷, 捲, cuốn]}
long-roll: {plural: rolls, isCountable: true, labels: [roll, 本, 줄, 条, 條, cuộn]}
