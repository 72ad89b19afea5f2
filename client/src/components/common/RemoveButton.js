import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from './IconButton.js';

/** The button that removes the list entry `name`. */
export function RemoveButton({ name, onPress }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-outline"
      size={20}
      color="textSecondary"
      label={t('common.removeNamed', { name })}
      onPress={onPress}
    />
  );
}
