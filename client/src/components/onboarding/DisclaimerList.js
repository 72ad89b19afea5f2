import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { ListRow } from '../common/ListRow.js';

const POINTS = [
  { name: 'medical', icon: 'information-circle', accent: 'primary' },
  { name: 'calories', icon: 'restaurant', accent: 'orange' },
  { name: 'ai', icon: 'sparkles', accent: 'blue' },
  { name: 'results', icon: 'leaf', accent: 'primary' },
  { name: 'doctor', icon: 'medkit', accent: 'purple' },
];

/** The points of the health disclaimer. */
export function DisclaimerList() {
  const { t } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {POINTS.map(({ name, icon, accent }) => (
        <ListRow
          key={name}
          role="listitem"
          icon={icon}
          accent={accent}
          title={t(`onboarding.point.${name}`)}
          subtitle={t(`onboarding.pointDetail.${name}`)}
          style={styles.point}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs },
  point: { alignItems: 'flex-start' },
});
