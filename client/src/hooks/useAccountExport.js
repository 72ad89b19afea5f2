import { useState } from 'react';
import { useAuthorizedSource } from './useAuthorizedSource.js';
import { useRuntime, useToday } from './useRuntime.js';
import { useDiary } from './useSession.js';
import { useTranslation } from './useTranslation.js';

/**
 * Returns `{exportAccount, isExporting, isNotEnrolled, error}`. `exportAccount()` asks for device
 * authentication, then downloads the account's zip and opens the share sheet.
 * @param {'point' | 'comma'} decimalSeparator of the numbers in the CSV files
 */
export function useAccountExport(decimalSeparator) {
  const { services, session } = useRuntime();
  const { t, language } = useTranslation();
  const getAuthorizedSource = useAuthorizedSource();
  const diary = useDiary();
  const today = useToday();
  const [state, setState] = useState({});

  async function shareArchive() {
    // The server builds the archive from its own records, in the account's language.
    await Promise.all([
      session.updateAccount({ language }),
      diary?.syncScheduler.runNow(),
      diary?.uploadScheduler.runNow(),
    ]);
    await services.sharing.shareFile({
      ...getAuthorizedSource(`/account/export?decimalSeparator=${decimalSeparator}`),
      fileName: `tsugimeshi-${today}.zip`,
      mimeType: 'application/zip',
    });
  }

  async function exportAccount() {
    setState({ isExporting: true });
    try {
      const result = await services.deviceLock.authenticate({
        promptMessage: t('account.export.prompt'),
        cancelLabel: t('common.cancel'),
      });
      if (result === 'authenticated') await shareArchive();
      setState({ isNotEnrolled: result === 'notEnrolled' });
    } catch (error) {
      setState({ error });
    }
  }

  return { ...state, exportAccount };
}
