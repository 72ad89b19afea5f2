import { View } from 'react-native';
import { RADIUS } from '../../constants/theme.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Icon } from '../common/Icon.js';
import { DishPicture } from '../dish/DishPicture.js';
import { findEventPreset } from './eventPresets.js';
import { GlowFrame } from './GlowFrame.js';

const GLOW_WIDTH_PX = 2.5;

function getBadgeIcon({ kind, origin, items }, eventIcon) {
  if (kind === 'eaten') return { name: 'checkmark', color: 'primary' };
  if (origin === 'proposal') return { name: 'add-circle', color: 'blue', size: 20 };
  if (origin === 'treat') return { name: 'gift', color: 'purple' };
  return eventIcon && items.length > 0 ? { name: eventIcon, color: 'orange' } : null;
}

/** The picture of a cell's `content` (see `getMealContent`). `isAddable` marks an empty one with a plus. */
export function BoardCellPicture({ content, isAddable }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { kind, items, eventNote, origin } = content;
  const eventIcon = eventNote && (findEventPreset(eventNote, t)?.icon ?? 'people');
  const badgeIcon = getBadgeIcon(content, eventIcon);

  function renderSurface() {
    if (items.length > 0 || kind === 'eaten')
      return <DishPicture items={items} photoKey={content.photoKey} style={styles.picture} />;
    if (eventIcon) {
      return (
        <View style={[styles.picture, styles.centered, styles.event]}>
          <Icon name={eventIcon} size={24} color="orange" />
        </View>
      );
    }
    const hasAddIcon = isAddable && kind === 'empty';
    return (
      <View style={[styles.picture, styles.centered, styles.empty, hasAddIcon && styles.addable]}>
        {hasAddIcon && <Icon name="add" size={18} color="textMuted" />}
      </View>
    );
  }

  return (
    <View style={styles.frame}>
      {origin === 'user' && <GlowFrame borderRadius={RADIUS.sm + GLOW_WIDTH_PX} />}
      {origin === 'proposal' && <View style={styles.proposalFrame} />}
      {renderSurface()}
      {badgeIcon && (
        <View style={styles.badge}>
          <Icon size={12} {...badgeIcon} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: { width: '100%', aspectRatio: 1.4, padding: GLOW_WIDTH_PX },
  picture: { flex: 1, borderRadius: RADIUS.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  event: { backgroundColor: colors.orangeTint },
  empty: { backgroundColor: colors.tile },
  addable: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.emptyIndicator },
  proposalFrame: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.blueDecoration,
    borderRadius: RADIUS.sm + GLOW_WIDTH_PX,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));
