import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LoadingState } from '../common/LoadingState.js';
import { DiaryDayCard } from './DiaryDayCard.js';

// New days arrive at the top, and must not be scrolled out of view.
const SCROLL_ANCHORING = { disabled: true };

/** The dieter's own `days` as cards whose meals open Meal detail. */
export function DiaryDayList({ days, isLoading, isPartial, onAdd, ...listProps }) {
  const { formatDay } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();

  const renderItem = ({ item: day }) => (
    <View style={styles.item}>
      <DiaryDayCard
        day={day}
        title={formatDay(day.date, today)}
        isPartial={isPartial}
        onSelectMeal={({ date, slot }) => navigation.navigate('MealDetail', { date, slot })}
        onAdd={onAdd}
      />
    </View>
  );

  return (
    <FlashList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      ListFooterComponent={isLoading ? <LoadingState /> : null}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xl },
  item: { paddingHorizontal: SPACING.md, paddingTop: SPACING.ms },
});
