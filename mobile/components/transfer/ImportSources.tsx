import { useTranslation } from 'react-i18next';
import { useFileImport } from '@/stores/transfer/fileImport';
import { Card } from '../common/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';

const TARGETS = [
  { target: 'todos', icon: 'list' },
  { target: 'habits', icon: 'hexagon' },
  { target: 'clients', icon: 'people' },
] as const;

/** What can be imported, and which file to export from the other app. */
export function ImportSources() {
  const { t } = useTranslation();
  const fileError = useFileImport((state) => state.fileError);
  return (
    <>
      <Card grows aria-live="polite">
        <EmptyState
          icon={fileError ? 'warning' : 'download'}
          title={t(fileError ? 'transfer.import.unreadable' : 'transfer.import.heading')}
          message={fileError ?? t('transfer.import.message')}
        />
      </Card>
      {TARGETS.map(({ target, icon }) => (
        <ListRow
          key={target}
          icon={icon}
          title={t(`transfer.import.${target}.name`)}
          subtitle={t(`transfer.import.${target}.sources`)}
        />
      ))}
    </>
  );
}
