import sharp from 'sharp';
import { afterAll, expect, test, vi } from 'vitest';
import { renderMenu } from '../../evaluation/renderMenu.js';
import { createFoodIndex } from '../foods/foodIndex.js';
import { createOcrPool } from './createOcrPool.js';
import { selectDishNames } from './selectDishNames.js';

const DISH_NAMES = ['Margherita pizza', 'Lemon Posset', 'Green salad', 'Duck Confit'];
const pool = createOcrPool({ idleTimeoutMs: 1000 });
afterAll(() => pool.close());

const createJob = async () => ({
  language: 'en',
  image: await renderMenu({ language: 'en', dishNames: DISH_NAMES, seed: 'test' }),
});
const readNames = async (job) =>
  selectDishNames(await pool.recognizePage(job), createFoodIndex(job));

test('an aborted or crashed job ends its worker', async () => {
  await expect(pool.recognizePage(await createJob(), AbortSignal.timeout(50))).rejects.toThrow();
  await vi.waitFor(() => expect(pool.countWorkers()).toBe(0), { timeout: 500 });
  await expect(readNames({ language: 'en', image: Buffer.from('no image') })).rejects.toMatchObject(
    {
      code: 'ai_unavailable',
    },
  );
  expect(pool.countWorkers()).toBe(0);
});

test('a vertical Japanese menu is read from right to left', async () => {
  const names = ['焼き鳥', 'だし巻き卵', '肉じゃが', 'ざるそば'];
  const glyphs = names.flatMap((name, column) =>
    [...name].map(
      (character, row) =>
        `<text x="${700 - 160 * column}" y="${200 + 44 * row}">${character}</text>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="700"><rect width="100%" height="100%" fill="white"/>
    <g font-family="Noto Sans CJK JP" font-size="40">${glyphs.join('')}</g></svg>`;
  const image = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  expect(await readNames({ language: 'ja', image })).toEqual(names);
});

test('Korean names of stacked letters are read whole', async () => {
  const dishNames = ['유부 우동', '순두부찌개', '불고기', '군만두'];
  const image = await renderMenu({ language: 'ko', dishNames, seed: 'test' });
  expect(await readNames({ language: 'ko', image })).toEqual(dishNames);
});

test('pages share one worker, give only their dish names, and the idle worker is released', async () => {
  const job = await createJob();
  const results = Promise.all([readNames(job), readNames(job)]);
  expect(pool.countWorkers()).toBe(1);
  expect(await results).toEqual([DISH_NAMES, DISH_NAMES]);
  await vi.waitFor(() => expect(pool.countWorkers()).toBe(0), { timeout: 30_000 });
});
