import { useNavigation } from '@react-navigation/native';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Button } from '../common/Button.js';
import { useConfirmDiscard } from '../overlay/useDiscardGuard.js';

/** Opens the Subscription screen, also from a sheet. It asks before closing a dirty sheet. */
export function UpgradeButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { closeAllSheets, hasDirtySheet } = useOverlay();
  const confirmDiscard = useConfirmDiscard();

  function openSubscription() {
    closeAllSheets();
    navigation.navigate('Subscription');
  }

  const handlePress = () =>
    hasDirtySheet() ? confirmDiscard(openSubscription) : openSubscription();

  return <Button label={t('subscription.upgrade')} onPress={handlePress} {...buttonProps} />;
}
