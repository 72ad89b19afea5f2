import { useErrorToast } from '../../hooks/useErrorToast.js';
import { useLinkActions } from '../../hooks/useLinks.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ConfirmSheet } from '../overlay/ConfirmSheet.js';

/** Asks before ending the link `linkId` with the person `name`. `message` states the consequence. */
export function EndLinkSheet({ linkId, name, message, onClose }) {
  const { t } = useTranslation();
  const { showToast } = useOverlay();
  const { deleteLink } = useLinkActions();
  const showError = useErrorToast();
  return (
    <ConfirmSheet
      title={t('links.end.title', { name })}
      message={message}
      confirmLabel={t('links.end.action')}
      onConfirm={() => deleteLink(linkId).then(() => showToast(t('links.end.done')), showError)}
      onClose={onClose}
    />
  );
}
