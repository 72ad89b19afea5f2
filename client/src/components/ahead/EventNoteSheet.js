import { MAX_NOTE_LENGTH } from '@tsugimeshi/core';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { TextSheetLayout } from '../overlay/TextSheetLayout.js';

/** Edits an event note. `onSave` receives the text, which is empty to remove the note. */
export function EventNoteSheet({ initialNote, onSave }) {
  const { t } = useTranslation();
  const { validateLength } = useValidators();
  return (
    <TextSheetLayout
      title={t('ahead.event.title')}
      initialText={initialNote}
      label={t('ahead.event.note')}
      placeholder={t('ahead.event.placeholder')}
      multiline
      validate={(text) => validateLength(text, MAX_NOTE_LENGTH)}
      onSubmit={onSave}
    />
  );
}
