import { useNavigation } from '@react-navigation/native';
import { UNIT_SYSTEMS } from '@tsugimeshi/core';
import { useProfile } from '../../hooks/useRecords.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useUpdateProfile } from '../../hooks/useUpdateProfile.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { OptionRow } from '../common/OptionRow.js';
import { SwitchRow } from '../common/SwitchRow.js';

/** The dieter's goal, units and Hide weight. */
export function BodySettingsCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { goal, units = 'metric', hideWeight } = useProfile();
  const updateProfile = useUpdateProfile();
  return (
    <Card title={t('progress.weight')}>
      <ListRow
        icon="flag"
        title={t('goal.title')}
        subtitle={t(`goal.goal.${goal}`)}
        onPress={() => navigate('Goal')}
      />
      <OptionRow
        icon="scale"
        accent="blue"
        title={t('goal.units')}
        options={UNIT_SYSTEMS.map((value) => ({ value, title: t(`settings.units.${value}`) }))}
        value={units}
        onChange={(value) => updateProfile({ units: value })}
      />
      <SwitchRow
        icon="eye-off"
        accent="purple"
        title={t('settings.hideWeight.title')}
        subtitle={t('settings.hideWeight.hint')}
        value={hideWeight}
        onChange={(value) => updateProfile({ hideWeight: value })}
      />
    </Card>
  );
}
