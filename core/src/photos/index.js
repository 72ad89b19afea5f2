export * from './captureTime.js';
export * from './diaryDays.js';
export * from './jpeg.js';
export * from './photoMutations.js';
