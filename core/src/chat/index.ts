export * from './conversation';
export * from './conversationCommands';
export * from './frames';
export * from './message';
export * from './messageEdits';
export * from './people';
export * from './policy';
export * from './timeline';
