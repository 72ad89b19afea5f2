import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { AppText } from '../common/AppText.js';
import { Card } from '../common/Card.js';
import { Fill } from '../common/Fill.js';
import { Row } from '../common/Row.js';

const MAX_ROW_COUNT = 7;

/** The last of `weightLogs` as exact figures, newest first, above the start weight of `profile`. */
export function RecentWeightsCard({ weightLogs, profile, today }) {
  const { t, formatDay } = useTranslation();
  const { formatWeight } = useWeightFormat(profile);
  const recentLogs = weightLogs.slice(-MAX_ROW_COUNT).reverse();

  const renderRow = (label, kg) => (
    <Row key={label} accessible>
      <Fill>
        <AppText color="textSecondary">{label}</AppText>
      </Fill>
      <AppText variant="bodyStrong">{formatWeight(kg)}</AppText>
    </Row>
  );

  return (
    <Card role="group" aria-label={t('pro.recentWeights')} title={t('pro.recentWeights')}>
      {recentLogs.map(({ date, kg }) => renderRow(formatDay(date, today), kg))}
      {profile.startWeightKg !== null && renderRow(t('goal.startWeight'), profile.startWeightKg)}
    </Card>
  );
}
