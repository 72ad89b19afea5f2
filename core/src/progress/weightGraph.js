import { groupBy } from '../collections.js';
import { DAYS_PER_WEEK } from '../constants.js';
import { addDays, countDaysBetween } from '../dates/dates.js';
import { convertWeight } from '../goal/units.js';
import { sortWeightLogs } from './weightLogs.js';

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365, all: undefined };
export const GRAPH_PERIODS = Object.keys(PERIOD_DAY_COUNTS);

const TREND_RADIUS_DAYS = 7;
const MAX_POINT_COUNT = 120;
const AXIS_STEPS = [0.5, 1, 2, 5, 10, 20, 50, 100, 200, 500];
const MAX_AXIS_INTERVAL_COUNT = 5;
/** Keeps the plot off the axis limits, and a day's fluctuation from filling the graph. */
const AXIS_MARGIN_KG = 0.4;
/** A target further than this from the weigh-ins would flatten them, except in the period `all`. */
const MAX_TARGET_DISTANCE_KG = 10;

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

/**
 * Returns the graph of the `period` that ends on `today`, or null if it holds no weigh-in. The
 * date axis starts at the first weigh-in if no earlier one is given, and spans at least a week.
 * @param {object} options `{weightLogs, period, today}` and the profile's `startWeightKg`,
 *   `targetWeightKg`, `units` and `hideWeight`.
 * @returns {?object} `{startDate, dayCount, logs, points, ticks, target}`. A point is `{day, value,
 *   trend}`, where `day` counts from `startDate`. Values are in the unit of `units`, and with
 *   `hideWeight` are changes from `startWeightKg`. `target` is null if it is off the axis.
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
  const isNearTarget = (kg) => Math.abs(kg - targetWeightKg) <= MAX_TARGET_DISTANCE_KG;
  const hasTarget = Boolean(targetWeightKg) && (period === 'all' || weightsKg.some(isNearTarget));
  if (hasTarget) weightsKg.push(targetWeightKg);
  const toValue = (kg) => convertWeight(hideWeight ? kg - startWeightKg : kg, units);

  return {
    startDate,
    dayCount,
    logs: sortedLogs.slice(-periodPoints.length),
    points: points.map(({ day, kg, trendKg }) => ({
      day,
      value: toValue(kg),
      trend: toValue(trendKg),
    })),
    ticks: listAxisTicks(
      toValue(Math.min(...weightsKg) - AXIS_MARGIN_KG),
      toValue(Math.max(...weightsKg) + AXIS_MARGIN_KG),
    ),
    target: hasTarget ? toValue(targetWeightKg) : null,
  };
}
