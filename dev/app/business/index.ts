import type { BusinessServices } from '@/services/interfaces/business';

export const businessServices: BusinessServices = {};
