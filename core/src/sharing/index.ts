export * from './attendeeCommands';
export * from './calendarCommands';
export * from './handoverCommands';
export * from './handoverEntries';
export * from './handoverNotices';
export * from './invitation';
export * from './participants';
export * from './preferenceCommands';
