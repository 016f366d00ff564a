export * from './change';
export * from './command';
export * from './feed';
export * from './ids';
export * from './kind';
export * from './reader';
export * from './recordSet';
