defaults: {aisle: grains, group: grain, parent: noodles}

noodles: {names: [Noodles/noodle, 麺/麺類, 국수/면, 面条, 麵條, Mì sợi/mì], parent: null}
udon: {names: [Udon, うどん, 우동면/우동, 乌冬面, 烏龍麵, Mì udon], aisle: chilled, food: 01039, variants: {udon-raw: 01038}}
soba: {names: [Soba/buckwheat, そば/蕎麦, 메밀면/메밀, 荞麦面, 蕎麥麵, Mì soba/kiều mạch], food: 01128}
somen: {names: [Somen, そうめん/素麺/ひやむぎ, 소면, 挂面/素面, 麵線, Mì somen], food: [01044, 0.35], variants: {somen-dry: 01043}}
wheat-noodles: {names: [Wheat noodles/ramen noodles, 中華麺/中華めん/焼きそば麺, 중화면/생면, 碱水面/鲜面条, 油麵/黃麵, Mì tươi], aisle: chilled, food: [01048, 0.55], variants: {wheat-noodles-raw: 01047, wheat-noodles-steamed: 01049}}
instant-noodles: {names: [Instant noodles/instant ramen, インスタント麺/袋麺/カップ麺, 라면/라면사리, 方便面/泡面, 泡麵, Mì gói/mì ăn liền], variants: {instant-noodles-dry: 01057, instant-noodles-unseasoned-dry: 01144, cup-noodles-dry: 01191, cup-yakisoba-dry: 01060, cup-udon-dry: 01062}}
pasta: {names: [Pasta/spaghetti/macaroni/penne, パスタ/スパゲッティ/マカロニ, 파스타/스파게티면, 意大利面/意面/通心粉, 義大利麵/通心粉, Mì Ý/nui], food: [01064, 0.44], variants: {pasta-dry: 01063}}
naengmyeon-noodles: {names: [Naengmyeon noodles, 冷麺, 냉면 사리/쫄면, 冷面, 韓式冷麵, Sợi mì lạnh], aisle: chilled, variants: {naengmyeon-noodles-raw: 01150}}
rice-noodles: {names: [Flat rice noodles/rice noodles, フォー麺/米粉麺, 쌀국수면, 河粉, 河粉/粄條, Bánh phở], food: {rice-vermicelli-dry: 35, water: 65}, variants: {rice-noodles-raw: 01160}}
rice-vermicelli: {names: [Rice vermicelli/vermicelli, ビーフン, 버미셀리, 米粉/米线, 米粉, Bún/bún tươi], food: {rice-vermicelli-dry: 31, water: 69}, variants: {rice-vermicelli-dry: 01115}}
glass-noodles: {names: [Glass noodles, 春雨/はるさめ, 당면, 粉丝/粉条, 冬粉, Miến], food: [02062, 0.22], variants: {glass-noodles-dry: 02040}}
rice-paper: {names: [Rice paper, ライスペーパー, 라이스페이퍼, 米纸, 米紙, Bánh tráng/bánh đa nem], parent: null, food: 01169}
dumpling-wrapper: {names: [Dumpling wrappers/wonton wrappers, 餃子の皮/ぎょうざのかわ, 만두피, 饺子皮/馄饨皮, 水餃皮/餛飩皮, Vỏ sủi cảo/vỏ hoành thánh], aisle: chilled, parent: null, food: 01074, variants: {wonton-wrapper: 01075}}
spring-roll-wrapper: {names: [Spring roll wrappers, 春巻きの皮, 춘권피, 春卷皮, 春捲皮/潤餅皮, Vỏ chả giò], aisle: chilled, parent: null, food: 01179}
