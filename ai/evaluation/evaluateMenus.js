import { listDishes, listDishTerms } from '@tsugimeshi/catalog';
import { foldText } from '@tsugimeshi/core';
import { createRandom } from './createRandom.js';
import { MENU_TEXTS } from './menuTexts.js';
import { readItems } from './readItems.js';
import { renderMenu } from './renderMenu.js';

const CATALOG_NAME_COUNT = 8;
const OTHER_NAME_COUNT = 6;

const foldName = (name) => foldText(name).replace(/[^\p{L}\p{N}]/gu, '');

/** A name is read if an item shows it without one wrong character or accent, or is its dish. */
const isReadAs = (name, item) =>
  [item.name, ...(item.match === 'exact' ? listDishTerms(item.dishId).map(({ text }) => text) : [])]
    .map(foldName)
    .includes(foldName(name));

/** Renders and reads `menuCount` menus in `language`. Returns `{counts, misses}`. */
export async function evaluateMenus(ai, language, { seed, menuCount }) {
  const catalogDishes = listDishes(language).filter(({ kind }) => kind === 'dish');
  const catalogTerms = new Set(
    listDishes(language).flatMap(({ id }) => listDishTerms(id).map(({ text }) => foldName(text))),
  );
  const otherNames = MENU_TEXTS[language].restaurantDishes
    .split('|')
    .filter((name) => !catalogTerms.has(foldName(name)));
  const counts = {
    total: 0,
    correct: 0,
    outsideTotal: 0,
    outsideCorrect: 0,
    extra: 0,
    failures: 0,
  };
  const misses = [];

  for (let menuIndex = 0; menuIndex < menuCount; menuIndex += 1) {
    const menuSeed = `${seed}:${language}:${menuIndex}`;
    const random = createRandom(`names:${menuSeed}`);
    const outsideNames = random.pickSeveral(otherNames, OTHER_NAME_COUNT);
    const insideNames = random
      .pickSeveral(catalogDishes, CATALOG_NAME_COUNT)
      .map(({ name }) => name);
    const dishNames = random.pickSeveral([...insideNames, ...outsideNames], Infinity);
    const images = [await renderMenu({ language, dishNames, seed: menuSeed })];
    const { items, failure } = await readItems(ai.readMenu, { language, images });

    const missedNames = dishNames.filter((name) => !items.some((item) => isReadAs(name, item)));
    const otherItems = items.filter((item) => !dishNames.some((name) => isReadAs(name, item)));
    counts.total += dishNames.length;
    counts.correct += dishNames.length - missedNames.length;
    counts.outsideTotal += outsideNames.length;
    counts.outsideCorrect += outsideNames.filter((name) => !missedNames.includes(name)).length;
    counts.extra += otherItems.length;
    counts.failures += Number(Boolean(failure));
    if (missedNames.length + otherItems.length > 0) {
      misses.push(
        `${menuSeed}: missed [${missedNames}], extra [${otherItems.map(({ name }) => name)}] ${failure ?? ''}`,
      );
    }
  }
  return { counts, misses };
}
