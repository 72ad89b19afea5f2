import { MAX_PHOTOS_PER_AI_REQUEST } from '@tsugimeshi/core';
import { useAiActions } from '../../hooks/useAiActions.js';
import { useAiAvailability } from '../../hooks/useAiAvailability.js';
import { useAiRequest } from '../../hooks/useAiRequest.js';
import { useOverlay } from '../../hooks/useRuntime.js';
import { useTranslation } from '../../hooks/useTranslation.js';
import { WriteAndPickButtons } from '../addSheet/WriteAndPickButtons.js';
import { AiResultSheet } from '../aiResult/AiResultSheet.js';
import { AiButton } from './AiButton.js';

/**
 * Reads the `photos` of the meal at `target`, saved (`{photoKey}`) or not (`{uri, capturedAt}`), and
 * logs them with the confirmed items; `onLogged` then receives the final target. Where the server
 * reads no photos, Write and Pick supply the items.
 */
export function PhotoReadButton({ photos, target, onLogged, onPendingChange, ...buttonProps }) {
  const { t } = useTranslation();
  const { openSheet, closeAllSheets } = useOverlay();
  const { logPhotoItems } = useAiActions();
  const { refusalCode } = useAiAvailability({ needsPhotoReader: true });
  const inputPhotos = photos.slice(0, MAX_PHOTOS_PER_AI_REQUEST);
  const request = useAiRequest('photo', { photos: inputPhotos });
  const labelKey =
    photos.length > inputPhotos.length ? 'aiResult.photo.readFirst' : 'aiResult.photo.read';

  async function handleLog(confirmedTarget, { items }) {
    if (!(await logPhotoItems(confirmedTarget, { items, photos, source: target }))) return false;
    closeAllSheets();
    onLogged(confirmedTarget);
    return true;
  }

  async function handleRead() {
    onPendingChange?.(true);
    const reply = await request.send();
    onPendingChange?.(false);
    if (!reply) return;
    openSheet(AiResultSheet, {
      reply,
      method: 'photo',
      photos: inputPhotos,
      target,
      onLog: handleLog,
    });
  }

  const otherMethods = <WriteAndPickButtons target={target} onLog={handleLog} />;
  if (refusalCode === 'ai_not_configured') return otherMethods;
  return (
    <AiButton
      request={request}
      label={t(labelKey, { count: inputPhotos.length })}
      failureActions={otherMethods}
      onPress={handleRead}
      {...buttonProps}
    />
  );
}
