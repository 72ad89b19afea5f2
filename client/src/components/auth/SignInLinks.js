import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useLanguageOptions } from '../../hooks/usePreferenceOptions.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { LANGUAGE_NAMES } from '../../i18n/languageNames.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/Row.js';
import { OptionSheet } from '../overlay/OptionSheet.js';

/** The language choice and the link to Privacy, for someone who has no account yet. */
export function SignInLinks() {
  const { t, language } = useTranslation();
  const { navigate } = useNavigation();
  const { openSheet } = useOverlay();
  const languageOptions = useLanguageOptions();
  return (
    <Row isWrapping style={styles.links}>
      <Button
        variant="plain"
        isCompact
        icon="language"
        label={LANGUAGE_NAMES[language]}
        aria-label={`${languageOptions.title}: ${LANGUAGE_NAMES[language]}`}
        onPress={() => openSheet(OptionSheet, languageOptions)}
      />
      <Button
        variant="plain"
        isCompact
        icon="shield-checkmark-outline"
        label={t('about.privacy.title')}
        onPress={() => navigate('Privacy')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center' } });
