import type { AppFeature } from '@/stores/feature';
import { accountingFeature } from './accounting';
import { accountsFeature } from './accounts';
import { businessFeature } from './business';
import { calendarFeature } from './calendar';
import { chatFeature } from './chat';
import { documentsFeature } from './documents';
import { listsFeature } from './lists';
import { mediaFeature } from './media';
import { plansFeature } from './plans';
import { sharingFeature } from './sharing';
import { terminalFeature } from './terminal';
import { todayFeature } from './today';
import { transferFeature } from './transfer';
import { captureFeature } from './capture';
import { dayFeature } from './day';
import { travelFeature } from './travel';

export const features: AppFeature[] = [
  accountsFeature,
  todayFeature,
  calendarFeature,
  listsFeature,
  plansFeature,
  travelFeature,
  mediaFeature,
  chatFeature,
  sharingFeature,
  businessFeature,
  documentsFeature,
  terminalFeature,
  accountingFeature,
  transferFeature,
  captureFeature,
  dayFeature,
];
