export * from './exerciseLogs.js';
export * from './searchExercises.js';
export * from './weightGraph.js';
export * from './weightLogs.js';
