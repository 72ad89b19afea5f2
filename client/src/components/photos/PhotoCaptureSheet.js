import { usePhotoCapture } from '../../hooks/usePhotoCapture.js';
import { SheetLayout } from '../overlay/SheetLayout.js';
import { PhotoCaptureControls } from './PhotoCaptureControls.js';

/**
 * Takes or chooses up to `maxCount` photos (see `usePhotoCapture`). It closes once
 * `onCapture(photos)` resolves to true, unless it has to report a skipped file.
 */
export function PhotoCaptureSheet({ title, subtitle, maxCount, onCapture, onClose }) {
  const capture = usePhotoCapture({
    maxCount,
    async onCapture(photos, { failureCodes }) {
      if ((await onCapture(photos)) && failureCodes.length === 0) onClose();
    },
  });
  return (
    <SheetLayout title={title} subtitle={subtitle}>
      <PhotoCaptureControls capture={capture} />
    </SheetLayout>
  );
}
