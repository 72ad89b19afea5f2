const groupDigits = (number, locale) => number.toLocaleString(locale);

/**
 * What rendered menus hold besides catalog names. `restaurantDishes` are names as restaurants
 * write them, and `formatPrice` takes a price level from 4 to 29.
 */
export const MENU_TEXTS = {
  en: {
    fonts: ['Noto Sans', 'Noto Serif'],
    titles: ['The Copper Kettle', 'Harbour Street Kitchen', 'Lunch Menu'],
    headings: ['Starters', 'Mains', 'From the Grill', 'House Favourites', 'To Share'],
    footer: 'Open daily 11:30 - 22:00',
    formatPrice: (level) => `$${level}.50`,
    restaurantDishes:
      'Pan-Seared Scallops|Duck Confit|Lobster Bisque|Braised Lamb Shank|Truffle Arancini|Eggplant Parmesan|Shrimp and Grits|Beef Wellington|Crab Cakes|Chicken Marsala|Pumpkin Ravioli|Sticky Toffee Pudding|Baked Camembert|Smoked Trout Salad|Venison Pie|Lemon Posset|Moules Marinieres|Philly Cheesesteak',
  },
  ja: {
    fonts: ['Noto Sans CJK JP', 'Noto Serif CJK JP'],
    titles: ['お食事処 さくら', '居酒屋 まるや', 'お品書き'],
    headings: ['一品料理', '本日のおすすめ', 'お食事', '季節の逸品', '名物'],
    footer: '価格はすべて税込です',
    formatPrice: (level) => `${groupDigits(level * 60, 'ja')}円`,
    restaurantDishes:
      '金目鯛の煮付け|あん肝ポン酢|鴨南蛮そば|白子の天ぷら|牛すじ煮込み|ホタルイカの沖漬け|特製もつ鍋|なめろう|地鶏の炭火焼き|海老しんじょう|明太チーズもんじゃ|いぶりがっこ|和牛のたたき|カキのバター焼き|鯛茶漬け|季節のシャーベット|山菜おこわ|馬刺し盛り合わせ',
  },
  ko: {
    fonts: ['Noto Sans CJK KR', 'Noto Serif CJK KR'],
    titles: ['한울 식당', '고향마을', '차림표'],
    headings: ['식사류', '안주류', '추천 메뉴', '계절 별미', '점심 특선'],
    footer: '영업시간 11:00 - 21:30',
    formatPrice: (level) => `${groupDigits(level * 1000, 'ko')}원`,
    restaurantDishes:
      '아귀찜|낙지 연포탕|들깨 수제비|매생이 굴국|오리 주물럭|도토리묵 무침|간장게장 정식|황태 해장국|곤드레 돌솥밥|묵은지 갈비찜|코다리 조림|육회 물회|더덕구이|능이 백숙|꼬막 비빔밥|녹두 빈대떡|차돌 짬뽕|해물 누룽지탕',
  },
  'zh-Hans': {
    fonts: ['Noto Sans CJK SC', 'Noto Serif CJK SC'],
    titles: ['老街人家', '福满楼', '菜单'],
    headings: ['凉菜', '热菜', '招牌推荐', '时令佳肴', '主食'],
    footer: '营业时间 10:30 - 21:30',
    formatPrice: (level) => `${level * 3}元`,
    restaurantDishes:
      '松鼠桂鱼|剁椒鱼头|干锅牛蛙|夫妻肺片|龙井虾仁|毛血旺|东坡肘子|蒜泥白肉|拔丝地瓜|葱烧海参|糯米藕|孜然羊排|铁板鱿鱼|佛跳墙|豉汁蒸凤爪|上汤娃娃菜|腊味煲仔饭|荷塘小炒',
  },
  'zh-Hant': {
    fonts: ['Noto Sans CJK TC', 'Noto Serif CJK TC'],
    titles: ['阿春小館', '好味食堂', '菜單'],
    headings: ['小菜', '熱炒', '招牌推薦', '時令佳餚', '主食'],
    footer: '營業時間 11:00 - 21:00',
    formatPrice: (level) => `$${level * 10}`,
    restaurantDishes:
      '鳳梨蝦球|客家小炒|五更腸旺|紅蟳米糕|薑絲大腸|金沙中卷|蒼蠅頭|花雕雞|樹子蒸鱈魚|蔭豉鮮蚵|老皮嫩肉|佛跳牆|炒山蘇|鹹蛋苦瓜|烏魚子炒飯|酸菜白肉鍋|月亮蝦餅|紹興醉雞',
  },
  vi: {
    fonts: ['Noto Sans', 'Noto Serif'],
    titles: ['Quán Ngon Phố Cổ', 'Bếp Nhà Lan', 'Thực đơn'],
    headings: ['Khai vị', 'Món chính', 'Món đặc biệt', 'Đặc sản', 'Món ăn kèm'],
    footer: 'Mở cửa 07:00 - 22:00',
    formatPrice: (level) => `${groupDigits(level * 5000, 'vi')}đ`,
    restaurantDishes:
      'Ếch xào lăn|Lẩu mắm miền Tây|Cá lóc nướng trui|Gà hấp lá chanh|Ốc hương rang muối|Dê tái chanh|Bò né trứng|Mực nhồi thịt|Lươn om chuối đậu|Gỏi ngó sen|Cua rang me|Vịt nấu chao|Cơm cháy kho quẹt|Sò điệp nướng mỡ hành|Bún mắm|Chè khúc bạch|Heo quay bánh hỏi|Nộm hoa chuối',
  },
};
