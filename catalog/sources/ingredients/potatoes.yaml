defaults: {aisle: produce, group: potato}

potato: {names: [Potato/potatoes, じゃがいも/じゃが芋/ポテト, 감자, 土豆/马铃薯, 馬鈴薯/洋芋, Khoai tây], food: 02017, variants: {potato-steamed: 02018, french-fries: [02020, 1.5]}}
sweet-potato: {names: [Sweet potato/sweet potatoes, さつまいも/さつま芋, 고구마, 红薯/地瓜, 地瓜/番薯, Khoai lang], food: 02006, variants: {sweet-potato-baked: 02008, sweet-potato-dried: [02009, 2.2]}}
taro: {names: [Taro, 里芋/さといも, 토란, 芋头, 芋頭, Khoai môn/khoai sọ], food: 02010}
yam: {names: [Chinese yam/yam, 長芋/ながいも/山芋/やまいも, 참마, 山药, 山藥, Củ mài], food: 02023}
konjac: {names: [Konjac/shirataki, こんにゃく/しらたき, 곤약/실곤약, 魔芋, 蒟蒻, Khoai nưa], aisle: chilled, food: 02003, variants: {shirataki: 02005}}
