defaults: {category: side, slots: []}

cooked-chicken-breast:
  names: [Chicken breast/chicken, 鶏むね肉/とりむねにく/鶏胸肉/鶏肉/とりにく, 닭가슴살/닭고기, 鸡胸肉/鸡肉, 雞胸肉/雞肉, Ức gà/thịt gà]
  serving: 100 g
  servedGrams: 100
  recipe: {chicken-breast: 140, salt: 0.5}

chicken-tenderloin:
  names: [Chicken tenderloin, ささみ/鶏ささみ, 닭안심, 鸡里脊/鸡小胸, 雞里肌/雞柳, Thăn gà]
  serving: 2 stick
  servedGrams: 76
  picture: cooked-chicken-breast
  recipe: {chicken-tender: 100, salt: 0.4}

turkey-breast:
  names: [Turkey breast/turkey, 七面鳥/しちめんちょう/ターキー, 칠면조 가슴살/칠면조, 火鸡胸肉/火鸡肉, 火雞胸肉/火雞肉, Ức gà tây/gà tây]
  serving: 100 g
  servedGrams: 100
  picture: cooked-chicken-breast
  recipe: {turkey: 130, salt: 0.6}

cooked-chicken-thigh:
  names: [Chicken thigh, 鶏もも肉/とりももにく, 닭다리살, 鸡腿肉, 雞腿肉, Má đùi gà]
  serving: 100 g
  servedGrams: 100
  picture: cooked-chicken-leg
  recipe: {chicken-thigh: 80, chicken-thigh-skinless: 60, salt: 0.5}

cooked-chicken-leg:
  names: [Chicken drumstick/drumstick, 骨付き鶏もも/ドラムスティック, 닭다리/닭 북채, 鸡腿/琵琶腿, 棒棒腿/雞腿, Đùi gà/tỏi gà]
  serving: 1 piece
  servedGrams: 75
  recipe: {chicken-thigh: 45, chicken-thigh-skinless: 55, salt: 0.4}

cooked-chicken-wings:
  names: [Plain chicken wings, 鶏手羽/とりてば/手羽中, 닭날개, 鸡翅/鸡中翅, 雞翅, Cánh gà]
  serving: 3 piece
  servedGrams: 80
  picture: cooked-chicken-leg
  recipe: {chicken-wing: 100, salt: 0.5}

cooked-duck:
  names: [Duck meat/duck, 鴨肉/かもにく, 오리고기, 鸭肉, 鴨肉, Thịt vịt/vịt luộc]
  serving: 100 g
  servedGrams: 100
  picture: cooked-chicken-leg
  recipe: {duck: 115, salt: 0.5}

cooked-pork-loin:
  names: [Pork loin/pork, 豚ロース/豚肉/ぶたにく, 돼지 등심/돼지고기, 猪肉/猪外脊, 豬肉/豬里肌, Thịt lợn/thịt heo/thịt]
  serving: 100 g
  servedGrams: 100
  picture: cooked-pork
  recipe: {pork-loin: 70, pork-lean: 55, salt: 0.5}

cooked-pork-belly:
  names: [Plain pork belly, 豚バラ肉/ぶたばら/豚バラ, 돼지 삼겹살, 五花肉, 五花肉/三層肉, Thịt ba chỉ/ba rọi]
  serving: 100 g
  servedGrams: 100
  picture: cooked-pork
  recipe: {pork-belly: 110, salt: 0.5}

cooked-pork-tenderloin:
  names: [Pork tenderloin/lean pork, 豚ヒレ肉/ぶたひれ, 돼지 안심, 猪里脊/瘦肉, 豬腰內肉/小里肌/瘦肉, Thịt thăn lợn/thịt nạc/thăn heo]
  serving: 100 g
  servedGrams: 100
  picture: cooked-pork
  recipe: {pork-fillet: 135, salt: 0.5}

