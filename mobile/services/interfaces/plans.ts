export type PlansServices = object;
