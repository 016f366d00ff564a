export * from './assertions';
export * from './limits';
