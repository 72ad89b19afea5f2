import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';

const SOURCE_DIRECTORY = new URL('../../../client/src/', import.meta.url);

const linter = new Linter();

/** Returns the syntax nodes of the JSX `code` that match the ESLint `selector`. */
export function selectNodes(code, selector) {
  const nodes = [];
  const collect = { create: () => ({ [selector]: (node) => nodes.push(node) }) };
  const problems = linter.verify(code, {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { query: { rules: { collect } } },
    rules: { 'query/collect': 'error' },
  });
  const syntaxError = problems.find(({ fatal }) => fatal);
  if (syntaxError) throw new SyntaxError(`line ${syntaxError.line}: ${syntaxError.message}`);
  return nodes;
}

/** Returns `{path, code}` for each production module of the app. */
export const readClientSources = () =>
  readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /(?<!\.test|\.integration)\.js$/.test(path))
    .map((path) => ({ path, code: readFileSync(new URL(path, SOURCE_DIRECTORY), 'utf8') }));
