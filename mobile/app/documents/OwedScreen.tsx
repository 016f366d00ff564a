import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { OwedSummary } from '@/components/documents/OwedSummary';
import { UnpaidInvoiceRow } from '@/components/documents/UnpaidInvoiceRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { useBusinessToday, useUnpaidInvoices } from '@/stores/documents/selectors';
import type { ScreenProps } from '@/stores/navigation';

export function OwedScreen({ route }: ScreenProps<'Owed'>) {
  const { t } = useTranslation();
  const invoices = useUnpaidInvoices(route.params.businessId);
  const today = useBusinessToday(route.params.businessId);
  const currency = invoices[0]?.currency;

  return (
    <Screen scrolls={false} footer={<BottomBar title={t('documents.owed.title')} />}>
      <List
        items={invoices}
        getKey={({ id }) => id}
        renderItem={(invoice) => <UnpaidInvoiceRow invoice={invoice} />}
        header={
          currency !== undefined && (
            <Card>
              <OwedSummary invoices={invoices} currency={currency} today={today} />
            </Card>
          )
        }
        empty={
          <EmptyState
            icon="check"
            title={t('documents.owed.emptyTitle')}
            message={t('documents.owed.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
