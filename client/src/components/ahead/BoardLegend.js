import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Row } from '../common/Row.js';
import { GlowFrame } from './GlowFrame.js';

/** Explains the gradient frame of the board's cells. */
export function BoardLegend() {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Row>
      <View>
        <GlowFrame borderRadius={6} />
        <View style={styles.sample} />
      </View>
      <Fill>
        <AppText variant="caption" color="textOnBackground">
          {t('ahead.legend')}
        </AppText>
      </Fill>
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  sample: { width: 18, height: 12, margin: 2, borderRadius: 4, backgroundColor: colors.card },
}));
