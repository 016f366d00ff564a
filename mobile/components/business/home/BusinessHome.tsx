import type { Membership } from '@daycomb/core/business';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/common/Layout';
import { Screen } from '@/components/ui/Screen';
import { SearchInput } from '@/components/ui/SearchInput';
import { SegmentPages } from '@/components/ui/SegmentPages';
import { Segments } from '@/components/ui/Segments';
import { SectionButtons } from './SectionButtons';
import { SectionList } from './SectionList';
import { getSectionFilters, listSectionNames, type SectionName } from './sections';

/** Equal to those of a newly selected section, so that a switch does not render its list again. */
const DEFAULT_CRITERIA = { query: '', chosenFilter: undefined };

type Props = { membership: Membership };

export function BusinessHome({ membership }: Props) {
  const { t } = useTranslation();
  const { isAdmin } = membership;
  const [chosenSectionName, setChosenSectionName] = useState<SectionName>('jobs');
  const [chosenFilter, setChosenFilter] = useState<string>();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  // The chosen section can be one that a change of role has since removed.
  const sectionName = listSectionNames(isAdmin).includes(chosenSectionName)
    ? chosenSectionName
    : 'jobs';
  const { filter, searchFilter } = getSectionFilters(sectionName, chosenFilter);

  const segments = useMemo(() => {
    function selectSection(name: SectionName) {
      setChosenSectionName(name);
      setChosenFilter(undefined);
      setSearchText('');
    }
    const options = listSectionNames(isAdmin).map((value) => ({
      value,
      label: t(`business.home.sections.${value}`),
    }));
    return <Segments options={options} value={sectionName} onChange={selectSection} />;
  }, [isAdmin, sectionName, t]);

  function renderSection(name: SectionName) {
    const criteria = name === sectionName ? { query, chosenFilter } : DEFAULT_CRITERIA;
    return <SectionList membership={membership} sectionName={name} {...criteria} />;
  }

  const footer = (
    <>
      {segments}
      <Row align="stretch">
        <SearchInput value={searchText} onChangeText={setSearchText} />
        <SectionButtons
          membership={membership}
          sectionName={sectionName}
          filter={query ? searchFilter : filter}
          onChooseFilter={setChosenFilter}
        />
      </Row>
    </>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <SegmentPages selectedName={sectionName} renderPage={renderSection} />
    </Screen>
  );
}
