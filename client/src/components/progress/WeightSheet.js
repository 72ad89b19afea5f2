import {
  buildWeightMutations,
  deleteRecord,
  formatWeightInput,
  parseWeightInput,
} from '@tsugimeshi/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useCommit } from '../../hooks/useCommit.js';
import { useProfile, useRecords } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useWeightFormat } from '../../hooks/useWeightFormat.js';
import { DateStepper } from '../common/DateStepper.js';
import { EditorButtons } from '../common/EditorButtons.js';
import { WeightField } from '../goal/WeightField.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';

/** Logs a weigh-in for any date up to today, or edits, moves or deletes `editedLog`. */
export function WeightSheet({ editedLog, onClose }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const today = useToday();
  const profile = useProfile();
  const { units } = profile;
  const { formatWeight } = useWeightFormat(profile);
  const [date, setDate] = useState(editedLog?.date ?? today);
  const [logOfDate] = useRecords('weightLog', { from: date, to: date }).records;
  const maskedKg = profile.hideWeight ? editedLog?.kg : undefined;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: { weight: maskedKg ? '' : formatWeightInput(editedLog?.kg, units) },
  });
  useSheetDiscardGuard(formState.isDirty);

  const parseWeight = (text) => parseWeightInput(text, { units, exactKg: editedLog?.kg, maskedKg });
  const isSaving = formState.isSubmitting || formState.isSubmitSuccessful;
  const isReplacing = Boolean(logOfDate) && date !== editedLog?.date && !isSaving;

  function validateWeight(text) {
    const { error } = parseWeight(text);
    return error && t('goal.error.weightRange', error);
  }

  async function commitAndClose(mutations, undoMessage) {
    if (await commit(mutations, undoMessage)) onClose();
  }

  const handleSave = handleSubmit(({ weight }) => {
    const mutations = buildWeightMutations({ date, kg: parseWeight(weight).value, editedLog });
    return commitAndClose(mutations, t('progress.saved'));
  });
  const handleDelete = () =>
    commitAndClose([deleteRecord('weightLog', editedLog.id)], t('progress.deleted'));

  return (
    <SheetLayout
      title={t(editedLog ? 'progress.editWeight' : 'progress.logWeight')}
      footer={<EditorButtons onSave={handleSave} onDelete={editedLog && handleDelete} />}
    >
      <DateStepper value={date} maxDate={today} onChange={setDate} />
      <WeightField
        control={control}
        name="weight"
        label={t('progress.weight')}
        units={units}
        isMasked={Boolean(maskedKg)}
        hint={
          isReplacing ? t('progress.replaces', { weight: formatWeight(logOfDate.kg) }) : undefined
        }
        autoFocus={!editedLog}
        validate={validateWeight}
        onSubmitEditing={handleSave}
      />
    </SheetLayout>
  );
}
