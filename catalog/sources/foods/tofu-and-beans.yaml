defaults: {category: side, slots: []}

firm-tofu:
  names: [Tofu/firm tofu/bean curd, 木綿豆腐/豆腐/とうふ/もめんどうふ, 두부/부침 두부, 豆腐/老豆腐/北豆腐, 板豆腐/豆腐, Đậu phụ/đậu hũ]
  serving: 1/2 block
  picture: plain-tofu
  recipe: {tofu: 150}

silken-tofu:
  names: [Silken tofu/soft tofu, 絹ごし豆腐/きぬごしどうふ/絹豆腐, 연두부, 嫩豆腐/内酯豆腐, 嫩豆腐, Đậu phụ non/đậu hũ non]
  serving: 1/2 block
  picture: plain-tofu
  recipe: {silken-tofu: 150}

thick-fried-tofu:
  names: [Thick fried tofu/atsuage, 厚揚げ/あつあげ/生揚げ, 튀긴 두부, 油豆腐, 油豆腐, Đậu phụ chiên sẵn/đậu rán]
  serving: 1 chunk
  picture: plain-tofu
  recipe: {fried-tofu: 100}

tofu-pouch:
  names: [Fried tofu pouch/aburaage/tofu puffs, 油揚げ/あぶらあげ, 유부, 豆腐泡/豆泡, 炸豆皮, Đậu hũ phồng]
  serving: 1 sheet
  picture: plain-tofu
  recipe: {tofu-pouch: 25}

pressed-tofu:
  names: [Pressed tofu/dried tofu, 押し豆腐/おしどうふ/豆腐干, 건두부/포두부, 豆腐干/豆干/香干, 豆干/豆乾, Đậu phụ ép]
  serving: 2 chunk
  servedGrams: 80
  picture: plain-tofu
  recipe: {tofu: 150, soy-sauce: 4}

tofu-skin:
  names: [Tofu skin/yuba, 湯葉/ゆば, 두부피/유바, 豆腐皮/腐竹/千张, 豆皮/豆包/腐竹, Tàu hũ ky/váng đậu]
  serving: 40 g
  picture: plain-tofu
  recipe: {tofu-skin: 40}

edamame:
  names: [Edamame/green soybeans, 枝豆/えだまめ, 풋콩/에다마메, 毛豆/盐水毛豆, 毛豆, Đậu nành Nhật/đậu nành luộc]
  slots: [snack]
  serving: 1 small-dish
  recipe: {edamame: 60, salt: 0.5}

boiled-soybeans:
  names: [Boiled soybeans/soybeans, 蒸し大豆/大豆/だいず, 삶은 콩/대두, 黄豆/大豆, 黃豆, Hạt đậu nành/đậu tương]
  serving: 50 g
  picture: beans
  recipe: {soybean: 50}

kidney-beans:
  names: [Kidney beans/beans/pinto beans, いんげん豆/いんげんまめ/キドニービーンズ, 강낭콩, 红腰豆/芸豆, 大紅豆/腰豆, Đậu thận/đậu tây]
  serving: 1/2 measuring-cup
  picture: beans
  recipe: {kidney-bean: 88}

black-beans:
  names: [Black beans, 黒いんげん豆/ブラックビーンズ, 검은 강낭콩/블랙빈, 黑芸豆, 黑菜豆, Đậu đen/đỗ đen]
  serving: 1/2 measuring-cup
  picture: beans
  recipe: {kidney-bean: 86}

chickpeas:
  names: [Chickpeas/garbanzo beans, ひよこ豆/ひよこまめ, 병아리콩, 鹰嘴豆, 鷹嘴豆/雪蓮子, Đậu gà]
  serving: 1/2 measuring-cup
  picture: beans
  recipe: {chickpea: 82}

lentils:
  names: [Lentils, レンズ豆/れんずまめ, 렌틸콩, 小扁豆, 小扁豆, Đậu lăng]
  serving: 1/2 measuring-cup
  picture: beans
  recipe: {lentil: 90}
