import { documentKind, paymentKind } from '@daycomb/core/documents';
import { useState } from 'react';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import type { ScreenProps } from '@/stores/navigation';
import { useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';
import { AmountStep } from './AmountStep';
import { ChargeStep } from './ChargeStep';

export function TakePaymentScreen({ route }: ScreenProps<'TakePayment'>) {
  // The id changes only after an outcome, so a second tap after a lost response charges nothing.
  const [paymentId, setPaymentId] = useState(() => route.params.paymentId ?? createId());
  const invoice = useRecord(documentKind, route.params.documentId);
  const payment = useRecord(paymentKind, paymentId);
  if (!invoice) return <MissingRecordScreen />;

  return payment ? (
    <ChargeStep invoice={invoice} payment={payment} onRetry={() => setPaymentId(createId())} />
  ) : (
    <AmountStep invoice={invoice} paymentId={paymentId} />
  );
}
