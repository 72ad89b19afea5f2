import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Avatar } from '../common/Avatar.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';
import { SyncIndicator } from '../sync/SyncIndicator.js';

/** Menu or back, the centred `title`, then the sync indicator and avatar, or `action`. */
export function TopBar({ title, action, isTab }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openSidePanel } = useOverlay();
  const user = useUser();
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
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={[styles.side, styles.end]}>
        {action}
        {isTab && <SyncIndicator />}
        {isTab && (
          <Touchable
            aria-label={t('navigation.settings')}
            onPress={() => navigation.navigate('Settings')}
            style={styles.avatarButton}
          >
            <Avatar name={user.displayName} />
          </Touchable>
        )}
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
  avatarButton: { padding: SPACING.xs },
}));
