export * from './arrivals';
export * from './reminderTime';
