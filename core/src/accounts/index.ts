export * from './commands';
export * from './session';
export * from './user';
