import type { SampleAccounts } from './sampleAccounts';

export async function seedChat({ robin }: SampleAccounts): Promise<void> {
  await robin.call('GET', '/me');
}
