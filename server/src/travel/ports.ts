export type TravelAdapters = object;
