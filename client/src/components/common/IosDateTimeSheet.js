import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../hooks/useTheme.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { Button } from './Button.js';

/** Holds the iOS picker, which is an inline view and has no dialog of its own. */
export function IosDateTimeSheet({ title, pickerProps, onConfirm, onClose }) {
  const { t, language } = useTranslation();
  const { colors, isDark } = useTheme();
  const [instant, setInstant] = useState(pickerProps.value);

  function handleDone() {
    onConfirm(instant);
    onClose();
  }

  return (
    <SheetLayout title={title} footer={<Button label={t('common.done')} onPress={handleDone} />}>
      <DateTimePicker
        {...pickerProps}
        value={instant}
        display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
        locale={language}
        accentColor={colors.primary}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_, pickedInstant) => setInstant(pickedInstant)}
        style={styles.picker}
      />
    </SheetLayout>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
