import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Row } from '../common/Row.js';
import { WeightSheet } from './WeightSheet.js';

/** `latestLog`, else the start weight, with its change and the button that logs a weight. */
export function LatestWeightCard({ latestLog }) {
  const { t, formatDay } = useTranslation();
  const { openSheet } = useOverlay();
  const today = useToday();
  const profile = useProfile();
  const { formatWeight, formatChange } = useWeightFormat(profile);
  const isLargeText = useIsLargeText();
  const kg = latestLog?.kg ?? profile.startWeightKg;
  const dayText = latestLog ? formatDay(latestLog.date, today) : t('goal.startWeight');

  const renderFigure = (label, text, { variant = 'display', align } = {}) => (
    <View accessible style={styles.figure}>
      <AppText variant="captionStrong" color="textSecondary" align={align}>
        {label}
      </AppText>
      <AppText variant={variant} align={align}>
        {text}
      </AppText>
    </View>
  );

  return (
    <Card>
      <Row isWrapping style={styles.figures}>
        {renderFigure(profile.hideWeight ? t('progress.sinceStart') : dayText, formatWeight(kg))}
        {!profile.hideWeight &&
          renderFigure(t('progress.sinceStart'), formatChange(kg), {
            variant: 'heading',
            align: isLargeText ? 'left' : 'right',
          })}
      </Row>
      <Button icon="add" label={t('progress.logWeight')} onPress={() => openSheet(WeightSheet)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-start', justifyContent: 'space-between' },
  figure: { maxWidth: '100%' },
});
