import {
  clientKind,
  formatMailtoUrl,
  formatTelUrl,
  updateClient,
  type Client,
} from '@daycomb/core/business';
import { sortBy } from '@daycomb/core/collections';
import { normalizeText } from '@daycomb/core/text';
import { t } from 'i18next';
import { useCallback } from 'react';
import { showUndoNotice } from '../feedback';
import { runCommand, useRecords } from '../records';
import { getServices } from '../runtime';

/** Sorted by name, archived clients included. */
export function useClients(businessId: string): Client[] {
  return useRecords(
    useCallback(
      (records) =>
        sortBy(records.listBy(clientKind, 'businessId', businessId), ({ name }) =>
          normalizeText(name),
        ),
      [businessId],
    ),
  );
}

export function restoreClient({ id }: Client): void {
  runCommand(updateClient, { id, archived: false });
}

export function archiveClient(client: Client): void {
  runCommand(updateClient, { id: client.id, archived: true });
  showUndoNotice(t('business.clients.archivedNotice', { name: client.name }), () =>
    restoreClient(client),
  );
}

export function callPhoneNumber(phone: string): Promise<unknown> {
  return getServices().links.openUrl(formatTelUrl(phone));
}

export function composeEmail(email: string): Promise<unknown> {
  return getServices().links.openUrl(formatMailtoUrl(email));
}
