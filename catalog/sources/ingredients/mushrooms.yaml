defaults: {aisle: produce, group: mushroom, parent: mushrooms}

mushrooms: {names: [Mushrooms/mushroom, きのこ/茸, 버섯, 蘑菇/菌菇, 菇類, Nấm], parent: null}
shiitake: {names: [Shiitake, しいたけ/椎茸, 표고버섯, 香菇, 香菇, Nấm hương/nấm đông cô], food: 08039, variants: {shiitake-dried: [08013, 5]}}
enoki: {names: [Enoki, えのき, 팽이버섯, 金针菇, 金針菇, Nấm kim châm], food: 08001}
shimeji: {names: [Shimeji, しめじ, 만가닥버섯, 真姬菇, 鴻喜菇, Nấm ngọc châm], food: 08016}
maitake: {names: [Maitake, まいたけ/舞茸, 잎새버섯, 舞茸, 舞菇, Nấm maitake], food: 08028}
eringi: {names: [King trumpet mushrooms, エリンギ, 새송이버섯, 杏鲍菇, 杏鮑菇, Nấm đùi gà], food: 08025}
oyster-mushroom: {names: [Oyster mushrooms, ひらたけ, 느타리버섯, 平菇, 秀珍菇, Nấm bào ngư], food: 08026}
button-mushroom: {names: [Button mushrooms, マッシュルーム, 양송이버섯, 口蘑, 洋菇/蘑菇, Nấm mỡ], food: 08031}
nameko: {names: [Nameko, なめこ, 나메코, 滑子菇, 滑菇, Nấm trân châu], food: 08020}
wood-ear: {names: [Wood ear, きくらげ, 목이버섯, 木耳, 木耳, Mộc nhĩ/nấm mèo], food: 08007}
