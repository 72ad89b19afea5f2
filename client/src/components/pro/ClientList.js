import { useNavigation } from '@react-navigation/native';
import { CLIENT_SORT_ORDERS, searchClients, sortClients } from '@tsugimeshi/core';
import { useMemo, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { EmptyState } from '../common/EmptyState.js';
import { Fill } from '../common/Fill.js';
import { QueryStatus } from '../common/QueryStatus.js';
import { SearchField } from '../common/SearchField.js';
import { SegmentedControl } from '../common/SegmentedControl.js';
import { ClientRow } from './ClientRow.js';
import { PendingCodesRow } from './PendingCodesRow.js';
import { RoleSwitchButton } from './RoleSwitchButton.js';

/** The clients of `query` (from `useClients`), to search and sort. `onSelect` gets a client's id. */
export function ClientList({ query, selectedId, onSelect }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [searchText, setSearchText] = useState('');
  const [sortOrder, setSortOrder] = useState(CLIENT_SORT_ORDERS[0]);
  const clients = useMemo(
    () => sortClients(query.data ?? [], { sortOrder, language }),
    [query.data, sortOrder, language],
  );
  const matchingClients = useMemo(() => searchClients(clients, searchText), [clients, searchText]);
  const hasClients = clients.length > 0;

  const handleAdd = () => navigation.navigate('AddClient');

  const emptyState = hasClients ? (
    <EmptyState icon="search" title={t('pro.noMatch')} message={t('pro.noMatchHint')} />
  ) : (
    <EmptyState icon="people" title={t('pro.empty')} message={t('pro.emptyHint')}>
      <RoleSwitchButton />
    </EmptyState>
  );

  return (
    <Fill role="group" aria-label={t('pro.clients')}>
      {hasClients && (
        <View style={styles.controls}>
          <SearchField label={t('pro.search')} value={searchText} onChangeText={setSearchText} />
          <SegmentedControl
            label={t('pro.sort')}
            options={CLIENT_SORT_ORDERS.map((value) => ({ value, label: t(`pro.sort.${value}`) }))}
            value={sortOrder}
            onChange={setSortOrder}
          />
        </View>
      )}
      {/* FlashList throws if a row that a search removed reports its layout late. */}
      <FlatList
        data={matchingClients}
        keyExtractor={(client) => client.id}
        renderItem={({ item: client }) => (
          <ClientRow
            client={client}
            isSelected={client.id === selectedId}
            onPress={() => onSelect(client.id)}
          />
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <QueryStatus query={query} />
            <PendingCodesRow onPress={handleAdd} />
          </View>
        }
        ListEmptyComponent={query.data ? <Card>{emptyState}</Card> : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Button
        icon="person-add"
        label={t('pro.add')}
        onPress={handleAdd}
        style={[styles.addButton, { marginBottom: insets.bottom + SPACING.ms }]}
      />
    </Fill>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.ms },
  content: { paddingHorizontal: SPACING.md },
  header: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  addButton: { marginHorizontal: SPACING.md, marginTop: SPACING.ms },
});
