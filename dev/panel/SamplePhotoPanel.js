import { toWallClock } from '@tsugimeshi/core';
import { SAMPLE_PHOTOS } from '../samplePhotos.js';
import { ActionRow } from './ActionRow.js';

/** Saves a photo with a capture time of today: a download in a browser, the share sheet on a phone. */
export function SamplePhotoPanel({ services: { apiUrl, getNowMs, sharing } }) {
  function savePhoto(time) {
    const { date } = toWallClock(getNowMs());
    return sharing.shareFile({
      uri: `${apiUrl}/dev/photo?date=${date}&time=${time}`,
      headers: {},
      fileName: `${date}-${time.replace(':', '')}.jpg`,
      mimeType: 'image/jpeg',
    });
  }

  return (
    <ActionRow
      title="Save a photo taken today at"
      values={SAMPLE_PHOTOS.map(({ time }) => time)}
      onPress={savePhoto}
    />
  );
}
