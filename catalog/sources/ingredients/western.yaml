# The table lacks these foods, so each is a blend of similar composition.
sour-cream: {names: [Sour cream, サワークリーム, 사워크림, 酸奶油, 酸奶油, Kem chua], aisle: dairy, group: dairy, parent: cream, food: {cream: 42, yogurt: 58}}
corn-tortilla: {names: [Corn tortillas, コーントルティーヤ, 옥수수 토르티야, 墨西哥玉米饼, 墨西哥玉米餅, Bánh tortilla ngô], aisle: bakery, group: grain, parent: tortilla, food: {cornmeal: 60, salt: 0.2, water: 39.8}}
salsa: {names: [Salsa, サルサ, 살사, 莎莎酱, 莎莎醬, Xốt salsa], aisle: pantry, group: vegetable, parent: tomato, food: {tomato: 75, onion: 16, chili: 3, lime-juice: 4.6, salt: 1.4}}
gravy: {aisle: pantry, group: seasoning, food: {beef-stock: 89, flour: 6, butter: 4, salt: 1}}
