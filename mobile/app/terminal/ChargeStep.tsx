import type { BusinessDocument, Payment } from '@daycomb/core/documents';
import { isChargeOpen, type ChargeState, type ChargeStatus } from '@daycomb/core/terminal';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ChargeCard } from '@/components/terminal/ChargeCard';
import { PayerCard } from '@/components/terminal/PayerCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { askChoice } from '@/stores/dialog';
import { getErrorMessage, playConfirmHaptic, showNotice } from '@/stores/feedback';
import { useMoneyFormatter } from '@/stores/money/format';
import { goBack } from '@/stores/navigation';
import { cancelCharge, resolveCharge, useChargeStatus } from '@/stores/terminal/charges';

type Props = { invoice: BusinessDocument; payment: Payment; onRetry(): void };

function getTextKey(state: ChargeState, status: ChargeStatus | undefined) {
  if (status?.canResolve) return 'unanswered';
  return status && status.amount < status.requestedAmount ? 'partlyApproved' : state;
}

export function ChargeStep({ invoice, payment, onRetry }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const { status, error } = useChargeStatus(payment.id);
  const state = error ? 'checking' : (status?.state ?? 'waiting');
  const textKey = getTextKey(state, status);
  const { amount, requestedAmount } = status ?? { ...payment, requestedAmount: payment.amount };
  const isApproved = state === 'approved';

  useEffect(() => {
    if (isApproved) playConfirmHaptic();
  }, [isApproved]);

  async function requestCancellation() {
    await cancelCharge(payment.id);
    if (state === 'checking') showNotice({ message: t('terminal.cancelRequested') });
  }

  async function askOutcome() {
    const isCharged = await askChoice({
      title: t('terminal.resolution.title'),
      message: t('terminal.resolution.message'),
      options: [
        { value: true, label: t('terminal.resolution.charged') },
        { value: false, label: t('terminal.resolution.notCharged') },
      ],
    });
    if (isCharged !== undefined) await resolveCharge(payment.id, isCharged);
  }

  function renderAction() {
    if (status?.canResolve) {
      return (
        <Button
          fills
          variant="primary"
          label={t('terminal.resolution.action')}
          onPress={askOutcome}
        />
      );
    }
    if (isChargeOpen(state)) {
      return (
        <Button key="cancel" fills label={t('terminal.cancel')} onPress={requestCancellation} />
      );
    }
    if (isApproved)
      return <Button fills variant="primary" label={t('common.done')} onPress={goBack} />;
    return <Button fills variant="primary" label={t('common.tryAgain')} onPress={onRetry} />;
  }

  return (
    <Screen footer={<BottomBar>{renderAction()}</BottomBar>}>
      <PayerCard invoice={invoice} />
      <ChargeCard
        state={state}
        amountText={formatMoney(amount, invoice.currency)}
        title={t(`terminal.states.${textKey}.title`)}
        message={t(`terminal.states.${textKey}.message`, {
          shortfall: formatMoney(requestedAmount - amount, invoice.currency),
        })}
      />
      {error !== undefined && (
        <ListRow icon="warning" tone="warning" title={getErrorMessage(error)} />
      )}
    </Screen>
  );
}
