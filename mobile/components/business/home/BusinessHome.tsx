import type { Membership } from '@daycomb/core/business';
import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { SegmentContent } from '@/components/ui/SegmentContent';
import { Segments } from '@/components/ui/Segments';
import { assertWriteAccess } from '@/stores/business/membership';
import { askChoice } from '@/stores/dialog';
import { BusinessOverview } from './BusinessOverview';
import { listSectionNames, SECTIONS, type SectionName } from './sections';

interface ListState {
  sectionName: SectionName;
  query: string;
  chosenFilter?: string;
}

/** A search covers every status, unless the user has chosen a filter. */
function getFilter({ sectionName, query, chosenFilter }: ListState): string {
  const [defaultFilter = 'all'] = SECTIONS[sectionName].filters;
  return chosenFilter ?? (query ? 'all' : defaultFilter);
}

type Props = { membership: Membership };

const SectionList = memo(function SectionList({ membership, ...listState }: Props & ListState) {
  const { sectionName, query } = listState;
  // A search hides the overview, to leave room for results above the keyboard.
  const header = query ? null : <BusinessOverview membership={membership} />;
  return SECTIONS[sectionName].renderList({
    membership,
    query,
    filter: getFilter(listState),
    header,
  });
});

export function BusinessHome({ membership }: Props) {
  const { t } = useTranslation();
  const { business, isAdmin } = membership;
  const [listState, setListState] = useState<ListState>({ sectionName: 'jobs', query: '' });
  // The controls respond at once, while a list of thousands is filtered after that paint.
  const deferredListState = useDeferredValue(listState);
  const { sectionName, query } = listState;
  const filter = getFilter(listState);
  const section = SECTIONS[sectionName];
  const sectionNames = listSectionNames(isAdmin);

  async function chooseFilter() {
    const chosenFilter = await askChoice({
      title: t('business.filter'),
      options: section.filters.map((value) => ({ value, label: section.formatFilter(value) })),
    });
    if (chosenFilter) setListState({ ...listState, chosenFilter });
  }

  function addItem() {
    assertWriteAccess(business.id);
    return section.openNewItem(business.id);
  }

  function renderSection(name: SectionName) {
    const isSelected = name === deferredListState.sectionName;
    const sectionState = isSelected ? deferredListState : { sectionName: name, query: '' };
    return (
      <SegmentContent key={name} isSelected={isSelected}>
        <SectionList membership={membership} {...sectionState} />
      </SegmentContent>
    );
  }

  const footer = (
    <>
      <Segments
        options={sectionNames.map((value) => ({
          value,
          label: t(`business.home.sections.${value}`),
        }))}
        value={sectionName}
        onChange={(name) => setListState({ sectionName: name, query: '' })}
      />
      <Row align="stretch">
        <SearchInput
          value={query}
          onChangeText={(text) => setListState({ ...listState, query: text })}
        />
        <Button
          isCompact
          icon="sort"
          label={section.formatFilter(filter)}
          aria-label={`${t('business.filter')}: ${section.formatFilter(filter)}`}
          onPress={chooseFilter}
          style={styles.filter}
        />
        {isAdmin && (
          <IconButton
            variant="primary"
            icon="plus"
            label={t(`business.home.add.${sectionName}`)}
            onPress={addItem}
          />
        )}
      </Row>
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      {sectionNames.map(renderSection)}
    </Screen>
  );
}

const styles = StyleSheet.create({ filter: { maxWidth: '45%' } });
