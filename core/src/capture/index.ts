export * from './parseSchedule';
export * from './searchGroups';
export * from './scheduleFields';
