import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_FONT_SCALE, SPACING } from '../../constants/theme.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { useTextStyles } from '../../hooks/useTextStyles.js';
import { useTheme } from '../../hooks/useTheme.js';
import { AppText } from './AppText.js';
import { FieldFrame, useFieldStyles } from './FieldFrame.js';
import { Icon } from './Icon.js';

/**
 * A labelled text input with an optional `icon`, `unit` and `trailing` element. Validate on submit:
 * `maxLength`, or rewriting the value while typing, breaks IME composition.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  unit,
  trailing,
  onBlur,
  ...inputProps
}) {
  const fieldStyles = useFieldStyles();
  const textStyles = useTextStyles();
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame label={!isLabelHidden && label} error={error} hint={hint}>
      <View
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          Boolean(error) && fieldStyles.invalidBox,
        ]}
      >
        {Boolean(icon) && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          aria-invalid={Boolean(error)}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            textStyles.input,
            styles.input,
            inputProps.multiline && [styles.multiline, isLargeText && styles.largeMultiline],
            { color: colors.text },
          ]}
          {...inputProps}
        />
        {Boolean(unit) && <AppText color="textSecondary">{unit}</AppText>}
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The box draws the focus ring.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: SPACING.ms,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  largeMultiline: { minHeight: 188 },
});
