import { useLocales } from 'expo-localization';
import { useState } from 'react';
import { useAccountExport } from '../../hooks/useAccountExport.js';
import { useIsOnline } from '../../hooks/useRuntime.js';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { IconBadge } from '../common/IconBadge.js';
import { Notice } from '../common/Notice.js';
import { DecimalSeparatorField } from './DecimalSeparatorField.js';
import { IncompleteExportNotice } from './IncompleteExportNotice.js';

/** Describes the export and starts it. */
export function ExportCard() {
  const { t, describeError, formatNumber } = useTranslation();
  const { role } = useUser();
  const isCommaRegion = useLocales()[0].decimalSeparator === ',';
  const [decimalSeparator, setDecimalSeparator] = useState(isCommaRegion ? 'comma' : 'point');
  const { exportAccount, isExporting, isNotEnrolled, error } = useAccountExport(decimalSeparator);
  const isOnline = useIsOnline();
  // The computer that opens the files may not have the phone's regional format.
  const hasSeparatorChoice = isCommaRegion || formatNumber(0.5).includes(',');

  return (
    <Card title={t('account.export.title')} trailing={<IconBadge icon="download" accent="blue" />}>
      <AppText color="textSecondary">{t(`account.export.description.${role}`)}</AppText>
      {role === 'dieter' && hasSeparatorChoice && (
        <DecimalSeparatorField value={decimalSeparator} onChange={setDecimalSeparator} />
      )}
      {role === 'dieter' && isOnline && <IncompleteExportNotice />}
      {isNotEnrolled && <Notice icon="lock-open" message={t('account.export.notEnrolled')} />}
      {error && <Notice message={describeError(error)} />}
      <Button
        icon="lock-closed"
        label={t(isExporting ? 'account.export.preparing' : 'account.export.action')}
        isLoading={isExporting}
        isDisabled={!isOnline}
        onPress={exportAccount}
      />
    </Card>
  );
}
