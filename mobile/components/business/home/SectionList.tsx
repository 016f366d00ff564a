import type { Membership } from '@daycomb/core/business';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '@/components/common/Layout';
import { BusinessOverview } from './BusinessOverview';
import { getSectionFilters, SECTIONS, type SectionName } from './sections';

type Props = {
  membership: Membership;
  sectionName: SectionName;
  query: string;
  chosenFilter: string | undefined;
};

export const SectionList = memo(function SectionList(props: Props) {
  const { membership, sectionName, query, chosenFilter } = props;
  const section = SECTIONS[sectionName];
  const overview = useMemo(
    () => (
      <>
        <BusinessOverview membership={membership} />
        {section.renderSummary?.(membership)}
      </>
    ),
    [membership, section],
  );
  return section.renderList({
    membership,
    query,
    // A search hides the overview, to leave room for results above the keyboard.
    header: <Column style={query !== '' && styles.hidden}>{overview}</Column>,
    ...getSectionFilters(sectionName, chosenFilter),
  });
});

const styles = StyleSheet.create({ hidden: { display: 'none' } });
