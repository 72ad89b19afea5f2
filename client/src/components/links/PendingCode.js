import { formatLinkCode, toWallClock } from '@tsugimeshi/core';
import { setStringAsync } from 'expo-clipboard';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useIsOnline, useOverlay, useServices } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { createStylesHook } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Row.js';

/** An issued code with its expiry, to copy, share or cancel. */
export function PendingCode({ pendingCode, onCancel }) {
  const styles = useStyles();
  const { t, formatDate, formatTime } = useTranslation();
  const { showToast } = useOverlay();
  const { sharing } = useServices();
  const { deleteLink } = useLinkActions();
  const { role } = useUser();
  const showError = useErrorToast();
  const isOnline = useIsOnline();
  const code = formatLinkCode(pendingCode.code);
  const { date, time } = toWallClock(pendingCode.expiresAt);
  const expiry = t('links.code.dateTime', { date: formatDate(date), time: formatTime(time) });

  async function copyCode() {
    if (!(await setStringAsync(code))) throw new Error('The clipboard refused the text');
    showToast(t('links.code.copied'));
  }

  const shareCode = () => sharing.shareText(t(`links.code.invitation.${role}`, { code, expiry }));

  async function cancelCode() {
    await deleteLink(pendingCode.id);
    showToast(t('links.code.cancelled'));
    onCancel?.();
  }

  const renderButton = (action, buttonProps) => (
    <Button
      variant="tonal"
      isCompact
      onPress={() => action().catch(showError)}
      style={styles.button}
      {...buttonProps}
    />
  );

  return (
    <View role="group" aria-label={code} style={styles.container}>
      <AppText
        variant="title"
        align="center"
        selectable
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      >
        {code}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="center">
        {t('links.code.expiry', { expiry })}
      </AppText>
      <Row isWrapping style={styles.buttons}>
        {renderButton(copyCode, { icon: 'copy-outline', label: t('links.code.copy') })}
        {renderButton(shareCode, { icon: 'share-outline', label: t('common.share') })}
        {renderButton(cancelCode, {
          variant: 'plain',
          label: t('links.code.cancel'),
          isDisabled: !isOnline,
        })}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { padding: SPACING.ms, borderRadius: RADIUS.md, backgroundColor: colors.tile },
  code: { letterSpacing: 2 },
  buttons: { marginTop: SPACING.ms },
  button: { flexGrow: 1 },
}));
