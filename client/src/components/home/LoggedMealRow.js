import { useNavigation } from '@react-navigation/native';
import { describeItems } from '@tsugimeshi/catalog';
import { sumKcal } from '@tsugimeshi/core';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { DishPicture } from '../dish/DishPicture.js';

/** What is already logged in the displayed `meal`; pressing it opens Meal detail. */
export function LoggedMealRow({ meal: { date, slot, loggedItems, photoKeys } }) {
  const { t, language, formatKcal } = useTranslation();
  const navigation = useNavigation();
  const hasItems = loggedItems.length > 0;
  const statusLabel = t('meal.status.eaten');
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<DishPicture items={loggedItems} photoKey={photoKeys[0]} size={44} />}
        title={hasItems ? describeItems(loggedItems, language) : statusLabel}
        subtitle={hasItems && `${statusLabel} · ${formatKcal(sumKcal(loggedItems))}`}
        onPress={() => navigation.navigate('MealDetail', { date, slot })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.ms, paddingVertical: SPACING.xs },
});
