import type { BusinessServices } from '@/services/interfaces/business';
import { SignatureCanvas } from './SignatureCanvas';

export const businessServices: BusinessServices = { SignatureCanvas };
