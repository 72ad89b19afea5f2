// Usage: npm run catalog:import -- TABLE.csv
// Rewrites sources/food-composition.csv with the rows of the full table that the ingredients use.
import { writeFileSync } from 'node:fs';
import { listFoodRows } from '../compiler/compileIngredients.js';
import { loadCsv, loadEntries } from '../compiler/loadSources.js';
import { NUTRIENT_COLUMNS, parseTableValue } from '../compiler/nutrients.js';
import { FOOD_TABLE_PATH } from '../compiler/paths.js';
import { createProblemCollector, parseEntries, SourceError } from '../compiler/problems.js';
import { ingredientSchema } from '../compiler/schemas.js';
import { resolveArgumentPath, runCommand } from './runCommand.js';

const HEADER_LINES = [
  '# 出典：文部科学省「日本食品標準成分表（八訂）増補2023年」を加工して作成',
  '# Per 100 g of edible portion. Written by npm run catalog:import; do not edit.',
  ['food_number', ...Object.values(NUTRIENT_COLUMNS), 'name_ja'].join(','),
];

const formatRow = (tableRow) =>
  [
    tableRow.food_number,
    ...Object.values(NUTRIENT_COLUMNS).map((column) => parseTableValue(tableRow[column])),
    tableRow.name_ja.replace(/[\s,"]+/g, ' ').trim(),
  ].join(',');

await runCommand(() => {
  const [tablePath] = process.argv.slice(2);
  if (!tablePath) throw new SourceError('Usage: npm run catalog:import -- TABLE.csv');
  const tableRows = new Map(
    loadCsv(resolveArgumentPath(tablePath)).map((row) => [row.food_number, row]),
  );
  const rows = listFoodRows(parseEntries(loadEntries('ingredients'), ingredientSchema)).filter(
    (row) => row.foodNumber,
  );

  const problems = createProblemCollector();
  for (const row of rows) {
    if (!tableRows.has(row.foodNumber)) problems.add(row, `unknown food number ${row.foodNumber}`);
  }
  problems.throwIfAny();

  const foodNumbers = [...new Set(rows.map((row) => row.foodNumber))].sort();
  const lines = foodNumbers.map((foodNumber) => formatRow(tableRows.get(foodNumber)));
  writeFileSync(FOOD_TABLE_PATH, `${[...HEADER_LINES, ...lines].join('\n')}\n`);
  console.log(`Imported ${lines.length} rows.`);
});
