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
  names: [Plain bagel/bagel, プレーンベーグル/ベーグル, 플레인 베이글/베이글, 原味贝果/贝果, 原味貝果/貝果, Bánh bagel không nhân/bagel]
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
