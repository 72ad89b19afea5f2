import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { usePlanGenerators } from '../../hooks/usePlanGenerators.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Notice } from '../common/Notice.js';
import { ToolbarButton } from './ToolbarButton.js';

/** The actions that plan the whole week from `startDate`. */
export function PlanToolbar({ startDate }) {
  const { t } = useTranslation();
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
      </View>
      {hint && <Notice accent="blue" message={hint} />}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: SPACING.sm, marginHorizontal: -SPACING.sm, marginBottom: -SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
});
