defaults: {category: side, slots: []}

mandarin:
  names: [Mandarin/tangerine/clementine/satsuma, みかん/蜜柑, 귤/감귤, 橘子/桔子/砂糖橘, 橘子/椪柑, Quýt]
  slots: [snack]
  serving: 1 fruit
  recipe: {mandarin: 80}

orange:
  names: [Orange, オレンジ, 오렌지, 橙子/脐橙, 柳丁/柳橙/香吉士, Cam/quả cam]
  slots: [snack]
  serving: 1 fruit
  recipe: {orange: 140}

grapefruit:
  names: [Grapefruit, グレープフルーツ, 자몽, 西柚/葡萄柚, 葡萄柚, Bưởi chùm]
  serving: 1/2 fruit
  picture: citrus-fruit
  recipe: {grapefruit: 120}

pomelo:
  names: [Pomelo, 文旦/ぶんたん/ザボン, 포멜로, 柚子/蜜柚, 柚子/文旦, Bưởi]
  serving: 3 segment
  picture: citrus-fruit
  recipe: {pomelo: 150}

lemon:
  names: [Lemon/lime, レモン/ライム, 레몬/라임, 柠檬, 檸檬, Chanh]
  serving: 1/2 fruit
  picture: citrus-fruit
  recipe: {lemon: 45}

grapes:
  names: [Grapes/grape, ぶどう/葡萄/巨峰, 포도/거봉, 葡萄/提子, 葡萄/巨峰葡萄, Nho]
  slots: [snack]
  serving: 15 berry
  recipe: {grape: 120}

muscat-grapes:
  names: [Green grapes/muscat grapes, シャインマスカット/マスカット, 샤인머스캣/청포도, 阳光玫瑰/青提, 麝香葡萄/綠葡萄, Nho xanh/nho mẫu đơn]
  slots: [snack]
  serving: 10 berry
  recipe: {muscat: 120}

blueberries:
  names: [Blueberries/blueberry, ブルーベリー, 블루베리, 蓝莓, 藍莓, Việt quất]
  slots: [snack]
  serving: 1 small-dish
  recipe: {blueberry: 75}

raspberries:
  names: [Raspberries/raspberry, ラズベリー, 라즈베리/산딸기, 树莓/覆盆子, 覆盆莓, Mâm xôi/phúc bồn tử]
  serving: 1 small-dish
  picture: blueberries
  recipe: {raspberry: 65}

mixed-berries:
  names: [Mixed berries/berries, ミックスベリー, 믹스 베리, 混合莓果, 綜合莓果, Quả mọng hỗn hợp]
  serving: 1 measuring-cup
  picture: blueberries
  recipe: {blueberry: 50, raspberry: 35, strawberry: 55}

cherries:
  names: [Cherries/cherry, さくらんぼ/チェリー, 체리, 樱桃/车厘子, 櫻桃, Anh đào/cherry]
  slots: [snack]
  serving: 10 berry
  recipe: {cherry: 75}

peach:
  names: [Peach/peaches/nectarine, 桃/もも/ピーチ, 복숭아/천도복숭아, 桃子/水蜜桃, 水蜜桃/桃子, Đào/quả đào]
  slots: [snack]
  serving: 1 fruit
  recipe: {peach: 180}

plum:
  names: [Plum/plums, すもも/プラム, 자두, 李子, 李子, Mận/mận hậu]
  serving: 1 fruit
  picture: peach
  recipe: {plum: 60}

canned-peaches:
  names: [Canned peaches, 桃缶/ももかん, 황도 통조림/황도, 黄桃罐头, 水蜜桃罐頭, Đào ngâm]
  serving: 2 wedge
  picture: peach
  recipe: {peach-canned: 110}

asian-pear:
  names: [Asian pear/nashi, 梨/和梨/わなし, 배, 梨/雪梨, 水梨/梨子, Lê/quả lê]
  slots: [snack]
  serving: 1/2 fruit
  recipe: {pear: 150}

western-pear:
  names: [Pear/pears, 洋梨/ようなし/ラフランス, 서양배, 西洋梨/啤梨, 西洋梨, Lê tây]
  serving: 1 fruit
  picture: asian-pear
  recipe: {western-pear: 170}

persimmon:
  names: [Persimmon, 柿/かき, 감/단감/홍시, 柿子, 柿子/甜柿, Quả hồng/hồng giòn]
  slots: [snack]
  serving: 1 fruit
  recipe: {persimmon: 160}

kiwi:
  names: [Kiwi/kiwifruit, キウイ/キウイフルーツ, 키위/참다래, 猕猴桃/奇异果, 奇異果, Kiwi]
  slots: [snack]
  serving: 1 fruit
  recipe: {kiwi: 85}

melon:
  names: [Melon/cantaloupe/honeydew, メロン, 멜론/메론, 哈密瓜/蜜瓜, 哈密瓜, Dưa lưới]
  slots: [snack]
  serving: 1 wedge
  recipe: {melon: 130}

korean-melon:
  names: [Korean melon/chamoe, まくわうり/チャメ, 참외, 香瓜/甜瓜, 香瓜/美濃瓜, Dưa lê]
  serving: 1 fruit
  picture: melon
  recipe: {korean-melon: 200}

watermelon:
  names: [Watermelon, すいか/西瓜, 수박, 西瓜, 西瓜, Dưa hấu]
  slots: [snack]
  serving: 2 wedge
  recipe: {watermelon: 240}

cut-fruit:
  names: [Cut fruit/fruit/fruit cup/fruit salad, カットフルーツ/果物/くだもの/フルーツ, 컵과일/과일, 水果拼盘/水果/果切, 水果盤/水果, Trái cây cắt sẵn/trái cây/hoa quả]
  slots: [snack]
  serving: 1 bowl
  recipe: {pineapple: 40, melon: 40, kiwi: 30, strawberry: 30, blueberry: 15}

fig:
  names: [Fig/figs, いちじく/無花果, 무화과, 无花果, 無花果, Sung ngọt]
  serving: 1 fruit
  picture: cut-fruit
  recipe: {fig: 65}

pomegranate:
  names: [Pomegranate, ざくろ, 석류, 石榴, 紅石榴, Lựu]
  serving: 1/2 fruit
  picture: cut-fruit
  recipe: {pomegranate: 80}

applesauce:
  names: [Applesauce, アップルソース, 사과 퓌레, 苹果泥, 蘋果泥, Táo nghiền]
  serving: 1 tub
  picture: apple
  recipe: {apple: 108, sugar: 4}

blackberries:
  names: [Blackberries/mulberries, ブラックベリー, 블랙베리/오디/복분자, 黑莓/桑葚, 黑莓/桑椹, Mâm xôi đen/dâu tằm]
  serving: 1 handful
  picture: blueberries
  recipe: {raspberry: 70}
