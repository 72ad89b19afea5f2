import { expect, it } from 'vitest';
import { readClientSources, selectNodes } from './support/clientSources.js';

const TEXT_NAME_PATTERN =
  /^(alt|badge|error|body|paragraphs|suffix)$|(label|title|message|hint|placeholder|description|caption|text)$/i;

/** The positions whose value is displayed or read aloud. */
const TEXT_SELECTOR = [
  'JSXText',
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  `JSXAttribute[name.name=${TEXT_NAME_PATTERN}][name.name!="enterKeyHint"] > .value`,
  `Property[key.name=${TEXT_NAME_PATTERN}] > .value`,
  `Property[key.value=${TEXT_NAME_PATTERN}] > .value`,
  `VariableDeclarator[id.name=${TEXT_NAME_PATTERN}] > .init`,
  'CallExpression[callee.name="showToast"] > .arguments:first-child',
].join(', ');

/** The child properties that can contribute to the value of each node type. */
const VALUE_PROPERTIES = {
  ArrayExpression: ['elements'],
  AssignmentPattern: ['right'],
  ConditionalExpression: ['consequent', 'alternate'],
  JSXExpressionContainer: ['expression'],
  LogicalExpression: ['left', 'right'],
  TemplateLiteral: ['quasis', 'expressions'],
};

/** Unit symbols and input formats, which are the same in all six languages. */
const UNTRANSLATED_PATTERN = /^(cm|ft|in|name@example\.com|XXXX(-XXXX)+)$/;

function listStringValues(node) {
  if (node.type === 'TemplateElement') return [node.value.cooked];
  if (typeof node.value === 'string') return [node.value];
  if (node.callee?.property?.name === 'join') return listStringValues(node.callee.object);
  const names = node.operator === '+' ? ['left', 'right'] : (VALUE_PROPERTIES[node.type] ?? []);
  return names.flatMap((name) => node[name] ?? []).flatMap(listStringValues);
}

const findLiteralTexts = (code) =>
  selectNodes(code, TEXT_SELECTOR)
    .flatMap(listStringValues)
    .map((text) => text.trim())
    .filter((text) => /\p{L}/u.test(text) && !UNTRANSLATED_PATTERN.test(text));

it.each([
  '<AppText>Save</AppText>',
  "<AppText>{isNew ? '保存' : name}</AppText>",
  "<AppText>{[count, 'meals'].join(' ')}</AppText>",
  '<Button label="Save" />',
  '<Card title={`${count} meals`} />',
  "<View aria-label={name ?? 'Photo'} />",
  "<View accessibilityHint={'Opens ' + name} />",
  "const options = [{ value, label: 'Small' }];",
  "const Row = ({ title = 'Meal' }) => null;",
  "showToast('Saved');",
])('detects the literal text in %s', (code) => {
  expect(findLiteralTexts(code)).toHaveLength(1);
});

it('accepts translated text, punctuation and props that are not displayed', () => {
  const code = `<Row icon="add" title={t('common.add')}>{kind === 'plan' && name} · {count}</Row>`;
  expect(findLiteralTexts(code)).toEqual([]);
});

it('finds no literal text in a screen, component or hook', () => {
  const sources = readClientSources().filter(({ path }) =>
    /^(App\.js|screens|components|hooks|navigation)/.test(path),
  );
  expect(sources).not.toHaveLength(0);
  expect(
    sources.flatMap(({ path, code }) => findLiteralTexts(code).map((text) => `${path}: ${text}`)),
  ).toEqual([]);
});
