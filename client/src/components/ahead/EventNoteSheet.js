import { MAX_NOTE_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Edits an event note. `onSave` receives the text, which is empty to remove the note. */
export function EventNoteSheet({ initialNote, onSave }) {
  const { t } = useTranslation();
  const { validateLength } = useValidators();
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { note: initialNote ?? '' },
  });
  useSheetDiscardGuard(formState.isDirty);
  const handleSave = handleSubmit(({ note }) => onSave(sanitizeText(note)));

  return (
    <SheetLayout
      title={t('ahead.event.title')}
      footer={<Button label={t('common.save')} onPress={handleSave} />}
    >
      <FormTextField
        control={control}
        name="note"
        label={t('ahead.event.note')}
        placeholder={t('ahead.event.placeholder')}
        autoFocus
        multiline
        validate={(text) => validateLength(text, MAX_NOTE_LENGTH)}
      />
    </SheetLayout>
  );
}
