import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useDishSearch } from '../../hooks/useDishSearch.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { EmptyState } from '../common/EmptyState.js';
import { Icon } from '../common/Icon.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { DishRow } from './DishRow.js';

/** Each keystroke renders every mounted row again, so few are kept outside the viewport. */
const DRAW_DISTANCE_PX = 120;

const isHeader = (entry) => typeof entry === 'string';
const prependHeader = (title, dishes) => (dishes.length > 0 ? [title, ...dishes] : []);

/** The checkable search results of the dish picker: the user's dishes first. */
export const DishPickerList = memo(function DishPickerList(props) {
  const { query, slot, isStandardOnly, selectedDishes, onToggle } = props;
  const { t } = useTranslation();
  const { ownDishes, standardDishes } = useDishSearch({ query, slot, isStandardOnly });
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  function renderEntry({ item: entry }) {
    if (isHeader(entry)) {
      return (
        <View style={styles.header}>
          <SectionHeader title={entry} />
        </View>
      );
    }
    const isSelected = selectedDishes.some((dish) => dish.id === entry.id);
    return (
      <DishRow
        dish={entry}
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => onToggle(entry)}
        trailing={
          <Icon
            name={isSelected ? 'checkmark-circle' : 'add-circle-outline'}
            size={28}
            color={isSelected ? 'primary' : 'textMuted'}
          />
        }
      />
    );
  }

  return (
    <RecyclerList
      ref={listRef}
      drawDistance={DRAW_DISTANCE_PX}
      data={[
        ...prependHeader(t('navigation.myMenu'), ownDishes),
        ...prependHeader(t('picker.standardDishes'), standardDishes),
      ]}
      keyExtractor={(entry) => entry.id ?? entry}
      getItemType={(entry) => (isHeader(entry) ? 'header' : 'dish')}
      renderItem={renderEntry}
      ListEmptyComponent={
        <EmptyState icon="search" title={t('picker.noMatch')} message={t('picker.noMatchHint')} />
      }
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
});
