export * from './captureTime.js';
export * from './diaryDays.js';
export * from './photoMutations.js';
