import { useTranslation } from 'react-i18next';
import { IconButton } from '../common/IconButton';

type Props = { count: number; onPress(): unknown };

/** Renders nothing for an empty archive. */
export function ArchiveButton({ count, onPress }: Props) {
  const { t } = useTranslation();
  if (count === 0) return null;
  const label = t('lists.archiveWithCount', { count });
  return <IconButton isCompact icon="archive" label={label} onPress={onPress} />;
}
