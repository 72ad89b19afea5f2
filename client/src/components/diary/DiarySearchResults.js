import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useDiarySearch } from '../../hooks/useDiarySearch.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';
import { DiaryDayList } from './DiaryDayList.js';

/** The meals of the whole diary that match the non-blank `query`, newest first. */
export function DiarySearchResults({ query }) {
  const { t } = useTranslation();
  const { days, isLoading } = useDiarySearch(query);
  if (days.length > 0 || isLoading) {
    return <DiaryDayList key={query} days={days} isLoading={isLoading} isPartial />;
  }
  return (
    <View aria-live="polite" style={styles.empty}>
      <EmptyState
        icon="search"
        title={t('diary.noResults.title')}
        message={t('diary.noResults.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ empty: { padding: SPACING.lg } });
