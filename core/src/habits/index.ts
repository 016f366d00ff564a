export * from './commands';
export * from './habit';
export * from './progress';
export * from './reminders';
export * from './skips';
