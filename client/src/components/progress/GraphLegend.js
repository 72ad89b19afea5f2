import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Row } from '../common/Row.js';

/** The key of the weight graph. */
export function GraphLegend({ targetText }) {
  const styles = useStyles();
  const { t } = useTranslation();

  const renderEntry = (marker, label) => (
    <Row style={styles.entry}>
      {marker}
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Row>
  );
  const targetMarker = (
    <Row gap="xs">
      <View style={styles.dash} />
      <View style={styles.dash} />
    </Row>
  );

  return (
    <Row isWrapping style={styles.legend}>
      {renderEntry(<View style={styles.dot} />, t('progress.weighIns'))}
      {renderEntry(<View style={styles.line} />, t('progress.trend'))}
      {Boolean(targetText) &&
        renderEntry(targetMarker, t('progress.target', { weight: targetText }))}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  legend: { justifyContent: 'center', columnGap: SPACING.md, rowGap: SPACING.xs },
  entry: { gap: 6 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill, backgroundColor: colors.inputBorder },
  line: { width: 16, height: 3, borderRadius: RADIUS.pill, backgroundColor: colors.primary },
  dash: { width: 6, height: 2, backgroundColor: colors.blue },
}));
