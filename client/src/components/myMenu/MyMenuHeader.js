import { useNavigation } from '@react-navigation/native';
import { joinNames } from '@tsugimeshi/core';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAvoidTerms } from '../../hooks/useAvoidTerms.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { ChipScroller } from '../common/ChipScroller.js';
import { ListRow } from '../common/ListRow.js';
import { SlotSelector } from '../meal/SlotSelector.js';
import { DISH_FILTERS } from './dishFilters.js';

/** The link to Foods to avoid, and the choice of `slot` and `filterName` above My Menu's grid. */
export function MyMenuHeader({ slot, filterName, onChangeSlot, onChangeFilter }) {
  const { t, language } = useTranslation();
  const navigation = useNavigation();
  const termTexts = useAvoidTerms().avoidTerms.map((term) => term.text);

  return (
    <View style={styles.header}>
      <Card style={styles.card}>
        <ListRow
          icon="eye-off"
          accent="orange"
          title={t('avoidTerms.title')}
          subtitle={joinNames(termTexts, language)}
          onPress={() => navigation.navigate('AvoidTerms')}
        />
      </Card>
      <SlotSelector value={slot} onChange={onChangeSlot} />
      <ChipScroller
        label={t('myMenu.filters')}
        options={Object.keys(DISH_FILTERS).map((value) => ({
          value,
          label: t(`myMenu.filter.${value}`),
        }))}
        value={filterName}
        onChange={onChangeFilter}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.xs, paddingBottom: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.ms },
});
