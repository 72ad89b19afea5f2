import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { AppText } from './AppText.js';

/** A spinner with an optional `message`. */
export function LoadingState({ message }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {/* On a phone `ActivityIndicator` ignores `aria-label`. */}
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      </View>
      {Boolean(message) && (
        <AppText aria-live="polite" color="textOnBackground" align="center">
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: SPACING.ms, padding: SPACING.lg } });
