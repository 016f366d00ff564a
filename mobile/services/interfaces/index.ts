import type { BusinessServices } from './business';
import type { DeviceServices } from './device';
import type { DocumentsServices } from './documents';
import type { MediaServices } from './media';
import type { PlansServices } from './plans';
import type { TravelServices } from './travel';

/** Everything outside the app that an entry point hands in. */
export type Services = DeviceServices &
  BusinessServices &
  DocumentsServices &
  MediaServices &
  PlansServices &
  TravelServices;
