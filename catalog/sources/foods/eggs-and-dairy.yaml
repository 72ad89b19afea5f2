defaults: {category: side, slots: []}

raw-egg:
  names: [Raw egg, 生卵/なまたまご, 날달걀/날계란, 生鸡蛋, 生雞蛋, Trứng sống]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg: 50}

poached-egg:
  names: [Poached egg, ポーチドエッグ, 수란, 水波蛋, 水波蛋, Trứng chần]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg-poached: 48}

soft-boiled-egg:
  names: [Soft-boiled egg, 半熟卵/はんじゅくたまご/煮卵, 반숙란/반숙 계란, 半熟蛋, 半熟蛋, Trứng lòng đào]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg-boiled: 50}

egg-white:
  names: [Egg white/egg whites, 卵白/らんぱく/卵の白身, 달걀 흰자/계란 흰자, 蛋清/蛋白, 蛋白, Lòng trắng trứng]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg-white: 33}

quail-eggs:
  names: [Quail eggs/quail egg, うずらの卵/うずらのたまご, 메추리알, 鹌鹑蛋, 鵪鶉蛋/鳥蛋, Trứng cút]
  serving: 5 egg
  picture: boiled-egg
  recipe: {quail-egg: 50}

sweetened-yogurt:
  names: [Sweetened yogurt/vanilla yogurt, 加糖ヨーグルト/かとうよーぐると, 가당 요거트/떠먹는 요구르트, 风味酸奶/老酸奶, 加糖優格, Sữa chua có đường/da ua/yaourt]
  serving: 1 tub
  picture: yogurt
  recipe: {yogurt: 92, sugar: 8}

greek-yogurt:
  names: [Greek yogurt/strained yogurt/skyr, ギリシャヨーグルト/水切りヨーグルト, 그릭 요거트, 希腊酸奶, 希臘優格, Sữa chua Hy Lạp]
  slots: [snack]
  serving: 1 tub
  picture: yogurt
  recipe: {yogurt: 60, yogurt-nonfat: 80, milk-protein: 10}

nonfat-yogurt:
  names: [Nonfat yogurt/fat-free yogurt, 無脂肪ヨーグルト/むしぼうよーぐると, 무지방 요거트, 脱脂酸奶, 脫脂優格, Sữa chua tách béo]
  serving: 1 tub
  picture: yogurt
  recipe: {yogurt-nonfat: 120}

cottage-cheese:
  names: [Cottage cheese, カッテージチーズ, 코티지 치즈, 茅屋奶酪, 茅屋起司, Phô mai cottage]
  serving: 1/2 measuring-cup
  picture: yogurt
  recipe: {cottage-cheese: 110}

fruit-yogurt:
  names: [Fruit yogurt/strawberry yogurt/blueberry yogurt, フルーツヨーグルト/いちごヨーグルト, 과일 요거트/딸기 요거트/요플레, 果粒酸奶/水果酸奶, 水果優格/草莓優格, Sữa chua trái cây/sữa chua hoa quả]
  slots: [snack]
  serving: 1 tub
  recipe: {yogurt-sweetened: 110, strawberry: 15, blueberry: 10, jam: 12}

cheese:
  names: [Cheese/cheddar/cheddar cheese, チーズ/チェダーチーズ/ベビーチーズ, 치즈/체다 치즈, 奶酪/芝士/切达奶酪, 起司/乳酪/起士, Phô mai/pho mát]
  slots: [snack]
  serving: 1 chunk
  recipe: {cheddar: 20}

sliced-cheese:
  names: [Sliced cheese/cheese slice/American cheese/Swiss cheese/provolone/pepper jack, スライスチーズ/プロセスチーズ, 슬라이스 치즈, 芝士片/奶酪片, 起司片, Phô mai lát]
  serving: 1 slice
  picture: cheese
  recipe: {cheese: 18}

string-cheese:
  names: [String cheese, さけるチーズ/ストリングチーズ, 스트링 치즈, 手撕奶酪/奶酪棒, 起司條/乳酪條, Phô mai xé sợi]
  serving: 1 stick
  picture: cheese
  recipe: {mozzarella: 28}

mozzarella:
  names: [Mozzarella, モッツァレラチーズ/モッツァレラ, 모차렐라 치즈/모짜렐라, 马苏里拉奶酪, 莫札瑞拉起司, Phô mai mozzarella]
  serving: 30 g
  picture: cheese
  recipe: {mozzarella: 30}

camembert:
  names: [Camembert/brie, カマンベールチーズ/カマンベール, 카망베르 치즈/브리 치즈, 卡门贝尔奶酪/布里奶酪, 卡門貝爾起司/布里起司, Phô mai camembert]
  serving: 1 wedge
  picture: cheese
  recipe: {camembert: 18}

parmesan:
  names: [Parmesan/grated cheese, 粉チーズ/こなちーず/パルメザンチーズ, 파르메산 치즈/파마산 치즈, 芝士粉/帕玛森奶酪, 起司粉/帕瑪森起司, Phô mai bột]
  serving: 1 tablespoon
  picture: cheese
  recipe: {parmesan: 6}

balut:
  names: [Balut, ホビロン, 발롯, 毛蛋, 鴨仔蛋, Trứng vịt lộn/hột vịt lộn]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg-boiled: 45, egg-yolk: 15}

salted-duck-egg:
  names: [Salted duck egg/salted egg, 塩漬け卵/しおづけたまご, 소금에 절인 오리알, 咸鸭蛋/咸蛋, 鹹鴨蛋/鹹蛋, Trứng muối/trứng vịt muối]
  serving: 1 egg
  picture: boiled-egg
  recipe: {egg-boiled: 48, egg-yolk: 12, salt: 3.5}

goat-cheese:
  names: [Goat cheese/feta/feta cheese/chevre, シェーブルチーズ/フェタチーズ, 페타 치즈/염소 치즈, 羊奶酪/菲达奶酪, 羊奶起司/菲達起司, Phô mai dê/phô mai feta]
  serving: 30 g
  picture: cheese
  recipe: {goat-cheese: 30}

blue-cheese:
  names: [Blue cheese/gorgonzola/bleu cheese, ブルーチーズ/ゴルゴンゾーラ, 블루치즈, 蓝纹奶酪, 藍紋起司, Phô mai xanh]
  serving: 30 g
  picture: cheese
  recipe: {blue-cheese: 30}