cooked-lean-beef:
  names: [Lean beef/beef, 牛赤身肉/牛肉/ぎゅうにく/牛もも肉, 소고기/쇠고기/우둔살, 牛肉/瘦牛肉, 牛肉/瘦牛肉, Thịt bò/thịt bò nạc]
  serving: 100 g
  servedGrams: 100
  picture: cooked-beef
  recipe: {beef-round: 130, salt: 0.5}

cooked-ground-beef:
  names: [Ground beef/minced beef, 牛ひき肉/ぎゅうひきにく, 다진 소고기, 牛肉末/牛肉馅, 牛絞肉, Thịt bò băm/bò xay]
  serving: 100 g
  servedGrams: 100
  picture: cooked-beef
  recipe: {ground-beef: 110, salt: 0.5}

cooked-lamb:
  names: [Lamb/mutton/lamb chops, ラム肉/らむにく/羊肉, 양고기, 羊肉, 羊肉, Thịt cừu]
  serving: 100 g
  servedGrams: 100
  picture: cooked-beef
  recipe: {lamb: 120, salt: 0.5}

cooked-liver:
  names: [Liver/pork liver, レバー/豚レバー, 돼지 간, 猪肝, 豬肝, Gan lợn/gan heo]
  serving: 60 g
  servedGrams: 60
  picture: cooked-beef
  recipe: {pork-liver: 80, salt: 0.4}

beef-jerky:
  names: [Beef jerky/jerky, ビーフジャーキー, 육포, 牛肉干, 牛肉乾, Khô bò/thịt bò khô]
  serving: 1 bag
  picture: cooked-beef
  recipe: {beef-jerky: 30}

ham:
  names: [Ham/sliced ham, ハム/ロースハム, 햄/슬라이스 햄, 火腿片/火腿, 火腿, Giăm bông/thịt nguội]
  serving: 2 slice
  picture: deli-meats
  recipe: {ham: 30}

bacon:
  names: [Bacon, ベーコン, 베이컨, 培根, 培根, Thịt xông khói/ba chỉ xông khói]
  serving: 2 slice
  picture: deli-meats
  recipe: {bacon: 36}

sausage:
  names: [Sausage/sausages/wiener, ウインナー/ソーセージ/ウィンナー, 소시지/비엔나 소시지/소세지, 小香肠/香肠/火腿肠, 德式香腸/小熱狗, Xúc xích]
  serving: 2 stick
  picture: deli-meats
  recipe: {sausage: 40}

salami:
  names: [Salami/pepperoni, サラミ, 살라미, 萨拉米, 義式臘腸/莎樂美腸, Xúc xích salami]
  serving: 5 slice
  picture: deli-meats
  recipe: {salami: 25}

prosciutto:
  names: [Prosciutto/cured ham, 生ハム/なまはむ, 프로슈토/생햄/하몽, 生火腿/帕尔玛火腿, 生火腿/帕瑪火腿, Đùi heo muối]
  serving: 3 slice
  picture: deli-meats
  recipe: {prosciutto: 24}

luncheon-meat:
  names: [Luncheon meat/spam, ランチョンミート/スパム, 통조림 햄/스팸/런천미트, 午餐肉, 午餐肉, Thịt hộp]
  serving: 2 slice
  picture: deli-meats
  recipe: {luncheon-meat: 56}

ribeye-steak:
  names: [Ribeye steak/ribeye/rib eye/prime rib, リブロースステーキ/リブアイ, 꽃등심 스테이크/꽃등심/립아이, 肉眼牛排/眼肉牛排, 肋眼牛排, Bít tết đầu thăn]
  serving: 1 serving
  servedGrams: 200
  picture: cooked-beef
  recipe: {beef-steak: 260, salt: 1.5}

strip-steak:
  names: [Strip steak/NY strip/New York strip/T-bone/T-bone steak/porterhouse, サーロインステーキ, 채끝 스테이크/채끝살/티본, 西冷牛排/T骨牛排, 紐約客牛排/沙朗牛排/丁骨牛排, Bít tết thăn ngoại]
  serving: 1 serving
  servedGrams: 172
  picture: cooked-beef
  recipe: {beef-sirloin: 225, salt: 1.3}

