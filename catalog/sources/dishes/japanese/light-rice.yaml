egg-on-rice:
  names: [Raw egg on rice/tamago kake gohan/TKG, 卵かけご飯/たまごかけごはん/卵かけごはん/卵ご飯/TKG, 날달걀밥/타마고카케고항, 生鸡蛋拌饭, 生蛋拌飯, Cơm trộn trứng sống]
  category: meal
  slots: [breakfast]
  serving: 1 rice-bowl
  recipe: {rice: 160, egg: 52, soy-sauce: 6, scallion: 2}

natto-rice:
  names: [Natto on rice/natto rice/natto gohan, 納豆ご飯/なっとうごはん/納豆ごはん/納豆かけご飯, 낫토 덮밥/낫토밥, 纳豆拌饭/纳豆饭, 納豆拌飯/納豆飯, Cơm natto]
  category: meal
  slots: [breakfast]
  serving: 1 rice-bowl
  includes: {rice: 1, natto: 1}

salmon-ochazuke:
  names: [Salmon ochazuke/ochazuke/rice in tea, 鮭茶漬け/お茶漬け/おちゃづけ/さけちゃづけ/茶漬け, 연어 오차즈케/오차즈케, 三文鱼茶泡饭/茶泡饭, 鮭魚茶泡飯/茶泡飯, Cơm chan trà cá hồi/cơm chan trà/ochazuke]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 rice-bowl
  recipe: {rice: 160, salmon-salted: 25, ochazuke-mix: 6, green-tea: 150}

egg-zosui:
  names: [Egg zosui/zosui/Japanese rice soup/ojiya, 卵雑炊/雑炊/ぞうすい/たまごぞうすい/おじや, 달걀 조스이/조스이, 日式鸡蛋杂炊/杂炊, 雞蛋雜炊/雜炊, Cháo trứng kiểu Nhật/zosui]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice: 150, egg: 52, dashi: 240, shiitake: 10, light-soy-sauce: 8, mirin: 4, scallion: 5}

umeboshi-porridge:
  names: [Rice porridge with pickled plum/okayu, 梅がゆ/うめがゆ/梅粥/梅干しのおかゆ, 우메보시 죽/매실 장아찌 죽, 梅干粥, 日式梅子粥, Cháo mơ muối]
  category: meal
  slots: [breakfast, lunch, dinner]
  serving: 1 bowl
  recipe: {rice-porridge: 300, umeboshi: 8, sesame: 1}

takikomi-rice:
  names: [Takikomi gohan/Japanese mixed rice, 炊き込みご飯/たきこみごはん/炊き込みごはん/五目ご飯/かやくご飯/混ぜご飯/釜飯, 일본식 영양밥/타키코미고항, 日式什锦焖饭/日式炊饭, 日式炊飯/五目炊飯/炊飯, Cơm nấu thập cẩm kiểu Nhật]
  category: side
  slots: [breakfast, lunch, dinner]
  serving: 1 rice-bowl
  recipe: {rice: 145, chicken-thigh: 18, carrot: 8, burdock: 8, shiitake: 8, tofu-pouch: 4, soy-sauce: 7, mirin: 4}
