export * from './weightLogs.js';
