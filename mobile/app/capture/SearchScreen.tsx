import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Layout';
import { Spinner } from '@/components/common/Spinner';
import { Text } from '@/components/common/Text';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { NoMatches } from '@/components/ui/NoMatches';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { GAP, INSET } from '@/constants/theme';
import { useSearchResults } from '@/stores/capture/search';
import type { SearchGroupName, SearchResult } from '@/stores/capture/searchSource';
import { joinDetails } from '@/stores/format';
import { openLink } from '@/stores/navigation';

const COLLAPSED_RESULT_COUNT = 4;

type SearchRow = { key: string } & (
  | { type: 'heading'; name: SearchGroupName }
  | { type: 'result'; result: SearchResult }
  | { type: 'showAll'; name: SearchGroupName; count: number }
);

function listGroupRows(
  name: SearchGroupName,
  results: readonly SearchResult[],
  isExpanded: boolean,
): SearchRow[] {
  const shownResults = isExpanded ? results : results.slice(0, COLLAPSED_RESULT_COUNT);
  const rows: SearchRow[] = [{ key: name, type: 'heading', name }];
  for (const result of shownResults)
    rows.push({ key: `${name} ${result.id}`, type: 'result', result });
  if (shownResults.length < results.length)
    rows.push({ key: `${name} all`, type: 'showAll', name, count: results.length });
  return rows;
}

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [expandedName, setExpandedName] = useState<SearchGroupName>();
  const groups = useSearchResults(query);

  function changeQuery(text: string) {
    setQuery(text);
    setExpandedName(undefined);
  }

  function renderRow(row: SearchRow) {
    if (row.type === 'heading') {
      return (
        <Text role="heading" size="caption" tone="secondary" style={styles.heading}>
          {t(`capture.search.groups.${row.name}`)}
        </Text>
      );
    }
    if (row.type === 'showAll') {
      return (
        <Button
          isCompact
          label={t('capture.search.showAll', { count: row.count })}
          onPress={() => setExpandedName(row.name)}
        />
      );
    }
    const { title, details, link } = row.result.describe();
    return (
      <ListRow title={title} subtitle={joinDetails(...details)} onPress={() => openLink(link)} />
    );
  }

  function renderEmptyState() {
    if (query.trim() === '')
      return (
        <EmptyState
          icon="search"
          title={t('capture.search.title')}
          message={t('capture.search.hint')}
        />
      );
    return groups ? (
      <NoMatches />
    ) : (
      <Column fills style={styles.loading}>
        <Spinner />
      </Column>
    );
  }

  const footer = (
    <BottomBar>
      <SearchInput autoFocus value={query} onChangeText={changeQuery} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <List
        items={
          groups?.flatMap(({ name, items }) => listGroupRows(name, items, name === expandedName)) ??
          []
        }
        query={query}
        getKey={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        empty={renderEmptyState()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: INSET, paddingTop: GAP },
  loading: { justifyContent: 'center' },
});
