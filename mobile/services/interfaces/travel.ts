export type TravelServices = object;
