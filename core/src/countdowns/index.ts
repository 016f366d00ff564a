export * from './commands';
export * from './countdown';
