import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { IconButton } from './IconButton.js';
import { TextField } from './TextField.js';

/** A search input with a clear button; `label` is also its placeholder. */
export function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={label}
      icon="search"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChangeText}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            size={20}
            color="textMuted"
            label={t('common.clearSearch')}
            onPress={() => onChangeText('')}
            style={styles.clearButton}
          />
        )
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -SPACING.sm } });
