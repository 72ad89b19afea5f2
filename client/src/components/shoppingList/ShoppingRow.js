import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';
import { Fill } from '../common/Fill.js';
import { Icon } from '../common/Icon.js';
import { Touchable } from '../common/Touchable.js';
import { formatEntryAmount } from './formatShoppingList.js';

/** One checkable `entry` of the shopping list. */
export function ShoppingRow({ entry, onToggle }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const isChecked = entry.missingAmount === 0;
  const isPartlyPurchased = !isChecked && entry.missingAmount < entry.amount;
  const amount = (
    <AppText color="textSecondary">{formatEntryAmount(entry, entry.amount, t)}</AppText>
  );

  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(entry)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isChecked ? 'primary' : 'textMuted'}
      />
      <Fill>
        <AppText
          variant={isChecked ? 'body' : 'bodyStrong'}
          color={isChecked ? 'textMuted' : 'text'}
          style={isChecked && styles.checkedName}
        >
          {entry.name}
        </AppText>
        {isPartlyPurchased && (
          <AppText variant="caption" color="textSecondary">
            {t('shoppingList.missingAmount', {
              amount: formatEntryAmount(entry, entry.missingAmount, t),
            })}
          </AppText>
        )}
        {isLargeText && amount}
      </Fill>
      {!isLargeText && amount}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.ms,
  },
  checkedName: { textDecorationLine: 'line-through' },
});
