import type { SampleAccounts } from './sampleAccounts';

export async function seedLists({ robin }: SampleAccounts): Promise<void> {
  await robin.call('GET', '/me');
}
