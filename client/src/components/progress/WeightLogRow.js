import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useOverlay, useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { ListRow } from '../common/ListRow.js';
import { WeightSheet } from './WeightSheet.js';

/** One weigh-in; pressing it opens its editor. */
export function WeightLogRow({ log, style }) {
  const { formatDay } = useTranslation();
  const { openSheet } = useOverlay();
  const isLargeText = useIsLargeText();
  const dayText = formatDay(log.date, useToday());
  const weightText = useWeightFormat(useProfile()).formatWeight(log.kg);
  return (
    <ListRow
      aria-label={`${dayText}, ${weightText}`}
      title={dayText}
      subtitle={isLargeText && weightText}
      trailing={
        <>
          {!isLargeText && <AppText color="textSecondary">{weightText}</AppText>}
          <Icon name="chevron-forward" size={18} color="textMuted" />
        </>
      }
      onPress={() => openSheet(WeightSheet, { editedLog: log })}
      style={style}
    />
  );
}
