import { Text } from 'react-native';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/theme.js';
import { useTextStyles } from '../../hooks/useTextStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import { getTextColorStyle } from './getTextColorStyle.js';

/** Text in a `variant` of `TEXT_VARIANTS`; `color` is a key of the theme's colours. */
export function AppText({
  variant = 'body',
  color = 'text',
  align,
  maxFontSizeMultiplier,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const textStyles = useTextStyles();
  return (
    <Text
      maxFontSizeMultiplier={
        maxFontSizeMultiplier ?? TEXT_VARIANTS[variant].maxScale ?? MAX_FONT_SCALE
      }
      // Without it, iOS breaks a Korean line inside a word. Other scripts are unaffected.
      lineBreakStrategyIOS="hangul-word"
      style={[textStyles[variant], getTextColorStyle(colors[color], align), style]}
      {...textProps}
    />
  );
}
