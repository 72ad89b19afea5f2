import { expect, it } from 'vitest';
import { addDays, listDates } from '../dates/dates.js';
import { buildWeightGraph, getGraphQueryStart } from './weightGraph.js';

const today = '2027-01-07';

const createDailyLogs = (dayCount, getKg) =>
  listDates(addDays(today, 1 - dayCount), dayCount).map((date, index) => ({
    date,
    kg: getKg(index),
  }));
const buildGraph = (weightLogs, options) =>
  buildWeightGraph({ weightLogs, today, period: 'month', startWeightKg: 64, ...options });

it('has no graph for a period without a weigh-in', () => {
  expect(buildGraph([])).toBeNull();
  expect(buildGraph([{ date: addDays(today, -31), kg: 60 }])).toBeNull();
});

it('plots a single weigh-in inside the axes of one week', () => {
  expect(buildGraph([{ date: today, kg: 60 }])).toMatchObject({
    startDate: '2027-01-01',
    points: [{ day: 6, value: 60, trend: 60 }],
    ticks: [59.5, 60, 60.5],
  });
});

it('smooths daily fluctuation, but not weigh-ins that are a week or more apart', () => {
  const { points } = buildGraph(createDailyLogs(40, (index) => (index % 2 ? 61 : 59)));
  expect(points).toHaveLength(31);
  expect(Math.max(...points.map(({ trend }) => Math.abs(trend - 60)))).toBeLessThan(0.2);

  const sparseLogs = [
    { date: today, kg: 60 },
    { date: addDays(today, -7), kg: 63 },
  ];
  expect(buildGraph(sparseLogs).points.map(({ trend }) => trend)).toEqual([63, 60]);
});

it('plots only changes from the start weight with Hide weight on', () => {
  const options = { hideWeight: true, targetWeightKg: 57 };
  expect(buildGraph([{ date: today, kg: 62 }], options)).toMatchObject({
    points: [{ value: -2 }],
    target: -7,
    ticks: [-8, -6, -4, -2, 0],
  });
  const { points } = buildGraph([{ date: today, kg: 62 }], { ...options, units: 'imperial' });
  expect(points[0].value).toBeCloseTo(-4.41, 2);
});

it('extends the axis to a distant target only in the period "all"', () => {
  const weightLogs = [{ date: today, kg: 400 }];
  const options = { targetWeightKg: 25, units: 'imperial' };
  expect(buildGraph(weightLogs, options).target).toBeNull();
  const { ticks, target } = buildGraph(weightLogs, { ...options, period: 'all' });
  expect(target).toBeCloseTo(55.1, 1);
  expect(ticks).toEqual([0, 200, 400, 600, 800, 1000]);
});

it('reads 38 days of ten years for a month, and draws all of them in 120 points', () => {
  const weightLogs = createDailyLogs(3653, (index) => 70 + Math.sin(index));
  const queriedLogs = weightLogs.filter(({ date }) => date >= getGraphQueryStart('month', today));
  expect(queriedLogs).toHaveLength(38);
  expect(buildGraph(queriedLogs)).toEqual(buildGraph(weightLogs));
  expect(buildGraph(weightLogs, { period: 'all' }).points.length).toBeLessThanOrEqual(120);
});
