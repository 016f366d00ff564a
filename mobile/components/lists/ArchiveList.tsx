import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { SearchListScreen } from '../ui/SearchListScreen';

type Props = {
  hint: string;
  items: { id: string; title: string; subtitle: string }[];
  onOpen(id: string): unknown;
};

export function ArchiveList({ hint, items, onOpen }: Props) {
  const { t } = useTranslation();
  return (
    <SearchListScreen
      title={t('lists.archive')}
      hint={hint}
      items={items}
      getKey={({ id }) => id}
      renderItem={({ id, ...text }) => <ListRow {...text} onPress={() => onOpen(id)} />}
      empty={<EmptyState icon="archive" title={t('lists.archiveEmpty')} />}
    />
  );
}
