samgyeopsal:
  names: [Grilled pork belly/samgyeopsal, サムギョプサル, 삼겹살/삼겹살구이/삼겹/오겹살, 韩式烤五花肉, 韓式烤五花肉, Ba chỉ nướng Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 170
  recipe: {pork-belly: 160, leaf-lettuce: 30, garlic: 8, doenjang: 7, gochujang: 5}

grilled-pork-neck:
  names: [Korean grilled pork neck/moksal, モクサル, 목살구이/목살/돼지목살, 韩式烤梅花肉, 韓式烤梅花肉, Nạc vai nướng Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 175
  recipe: {pork-shoulder: 180, leaf-lettuce: 30, garlic: 8, doenjang: 7, gochujang: 5}
  picture: samgyeopsal

samgyeopsal-set:
  names: [Grilled pork belly with rice, サムギョプサル定食, 삼겹살 정식, 烤五花肉套餐, 烤五花肉套餐, Cơm ba chỉ nướng Hàn Quốc]
  category: meal
  slots: [dinner]
  serving: 1 set
  setMeal: {samgyeopsal: 1, rice: 1, doenjang-stew: 0.5}
  picture: samgyeopsal

spicy-pork:
  names: [Spicy stir-fried pork/jeyuk bokkeum, チェユクポックム, 제육볶음/제육/돼지불고기/두루치기, 韩式辣炒猪肉, 韓式辣炒豬肉, Thịt heo xào cay Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 185
  recipe: {pork: 110, onion: 40, carrot: 10, leek: 15, gochujang: 18, chili-powder: 2, soy-sauce: 7, sugar: 4, garlic: 4, oil: 4}

spicy-pork-set:
  names: [Spicy pork with rice/jeyuk deopbap, チェユクポックム定食, 제육 백반/제육덮밥/제육 정식, 辣炒猪肉套餐, 辣炒豬肉套餐, Cơm thịt heo xào cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {spicy-pork: 1, rice: 1}
  picture: spicy-pork

dakgalbi:
  names: [Dakgalbi/spicy stir-fried chicken, タッカルビ/ダッカルビ, 닭갈비/춘천닭갈비, 韩式铁板鸡, 春川辣炒雞, Gà xào bắp cải cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 300
  recipe: {chicken-thigh: 150, cabbage: 80, sweet-potato: 35, rice-cake: 30, onion: 25, gochujang: 24, chili-powder: 3, soy-sauce: 8, sugar: 5, oil: 5}

cheese-dakgalbi:
  names: [Cheese dakgalbi, チーズタッカルビ, 치즈닭갈비, 芝士铁板鸡, 起司辣炒雞, Gà xào cay phô mai]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  includes: {dakgalbi: 1}
  recipe: {mozzarella: 50}
  picture: dakgalbi

grilled-galbi:
  names: [Grilled short ribs/galbi/kalbi/LA galbi, LAカルビ/骨付きカルビ, 소갈비구이/LA갈비/소갈비/갈비, 韩式烤牛排骨, 韓式烤牛小排, Sườn bò nướng Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 155
  recipe: {beef-rib: 110, beef-round: 50, soy-sauce: 16, sugar: 9, pear: 15, garlic: 4, sesame-oil: 2}

pork-galbi:
  names: [Marinated pork ribs/dwaeji galbi, テジカルビ, 돼지갈비/양념갈비/돼지갈비구이, 韩式烤猪排骨, 韓式烤豬肋排, Sườn heo nướng Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 175
  recipe: {pork-rib: 90, pork-shoulder: 90, soy-sauce: 18, sugar: 11, pear: 15, garlic: 4, sesame-oil: 2}
  picture: grilled-galbi

galbijjim:
  names: [Braised short ribs/galbijjim, カルビチム, 갈비찜/소갈비찜, 韩式炖牛排骨, 韓式燉牛小排, Sườn bò om Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 250
  recipe: {beef-rib: 80, beef-round: 60, daikon: 45, carrot: 25, shiitake: 12, chestnut: 12, soy-sauce: 20, sugar: 10, pear: 15, water: 40}

jjimdak:
  names: [Soy-braised chicken with noodles/jjimdak, チムタク, 찜닭/안동찜닭, 安东炖鸡, 安東燉雞, Gà om xì dầu Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 380
  recipe: {chicken: 160, glass-noodles: 80, potato: 60, carrot: 20, onion: 30, soy-sauce: 26, sugar: 12, chili: 3, sesame-oil: 3, water: 50}

dakbokkeumtang:
  names: [Spicy braised chicken/dakbokkeumtang/dakdoritang, タットリタン/タッポックムタン, 닭볶음탕/닭도리탕, 韩式辣炖鸡块, 韓式辣燉雞, Gà hầm cay Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 350
  recipe: {chicken: 160, potato: 75, carrot: 25, onion: 35, gochujang: 18, chili-powder: 4, soy-sauce: 14, sugar: 6, water: 80}

bossam:
  names: [Boiled pork wraps/bossam, ポッサム, 보쌈/수육/돼지수육, 韩式菜包肉, 韓式菜包肉, Thịt luộc cuốn kim chi]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 210
  recipe: {pork-belly: 90, pork-shoulder: 70, napa-cabbage-pickled: 40, daikon: 40, chili-powder: 3, sugar: 4, doenjang: 8}

jokbal:
  names: [Braised pig's trotters/jokbal, チョッパル/韓国風豚足, 족발, 韩式酱猪蹄, 韓式豬腳, Chân giò hầm Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 190
  recipe: {pork-trotter: 110, pork-leg: 100, soy-sauce: 12, sugar: 5, garlic: 4}

spicy-squid:
  names: [Spicy stir-fried squid/ojingeo bokkeum, オジンオポックム/イカの辛炒め, 오징어볶음, 韩式辣炒鱿鱼, 韓式辣炒魷魚, Mực xào cay Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 200
  recipe: {squid: 120, onion: 40, cabbage: 35, carrot: 15, leek: 12, gochujang: 16, chili-powder: 3, soy-sauce: 7, sugar: 5, oil: 7}

spicy-squid-set:
  names: [Spicy squid with rice/ojingeo deopbap, オジンオポックム定食, 오징어볶음 백반/오징어덮밥, 辣炒鱿鱼套餐, 辣炒魷魚套餐, Cơm mực xào cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {spicy-squid: 1, rice: 1}
  picture: spicy-squid

spicy-octopus:
  names: [Spicy stir-fried octopus/nakji bokkeum/jukkumi, ナクチポックム/チュクミ, 낙지볶음/주꾸미볶음/쭈꾸미, 韩式辣炒章鱼, 韓式辣炒章魚, Bạch tuộc xào cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 200
  recipe: {octopus: 140, onion: 40, cabbage: 25, leek: 12, gochujang: 16, chili-powder: 5, soy-sauce: 7, sugar: 5, oil: 7}

spicy-braised-mackerel:
  names: [Spicy braised mackerel/godeungeo jorim, サバの韓国風煮付け/コドゥンオジョリム, 고등어조림/고등어무조림, 韩式辣炖青花鱼, 韓式辣燉鯖魚, Cá thu kho cay Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 2 fillet
  servedGrams: 210
  recipe: {mackerel: 100, daikon: 70, onion: 15, leek: 8, soy-sauce: 14, chili-powder: 3, sugar: 4, garlic: 3, water: 30}

spicy-braised-mackerel-set:
  names: [Spicy braised mackerel with rice, サバの韓国風煮付け定食, 고등어조림 백반, 辣炖青花鱼套餐, 辣燉鯖魚套餐, Cơm cá thu kho cay]
  category: meal
  slots: [lunch, dinner]
  serving: 1 set
  setMeal: {spicy-braised-mackerel: 1, rice: 1, bean-sprout-namul: 1}

spicy-braised-hairtail:
  names: [Spicy braised hairtail/galchi jorim, カルチジョリム/太刀魚の辛煮, 갈치조림, 韩式辣炖带鱼, 韓式辣燉白帶魚, Cá hố kho cay]
  category: side
  slots: [lunch, dinner]
  serving: 2 fillet
  servedGrams: 200
  recipe: {hairtail: 90, daikon: 70, onion: 15, leek: 8, soy-sauce: 14, chili-powder: 3, sugar: 4, water: 30}
  picture: spicy-braised-mackerel

korean-fried-chicken:
  names: [Korean fried chicken/chimaek, 韓国フライドチキン/かんこくちきん, 후라이드치킨/치킨/후라이드/통닭, 韩式炸鸡, 韓式炸雞, Gà rán Hàn Quốc]
  category: meal
  slots: [lunch, dinner]
  serving: 4 chunk
  servedGrams: 220
  recipe: {chicken: 200, flour: 24, starch: 12, oil: 20, salt: 2}

yangnyeom-chicken:
  names: [Sweet and spicy fried chicken/yangnyeom chicken, ヤンニョムチキン, 양념치킨/양념통닭/반반치킨, 韩式甜辣炸鸡, 韓式洋釀炸雞, Gà rán sốt cay]
  category: meal
  slots: [lunch, dinner]
  serving: 4 chunk
  includes: {korean-fried-chicken: 1}
  recipe: {gochujang: 10, ketchup: 14, starch-syrup: 18, garlic: 4}

dakgangjeong:
  names: [Glazed chicken bites/dakgangjeong, タッカンジョン, 닭강정/순살치킨, 韩式糖醋鸡块, 韓式蜜汁炸雞丁, Gà viên sốt ngọt cay]
  category: side
  slots: [lunch, dinner, snack]
  serving: 6 chunk
  servedGrams: 140
  recipe: {chicken-thigh-skinless: 110, starch: 18, oil: 13, starch-syrup: 18, gochujang: 6, soy-sauce: 6, peanut: 4}
  picture: yangnyeom-chicken

tangsuyuk:
  names: [Korean sweet and sour pork/tangsuyuk, タンスユク, 탕수육/찹쌀탕수육, 韩式糖醋肉, 韓式糖醋肉, Thịt chiên chua ngọt Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 215
  recipe: {pork-leg: 95, starch: 30, oil: 18, onion: 15, carrot: 10, cucumber: 10, pineapple: 15, sugar: 18, vinegar: 12, soy-sauce: 7, water: 30}

godeungeo-gui:
  names: [Korean pan-grilled mackerel/godeungeo gui, コドゥンオグイ, 고등어구이/생선구이/자반고등어, 韩式煎青花鱼, 韓式煎鯖魚, Cá thu áp chảo Hàn Quốc]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 fillet
  servedGrams: 85
  recipe: {mackerel: 105, oil: 3, salt: 1.2}
  picture: salt-grilled-mackerel

godeungeo-gui-set:
  names: [Korean grilled mackerel with rice, コドゥンオグイ定食, 고등어구이 백반/생선구이 백반, 韩式煎青花鱼套餐, 韓式煎鯖魚套餐, Cơm cá thu áp chảo]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 set
  setMeal: {godeungeo-gui: 1, rice: 1, kimchi: 1}
  picture: salt-grilled-mackerel

korean-raw-fish:
  names: [Korean sliced raw fish/saengseon hoe, フェ/韓国式刺身, 광어회/회/생선회, 韩式生鱼片, 韓式生魚片, Gỏi cá sống Hàn Quốc]
  category: side
  slots: [lunch, dinner]
  serving: 1 serving
  recipe: {flounder-sashimi: 150, leaf-lettuce: 25, gochujang: 12, vinegar: 6, sugar: 3}
  picture: assorted-sashimi

grilled-gopchang:
  names: [Grilled beef intestines/gopchang, コプチャン, 곱창구이/곱창/소곱창/대창/막창, 韩式烤牛肠, 韓式烤牛腸, Lòng bò nướng Hàn Quốc]
  category: side
  slots: [dinner]
  serving: 1 serving
  servedGrams: 200
  recipe: {beef-offal: 180, onion: 35, potato: 30, garlic-chives: 15, salt: 1.2}

yukhoe:
  names: [Korean beef tartare/yukhoe, ユッケ, 육회, 韩式生拌牛肉, 韓式生拌牛肉, Gỏi bò sống Hàn Quốc]
  category: side
  slots: [dinner]
  serving: 1 plate
  recipe: {beef-lean: 110, pear: 40, egg-yolk: 17, soy-sauce: 7, sugar: 5, sesame-oil: 6, garlic: 3, pine-nut: 2}

spicy-chicken-feet:
  names: [Spicy chicken feet/dakbal, タッパル, 닭발/무뼈닭발, 韩式辣鸡爪, 韓式辣雞腳, Chân gà sốt cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 160
  picture: dakgalbi
  recipe: {chicken-wing: 140, gochujang: 22, chili-powder: 4, sugar: 7, soy-sauce: 7}

spicy-duck:
  names: [Spicy stir-fried duck, オリチュムロク, 오리주물럭/오리불고기, 韩式辣炒鸭肉, 韓式辣炒鴨肉, Vịt xào cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 205
  picture: spicy-pork
  recipe: {duck: 140, onion: 50, garlic-chives: 20, gochujang: 20, sugar: 5, soy-sauce: 7}

tteokgalbi:
  names: [Grilled short rib patty/tteokgalbi, トッカルビ, 떡갈비, 韩式牛肉饼, 韓式牛肉餅, Chả sườn bò nướng]
  category: side
  slots: [lunch, dinner]
  serving: 1 piece
  servedGrams: 100
  picture: hamburg-steak
  recipe: {ground-beef: 60, ground-pork: 35, onion: 12, soy-sauce: 8, sugar: 6}

donggeurangttaeng:
  names: [Pan-fried meat patties, トングランテン, 동그랑땡/완자전, 韩式煎肉饼, 韓式煎肉餅, Chả thịt áp chảo]
  category: side
  slots: [lunch, dinner]
  serving: 5 piece
  servedGrams: 105
  picture: chicken-nuggets
  recipe: {ground-pork: 55, tofu: 22, egg: 18, flour: 6, onion: 10, oil: 6, salt: 0.8}

mung-bean-pancake:
  names: [Mung bean pancake/bindaetteok, ピンデトック, 빈대떡/녹두전, 绿豆煎饼, 綠豆煎餅, Bánh đậu xanh chiên]
  category: side
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 185
  picture: seafood-pajeon
  recipe: {mung-bean-dry: 55, water: 65, bean-sprouts: 30, ground-pork: 25, kimchi: 20, oil: 18}

potato-pancake:
  names: [Potato pancake/latke/gamjajeon, じゃがいもチヂミ, 감자전, 土豆饼, 馬鈴薯煎餅, Bánh khoai tây áp chảo]
  category: side
  slots: [lunch, dinner]
  serving: 1 sheet
  servedGrams: 180
  picture: scallion-pancake
  recipe: {potato: 220, starch: 8, oil: 14, salt: 1}

zucchini-jeon:
  names: [Pan-fried zucchini, ズッキーニのジョン, 호박전/애호박전, 煎西葫芦, 煎櫛瓜, Bí ngòi tẩm trứng chiên]
  category: side
  slots: [lunch, dinner]
  serving: 6 piece
  servedGrams: 115
  picture: seafood-pajeon
  recipe: {zucchini: 90, egg: 22, flour: 8, oil: 7, salt: 0.6}

spicy-braised-monkfish:
  names: [Spicy braised monkfish/agujjim, アグチム, 아귀찜/아구찜/해물찜, 辣炖安康鱼, 辣燉鮟鱇魚, Cá chày om cay]
  category: side
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 360
  picture: spicy-octopus
  recipe: {cod: 200, soybean-sprouts: 150, water-parsley: 20, chili-powder: 10, starch: 10, soy-sauce: 15, sugar: 6, sesame-oil: 4}
