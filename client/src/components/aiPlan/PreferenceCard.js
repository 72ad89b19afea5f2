import { useTranslation } from '../../hooks/useTranslation.js';
import { Card } from '../common/Card.js';
import { Chip } from '../common/Chip.js';
import { EmptyState } from '../common/EmptyState.js';
import { Row } from '../common/Row.js';

const PREFERENCE_ICONS = {
  lightBreakfast: 'partly-sunny-outline',
  lightDinner: 'moon-outline',
  moreVegetables: 'leaf-outline',
  moreProtein: 'egg-outline',
  moreFish: 'fish-outline',
  lessMeat: 'nutrition-outline',
  lessSalt: 'heart-outline',
  lessFat: 'water-outline',
  fewerCarbs: 'cube-outline',
  somethingNew: 'compass-outline',
};

/** Chooses any number of AI Plan `preferences`. */
export function PreferenceCard({ preferences, isDisabled, onChange }) {
  const { t } = useTranslation();

  // The order is fixed, so that equal choices are one input and share a `requestId` on retry.
  const togglePreference = (toggledName) =>
    onChange(
      Object.keys(PREFERENCE_ICONS).filter(
        (name) => preferences.includes(name) !== (name === toggledName),
      ),
    );

  return (
    <Card>
      <EmptyState
        icon="sparkles"
        accent="blue"
        title={t('aiPlan.question')}
        message={t('aiPlan.hint')}
      />
      <Row role="group" aria-label={t('aiPlan.question')} isWrapping>
        {Object.entries(PREFERENCE_ICONS).map(([name, icon]) => (
          <Chip
            key={name}
            role="checkbox"
            icon={icon}
            label={t(`aiPlan.preference.${name}`)}
            isSelected={preferences.includes(name)}
            isDisabled={isDisabled}
            onPress={() => togglePreference(name)}
          />
        ))}
      </Row>
    </Card>
  );
}
