import { businessKind, type Business } from '@daycomb/core/business';
import { documentKind, getBalance } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useReadOnlyRefusal } from '@/stores/business/membership';
import { useCapabilities } from '@/stores/capabilities';
import { openScreen } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';
import { findPendingPayment } from '@/stores/terminal/charges';
import { useOwnTerminal } from '@/stores/terminal/enrolment';
import { useBusinessLimits } from '@/stores/terminal/planAccess';
import { Button } from '../common/Button';

type Props = { documentId: string };

function NewPaymentButton({ business, onPress }: { business: Business; onPress(): void }) {
  const { t } = useTranslation();
  const { cardPayments } = useCapabilities();
  const { tapToPay } = useBusinessLimits(business);
  const terminal = useOwnTerminal(business.id);
  const readOnlyRefusal = useReadOnlyRefusal(business);
  if (!cardPayments || !tapToPay || !terminal || readOnlyRefusal) return null;
  return <Button variant="primary" label={t('terminal.takePayment')} onPress={onPress} />;
}

/** Hidden unless this phone can take a card. A payment in progress can be followed on any phone. */
export function TakePaymentButton({ documentId }: Props) {
  const { t } = useTranslation();
  const invoice = useRecord(documentKind, documentId);
  const business = useRecord(businessKind, invoice?.businessId);
  const pendingPayment = useRecords((records) => findPendingPayment(records, documentId));
  if (!invoice || !business || getBalance(invoice) <= 0) return null;

  function openPayment() {
    openScreen('TakePayment', { documentId, paymentId: pendingPayment?.id });
  }

  return pendingPayment ? (
    <Button variant="primary" icon="card" label={t('terminal.inProgress')} onPress={openPayment} />
  ) : (
    <NewPaymentButton business={business} onPress={openPayment} />
  );
}
