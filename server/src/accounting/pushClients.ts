import type { Client } from '@daycomb/core/business';
import { eq } from 'drizzle-orm';
import { clients } from '../business/tables';
import { isAnyOf } from '../db/columns';
import { getExternalIds, separateRejections, type Push, type PushResult } from './push';

/**
 * Links each new client to the contact that an earlier attempt created for it, or else to one of
 * the same name that belongs to no other client.
 */
async function linkExistingContacts(
  { db, ledger, connection }: Push,
  batchClients: Client[],
): Promise<Client[]> {
  if (batchClients.every((client) => client.externalAccountingId)) return batchClients;

  const links = await db
    .select({ id: clients.id, externalId: clients.externalAccountingId })
    .from(clients)
    .where(eq(clients.businessId, connection.id));
  const clientIds = new Set<string | null>(links.map(({ id }) => id));
  const linkedContactIds = new Set(links.map(({ externalId }) => externalId));
  const contacts = await ledger.listContacts();

  function findContact({ id, name }: Client) {
    const unlinkedContacts = contacts.filter(({ externalId }) => !linkedContactIds.has(externalId));
    return (
      unlinkedContacts.find(({ localId }) => localId === id) ??
      unlinkedContacts.find(
        (contact) =>
          !clientIds.has(contact.localId) && contact.name.toLowerCase() === name.toLowerCase(),
      )
    );
  }

  return batchClients.map((client) => {
    const contactId = client.externalAccountingId ?? findContact(client)?.externalId ?? null;
    linkedContactIds.add(contactId);
    return { ...client, externalAccountingId: contactId };
  });
}

export async function pushClients(push: Push): Promise<PushResult> {
  const ids = push.batch.map(({ id }) => id);
  const batchClients = await push.db
    .select()
    .from(clients)
    .where(isAnyOf(clients.id, ids))
    .orderBy(clients.createdAt);
  const results = await push.ledger.saveContacts(await linkExistingContacts(push, batchClients));

  const errors = new Map<string, string>();
  return { externalIds: getExternalIds(separateRejections(results, errors)), errors };
}
