tamagoyaki-set:
  names: [Tamagoyaki breakfast set, 卵焼き定食/たまごやきていしょく/和朝食/朝定食, 일본식 달걀말이 정식, 玉子烧套餐, 玉子燒定食, Cơm phần trứng cuộn kiểu Nhật]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {tamagoyaki: 1, rice: 1, miso-soup: 1, spinach-ohitashi: 1}

medamayaki-set:
  names: [Fried egg with rice and miso soup, 目玉焼き定食/めだまやきていしょく, 달걀 프라이와 미소 된장국 정식, 日式煎蛋套餐, 荷包蛋定食, Cơm phần trứng ốp la và súp miso]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {fried-egg: 1, rice: 1, miso-soup: 1, tsukemono: 1}

dried-horse-mackerel-set:
  names: [Dried horse mackerel set, あじの開き定食/あじのひらきていしょく/干物定食, 전갱이 구이 정식, 烤竹荚鱼干套餐, 竹筴魚一夜干定食, Cơm phần cá sòng một nắng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {dried-horse-mackerel: 1, rice: 1, miso-soup: 1, simmered-hijiki: 1}
  picture: grilled-hokke-set

tonjiru-set:
  names: [Tonjiru set/pork miso soup set, 豚汁定食/とんじるていしょく, 돈지루 정식, 猪肉味噌汤套餐, 豬肉味噌湯定食, Cơm phần canh miso thịt heo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {tonjiru: 1, rice: 1, hiyayakko: 1}

egg-on-rice-set:
  names: [Egg on rice and miso soup, 卵かけご飯定食/たまごかけごはんていしょく, 날달걀밥 정식, 生鸡蛋拌饭套餐, 生蛋拌飯定食, Cơm trộn trứng sống và súp miso]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {egg-on-rice: 1, miso-soup: 1, tsukemono: 1}

kissaten-morning-set:
  names: [Japanese cafe breakfast/morning set, モーニングセット/モーニング/喫茶店のモーニング, 일본식 모닝 세트, 日式咖啡馆早餐, 日式咖啡廳早餐, Bữa sáng quán cà phê Nhật]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {toast: 1, boiled-egg: 1, green-salad: 1, coffee: 1}
