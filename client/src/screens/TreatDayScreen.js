import { DEFAULT_TREAT_SLOT, listTreatTargets, TREAT_WEEK_COUNT } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { FieldFrame } from '../components/common/FieldFrame.js';
import { Notice } from '../components/common/Notice.js';
import { Screen } from '../components/common/Screen.js';
import { SlotSelector } from '../components/meal/SlotSelector.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { TreatDishCard } from '../components/treatDay/TreatDishCard.js';
import { WeekdaySelector } from '../components/treatDay/WeekdaySelector.js';
import { SPACING } from '../constants/theme.js';
import { useProfile } from '../hooks/useRecords.js';
import { useNow } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useTreatDay } from '../hooks/useTreatDay.js';

const SATURDAY = 6;
const DEFAULT_FIELDS = { items: [], weekday: SATURDAY, slot: DEFAULT_TREAT_SLOT };

/** Sets the dish, weekday and slot of the weekly treat. */
export function TreatDayScreen() {
  const { t, formatDay } = useTranslation();
  const now = useNow();
  const { mealTimes } = useProfile();
  const { treatDay, saveTreatDay, deleteTreatDay } = useTreatDay();
  const [edits, setEdits] = useState(null);
  const leaveScreen = useScreenDiscardGuard(edits !== null);
  const fields = { ...DEFAULT_FIELDS, ...treatDay, ...edits };
  const hasDish = fields.items.length > 0;
  const [nextTarget] = listTreatTargets(fields, now, mealTimes);

  const handleChange = (changedFields) =>
    setEdits((previousEdits) => ({ ...previousEdits, ...changedFields }));

  async function handleSave() {
    if (!(await saveTreatDay(fields))) return;
    leaveScreen();
    setEdits(null);
  }

  async function handleDelete() {
    if (await deleteTreatDay()) setEdits(null);
  }

  return (
    <Screen
      title={t('navigation.treatDay')}
      footer={
        <Button label={t('common.save')} isDisabled={!edits || !hasDish} onPress={handleSave} />
      }
    >
      <TreatDishCard items={fields.items} slot={fields.slot} onChange={handleChange} />
      <Card style={styles.card}>
        <FieldFrame label={t('treatDay.weekday')}>
          <WeekdaySelector
            label={t('treatDay.weekday')}
            value={fields.weekday}
            onChange={(weekday) => handleChange({ weekday })}
          />
        </FieldFrame>
        <FieldFrame label={t('common.meal')}>
          <SlotSelector value={fields.slot} onChange={(slot) => handleChange({ slot })} />
        </FieldFrame>
        {hasDish && (
          <Notice
            icon="gift"
            accent="purple"
            message={t('treatDay.summary', {
              date: formatDay(nextTarget.date, now.date),
              weekCount: TREAT_WEEK_COUNT,
            })}
          />
        )}
      </Card>
      {treatDay && <Button variant="caution" label={t('treatDay.delete')} onPress={handleDelete} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.md } });
