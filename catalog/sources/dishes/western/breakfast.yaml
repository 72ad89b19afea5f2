scrambled-eggs:
  names: [Scrambled eggs/scrambled egg/scramble, スクランブルエッグ/炒り卵/いりたまご, 스크램블드에그/스크램블/에그 스크램블, 美式炒蛋/炒蛋/炒鸡蛋, 美式炒蛋/炒蛋/嫩蛋, Trứng bác/trứng khuấy/trứng chưng]
  category: side
  slots: [breakfast]
  serving: 2 egg
  servedGrams: 112
  recipe: {egg: 100, milk: 15, butter: 6, salt: 0.6}

scrambled-eggs-on-toast:
  names: [Scrambled eggs on toast/eggs on toast/egg toast, スクランブルエッグトースト/エッグトースト/たまごトースト, 스크램블 토스트/에그 토스트, 炒蛋吐司/滑蛋吐司, 嫩蛋吐司/炒蛋吐司, Bánh mì nướng trứng bác]
  category: meal
  slots: [breakfast]
  serving: 1 plate
  includes: {scrambled-eggs: 1}
  recipe: {bread: 50, butter: 3, cherry-tomato: 30}

bacon-and-eggs:
  names: [Bacon and eggs with toast/bacon and eggs/eggs and bacon/American breakfast, ベーコンエッグとトースト/ベーコンエッグ/アメリカンブレックファスト, 베이컨 에그와 토스트/베이컨 에그/미국식 아침, 培根煎蛋配吐司/培根煎蛋/美式早餐, 培根蛋佐吐司/培根蛋/美式早餐, Trứng ốp la với thịt xông khói/bữa sáng kiểu Mỹ]
  category: meal
  slots: [breakfast]
  serving: 1 plate
  servedGrams: 165
  recipe: {egg: 100, bacon: 32, bread: 45, butter: 5, oil: 2, salt: 0.4}

cheese-omelette:
  names: [Cheese omelet/omelet/omelette/cheese omelette, チーズオムレツ/オムレツ, 치즈 오믈렛/오믈렛, 芝士欧姆蛋/欧姆蛋/西式蛋卷, 起司歐姆蛋/歐姆蛋, Trứng ốp lết phô mai/ốp lết/omelette]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  servedGrams: 215
  recipe: {egg: 150, cheddar: 25, butter: 6, cherry-tomato: 35, leaf-lettuce: 15, salt: 0.6}

vegetable-omelette:
  names: [Veggie omelet/vegetable omelette/spinach omelet/frittata, 野菜オムレツ/やさいオムレツ/フリッタータ, 채소 오믈렛/야채 오믈렛/프리타타, 蔬菜欧姆蛋/蔬菜烘蛋, 蔬菜歐姆蛋/義式烘蛋, Trứng ốp lết rau củ]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  servedGrams: 245
  picture: cheese-omelette
  recipe: {egg: 150, spinach: 25, button-mushroom: 25, tomato: 35, onion: 20, cheddar: 12, olive-oil: 5, salt: 0.7}

ham-omelette:
  names: [Denver omelet/ham and cheese omelet/western omelet/ham omelette, ハムオムレツ/ハムチーズオムレツ, 햄 오믈렛/덴버 오믈렛, 火腿欧姆蛋, 火腿歐姆蛋, Trứng ốp lết giăm bông]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  servedGrams: 230
  picture: cheese-omelette
  recipe: {egg: 150, ham-lean: 35, bell-pepper: 20, onion: 20, cheddar: 20, butter: 6, salt: 0.3}

avocado-toast:
  names: [Avocado toast/avo toast/avocado toast with egg, アボカドトースト, 아보카도 토스트, 牛油果吐司/鳄梨吐司, 酪梨吐司, Bánh mì nướng quả bơ/bánh mì trái bơ]
  category: meal
  slots: [breakfast, lunch]
  serving: 2 slice
  recipe: {wholemeal-bread: 70, avocado: 80, egg: 50, cherry-tomato: 20, lemon-juice: 3, olive-oil: 2, salt: 0.6}

eggs-benedict:
  names: [Eggs Benedict/eggs benny/benedict, エッグベネディクト, 에그 베네딕트, 班尼迪克蛋/本尼迪克蛋, 班尼迪克蛋, Trứng Benedict]
  category: meal
  slots: [breakfast, lunch]
  serving: 2 piece
  recipe: {english-muffin: 60, egg-poached: 95, ham-lean: 45, butter: 22, egg-yolk: 12, lemon-juice: 5, leaf-lettuce: 15, salt: 0.3}

french-toast:
  names: [French toast/eggy bread, フレンチトースト, 프렌치토스트, 法式吐司/西多士, 法式吐司/法國吐司, Bánh mì nướng kiểu Pháp/French toast]
  category: meal
  slots: [breakfast]
  serving: 2 slice
  servedGrams: 205
  recipe: {bread: 75, egg: 45, milk: 50, sugar: 5, butter: 8, maple-syrup: 20, strawberry: 25}

waffles:
  names: [Waffles/waffle/Belgian waffle/Eggo, ワッフル/ベルギーワッフル, 와플, 华夫饼/格子饼, 格子鬆餅/比利時鬆餅, Bánh waffle/bánh kẹp tổ ong]
  category: meal
  slots: [breakfast, snack]
  serving: 2 sheet
  servedGrams: 165
  recipe: {flour: 50, egg: 25, milk: 60, butter: 16, sugar: 6, baking-powder: 2, maple-syrup: 18, strawberry: 25, salt: 0.4}

