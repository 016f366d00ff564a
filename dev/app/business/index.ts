import type { BusinessServices } from '@/services/interfaces/business';
import { BrowserSignatureCanvas } from './BrowserSignatureCanvas';

export const businessServices: BusinessServices = { SignatureCanvas: BrowserSignatureCanvas };
