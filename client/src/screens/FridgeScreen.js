import { MAX_NOTE_LENGTH, sanitizeText } from '@tsugimeshi/core';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { AiButton } from '../components/ai/AiButton.js';
import { AiStatus } from '../components/ai/AiStatus.js';
import { InputPhotos } from '../components/ai/InputPhotos.js';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { FormTextField } from '../components/common/FormTextField.js';
import { Screen } from '../components/common/Screen.js';
import { FridgeResult } from '../components/fridge/FridgeResult.js';
import { useScreenDiscardGuard } from '../components/overlay/useDiscardGuard.js';
import { SPACING } from '../constants/theme.js';
import { useAiAvailability } from '../hooks/useAiAvailability.js';
import { useAiRequest } from '../hooks/useAiRequest.js';
import { useInputPhotos } from '../hooks/useInputPhotos.js';
import { useTranslation } from '../hooks/useTranslation.js';
import { useValidators } from '../hooks/useValidators.js';

/** Suggests three dishes for the ingredients in a text, in photos, or in both. */
export function FridgeScreen() {
  const { t } = useTranslation();
  const { validateLength } = useValidators();
  const { refusalCode } = useAiAvailability({ needsPhotoReader: true });
  const inputPhotos = useInputPhotos();
  const { control, formState, handleSubmit, reset } = useForm({ defaultValues: { text: '' } });
  const text = sanitizeText(useWatch({ control, name: 'text' }));
  const request = useAiRequest('fridge', { fields: { text }, photos: inputPhotos.photos });
  // A reply has cost an AI use, so it is kept until another one replaces it.
  const [reply, setReply] = useState(null);
  const [isEditing, setIsEditing] = useState(true);
  const hasPhotos = inputPhotos.photos.length > 0;
  const canReadPhotos = refusalCode !== 'ai_not_configured';
  useScreenDiscardGuard(formState.isDirty || (hasPhotos && !reply));

  const handleSuggest = handleSubmit(async (values) => {
    Keyboard.dismiss();
    const newReply = await request.send();
    if (!newReply) return;
    reset(values, { keepValues: true });
    setReply(newReply);
    setIsEditing(false);
  });

  if (!isEditing) {
    return (
      <Screen key="result" title={t('navigation.fridge')}>
        <FridgeResult reply={reply} onEdit={() => setIsEditing(true)} />
      </Screen>
    );
  }

  const footer = (
    <AiButton
      request={request}
      label={t('fridge.suggest')}
      pendingLabel={t('fridge.suggesting')}
      onPress={handleSuggest}
    />
  );

  return (
    <Screen title={t('navigation.fridge')} footer={footer}>
      {reply && (
        <Button
          variant="secondary"
          icon="arrow-undo"
          isCompact
          label={t('aiResult.backToSuggestions')}
          onPress={() => setIsEditing(false)}
        />
      )}
      <Card style={styles.card}>
        <EmptyState
          icon="snow"
          accent="blue"
          title={t('fridge.question')}
          message={t('fridge.hint')}
        />
        <FormTextField
          control={control}
          name="text"
          label={t('fridge.ingredients')}
          placeholder={t('fridge.placeholder')}
          hint={!canReadPhotos && t('fridge.textOnly')}
          multiline
          validate={(value) =>
            sanitizeText(value) || hasPhotos
              ? validateLength(value, MAX_NOTE_LENGTH)
              : t('fridge.required')
          }
        />
        {(canReadPhotos || hasPhotos) && <InputPhotos {...inputPhotos} isCompact />}
        <AiStatus />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.ms } });
