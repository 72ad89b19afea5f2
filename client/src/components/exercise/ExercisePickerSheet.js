import { EXERCISE_CATEGORIES, listExercises } from '@tsugimeshi/catalog';
import { searchExercises } from '@tsugimeshi/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useRecentExercises } from '../../hooks/useRecentExercises.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ChipScroller } from '../common/ChipScroller.js';
import { EmptyState } from '../common/EmptyState.js';
import { ListRow } from '../common/ListRow.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { SearchField } from '../common/SearchField.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { getExerciseAppearance } from './exerciseAppearances.js';

/** Returns the list entries of one section: its header, then its exercises. */
const listSectionEntries = (title, exercises) =>
  exercises.length === 0
    ? []
    : [
        { key: title, title },
        ...exercises.map((exercise) => ({ key: `${title}:${exercise.id}`, exercise })),
      ];

/** Lists the exercise types, recent ones first. It closes and then calls `onSelect(exercise)`. */
export function ExercisePickerSheet({ onSelect, onClose }) {
  const { t, language } = useTranslation();
  const recentExercises = useRecentExercises();
  // A search covers every category, and choosing a category ends the search.
  const [{ query = '', category = 'all' }, setFilter] = useState({});
  const getCategoryName = (name) => t(`exercise.category.${name}`);

  const matches = searchExercises(listExercises(language), query, getCategoryName);
  const isUnfiltered = category === 'all' && query.trim() === '';
  const entries = [
    ...listSectionEntries(t('exercise.recent'), isUnfiltered ? recentExercises : []),
    ...(category === 'all' ? EXERCISE_CATEGORIES : [category]).flatMap((name) =>
      listSectionEntries(
        getCategoryName(name),
        matches.filter((exercise) => exercise.category === name),
      ),
    ),
  ];

  function handleSelect(exercise) {
    onClose();
    onSelect(exercise);
  }

  const renderEntry = ({ item: { title, exercise } }) =>
    exercise ? (
      <ListRow
        {...getExerciseAppearance(exercise)}
        title={exercise.name}
        onPress={() => handleSelect(exercise)}
      />
    ) : (
      <View style={styles.header}>
        <SectionHeader title={title} />
      </View>
    );

  return (
    <SheetLayout title={t('exercise.choose')} isFullHeight>
      <SearchField
        label={t('exercise.search')}
        value={query}
        onChangeText={(text) => setFilter({ query: text })}
      />
      <ChipScroller
        label={t('exercise.category')}
        options={['all', ...EXERCISE_CATEGORIES].map((value) => ({
          value,
          label: getCategoryName(value),
        }))}
        value={category}
        onChange={(value) => setFilter({ category: value })}
      />
      <RecyclerList
        key={`${category}:${query}`}
        data={entries}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => (entry.exercise ? 'exercise' : 'header')}
        renderItem={renderEntry}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('exercise.noMatch')}
            message={t('exercise.noMatchHint')}
          />
        }
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.ms, paddingBottom: SPACING.xs },
});
