import type { MediaServices } from '@/services/interfaces/media';

export const mediaServices: MediaServices = {};
