import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useToday } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { LiveText } from '../common/LiveText.js';
import { Row } from '../common/Row.js';
import { Stepper } from '../common/Stepper.js';

/** The week, text and idea of one stored `review`, with buttons to its neighbours. */
export function ReviewPage({ review, hasEarlier, hasLater, onEarlier, onLater }) {
  const styles = useStyles();
  const { t, formatWeek } = useTranslation();

  return (
    <>
      <Stepper
        previous={{ label: t('review.earlier'), isDisabled: !hasEarlier, onPress: onEarlier }}
        next={{ label: t('review.later'), isDisabled: !hasLater, onPress: onLater }}
        gap="xs"
        style={styles.pager}
      >
        <Fill>
          <LiveText variant="bodyStrong" align="center">
            {formatWeek(review.id, useToday())}
          </LiveText>
        </Fill>
      </Stepper>
      <AppText lang={review.language} selectable>
        {review.text}
      </AppText>
      {Boolean(review.idea) && (
        <View style={styles.idea}>
          <Row gap="xs">
            <Icon name="bulb" size={16} color="blue" />
            <AppText variant="captionStrong" color="blue">
              {t('review.idea')}
            </AppText>
          </Row>
          <AppText lang={review.language}>{review.idea}</AppText>
        </View>
      )}
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  pager: { borderRadius: RADIUS.pill, backgroundColor: colors.tile },
  idea: {
    gap: SPACING.xs,
    padding: SPACING.ms,
    borderRadius: RADIUS.md,
    backgroundColor: colors.blueTint,
  },
}));
