import { View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState.js';
import { Fill } from '../components/common/Fill.js';
import { Screen } from '../components/common/Screen.js';
import { SettingsButton } from '../components/navigation/SettingsButton.js';
import { ClientList } from '../components/pro/ClientList.js';
import { ClientViewer } from '../components/pro/ClientViewer.js';
import { SPACING } from '../constants/theme.js';
import { useClients } from '../hooks/useClients.js';
import { useIsWideLayout } from '../hooks/useIsWideLayout.js';
import { useSelectedClient } from '../hooks/useSelectedClient.js';
import { createStylesHook } from '../hooks/useTheme.js';
import { useTranslation } from '../hooks/useTranslation.js';

const SIDEBAR_WIDTH_PX = 340;

/**
 * The professional's first screen: the client list and, in a wide window, the viewer beside it.
 * Route param: `clientId`, the client in the viewer.
 */
export function ClientsScreen({ navigation, route }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const query = useClients();
  const hasTwoPanes = isWide && query.data?.length !== 0;
  const selectedId = isWide ? route.params?.clientId : undefined;
  const selectedClient = useSelectedClient(query.data, selectedId, () =>
    navigation.setParams({ clientId: undefined }),
  );

  function handleSelect(clientId) {
    if (isWide) navigation.setParams({ clientId });
    else navigation.navigate('Client', { clientId });
  }

  const placeholder = query.data?.length > 0 && (
    <Fill style={styles.placeholder}>
      <EmptyState icon="reader" title={t('pro.select')} message={t('pro.selectHint')} />
    </Fill>
  );

  return (
    <Screen
      title={t('pro.clients')}
      action={<SettingsButton />}
      isScrollable={false}
      isWide={hasTwoPanes}
    >
      <Fill style={styles.panes}>
        <View style={hasTwoPanes ? styles.sidebar : styles.singlePane}>
          <ClientList query={query} selectedId={selectedId} onSelect={handleSelect} />
        </View>
        {hasTwoPanes && (
          <Fill>{selectedClient ? <ClientViewer client={selectedClient} /> : placeholder}</Fill>
        )}
      </Fill>
    </Screen>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panes: { flexDirection: 'row' },
  singlePane: { flex: 1 },
  sidebar: {
    width: SIDEBAR_WIDTH_PX,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.card,
  },
  placeholder: { justifyContent: 'center', padding: SPACING.xl },
}));
