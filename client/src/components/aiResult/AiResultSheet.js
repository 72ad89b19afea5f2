import {
  createResultEntries,
  replaceEntryItems,
  setEntriesRemoved,
  swapEntryAlternative,
} from '@tsugimeshi/core';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SampleNotice } from '../ai/SampleNotice.js';
import { Button } from '../common/Button.js';
import { SectionHeader } from '../common/SectionHeader.js';
import { AddItemButton } from '../meal/AddItemButton.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { RemovedEntries } from './RemovedEntries.js';
import { ResultCard } from './ResultCard.js';
import { ResultFooter } from './ResultFooter.js';
import { ResultSource } from './ResultSource.js';
import { ResultTargetSelector } from './ResultTargetSelector.js';

/**
 * The editable items of an AI `reply`, below the `text` or `photos` that they were read from.
 * Nothing is saved before the user confirms, which calls `onLog(target, {method, items})`.
 */
export function AiResultSheet({ reply, method, text, photos, target: initialTarget, onLog }) {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [target, setTarget] = useState(initialTarget);
  const [entries, setEntries] = useState(() => createResultEntries(reply.items));
  // Even an unedited result has cost an AI use.
  useSheetDiscardGuard(true);

  const isMenu = method === 'menu';
  const keptEntries = entries.filter((entry) => !entry.isRemoved);
  const items = keptEntries.map((entry) => entry.item);

  const setRemoved = (keys, isRemoved) =>
    setEntries((current) => setEntriesRemoved(current, keys, isRemoved));

  function handleAddItems(allItems) {
    const createEntry = (item) => ({ key: createUuid(), item, alternatives: [] });
    setEntries([...entries, ...allItems.slice(items.length).map(createEntry)]);
  }

  const renderEntry = ({ item: entry }) => (
    <ResultCard
      entry={entry}
      target={target}
      isCollapsible={isMenu}
      onReplace={(newItems) =>
        setEntries((current) => replaceEntryItems(current, entry.key, newItems))
      }
      onSwap={(item) => setEntries((current) => swapEntryAlternative(current, entry.key, item))}
      onRemove={() => setRemoved([entry.key], true)}
    />
  );

  const listHeader = (
    <>
      <ResultSource text={text} photos={photos} />
      <SampleNotice reply={reply} />
      <ResultTargetSelector target={target} onChange={setTarget} />
      {isMenu && items.length > 0 && (
        <SectionHeader
          title={t('aiResult.menu.keepEaten')}
          trailing={
            <Button
              variant="tonal"
              isCompact
              label={t('aiResult.menu.removeAll')}
              onPress={() =>
                setRemoved(
                  keptEntries.map(({ key }) => key),
                  true,
                )
              }
            />
          }
        />
      )}
    </>
  );

  const listFooter = (
    <>
      <RemovedEntries
        entries={entries.filter((entry) => entry.isRemoved)}
        onRestore={({ key }) => setRemoved([key], false)}
      />
      <AddItemButton slot={target.slot} items={items} onChange={handleAddItems} />
    </>
  );

  return (
    <SheetLayout
      title={t('aiResult.title')}
      subtitle={t('aiResult.approximate')}
      footer={<ResultFooter entries={keptEntries} onLog={() => onLog(target, { method, items })} />}
      isFullHeight
    >
      <FlatList
        data={keptEntries}
        renderItem={renderEntry}
        ListHeaderComponent={listHeader}
        ListHeaderComponentStyle={styles.section}
        ListFooterComponent={listFooter}
        ListFooterComponentStyle={styles.section}
        contentContainerStyle={[styles.section, styles.list]}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  list: { paddingBottom: SPACING.md },
});
