export * from './busyTimes';
export * from './clashes';
export * from './closeDown';
export * from './commitments';
export * from './packUp';
export * from './sharedEntries';
