defaults: {aisle: meat, group: meat}

meat: {names: [Meat, 肉/お肉, 고기/육류, 肉/肉类, 肉/肉類, Thịt]}
pork: {names: [Pork, 豚肉/ぶたにく/豚/豚こま/ポーク, 돼지고기, 猪肉/猪, 豬肉/豬, Thịt heo/thịt lợn], parent: meat, food: 11115, variants: {pork-leg: 11130, pork-lean: 11134, pork-jowl: 11312}, containedIn: [lard, curry-bun, gelatin]}
pork-belly: {names: [Pork belly, 豚バラ肉/豚バラ/ぶたばら, 삼겹살, 五花肉, 五花肉, Thịt ba chỉ/ba rọi], parent: pork, food: 11129}
pork-loin: {names: [Pork loin/pork chop/pork chops, 豚ロース, 돼지 등심, 猪大排, 豬里肌, Thịt cốt lết], parent: pork, food: 11123, variants: {pork-loin-cutlet: 11276}}
pork-shoulder: {names: [Pork shoulder, 豚肩ロース, 목살, 梅花肉, 梅花肉, Nạc vai heo], parent: pork, food: 11119}
pork-fillet: {names: [Pork tenderloin, 豚ヒレ肉, 돼지 안심, 猪里脊, 腰內肉, Thăn heo], parent: pork, food: 11140, variants: {pork-fillet-cutlet: 11279}}
pork-rib: {names: [Pork ribs/spare ribs, スペアリブ, 돼지갈비/등갈비, 排骨, 排骨, Sườn heo/sườn], parent: pork, food: {pork-belly: 35, pork-shoulder: 65}}
ground-pork: {names: [Ground pork/minced pork/pork mince, 豚ひき肉/ひき肉/ひきにく/合いびき肉, 다진 돼지고기, 猪肉末/肉馅, 豬絞肉/絞肉, Thịt heo xay/thịt băm], parent: pork, food: 11163}
pork-liver: {names: [Pork liver, 豚レバー/レバー, 돼지 간, 猪肝, 豬肝, Gan heo], parent: pork, food: 11166}
pork-offal: {names: [Pork offal, 豚もつ/ホルモン, 돼지 곱창/막창, 猪肠/肥肠/内脏, 豬大腸/內臟, Lòng heo/lòng lợn], parent: pork, food: 11170, variants: {pork-stomach: 11168, pork-cartilage: 11173}}
pork-trotter: {names: [Pork trotters, 豚足, 족발, 猪蹄, 豬腳, Chân giò/giò heo], parent: pork, food: 11172}
char-siu: {names: [Roast pork/char siu/chashu, チャーシュー/焼豚, 차슈, 叉烧, 叉燒, Xá xíu], parent: pork, food: 11195}
ham: {names: [Ham/prosciutto, ハム, 햄, 火腿, 火腿, Giăm bông/thịt nguội], parent: pork, food: 11176, variants: {ham-lean: 11175, prosciutto: 11182}}
bacon: {names: [Bacon, ベーコン, 베이컨, 培根, 培根, Thịt xông khói], parent: pork, food: 11183}
sausage: {names: [Sausage/sausages/salami, ソーセージ/ウインナー, 소시지, 香肠/腊肠, 香腸/熱狗, Xúc xích/lạp xưởng], parent: pork, food: 11186, variants: {frankfurter: 11189, salami: 11188, sausage-fresh: 11194}}
pork-roll: {names: [Vietnamese pork roll, ベトナムハム, 베트남 햄, 越南扎肉, 越南火腿, Chả lụa/giò lụa], parent: pork, food: 11191}
luncheon-meat: {names: [Luncheon meat/spam, ランチョンミート/スパム, 런천미트/스팸, 午餐肉, 午餐肉, Thịt hộp], aisle: pantry, parent: pork, food: 11317}

