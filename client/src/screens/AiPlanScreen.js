import { DAYS_PER_WEEK, previewAiPlan } from '@tsugimeshi/core';
import { useState } from 'react';
import { View } from 'react-native';
import { BoardLegend } from '../components/ahead/BoardLegend.js';
import { WeekBoard } from '../components/ahead/WeekBoard.js';
import { AiButton } from '../components/ai/AiButton.js';
import { AiStatus } from '../components/ai/AiStatus.js';
import { PreferenceCard } from '../components/aiPlan/PreferenceCard.js';
import { AppText } from '../components/common/AppText.js';
import { Button } from '../components/common/Button.js';
import { DoubleTapGuard } from '../components/common/DoubleTapGuard.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { useAiActions } from '../hooks/useAiActions.js';
import { useAiRequest } from '../hooks/useAiRequest.js';
import { useMealsOfDays } from '../hooks/useDayMeals.js';
import { useProfile } from '../hooks/useRecords.js';
import { useNow } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** Asks for preferences, then previews a generated week. Route param: `startDate`, its first day. */
export function AiPlanScreen({ navigation, route }) {
  const { startDate } = route.params;
  const { t, formatWeek } = useTranslation();
  const now = useNow();
  const { mealTimes } = useProfile();
  const { acceptProposals } = useAiActions();
  const { days } = useMealsOfDays(startDate, DAYS_PER_WEEK);
  const [preferences, setPreferences] = useState([]);
  const request = useAiRequest('plan', { fields: { startDate, preferences } });
  // Proposals have cost an AI use, so they are kept until others replace them.
  const [proposals, setProposals] = useState([]);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { days: previewDays, pendingProposals } = previewAiPlan({
    days,
    proposals,
    now,
    mealTimes,
  });
  const hasProposals = proposals.length > 0;
  const canAddAll = isPreviewing && pendingProposals.length > 0;
  const leaveScreen = useScreenDiscardGuard(
    hasProposals && pendingProposals.length === proposals.length,
  );

  async function handleGenerate() {
    const reply = await request.send();
    if (!reply) return;
    setProposals(reply.proposals);
    setIsPreviewing(true);
  }

  async function handleAddAll() {
    if (await acceptProposals(startDate, pendingProposals)) leaveScreen();
  }

  const handlePressMeal = ({ date, slot, proposal }) =>
    proposal
      ? acceptProposals(startDate, [proposal])
      : navigation.navigate('MealDetail', { date, slot });

  function renderMainAction() {
    if (canAddAll) {
      return <Button icon="add" label={t('aiPlan.addAll')} onPress={handleAddAll} />;
    }
    if (isPreviewing) return <Button label={t('common.done')} onPress={leaveScreen} />;
    return (
      <>
        {!request.error && <AiStatus />}
        <AiButton
          request={request}
          label={t('aiPlan.generate')}
          pendingLabel={t('aiPlan.generating')}
          failureActions={
            <Button
              variant="secondary"
              icon="search"
              isCompact
              label={t('aiPlan.pickMyself')}
              onPress={() => navigation.goBack()}
            />
          }
          onPress={handleGenerate}
        />
      </>
    );
  }

  const footer = (
    <>
      {renderMainAction()}
      <DoubleTapGuard contentKey={canAddAll} />
    </>
  );

  return (
    // The key starts each step scrolled to the top.
    <Screen
      key={isPreviewing ? 'preview' : 'preferences'}
      title={t('aiPlan.title')}
      footer={footer}
    >
      <AppText role="heading" aria-level={2} variant="section" align="center">
        {formatWeek(startDate, now.date)}
      </AppText>
      {hasProposals && !isPreviewing && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          isCompact
          label={t('aiResult.backToSuggestions')}
          onPress={() => setIsPreviewing(true)}
        />
      )}
      {isPreviewing ? (
        <>
          <Notice accent="blue" icon="add-circle" message={t('aiPlan.previewHint')} />
          <View>
            <WeekBoard
              days={previewDays}
              today={now.date}
              isReadOnly
              onPressMeal={handlePressMeal}
            />
            <DoubleTapGuard contentKey={pendingProposals.length} />
          </View>
          <BoardLegend />
          <Button
            variant="secondary"
            icon="options"
            label={t('aiPlan.changePreferences')}
            onPress={() => setIsPreviewing(false)}
          />
        </>
      ) : (
        <PreferenceCard
          preferences={preferences}
          isDisabled={request.isPending}
          onChange={setPreferences}
        />
      )}
    </Screen>
  );
}
