import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import iconSource from '../../../assets/icon.png';
import packageJson from '../../../package.json';
import { RADIUS, SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from '../common/AppText.js';

/** The app's icon, name and version. */
export function AppIdentity() {
  const { t } = useTranslation();
  return (
    <View style={styles.identity}>
      <Image source={iconSource} accessibilityLabel="" style={styles.icon} />
      <AppText variant="title" color="primaryOnBackground">
        {t('common.appName')}
      </AppText>
      <AppText variant="caption" color="textOnBackground" selectable>
        {t('about.version', { version: packageJson.version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.sm },
  icon: { width: 88, height: 88, marginBottom: SPACING.sm, borderRadius: RADIUS.lg },
});
