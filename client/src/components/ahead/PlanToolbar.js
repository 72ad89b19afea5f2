import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { usePlanGenerators } from '../../hooks/usePlanGenerators.js';
import { useIsOnline } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AiOfflineNotice } from '../ai/AiOfflineNotice.js';
import { useAiLimitGuard } from '../ai/useAiLimitGuard.js';
import { Notice } from '../common/Notice.js';
import { ToolbarButton } from './ToolbarButton.js';

/** The actions that plan the whole week from `startDate`. */
export function PlanToolbar({ startDate }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const runWithinLimit = useAiLimitGuard();
  const { autoFill, fillFromLastWeek, missingDayCount, isLoading } = usePlanGenerators(startDate);
  const isDisabled = missingDayCount > 0;
  const hint =
    isDisabled && !isLoading ? t('ahead.lockedHint', { count: missingDayCount }) : undefined;

  return (
    <View style={styles.toolbar}>
      <View style={styles.actions}>
        <ToolbarButton
          icon="color-wand"
          label={t('ahead.autoFill')}
          accessibilityHint={hint}
          isDisabled={isDisabled}
          onPress={autoFill}
        />
        <ToolbarButton
          icon="repeat"
          label={t('ahead.fromLastWeek')}
          accessibilityHint={hint}
          isDisabled={isDisabled}
          onPress={fillFromLastWeek}
        />
        <ToolbarButton
          icon="sparkles"
          accent="blue"
          label={t('aiPlan.title')}
          isDisabled={!isOnline}
          onPress={() => runWithinLimit(() => navigation.navigate('AiPlan', { startDate }))}
        />
      </View>
      {hint && <Notice accent="blue" message={hint} />}
      {!isOnline && <AiOfflineNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
