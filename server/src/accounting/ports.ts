export type AccountingAdapters = object;
