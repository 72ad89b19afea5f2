import { MAX_NOTE_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useMealLabel } from '../../hooks/useMealLabel.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { useValidators } from '../../hooks/useValidators.js';
import { AiButton } from '../ai/AiButton.js';
import { AiStatus } from '../ai/AiStatus.js';
import { AiResultSheet } from '../aiResult/AiResultSheet.js';
import { Button } from '../common/Button.js';
import { FormTextField } from '../common/FormTextField.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { useSheetDiscardGuard } from '../overlay/useDiscardGuard.js';
import { usePickAction } from './useLogActions.js';

export const WRITE_METHOD = { icon: 'create', labelKey: 'aiResult.write.title', Sheet: WriteSheet };

/** "Write": reads the foods of one sentence. `onLog(target, {method, items})` saves them. */
function WriteSheet({ target, onLog }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlay();
  const { validateLength } = useValidators();
  const pickAction = usePickAction({ target, onLog });
  const { control, formState, handleSubmit } = useForm({ defaultValues: { text: '' } });
  const text = sanitizeText(useWatch({ control, name: 'text' }));
  const request = useAiRequest('sentence', { fields: { text } });
  useSheetDiscardGuard(formState.isDirty);

  const handleRead = handleSubmit(async () => {
    Keyboard.dismiss();
    const reply = await request.send();
    if (reply) openSheet(AiResultSheet, { reply, method: 'write', text, target, onLog });
  });

  const footer = (
    <AiButton
      request={request}
      label={t('aiResult.write.read')}
      failureActions={<Button variant="secondary" isCompact {...pickAction} />}
      onPress={handleRead}
    />
  );

  return (
    <SheetLayout title={t('aiResult.write.title')} subtitle={useMealLabel(target)} footer={footer}>
      <FormTextField
        control={control}
        name="text"
        label={t('aiResult.write.label')}
        placeholder={t('aiResult.write.placeholder')}
        autoFocus
        multiline
        validate={(value) =>
          sanitizeText(value)
            ? validateLength(value, MAX_NOTE_LENGTH)
            : t('aiResult.write.required')
        }
      />
      <AiStatus />
    </SheetLayout>
  );
}
