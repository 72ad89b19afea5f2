defaults: {aisle: seafood, group: fish, parent: fish}

seafood: {names: [Seafood, シーフード/海鮮/魚介類, 해산물/해물, 海鲜, 海鮮, Hải sản], parent: null}
fish: {names: [Fish, 魚/さかな, 생선, 鱼/鱼肉, 魚/魚肉, Cá], parent: seafood}
salmon: {names: [Salmon, 鮭/さけ/しゃけ/サーモン, 연어, 三文鱼/鲑鱼, 鮭魚, Cá hồi], food: 10134, variants: {salmon-salted: 10139, salmon-atlantic: 10144, salmon-sashimi: 10438, salmon-smoked: 10151}}
mackerel: {names: [Mackerel, さば/鯖, 고등어, 青花鱼/鲭鱼, 鯖魚, Cá thu/cá saba], food: 10154, variants: {mackerel-salted: 10161, mackerel-vinegared: 10163, mackerel-canned: 10164, mackerel-canned-miso: 10165}}
spanish-mackerel: {names: [Spanish mackerel, さわら/鰆, 삼치, 鲅鱼, 土魠魚, Cá thu vạch], food: 10171}
horse-mackerel: {names: [Horse mackerel, あじ/鯵, 전갱이, 竹荚鱼, 竹筴魚, Cá nục], food: 10003, variants: {horse-mackerel-dried: 10006}}
atka-mackerel: {names: [Atka mackerel, ほっけ, 임연수어, 多线鱼, 花魚, Cá hokke], food: 10248}
saury: {names: [Saury, さんま/秋刀魚, 꽁치, 秋刀鱼, 秋刀魚, Cá thu đao], food: 10173}
sardine: {names: [Sardines/sardine, いわし/鰯, 정어리, 沙丁鱼, 沙丁魚, Cá mòi], food: 10047, variants: {sardine-in-oil: 10063}}
anchovy: {names: [Anchovies/anchovy, 煮干し/にぼし/アンチョビ, 멸치, 鳀鱼/小鱼干, 小魚乾/鯷魚, Cá cơm], variants: {anchovy-dried: 10045, anchovy-in-oil: 10397}}
whitebait: {names: [Whitebait, しらす/ちりめんじゃこ, 잔멸치, 小银鱼, 吻仔魚, Cá cơm trắng], food: 10055}
tuna: {names: [Tuna, まぐろ/鮪, 참치, 金枪鱼, 鮪魚, Cá ngừ], food: 10425, variants: {tuna-fatty: 10254}}
canned-tuna: {names: [Canned tuna/tinned tuna, ツナ缶/ツナ, 참치캔, 金枪鱼罐头, 鮪魚罐頭, Cá ngừ hộp], aisle: pantry, parent: tuna, food: 10263, variants: {canned-tuna-in-water: 10260}}
bonito: {names: [Bonito/skipjack, かつお/鰹, 가다랑어, 鲣鱼, 鰹魚, Cá ngừ vằn], food: 10086, containedIn: [bonito-flakes]}
yellowtail: {names: [Yellowtail, ぶり/鰤/はまち, 방어, 鰤鱼, 青魽, Cá cam], food: 10241, variants: {yellowtail-sashimi: 10411}}
cod: {names: [Cod/white fish, たら/鱈/白身魚, 대구, 鳕鱼, 鱈魚, Cá tuyết], food: 10205, variants: {black-cod: 10115}}
pollock: {names: [Pollock, すけとうだら, 명태/동태/북어/황태, 明太鱼, 明太魚, Cá minh thái], food: 10199, variants: {pollock-dried: 10209}}
sea-bream: {names: [Sea bream/snapper, 鯛/真鯛, 도미, 鲷鱼, 鯛魚, Cá tráp], food: 10193}
sea-bass: {names: [Sea bass, すずき, 농어, 鲈鱼, 鱸魚, Cá vược/cá chẽm], food: 10188}
flounder: {names: [Flounder/sole/halibut, かれい/ひらめ, 가자미/광어, 比目鱼, 比目魚, Cá bơn], food: 10100, variants: {flounder-sashimi: 10410}}
hairtail: {names: [Hairtail, 太刀魚/たちうお, 갈치, 带鱼, 白帶魚, Cá hố], food: 10198}
croaker: {names: [Croaker, いしもち, 조기/굴비, 黄花鱼, 黃魚, Cá đù], food: 10117}
swordfish: {names: [Swordfish, めかじき, 황새치, 剑鱼, 旗魚, Cá kiếm], food: 10085}
catfish: {names: [Catfish/basa, なまず, 메기, 鲶鱼/巴沙鱼, 鯰魚, Cá basa/cá trê/cá tra], food: 10216}
tilapia: {names: [Tilapia, ティラピア, 틸라피아, 罗非鱼, 吳郭魚, Cá rô phi/cá diêu hồng], food: 10212}
carp: {names: [Carp, 鯉, 잉어, 鲤鱼/草鱼, 鯉魚, Cá chép], food: 10119}
capelin: {names: [Capelin/shishamo, ししゃも, 열빙어, 多春鱼, 柳葉魚, Cá shishamo], food: 10182}
eel: {names: [Eel/unagi, うなぎ/鰻/あなご, 장어, 鳗鱼, 鰻魚, Lươn], food: 10067, variants: {eel-kabayaki: 10070, conger-steamed: 10016}}
salmon-roe: {names: [Salmon roe/roe, いくら/魚卵, 연어알, 三文鱼籽, 鮭魚卵, Trứng cá hồi], food: 10140}
cod-roe: {names: [Cod roe/mentaiko, たらこ/明太子/めんたいこ, 명란/명란젓, 明太子, 明太子, Trứng cá tuyết], food: 10202, variants: {mentaiko: 10204}}
fish-cake: {names: [Fish cake/fish cakes/fish balls, 練り物/さつま揚げ/かまぼこ/ちくわ/はんぺん, 어묵/오뎅, 鱼饼/鱼丸, 甜不辣/魚板/魚丸, Chả cá/cá viên], aisle: chilled, food: 10386, variants: {eomuk: {fish-cake: 85, flour: 12, oil: 3}, kamaboko: 10379, chikuwa: 10381, fish-ball: 10383, naruto: 10384, hanpen: 10385, fish-sausage: 10388}}
crab-stick: {names: [Crab sticks/imitation crab, カニカマ, 게맛살/맛살, 蟹棒, 蟹味棒, Thanh cua], aisle: chilled, food: 10376}
milkfish: {names: [Milkfish, サバヒー, 밀크피시, 虱目鱼, 虱目魚, Cá măng], food: {spanish-mackerel: 100}}
