import { View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Avatar } from '../common/Avatar.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { DisplayNameSheet } from './DisplayNameSheet.js';

/** The user's avatar, editable name and email address. */
export function AccountHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { displayName, email } = useUser();
  return (
    <View style={styles.header}>
      <View style={styles.avatarFrame}>
        <Avatar name={displayName} size={64} />
      </View>
      <Touchable
        aria-label={t('settings.name.edit', { name: displayName })}
        onPress={() => openSheet(DisplayNameSheet)}
        style={styles.nameButton}
      >
        <AppText variant="heading" align="center" numberOfLines={2} style={styles.name}>
          {displayName}
        </AppText>
        <Icon name="pencil" size={16} color="primaryOnBackground" />
      </Touchable>
      <AppText
        variant="caption"
        color="textOnBackground"
        align="center"
        selectable
        style={styles.email}
      >
        {email}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, shadows }) => ({
  header: { alignItems: 'center', paddingVertical: SPACING.xs },
  avatarFrame: {
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  // The left padding balances the pencil, so the name is centred under the avatar.
  nameButton: {
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  name: { flexShrink: 1 },
  email: { maxWidth: '100%', marginTop: -SPACING.xs },
}));
