// Usage: npm run catalog:build -- [ID | SOURCE_PATH]...
// Writes catalog/generated, and prints the derived figures of the selected entries.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { roundTo } from '@tsugimeshi/core';
import { compileCatalog } from '../compiler/compileCatalog.js';
import { encodeCatalog } from '../compiler/encodeCatalog.js';
import { loadSources } from '../compiler/loadSources.js';
import { GENERATED_DIRECTORY } from '../compiler/paths.js';
import { runCommand, selectEntries } from './runCommand.js';

function formatFigures({ id, kcal, grams, nutrients }) {
  const amounts = Object.entries(nutrients).map(([name, value]) => `${name} ${roundTo(value, 1)}`);
  return `${id}: ${kcal} kcal, ${grams} g, ${roundTo((kcal / grams) * 100)} kcal/100 g, ${amounts.join(', ')}`;
}

await runCommand(() => {
  const catalog = compileCatalog(loadSources());
  for (const [fileName, text] of Object.entries(encodeCatalog(catalog))) {
    writeFileSync(join(GENERATED_DIRECTORY, fileName), text);
  }

  selectEntries(catalog.dishes, process.argv.slice(2)).forEach((dish) =>
    console.log(formatFigures(dish)),
  );
  const countKind = (kind) => catalog.dishes.filter((dish) => dish.kind === kind).length;
  console.log(
    `Built ${countKind('dish')} dishes, ${countKind('food')} foods and ${catalog.ingredients.length} ingredients.`,
  );
});
