import { expect, test, vi } from 'vitest';
import { preparePhotos } from './preparePhotos.js';

test('each skipped source is reported, the rest are prepared and all sources are deleted', async () => {
  const services = {
    fileStore: { deleteTemporaryFile: vi.fn(), readBytes: async () => new Uint8Array() },
    preparePhoto: vi.fn(async (uri) => {
      if (uri === 'text') throw new Error('Cannot decode');
      return `${uri}.jpg`;
    }),
  };
  const sources = [
    { uri: 'atLimit', width: 8000, height: 8000, dateTimeOriginal: '2027:01:05 08:00:00' },
    { uri: 'pastLimit', width: 8001, height: 8000 },
    { uri: 'text', width: 0, height: 0 },
    { uri: 'undated', width: 640, height: 480 },
    { uri: 'surplus', width: 640, height: 480 },
  ];
  const onProgress = vi.fn();

  expect(await preparePhotos(services, sources, { maxCount: 2, onProgress })).toEqual({
    photos: [
      { uri: 'atLimit.jpg', capturedAt: { date: '2027-01-05', time: '08:00' } },
      { uri: 'undated.jpg', capturedAt: null },
    ],
    failureCodes: ['tooLarge', 'unreadable', 'tooMany'],
  });
  expect(services.preparePhoto).not.toHaveBeenCalledWith('pastLimit');
  expect(services.fileStore.deleteTemporaryFile).toHaveBeenCalledTimes(5);
  expect(onProgress).toHaveBeenLastCalledWith({ completedCount: 4, totalCount: 5 });
});
