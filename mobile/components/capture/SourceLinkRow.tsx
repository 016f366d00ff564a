import { useTranslation } from 'react-i18next';
import { openLink } from '@/stores/navigation';
import { ListRow } from '../ui/ListRow';

type Props = { sourceLink: string | null };

/** Leads from a record back to the message that it was made from, if there is one. */
export function SourceLinkRow({ sourceLink }: Props) {
  const { t } = useTranslation();
  if (!sourceLink) return null;
  return (
    <ListRow icon="chat" title={t('capture.message.open')} onPress={() => openLink(sourceLink)} />
  );
}
