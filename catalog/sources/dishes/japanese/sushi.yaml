chirashi-sushi:
  names: [Chirashi sushi/chirashi/scattered sushi, ちらし寿司/ちらしずし/海鮮ちらし/ばらちらし, 지라시 초밥/지라시즈시, 散寿司, 散壽司, Sushi trộn chirashi/chirashi]
  category: meal
  slots: [lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 210, sushi-vinegar: 22, egg-rolled: 30, shrimp-boiled: 20, tuna: 20, salmon-sashimi: 20, salmon-roe: 8, cucumber: 15, soy-sauce: 6}

salmon-nigiri:
  names: [Salmon nigiri/salmon sushi, サーモンの握り/さーもんのにぎり/サーモン寿司, 연어 초밥, 三文鱼寿司/三文鱼握寿司, 鮭魚握壽司/鮭魚壽司, Sushi cá hồi]
  category: side
  slots: [lunch, dinner]
  serving: 2 sushi
  recipe: {rice: 38, sushi-vinegar: 4, salmon-sashimi: 24, soy-sauce: 2}

tuna-nigiri:
  names: [Tuna nigiri/tuna sushi/maguro nigiri, まぐろの握り/まぐろのにぎり/まぐろ寿司, 참치 초밥, 金枪鱼寿司/金枪鱼握寿司, 鮪魚握壽司/鮪魚壽司, Sushi cá ngừ]
  category: side
  slots: [lunch, dinner]
  serving: 2 sushi
  recipe: {rice: 38, sushi-vinegar: 4, tuna: 24, soy-sauce: 2}

inari-sushi:
  names: [Inari sushi/inari/tofu pouch sushi, いなり寿司/いなりずし/おいなりさん/稲荷寿司/いなり, 이나리 초밥/유부초밥, 稻荷寿司/豆皮寿司, 豆皮壽司/稻荷壽司, Sushi đậu phụ inari]
  category: meal
  slots: [breakfast, lunch]
  serving: 3 piece
  recipe: {rice: 120, sushi-vinegar: 12, tofu-pouch-seasoned: 51, sesame: 2, sushi-ginger: 5}

futomaki:
  names: [Futomaki/thick sushi roll/maki/sushi roll, 太巻き/ふとまき/巻き寿司/まきずし/恵方巻/のり巻き, 후토마키, 太卷寿司/寿司卷, 太捲壽司/太卷壽司/花壽司/壽司捲, Sushi cuộn futomaki/sushi cuộn]
  category: meal
  slots: [lunch, dinner]
  serving: 6 wedge
  recipe: {rice: 190, sushi-vinegar: 20, egg-rolled: 30, cucumber: 20, crab-stick: 15, shiitake: 15, soy-sauce: 5, sugar: 4, nori: 3}

tekkamaki:
  names: [Tuna roll/tekkamaki/tekka maki, 鉄火巻き/てっかまき/鉄火巻, 참치 마키/데카마키, 金枪鱼细卷/铁火卷, 鮪魚細捲/鐵火捲, Sushi cuộn cá ngừ]
  category: side
  slots: [lunch, dinner]
  serving: 6 wedge
  recipe: {rice: 80, sushi-vinegar: 8, tuna: 28, nori: 1.5, soy-sauce: 3}

kappamaki:
  names: [Cucumber roll/kappamaki/kappa maki, かっぱ巻き/かっぱまき/きゅうり巻き, 오이 마키/갓파마키, 黄瓜细卷/河童卷, 小黃瓜細捲/河童捲, Sushi cuộn dưa chuột/sushi cuộn dưa leo]
  category: side
  slots: [lunch, dinner]
  serving: 6 wedge
  recipe: {rice: 80, sushi-vinegar: 8, cucumber: 22, nori: 1.5, soy-sauce: 3}

natto-roll:
  names: [Natto roll/natto maki, 納豆巻き/なっとうまき/納豆巻, 낫토 마키, 纳豆细卷/纳豆卷, 納豆細捲/納豆捲, Sushi cuộn natto]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 long-roll
  recipe: {rice: 85, sushi-vinegar: 8, natto: 22, nori: 1.5, soy-sauce: 3}
