defaults: {category: drink, slots: []}

canned-beer:
  names: [Canned beer/can of beer, 缶ビール/かんびーる, 캔맥주, 罐装啤酒, 罐裝啤酒, Bia lon]
  serving: 1 can
  picture: beer
  recipe: {beer: 353}

light-beer:
  names: [Light beer/Bud Light/Miller Lite/Coors Light/Michelob Ultra, ライトビール/糖質オフビール, 라이트 맥주, 淡啤酒, 淡啤酒, Bia hơi/bia nhẹ]
  serving: 1 glass
  picture: beer
  recipe: {beer: 265, water: 88}

craft-beer:
  names: [Craft beer/IPA/stout/ale/Guinness, クラフトビール/黒ビール, 수제 맥주/흑맥주, 精酿啤酒/黑啤, 精釀啤酒/黑啤酒, Bia thủ công/bia đen]
  serving: 1 glass
  picture: beer
  recipe: {stout: 355}

low-malt-beer:
  names: [Low-malt beer/happoshu, 発泡酒/はっぽうしゅ/第三のビール, 발포주, 发泡酒, 發泡酒, Bia ít mạch nha]
  serving: 1 can
  picture: beer
  recipe: {low-malt-beer: 353}

alcohol-free-beer:
  names: [Non-alcoholic beer/alcohol-free beer, ノンアルコールビール/ノンアル, 무알코올 맥주/논알콜 맥주, 无醇啤酒, 無酒精啤酒, Bia không cồn]
  serving: 1 can
  picture: beer
  recipe: {alcohol-free-beer: 352}

white-wine:
  names: [White wine/chardonnay/pinot grigio/sauvignon blanc/riesling, 白ワイン/しろわいん, 화이트 와인, 白葡萄酒, 白葡萄酒, Rượu vang trắng]
  serving: 1 glass
  recipe: {white-wine: 125}

sparkling-wine:
  names: [Sparkling wine/champagne/prosecco, スパークリングワイン/シャンパン, 스파클링 와인/샴페인, 起泡酒/香槟, 氣泡酒/香檳, Vang sủi/sâm banh]
  serving: 1 glass
  picture: white-wine
  recipe: {white-wine: 124, sugar: 1}

rose-wine:
  names: [Rosé wine/rosé, ロゼワイン/ロゼ, 로제 와인, 桃红葡萄酒, 粉紅酒, Rượu vang hồng]
  serving: 1 glass
  picture: white-wine
  recipe: {rose-wine: 125}

sake:
  names: [Sake/nihonshu, 日本酒/にほんしゅ/熱燗/冷酒, 사케/청주/정종/청하, 清酒/日本酒, 清酒/日本酒, Rượu sake]
  serving: 1 sake-flask
  recipe: {sake: 180}

shaoxing-wine:
  names: [Shaoxing wine/huangjiu, 紹興酒/しょうこうしゅ, 소흥주, 黄酒/绍兴酒/花雕, 紹興酒, Rượu Thiệu Hưng]
  serving: 1 glass
  picture: sake
  recipe: {shaoxing-wine: 100}

makgeolli:
  names: [Makgeolli/Korean rice wine, マッコリ, 막걸리/탁주, 马格利米酒, 馬格利/韓國米酒, Rượu gạo makgeolli]
  serving: 1 bowl
  picture: sake
  recipe: {sake: 78, amazake: 20, water: 102}

soju:
  names: [Soju, 韓国焼酎/ソジュ/チャミスル, 소주/참이슬/처음처럼, 韩国烧酒/烧酒, 韓國燒酒/燒酒, Rượu soju/soju]
  serving: 1 bottle
  recipe: {shochu: 230, water: 122, sugar: 1}

baijiu:
  names: [Baijiu/kaoliang, パイチュウ/白酒, 고량주/백주, 白酒/二锅头, 高粱酒/高粱, Rượu cao lương]
  serving: 1 shot
  picture: soju
  recipe: {baijiu: 28}

rice-liquor:
  names: [Rice liquor, ベトナム米焼酎/ネップモイ, 베트남 쌀 증류주, 米烧酒, 米酒頭, Rượu trắng/rượu đế/rượu gạo]
  serving: 1 shot
  picture: soju
  recipe: {vodka: 26, water: 3}

