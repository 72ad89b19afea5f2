import { LANGUAGE_OPTIONS } from '../i18n/languageNames.js';
import { useErrorToast } from './useErrorToast.js';
import { usePreferences, useRuntime } from './useRuntime.js';
import { useTranslation } from './useTranslation.js';

const APPEARANCE_ICONS = { system: 'phone-portrait', light: 'sunny', dark: 'moon' };

function usePreference(name) {
  const { updatePreferences } = useRuntime().preferences;
  const showError = useErrorToast();
  return {
    value: usePreferences((state) => state[name]),
    onChange: (value) =>
      updatePreferences({ [name]: value }).catch((error) => showError(error, 'errors.saveFailed')),
  };
}

/** Returns the props of the `OptionSheet` that chooses the app's language. */
export function useLanguageOptions() {
  const { t } = useTranslation();
  return {
    ...usePreference('language'),
    title: t('settings.language'),
    options: LANGUAGE_OPTIONS,
  };
}

/** Returns the props of the `OptionSheet` that chooses light, dark or the system's appearance. */
export function useAppearanceOptions() {
  const { t } = useTranslation();
  return {
    ...usePreference('appearance'),
    title: t('settings.appearance.title'),
    options: Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
      value,
      icon,
      title: t(`settings.appearance.${value}`),
    })),
  };
}
