import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LoadingState } from '../common/LoadingState.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { DiaryDayCard } from './DiaryDayCard.js';

/** The dieter's own `days` as cards whose rows open Meal detail or Exercise. */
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
        isOnlyDay={days.length === 1 && !isLoading}
        onSelectMeal={({ date, slot }) => navigation.navigate('MealDetail', { date, slot })}
        onSelectExercise={() => navigation.navigate('Exercise', { date: day.date })}
        onAdd={onAdd}
      />
    </View>
  );

  return (
    <RecyclerList
      data={days}
      keyExtractor={(day) => day.date}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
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
