import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';

/** Leads from the board to the other planning screens. The shopping list opens at `shoppingDate`. */
export function PlanningLinks({ shoppingDate }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <Card style={styles.card}>
      <ListRow
        icon="cart"
        accent="orange"
        title={t('navigation.shoppingList')}
        onPress={() => navigate('ShoppingList', { date: shoppingDate })}
      />
      <ListRow icon="book" title={t('navigation.myMenu')} onPress={() => navigate('MyMenu')} />
      <ListRow
        icon="gift"
        accent="purple"
        title={t('navigation.treatDay')}
        onPress={() => navigate('TreatDay')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, marginHorizontal: -SPACING.sm, paddingVertical: SPACING.sm },
});
