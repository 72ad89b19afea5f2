import { useState } from 'react';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { SharedDataList } from './SharedDataList.js';

/** Asks the dieter to agree to what a link shares. The async `onAgree` reports its own errors. */
export function ConsentSheet({ onAgree, onClose }) {
  const { t } = useTranslation();
  const [isSubmitting, setIsSubmitting] = useState(false);

  async function handleAgree() {
    setIsSubmitting(true);
    await onAgree();
    onClose();
  }

  return (
    <SheetLayout
      title={t('links.consent.title')}
      footer={
        <Button label={t('links.consent.agree')} isLoading={isSubmitting} onPress={handleAgree} />
      }
    >
      <AppText color="textSecondary">{t('links.consent.message')}</AppText>
      <SharedDataList />
    </SheetLayout>
  );
}
