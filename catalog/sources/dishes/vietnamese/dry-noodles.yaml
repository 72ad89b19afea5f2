bun-thit-nuong:
  names: [Grilled pork vermicelli bowl/bun thit nuong/vermicelli bowl, ブンティットヌン, 분팃느엉, 越南烤肉拌米线, 越式烤肉涼拌米線, Bún thịt nướng/bún thịt nướng chả giò/bún nem nướng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 420
  includes: {nem-ran: 0.25}
  recipe: {rice-vermicelli: 180, pork-shoulder: 70, leaf-lettuce: 25, cucumber: 25, carrot: 20, peanut: 6, scallion: 4, oil: 2, sugar: 3, nuoc-cham: 50}

bun-bo-nam-bo:
  names: [Lemongrass beef vermicelli/bun bo Nam Bo, ブンボーナムボー, 분보남보, 越南牛肉拌米线, 越式牛肉乾拌米線, Bún bò Nam Bộ/bún bò xào/bún trộn]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 430
  recipe: {rice-vermicelli: 200, beef-round: 85, bean-sprouts: 35, leaf-lettuce: 30, carrot: 15, peanut: 10, lemongrass: 3, oil: 7, nuoc-cham: 60}

bun-dau-mam-tom:
  names: [Bun dau/fried tofu with vermicelli/bun dau mam tom, ブンダウマムトム/ブンダウ, 분더우맘똠/분더우, 越南虾酱炸豆腐米线, 越式蝦醬炸豆腐米線, Bún đậu mắm tôm/bún đậu]
  category: meal
  slots: [lunch, dinner]
  serving: 1 serving
  servedGrams: 430
  recipe: {rice-vermicelli: 200, tofu: 150, oil: 14, pork-leg: 50, cucumber: 35, shiso: 4, shrimp-paste: 15, sugar: 5, lime-juice: 5}

mi-quang:
  names: [Mi Quang/turmeric noodles, ミークアン, 미꽝, 越南广南面, 越式廣南麵, Mì Quảng/mỳ Quảng/mì Quảng tôm thịt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-noodles: 190, pork-belly: 30, shrimp: 45, quail-egg: 15, peanut: 8, rice-paper: 8, leaf-lettuce: 35, chinese-stock: 120, oil: 5, fish-sauce: 10}

mi-xao-bo:
  names: [Vietnamese beef fried noodles/mi xao bo, ミーサオボー/ベトナム風牛肉焼きそば, 미싸오보/베트남 소고기 볶음면, 越式牛肉炒面, 越式牛肉炒麵, Mì xào bò/mì xào/mỳ xào]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  servedGrams: 350
  recipe: {instant-noodles-unseasoned-dry: 70, water: 100, beef-round: 70, mustard-greens: 80, carrot: 15, onion: 20, oil: 8, oyster-sauce: 10, soy-sauce: 5}

pho-xao:
  names: [Stir-fried pho with beef/pho xao, フォーサオ/焼きフォー, 볶음 쌀국수/퍼싸오, 越式牛肉炒河粉, 越式牛肉炒河粉, Phở xào bò/phở xào/hủ tiếu xào]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  servedGrams: 370
  recipe: {rice-noodles: 210, beef-round: 75, bok-choy: 70, onion: 25, oil: 17, oyster-sauce: 10, soy-sauce: 8}

nui-xao-bo:
  names: [Stir-fried macaroni with beef/nui xao bo, 牛肉のマカロニ炒め/ヌイサオボー, 소고기 마카로니 볶음, 越式牛肉炒通心粉, 越式牛肉炒通心粉, Nui xào bò/nui xào]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 plate
  servedGrams: 320
  recipe: {pasta: 180, beef-round: 70, onion: 20, tomato: 30, leaf-lettuce: 15, oil: 12, ketchup: 10, soy-sauce: 4}

pho-cuon:
  names: [Pho rolls/pho cuon, フォークオン, 퍼꾸온, 越南牛肉河粉卷, 越式牛肉河粉捲, Phở cuốn]
  category: meal
  slots: [lunch, dinner]
  serving: 5 roll
  servedGrams: 330
  recipe: {rice-noodles: 175, beef-round: 80, leaf-lettuce: 40, cilantro: 5, garlic: 3, oil: 6, nuoc-cham: 45}
