export * from './reminderSchedule.js';
