import { useIsOnline, useRuntime } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Notice } from '../common/Notice.js';
import { TextSheetLayout } from '../overlay/TextSheetLayout.js';

/** Changes the account's display name, which the server holds. */
export function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { validateName } = useValidators();
  const isOnline = useIsOnline();
  const user = useUser();
  return (
    <TextSheetLayout
      title={t('settings.name.title')}
      initialText={user.displayName}
      label={t('auth.setup.name')}
      hint={t('auth.setup.nameHint')}
      autoComplete="name"
      enterKeyHint="done"
      validate={validateName}
      isSubmitDisabled={!isOnline}
      onSubmit={(displayName) => session.updateAccount({ displayName }).then(onClose)}
    >
      {!isOnline && (
        <Notice accent="blue" icon="cloud-offline-outline" message={t('settings.name.offline')} />
      )}
    </TextSheetLayout>
  );
}
