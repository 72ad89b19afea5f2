defaults: {category: drink, slots: []}

low-fat-milk:
  names: [Low-fat milk/reduced-fat milk, 低脂肪乳/ていしぼうにゅう, 저지방 우유, 低脂牛奶, 低脂鮮奶, Sữa ít béo]
  serving: 1 glass
  picture: milk
  recipe: {milk-low-fat: 208}

skim-milk:
  names: [Skim milk/nonfat milk, 無脂肪乳/むしぼうにゅう, 무지방 우유, 脱脂牛奶, 脫脂鮮奶, Sữa tách béo]
  serving: 1 glass
  picture: milk
  recipe: {milk-skim: 208}

sweetened-milk:
  names: [Sweetened milk, 加糖牛乳/かとうぎゅうにゅう, 가당 우유, 甜牛奶, 調味乳, Sữa tươi có đường]
  serving: 1 pack
  picture: milk
  recipe: {milk: 178, sugar: 7}

banana-milk:
  names: [Banana milk, バナナミルク/バナナオレ, 바나나 우유/바나나맛 우유, 香蕉牛奶, 香蕉牛奶, Sữa chuối]
  serving: 1 bottle
  picture: milk
  recipe: {milk: 205, sugar: 17, banana: 5, water: 20}

drinking-yogurt:
  names: [Drinking yogurt/yogurt drink/kefir, 飲むヨーグルト/のむよーぐると, 마시는 요거트, 饮用型酸奶, 優酪乳, Sữa chua uống]
  serving: 1 glass
  picture: milk
  recipe: {yogurt-drink: 210}

probiotic-drink:
  names: [Probiotic drink/yakult, 乳酸菌飲料/ヤクルト, 요구르트/야쿠르트, 乳酸菌饮料/养乐多, 乳酸菌飲料/養樂多, Sữa uống lên men/yakult]
  serving: 1 bottle
  picture: milk
  recipe: {probiotic-drink: 70}

sweetened-soy-milk:
  names: [Sweetened soy milk, 調製豆乳/ちょうせいとうにゅう, 달콤한 두유/베지밀, 甜豆浆/豆奶, 甜豆漿/豆奶, Sữa đậu nành có đường]
  serving: 1 glass
  picture: soy-milk
  recipe: {soy-milk-sweetened: 206}

oat-milk:
  names: [Oat milk, オーツミルク, 귀리 우유/오트 밀크, 燕麦奶, 燕麥奶, Sữa yến mạch]
  serving: 1 glass
  picture: soy-milk
  recipe: {oats: 20, oil: 3, water: 183, salt: 0.2}

almond-milk:
  names: [Almond milk, アーモンドミルク, 아몬드 우유/아몬드 브리즈, 巴旦木奶/杏仁奶, 杏仁奶, Sữa hạnh nhân/sữa hạt]
  serving: 1 glass
  picture: soy-milk
  recipe: {almond: 6, water: 197, salt: 0.3}

protein-shake:
  names: [Protein shake/protein powder/whey, プロテイン/プロテインシェイク, 단백질 셰이크/프로틴/단백질 쉐이크, 蛋白粉/蛋白奶昔, 乳清蛋白/高蛋白飲, Sữa whey/whey protein]
  serving: 1 glass
  picture: soy-milk
  recipe: {milk-protein: 26, cocoa-mix: 5, water: 250}

chocolate-milk:
  names: [Chocolate milk, チョコレートミルク/アイスココア, 초코 우유, 巧克力牛奶, 巧克力牛奶, Sữa sô cô la/milo]
  serving: 1 glass
  picture: iced-latte
  recipe: {milk: 195, cocoa-mix: 8, sugar: 4}

strawberry-milk:
  names: [Strawberry milk, いちごミルク/いちごオレ, 딸기 우유, 草莓牛奶, 草莓牛奶, Sữa dâu]
  serving: 1 glass
  picture: smoothie
  recipe: {milk: 170, strawberry: 20, sugar: 12}

berry-smoothie:
  names: [Berry smoothie/smoothie/fruit smoothie, ベリースムージー/スムージー, 베리 스무디/스무디, 莓果思慕雪/思慕雪, 莓果果昔/果昔, Sinh tố quả mọng]
  slots: [snack]
  serving: 1 glass
  picture: smoothie
  recipe: {strawberry: 70, blueberry: 30, banana: 60, yogurt: 70, milk: 60, honey: 7}

milkshake:
  names: [Milkshake/shake, ミルクシェイク/シェイク, 밀크셰이크/밀크쉐이크, 奶昔, 奶昔, Sữa lắc]
  serving: 1 glass
  picture: smoothie
  recipe: {ice-cream: 190, milk: 130, sugar: 12}

rice-peanut-milk:
  names: [Rice and peanut milk, ミージャン, 대만식 쌀 땅콩 음료, 米浆, 米漿, Sữa gạo đậu phộng]
  serving: 1 glass
  picture: misugaru
  recipe: {rice-raw: 16, peanut: 9, sugar: 20, water: 255}

horchata:
  names: [Horchata, オルチャータ, 오르차타, 欧洽塔, 歐洽塔, Sữa gạo quế]
  serving: 1 glass
  picture: misugaru
  recipe: {rice-flour: 14, milk: 100, sugar: 28, water: 200}

papaya-milk:
  names: [Papaya milk, パパイヤミルク, 파파야 우유, 木瓜牛奶, 木瓜牛奶/木瓜牛乳, Sữa đu đủ/sinh tố đu đủ]
  serving: 1 glass
  picture: sinh-to-xoai
  recipe: {papaya: 180, milk: 250, sugar: 18}
