import { getExercise } from '@tsugimeshi/catalog';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { getExerciseAppearance } from '../exercise/exerciseAppearances.js';

/** One exercise `log` in a diary day. */
export function DiaryExerciseRow({ log: { type, minutes, kcal } }) {
  const styles = useStyles();
  const { t, language, formatKcal } = useTranslation();
  const exercise = getExercise(type, language) ?? { name: type };
  const { icon, accent } = getExerciseAppearance(exercise);
  return (
    <Row style={styles.row}>
      <Icon name={icon} size={18} color={accent} />
      <Row gap="xs" isWrapping style={styles.text}>
        <AppText variant="captionStrong">{exercise.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${t('exercise.minutes', { minutes })} · ${formatKcal(kcal)}`}
        </AppText>
      </Row>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tile,
  },
  text: { flex: 1, justifyContent: 'space-between' },
}));
