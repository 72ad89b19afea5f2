import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Grid } from '../components/common/Grid.js';
import { Screen } from '../components/common/Screen.js';
import { DishCard } from '../components/dish/DishCard.js';
import { DishPickerSheet } from '../components/dish/DishPickerSheet.js';
import { DISH_FILTERS } from '../components/myMenu/dishFilters.js';
import { DishFormSheet } from '../components/myMenu/DishFormSheet.js';
import { MyMenuHeader } from '../components/myMenu/MyMenuHeader.js';
import { SPACING } from '../constants/theme.js';
import { useDishActions } from '../hooks/useDishActions.js';
import { useAvoidFilter, useSlotDishes } from '../hooks/useDishes.js';
import { useIsLargeText } from '../hooks/useIsLargeText.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useOverlay } from '../hooks/useRuntime.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The user's dishes for each slot. Route param: `slot`, the one shown first. */
export function MyMenuScreen({ route }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { addStandardDishes } = useDishActions();
  const isAvoided = useAvoidFilter();
  const [slot, setSlot] = useState(route.params?.slot ?? 'breakfast');
  const [filterName, setFilterName] = useState('all');
  const dishes = useSlotDishes()[slot].filter(DISH_FILTERS[filterName]);
  const columnCount = (useIsLargeText() ? 1 : 2) + (useIsWideLayout() ? 1 : 0);

  const handleAddStandard = () =>
    openSheet(DishPickerSheet, {
      title: t('myMenu.addStandard'),
      subtitle: t(`common.slot.${slot}`),
      slot,
      isStandardOnly: true,
      onConfirm: (_, standardDishes) => addStandardDishes(standardDishes, slot),
    });
  const handleCreate = () => openSheet(DishFormSheet, { initialFields: { slots: [slot] } });

  const renderDish = ({ item: dish }) => (
    <View style={[styles.cell, { width: `${100 / columnCount}%` }]}>
      <DishCard
        dish={dish}
        badge={isAvoided(dish) && t('myMenu.avoided')}
        pictureHeight={116}
        onPress={() => openSheet(DishFormSheet, { dish })}
        style={styles.stretched}
      />
    </View>
  );

  const footer = (
    <Grid columnCount={2}>
      <Button
        variant="secondary"
        isCompact
        icon="search"
        label={t('myMenu.addStandard')}
        onPress={handleAddStandard}
        style={styles.stretched}
      />
      <Button
        isCompact
        icon="add"
        label={t('myMenu.create')}
        onPress={handleCreate}
        style={styles.stretched}
      />
    </Grid>
  );

  return (
    <Screen title={t('navigation.myMenu')} isScrollable={false} footer={footer}>
      <FlatList
        key={columnCount}
        data={dishes}
        numColumns={columnCount}
        keyExtractor={(dish) => dish.id}
        renderItem={renderDish}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <MyMenuHeader
            slot={slot}
            filterName={filterName}
            onChangeSlot={setSlot}
            onChangeFilter={setFilterName}
          />
        }
        ListEmptyComponent={
          <Card style={styles.emptyCard}>
            <EmptyState icon="book" title={t('meal.empty')} message={t('myMenu.emptyMessage')} />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.sm },
  cell: { padding: SPACING.xs },
  stretched: { flexGrow: 1 },
  emptyCard: { margin: SPACING.xs },
});
