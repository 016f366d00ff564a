import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { Page } from '@/components/ui/Page';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Page>
      <EmptyState
        icon="warning"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.errors.crashAction'), onPress: resetErrorBoundary }}
      />
    </Page>
  );
}
