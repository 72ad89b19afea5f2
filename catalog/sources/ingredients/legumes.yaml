defaults: {aisle: chilled, group: legume}

soybean: {names: [Soybeans/soybean/soy/soya, 大豆/だいず, 콩/대두, 黄豆/大豆, 黃豆/大豆, Đậu nành/đậu tương], aisle: pantry, food: 04024, variants: {kinako: 04029, black-soybean: 04106}}
tofu: {names: [Tofu/bean curd, 豆腐/とうふ/木綿豆腐, 두부, 豆腐/老豆腐, 豆腐/板豆腐, Đậu phụ/đậu hũ/tàu hũ], parent: soybean, food: 04032, variants: {tofu-grilled: 04038, tofu-freeze-dried: 04042, tofu-pressed: 04036}}
silken-tofu: {names: [Silken tofu/soft tofu, 絹ごし豆腐/絹豆腐, 순두부/연두부, 嫩豆腐, 嫩豆腐, Đậu hũ non], parent: tofu, food: 04033}
fried-tofu: {names: [Fried tofu, 厚揚げ/あつあげ, 튀긴 두부, 油豆腐, 油豆腐, Đậu phụ rán], parent: tofu, food: 04039, variants: {ganmodoki: 04041}}
tofu-pouch: {names: [Tofu pouches/aburaage, 油揚げ/あぶらあげ, 유부, 油炸豆皮, 炸豆皮, Đậu phụ chiên mỏng], parent: tofu, food: 04040, variants: {tofu-pouch-seasoned: 04095}}
tofu-skin: {names: [Tofu skin/yuba, 湯葉/ゆば, 두부피, 腐竹/豆皮, 豆皮/腐皮, Váng đậu/tàu hũ ky], parent: soybean, food: 04059}
natto: {names: [Natto, 納豆/なっとう, 낫토/낫또, 纳豆, 納豆, Natto], parent: soybean, food: 04046}
okara: {names: [Okara, おから, 콩비지, 豆渣, 豆渣, Bã đậu], parent: soybean, food: 04051}
soy-milk: {names: [Soymilk, 豆乳/とうにゅう, 두유, 豆浆, 豆漿, Sữa đậu nành], parent: soybean, food: 04052, variants: {soy-milk-sweetened: 04053}}
edamame: {names: [Edamame, 枝豆/えだまめ, 풋콩, 毛豆, 毛豆, Đậu nành Nhật], aisle: produce, parent: soybean, food: 06016}
red-bean: {names: [Red beans/red bean/azuki, 小豆/あずき/あんこ, 팥, 红豆/豆沙, 紅豆/豆沙, Đậu đỏ], aisle: pantry, food: [04002, 0.4], variants: {red-bean-paste: [04006, 0.3], red-bean-sweetened: [04003, 0.25]}, containedIn: [anpan, daifuku, dorayaki, imagawayaki, manju, monaka, yokan, sakura-mochi, anman]}
mung-bean: {names: [Mung beans/mung bean, 緑豆, 녹두, 绿豆, 綠豆, Đậu xanh/đỗ xanh], aisle: pantry, food: [04072, 0.4], variants: {mung-bean-dry: 04071}}
kidney-bean: {names: [Kidney beans/beans/bean, いんげん豆/金時豆, 강낭콩, 芸豆, 腰豆, Đậu tây], aisle: pantry, food: 04008}
chickpea: {names: [Chickpeas/chickpea, ひよこ豆, 병아리콩, 鹰嘴豆, 鷹嘴豆, Đậu gà], aisle: pantry, food: 04066}
lentil: {names: [Lentils/lentil, レンズ豆, 렌틸콩, 小扁豆, 小扁豆, Đậu lăng], aisle: pantry, food: [04094, 0.48]}
