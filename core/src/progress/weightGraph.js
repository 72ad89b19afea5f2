import { groupBy } from '../collections.js';
import { DAYS_PER_WEEK } from '../constants.js';
import { addDays, countDaysBetween } from '../dates/dates.js';
import { convertWeight, toDisplayWeight } from '../goal/units.js';
import { sortWeightLogs } from './weightLogs.js';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: undefined };
export const GRAPH_PERIODS = Object.keys(PERIOD_DAY_COUNTS);

const TREND_RADIUS_DAYS = 7;
const MAX_POINT_COUNT = 120;
const AXIS_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_AXIS_INTERVAL_COUNT = 5;
/** Keeps the plot off the axis limits, and a day's fluctuation from filling the graph. */
const AXIS_MARGIN_KG = 0.4;
/** A target further from the weigh-ins than this, and than their range, would flatten them. */
const MAX_TARGET_DISTANCE_KG = 6;

const calculateMean = (points, name) =>
  points.reduce((total, point) => total + point[name], 0) / points.length;

/** Returns the earliest date that the graph of `period` reads, or undefined for `all`. */
export function getGraphQueryStart(period, today) {
  const dayCount = PERIOD_DAY_COUNTS[period];
  return dayCount && addDays(today, -dayCount - TREND_RADIUS_DAYS);
}

/** Returns the mean of the weigh-ins around `points[index]`, weighted by a triangular kernel. */
function calculateTrend(points, index) {
  const neighbors = points.slice(Math.max(0, index - TREND_RADIUS_DAYS), index + TREND_RADIUS_DAYS);
  let weightedSum = 0;
  let factorSum = 0;
  for (const { day, kg } of neighbors) {
    const factor = Math.max(0, TREND_RADIUS_DAYS - Math.abs(day - points[index].day));
    weightedSum += factor * kg;
    factorSum += factor;
  }
  return weightedSum / factorSum;
}

/** Averages `points` in equal date intervals, so that drawing cost does not grow with history. */
function downsamplePoints(points, dayCount) {
  if (points.length <= MAX_POINT_COUNT) return points;
  const intervalDays = Math.ceil((dayCount + 1) / MAX_POINT_COUNT);
  const groups = groupBy(points, ({ day }) => Math.floor(day / intervalDays));
  return [...groups.values()].map((group) => ({
    day: calculateMean(group, 'day'),
    kg: calculateMean(group, 'kg'),
    trendKg: calculateMean(group, 'trendKg'),
  }));
}

function listAxisTicks(min, max) {
  const countIntervals = (step) => Math.ceil(max / step) - Math.floor(min / step);
  const step = AXIS_STEPS.find((candidate) => countIntervals(candidate) <= MAX_AXIS_INTERVAL_COUNT);
  return Array.from(
    { length: countIntervals(step) + 1 },
    (_, index) => (Math.floor(min / step) + index) * step,
  );
}

function isTargetDistant(targetKg, minKg, maxKg) {
  const distanceKg = Math.max(minKg - targetKg, targetKg - maxKg);
  return distanceKg > Math.max(MAX_TARGET_DISTANCE_KG, maxKg - minKg);
}

function buildValueAxis(weightsKg, { targetWeightKg, originKg, units }) {
  const [minKg, maxKg] = [Math.min(...weightsKg), Math.max(...weightsKg)];
  const listTicks = (...limitsKg) =>
    listAxisTicks(
      convertWeight(Math.min(...limitsKg) - AXIS_MARGIN_KG - originKg, units),
      convertWeight(Math.max(...limitsKg) + AXIS_MARGIN_KG - originKg, units),
    );
  const ticks = listTicks(minKg, maxKg);
  if (!targetWeightKg) return { ticks, target: null, axisBreak: null };

  const target = toDisplayWeight(targetWeightKg - originKg, units);
  if (!isTargetDistant(targetWeightKg, minKg, maxKg)) {
    return { ticks: listTicks(minKg, maxKg, targetWeightKg), target, axisBreak: null };
  }
  return targetWeightKg < minKg
    ? { ticks: [target, ...ticks], target, axisBreak: (target + ticks[0]) / 2 }
    : { ticks: [...ticks, target], target, axisBreak: (target + ticks.at(-1)) / 2 };
}

/** Returns the position of `value`, from 0 to 1, on an axis whose `ticks` are evenly spaced. */
export function getAxisPosition(ticks, value) {
  const index = ticks.slice(1, -1).filter((tick) => tick <= value).length;
  const fraction = (value - ticks[index]) / (ticks[index + 1] - ticks[index]);
  return (index + fraction) / (ticks.length - 1);
}

/**
 * Returns the graph of the `period` that ends on `today`, or null if it holds no weigh-in. The
 * date axis starts at the first weigh-in if no earlier one is given, and spans at least a week.
 * @param {object} options `{weightLogs, period, today}` and the profile's `startWeightKg`,
 *   `targetWeightKg`, `units` and `hideWeight`.
 * @returns {?object} `{startDate, dayCount, logs, points, ticks, target, axisBreak}`. A point is
 *   `{day, value, trend}`, where `day` counts from `startDate`. Values are in the unit of `units`,
 *   and with `hideWeight` are changes from `startWeightKg`. A distant `target` is an extra tick, and
 *   `axisBreak` is then the middle of the interval that is not to scale.
 */
export function buildWeightGraph(options) {
  const { weightLogs, period, today, startWeightKg, targetWeightKg, units, hideWeight } = options;
  const sortedLogs = sortWeightLogs(weightLogs).filter((log) => log.date <= today);
  if (sortedLogs.length === 0) return null;
  const historyDayCount = Math.max(DAYS_PER_WEEK - 1, countDaysBetween(sortedLogs[0].date, today));
  const dayCount = Math.min(PERIOD_DAY_COUNTS[period] ?? Infinity, historyDayCount);
  const startDate = addDays(today, -dayCount);

  const periodPoints = sortedLogs
    .map(({ date, kg }) => ({ day: countDaysBetween(startDate, date), kg }))
    .map((point, index, points) => ({ ...point, trendKg: calculateTrend(points, index) }))
    .filter(({ day }) => day >= 0);
  if (periodPoints.length === 0) return null;
  const points = downsamplePoints(periodPoints, dayCount);

  const weightsKg = points.flatMap(({ kg, trendKg }) => [kg, trendKg]);
  const originKg = hideWeight ? startWeightKg : 0;
  const toValue = (kg) => convertWeight(kg - originKg, units);

  return {
    startDate,
    dayCount,
    logs: sortedLogs.slice(-periodPoints.length),
    points: points.map(({ day, kg, trendKg }) => ({
      day,
      value: toValue(kg),
      trend: toValue(trendKg),
    })),
    ...buildValueAxis(weightsKg, { targetWeightKg, originKg, units }),
  };
}
