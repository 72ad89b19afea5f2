// Scores the built-in readers, or the model at MODEL_BASE_URL. docs/ai.md explains the columns.
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { LANGUAGES, roundTo } from '@tsugimeshi/core';
import dotenv from 'dotenv';
import { createAiService } from '../src/index.js';
import { evaluateMenus } from './evaluateMenus.js';
import { evaluateSentences } from './evaluateSentences.js';

const EVALUATIONS = { sentences: evaluateSentences, menus: evaluateMenus };
const USAGE = `Usage: npm run ai:evaluate -- [sentences] [menus] [--language ${LANGUAGES.join('|')}]
  [--directory SENTENCE_DIRECTORY] [--seed TEXT] [--menu-count NUMBER] [--verbose]`;

function parseOptions() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string', multiple: true, default: LANGUAGES },
      directory: {
        type: 'string',
        default: fileURLToPath(new URL('./sentences', import.meta.url)),
      },
      seed: { type: 'string', default: String(Date.now()) },
      'menu-count': { type: 'string', default: '10' },
      verbose: { type: 'boolean' },
    },
  });
  const names = positionals.length > 0 ? positionals : Object.keys(EVALUATIONS);
  const menuCount = Number(values['menu-count']);
  const isValid =
    names.every((name) => Object.hasOwn(EVALUATIONS, name)) &&
    values.language.every((language) => LANGUAGES.includes(language)) &&
    menuCount >= 1;
  if (!isValid) throw new Error(USAGE);
  return { ...values, names, menuCount };
}

async function runEvaluations(ai, options) {
  for (const name of options.names) {
    const rows = {};
    for (const language of options.language) {
      const { counts, misses } = await EVALUATIONS[name](ai, language, options);
      rows[language] = { percent: roundTo((100 * counts.correct) / counts.total, 1), ...counts };
      if (options.verbose) console.log(misses.join('\n'));
    }
    console.log(name === 'menus' ? `menus, seed ${options.seed}` : name);
    console.table(rows);
  }
}

dotenv.config({ quiet: true });
const { MODEL_BASE_URL: baseUrl, MODEL_NAME: modelName, MODEL_API_KEY: apiKey } = process.env;
const ai = createAiService({
  model: baseUrl ? { baseUrl, name: modelName || undefined, apiKey } : undefined,
});
try {
  console.log(`Reader: ${baseUrl ? `the model at ${baseUrl}` : 'built in'}`);
  await runEvaluations(ai, parseOptions());
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  ai.close();
}
