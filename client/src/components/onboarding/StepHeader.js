import { View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Row } from '../common/Row.js';

/** The back button, if `onBack` is given, and the progress at the one-based `stepNumber`. */
export function StepHeader({ stepNumber, stepCount, onBack }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row role="banner" style={styles.header}>
      <View style={styles.side}>
        {Boolean(onBack) && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack} />
        )}
      </View>
      <ProgressBar
        label={t('onboarding.step', { stepNumber, stepCount })}
        value={stepNumber}
        max={stepCount}
        style={styles.track}
      />
      <AppText
        aria-hidden
        variant="bodyStrong"
        color="textOnBackground"
        align="center"
        style={styles.side}
      >
        {`${stepNumber}/${stepCount}`}
      </AppText>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors, isDark }) => ({
  header: { minHeight: SIZES.topBar, paddingHorizontal: SPACING.sm },
  side: { minWidth: SIZES.touchTarget },
  track: { flex: 1, backgroundColor: isDark ? colors.divider : colors.card },
}));
