import { getMonth, groupBy } from '@tsugimeshi/core';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useListEndPadding } from '../../hooks/useListEndPadding.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { RecyclerList } from '../common/RecyclerList.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { Touchable } from '../common/Touchable.js';
import { Photo } from '../photos/Photo.js';
import { PhotoBadge } from '../photos/PhotoBadge.js';

const COLUMN_COUNT = 3;

const getItemType = (item) => (item.month ? 'header' : 'photo');
const getItemKey = (item) => item.month ?? item.photoKey;

function setItemSpan(layout, item) {
  layout.span = item.month ? COLUMN_COUNT : 1;
}

/** `photos` (`{photoKey, date, slot}`, newest first) under a heading for each month. */
export function AlbumGrid({ photos, onSelect, ...listProps }) {
  const { t, formatDate } = useTranslation();
  const endPadding = useListEndPadding();
  const items = useMemo(() => {
    const photosByMonth = groupBy(photos, (photo) => getMonth(photo.date));
    return [...photosByMonth].flatMap(([month, monthPhotos]) => [{ month }, ...monthPhotos]);
  }, [photos]);

  const renderItem = ({ item }) =>
    item.month ? (
      <View style={styles.header}>
        <SectionHeader title={formatDate(`${item.month}-01`, 'yearMonth')} />
      </View>
    ) : (
      <Touchable
        aria-label={`${formatDate(item.date, 'full')}, ${t(`common.slot.${item.slot}`)}`}
        onPress={() => onSelect(item)}
        style={styles.cell}
      >
        <Photo photoKey={item.photoKey} style={styles.photo} />
        <PhotoBadge text={formatDate(item.date, 'monthDay')} />
      </Touchable>
    );

  return (
    <RecyclerList
      data={items}
      numColumns={COLUMN_COUNT}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      overrideItemLayout={setItemSpan}
      renderItem={renderItem}
      contentContainerStyle={[styles.content, endPadding]}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.ms },
  header: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  cell: { margin: 3 },
  photo: { aspectRatio: 1, borderRadius: RADIUS.md },
});
