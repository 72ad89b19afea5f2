# Dish ids and their reference foods, paired by name before any figure was compared.
# A pair is not removed or changed because of its result.

# name_ko in the Korean MFDS dish table
mfds:
  kkakdugi: 깍두기
  stir-fried-kimchi: 김치볶음
  fresh-kimchi: 겉절이_배추
  spinach-namul: 시금치나물
  bean-sprout-namul: 콩나물무침
  spicy-cucumber-salad: 오이생채
  gyeranjjim: 달걀찜_채소
  gyeranmari: 달걀말이_채소
  stir-fried-anchovies: 멸치볶음
  braised-tofu: 두부조림
  jangjorim: 장조림_소고기_메추리알
  stir-fried-fish-cake: 어묵볶음
  bibimbap: 비빔밥
  kimchi-stew: 김치찌개_돼지고기
  bulgogi: 소불고기
  gimbap: 김밥
  tteokbokki: 떡볶이
  seaweed-soup: 미역국_소고기
  kimchi: 배추김치
  samgyeopsal: 삼겹살구이
  spicy-pork: 돼지고기볶음(제육볶음)
  dakgalbi: 닭볶음(닭갈비)
  grilled-galbi: 갈비구이_소고기_양념
  pork-galbi: 돼지갈비구이_간장
  galbijjim: 갈비찜_소고기
  jjimdak: 닭찜_안동찜닭
  dakbokkeumtang: 닭볶음탕
  jokbal: 족발
  spicy-squid: 오징어볶음
  spicy-octopus: 낙지볶음
  spicy-braised-mackerel: 고등어조림
  korean-fried-chicken: 닭튀김
  yangnyeom-chicken: 닭튀김_양념
  godeungeo-gui: 고등어구이_석쇠
  grilled-gopchang: 곱창구이_소고기
  ramyeon: 라면
  cheese-ramyeon: 라면_치즈
  jjajangmyeon: 자장면
  instant-jjajang: 라면_짜장라면
  jjamppong: 짬뽕
  mul-naengmyeon: 냉면_물냉면
  bibim-naengmyeon: 냉면_비빔냉면
  bibim-guksu: 국수_비빔국수
  jjolmyeon: 쫄면
  makguksu: 국수_막국수
  kalguksu: 칼국수
  janchi-guksu: 국수_잔치국수
  kongguksu: 콩국수
  japchae: 잡채
  cup-ramyeon: 라면_용기면
  dolsot-bibimbap: 비빔밥_돌솥
  tuna-gimbap: 김밥_참치
  cheese-gimbap: 김밥_치즈
  beef-gimbap: 김밥_소고기
  kimchi-fried-rice: 볶음밥_김치
  hoe-deopbap: 회덮밥
  abalone-porridge: 전복죽
  vegetable-porridge: 채소죽
  beef-porridge: 소고기버섯죽
  dakjuk: 닭죽
  pumpkin-porridge: 호박죽
  nurungji: 누룽지_뜨거운물첨가
  seolleongtang: 설렁탕
  gomtang: 곰탕
  galbitang: 갈비탕
  samgyetang: 삼계탕
  yukgaejang: 육개장
  sundae-gukbap: 국밥_순대국밥
  pork-gukbap: 국밥_돼지고기
  bean-sprout-soup: 콩나물국
  bean-sprout-gukbap: 국밥_콩나물
  dried-pollock-soup: 북어국
  beef-radish-soup: 무국_소고기
  doenjang-soup: 된장국_배추
  tteokguk: 떡국
  mandu-soup: 만두국
  doenjang-stew: 된장찌개
  cheonggukjang: 청국장찌개
  tuna-kimchi-stew: 김치찌개_참치
  army-stew: 부대찌개
  gamjatang: 감자탕
  cheese-tteokbokki: 떡볶이_치즈
  rabokki: 라볶이
  steamed-mandu: 만두_고기만두
  kimchi-mandu: 만두_김치만두
  korean-blood-sausage: 순대
  korean-corn-dog: 핫도그_모짜렐라
  seafood-pajeon: 파전_해물
  chive-jeon: 부추전
  kimchi-jeon: 김치전
  hotteok: 호떡_견과류
  patbingsu: 빙수_팥_우유얼음
  songpyeon: 송편_깨
  honey-rice-cakes: 꿀떡
  yakgwa: 약과
  sikhye: 식혜
  tonkatsu: 돈가스_돼지등심
  hire-katsu: 돈가스_돼지안심
  chicken-katsu: 치킨가스
  gyoza: 만두_군만두
  hamburg-steak: 함박스테이크
  teriyaki-chicken: 치킨데리야끼
  yakitori: 꼬치구이_닭고기_대파
  shoyu-ramen: 라멘_소유라멘
  miso-ramen: 라멘_미소라멘
  shio-ramen: 라멘_시오라멘
  tonkotsu-ramen: 라멘_돈코츠라멘
  tuna-mayo-onigiri: 삼각김밥_참치마요네즈
  unadon: 덮밥_장어
  curry-rice: 카레라이스
  hayashi-rice: 하이라이스
  omurice: 오므라이스
  nigiri-sushi: 초밥_모듬
  salmon-nigiri: 초밥_연어
  inari-sushi: 초밥_유부초밥
  miso-soup: 미소된장국
  kake-udon: 우동_일식
  yaki-udon: 우동볶음
  kake-soba: 메밀국수_온면
  daifuku: 찹쌀떡_팥
  japanese-potato-salad: 샐러드_감자
  mapo-tofu: 마파두부
  fried-rice: 볶음밥_계란
  shrimp-fried-rice: 볶음밥_새우
  boiled-dumplings: 만두_물만두
  malatang: 마라탕
  dongpo-pork: 동파육
  brown-sugar-boba-milk: 밀크티_흑당
  bun-cha: 분짜
  fresh-spring-rolls: 월남쌈
  carbonara: 스파게티_까르보나라소스
  spaghetti-and-meatballs: 스파게티_미트볼
  aglio-e-olio: 스파게티_오일소스
  corn-soup: 스프_옥수수
  strawberry-shortcake: 케이크_생크림케이크

