import {
  ACTIVITY_LEVELS,
  AMOUNTS,
  CLIENT_SORT_ORDERS,
  DISH_CATEGORIES,
  GOALS,
  GRAPH_PERIODS,
  LANGUAGES,
  RECORD_TYPES,
  ROLES,
  SEXES,
  SLOTS,
  UNIT_SYSTEMS,
} from '@tsugimeshi/core';
import { describe, expect, it } from 'vitest';
import { MESSAGES } from '../../client/src/i18n/messages/index.js';
import { readClientSources, selectNodes } from './support/clientSources.js';
import { MESSAGES_BY_KEY } from './support/messageTexts.js';

const KEYS = [...MESSAGES_BY_KEY.keys()];

function isTranslateArgument(node) {
  const { parent } = node;
  if (parent.type === 'CallExpression') {
    return parent.callee.name === 't' && parent.arguments[0] === node;
  }
  const isBranch = ['ConditionalExpression', 'LogicalExpression'].includes(parent.type);
  return isBranch && isTranslateArgument(parent);
}

/** Returns the keys in `code`, with `*` for each expression of a template literal. */
const listKeyReferences = (code) =>
  selectNodes(code, 'Literal[value=type(string)], TemplateLiteral').flatMap((node) => {
    const text = node.value ?? node.quasis.map(({ value }) => value.cooked).join('*');
    const namespace = text.match(/^(\w+)\.[\w.*]+$/)?.[1];
    return isTranslateArgument(node) || Object.hasOwn(MESSAGES, namespace) ? [text] : [];
  });

function resolveReference(reference) {
  const pattern = new RegExp(`^${reference.replaceAll('.', '\\.').replaceAll('*', '\\w+')}$`);
  return KEYS.filter((key) => pattern.test(key));
}

const listPlaceholders = (text) => [...new Set(text.match(/%\{\w+\}/g))].sort();

describe('key references', () => {
  const references = readClientSources().flatMap(({ path, code }) =>
    listKeyReferences(code).map((text) => ({ path, text, keys: resolveReference(text) })),
  );

  it('are found in calls, constants and templates, also with an unknown namespace', () => {
    const code = "t(isNew ? 'hom.title' : `common.slot.${slot}`); open('meal.ate', 'photo.jpg');";
    expect(listKeyReferences(code)).toEqual(['hom.title', 'common.slot.*', 'meal.ate']);
  });

  it('each have a message', () => {
    expect(references.filter(({ keys }) => keys.length === 0)).toEqual([]);
  });

  it('cover every message', () => {
    const usedKeys = new Set(references.flatMap(({ keys }) => keys));
    expect(KEYS.filter((key) => !usedKeys.has(key))).toEqual([]);
  });

  it.each([
    ['account.delete.description', ROLES],
    ['account.export.description', ROLES],
    ['auth.role', ROLES],
    ['auth.roleHint', ROLES],
    ['common.slot', SLOTS],
    ['common.amount', AMOUNTS],
    ['goal.activity', ACTIVITY_LEVELS],
    ['goal.activityHint', ACTIVITY_LEVELS],
    ['goal.goal', GOALS],
    ['goal.sex', SEXES],
    ['links.code.invitation', ROLES],
    ['myMenu.category', DISH_CATEGORIES],
    ['pro.sort', CLIENT_SORT_ORDERS],
    ['progress.period', GRAPH_PERIODS],
    ['settings.units', UNIT_SYSTEMS],
    ['sync.recordType', RECORD_TYPES],
  ])('to %s.* have a message for each enum value', (prefix, values) => {
    expect(values.filter((value) => !MESSAGES_BY_KEY.has(`${prefix}.${value}`))).toEqual([]);
  });
});

describe('each message', () => {
  it('has a text in exactly the six languages', () => {
    for (const [key, entry] of MESSAGES_BY_KEY) {
      expect(Object.keys(entry).sort(), key).toEqual([...LANGUAGES].sort());
      for (const message of Object.values(entry)) {
        expect(message.other ?? message, key).toMatch(/^\S(.*\S)?$/s);
      }
    }
  });

  it.each(LANGUAGES)('has the placeholders of the English text in %s', (language) => {
    for (const [key, { en, [language]: message }] of MESSAGES_BY_KEY) {
      const expectedPlaceholders = listPlaceholders(en.other ?? en);
      expect(listPlaceholders(message.other ?? message), key).toEqual(expectedPlaceholders);
      // A singular form may omit a placeholder, as in "Photo added".
      const singularPlaceholders = listPlaceholders(message.one ?? '');
      expect(expectedPlaceholders, key).toEqual(expect.arrayContaining(singularPlaceholders));
    }
  });
});
