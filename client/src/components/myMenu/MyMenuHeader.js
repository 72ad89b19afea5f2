import { useNavigation } from '@react-navigation/native';
import { joinNames } from '@tsugimeshi/core';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useAvoidTerms } from '../../hooks/useAvoidTerms.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { Chip } from '../common/Chip.js';
import { ListRow } from '../common/ListRow.js';
import { Row } from '../common/Row.js';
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
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filterScroller}>
        <Row role="radiogroup" aria-label={t('myMenu.filters')} style={styles.filters}>
          {Object.keys(DISH_FILTERS).map((name) => (
            <Chip
              key={name}
              label={t(`myMenu.filter.${name}`)}
              isSelected={name === filterName}
              onPress={() => onChangeFilter(name)}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.sm, padding: SPACING.xs, paddingBottom: SPACING.sm },
  card: { paddingVertical: SPACING.xs, paddingHorizontal: SPACING.ms },
  filterScroller: { marginHorizontal: -SPACING.md },
  filters: { paddingHorizontal: SPACING.md },
});