filet-mignon:
  names: [Filet mignon/beef tenderloin/fillet steak, ヒレステーキ/フィレステーキ, 안심 스테이크, 菲力牛排, 菲力牛排, Bít tết thăn nội]
  serving: 1 serving
  servedGrams: 152
  picture: cooked-beef
  recipe: {beef-fillet: 200, salt: 1.2}

skirt-steak:
  names: [Skirt steak/flank steak/carne asada/hanger steak, ハラミ, 안창살/토시살, 烤牛横膈膜肉, 烤牛橫膈膜, Diềm thăn bò nướng]
  serving: 100 g
  servedGrams: 100
  picture: cooked-beef
  recipe: {beef-skirt: 115, salt: 0.8}

roast-beef:
  names: [Roast beef/deli roast beef, ローストビーフ, 로스트비프, 英式烤牛肉, 英式烤牛肉, Thịt bò đút lò]
  serving: 4 slice
  picture: cooked-beef
  recipe: {roast-beef: 80}

corned-beef:
  names: [Corned beef/pastrami, コンビーフ/パストラミ, 콘비프/파스트라미, 咸牛肉, 鹹牛肉/煙燻牛肉, Thịt bò muối]
  serving: 4 slice
  picture: deli-meats
  recipe: {corned-beef: 80}

pulled-pork:
  names: [Pulled pork/carnitas/pork shoulder, プルドポーク, 풀드포크, 手撕猪肉, 手撕豬肉, Thịt heo xé]
  serving: 1 serving
  servedGrams: 115
  picture: cooked-beef
  recipe: {pork-shoulder: 150, salt: 1.2}

italian-sausage:
  names: [Italian sausage/chorizo/kielbasa/andouille, サルシッチャ/チョリソー, 이탈리안 소시지/초리소, 意式香肠, 義式香腸, Xúc xích Ý]
  serving: 1 stick
  servedGrams: 80
  picture: deli-meats
  recipe: {sausage-fresh: 95}

sausage-patty:
  names: [Sausage patty, ソーセージパティ, 소시지 패티, 猪柳饼, 早餐豬肉排, Chả xúc xích dẹt]
  serving: 1 piece
  servedGrams: 40
  picture: deli-meats
  recipe: {sausage-fresh: 50}

turkey-bacon:
  names: [Turkey bacon, ターキーベーコン, 칠면조 베이컨, 火鸡培根, 火雞培根, Thịt gà tây xông khói]
  serving: 2 slice
  servedGrams: 18
  picture: deli-meats
  recipe: {turkey: 28, chicken-skin: 7, salt: 0.8}

smoked-duck:
  names: [Smoked duck, 合鴨スモーク/あいがもすもーく, 훈제오리/오리훈제, 烟熏鸭胸, 煙燻鴨胸, Vịt xông khói]
  serving: 100 g
  servedGrams: 100
  picture: cooked-chicken-leg
  recipe: {duck: 110, salt: 1.5, sugar: 1}

pork-floss:
  names: [Pork floss/rousong, 肉でんぶ/にくでんぶ, 러우쑹, 肉松, 肉鬆, Chà bông/ruốc/ruốc thịt]
  serving: 2 tablespoon
  servedGrams: 15
  picture: deli-meats
  recipe: {pork-lean: 32, sugar: 3, soy-sauce: 3, lard: 1}

chinese-sausage:
  names: [Chinese sausage/lap cheong, 中華ソーセージ/ラプチョン, 랍청, 腊肠/广式腊肠, 臘腸, Lạp xưởng]
  serving: 1 stick
  servedGrams: 42
  picture: taiwanese-sausage
  recipe: {pork-belly: 42, pork-lean: 20, sugar: 5, salt: 1.5}
