import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const PICTURE_DIRECTORY_URL = new URL('../../catalog/generated/pictures/', import.meta.url);

/** Resolves to the catalog picture `pictureId` as a JPEG whose capture time is `date` and `time`. */
export const createSamplePhoto = ({ pictureId, date, time }) =>
  sharp(fileURLToPath(new URL(`${pictureId}.webp`, PICTURE_DIRECTORY_URL)))
    .withExif({ IFD2: { DateTimeOriginal: `${date.replaceAll('-', ':')} ${time}:00` } })
    .jpeg({ quality: 90 })
    .toBuffer();
