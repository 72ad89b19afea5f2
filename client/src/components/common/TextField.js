import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SPACING } from '../../constants/theme.js';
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
          aria-invalid={Boolean(error)}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textMuted}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[
            textStyles.input,
            styles.input,
            inputProps.multiline && styles.multiline,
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
});
