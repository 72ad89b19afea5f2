import { writeFileSync } from 'node:fs';
import { compileFoodEnergy } from './compileFoodEnergy.js';

const table = compileFoodEnergy();
const rows = Object.entries(table).map(([id, figures]) => `  "${id}": [${figures.join(', ')}]`);
writeFileSync(
  new URL('../generated/foodEnergy.json', import.meta.url),
  `{\n${rows.join(',\n')}\n}\n`,
);
console.log(`Wrote the energy of ${rows.length} ingredients.`);