vodka:
  names: [Vodka, ウォッカ, 보드카, 伏特加, 伏特加, Rượu vodka]
  serving: 1 shot
  picture: soju
  recipe: {vodka: 42}

gin:
  names: [Gin, ジン, 드라이 진, 金酒, 琴酒, Rượu gin]
  serving: 1 shot
  picture: soju
  recipe: {gin: 42}

whisky:
  names: [Whisky/whiskey/bourbon/scotch, ウイスキー/ウィスキー, 위스키/양주, 威士忌, 威士忌, Rượu whisky]
  serving: 1 shot
  recipe: {whisky: 42}

brandy:
  names: [Brandy/cognac, ブランデー, 브랜디/코냑, 白兰地, 白蘭地, Rượu brandy]
  serving: 1 shot
  picture: whisky
  recipe: {brandy: 42}

rum:
  names: [Rum, ラム酒/らむしゅ, 럼, 朗姆酒, 蘭姆酒, Rượu rum]
  serving: 1 shot
  picture: whisky
  recipe: {rum: 42}

tequila:
  names: [Tequila, テキーラ, 테킬라/데킬라, 龙舌兰酒, 龍舌蘭酒, Rượu tequila]
  serving: 1 shot
  picture: whisky
  recipe: {vodka: 42}

plum-wine:
  names: [Plum wine/umeshu, 梅酒/うめしゅ, 매실주, 梅酒/青梅酒, 梅酒, Rượu mơ]
  serving: 1 glass
  picture: whisky
  recipe: {plum-wine: 75}

shochu:
  names: [Shochu, 焼酎/しょうちゅう/焼酎水割り/芋焼酎, 일본 소주/쇼추, 日本烧酎, 日本燒酎, Rượu shochu]
  serving: 1 glass
  picture: water
  recipe: {shochu: 88, water: 60}

highball:
  names: [Highball/whisky soda, ハイボール, 하이볼, 嗨棒/威士忌苏打, 威士忌蘇打/高球雞尾酒, Highball]
  serving: 1 glass
  recipe: {whisky: 42, water: 220, lemon-juice: 3}

lemon-sour:
  names: [Lemon sour/chuhai, レモンサワー/チューハイ/酎ハイ/サワー, 레몬 사와/츄하이, 柠檬沙瓦, 檸檬沙瓦, Chuhai chanh]
  serving: 1 glass
  picture: highball
  recipe: {chuhai: 350}

hard-seltzer:
  names: [Hard seltzer/White Claw, ハードセルツァー, 하드 셀처, 含酒精气泡水, 酒精氣泡水, Nước có ga pha cồn]
  serving: 1 can
  picture: highball
  recipe: {vodka: 40, sugar: 2, water: 310}

gin-and-tonic:
  names: [Gin and tonic, ジントニック, 진토닉, 金汤力, 琴通寧, Gin tonic]
  serving: 1 glass
  picture: highball
  recipe: {gin: 42, lemon-soda: 130, lime-juice: 5}

mojito:
  names: [Mojito/cocktail, モヒート/カクテル, 모히토/칵테일, 莫吉托/鸡尾酒, 莫希托/調酒/雞尾酒, Mojito/cocktail]
  serving: 1 glass
  picture: highball
  recipe: {rum: 45, lime-juice: 22, sugar: 15, water: 120}

margarita:
  names: [Margarita/marg, マルガリータ, 마가리타, 玛格丽特鸡尾酒, 瑪格麗特調酒, Margarita]
  serving: 1 glass
  picture: highball
  recipe: {vodka: 62, lime-juice: 28, sugar: 16, water: 30}

mimosa:
  names: [Mimosa/bellini, ミモザカクテル, 미모사, 含羞草鸡尾酒, 含羞草調酒, Cocktail mimosa]
  serving: 1 glass
  picture: white-wine
  recipe: {white-wine: 100, orange-juice: 75}

bloody-mary:
  names: [Bloody Mary, ブラッディメアリー, 블러디 메리, 血腥玛丽, 血腥瑪麗, Bloody Mary]
  serving: 1 glass
  picture: vegetable-juice
  recipe: {vodka: 42, tomato-juice: 150, lemon-juice: 8, worcestershire-sauce: 3}

