import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useUser } from '../../hooks/useSession.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { Avatar } from '../common/Avatar.js';
import { Touchable } from '../common/Touchable.js';

/** The user's avatar, which opens Settings. */
export function SettingsButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('navigation.settings')}
      onPress={() => navigation.navigate('Settings')}
      style={styles.button}
    >
      <Avatar name={useUser().displayName} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { padding: SPACING.xs } });
