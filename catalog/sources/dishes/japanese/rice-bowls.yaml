katsudon:
  names: [Katsudon/pork cutlet bowl, カツ丼/かつどん, 가츠동/돈가스 덮밥/카츠동, 炸猪排盖饭/猪排饭/胜丼, 豬排丼/豬排蓋飯/勝丼, Cơm thịt heo chiên xù katsudon/katsudon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 230, pork-loin-cutlet: 95, egg: 50, onion: 40, dashi: 45, soy-sauce: 16, mirin: 12, sugar: 3, mitsuba: 2}

tempura-bowl:
  names: [Tempura rice bowl/tendon/ten don, 天丼/てんどん/海老天丼, 텐동/튀김 덮밥, 天妇罗盖饭/天丼, 天丼/天婦羅蓋飯, Cơm tempura/tendon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 230, shrimp: 40, pumpkin: 25, eggplant: 20, shishito: 8, tempura-flour: 24, water: 12, oil: 20, soy-sauce: 15, mirin: 14, sugar: 4}

kaisendon:
  names: [Kaisendon/seafood rice bowl/sashimi bowl, 海鮮丼/かいせんどん/刺身丼, 카이센동/해산물 덮밥, 海鲜盖饭/海鲜丼/刺身饭, 海鮮丼/生魚片丼/生魚片蓋飯, Cơm hải sản kaisendon/cơm sashimi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 220, sushi-vinegar: 18, tuna: 35, salmon-sashimi: 35, scallop: 20, sweet-shrimp: 15, salmon-roe: 12, shiso: 1, soy-sauce: 10, wasabi: 2}

tuna-bowl:
  names: [Tuna sashimi bowl/tekkadon/maguro don, まぐろ丼/まぐろどん/鉄火丼/てっかどん/漬け丼, 참치회 덮밥/마구로동/텟카동, 金枪鱼盖饭/铁火丼, 鮪魚丼/鐵火丼, Cơm cá ngừ sống/tekkadon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 220, sushi-vinegar: 18, tuna: 90, soy-sauce: 12, mirin: 4, nori: 1, shiso: 1, wasabi: 2}

negitoro-bowl:
  names: [Negitoro bowl/minced tuna bowl/negitoro don, ネギトロ丼/ねぎとろどん/ネギトロ, 네기토로동/다진 참치 덮밥, 葱花金枪鱼泥盖饭, 蔥花鮪魚丼/蔥鮪丼, Cơm cá ngừ băm/negitoro]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 220, sushi-vinegar: 18, tuna: 55, tuna-fatty: 30, egg-yolk: 17, scallion: 6, nori: 1, soy-sauce: 10, wasabi: 2}

salmon-sashimi-bowl:
  names: [Salmon sashimi bowl/salmon don/salmon ikura don, サーモン丼/さーもんどん/サーモンいくら丼, 연어 덮밥/사케동, 三文鱼盖饭/三文鱼丼, 鮭魚丼/鮭魚親子丼, Cơm cá hồi sống]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 210, sushi-vinegar: 17, salmon-sashimi: 80, salmon-roe: 15, shiso: 1, soy-sauce: 10, wasabi: 2}

unadon:
  names: [Grilled eel on rice/unadon/unagi/unaju/eel bowl, うな丼/うなどん/うな重/うなじゅう/鰻丼/うなぎ, 장어 덮밥/우나기동/우나동, 鳗鱼饭/鳗鱼盖饭, 鰻魚飯/鰻魚丼, Cơm lươn Nhật/cơm lươn]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 230, eel-kabayaki: 100, soy-sauce: 9, mirin: 9, sugar: 3}

butadon:
  names: [Butadon/pork rice bowl, 豚丼/ぶたどん/豚バラ丼, 부타동/일본식 돼지고기 덮밥, 日式猪肉盖饭/豚丼, 豬肉丼/豚丼/燒肉丼, Cơm thịt heo butadon/butadon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 360
  recipe: {rice: 230, pork-shoulder: 100, leek: 15, soy-sauce: 16, mirin: 14, sugar: 5, oil: 3}

soboro-bowl:
  names: [Chicken soboro bowl/soboro don/three-color bowl, そぼろ丼/そぼろどん/三色丼/鶏そぼろ丼/そぼろご飯, 소보로 덮밥/소보로동, 鸡肉松三色饭/三色盖饭, 雞肉燥三色丼/三色丼, Cơm gà băm soboro]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  servedGrams: 330
  recipe: {rice: 190, ground-chicken: 65, egg: 50, snow-pea: 20, soy-sauce: 11, mirin: 7, sugar: 6, ginger: 3, oil: 2}

chukadon:
  names: [Chukadon/chop suey rice bowl, 中華丼/ちゅうかどん/中華飯/五目あんかけご飯, 중화 덮밥/츄카동, 什锦烩饭/中华盖饭/盖浇饭, 什錦燴飯/中華丼, Cơm sốt thập cẩm chukadon]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 220, pork-belly: 25, shrimp: 25, napa-cabbage: 70, carrot: 15, bamboo-shoot: 15, wood-ear: 10, quail-egg: 10, chinese-stock: 80, soy-sauce: 10, salt: 1, starch: 6, oil: 7}

tenshinhan:
  names: [Tenshinhan/crab omelette on rice, 天津飯/てんしんはん/天津丼/かに玉丼, 텐신항/게살 달걀 덮밥, 天津饭/蟹肉蛋盖饭, 天津飯/蟹肉蛋燴飯, Cơm trứng cua tenshinhan]
  category: meal
  slots: [lunch, dinner]
  serving: 1 plate
  recipe: {rice: 220, egg: 100, crab-stick: 25, leek: 12, green-pea: 5, chinese-stock: 90, soy-sauce: 12, vinegar: 6, sugar: 5, starch: 5, oil: 12}
