import type { PlansServices } from '@/services/interfaces/plans';

export const plansServices: PlansServices = {};
