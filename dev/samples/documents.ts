import type { SampleAccounts } from './sampleAccounts';

export async function seedDocuments({ robin }: SampleAccounts): Promise<void> {
  await robin.call('GET', '/me');
}
