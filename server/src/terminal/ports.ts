export type TerminalAdapters = object;
