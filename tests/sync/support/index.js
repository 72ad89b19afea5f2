export * from './openDevice.js';
export * from './records.js';
export { test } from './syncTest.js';
