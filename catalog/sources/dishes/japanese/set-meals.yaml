grilled-salmon-set:
  names: [Grilled salmon set, 焼き鮭定食/やきざけていしょく, 연어구이 정식, 烤三文鱼套餐, 烤鮭魚定食, Cơm phần cá hồi nướng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {grilled-salmon: 1, rice: 1, miso-soup: 1}

natto-breakfast-set:
  names: [Natto breakfast set, 納豆定食/なっとうていしょく, 낫토 정식, 纳豆套餐, 納豆定食, Cơm phần natto]
  category: meal
  slots: [breakfast]
  serving: 1 set
  setMeal: {natto: 1, rice: 1, miso-soup: 1, tamagoyaki: 1}

onigiri-set:
  names: [Rice balls and miso soup, おにぎりと味噌汁, 주먹밥과 미소 된장국, 饭团配味噌汤, 飯糰配味噌湯, Cơm nắm và súp miso]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 set
  setMeal: {salmon-onigiri: 2, miso-soup: 1}

karaage-set:
  names: [Karaage set, 唐揚げ定食/からあげていしょく, 가라아게 정식, 日式炸鸡套餐, 唐揚雞定食, Cơm phần gà karaage]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {karaage: 1, rice: 1, miso-soup: 1}

tonkatsu-set:
  names: [Tonkatsu set, とんかつ定食/とんかつていしょく, 돈가스 정식, 炸猪排套餐, 炸豬排定食, Cơm phần thịt heo chiên xù]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {tonkatsu: 1, rice: 1, miso-soup: 1}

shrimp-fry-set:
  names: [Shrimp fry set, エビフライ定食/えびふらいていしょく, 새우 프라이 정식, 炸虾套餐, 炸蝦定食, Cơm phần tôm chiên xù]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {shrimp-fry: 1, rice: 1, miso-soup: 1}

hamburg-steak-set:
  names: [Hamburg steak set, ハンバーグ定食/はんばーぐていしょく, 함박스테이크 정식, 汉堡肉饼套餐, 漢堡排定食, Cơm phần bít tết thịt băm]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {hamburg-steak: 1, rice: 1, green-salad: 1}

ginger-pork-set:
  names: [Ginger pork set, 生姜焼き定食/しょうがやきていしょく, 돼지고기 생강구이 정식/쇼가야키 정식, 生姜烧肉套餐, 薑汁燒肉定食, Cơm phần thịt heo xào gừng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {ginger-pork: 1, rice: 1, miso-soup: 1}

teriyaki-chicken-set:
  names: [Teriyaki chicken set, 鶏の照り焼き定食/とりのてりやきていしょく/照り焼きチキン定食, 데리야키 치킨 정식, 照烧鸡腿套餐, 照燒雞腿定食, Cơm phần gà teriyaki]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {teriyaki-chicken: 1, rice: 1, miso-soup: 1}

chicken-nanban-set:
  names: [Chicken nanban set, チキン南蛮定食/ちきんなんばんていしょく, 치킨 난반 정식, 南蛮炸鸡套餐, 南蠻炸雞定食, Cơm phần gà nanban]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {chicken-nanban: 1, rice: 1, miso-soup: 1}

nikujaga-set:
  names: [Nikujaga set, 肉じゃが定食/にくじゃがていしょく, 니쿠자가 정식, 日式土豆炖肉套餐, 馬鈴薯燉肉定食, Cơm phần nikujaga]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {nikujaga: 1, rice: 1, miso-soup: 1}

yasai-itame-set:
  names: [Pork and vegetable stir-fry set, 野菜炒め定食/やさいいためていしょく/肉野菜炒め定食, 돼지고기 채소볶음 정식, 肉片炒蔬菜套餐, 肉片炒蔬菜定食, Cơm phần rau xào thịt kiểu Nhật]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {yasai-itame: 1, rice: 1, miso-soup: 1}

gyoza-set:
  names: [Gyoza set, 餃子定食/ぎょうざていしょく, 교자 정식, 日式煎饺套餐, 煎餃定食, Cơm phần gyoza]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {gyoza: 1, rice: 1, miso-soup: 1}

pork-shabu-set:
  names: [Cold pork shabu set, 冷しゃぶ定食/れいしゃぶていしょく, 냉샤브 정식, 冷涮猪肉套餐, 冷涮豬肉定食, Cơm phần thịt heo chần]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {pork-shabu-salad: 1, rice: 1, clam-miso-soup: 1}

salt-grilled-mackerel-set:
  names: [Salt-grilled mackerel set, さばの塩焼き定食/さばのしおやきていしょく/焼き魚定食/さば定食, 사바 시오야키 정식, 盐烤青花鱼套餐, 鹽烤鯖魚定食, Cơm phần cá saba nướng muối]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {salt-grilled-mackerel: 1, rice: 1, miso-soup: 1, spinach-ohitashi: 1}

miso-mackerel-set:
  names: [Miso mackerel set, さばの味噌煮定食/さばのみそにていしょく/さば味噌定食, 고등어 된장조림 정식, 味噌青花鱼套餐, 味噌鯖魚定食, Cơm phần cá saba kho miso]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {miso-mackerel: 1, rice: 1, spinach-ohitashi: 1}

grilled-saury-set:
  names: [Grilled saury set, さんま定食/さんまていしょく/さんまの塩焼き定食, 꽁치구이 정식, 盐烤秋刀鱼套餐, 鹽烤秋刀魚定食, Cơm phần cá thu đao nướng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {grilled-saury: 1, rice: 1, miso-soup: 1, tsukemono: 1}

yellowtail-teriyaki-set:
  names: [Yellowtail teriyaki set, ぶりの照り焼き定食/ぶりのてりやきていしょく, 방어 데리야키 정식, 照烧鰤鱼套餐, 照燒青甘定食, Cơm phần cá cam teriyaki]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {yellowtail-teriyaki: 1, rice: 1, miso-soup: 1, sunomono: 1}

grilled-hokke-set:
  names: [Grilled Atka mackerel set/hokke set, ほっけ定食/ほっけていしょく, 임연수어 구이 정식, 烤花鱼套餐, 花魚一夜干定食, Cơm phần cá hokke nướng]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {grilled-hokke: 1, rice: 1, miso-soup: 1, simmered-hijiki: 1}

sashimi-set:
  names: [Sashimi set, 刺身定食/さしみていしょく/お刺身定食, 사시미 정식, 刺身套餐, 生魚片定食, Cơm phần sashimi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {assorted-sashimi: 1, rice: 1, clam-miso-soup: 1, chawanmushi: 1}

horse-mackerel-fry-set:
  names: [Fried horse mackerel set/aji fry set, アジフライ定食/あじふらいていしょく, 전갱이 튀김 정식, 炸竹荚鱼套餐, 炸竹筴魚定食, Cơm phần cá sòng chiên xù]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {horse-mackerel-fry: 1, rice: 1, miso-soup: 1}

tempura-set:
  names: [Tempura set, 天ぷら定食/てんぷらていしょく, 덴푸라 정식, 天妇罗套餐, 天婦羅定食, Cơm phần tempura]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {assorted-tempura: 1, rice: 1, miso-soup: 1, tsukemono: 1}
