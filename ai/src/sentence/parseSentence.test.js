import { getDish } from '@tsugimeshi/catalog';
import { itemSchema, LANGUAGES } from '@tsugimeshi/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createAiService } from '../index.js';

const ai = createAiService();
const readItems = async (language, text, diary) =>
  (await ai.readSentence({ language, text, diary })).items;
const formatItem = ({ dishId, portion, amount }) =>
  [
    dishId,
    portion && portion.count !== 1 && `${portion.count} ${portion.unit}`,
    amount !== 'normal' && amount,
  ]
    .filter(Boolean)
    .join(' ');

test.each([
  ['en', 'Had two fried eggs and a slice of toast at 7:30', 'fried-egg 2 piece, toast'],
  ['en', 'big bowl of oatmeal w/ half a bananna', 'oatmeal large, banana 0.5 piece'],
  ['en', '1½ cups of rice, 2 x 330ml beer', 'rice 1.5 serving, beer 660 ml'],
  ['en', 'went out with Sarah for ramen, only ate half', 'shoyu-ramen 0.5 serving'],
  ['en', 'skipped lunch. coffee with no milk or sugar', 'coffee'],
  ['en', 'salad instead of rice at the sushi place', 'green-salad'],
  ['en', 'two fried eggs on toast', 'fried-egg 2 piece, toast'],
  ['zh-Hans', '米饭200克 麻婆豆腐', 'rice 200 g, mapo-tofu'],
  ['ja', '昼に醤油ラーメン大盛りと餃子６個食べた', 'shoyu-ramen large, gyoza 6 piece'],
  ['ja', '朝ごはんはご飯味噌汁納豆', 'rice, miso-soup, natto'],
  ['ja', '唐揚げ定食、ご飯なし', 'karaage, miso-soup'],
  ['ja', '牛丼 ご飯少なめ', 'gyudon small'],
  ['ja', 'ﾗｰﾒﾝと半チャーハン', 'shoyu-ramen, fried-rice 0.5 serving'],
  ['ja', 'りんごとばななを二つずつ、牛乳200ml', 'apple 2 piece, banana 2 piece, milk 200 ml'],
  ['ko', '점심은 김치찌게에 밥 반 공기', 'kimchi-stew, rice 0.5 serving'],
  ['ko', '김밥두줄이랑우유먹음', 'gimbap 2 serving, milk'],
  ['ko', '불고기 맛있게 먹었는데 밥은 안 먹었어', 'bulgogi'],
  ['ko', '배고파서 군만두 열두 개', 'gyoza 12 piece'],
  ['zh-Hans', '早上吃了两个包子和一杯豆浆', 'pork-bun 2 piece, soy-milk'],
  ['zh-Hans', '米饭一碗半，一个苹果只吃了一半', 'rice 1.5 serving, apple 0.5 piece'],
  ['zh-Hans', '麻婆豆腐不要米饭', 'mapo-tofu'],
  ['zh-Hant', '晚上七點吃一大碗牛肉麵', 'beef-noodle-soup large'],
  ['zh-Hant', '三杯雞、白飯一百五十公克', 'three-cup-chicken, rice 150 g'],
  [
    'vi',
    'Sáng nay ăn 1 tô phở bò lớn và ly cà phê sữa đá',
    'beef-pho large, vietnamese-iced-coffee',
  ],
  ['vi', 'toi an nua chen com voi hai qua trung luoc', 'rice 0.5 serving, boiled-egg 2 piece'],
  ['vi', 'không ăn cơm, chỉ uống 0,2 lít sữa tươi', 'milk 200 ml'],
  ['en', '親子丼と味噌汁', 'oyakodon, miso-soup'],
  ['en', 'strawberry banana smoothie, large', 'berry-smoothie large'],
  ['en', 'turkey sandwich chips apple', 'turkey-sandwich, potato-chips, apple'],
  ['en', 'asiago bagel with cream cheese', 'plain-bagel, cream-cheese'],
  ['en', 'nachos, 12 oz coke', 'nachos, cola 354.84 ml'],
  ['ja', '焼きいも半分', 'baked-sweet-potato 0.5 piece'],
  ['ja', '回転寿司でまぐろ4貫とえび2貫', 'tuna-nigiri 4 piece, nigiri-sushi 2 piece'],
  ['ko', '탕수육 소, 맥주 500', 'tangsuyuk small, beer 500 ml'],
  ['zh-Hans', '１２个白菜猪肉饺子', 'boiled-dumplings 12 piece'],
  ['zh-Hans', '鸡蛋玉米豆浆', 'boiled-egg, corn-on-the-cob, soy-milk'],
  ['zh-Hant', '紅豆車輪餅2個、小薯', 'wheel-cake 2 piece, french-fries small'],
  ['vi', '2 bắp ngô luộc', 'corn-on-the-cob 2 piece'],
])('%s: %s', async (language, text, expected) => {
  expect((await readItems(language, text)).map(formatItem).join(', ')).toBe(expected);
});

