// A term is one spelling of a food: `{key, atoms, kind, id, language, isAlias}`, where `kind` is
// `own`, `dish`, `rough` or `ingredient`.
import {
  getCuisineForLanguage,
  getDish,
  listDishes,
  listDishTerms,
  listRoughEstimates,
  localizeDish,
} from '@tsugimeshi/catalog';
import { groupBy } from '@tsugimeshi/core';
import { createTerm } from '../text/atoms.js';
import { listKanaSpellings } from '../text/kanaSpellings.js';
import { listFeatures } from '../text/similarity.js';
import { getIngredientFood, listAllIngredientTerms } from './ingredientFoods.js';
import { listNearestNameTerms } from './listNearestNameTerms.js';

const KIND_COSTS = { own: -0.1, dish: 0, rough: 0.02, ingredient: 0.03 };
const ALIAS_COST = 0.01;
const NEAREST_NAME_COST = 0.005;
const OTHER_CUISINE_COST = 0.004;
const OTHER_SCRIPT_VARIANT_COST = 0.015;
const OTHER_LANGUAGE_COST = 0.15;
// Shorter names collide across languages: English "tom" and "me" against Vietnamese "tôm" and "mè".
const MIN_FOREIGN_LATIN_LENGTH = 5;
const MIN_KANA_SPELLING_LENGTH = 3;

// A set that is named by listing its dishes would drop the amounts written for each of them.
const LIST_NAME_PATTERN = / (and|with|và|với) |[와과] |.と.|配/;

const CONTAINER_NAME_PATTERN = /^(bowl|cup|glass|slice) of /i;
const CHOICE_SEPARATOR_PATTERN = /[・·或]| or | hoặc /;

const isChinese = (language) => language.startsWith('zh');

/** Indexes `entries` (`{text, kind, id, language}`) by key and by similarity feature. */
function indexTerms(entries) {
  const terms = [];
  const termsByFeature = new Map();
  // Terms share their atoms and have one shape, which keeps the catalog's index small.
  const atomsByText = new Map();
  function getSharedAtom({ text, key, accents, script }) {
    if (!atomsByText.has(text)) atomsByText.set(text, { text, key, accents, script });
    return atomsByText.get(text);
  }

  function addTerm(text, { kind, id, language, cuisine, isAlias, isNearest }) {
    const spelling = createTerm(text);
    const { key } = spelling;
    if (!key) return;
    const atoms = spelling.atoms.map(getSharedAtom);
    const features = listFeatures(spelling);
    const featureCount = features.length;
    const term = { key, atoms, featureCount, kind, id, language, cuisine, isAlias, isNearest };
    terms.push(term);
    for (const feature of features) {
      if (termsByFeature.has(feature)) termsByFeature.get(feature).push(term);
      else termsByFeature.set(feature, [term]);
    }
  }

  for (const entry of entries) {
    const { text } = entry;
    const variants = new Set([text, text.replace(/\s*[(（].*/, ''), text.replace(/[・,]/g, ' ')]);
    for (const variant of variants) addTerm(variant, entry);
  }
  const words = terms.flatMap(({ atoms, language }) =>
    atoms.filter(({ script }) => script === 'latin').map(({ key }) => ({ key, language })),
  );
  return {
    termsByKey: groupBy(terms, ({ key }) => key),
    termsByFeature,
    wordsByInitial: groupBy(words, ({ key }) => key[0]),
    maxAtomCount: terms.reduce((count, { atoms }) => Math.max(count, atoms.length), 0),
  };
}

const listDishEntries = (dishes, kind) =>
  dishes.flatMap(({ id, items, cuisine }) =>
    listDishTerms(id)
      .filter(({ text }) => items.length === 1 || !LIST_NAME_PATTERN.test(text))
      .filter(({ text }) => !CONTAINER_NAME_PATTERN.test(text))
      .map((term) => ({ ...term, id, kind, cuisine })),
  );

/** Returns `entries` with the other spellings of their Japanese names, where no entry has those. */
function addKanaSpellings(entries) {
  const japaneseEntries = entries.filter(({ language }) => language === 'ja');
  const knownTexts = new Set(japaneseEntries.map(({ text }) => text));
  const otherSpellings = japaneseEntries.flatMap((entry) =>
    listKanaSpellings(entry.text)
      .filter((text) => text.length >= MIN_KANA_SPELLING_LENGTH && !knownTexts.has(text))
      .map((text) => ({ ...entry, text, isAlias: true })),
  );
  return [...entries, ...otherSpellings];
}

let catalogIndex;

/** Returns the index of the catalog's names in every language, building it on first use. */
export function getCatalogIndex() {
  catalogIndex ??= indexTerms(
    addKanaSpellings([
      ...listDishEntries(listDishes('en'), 'dish'),
      ...listDishEntries(listRoughEstimates('en'), 'rough').flatMap((entry) =>
        entry.text.split(CHOICE_SEPARATOR_PATTERN).map((text) => ({ ...entry, text })),
      ),
      ...listNearestNameTerms().map((term) => ({ ...term, kind: 'dish' })),
      ...listAllIngredientTerms().map((term) => ({ ...term, kind: 'ingredient' })),
    ]),
  );
  return catalogIndex;
}

/** Returns the cost of reading `term` in a text in `textLanguage`; a lower cost wins a tie. */
export function getTermCost(
  { kind, cuisine, key, atoms, language, isAlias, isNearest },
  textLanguage,
) {
  if (kind === 'own') return KIND_COSTS.own;
  const isOtherCuisine = cuisine !== getCuisineForLanguage(textLanguage);
  const cost =
    KIND_COSTS[kind] +
    (isAlias ? ALIAS_COST : 0) +
    (isNearest ? NEAREST_NAME_COST : 0) +
    (isOtherCuisine ? OTHER_CUISINE_COST : 0);
  if (language === textLanguage) return cost;
  if (isChinese(language) && isChinese(textLanguage)) return cost + OTHER_SCRIPT_VARIANT_COST;
  const minLatinLength = MIN_FOREIGN_LATIN_LENGTH - (language === 'en' ? 1 : 0);
  const minLength = atoms[0].script === 'latin' ? minLatinLength : 2;
  return key.length >= minLength ? cost + OTHER_LANGUAGE_COST : Infinity;
}

/**
 * Returns the foods that one request resolves against: the catalog, named in `language`, and
 * `ownDishes`, the dishes that the user named. `textLanguage` is the expected language of the input.
 */
export function createFoodIndex({ language, textLanguage = language, ownDishes = [] }) {
  const ownIndex = indexTerms(
    ownDishes.map(({ name }, id) => ({ text: name, kind: 'own', id, language })),
  );
  const indexes = [ownIndex, getCatalogIndex()];
  const lookUp = (mapName, key) =>
    [].concat(...indexes.map((index) => index[mapName].get(key) ?? []));
  return {
    language,
    textLanguage,
    maxAtomCount: Math.max(...indexes.map((index) => index.maxAtomCount)),
    listTerms: (key) => lookUp('termsByKey', key),
    listTermsWithFeature: (feature) => lookUp('termsByFeature', feature),
    listWordsWithInitial: (initial) => lookUp('wordsByInitial', initial),
    getFood({ kind, id }) {
      if (kind === 'own') return localizeDish(ownDishes[id], language);
      return kind === 'ingredient' ? getIngredientFood(id, language) : getDish(id, language);
    },
  };
}
