defaults: {category: side, slots: []}

white-bread:
  names: [White bread/sliced bread/slice of bread, 食パン/しょくぱん, 식빵, 白面包/切片面包/白吐司, 白吐司/白麵包, Bánh mì gối/bánh mì lát]
  serving: 1 slice
  isStaple: true
  picture: assorted-bread
  recipe: {bread: 45}

wholemeal-bread:
  names: [Whole wheat bread/wholemeal bread/brown bread/wheat toast, 全粒粉パン/ぜんりゅうふんぱん, 통밀빵/통밀 식빵, 全麦面包/全麦吐司, 全麥吐司/全麥麵包, Bánh mì nguyên cám]
  serving: 1 slice
  isStaple: true
  picture: assorted-bread
  recipe: {wholemeal-bread: 40}

rye-bread:
  names: [Rye bread, ライ麦パン/らいむぎぱん, 호밀빵, 黑麦面包, 裸麥麵包/黑麥麵包, Bánh mì đen/bánh mì lúa mạch đen]
  serving: 1 slice
  isStaple: true
  picture: assorted-bread
  recipe: {rye-bread: 35}

sourdough-bread:
  names: [Sourdough bread/sourdough/country bread, カンパーニュ/サワードウ, 사워도우/깜빠뉴, 酸种面包/欧包, 酸種麵包/歐式麵包, Bánh mì men chua]
  serving: 1 slice
  isStaple: true
  picture: assorted-bread
  recipe: {baguette: 40, rye-bread: 10}

baguette:
  names: [Baguette/French bread, フランスパン/バゲット, 바게트, 法棍/法式长棍, 法國麵包/長棍麵包, Bánh mì không/bánh mì baguette]
  serving: 3 wedge
  isStaple: true
  picture: assorted-bread
  recipe: {baguette: 60}

bread-roll:
  names: [Bread roll/dinner roll, ロールパン/バターロール, 모닝빵/롤빵, 小餐包/餐包, 小餐包/餐包, Bánh mì tròn nhỏ]
  serving: 1 piece
  isStaple: true
  picture: assorted-bread
  recipe: {bread-roll: 30}

raisin-bread:
  names: [Raisin bread, レーズンパン/ぶどうパン, 건포도 식빵, 葡萄干面包, 葡萄乾吐司, Bánh mì nho khô]
  serving: 1 slice
  isStaple: true
  picture: assorted-bread
  recipe: {raisin-bread: 45}

english-muffin:
  names: [English muffin, イングリッシュマフィン, 잉글리시 머핀, 英式麦芬, 英式瑪芬/滿福麵包, Bánh muffin Anh]
  serving: 1 piece
  isStaple: true
  picture: assorted-bread
  recipe: {english-muffin: 60}

plain-bagel:
  names: [Plain bagel/bagel/everything bagel/sesame bagel, プレーンベーグル/ベーグル, 플레인 베이글/베이글, 原味贝果/贝果, 原味貝果/貝果, Bánh bagel không nhân/bagel]
  serving: 1 piece
  isStaple: true
  recipe: {bagel: 95}

flour-tortilla:
  names: [Flour tortilla/tortilla, トルティーヤ, 토르티야/또띠아, 墨西哥薄饼, 墨西哥餅皮, Bánh tortilla]
  serving: 1 sheet
  isStaple: true
  picture: assorted-bread
  recipe: {tortilla: 45}

pita-bread:
  names: [Pita bread/pita/flatbread, ピタパン, 피타 빵, 皮塔饼/口袋饼, 口袋餅/皮塔餅, Bánh mì pita]
  serving: 1 sheet
  isStaple: true
  picture: assorted-bread
  recipe: {bread-flour: 42, oil: 1, salt: 0.7, water: 16}

cornbread:
  names: [Cornbread/corn muffin, コーンブレッド, 콘브레드/옥수수빵, 玉米面包, 玉米麵包, Bánh mì ngô]
  serving: 1 piece
  servedGrams: 65
  picture: banana-bread
  recipe: {cornmeal: 18, flour: 12, milk: 22, egg: 8, butter: 6, sugar: 6, salt: 0.7}

buttermilk-biscuit:
  names: [Buttermilk biscuit, ホットビスケット, 버터밀크 비스킷, 美式比司吉, 比司吉, Bánh biscuit bơ sữa]
  serving: 1 piece
  servedGrams: 62
  picture: assorted-bread
  recipe: {flour: 32, butter: 12, milk: 24, sugar: 1, salt: 1}

breadsticks:
  names: [Breadstick/garlic knots, ブレッドスティック, 브레드스틱, 面包棒, 麵包棒, Bánh mì que bơ tỏi]
  serving: 1 stick
  picture: assorted-bread
  recipe: {baguette: 42, butter: 3}

croutons:
  names: [Croutons, クルトン, 크루통, 面包丁, 麵包丁, Bánh mì nướng hạt lựu]
  serving: 2 tablespoon
  servedGrams: 10
  picture: crackers
  recipe: {bread: 13, olive-oil: 2}

salt-bread:
  names: [Salt bread/shio pan, 塩パン/しおぱん, 소금빵, 海盐卷/盐面包, 鹽可頌/鹽麵包, Bánh mì muối]
  serving: 1 piece
  picture: assorted-bread
  recipe: {bread-roll: 50, butter: 10, salt: 0.5}

streusel-bun:
  names: [Streusel bun/soboro bread, そぼろパン, 소보로빵/소보루빵/곰보빵, 酥粒面包, 酥菠蘿麵包, Bánh mì soboro]
  serving: 1 piece
  picture: melon-pan
  recipe: {bread-roll: 52, flour: 12, butter: 7, sugar: 8, peanut-butter: 3}

steamed-cake:
  names: [Steamed cake, 蒸しパン/むしぱん/蒸しケーキ, 술빵, 马拉糕/发糕, 馬拉糕/黑糖糕/發糕, Bánh bò]
  serving: 1 piece
  picture: banana-bread
  recipe: {flour: 35, sugar: 18, egg: 15, milk: 15, oil: 4}

red-bean-steamed-bun:
  names: [Red bean steamed bun, あんまん, 호빵/찐빵/단팥호빵, 豆沙包, 豆沙包, Bánh bao đậu đỏ]
  serving: 1 piece
  picture: mantou
  recipe: {anman: 85}

custard-bun:
  names: [Steamed custard bun, カスタードまん, 커스터드 찐빵, 奶黄包/流沙包, 奶黃包/奶皇包/流沙包, Bánh bao kim sa]
  serving: 1 piece
  picture: mantou
  recipe: {flour: 24, water: 13, sugar: 4, custard: 18, butter: 3}
