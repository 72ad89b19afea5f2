defaults: {aisle: seafood, group: shellfish, parent: molluscs}

shellfish: {names: [Shellfish, シェルフィッシュ, 패갑류, 带壳海鲜, 帶殼海鮮, Hải sản có vỏ], parent: seafood}
crustaceans: {names: [Crustaceans, 甲殻類, 갑각류, 甲壳类, 甲殼類, Giáp xác], parent: shellfish}
molluscs: {names: [Molluscs/mollusks, 貝類/貝, 조개류/조개, 贝类, 貝類, Nhuyễn thể/sò ốc], parent: shellfish}
shrimp: {names: [Shrimp/shrimps/prawn/prawns, えび/海老/むきえび, 새우, 虾/虾仁, 蝦/蝦仁/蝦子, Tôm/tép], parent: crustaceans, food: 10415, variants: {shrimp-boiled: 10322, sweet-shrimp: 10319, shrimp-dried: 10330, sakura-shrimp: 10325, shrimp-paste: 10364}}
crab: {names: [Crab/crabs, かに/蟹, 게/꽃게, 螃蟹/蟹, 螃蟹/蟹, Cua/ghẹ], parent: crustaceans, food: 10336, variants: {blue-crab: 10332}}
lobster: {names: [Lobster/crayfish, 伊勢えび/ロブスター, 바닷가재/랍스터, 龙虾/小龙虾, 龍蝦, Tôm hùm], parent: crustaceans, food: 10320}
squid: {names: [Squid/calamari/cuttlefish, いか/烏賊, 오징어, 鱿鱼, 魷魚/花枝/透抽, Mực], parent: seafood, food: 10345, variants: {squid-dried: 10353, squid-shredded: 10354}}
octopus: {names: [Octopus, たこ/蛸, 문어/낙지/주꾸미, 章鱼, 章魚, Bạch tuộc], parent: seafood, food: 10361, variants: {octopus-boiled: 10362}}
clam: {names: [Clams/clam, あさり/はまぐり/しじみ, 바지락, 蛤蜊/花甲, 蛤蜊/蜆, Nghêu/ngao/hến], food: 10281, variants: {freshwater-clam: 10297, hard-clam: 10306}}
oyster: {names: [Oysters/oyster, 牡蠣/かき, 굴, 生蚝/牡蛎, 蚵仔/牡蠣, Hàu], food: 10292, containedIn: [oyster-sauce]}
scallop: {names: [Scallops/scallop, ほたて/帆立, 가리비/관자, 扇贝/干贝, 干貝, Sò điệp], food: 10313}
mussel: {names: [Mussels/mussel, ムール貝, 홍합, 青口/贻贝, 淡菜, Vẹm], food: 10289}
abalone: {names: [Abalone, あわび, 전복, 鲍鱼, 鮑魚, Bào ngư], food: 10427}
snail: {names: [Snails/snail/whelk, つぶ貝/たにし, 골뱅이/우렁이, 田螺/螺蛳, 螺肉, Ốc], food: 10299, variants: {whelk: 10300}}
sea-urchin: {names: [Sea urchin/uni, うに/雲丹, 성게, 海胆, 海膽, Nhum biển], parent: seafood, food: 10365}
jellyfish: {names: [Jellyfish, くらげ, 해파리, 海蜇, 海蜇皮, Sứa], parent: seafood, food: 10370}
