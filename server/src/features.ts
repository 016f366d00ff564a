import type { ServerFeature } from './feature';
import { accountingFeature } from './accounting';
import { accountsFeature } from './accounts';
import { businessFeature } from './business';
import { calendarFeature } from './calendar';
import { chatFeature } from './chat';
import { cleanupFeature } from './cleanup';
import { countdownsFeature } from './countdowns';
import { documentsFeature } from './documents';
import { habitsFeature } from './habits';
import { holidaysFeature } from './holidays';
import { legalFeature } from './legal';
import { mediaFeature } from './media';
import { plansFeature } from './plans';
import { sharingFeature } from './sharing';
import { syncFeature } from './sync';
import { terminalFeature } from './terminal';
import { todosFeature } from './todos';
import { transferFeature } from './transfer';
import { dayFeature } from './day';
import { travelFeature } from './travel';

export const features: ServerFeature[] = [
  syncFeature,
  accountsFeature,
  cleanupFeature,
  legalFeature,
  calendarFeature,
  plansFeature,
  habitsFeature,
  todosFeature,
  countdownsFeature,
  travelFeature,
  holidaysFeature,
  mediaFeature,
  chatFeature,
  sharingFeature,
  businessFeature,
  documentsFeature,
  terminalFeature,
  accountingFeature,
  transferFeature,
  dayFeature,
];
