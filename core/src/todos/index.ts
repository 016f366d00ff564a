export * from './listCommands';
export * from './repeats';
export * from './todo';
export * from './todoCommands';