# food_code in the US FNDDS table
fndds:
  scrambled-eggs: 32130020 # Egg omelet or scrambled egg, made with butter
  cheese-omelette: 32130120 # Egg omelet or scrambled egg, with cheese, made with butter
  ham-omelette: 32130320 # Egg omelet or scrambled egg, with cheese and meat, made with butter
  eggs-benedict: 32101500 # Egg, Benedict
  french-toast: 55301000 # French toast, plain
  waffles: 55201000 # Waffle, plain
  pancakes: 55101000 # Pancakes, plain
  breakfast-burrito: 34003100 # Egg burrito
  bacon-egg-muffin: 34001320 # Egg sandwich on English muffin, with bacon
  yogurt-parfait: 11446000 # Yogurt parfait, with fruit
  hash-browns: 71404000 # Potato, hash brown, NFS
  oatmeal: 56202960 # Oatmeal, NFS
  hamburger: 27510521 # Hamburger, NFS
  cheeseburger: 27510155 # Cheeseburger, NFS
  double-cheeseburger: 27510254 # Double cheeseburger, on white bun, 2 small patties
  veggie-burger: 41901010 # Veggie burger, on bun
  pepperoni-pizza: 58106540 # Pizza with pepperoni, from restaurant or fast food, NS as to type of crust
  sausage-pizza: 58106610 # Pizza with meat other than pepperoni, from restaurant or fast food, NS as to type of crust
  vegetable-pizza: 58106325 # Pizza, cheese, with vegetables, from restaurant or fast food, medium crust
  tomato-pasta: 58146222 # Pasta with tomato-based sauce, home recipe
  spaghetti-bolognese: 58146322 # Pasta with tomato-based sauce and meat, home recipe
  chicken-alfredo: 58146422 # Pasta with cream sauce and poultry, home recipe
  lasagna: 58130011 # Lasagna with meat
  mac-and-cheese: 58145110 # Macaroni or noodles with cheese
  ravioli: 58131520 # Ravioli, cheese-filled, with tomato sauce
  chicken-parmesan: 27146300 # Chicken or turkey parmigiana
  garlic-bread: 51121015 # Garlic bread, NFS
  barbecue-ribs: 22701000 # Pork, ribs
  beef-stew: 27311410 # Stew, beef
  chicken-nuggets: 24198729 # Chicken nuggets, NFS
  chicken-tenders: 24198739 # Chicken tenders or strips, NFS
  southern-fried-chicken: 24157330 # Chicken thigh, fried, coated, skin / coating eaten, from restaurant
  beef-tacos: 58102010 # Taco, corn tortilla, beef, cheese
  chicken-tacos: 58102050 # Taco, corn tortilla, chicken, cheese
  pork-tacos: 58102030 # Taco, corn tortilla, pork, cheese
  fish-tacos: 58102210 # Taco, fish
  burrito: 58102320 # Burrito, beef, with rice, cheese
  chicken-burrito: 58102510 # Burrito, chicken, cheese
  bean-burrito: 58102610 # Burrito, with beans, cheese
  burrito-bowl: 58102700 # Burrito bowl, NFS
  quesadilla: 58104740 # Quesadilla, chicken
  cheese-quesadilla: 58104710 # Quesadilla, cheese only
  nachos: 58104105 # Nachos, NFS
  enchiladas: 58102800 # Enchilada, NFS
  chicken-fajitas: 58105000 # Fajita, chicken
  coleslaw: 75141000 # Coleslaw
  fried-chicken-sandwich: 27540175 # Chicken fillet sandwich, fried, on white bun
  fish-sandwich: 27550300 # Fish sandwich, NFS
  pulled-pork-sandwich: 27520510 # Barbecue pork sandwich, on white bun
  hot-dog: 27564000 # Hot dog sandwich, NFS, on white bun
  philly-cheesesteak: 27514030 # Cheese steak sandwich or sub on white
  turkey-sandwich: 27540010 # Turkey sandwich on white
  turkey-sub: 27540050 # Turkey sandwich or sub, restaurant
  ham-sandwich: 27520220 # Ham sandwich on white, with cheese
  blt-sandwich: 27520610 # Bacon, lettuce, tomato sandwich on white
  club-sandwich: 27540123 # Club sandwich on white
  grilled-cheese: 14640100 # Grilled cheese sandwich, NFS
  peanut-butter-jelly-sandwich: 42302010 # Peanut butter and jelly sandwich, NFS
  tuna-sandwich: 27550720 # Tuna salad sandwich on white
  chicken-salad-sandwich: 27540120 # Chicken salad sandwich on white
  egg-sando: 32203010 # Egg salad sandwich on white
  gyro: 27516010 # Gyro sandwich
  french-fries: 71400990 # Potato, french fries, NFS
  mashed-potatoes: 71501000 # Potato, mashed, NFS
  chicken-noodle-soup: 58403040 # Soup, chicken noodle
  tomato-soup: 74601000 # Soup, tomato
  minestrone: 75651000 # Soup, minestrone
  wonton-soup: 58408010 # Soup, wonton
  egg-drop-soup: 32300100 # Soup, egg drop
  hot-and-sour-soup: 28340750 # Soup, hot and sour
  beef-pho: 28310330 # Soup, pho, with meat
  chili-con-carne: 27111400 # Chili, NFS
  croissant: 51166000 # Croissant
  chocolate-croissant: 51166200 # Croissant, chocolate
  blueberry-muffin: 52302010 # Muffin, fruit
  doughnut: 53520000 # Doughnut, NFS
  chocolate-chip-cookies: 53206000 # Cookie, chocolate chip
  brownie: 53204010 # Cookie, brownie, without icing
  cheesecake: 53104500 # Cheesecake, plain
  chocolate-cake: 53105270 # Cake or cupcake, chocolate with chocolate icing, bakery
  apple-pie: 53301000 # Pie, apple
  cinnamon-roll: 51160110 # Roll, sweet, cinnamon bun, frosted
  tiramisu: 13252600 # Tiramisu
  banana-bread: 52405010 # Bread, fruit
  custard-pudding: 13210350 # Flan
  cream-puff: 53420100 # Cream puff, eclair, custard or cream filled, not iced
  chicken-biryani: 27243100 # Biryani with chicken
  dal: 41305050 # Dal
  palak-paneer: 72125310 # Palak Paneer
  samosa: 58124500 # Samosa
  naan: 51108100 # Bread, naan
  pad-thai: 58137210 # Pad Thai, NFS
  yangzhou-fried-rice: 58150310 # Rice, fried, NFS
  chow-mein: 58136110 # Lo mein, NFS
  kung-pao-chicken: 27445220 # Kung pao chicken
  sweet-and-sour-pork: 27120060 # Sweet and sour pork
  chinese-spring-rolls: 58110130 # Egg roll, with beef and/or pork
  guotie: 58111110 # Wonton, dumpling or pot sticker, fried
  siu-mai: 58112510 # Wonton, dumpling or pot sticker, steamed
  pork-bun: 58123110 # Bao bun
  chao-ga: 58157300 # Congee, with meat, poultry, and/or seafood
  century-egg-congee: 58157300 # Congee, with meat, poultry, and/or seafood
  tekkamaki: 58151220 # Sushi roll tuna
  tuna-nigiri: 58151440 # Sushi, topped with tuna
  peking-duck: 24302010 # Duck, Peking
  bubble-tea: 92306910 # Tea, bubble
  shrimp-broccoli-stir-fry: 27450410 # Shrimp and vegetables including carrots, broccoli, and/or dark-green leafy; no potatoes, soy-based sauce
  dry-fried-green-beans: 75403200 # Green beans, cooked, Szechuan-style
  beef-chow-fun: 58135110 # Chow fun noodles with meat and vegetables
  pepper-pork: 27420510 # Pork and vegetables excluding carrots, broccoli, and dark- green leafy; no potatoes, soy-based sauce
