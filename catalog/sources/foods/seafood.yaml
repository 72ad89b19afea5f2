defaults: {category: side, slots: []}

cooked-cod:
  names: [Cod/white fish/fish, たら/鱈/白身魚/魚, 대구살/흰살 생선/생선, 鳕鱼/鱼肉/鱼, 鱈魚/魚肉/魚, Cá tuyết/cá]
  serving: 1 fillet
  servedGrams: 95
  picture: fish-fillet
  recipe: {cod: 120, salt: 0.4}

cooked-tilapia:
  names: [Tilapia, ティラピア, 틸라피아, 罗非鱼, 吳郭魚/台灣鯛/鯛魚片, Cá rô phi/cá điêu hồng]
  serving: 1 fillet
  servedGrams: 90
  picture: fish-fillet
  recipe: {tilapia: 115, salt: 0.4}

cooked-catfish:
  names: [Catfish/basa, なまず/バサ, 메기, 巴沙鱼/鲶鱼, 巴沙魚/鯰魚, Cá basa/cá tra]
  serving: 1 fillet
  servedGrams: 95
  picture: fish-fillet
  recipe: {catfish: 120, salt: 0.4}

cooked-sea-bass:
  names: [Sea bass, すずき/鱸, 농어, 鲈鱼, 鱸魚, Cá vược/cá chẽm]
  serving: 1 fillet
  servedGrams: 88
  picture: fish-fillet
  recipe: {sea-bass: 110, salt: 0.4}

cooked-sea-bream:
  names: [Sea bream/snapper, 真鯛/まだい/鯛, 도미/참돔, 鲷鱼, 嘉鱲魚/真鯛, Cá tráp]
  serving: 1 fillet
  servedGrams: 82
  picture: fish-fillet
  recipe: {sea-bream: 100, salt: 0.4}

cooked-flounder:
  names: [Flounder/sole/halibut, かれい/鰈, 가자미, 比目鱼/龙利鱼, 比目魚/扁鱈, Cá bơn]
  serving: 1 fillet
  servedGrams: 95
  picture: fish-fillet
  recipe: {flounder: 120, salt: 0.4}

canned-tuna:
  names: [Canned tuna in oil/canned tuna/tuna, ツナ缶/ツナ/シーチキン, 참치 통조림/참치캔, 油浸金枪鱼罐头/金枪鱼罐头, 油漬鮪魚罐頭/鮪魚罐頭, Cá ngừ ngâm dầu/cá ngừ hộp]
  serving: 1 can
  picture: canned-fish
  recipe: {canned-tuna: 70}

canned-tuna-in-water:
  names: [Canned tuna in water, ツナ水煮缶/ノンオイルツナ, 라이트 참치캔, 水浸金枪鱼罐头, 水煮鮪魚罐頭, Cá ngừ ngâm nước]
  serving: 1 can
  picture: canned-fish
  recipe: {canned-tuna-in-water: 110}

canned-mackerel:
  names: [Canned mackerel, さば缶/さばかん/鯖缶/さば水煮, 고등어 통조림, 鲭鱼罐头, 鯖魚罐頭, Cá nục hộp/cá hộp]
  serving: 1 can
  picture: canned-fish
  recipe: {mackerel-canned: 150}

canned-sardines:
  names: [Canned sardines/sardines, オイルサーディン/いわし缶, 정어리 통조림, 沙丁鱼罐头, 沙丁魚罐頭, Cá mòi hộp]
  serving: 1 can
  picture: canned-fish
  recipe: {sardine-in-oil: 75}

boiled-shrimp:
  names: [Shrimp/prawns, えび/海老/ゆでえび, 새우/삶은 새우, 虾仁/虾, 蝦仁/蝦子/蝦, Tôm/tôm luộc]
  serving: 6 shrimp
  picture: shellfish
  recipe: {shrimp-boiled: 70}

crab-meat:
  names: [Crab/crab meat, かに/蟹, 게살/대게, 螃蟹/蟹肉, 螃蟹/蟹肉, Thịt cua/cua/ghẹ]
  serving: 80 g
  picture: shellfish
  recipe: {crab: 80}

boiled-squid:
  names: [Squid, いか/烏賊, 오징어/오징어 숙회, 鱿鱼, 魷魚/透抽/小卷, Mực/mực luộc]
  serving: 80 g
  servedGrams: 80
  picture: shellfish
  recipe: {squid: 110}

boiled-octopus:
  names: [Octopus, たこ/蛸/ゆでだこ, 문어/문어 숙회, 章鱼/八爪鱼, 章魚, Bạch tuộc]
  serving: 80 g
  picture: shellfish
  recipe: {octopus-boiled: 80}

scallops:
  names: [Scallops/scallop, ほたて/帆立, 가리비/관자, 扇贝/带子, 干貝/扇貝, Sò điệp]
  serving: 3 piece
  picture: shellfish
  recipe: {scallop: 75}

