bac-xiu:
  names: [Bac xiu/Vietnamese white coffee, バクシウ/バックシウ, 박시우/박씨우, 越南白咖啡, 越南白咖啡, Bạc xỉu/bạc sỉu]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  picture: iced-latte
  recipe: {coffee: 40, condensed-milk: 38, milk: 80, water: 80}

salt-coffee:
  names: [Vietnamese salt coffee/ca phe muoi, 塩コーヒー/しおコーヒー, 소금 커피, 越南盐咖啡, 越南鹽咖啡, Cà phê muối/cafe muối]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  picture: vietnamese-iced-coffee
  recipe: {coffee: 70, condensed-milk: 26, cream: 26, salt: 0.5, water: 80}

vietnamese-black-coffee:
  names: [Vietnamese iced black coffee/ca phe den da, ベトナム式ブラックコーヒー/カフェデンダー, 베트남 블랙커피/카페 덴다, 越南冰黑咖啡, 越南冰黑咖啡, Cà phê đen đá/đen đá/cà phê đá/cà phê phin/cafe đen]
  category: drink
  slots: [breakfast, snack]
  serving: 1 glass
  picture: iced-coffee
  recipe: {coffee: 90, sugar: 8, water: 90}

egg-coffee:
  names: [Egg coffee/ca phe trung, エッグコーヒー, 에그 커피/달걀 커피, 鸡蛋咖啡, 蛋咖啡, Cà phê trứng/cafe trứng]
  category: drink
  slots: [snack]
  serving: 1 cup
  recipe: {coffee: 70, egg-yolk: 20, condensed-milk: 22, sugar: 5}

sinh-to-bo:
  names: [Avocado smoothie/sinh to bo, アボカドスムージー/シントーボー, 아보카도 스무디/신또버, 牛油果奶昔, 酪梨牛奶/酪梨奶昔, Sinh tố bơ/bơ dầm]
  category: drink
  slots: [snack]
  serving: 1 glass
  recipe: {avocado: 100, condensed-milk: 30, milk: 60, water: 100}

sinh-to-xoai:
  names: [Mango smoothie/sinh to, マンゴースムージー/シントー, 망고 스무디/신또, 芒果奶昔/芒果冰沙, 芒果冰沙/芒果奶昔, Sinh tố xoài/sinh tố]
  category: drink
  slots: [snack]
  serving: 1 glass
  recipe: {mango: 150, condensed-milk: 24, milk: 40, water: 90}

nuoc-mia:
  names: [Sugarcane juice/nuoc mia, さとうきびジュース/ヌックミア, 사탕수수 주스/느억미아, 甘蔗汁, 甘蔗汁, Nước mía/mía đá]
  category: drink
  slots: [snack]
  serving: 1 glass
  recipe: {sugarcane-juice: 240, lime-juice: 4, water: 90}
