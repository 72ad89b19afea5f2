import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useClientDiary } from '../../hooks/useClientRecords.js';
import { useListEndPadding } from '../../hooks/useListEndPadding.js';
import { useIsOnline, useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';
import { QueryStatus } from '../common/QueryStatus.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { DiaryDayCard } from '../diary/DiaryDayCard.js';
import { ClientMealSheet } from './ClientMealSheet.js';

/** A client's logged days, newest first. Earlier ones load as the list scrolls. */
export function ClientDiary({ clientId, today }) {
  const { t, formatDay } = useTranslation();
  const { openSheet } = useOverlay();
  const endPadding = useListEndPadding();
  const isOnline = useIsOnline();
  const query = useClientDiary(clientId, today);
  const { data: days, hasNextPage, isFetchingNextPage, isFetchNextPageError } = query;

  // By default the next page would cancel a refetch, and with it a live update.
  const handleLoadMore = () => hasNextPage && query.fetchNextPage({ cancelRefetch: false });

  const renderItem = ({ item: day }) => (
    <View style={styles.item}>
      <DiaryDayCard
        day={day}
        title={formatDay(day.date, today)}
        onSelectMeal={(meal) => openSheet(ClientMealSheet, { clientId, meal, today })}
      />
    </View>
  );

  const emptyState = (
    <EmptyState icon="reader" title={t('pro.emptyDiary')} message={t('pro.emptySectionHint')} />
  );
  const loadMoreButton = (
    <Button
      variant="plain"
      label={t(isFetchNextPageError ? 'common.retry' : 'pro.earlierDays')}
      isLoading={isFetchingNextPage}
      isDisabled={!isOnline}
      onPress={handleLoadMore}
    />
  );

  return (
    <>
      <View style={styles.status}>
        <QueryStatus query={query} />
      </View>
      {days && (
        <RecyclerList
          data={days}
          keyExtractor={(day) => day.date}
          renderItem={renderItem}
          ListEmptyComponent={emptyState}
          ListFooterComponent={hasNextPage ? loadMoreButton : null}
          onEndReached={handleLoadMore}
          contentContainerStyle={[styles.content, endPadding]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  content: { paddingHorizontal: SPACING.md },
  item: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
