import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { SyncIndicator } from '../sync/SyncIndicator.js';
import { SettingsButton } from './SettingsButton.js';

/** Menu or back, the centred `title`, then the sync indicator and avatar, or `action`. */
export function TopBar({ title, action, isTab }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSidePanel } = useOverlay();
  const insets = useSafeAreaInsets();

  return (
    <View role="banner" style={[styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.side}>
        {isTab && <IconButton icon="menu" label={t('navigation.menu')} onPress={openSidePanel} />}
        {!isTab && navigation.canGoBack() && (
          <IconButton icon="chevron-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
      </View>
      <AppText
        role="heading"
        variant="barTitle"
        align="center"
        numberOfLines={2}

        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.end]}>
        {action}
        {isTab && <SyncIndicator />}
        {isTab && <SettingsButton />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.bar,
  },
  side: {
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.topBar,
    flexDirection: 'row',
    alignItems: 'center',
  },
  end: { justifyContent: 'flex-end' },
  title: { flex: 1 },
}));
