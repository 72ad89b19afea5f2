defaults: {aisle: bakery, group: grain, parent: bread}

bread: {names: [Bread/toast/white bread, 食パン/パン, 식빵/빵, 面包/吐司, 吐司/麵包, Bánh mì gối/bánh mì sandwich], parent: null, food: 01026, variants: {raisin-bread: 01033}}
wholemeal-bread: {names: [Whole wheat bread/wholemeal bread, 全粒粉パン, 통밀빵, 全麦面包, 全麥麵包, Bánh mì nguyên cám], food: 01208}
rye-bread: {names: [Rye bread/rye, ライ麦パン, 호밀빵, 黑麦面包, 裸麥麵包, Bánh mì đen], food: 01032}
baguette: {names: [Baguette/French bread, フランスパン/バゲット, 바게트, 法棍, 法國麵包, Bánh mì], food: 01031}
bread-roll: {names: [Bread rolls/dinner roll, ロールパン/コッペパン, 모닝빵, 小餐包, 小餐包, Bánh mì mềm], food: 01034, variants: {hot-dog-bun: 01028}}
burger-bun: {names: [Burger buns/burger bun, バンズ, 햄버거빵, 汉堡胚, 漢堡麵包, Vỏ bánh burger], food: 01213}
croissant: {names: [Croissant/croissants, クロワッサン, 크루아상, 可颂, 可頌, Bánh croissant], food: 01209}
english-muffin: {names: [English muffin, イングリッシュマフィン, 잉글리시 머핀, 英式松饼, 英式瑪芬, Bánh muffin Anh], food: 01036}
bagel: {names: [Bagel/bagels, ベーグル, 베이글, 贝果, 貝果, Bánh mì vòng], food: 01148}
naan: {names: [Naan/flatbread/pita, ナン, 난, 馕, 印度烤餅, Bánh naan], food: 01037}
tortilla: {names: [Tortilla/tortillas, トルティーヤ, 토르티야/또띠아, 墨西哥薄饼, 墨西哥餅皮, Bánh tortilla], parent: null, food: {flour: 68, oil: 7, salt: 1.5, water: 23.5}}
pizza-crust: {names: [Pizza crust/pizza dough, ピザ生地, 피자 도우, 披萨饼底, 披薩餅皮, Đế pizza], parent: null, food: 01076}
pie-crust: {names: [Puff pastry/pie crust, パイシート, 파이 생지, 酥皮, 酥皮, Bột ngàn lớp], aisle: chilled, parent: null, food: 15079}
