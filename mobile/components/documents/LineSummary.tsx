import { calculateLineAmounts, type DocumentLine } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '@/stores/money/format';
import { AmountRow } from './AmountRow';

type Props = { line: DocumentLine; currency: string };

export function LineSummary({ line, currency }: Props) {
  const { t } = useTranslation();
  const { formatMoney, formatDecimal } = useMoneyFormatter();
  return (
    <AmountRow
      label={line.description || t('documents.editor.newLine')}
      detail={t('documents.line.details', {
        qty: formatDecimal(line.qty),
        price: formatMoney(line.unitPrice, currency),
        rate: formatDecimal(line.taxRatePct),
      })}
      amount={calculateLineAmounts(line, false).amount}
      currency={currency}
    />
  );
}
