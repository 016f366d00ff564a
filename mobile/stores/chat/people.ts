import {
  contactKind,
  MIN_HANDLE_QUERY_LENGTH,
  normalizeHandleQuery,
  profileKind,
  type Profile,
} from '@daycomb/core/chat';
import { sortBy } from '@daycomb/core/collections';
import type { RecordReader } from '@daycomb/core/records';
import { normalizeText, searchItems } from '@daycomb/core/text';
import { t } from 'i18next';
import { useCallback } from 'react';
import { useRecord, useRecords } from '../records';
import { useRemoteData } from '../remoteData';
import { getSession } from '../session';

const SEARCH_DELAY_MS = 200;

export function useProfile(userId: string | null | undefined): Profile | undefined {
  return useRecord(profileKind, userId);
}

export function getDisplayName(profile: Profile | undefined): string {
  return profile?.displayName || t('chat.people.unknown');
}

export function formatHandle(profile: Profile | undefined): string {
  return profile?.handle ? `@${profile.handle}` : '';
}

/** Sorted by name. Ids without a profile on this device are left out. */
export function listProfiles(records: RecordReader, userIds: readonly string[]): Profile[] {
  const profiles = userIds.flatMap((id) => records.get(profileKind, id) ?? []);
  return sortBy(profiles, ({ displayName }) => normalizeText(displayName));
}

export function listContactProfiles(records: RecordReader): Profile[] {
  const contactIds = records.list(contactKind).map(({ contactUserId }) => contactUserId);
  return listProfiles(records, contactIds);
}

export function filterProfiles(profiles: readonly Profile[], query: string): readonly Profile[] {
  return searchItems(
    profiles,
    query,
    (profile) => `${profile.displayName} ${formatHandle(profile)}`,
  );
}

/** The contacts that match `query`, followed by the server's matches for it as a handle. */
export function usePeopleSearch(query: string) {
  const prefix = normalizeHandleQuery(query);
  const searchHandles = useCallback(async () => {
    if (prefix.length < MIN_HANDLE_QUERY_LENGTH) return [];
    return (await getSession().api.get<{ profiles: Profile[] }>('/users', { q: prefix })).profiles;
  }, [prefix]);
  const remote = useRemoteData(searchHandles, SEARCH_DELAY_MS);

  const contacts = filterProfiles(useRecords(listContactProfiles), query);
  const otherProfiles = (remote.data ?? []).filter(
    ({ id, handle }) =>
      prefix !== '' && handle?.startsWith(prefix) && !contacts.some((contact) => contact.id === id),
  );
  return { profiles: [...contacts, ...otherProfiles], remote };
}
