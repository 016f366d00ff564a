export * from './deviceEvent';
export * from './leaveBy';
export * from './place';
