import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, listDates } from '../dates/dates.js';
import { buildWeightGraph, getAxisPosition, getGraphQueryStart } from './weightGraph.js';

const today = '2027-01-07';

const createDailyLogs = (dayCount, getKg) =>
  listDates(addDays(today, 1 - dayCount), dayCount).map((date, index) => ({
    date,
    kg: getKg(index),
  }));
const buildGraph = (weightLogs, options) =>
  buildWeightGraph({ weightLogs, today, period: 'month', startWeightKg: 64, ...options });

test('has no graph for a period without a weigh-in', () => {
  expect(buildGraph([])).toBeNull();
  expect(buildGraph([{ date: addDays(today, -31), kg: 60 }])).toBeNull();
});

test('plots a single weigh-in inside the axes of one week', () => {
  expect(buildGraph([{ date: today, kg: 60 }])).toMatchObject({
    startDate: '2027-01-01',
    points: [{ day: 6, value: 60, trend: 60 }],
    ticks: [59.5, 60, 60.5],
  });
});

test('smooths daily fluctuation, but not weigh-ins that are a week or more apart', () => {
  const { points } = buildGraph(createDailyLogs(40, (index) => (index % 2 ? 61 : 59)));
  expect(points).toHaveLength(31);
  expect(Math.max(...points.map(({ trend }) => Math.abs(trend - 60)))).toBeLessThan(0.2);

  const sparseLogs = [
    { date: today, kg: 60 },
    { date: addDays(today, -7), kg: 63 },
  ];
  expect(buildGraph(sparseLogs).points.map(({ trend }) => trend)).toEqual([63, 60]);
});

test('plots only changes from the start weight with Hide weight on', () => {
  const options = { hideWeight: true, targetWeightKg: 57 };
  expect(buildGraph([{ date: today, kg: 62 }], options)).toMatchObject({
    points: [{ value: -2 }],
    target: -7,
    ticks: [-8, -6, -4, -2, 0],
  });
  const { points } = buildGraph([{ date: today, kg: 62 }], { ...options, units: 'imperial' });
  expect(points[0].value).toBeCloseTo(-4.41, 2);
});

test.each([
  [70, [70, 89.5, 90, 90.5], 79.75],
  [100.5, [89.5, 90, 90.5, 100.5], 95.5],
])('draws the distant target %s past an axis break', (targetWeightKg, ticks, axisBreak) => {
  const graph = buildGraph([{ date: today, kg: 90 }], { targetWeightKg });
  expect(graph).toMatchObject({ target: targetWeightKg, ticks, axisBreak });
});

test('interpolates a position between the two nearest ticks', () => {
  const ticks = [70, 88, 89, 90, 91];
  const positions = [70, 79, 88, 89.5, 91].map((value) => getAxisPosition(ticks, value));
  expect(positions).toEqual([0, 0.125, 0.25, 0.625, 1]);
});

test('keeps every weigh-in and the target within ascending ticks', () => {
  const weight = fc.integer({ min: 250, max: 4000 }).map((tenths) => tenths / 10);
  const options = fc.record({
    targetWeightKg: weight,
    units: fc.constantFrom('metric', 'imperial'),
    hideWeight: fc.boolean(),
  });
  const weights = fc.array(weight, { minLength: 1, maxLength: 3 });
  const property = fc.property(weights, options, (weightsKg, graphOptions) => {
    const weightLogs = createDailyLogs(weightsKg.length, (index) => weightsKg[index]);
    const { points, ticks, target } = buildGraph(weightLogs, graphOptions);
    const values = [target, ...points.map(({ value }) => value)];
    expect(ticks.slice(1).every((tick, index) => tick > ticks[index])).toBe(true);
    expect(values.every((value) => value >= ticks[0] && value <= ticks.at(-1))).toBe(true);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('reads 38 days of ten years for a month, and draws all of them in 120 points', () => {
  const weightLogs = createDailyLogs(3653, (index) => 70 + Math.sin(index));
  const queriedLogs = weightLogs.filter(({ date }) => date >= getGraphQueryStart('month', today));
  expect(queriedLogs).toHaveLength(38);
  expect(buildGraph(queriedLogs)).toEqual(buildGraph(weightLogs));
  expect(buildGraph(weightLogs, { period: 'all' }).points.length).toBeLessThanOrEqual(120);
});
