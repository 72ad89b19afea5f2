import { createAvoidFilter } from '@tsugimeshi/catalog';
import { useMemo } from 'react';
import { useRecords } from './useRecords.js';
import { useDiary, useReplicaState } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/** Returns the user's frequent and stored dishes for each slot, ranked and localized. */
export function useSlotDishes() {
  const { selectSlotDishes } = useDiary();
  const { language } = useTranslation();
  return useReplicaState((state) => selectSlotDishes(state, language));
}

/** Returns a predicate that is true for a dish which one of the user's avoid terms excludes. */
export function useAvoidFilter() {
  const { records: avoidTerms } = useRecords('avoidTerm');
  const { language } = useTranslation();
  return useMemo(() => {
    const termTexts = avoidTerms.map((term) => term.text);
    return createAvoidFilter(termTexts, language);
  }, [avoidTerms, language]);
}
