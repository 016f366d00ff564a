import { createClient, type Client } from '../../business';
import { getOrCreate } from '../../collections';
import { createConflictError } from '../../errors';
import { deriveId } from '../../records';
import { toNameKey, type ClientDraft } from '../sources';
import type { PlanningContext, RowPlanner } from './importPlan';

type ContactDetails = Pick<Client, 'name' | 'email' | 'phone' | 'address'>;

function getClientKeys({ name, email, phone, address }: ContactDetails) {
  const nameKey = toNameKey(name);
  const details = [
    email ?? '',
    phone?.replace(/\D/g, '') ?? '',
    toNameKey(address?.replaceAll(',', ' ') ?? ''),
  ];
  return {
    nameKey,
    fullKey: [nameKey, ...details].join('\n'),
    detailKeys: details.filter(Boolean).map((detail) => `${nameKey}\n${detail}`),
  };
}

/** The clients that a business had before the import. */
export class ClientIndex {
  readonly ids = new Set<string>();
  readonly fullKeys = new Set<string>();
  private readonly nameKeys = new Set<string>();
  private readonly nameKeysWithoutDetails = new Set<string>();
  private readonly detailKeys = new Set<string>();

  addClient(client: ContactDetails & { id: string }): void {
    const { nameKey, fullKey, detailKeys } = getClientKeys(client);
    this.ids.add(client.id);
    this.fullKeys.add(fullKey);
    this.nameKeys.add(nameKey);
    if (detailKeys.length === 0) this.nameKeysWithoutDetails.add(nameKey);
    for (const key of detailKeys) this.detailKeys.add(key);
  }

  /** Two clients of one name are different people only if both have details and share none. */
  hasSimilarClient({ nameKey, detailKeys }: ReturnType<typeof getClientKeys>): boolean {
    if (detailKeys.length === 0) return this.nameKeys.has(nameKey);
    return (
      this.nameKeysWithoutDetails.has(nameKey) || detailKeys.some((key) => this.detailKeys.has(key))
    );
  }
}

export function createClientPlanner(
  context: PlanningContext,
  businessId: string,
  existingClients: ClientIndex,
): RowPlanner<ClientDraft> {
  const firstRowNumbersById = new Map<string, number>();
  const { ids, fullKeys } = existingClients;

  return ({ exportedId, fields }, rowNumber) => {
    const keys = getClientKeys(fields);
    const id = deriveId('import', 'client', businessId, keys.fullKey, exportedId);
    const firstRowNumber = getOrCreate(firstRowNumbersById, id, () => rowNumber);
    if (firstRowNumber !== rowNumber) {
      throw createConflictError(
        `It has the same name and contact details as row ${firstRowNumber}.`,
      );
    }
    if (ids.has(id) || ids.has(exportedId) || fullKeys.has(keys.fullKey)) return null;
    if (existingClients.hasSimilarClient(keys)) {
      throw createConflictError('You already have this client with other details, which are kept.');
    }
    return {
      changes: createClient.getChanges({ ...fields, id, businessId }, context),
      description: fields.email ?? fields.phone ?? fields.address ?? '',
    };
  };
}
