import { compareStrings } from '@tsugimeshi/core';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Touchable } from '../common/Touchable.js';
import { Photo } from '../photos/Photo.js';
import { BodyPhotoComparison } from './BodyPhotoComparison.js';

/**
 * The non-empty `bodyPhotos` records under a comparison of the two that were chosen last: at first
 * the oldest and the newest.
 */
export function BodyPhotoGallery({ bodyPhotos }) {
  const styles = useStyles();
  const { t, formatDate } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [chosenKeys, setChosenKeys] = useState([]);
  const sortedPhotos = useMemo(
    () => [...bodyPhotos].sort((first, second) => compareStrings(second.id, first.id)),
    [bodyPhotos],
  );
  const candidates = [
    ...chosenKeys.flatMap((key) => sortedPhotos.filter((photo) => photo.photoKey === key)),
    sortedPhotos[0],
    sortedPhotos.at(-1),
  ];
  const comparedPhotos = [...new Set(candidates)]
    .slice(0, 2)
    .sort((first, second) => compareStrings(first.id, second.id));

  function handleChoose({ photoKey }) {
    setChosenKeys([...new Set([photoKey, ...chosenKeys])]);
    listRef.current.scrollToTop({ animated: !isMotionReduced });
  }

  function renderItem({ item }) {
    const isSelected = comparedPhotos.includes(item);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        onPress={() => handleChoose(item)}
        style={[styles.cell, isSelected && styles.selected]}
      >
        <Photo photoKey={item.photoKey} isPrivate style={styles.thumbnail} />
        <AppText variant="tiny" color={isSelected ? 'primary' : 'textSecondary'} align="center">
          {formatDate(item.date, 'medium')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <RecyclerList
      ref={listRef}
      data={sortedPhotos.length > 2 ? sortedPhotos : []}
      numColumns={3}
      keyExtractor={(photo) => photo.id}
      renderItem={renderItem}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <BodyPhotoComparison bodyPhotos={comparedPhotos} />
          {sortedPhotos.length > 2 && <SectionHeader title={t('bodyPhotos.chooseToCompare')} />}
        </View>
      }
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  content: { padding: SPACING.ms },
  header: { gap: SPACING.md, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.xs },
  cell: {
    gap: SPACING.xs,
    margin: SPACING.xs,
    padding: SPACING.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  thumbnail: { aspectRatio: 3 / 4, borderRadius: RADIUS.sm - 2 },
}));
