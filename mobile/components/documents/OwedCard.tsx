import { isOverdue } from '@daycomb/core/documents';
import { StyleSheet } from 'react-native';
import { INSET } from '@/constants/theme';
import { useBusinessToday, useUnpaidInvoices } from '@/stores/documents/selectors';
import { openScreen } from '@/stores/navigation';
import { Card } from '../common/Card';
import { Touchable } from '../common/Touchable';
import { OwedSummary } from './OwedSummary';
import { UnpaidInvoiceRow } from './UnpaidInvoiceRow';

type Props = { businessId: string };

/** What is owed by age, and the invoice that is overdue longest. Renders nothing if all is paid. */
export function OwedCard({ businessId }: Props) {
  const invoices = useUnpaidInvoices(businessId);
  const today = useBusinessToday(businessId);
  const [oldestInvoice] = invoices;
  if (!oldestInvoice) return null;

  return (
    <Card style={styles.card}>
      <Touchable onPress={() => openScreen('Owed', { businessId })}>
        <OwedSummary isLink invoices={invoices} currency={oldestInvoice.currency} today={today} />
      </Touchable>
      {isOverdue(oldestInvoice, today) && <UnpaidInvoiceRow invoice={oldestInvoice} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: INSET } });
