import { useTranslation } from 'react-i18next';
import { LISTS_SEGMENTS, selectListsSegment, type ListsSegment } from '@/stores/lists/segment';
import { IconButton } from '../common/IconButton';
import { Row } from '../common/Layout';
import { Segments } from '../ui/Segments';

type Props = { segment: ListsSegment; onAdd(): unknown };

export function ListsBar({ segment, onAdd }: Props) {
  const { t } = useTranslation();
  const options = LISTS_SEGMENTS.map((value) => ({ value, label: t(`lists.segments.${value}`) }));
  return (
    <Row align="stretch">
      <Segments fills options={options} value={segment} onChange={selectListsSegment} />
      <IconButton
        isCompact
        variant="primary"
        icon="plus"
        label={t(`lists.add.${segment}`)}
        onPress={onAdd}
      />
    </Row>
  );
}
