// Usage: npm run catalog:compare -- MFDS.csv FNDDS.csv
// Compares the kcal per 100 g of the dishes in comparison/pairs.yaml with two independent tables.
import { calculateMedian, compareEnergy, loadPairs } from '../comparison/compareEnergy.js';
import { loadCsv } from '../compiler/loadSources.js';
import { SourceError } from '../compiler/problems.js';
import { getDish } from '../src/index.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

const MAX_MEDIAN_DIFFERENCE = 0.15;
const OUTLIER_DIFFERENCE = 0.35;

const formatPercent = (fraction) => `${(fraction * 100).toFixed(1)}%`;
const isOutlier = ({ difference }) => Math.abs(difference) > OUTLIER_DIFFERENCE;
const listDifferences = (results) => results.map(({ difference }) => difference);
const calculateMedianDifference = (results) =>
  calculateMedian(listDifferences(results).map(Math.abs));

const formatSummary = (label, results) =>
  `${label}: ${results.length} dishes, median difference ${formatPercent(calculateMedianDifference(results))}, ` +
  `signed ${formatPercent(calculateMedian(listDifferences(results)))}, ${results.filter(isOutlier).length} outliers`;

const formatResult = ({ id, kcalPer100G, referenceKcalPer100G, difference }) =>
  `  ${id}: ${kcalPer100G.toFixed(0)} against ${referenceKcalPer100G.toFixed(0)} kcal/100 g (${formatPercent(difference)})`;

await runCommand(() => {
  const [mfds, fndds] = process.argv.slice(2);
  if (!fndds) throw new SourceError('Usage: npm run catalog:compare -- MFDS.csv FNDDS.csv');
  const pairs = loadPairs();
  const allResults = Object.entries({ mfds, fndds }).flatMap(([tableName, path]) => {
    const results = compareEnergy({
      tableName,
      rows: loadCsv(resolveArgumentPath(path)),
      keysByDishId: pairs[tableName],
      findDish: (id) => getDish(id, 'en'),
    });
    console.log(formatSummary(tableName, results));
    results.filter(isOutlier).forEach((result) => console.log(formatResult(result)));
    return results;
  });
  console.log(formatSummary('total', allResults));
  if (calculateMedianDifference(allResults) > MAX_MEDIAN_DIFFERENCE) {
    throw new SourceError(`The median difference exceeds ${formatPercent(MAX_MEDIAN_DIFFERENCE)}`);
  }
});
