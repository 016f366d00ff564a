import { users } from '@daycomb/server/accounts/tables';
import type { ServerContext } from '@daycomb/server/context';
import { inArray } from 'drizzle-orm';
import { signInAs } from '../server/apiClient';
import { seedBusiness } from './business';
import { seedCalendar } from './calendar';
import { seedChat } from './chat';
import { seedDocuments } from './documents';
import { seedLists } from './lists';
import type { SampleAccounts } from './sampleAccounts';
import { seedSharing } from './sharing';

const SAMPLE_EMAILS = ['robin', 'sam', 'morgan', 'alex'].map((handle) => `${handle}@daycomb.test`);

/** Fills the test logins through the public API, unless an earlier call has done so. */
export async function seedSampleAccounts(context: ServerContext, zone: string): Promise<void> {
  // Any one account counts, because a developer may have deleted the others.
  const isSeeded = (await context.db.$count(users, inArray(users.email, SAMPLE_EMAILS))) > 0;
  if (isSeeded) return;

  const serverUrl = context.settings.publicUrl;
  const accounts: SampleAccounts = {
    robin: await signInAs(serverUrl, 'robin', 'pro'),
    sam: await signInAs(serverUrl, 'sam'),
    morgan: await signInAs(serverUrl, 'morgan', 'max'),
    alex: await signInAs(serverUrl, 'alex'),
    zone,
    now: context.adapters.clock.now().toISOString(),
  };
  for (const seed of [
    seedCalendar,
    seedLists,
    seedChat,
    seedSharing,
    seedBusiness,
    seedDocuments,
  ]) {
    await seed(accounts);
  }
}
