import { isEntryUnresolved, joinNames, MAX_ITEMS_PER_MEAL, sumKcal } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { LiveText } from '../common/LiveText.js';

/** The button that logs `entries`, disabled with the reason while they cannot be stored. */
export function ResultFooter({ entries, onLog }) {
  const { t, language, formatKcal } = useTranslation();
  const unresolvedNames = entries.filter(isEntryUnresolved).map(({ item }) => item.name);

  function getValidationMessage() {
    if (unresolvedNames.length > 0)
      return t('aiResult.needsKcal', { names: joinNames(unresolvedNames, language) });
    return (
      entries.length > MAX_ITEMS_PER_MEAL && t('errors.tooManyItems', { max: MAX_ITEMS_PER_MEAL })
    );
  }
  const validationMessage = getValidationMessage();

  return (
    <>
      {validationMessage && (
        <LiveText isAlert variant="captionStrong" color="orange" align="center" numberOfLines={2}>
          {validationMessage}
        </LiveText>
      )}
      <Button
        label={`${t('addSheet.log')} · ${formatKcal(sumKcal(entries.map(({ item }) => item)))}`}
        isDisabled={entries.length === 0 || Boolean(validationMessage)}
        onPress={onLog}
      />
    </>
  );
}
