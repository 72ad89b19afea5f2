import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ConfirmSheet } from '../overlay/ConfirmSheet.js';
import { UnsyncedNotice } from './UnsyncedNotice.js';

/** Asks before signing out, and says first if changes exist only on this phone. */
export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { account, diary } = useSession();
  const showError = useErrorToast();
  return (
    <ConfirmSheet
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message', { email: account?.user.email })}
      confirmLabel={t('auth.signOut')}
      onConfirm={() => session.signOut().catch(showError)}
      onClose={onClose}
    >
      {diary && <UnsyncedNotice />}
    </ConfirmSheet>
  );
}
