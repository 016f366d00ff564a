export type PlansAdapters = object;
