import { BlurView } from 'expo-blur';
import { View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { createStylesHook, useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AddSheet } from '../addSheet/AddSheet.js';
import { AppText } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { IconButton } from '../common/IconButton.js';
import { Touchable } from '../common/Touchable.js';

const MIN_ROW_HEIGHT_PX = 60;

/** The bottom tabs, with the raised Add button in the middle. Each tab has `title` and `icon` options. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isDark } = useTheme();
  const { openSheet } = useOverlay();

  const tabs = state.routes.map((route, index) => {
    const { title, icon } = descriptors[route.key].options;
    const isActive = index === state.index;
    const color = isActive ? 'primary' : 'textSecondary';
    return (
      <Touchable
        key={route.key}
        aria-current={isActive && 'page'}
        accessibilityState={{ selected: isActive }}
        onPress={() => navigation.navigate(route.name)}
        style={styles.tab}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
        <AppText variant="tiny" color={color} align="center" maxFontSizeMultiplier={1.15}>
          {title}
        </AppText>
      </Touchable>
    );
  });
  const middleIndex = tabs.length / 2;
  const minHeight = Math.max(MIN_ROW_HEIGHT_PX, SIZES.tabBar - insets.bottom);

  return (
    <View role="navigation" aria-label={t('navigation.tabs')}>
      <BlurView intensity={60} tint={isDark ? 'dark' : 'light'} style={styles.blur} />
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={[styles.row, { minHeight }]}>
          {tabs.slice(0, middleIndex)}
          <View style={styles.tab}>
            <IconButton
              icon="add"
              size={30}
              color="onPrimary"
              label={t('common.add')}
              onPress={() => openSheet(AddSheet)}
              style={styles.addButton}
            />
          </View>
          {tabs.slice(middleIndex)}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  blur: { position: 'absolute', inset: 0 },
  bar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.bar },
  row: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  addButton: {
    width: 56,
    height: 56,
    marginTop: -12,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.primary,
  },
}));
