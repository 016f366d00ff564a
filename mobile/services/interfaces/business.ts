export type BusinessServices = object;
