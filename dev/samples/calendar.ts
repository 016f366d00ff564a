import type { SampleAccounts } from './sampleAccounts';

export async function seedCalendar({ robin }: SampleAccounts): Promise<void> {
  await robin.call('GET', '/me');
}