test.each([
  ['3 gyoza', 'gyoza', 3 / 6],
  ['2 plates of gyoza', 'gyoza', 2],
  ['half the gyoza', 'gyoza', 0.5],
  ['two ham and cheese sandwiches', 'ham-sandwich', 2],
  ['300 g rice', 'rice', 300 / 150],
  ['2 large bowls of rice', 'rice', 2 * 1.3],
])('%s has the energy of its share of a serving', async (text, dishId, servingCount) => {
  const [item] = await readItems('en', text);
  expect(item.kcal).toBe(Math.round(getDish(dishId, 'en').kcal * servingCount));
});

test('an omitted ingredient is taken out of its dish', async () => {
  const [item] = await readItems('en', 'gyudon, no rice');
  expect(item).toMatchObject({ name: 'Gyudon (no rice)', hasCustomName: true });
  expect(getDish('gyudon', 'en').kcal - item.kcal).toBeGreaterThan(getDish('rice', 'en').kcal);
});

test.each([
  ['en', 'homemade bobotie and rice', 'Bobotie'],
  ['ja', 'ご飯とジョロフを食べた', 'ジョロフ'],
  ['zh-Hans', '吃了一份蚂蚱和米饭', '蚂蚱'],
  ['zh-Hans', '米饭，奶奶烧的蚂蚱', '蚂蚱'],
  ['zh-Hans', '今天蚂蚱和米饭', '蚂蚱'],
  ['zh-Hant', '白飯、一份鱉', '鱉'],
])('%s: an unknown food keeps its name and gets no figure', async (language, text, name) => {
  const items = await readItems(language, text);
  expect(items).toHaveLength(2);
  expect(items).toContainEqual(expect.objectContaining({ name, kcal: null, match: 'none' }));
});

test('a fried vegetable includes its oil', async () => {
  const [raw, fried] = await readItems('en', 'kale, sautéed kale');
  // A tablespoon of oil has about 120 kcal.
  expect(fried.kcal - raw.kcal).toBeGreaterThan(40);
  expect(fried.kcal - raw.kcal).toBeLessThan(120);
});

test('a variant keeps its name and says whose figure it has', async () => {
  expect(await readItems('en', 'venison gyoza')).toMatchObject([
    { name: 'Venison gyoza', dishId: 'gyoza', match: 'nearest', nearestName: 'Gyoza' },
  ]);
});

test("the user's dish wins over the catalog's, whatever its name holds", async () => {
  const storedDishes = [
    { id: 'own-1', name: 'Gyudon', kcal: 400, source: 'user' },
    { id: 'own-2', name: '<b>=1+1</b> 50% %{name} 🍜', kcal: 300, source: 'user' },
  ];
  const items = await readItems('en', `gyudon and ${storedDishes[1].name}`, { storedDishes });
  expect(items).toMatchObject(
    storedDishes.map(({ id, name, kcal }) => ({ dishId: id, name, kcal })),
  );
});

test('any text gives storable items or ai_unreadable', async () => {
  const word = fc.constantFrom(
    ...'rice no half 0 1/0 9999999 g 大盛り の と ご飯 唐揚げ定食 반 밥 이 碗 cơm nho , - \n'.split(
      ' ',
    ),
  );
  const text = fc.array(
    fc.oneof(word, word, fc.constant(' '), fc.string({ unit: 'grapheme', maxLength: 3 })),
  );
  const property = fc.asyncProperty(
    fc.constantFrom(...LANGUAGES),
    text,
    async (language, parts) => {
      const items = await readItems(language, parts.join('')).catch((error) => {
        expect(error).toMatchObject({ code: 'ai_unreadable' });
        return [];
      });
      for (const item of items.flatMap((entry) => [entry, ...entry.alternatives])) {
        itemSchema.parse({ ...item, kcal: item.kcal ?? 0 });
      }
    },
  );
  await fc.assert(property, { seed: 20_270_107, numRuns: 500 });
});
