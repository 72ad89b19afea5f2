defaults: {category: drink, slots: []}

canned-beer:
  names: [Canned beer/can of beer, 缶ビール/かんびーる, 캔맥주, 罐装啤酒, 罐裝啤酒, Bia lon]
  serving: 1 can
  picture: beer
  recipe: {beer: 353}

light-beer:
  names: [Light beer, ライトビール/糖質オフビール, 라이트 맥주, 淡啤酒, 淡啤酒, Bia hơi/bia nhẹ]
  serving: 1 glass
  picture: beer
  recipe: {beer: 265, water: 88}

craft-beer:
  names: [Craft beer/IPA/stout/ale, クラフトビール/黒ビール, 수제 맥주/흑맥주, 精酿啤酒/黑啤, 精釀啤酒/黑啤酒, Bia thủ công/bia đen]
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
  names: [White wine/chardonnay, 白ワイン/しろわいん, 화이트 와인, 白葡萄酒, 白葡萄酒, Rượu vang trắng]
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
  names: [Sake/nihonshu, 日本酒/にほんしゅ/熱燗/冷酒, 사케/청주/정종, 清酒/日本酒, 清酒/日本酒, Rượu sake]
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
  names: [Hard seltzer, ハードセルツァー, 하드 셀처, 含酒精气泡水, 酒精氣泡水, Nước có ga pha cồn]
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
  names: [Margarita, マルガリータ, 마가리타, 玛格丽特鸡尾酒, 瑪格麗特調酒, Margarita]
  serving: 1 glass
  picture: highball
  recipe: {vodka: 62, lime-juice: 28, sugar: 16, water: 30}
