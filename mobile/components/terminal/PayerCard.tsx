import { clientKind } from '@daycomb/core/business';
import type { BusinessDocument } from '@daycomb/core/documents';
import { useRecord } from '@/stores/records';
import { HeaderCard } from '../ui/HeaderCard';

type Props = { invoice: BusinessDocument };

export function PayerCard({ invoice }: Props) {
  const client = useRecord(clientKind, invoice.clientId);
  return <HeaderCard title={invoice.number ?? ''} subtitle={client?.name} />;
}
