import type { SampleAccounts } from './sampleAccounts';

export async function seedBusiness({ robin }: SampleAccounts): Promise<void> {
  await robin.call('GET', '/me');
}
