export * from './expand';
export * from './repeat';
export * from './rule';
export * from './repeatPhrases';
