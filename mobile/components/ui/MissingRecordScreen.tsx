import { useTranslation } from 'react-i18next';
import { BottomBar } from './BottomBar';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/** For a route whose record was deleted, or is no longer shared with the user. */
export function MissingRecordScreen() {
  const { t } = useTranslation();
  return (
    <Screen footer={<BottomBar />}>
      <EmptyState
        icon="block"
        title={t('common.missing.title')}
        message={t('common.missing.message')}
      />
    </Screen>
  );
}
