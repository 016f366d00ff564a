export * from './parseSchedule';
export * from './searchIndex';
export * from './scheduleFields';