bagel-with-cream-cheese:
  names: [Bagel with cream cheese/cream cheese bagel/bagel and cream cheese, クリームチーズベーグル, 크림치즈 베이글, 奶油奶酪贝果/芝士贝果, 奶油乳酪貝果/乳酪貝果, Bánh mì vòng phô mai kem/bagel phô mai]
  category: meal
  slots: [breakfast]
  serving: 1 piece
  recipe: {bagel: 100, cream-cheese: 30}

lox-bagel:
  names: [Smoked salmon bagel/lox bagel/bagel and lox, サーモンベーグルサンド/ベーグルサンド, 연어 베이글/베이글 샌드위치, 烟熏三文鱼贝果, 燻鮭魚貝果, Bánh mì vòng cá hồi xông khói/bagel cá hồi]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 piece
  recipe: {bagel: 100, cream-cheese: 28, salmon-smoked: 50, red-onion: 10}

breakfast-sandwich:
  names: [Sausage and egg muffin/breakfast sandwich/egg muffin/sausage egg and cheese/McMuffin, ソーセージエッグマフィン/エッグマフィン/朝マック, 소시지 에그 머핀/에그 머핀/맥모닝, 猪柳蛋堡/早餐汉堡/麦满分, 豬肉蛋瑪芬堡/滿福堡/瑪芬堡, Bánh muffin kẹp trứng xúc xích]
  category: meal
  slots: [breakfast]
  serving: 1 piece
  servedGrams: 165
  recipe: {english-muffin: 58, egg: 50, sausage-fresh: 50, cheese: 16, butter: 4}

bacon-egg-muffin:
  names: [Bacon and egg muffin/bacon egg and cheese/bacon and egg sandwich/Egg McMuffin, ベーコンエッグマフィン, 베이컨 에그 머핀, 培根蛋堡, 培根蛋瑪芬堡/培根蛋堡, Bánh muffin kẹp trứng thịt xông khói]
  category: meal
  slots: [breakfast]
  serving: 1 piece
  servedGrams: 135
  picture: breakfast-sandwich
  recipe: {english-muffin: 58, egg: 50, bacon: 20, cheese: 16, butter: 3}

breakfast-burrito:
  names: [Breakfast burrito/egg burrito/egg wrap, ブレックファストブリトー/たまごブリトー, 브렉퍼스트 부리토/에그 부리또, 墨西哥早餐卷, 墨西哥早餐捲餅, Burrito trứng]
  category: meal
  slots: [breakfast]
  serving: 1 roll
  servedGrams: 240
  recipe: {tortilla: 65, egg: 80, sausage-fresh: 30, potato: 35, cheddar: 18, salsa: 25, oil: 4}

yogurt-parfait:
  names: [Yogurt with granola and berries/yogurt parfait/yogurt bowl/parfait/yogurt and granola, グラノーラヨーグルト/ヨーグルトボウル, 그래놀라 요거트/요거트 볼, 水果麦片酸奶碗/酸奶碗, 莓果穀麥優格/優格碗, Sữa chua granola/sữa chua ngũ cốc]
  category: meal
  slots: [breakfast, snack]
  serving: 1 bowl
  recipe: {yogurt: 180, granola: 40, strawberry: 45, blueberry: 30, honey: 8}

cereal-with-milk:
  names: [Cereal with milk/bowl of cereal/cereal and milk/cereal, シリアルと牛乳/シリアルミルク, 우유와 시리얼/시리얼 우유, 牛奶泡麦片/牛奶麦片, 牛奶玉米脆片/牛奶麥片, Ngũ cốc với sữa]
  category: meal
  slots: [breakfast]
  serving: 1 bowl
  recipe: {cornflakes: 45, milk: 210, strawberry: 25}

overnight-oats:
  names: [Overnight oats/bircher muesli, オーバーナイトオーツ, 오버나이트 오트밀/오나오, 隔夜燕麦, 隔夜燕麥, Yến mạch ngâm qua đêm]
  category: meal
  slots: [breakfast]
  serving: 1 bowl
  picture: oatmeal
  recipe: {oats: 40, milk: 110, yogurt: 60, chia-seed: 8, banana: 40, blueberry: 25, honey: 7}

smoothie-bowl:
  names: [Smoothie bowl/acai bowl, スムージーボウル/アサイーボウル, 스무디 볼/아사이 볼, 思慕雪碗/巴西莓碗, 果昔碗/巴西莓果碗, Sinh tố bát/smoothie bowl]
  category: meal
  slots: [breakfast]
  serving: 1 bowl
  recipe: {banana: 110, blueberry: 80, strawberry: 60, yogurt: 60, granola: 30, coconut-dried: 4, honey: 6}

peanut-butter-toast:
  names: [Peanut butter banana toast/peanut butter toast/PB toast, ピーナッツバターバナナトースト/バナナトースト, 땅콩버터 바나나 토스트, 花生酱香蕉吐司/花生酱吐司, 花生醬香蕉吐司/花生厚片, Bánh mì nướng bơ đậu phộng và chuối]
  category: meal
  slots: [breakfast]
  serving: 1 slice
  recipe: {wholemeal-bread: 48, peanut-butter: 24, banana: 55, honey: 4}

hash-browns:
  names: [Hash browns/hash brown/tater tots, ハッシュドポテト/ハッシュポテト, 해시브라운, 薯饼, 薯餅, Bánh khoai tây chiên/hash brown]
  category: side
  slots: [breakfast]
  serving: 2 piece
  servedGrams: 105
  recipe: {potato: 150, starch: 4, oil: 17, salt: 1.2}