oysters:
  names: [Oysters/oyster, 牡蠣/生牡蠣/なまがき, 굴/생굴, 生蚝/牡蛎, 牡蠣/蚵仔/生蠔, Hàu/hàu sống]
  serving: 5 piece
  picture: shellfish
  recipe: {oyster: 80}

clams:
  names: [Clams/clam, あさり, 바지락/조개, 蛤蜊/花蛤, 蛤蜊/蛤仔, Nghêu/ngao]
  serving: 1 bowl
  picture: shellfish
  recipe: {clam: 80}

mussels:
  names: [Mussels/mussel, ムール貝/むーるがい, 홍합, 青口/贻贝, 淡菜/孔雀蛤, Vẹm]
  serving: 8 piece
  picture: shellfish
  recipe: {mussel: 80}

dried-squid:
  names: [Dried shredded squid/dried squid, さきいか/するめ/あたりめ, 마른 오징어/오징어채, 鱿鱼丝, 魷魚絲, Mực khô/khô mực]
  serving: 1 handful
  picture: shellfish
  recipe: {squid-shredded: 25}

smoked-salmon:
  names: [Smoked salmon/lox, スモークサーモン, 훈제 연어, 烟熏三文鱼, 煙燻鮭魚, Cá hồi xông khói]
  serving: 4 slice
  picture: cured-fish
  recipe: {salmon-smoked: 50}

salmon-roe:
  names: [Salmon roe/ikura, いくら, 연어알, 三文鱼籽, 鮭魚卵, Trứng cá hồi]
  serving: 1 tablespoon
  picture: cured-fish
  recipe: {salmon-roe: 18}

spicy-cod-roe:
  names: [Spicy cod roe/mentaiko, 明太子/めんたいこ/たらこ, 명란/명란젓, 明太子, 明太子, Trứng cá tuyết cay]
  serving: 1 chunk
  picture: cured-fish
  recipe: {mentaiko: 25}

crab-sticks:
  names: [Crab sticks/imitation crab/surimi, カニカマ/かに風味かまぼこ, 게맛살/맛살/크래미, 蟹棒/蟹柳, 蟹肉棒/蟹味棒, Thanh cua]
  serving: 3 stick
  picture: fish-cakes
  recipe: {crab-stick: 36}

chikuwa:
  names: [Chikuwa, ちくわ/竹輪, 구운 어묵/치쿠와, 竹轮, 竹輪, Chả cá ống]
  serving: 1 stick
  picture: fish-cakes
  recipe: {chikuwa: 30}

kamaboko:
  names: [Kamaboko/steamed fish cake, かまぼこ/蒲鉾, 찐 어묵/가마보코, 鱼板/鱼糕, 魚板, Chả cá hấp Nhật]
  serving: 3 wedge
  picture: fish-cakes
  recipe: {kamaboko: 36}

fish-sausage:
  names: [Fish sausage, 魚肉ソーセージ/ぎょにくそーせーじ, 어육 소시지, 鱼肉肠/鳕鱼肠, 魚肉香腸, Xúc xích cá]
  serving: 1 stick
  picture: fish-cakes
  recipe: {fish-sausage: 70}

grilled-capelin:
  names: [Grilled capelin/shishamo/smelt, ししゃも, 열빙어구이/시샤모, 烤多春鱼, 烤柳葉魚, Cá trứng nướng]
  serving: 3 fish
  servedGrams: 42
  picture: grilled-saury
  recipe: {capelin: 51}

milkfish:
  names: [Milkfish, サバヒー, 밀크피시, 虱目鱼, 虱目魚/虱目魚肚, Cá măng]
  serving: 1 fillet
  servedGrams: 100
  picture: fish-fillet
  recipe: {milkfish: 125}

spicy-crayfish:
  names: [Spicy crayfish/crawfish, ザリガニの麻辣炒め/ざりがに, 마라룽샤, 小龙虾/麻辣小龙虾, 麻辣小龍蝦, Tôm hùm đất sốt cay]
  serving: 1 plate
  picture: shellfish
  recipe: {lobster: 130, chili-oil: 12, doubanjiang: 8, garlic: 6, sugar: 3}

soy-marinated-crab:
  names: [Soy-marinated crab/ganjang gejang, カンジャンケジャン, 간장게장/게장, 韩式酱蟹, 韓式醬蟹, Ghẹ ngâm tương]
  serving: 1 serving
  picture: shellfish
  recipe: {blue-crab: 100, soy-sauce: 22, sugar: 4, garlic: 2}

fried-fish-balls:
  names: [Fried fish balls, 揚げつみれ/あげつみれ, 피시볼 튀김, 炸鱼丸, 炸魚丸, Cá viên chiên]
  serving: 5 piece
  picture: chicken-nuggets
  recipe: {fish-ball: 80, oil: 6}

fish-cake-bar:
  names: [Fish cake bar, かまぼこバー, 핫바/어묵바, 鱼饼棒, 魚板棒, Chả cá que]
  serving: 1 stick
  picture: fish-cakes
  recipe: {eomuk: 80, oil: 3}
