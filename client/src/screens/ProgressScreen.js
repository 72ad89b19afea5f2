import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { ListRow } from '../components/common/ListRow.js';
import { Screen } from '../components/common/Screen.js';
import { DiaryWeightGraphCard } from '../components/progress/DiaryWeightGraphCard.js';
import { KeepOfferCard } from '../components/progress/KeepOfferCard.js';
import { LatestWeightCard } from '../components/progress/LatestWeightCard.js';
import { WeightLogRow } from '../components/progress/WeightLogRow.js';
import { WeeklyReviewCard } from '../components/review/WeeklyReviewCard.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useWeightLogs } from '../hooks/useWeightLogs.js';

const RECENT_MONTH_COUNT = 2;
const RECENT_LOG_COUNT = 3;

export function ProgressScreen({ navigation }) {
  const { t } = useTranslation();
  const { weightLogs } = useWeightLogs(RECENT_MONTH_COUNT);

  return (
    <Screen title={t('navigation.progress')} isTab>
      <KeepOfferCard />
      <LatestWeightCard latestLog={weightLogs[0]} />
      <DiaryWeightGraphCard />
      <WeeklyReviewCard />
      {weightLogs.length > 0 && (
        <Card
          title={t('progress.weighIns')}
          trailing={
            <Button
              variant="tonal"
              isCompact
              label={t('progress.seeAll')}
              onPress={() => navigation.navigate('WeightHistory')}
            />
          }
        >
          {weightLogs.slice(0, RECENT_LOG_COUNT).map((log) => (
            <WeightLogRow key={log.id} log={log} />
          ))}
        </Card>
      )}
      <Card>
        <ListRow
          icon="lock-closed"
          accent="purple"
          title={t('bodyPhotos.title')}
          subtitle={t('progress.bodyPhotosHint')}
          onPress={() => navigation.navigate('BodyPhotos')}
        />
        <ListRow
          icon="walk"
          accent="orange"
          title={t('navigation.exercise')}
          onPress={() => navigation.navigate('Exercise')}
        />
        <ListRow
          icon="flag"
          accent="blue"
          title={t('goal.title')}
          onPress={() => navigation.navigate('Goal')}
        />
      </Card>
    </Screen>
  );
}
