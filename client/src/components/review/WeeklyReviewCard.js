import { addDays, compareStrings, DAYS_PER_WEEK } from '@tsugimeshi/core';
import { useState } from 'react';
import { useAiActions } from '../../hooks/useAiActions.js';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useMealsOfDays } from '../../hooks/useDayMeals.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AiButton } from '../ai/AiButton.js';
import { AiStatus } from '../ai/AiStatus.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { ReviewPage } from './ReviewPage.js';

/** Pages through the stored weekly reviews, newest first, and requests one of the last seven days. */
export function WeeklyReviewCard() {
  const { t, language } = useTranslation();
  const { saveReview } = useAiActions();
  const startDate = addDays(useToday(), 1 - DAYS_PER_WEEK);
  const { days } = useMealsOfDays(startDate, DAYS_PER_WEEK);
  const recordCount = days.flatMap(Object.values).flatMap((meal) => meal.logs).length;
  const request = useAiRequest('review', { fields: { startDate }, recordCount });
  const [index, setIndex] = useState(0);
  // Each counted month holds a review, so this reaches the one before the displayed one.
  const { records } = useRecords('weeklyReview', { monthCount: index + 2 });
  const reviews = [...records].sort((first, second) => compareStrings(second.id, first.id));
  const isUpToDate = reviews.some(
    (review) => review.id === startDate && (review.language ?? language) === language,
  );

  async function handleRequest() {
    const reply = await request.send();
    if (reply && (await saveReview(reply))) setIndex(0);
  }

  return (
    <Card role="group" aria-label={t('review.title')} title={t('review.title')}>
      {reviews[index] ? (
        <ReviewPage
          review={reviews[index]}
          hasEarlier={index < reviews.length - 1}
          hasLater={index > 0}
          onEarlier={() => setIndex(index + 1)}
          onLater={() => setIndex(index - 1)}
        />
      ) : (
        <AppText color="textSecondary">{t('review.hint')}</AppText>
      )}
      {!isUpToDate && (
        <>
          <AiButton
            variant="tonal"
            request={request}
            label={t('review.request')}
            pendingLabel={t('review.writing')}
            onPress={handleRequest}
          />
          <AiStatus />
        </>
      )}
    </Card>
  );
}
