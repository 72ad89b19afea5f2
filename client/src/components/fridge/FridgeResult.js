import { joinNames } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SampleNotice } from '../ai/SampleNotice.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { FridgeSuggestionCard } from './FridgeSuggestionCard.js';

/** The ingredients and the suggested dishes of a fridge `reply`. `onEdit` returns to the input. */
export function FridgeResult({ reply, onEdit }) {
  const { t, language } = useTranslation();
  const joinIngredients = (isKnown) =>
    joinNames(
      reply.ingredients.filter(({ id }) => (id !== null) === isKnown).map(({ name }) => name),
      language,
    );
  const unknownNames = joinIngredients(false);

  return (
    <>
      <Card
        title={t('fridge.ingredients')}
        trailing={<Button variant="tonal" isCompact label={t('common.change')} onPress={onEdit} />}
      >
        <AppText>{joinIngredients(true)}</AppText>
        {unknownNames !== '' && (
          <AppText variant="caption" color="textSecondary">
            {t('fridge.unknown', { names: unknownNames })}
          </AppText>
        )}
        <SampleNotice reply={reply} />
      </Card>
      {reply.suggestions.map((suggestion) => (
        <FridgeSuggestionCard
          key={suggestion.dishId}
          suggestion={suggestion}
          defaultTarget={reply}
        />
      ))}
      <AppText variant="caption" color="textOnBackground" align="center">
        {t('fridge.note')}
      </AppText>
    </>
  );
}
