import { getExercise } from '@tsugimeshi/catalog';
import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Row } from '../common/Row.js';
import { Touchable } from '../common/Touchable.js';
import { getExerciseAppearance } from '../exercise/exerciseAppearances.js';

/** One exercise `log` in a diary day. With `onPress` it is a button. */
export function DiaryExerciseRow({ log: { type, minutes, kcal }, onPress }) {
  const styles = useStyles();
  const { t, language, formatKcal } = useTranslation();
  const exercise = getExercise(type, language) ?? { name: type };
  const { icon, accent } = getExerciseAppearance(exercise);
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row}>
      <Icon name={icon} size={18} color={accent} />
      <Row gap="xs" isWrapping style={styles.text}>
        <AppText variant="captionStrong">{exercise.name}</AppText>
        <AppText variant="caption" color="textSecondary">
          {`${t('exercise.minutes', { minutes })} · ${formatKcal(kcal)}`}
        </AppText>
      </Row>
    </Container>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.ms,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.tile,
  },
  text: { flex: 1, justifyContent: 'space-between' },
}));
