import { listDishes } from '@tsugimeshi/catalog';
import { unzipSync } from 'fflate';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createBodyPhotoChange,
  createDishChange,
  createExerciseChange,
  createMealLogChange,
  createPlanChange,
  createProfileChange,
  createTombstone,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { uploadPhoto } from '../../../tests/support/imageFixtures.js';
import {
  createRequester,
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';

let backend, account;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  account = await signIn(backend);
});
afterAll(() => backend.close());

async function downloadExport(query = '') {
  const entries = unzipSync((await account.request('GET', `/account/export${query}`)).body);
  return Object.fromEntries(
    Object.entries(entries).map(([name, bytes]) => [name, Buffer.from(bytes)]),
  );
}

test('the export holds CSV in six scripts with inert formulas, all records and the photos', async () => {
  const names = [
    '=1+1',
    '<b>=1+1</b> 50% %{name} 🍜',
    '親子丼',
    '비빔밥',
    '炒饭',
    '滷肉飯',
    'Phở "bò", tái',
  ];
  const [mealKey, bodyKey] = [
    await uploadPhoto(account),
    await uploadPhoto(account, { purpose: 'body' }),
  ];
  const log = createMealLogChange({ items: names.map((name) => ({ name, kcal: 100 })) });
  const deletedWeight = createWeightChange({ date: '2025-01-08' });
  await pushChanges(
    account,
    log,
    createMealLogChange({ date: '2025-01-08', items: [], photoKeys: [mealKey] }),
    createPlanChange({ items: [], eventNote: '@party' }),
    createWeightChange({ kg: 61.5 }),
    deletedWeight,
    createTombstone(deletedWeight),
    createExerciseChange(),
    createBodyPhotoChange(bodyKey),
    createProfileChange({ heightCm: 158 }),
  );

  const files = await downloadExport();
  const readLines = (name) => files[name].toString().split('\r\n').slice(0, -1);
  expect(readLines('meals.csv')).toEqual([
    '\ufeffDate,Meal,Time,Dish,Amount,Quantity,Calories (kcal),Logged with,Photos',
    ...["'=1+1", ...names.slice(1, -1), '"Phở ""bò"", tái"'].map(
      (cell) => `2025-01-07,Lunch,,${cell},Normal,1,100,Pick,`,
    ),
    `2025-01-08,Lunch,,,,,,Pick,2025-01-08_${mealKey}.jpg`,
  ]);
  expect(readLines('plans.csv').slice(1)).toEqual([
    "2025-01-07,Dinner,,,,,'@party,Own choice,Planned",
  ]);
  expect(readLines('weights.csv')).toEqual(['\ufeffDate,Weight (kg)', '2025-01-07,61.5']);
  expect(readLines('exercise.csv')[1]).toBe('2025-01-07,Walking,30,3.5,108');
  expect(JSON.parse(files['data.json'])).toMatchObject({
    account: { user: account.user },
    records: { profile: [{ heightCm: 158 }], mealLog: [{ id: log.id, ...log.data }, {}], dish: [] },
  });
  const { body: photoBytes } = await account.request('GET', `/media/${mealKey}`);
  expect(files[`photos/meal/2025-01-08_${mealKey}.jpg`]).toEqual(photoBytes);
  expect(files[`photos/body/2025-01-07_${bodyKey}.jpg`]).toEqual(photoBytes);
});

test.each([
  ['ja', '日付,食事,時刻', '昼食', '体重'],
  ['ko', '날짜,끼니,시간', '점심', '체중'],
  ['zh-Hans', '日期,餐次,时间', '午餐', '体重'],
  ['zh-Hant', '日期,餐別,時間', '午餐', '體重'],
  ['vi', 'Ngày,Bữa ăn,Giờ', 'Bữa trưa', 'Cân nặng'],
])(
  'the CSV files follow the language %s and the unit',
  async (language, headers, lunch, weight) => {
    const [dish] = listDishes(language);
    await account.request('PATCH', '/account', { language });
    await pushChanges(
      account,
      createMealLogChange({ items: [{ dishId: dish.id, name: 'Name when logged', kcal: 100 }] }),
      createWeightChange({ kg: 68.04 }),
      createProfileChange({ units: 'imperial' }),
    );
    const files = await downloadExport();
    expect(files['meals.csv'].toString()).toContain(`\ufeff${headers},`);
    expect(files['meals.csv'].toString()).toContain(`2025-01-07,${lunch},,${dish.name},`);
    expect(files['weights.csv'].toString()).toContain(`${weight} (lb)\r\n2025-01-07,150\r\n`);
  },
);

test('with a decimal comma the CSV files are separated by semicolons', async () => {
  await pushChanges(
    account,
    createMealLogChange({ items: [{ name: 'Milk 1.5%; cold', quantity: 0.5, kcal: 1200 }] }),
    createWeightChange({ kg: 61.5 }),
  );
  const files = await downloadExport('?decimalSeparator=comma');
  expect(files['meals.csv'].toString()).toContain(';"Milk 1.5%; cold";Normal;0,5;1200;');
  expect(files['weights.csv'].toString()).toBe('\ufeffDate;Weight (kg)\r\n2025-01-07;61,5\r\n');
});

test('the export holds a dish photo, and no photo that the user deleted', async () => {
  const deletedPhoto = createBodyPhotoChange(await uploadPhoto(account, { purpose: 'body' }));
  const photoKey = await uploadPhoto(account, { purpose: 'dish' });
  await pushChanges(account, deletedPhoto, createDishChange({ photoKey }));
  await pushChanges(account, createTombstone(deletedPhoto));
  expect(Object.keys(await downloadExport()).filter((name) => name.endsWith('.jpg'))).toEqual([
    `photos/dish/${photoKey}.jpg`,
  ]);
});

test("a professional's export holds the links and labels, and no client's records", async () => {
  const dieter = await signIn(backend);
  await pushChanges(dieter, createPlanChange({ eventNote: 'client-note' }));
  await account.request('PATCH', '/account', { role: 'pro' });
  const link = await linkAccounts(dieter, account);
  await account.request('PATCH', `/links/${link.id}`, { label: 'Mondays' });
  const files = await downloadExport();
  expect(Object.keys(files)).toEqual(['data.json']);
  expect(JSON.parse(files['data.json']).links).toMatchObject([{ label: 'Mondays' }]);
  expect(files['data.json'].toString()).not.toContain('client-note');
});

test('the export of 1,001 records holds each once', async () => {
  for (const length of [500, 500, 1]) {
    await pushChanges(account, ...Array.from({ length }, () => createMealLogChange()));
  }
  const logIds = JSON.parse((await downloadExport())['data.json']).records.mealLog.map(
    ({ id }) => id,
  );
  expect([logIds.length, new Set(logIds).size]).toEqual([1001, 1001]);
});

test('a media store failure during the export aborts the download', async () => {
  await pushChanges(account, createMealLogChange({ photoKeys: [await uploadPhoto(account)] }));
  const readFile = (path) =>
    path.endsWith('full.jpg') ? Promise.reject(new Error('unavailable')) : null;
  const instance = await startAdditionalInstance(backend, {
    settings: { logLevel: 'silent' },
    mediaStore: { readFile },
  });
  await expect(
    createRequester(instance, account.token)('GET', '/account/export'),
  ).rejects.toThrow();
});
