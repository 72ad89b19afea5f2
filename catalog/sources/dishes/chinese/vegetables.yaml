stir-fried-bok-choy:
  names: [Stir-fried bok choy/stir-fried greens, 青菜炒め/あおないため/チンゲン菜炒め, 청경채볶음, 炒青菜/香菇青菜/清炒时蔬, 炒青江菜/炒青菜, Cải thìa xào]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 150
  recipe: {bok-choy: 160, shiitake: 15, garlic: 3, oil: 7, salt: 1.1}

blanched-greens:
  names: [Blanched greens with soy sauce, ゆで青菜/ゆであおな, 중국식 데친 채소, 白灼菜心/白灼青菜/蚝油生菜, 燙青菜/燙地瓜葉/地瓜葉, Cải luộc dầu hào]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 135
  recipe: {komatsuna: 140, oyster-sauce: 7, garlic: 3, oil: 3}

stir-fried-cabbage:
  names: [Hand-torn cabbage stir-fry/stir-fried cabbage, キャベツの中華炒め/きゃべついため, 양배추볶음, 手撕包菜/炒包菜/炒卷心菜, 炒高麗菜, Bắp cải xào kiểu Hoa]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 150
  recipe: {cabbage: 160, garlic: 4, chili-dried: 1, soy-sauce: 7, oil: 8}

shredded-potato:
  names: [Hot and sour shredded potato/tudou si, じゃがいもの細切り炒め/トゥードウスー, 중국식 감자채볶음/감자채볶음, 酸辣土豆丝/土豆丝, 酸辣馬鈴薯絲/土豆絲, Khoai tây sợi xào chua cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  recipe: {potato: 155, bell-pepper: 15, chili-dried: 1, vinegar: 9, oil: 9, salt: 1.4}

di-san-xian:
  names: [Di san xian/potato and eggplant stir-fry, 地三鮮/ディーサンシェン, 지삼선, 地三鲜, 地三鮮, Địa tam tiên]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 195
  recipe: {eggplant: 90, potato: 80, bell-pepper: 35, garlic: 4, soy-sauce: 12, sugar: 3, starch: 3, oil: 18}

yuxiang-eggplant:
  names: [Eggplant in garlic sauce/mapo eggplant, 麻婆茄子/マーボーナス, 어향가지, 鱼香茄子/红烧茄子/肉末茄子, 魚香茄子, Cà tím xào ngư hương]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 195
  recipe: {eggplant: 160, ground-pork: 30, doubanjiang: 8, soy-sauce: 7, black-vinegar: 6, sugar: 5, starch: 3, oil: 16}

dry-fried-green-beans:
  names: [Dry-fried green beans, いんげんの四川炒め/いんげんいため, 그린빈 볶음, 干煸四季豆/干煸豆角, 乾煸四季豆, Đậu que xào khô]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 135
  recipe: {green-bean: 140, ground-pork: 22, garlic: 4, chili-dried: 1, soy-sauce: 9, oil: 11}

smashed-cucumber:
  names: [Smashed cucumber salad, たたききゅうり, 중국식 오이무침/파이황과, 拍黄瓜/凉拌黄瓜, 涼拌小黃瓜, Dưa leo đập dập trộn tỏi]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  recipe: {cucumber: 110, garlic: 4, black-vinegar: 7, soy-sauce: 6, sugar: 2, sesame-oil: 3}

home-style-tofu:
  names: [Home-style tofu/jiachang doufu, 家常豆腐/ジャージャンドウフ, 가상두부/중국식 두부볶음, 家常豆腐/红烧豆腐, 家常豆腐/紅燒豆腐, Đậu phụ xào kiểu Hoa]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 210
  recipe: {tofu: 160, bell-pepper: 30, wood-ear: 15, carrot: 15, doubanjiang: 7, soy-sauce: 7, starch: 3, oil: 13}

home-style-tofu-set:
  names: [Home-style tofu with rice, 家常豆腐定食, 가상두부 정식, 家常豆腐套餐/家常豆腐盖饭, 家常豆腐套餐, Cơm đậu phụ xào]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {home-style-tofu: 1, rice: 1}
  picture: home-style-tofu

century-egg-tofu:
  names: [Tofu with century egg, ピータン豆腐/ぴーたんどうふ, 피단두부/송화단 두부, 皮蛋豆腐, 皮蛋豆腐, Đậu hũ trứng bắc thảo]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {silken-tofu: 150, century-egg: 55, soy-sauce: 10, sesame-oil: 2, scallion: 4}

chinese-steamed-egg:
  names: [Chinese steamed egg, 中華風茶碗蒸し/ちゅうかふうちゃわんむし, 중국식 달걀찜, 鸡蛋羹/蒸蛋/蒸水蛋/炖蛋, 蒸蛋, Trứng hấp kiểu Hoa]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  picture: chawanmushi
  recipe: {egg: 75, water: 110, soy-sauce: 5, sesame-oil: 1.5, scallion: 2}

preserved-radish-omelette:
  names: [Preserved radish omelette, 切り干し大根の卵焼き/ツァイプーダン, 차이푸단, 菜脯蛋/萝卜干煎蛋, 菜脯蛋, Trứng chiên củ cải muối]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 130
  picture: trung-chien
  recipe: {egg: 100, pickled-radish: 25, scallion: 6, oil: 12}

chive-egg-stir-fry:
  names: [Garlic chive and egg stir-fry, ニラ玉/にらたま, 부추 달걀볶음, 韭菜炒蛋/韭菜炒鸡蛋, 韭菜炒蛋, Trứng xào hẹ]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 170
  picture: scrambled-eggs
  recipe: {egg: 100, garlic-chives: 80, oil: 12, salt: 1.4}

dry-pot-cauliflower:
  names: [Dry pot cauliflower, カリフラワーのピリ辛炒め/かりふらわーのぴりからいため, 콜리플라워 볶음, 干锅花菜, 乾鍋花椰菜, Súp lơ xào cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 205
  picture: stir-fried-cabbage
  recipe: {cauliflower: 190, pork-belly: 25, oil: 13, soy-sauce: 10, chili: 5}

wood-ear-salad:
  names: [Wood ear salad, きくらげの和え物/きくらげのあえもの, 목이버섯 무침, 凉拌木耳, 涼拌木耳, Nộm mộc nhĩ]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: simmered-hijiki
  recipe: {wood-ear: 90, black-vinegar: 8, soy-sauce: 7, sesame-oil: 4, sugar: 2}

kelp-salad:
  names: [Seaweed salad/kelp salad, 海藻サラダ/かいそうさらだ, 미역줄기볶음/미역무침, 凉拌海带丝/海带丝, 涼拌海帶絲/海帶絲, Gỏi rong biển]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: simmered-hijiki
  recipe: {wakame: 80, sesame-oil: 4, soy-sauce: 6, vinegar: 6, sugar: 3}

braised-wheat-gluten:
  names: [Braised wheat gluten/kaofu, カオフー, 카오푸, 四喜烤麸/烤麸, 烤麩, Mì căn kho]
  category: side
  slots: [lunch, dinner]
  serving: 1 small-dish
  picture: home-style-tofu
  recipe: {wheat-gluten: 70, wood-ear: 14, peanut: 8, oil: 8, soy-sauce: 9, sugar: 7}
