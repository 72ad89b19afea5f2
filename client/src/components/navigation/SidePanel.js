import { useNavigation } from '@react-navigation/native';
import { ScrollView, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useBackHandler } from '../../hooks/useBackHandler.js';
import { useDialogFocus } from '../../hooks/useDialogFocus.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Avatar } from '../common/Avatar.js';
import { Fill } from '../common/Fill.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';
import { Row } from '../common/Row.js';
import { Scrim } from '../overlay/Scrim.js';

const MAX_WIDTH_PX = 360;
const ENTRANCE_STYLE = {
  animationName: { from: { transform: [{ translateX: -MAX_WIDTH_PX }] } },
  animationDuration: 220,
  animationTimingFunction: 'ease-out',
};

const DESTINATIONS = [
  { route: 'MyMenu', titleKey: 'navigation.myMenu', icon: 'book', accent: 'primary' },
  { route: 'Fridge', titleKey: 'navigation.fridge', icon: 'snow', accent: 'blue' },
  { route: 'Exercise', titleKey: 'navigation.exercise', icon: 'walk', accent: 'orange' },
  { route: 'Album', titleKey: 'navigation.album', icon: 'images', accent: 'purple' },
  { route: 'ShoppingList', titleKey: 'navigation.shoppingList', icon: 'cart', accent: 'primary' },
  { route: 'Settings', titleKey: 'navigation.settings', icon: 'settings', accent: 'blue' },
];

/** The panel that the top bar's menu button opens. */
export function SidePanel() {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeSidePanel } = useOverlay();
  const user = useUser();
  const insets = useSafeAreaInsets();
  const titleRef = useDialogFocus();
  const isMotionReduced = useReducedMotion();
  useBackHandler(true, closeSidePanel);

  function handleNavigate(route) {
    closeSidePanel();
    navigation.navigate(route);
  }

  return (
    <View style={styles.layer}>
      <Scrim onPress={closeSidePanel} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={t('navigation.menu')}
        onAccessibilityEscape={closeSidePanel}
        style={[
          styles.panel,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
          !isMotionReduced && ENTRANCE_STYLE,
        ]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Row>
            <Avatar name={user.displayName} size={48} />
            <Fill />
            <IconButton icon="close" label={t('common.close')} onPress={closeSidePanel} />
          </Row>
          <View style={styles.account}>
            <AppText ref={titleRef} role="heading" variant="heading" numberOfLines={2}>
              {user.displayName}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {user.email}
            </AppText>
          </View>
          {DESTINATIONS.map(({ route, titleKey, icon, accent }) => (
            <ListRow
              key={route}
              icon={icon}
              accent={accent}
              title={t(titleKey)}
              onPress={() => handleNavigate(route)}
            />
          ))}
        </ScrollView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  layer: { position: 'absolute', inset: 0 },
  panel: {
    flex: 1,
    width: '75%',
    maxWidth: MAX_WIDTH_PX,
    borderTopRightRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
  content: { gap: SPACING.sm, padding: 20 },
  account: { paddingBottom: SPACING.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
}));
