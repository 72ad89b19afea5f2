import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';

/** Opens the Subscription screen, also from a sheet. */
export function UpgradeButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeAllSheets } = useOverlay();

  function handlePress() {
    closeAllSheets();
    navigation.navigate('Subscription');
  }

  return <Button label={t('subscription.upgrade')} onPress={handlePress} {...buttonProps} />;
}
