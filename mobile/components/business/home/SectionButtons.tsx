import type { Membership } from '@daycomb/core/business';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { assertWriteAccess } from '@/stores/business/membership';
import { askChoice } from '@/stores/dialog';
import { SECTIONS, type SectionName } from './sections';

type Props = {
  membership: Membership;
  sectionName: SectionName;
  filter: string;
  onChooseFilter(filter: string): void;
};

/** The filter and add buttons beside the search box. */
export const SectionButtons = memo(function SectionButtons(props: Props) {
  const { membership, sectionName, filter, onChooseFilter } = props;
  const { t } = useTranslation();
  const section = SECTIONS[sectionName];

  async function chooseFilter() {
    const chosenFilter = await askChoice({
      title: t('business.filter'),
      options: section.filters.map((value) => ({ value, label: section.formatFilter(value) })),
    });
    if (chosenFilter) onChooseFilter(chosenFilter);
  }

  function addItem() {
    assertWriteAccess(membership.business.id);
    return section.openNewItem(membership.business.id);
  }

  return (
    <>
      <Button
        isCompact
        icon="sort"
        label={section.formatFilter(filter)}
        aria-label={`${t('business.filter')}: ${section.formatFilter(filter)}`}
        onPress={chooseFilter}
        style={styles.filter}
      />
      {membership.isAdmin && (
        <IconButton
          variant="primary"
          icon="plus"
          label={t(`business.home.add.${sectionName}`)}
          onPress={addItem}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({ filter: { maxWidth: '45%' } });
