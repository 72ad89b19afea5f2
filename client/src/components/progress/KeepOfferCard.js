import { answerKeepOffer, isKeepOfferDue, putRecord } from '@tsugimeshi/core';
import { useCommit } from '../../hooks/useCommit.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightOnDate } from '../../hooks/useWeightOnDate.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';

/** Offers the goal "keep" when the target is reached. Either answer ends the offer on all devices. */
export function KeepOfferCard() {
  const { t } = useTranslation();
  const commit = useCommit();
  const profile = useProfile();
  const weightKg = useWeightOnDate(useToday());
  if (!isKeepOfferDue(profile, weightKg)) return null;

  const saveAnswer = (isAccepted, undoMessage) =>
    commit([putRecord('profile', answerKeepOffer(profile, isAccepted))], undoMessage);

  return (
    <Card aria-live="polite">
      <EmptyState
        icon="flag"
        accent="orange"
        title={t('goal.reached')}
        message={t('goal.keepOffer')}
      />
      <Button label={t('goal.goal.keep')} onPress={() => saveAnswer(true, t('goal.keepSaved'))} />
      <Button
        variant="plain"
        isCompact
        label={t('common.notNow')}
        onPress={() => saveAnswer(false)}
      />
    </Card>
  );
}
