import { useState } from 'react';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useInputPhotos } from '../../hooks/useInputPhotos.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LANGUAGE_OPTIONS } from '../../i18n/languageNames.js';
import { AiButton } from '../ai/AiButton.js';
import { AiStatus } from '../ai/AiStatus.js';
import { InputPhotos } from '../ai/InputPhotos.js';
import { AiResultSheet } from '../aiResult/AiResultSheet.js';
import { AppText } from '../common/AppText.js';
import { OptionRow } from '../common/OptionRow.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { WriteAndPickButtons } from './WriteAndPickButtons.js';

export const PRINTED_MENU_METHOD = {
  icon: 'receipt',
  labelKey: 'aiResult.menu.title',
  Sheet: PrintedMenuSheet,
};

/** "Printed menu": reads the dishes of a menu's pages. `onLog(target, {method, items})` saves them. */
function PrintedMenuSheet({ target, onLog }) {
  const { t, language } = useTranslation();
  const { openSheet } = useOverlay();
  const inputPhotos = useInputPhotos();
  const [menuLanguage, setMenuLanguage] = useState(language);
  const request = useAiRequest('menu', { fields: { menuLanguage }, photos: inputPhotos.photos });
  const hasPhotos = inputPhotos.photos.length > 0;
  useSheetDiscardGuard(hasPhotos);

  async function handleRead() {
    const reply = await request.send();
    if (reply) openSheet(AiResultSheet, { reply, method: 'menu', target, onLog });
  }

  const footer = hasPhotos && (
    <AiButton
      request={request}
      label={t('aiResult.menu.read')}
      failureActions={<WriteAndPickButtons target={target} onLog={onLog} />}
      onPress={handleRead}
    />
  );

  return (
    <SheetLayout title={t('aiResult.menu.title')} subtitle={useMealLabel(target)} footer={footer}>
      {!hasPhotos && <AppText color="textSecondary">{t('aiResult.menu.hint')}</AppText>}
      <InputPhotos {...inputPhotos} />
      <OptionRow
        icon="language"
        accent="purple"
        title={t('aiResult.menu.language')}
        options={LANGUAGE_OPTIONS}
        value={menuLanguage}
        onChange={setMenuLanguage}
      />
      <AiStatus />
    </SheetLayout>
  );
}
