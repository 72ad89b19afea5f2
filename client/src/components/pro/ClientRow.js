import { toOffsetWallClock } from '@tsugimeshi/core';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useClientToday } from '../../hooks/useClients.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Avatar } from '../common/Avatar.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';

/** A `client` in the list: name, private label, and the last record's time on the client's clock. */
export function ClientRow({ client, isSelected, onPress }) {
  const styles = useStyles();
  const { t, formatDay, formatTime, formatUserName } = useTranslation();
  const today = useClientToday(client);

  function describeLastRecord() {
    if (!client.lastRecordAt) return t('pro.noRecord');
    const { date, time } = toOffsetWallClock(client.lastRecordAt, client.utcOffsetMinutes);
    return t('pro.lastRecord', { day: formatDay(date, today), time: formatTime(time) });
  }

  return (
    <Touchable
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.row, isSelected && styles.selected]}
    >
      <Avatar name={client.displayName} size={44} />
      <Fill>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatUserName(client)}
        </AppText>
        {Boolean(client.label) && (
          <AppText variant="captionStrong" color="primary" numberOfLines={1}>
            {client.label}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary">
          {describeLastRecord()}
        </AppText>
      </Fill>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
    marginBottom: SPACING.sm,
    padding: SPACING.ms - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.primary },
}));
