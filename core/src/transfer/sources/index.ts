export * from './clients';
export * from './dates';
export * from './formats';
export * from './loopHabits';
export * from './loopHistory';
export * from './row';
export * from './sheet';
export * from './todoDraft';
