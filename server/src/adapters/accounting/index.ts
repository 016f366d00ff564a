import type { AccountingAdapters } from '../../accounting/ports';
import { readEnvironment, type Environment } from '../../settings';

export function createAccountingAdapters(environment: Environment): AccountingAdapters {
  return readEnvironment(environment, {});
}
