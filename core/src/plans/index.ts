export * from './assertions';
export * from './limits';
export * from './subscription';
