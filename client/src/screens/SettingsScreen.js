import { Screen } from '../components/common/Screen.js';
import { AccountHeader } from '../components/settings/AccountHeader.js';
import { AccountSettingsCard } from '../components/settings/AccountSettingsCard.js';
import { AppSettingsCard } from '../components/settings/AppSettingsCard.js';
import { BodySettingsCard } from '../components/settings/BodySettingsCard.js';
import { InformationCard } from '../components/settings/InformationCard.js';
import { MealSettingsCard } from '../components/settings/MealSettingsCard.js';
import { SignOutButton } from '../components/settings/SignOutButton.js';
import { useDiary } from '../hooks/useSession.js';
import { useTranslation } from '../hooks/useTranslation.js';

/** The settings of either role. A professional has no diary, and so no body or meal settings. */
export function SettingsScreen() {
  const { t } = useTranslation();
  const hasDiary = useDiary() !== null;
  return (
    <Screen title={t('navigation.settings')}>
      <AccountHeader />
      {hasDiary && <BodySettingsCard />}
      {hasDiary && <MealSettingsCard />}
      <AppSettingsCard />
      <AccountSettingsCard />
      <InformationCard />
      <SignOutButton />
    </Screen>
  );
}
