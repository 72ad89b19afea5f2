banh-cuon:
  names: [Banh cuon/steamed rice rolls, バインクオン/ベトナム風蒸し春巻き, 반꾸온, 越南粉卷/越南肠粉, 越式粉捲, Bánh cuốn/bánh cuốn chả/bánh cuốn nóng/bánh ướt]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 plate
  recipe: {rice-flour: 45, tapioca-starch: 10, water: 125, ground-pork: 30, wood-ear: 12, pork-roll: 30, onion: 12, oil: 8, nuoc-cham: 55}

xoi-xeo:
  names: [Xoi xeo/mung bean sticky rice, ソイセオ/緑豆おこわ, 쏘이쎄오/녹두 찹쌀밥, 越南绿豆糯米饭, 越式綠豆糯米飯, Xôi xéo/xôi đỗ xanh/xôi đậu xanh/xôi vò]
  category: meal
  slots: [breakfast]
  serving: 1 serving
  recipe: {sticky-rice: 170, mung-bean: 50, onion: 15, lard: 9, salt: 0.8}

xoi-man:
  names: [Savory Vietnamese sticky rice/xoi man, ソイマン/ベトナム風五目おこわ, 쏘이만, 越南咸糯米饭, 越式鹹糯米飯, Xôi mặn/xôi thập cẩm/xôi thịt/xôi lạp xưởng]
  category: meal
  slots: [breakfast, lunch]
  serving: 1 box
  recipe: {sticky-rice: 170, salami: 18, pork-roll: 25, pork-lean: 15, quail-egg: 12, scallion: 5, oil: 4, soy-sauce: 5}

xoi-gac:
  names: [Red gac sticky rice/xoi gac, ソイガック, 쏘이걱, 木鳖果糯米饭, 木鱉果糯米飯, Xôi gấc]
  category: meal
  slots: [breakfast]
  serving: 1 plate
  recipe: {sticky-rice: 180, sugar: 12, coconut-milk: 12, oil: 3, salt: 0.5}

chao-ga:
  names: [Vietnamese chicken congee/chao ga, チャオガー/ベトナム風鶏がゆ, 짜오가/베트남 닭죽, 越式鸡肉粥, 越式雞肉粥, Cháo gà]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 450
  recipe: {rice-raw: 48, chicken: 75, chicken-stock: 350, scallion: 6, ginger: 3, oil: 2, fish-sauce: 9}

chao-suon:
  names: [Pork rib congee/chao suon, チャオスオン/スペアリブがゆ, 짜오스언/돼지갈비죽, 越式排骨粥, 越式排骨粥, Cháo sườn/cháo sườn quẩy]
  category: meal
  slots: [breakfast, dinner]
  serving: 1 bowl
  servedGrams: 410
  recipe: {rice-flour: 42, pork-rib: 42, chinese-stock: 320, flour: 10, oil: 4, scallion: 3, fish-sauce: 8}

chao-thit-bam:
  names: [Minced pork congee/chao thit bam, 豚ひき肉のおかゆ/ひきにくのおかゆ, 다진 돼지고기 죽, 肉末粥, 絞肉粥/肉末粥, Cháo thịt băm/cháo thịt bằm/cháo thịt]
  category: meal
  slots: [breakfast, dinner]
  serving: 1 bowl
  servedGrams: 430
  picture: chao-suon
  recipe: {rice-raw: 48, ground-pork: 55, chinese-stock: 350, scallion: 6, oil: 2, fish-sauce: 8}

chao-long:
  names: [Pork offal congee/chao long, チャオロン/もつがゆ, 짜오롱/내장죽, 越式猪杂粥, 越式豬雜粥, Cháo lòng]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 470
  picture: chao-suon
  recipe: {rice-raw: 48, pork-offal: 45, pork-liver: 25, pork-stomach: 25, chinese-stock: 350, flour: 8, oil: 4, scallion: 6, fish-sauce: 9}

banh-gio:
  names: [Banh gio/pyramid rice dumpling, バインゾー, 반저, 越南肉馅米糕, 越式肉餡米粿, Bánh giò]
  category: meal
  slots: [breakfast, snack]
  serving: 1 piece
  recipe: {rice-flour: 40, tapioca-starch: 8, chinese-stock: 125, ground-pork: 42, wood-ear: 10, onion: 8, oil: 6, fish-sauce: 6}

banh-chung:
  names: [Banh chung/banh tet/Tet sticky rice cake, バインチュン/ベトナムちまき, 반쯩, 越南方粽, 越南方粽, Bánh chưng/bánh tét]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 wedge
  recipe: {sticky-rice: 130, mung-bean: 35, pork-belly: 22, salt: 1.2}

xoi-bap:
  names: [Corn sticky rice/xoi bap, とうもろこしおこわ/ソイバップ, 옥수수 찹쌀밥, 越南玉米糯米饭, 越式玉米糯米飯, Xôi ngô/xôi bắp]
  category: meal
  slots: [breakfast]
  serving: 1 serving
  recipe: {sticky-rice: 125, corn: 60, mung-bean: 30, onion: 10, oil: 6, sugar: 5, salt: 0.6}

chao-vit:
  names: [Duck congee/chao vit, あひるのおかゆ/チャオヴィット, 오리죽, 鸭肉粥, 鴨肉粥, Cháo vịt]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  servedGrams: 460
  picture: chao-ga
  recipe: {rice-raw: 48, duck: 80, chicken-stock: 350, scallion: 6, ginger: 4, fish-sauce: 9}
