export * from './aiAvailability.js';
export * from './aiMutations.js';
export * from './classifyAiFailure.js';
export * from './planPreview.js';
export * from './resultEntries.js';
