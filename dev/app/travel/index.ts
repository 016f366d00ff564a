import type { TravelServices } from '@/services/interfaces/travel';

export const travelServices: TravelServices = {};
