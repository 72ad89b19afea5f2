import { useAppearanceOptions, useLanguageOptions } from '../../hooks/usePreferenceOptions.js';
import { useDiary } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { OptionRow } from '../common/OptionRow.js';
import { SyncStatusRow } from './SyncStatusRow.js';

/** The settings of this phone: language, appearance and, for a dieter, sync. */
export function AppSettingsCard() {
  const { t } = useTranslation();
  const languageOptions = useLanguageOptions();
  const appearanceOptions = useAppearanceOptions();
  const hasDiary = useDiary() !== null;
  return (
    <Card title={t('settings.group.app')}>
      <OptionRow icon="language" accent="blue" {...languageOptions} />
      <OptionRow icon="contrast" accent="purple" {...appearanceOptions} />
      {hasDiary && <SyncStatusRow />}
    </Card>
  );
}
