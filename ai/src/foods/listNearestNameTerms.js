// nearestNames/ holds names that the catalog lacks, under the id of a dish of the same kind and about
// the same energy. They resolve as `nearest` and stay on the server; a synonym is a catalog alias.
import { readFileSync } from 'node:fs';
import { LANGUAGES } from '@tsugimeshi/core';

const loadNamesByDishId = (language) =>
  JSON.parse(readFileSync(new URL(`nearestNames/${language}.json`, import.meta.url), 'utf8'));

/** Returns `{id, text, language, isAlias, isNearest}` for each name in nearestNames/. */
export const listNearestNameTerms = () =>
  LANGUAGES.flatMap((language) =>
    Object.entries(loadNamesByDishId(language)).flatMap(([id, names]) =>
      names.map((text) => ({ id, text, language, isAlias: true, isNearest: true })),
    ),
  );