beef: {names: [Beef, 牛肉/ぎゅうにく/牛こま/ビーフ/牛, 소고기/쇠고기/소, 牛肉, 牛肉, Thịt bò/bò], parent: meat, food: 11064, variants: {beef-round: 11075, beef-lean: 11077, beef-marbled: 11034, wagyu: 11008, roast-beef: 11104, corned-beef: 11105, beef-jerky: 11107}, containedIn: [beef-tallow]}
beef-rib: {names: [Beef short rib/brisket, 牛バラ肉/カルビ, 소갈비/차돌박이/양지, 牛腩/肥牛, 牛五花/牛腩, Nạm bò/ba chỉ bò], parent: beef, food: 11074}
beef-steak: {names: [Beef steak/steak/sirloin, ステーキ肉/サーロイン, 소 등심, 牛排, 牛排, Thăn bò], parent: beef, food: 11067, variants: {beef-sirloin: 11071, beef-fillet: 11085, beef-skirt: 11274}}
ground-beef: {names: [Ground beef/minced beef/mince, 牛ひき肉, 다진 소고기, 牛肉末, 牛絞肉, Thịt bò xay], parent: beef, food: 11089}
beef-tongue: {names: [Beef tongue, 牛タン, 우설, 牛舌, 牛舌, Lưỡi bò], parent: beef, food: 11090}
beef-tendon: {names: [Beef tendon, 牛すじ, 도가니/스지, 牛筋, 牛筋, Gân bò], parent: beef, food: 11101}
beef-offal: {names: [Beef offal/tripe, 牛もつ/ホルモン, 곱창/대창, 牛杂/毛肚, 牛雜/牛肚, Lòng bò], parent: beef, food: 11098, variants: {beef-tripe: 11094}}
lamb: {names: [Lamb/mutton, ラム肉/羊肉/マトン, 양고기, 羊肉, 羊肉, Thịt cừu], parent: meat, food: 11201}
goat: {names: [Goat, やぎ肉, 염소고기, 山羊肉, 山羊肉, Thịt dê], parent: meat, food: 11204}

chicken: {names: [Chicken/poultry, 鶏肉/とりにく/鳥肉/チキン/鶏, 닭고기/닭, 鸡肉/鸡, 雞肉/雞, Thịt gà/gà], parent: meat, food: {chicken-thigh: 55, chicken-breast-with-skin: 45}, variants: {chicken-skin: 11235, chicken-nugget: 11292}}
chicken-thigh: {names: [Chicken thigh/chicken thighs/chicken legs, 鶏もも肉/鶏もも/とりもも, 닭다리살, 鸡腿, 雞腿, Đùi gà], parent: chicken, food: 11221, variants: {chicken-thigh-skinless: 11224, chicken-karaage: [11289, 1.3]}}
chicken-breast: {names: [Chicken breast/chicken breasts, 鶏むね肉/鶏胸肉/とりむね/ささみ, 닭가슴살, 鸡胸肉, 雞胸肉, Ức gà], parent: chicken, food: 11220, variants: {chicken-breast-with-skin: 11219, chicken-tender: 11227}}
chicken-wing: {names: [Chicken wings/wings, 手羽先/手羽元/てばさき, 닭날개, 鸡翅, 雞翅, Cánh gà], parent: chicken, food: 11218}
ground-chicken: {names: [Ground chicken/chicken mince, 鶏ひき肉, 다진 닭고기, 鸡肉末, 雞絞肉, Thịt gà xay], parent: chicken, food: 11230, variants: {tsukune: 11293}}
chicken-liver: {names: [Chicken liver, 鶏レバー, 닭 간, 鸡肝, 雞肝, Gan gà], parent: chicken, food: 11232}
chicken-gizzard: {names: [Chicken gizzards, 砂肝/すなぎも, 닭똥집, 鸡胗, 雞胗, Mề gà], parent: chicken, food: 11233}
duck: {names: [Duck, 鴨肉/かもにく, 오리고기, 鸭肉, 鴨肉, Thịt vịt/vịt], parent: meat, food: 11206, variants: {duck-skinless: 11247}}
turkey: {names: [Turkey, 七面鳥/ターキー, 칠면조, 火鸡肉, 火雞肉, Gà tây], parent: meat, food: 11210}
liver-pate: {names: [Liver pâté, レバーペースト, 간 파테, 肝酱, 肝醬, Pa tê/pate], parent: pork, food: 11196}
