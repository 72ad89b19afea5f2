import { StyleSheet } from 'react-native';
import { FONT_FAMILIES, LATIN_SCRIPT_LANGUAGES, TEXT_VARIANTS } from '../constants/theme.js';
import { useTranslation } from './useTranslation.js';

const createTextStyles = (getFontStyle) =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(TEXT_VARIANTS).map(([variant, { weight, maxScale, ...metrics }]) => [
        variant,
        { ...metrics, ...getFontStyle(weight) },
      ]),
    ),
  );

// A bundled face takes no fontWeight: Android would fall back to the system font.
const BUNDLED_FONT_STYLES = createTextStyles((weight) => ({ fontFamily: FONT_FAMILIES[weight] }));
const SYSTEM_FONT_STYLES = createTextStyles((fontWeight) => ({ fontWeight }));

/** Returns the style of each text variant, in the typeface of the app's language. */
export function useTextStyles() {
  const { language } = useTranslation();
  return LATIN_SCRIPT_LANGUAGES.includes(language) ? BUNDLED_FONT_STYLES : SYSTEM_FONT_STYLES;
}
