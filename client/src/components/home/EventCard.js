import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { PRINTED_MENU_METHOD } from '../addSheet/PrintedMenuSheet.js';
import { RoughEstimateSheet } from '../addSheet/RoughEstimateSheet.js';
import { useAiLogAction } from '../addSheet/useLogActions.js';
import { AiOfflineNotice } from '../ai/AiOfflineNotice.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';

/** A plan of `meal` that has only an event note, with the ways to log a meal eaten out. */
export function EventCard({ meal: { date, slot, plan }, onReplacePlan }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const canLog = date <= useToday();
  const target = { date, slot };
  const menuAction = useAiLogAction(PRINTED_MENU_METHOD, { target });

  return (
    <Card>
      <EmptyState
        icon="people"
        accent="orange"
        title={plan.eventNote}
        message={t('home.eventHint')}
      >
        {canLog && (
          <Button
            icon="restaurant"
            label={t('addSheet.rough')}
            onPress={() => openSheet(RoughEstimateSheet, { target })}
          />
        )}
        {canLog && <Button variant="tonal" {...menuAction} />}
        {canLog && menuAction.isDisabled && <AiOfflineNotice />}
        <Button variant="plain" isCompact label={t('home.chooseDish')} onPress={onReplacePlan} />
      </EmptyState>
    </Card>
  );
}
