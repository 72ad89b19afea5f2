defaults: {aisle: pantry, group: seaweed, parent: seaweed}

seaweed: {names: [Seaweed, 海藻/かいそう, 해조류, 海藻, 海藻, Rong biển], parent: null}
nori: {names: [Nori/laver, のり/海苔, 김, 海苔/紫菜, 海苔/紫菜, Lá rong biển], food: 09004, variants: {nori-seasoned: 09005, aonori: 09002}}
wakame: {names: [Wakame, わかめ, 미역, 裙带菜, 海帶芽, Rong wakame], food: 09045, variants: {wakame-dried: [09044, 10], mekabu: 09047}}
kombu: {names: [Kelp/kombu, 昆布/こんぶ, 다시마, 海带, 昆布/海帶, Tảo bẹ], food: [09056, 0.3], variants: {kombu-dried: 09017, kombu-tsukudani: 09023}}
hijiki: {names: [Hijiki, ひじき, 톳, 羊栖菜, 鹿尾菜, Rong hijiki], food: [09051, 0.1]}
mozuku: {names: [Mozuku, もずく, 큰실말, 海蕴, 水雲褐藻, Rong mozuku], aisle: chilled, food: 09038}
