import { searchGroups, type MatchGroup, type SearchGroup } from '@daycomb/core/capture';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { coalesceRuns } from '@/services/scheduling';
import { reportError } from '../feedback';
import { getSession } from '../session';
import type { SearchGroupName, SearchResult } from './searchSource';
import { SEARCH_SOURCES } from './searchSources';

/** Undefined until the device's records have been indexed. */
export function useSearchResults(
  query: string,
): MatchGroup<SearchGroupName, SearchResult>[] | undefined {
  const [groups, setGroups] = useState<SearchGroup<SearchGroupName, SearchResult>[]>();

  useFocusEffect(
    useCallback(() => {
      const { sync } = getSession();
      const buildIndex = coalesceRuns(async () => {
        await sync.fullyLoaded;
        setGroups(await Promise.all(SEARCH_SOURCES.map((indexSource) => indexSource())));
      });
      buildIndex().catch(reportError);
      return sync.records.changed.subscribe(() => buildIndex().catch(reportError));
    }, []),
  );

  return useMemo(() => groups && searchGroups(groups, query), [groups, query]);
}
