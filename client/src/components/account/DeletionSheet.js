import { useState } from 'react';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Notice } from '../common/Notice.js';
import { SwitchRow } from '../common/SwitchRow.js';
import { SheetLayout } from '../overlay/SheetLayout.js';

/** Deletes the account once the user has acknowledged `description`. Success ends the session. */
export function DeletionSheet({ description, onClose }) {
  const { t, describeError } = useTranslation();
  const { session } = useRuntime();
  const { account } = useSession();
  const [isAcknowledged, setIsAcknowledged] = useState(false);
  const [{ isDeleting, error }, setRequestState] = useState({});

  async function handleDelete() {
    setRequestState({ isDeleting: true });
    await session.deleteAccount().catch((cause) => setRequestState({ error: cause }));
  }

  return (
    <SheetLayout title={t('account.delete.confirmTitle')} subtitle={account?.user.email}>
      <AppText color="textSecondary">{description}</AppText>
      {account?.entitlement?.premium && <Notice message={t('account.delete.premium')} />}
      <SwitchRow
        title={t('account.delete.acknowledge')}
        value={isAcknowledged}
        onChange={setIsAcknowledged}
      />
      {error && <Notice message={describeError(error)} />}
      <Button
        variant="caution"
        label={t('account.delete.confirm')}
        isLoading={isDeleting}
        isDisabled={!isAcknowledged}
        onPress={handleDelete}
      />
      <Button
        variant="plain"
        label={t('account.delete.keep')}
        isDisabled={isDeleting}
        onPress={onClose}
      />
    </SheetLayout>
  );
}
