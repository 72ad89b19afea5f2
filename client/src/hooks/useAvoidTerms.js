import { createAvoidFilter, listDishes } from '@tsugimeshi/catalog';
import { deleteRecord, foldText, putAvoidTerm } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { useCommit } from './useCommit.js';
import { useSlotDishes } from './useDishes.js';
import { useRecords } from './useRecords.js';
import { useTranslation } from './useTranslation.js';

/** Returns `{avoidTerms, hasTerm, addTerms, removeTerm}`, with the terms in alphabetical order. */
export function useAvoidTerms() {
  const commit = useCommit();
  const { t, language } = useTranslation();
  const { records } = useRecords('avoidTerm');

  return {
    avoidTerms: [...records].sort((first, second) =>
      first.text.localeCompare(second.text, language),
    ),
    hasTerm: (text) => records.some((term) => foldText(term.text) === foldText(text)),
    addTerms: (texts) => commit(texts.map(putAvoidTerm), t('avoidTerms.toast.added')),
    removeTerm: ({ id }) => commit([deleteRecord('avoidTerm', id)], t('avoidTerms.toast.removed')),
  };
}

/** Returns the dishes that `termText` excludes, each name once: the user's, then the catalog's. */
export function useAvoidedDishes(termText) {
  const { language } = useTranslation();
  const slotDishes = useSlotDishes();
  return useMemo(() => {
    const listedNames = new Set();
    return [...Object.values(slotDishes).flat(), ...listDishes(language)]
      .filter(createAvoidFilter([termText], language))
      .filter(({ name }) => !listedNames.has(foldText(name)) && listedNames.add(foldText(name)));
  }, [termText, slotDishes, language]);
}
