import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { compileCatalog } from './compileCatalog.js';
import { encodeCatalog } from './encodeCatalog.js';
import { loadSources } from './loadSources.js';
import { GENERATED_DIRECTORY } from './paths.js';

const MAX_BUNDLED_BYTES = 600_000;
const files = encodeCatalog(compileCatalog(loadSources()));

test.each(Object.keys(files))('generated/%s matches the sources', (fileName) => {
  const isCurrent = readFileSync(join(GENERATED_DIRECTORY, fileName), 'utf8') === files[fileName];
  expect(isCurrent, 'run "npm run catalog:build"').toBe(true);
});

test('keeps the bundled data under 600 kB', () => {
  // Hermes stores an ASCII string in one byte a character, and any other as UTF-16.
  const countBytes = (text) => text.length * (/\P{ASCII}/u.test(text) ? 2 : 1);
  const sections = Object.values(JSON.parse(files['catalog.json']));
  expect(sections.reduce((total, text) => total + countBytes(text), 0)).toBeLessThan(
    MAX_BUNDLED_BYTES,
  );
});