martini:
  names: [Martini/dirty martini, マティーニ, 마티니, 马天尼, 馬丁尼, Martini]
  serving: 1 glass
  picture: highball
  recipe: {gin: 65, white-wine: 15, olive: 4}

old-fashioned:
  names: [Old fashioned/Manhattan/Sazerac, オールドファッションド, 올드 패션드, 古典鸡尾酒, 古典調酒, Old fashioned]
  serving: 1 glass
  picture: whisky
  recipe: {whisky: 60, sugar: 5, water: 20}

whiskey-sour:
  names: [Whiskey sour/amaretto sour, ウイスキーサワー, 위스키 사워, 威士忌酸, 威士忌酸酒, Whiskey sour]
  serving: 1 glass
  picture: whisky
  recipe: {whisky: 50, lemon-juice: 22, sugar: 13, water: 25}

daiquiri:
  names: [Daiquiri/gimlet/cosmopolitan/cosmo/lemon drop, ダイキリ/ギムレット, 다이키리, 得其利, 黛綺莉, Daiquiri]
  serving: 1 glass
  picture: highball
  recipe: {rum: 55, lime-juice: 25, sugar: 13, water: 20}

moscow-mule:
  names: [Moscow mule/dark and stormy/paloma, モスコミュール, 모스크바 뮬, 莫斯科骡子, 莫斯科騾子, Moscow mule]
  serving: 1 glass
  picture: highball
  recipe: {vodka: 50, lemon-soda: 140, lime-juice: 12}

spritz:
  names: [Spritz/Aperol spritz, スプリッツ, 스프리츠, 橙味气泡鸡尾酒, 橙香氣泡調酒, Spritz]
  serving: 1 glass
  picture: white-wine
  recipe: {white-wine: 90, vodka: 16, sugar: 14, water: 60}

vodka-soda:
  names: [Vodka soda/vodka and soda/tequila soda/ranch water, ウォッカソーダ, 보드카 소다, 伏特加苏打, 伏特加蘇打, Vodka soda]
  serving: 1 glass
  picture: highball
  recipe: {vodka: 42, water: 150}

rum-and-cola:
  names: [Rum and cola/rum and Coke/Jack and Coke/whiskey and Coke/Cuba libre, ラムコーク/コークハイ, 럼콕/잭콕, 自由古巴, 自由古巴, Rum pha cola]
  serving: 1 glass
  picture: cola
  recipe: {rum: 42, cola: 150}

pina-colada:
  names: [Piña colada, ピニャコラーダ, 피냐 콜라다, 椰林飘香, 鳳梨可樂達, Piña colada]
  serving: 1 glass
  picture: highball
  recipe: {rum: 55, pineapple-juice: 110, coconut-milk: 50, sugar: 20}

sangria:
  names: [Sangria/mulled wine, サングリア/ホットワイン, 상그리아/뱅쇼, 桑格利亚/热红酒, 桑格利亞/熱紅酒, Sangria]
  serving: 1 glass
  picture: red-wine
  recipe: {red-wine: 140, orange-juice: 50, brandy: 8, sugar: 9}

hard-cider:
  names: [Hard cider/Angry Orchard, シードル, 시드르, 苹果酒, 蘋果酒, Rượu táo lên men]
  serving: 1 bottle
  picture: beer
  recipe: {white-wine: 150, apple-juice: 150, water: 55}

oolong-highball:
  names: [Oolong highball, ウーロンハイ/緑茶ハイ/お茶割り, 우롱하이, 乌龙茶烧酒, 烏龍茶燒酎, Shochu pha trà ô long]
  serving: 1 glass
  picture: highball
  recipe: {shochu: 70, oolong-tea: 200}

cassis-orange:
  names: [Cassis orange, カシスオレンジ/カシオレ, 카시스 오렌지, 黑加仑橙汁酒, 黑醋栗柳橙調酒, Cocktail cassis cam]
  serving: 1 glass
  picture: orange-juice
  recipe: {vodka: 18, sugar: 16, orange-juice: 140, water: 10}

somaek:
  names: [Soju and beer mix/somaek, ソメク, 소맥, 烧啤, 燒啤, Soju pha bia]
  serving: 1 glass
  picture: beer
  recipe: {beer: 150, shochu: 28, water: 12}
