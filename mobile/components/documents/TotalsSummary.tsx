import { sumBy } from '@daycomb/core/collections';
import { calculateTotalsByRate, type PricedDocument } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useMoneyFormatter } from '@/stores/money/format';
import { Column } from '../common/Layout';
import { AmountRow } from './AmountRow';

type Props = { document: PricedDocument; currency: string };

export function TotalsSummary({ document, currency }: Props) {
  const { t } = useTranslation();
  const { formatDecimal } = useMoneyFormatter();
  const rates = calculateTotalsByRate(document);
  const subtotalKey = document.pricesIncludeTax ? 'subtotalBeforeTax' : 'subtotal';
  return (
    <Column>
      <AmountRow
        label={t(`documents.totals.${subtotalKey}`)}
        amount={sumBy(rates, ({ subtotal }) => subtotal)}
        currency={currency}
      />
      {rates.map(({ taxRatePct, tax }) => (
        <AmountRow
          key={taxRatePct}
          label={t('documents.totals.tax', { rate: formatDecimal(taxRatePct) })}
          amount={tax}
          currency={currency}
        />
      ))}
      <AmountRow
        size="title"
        label={t('documents.totals.total')}
        amount={sumBy(rates, ({ total }) => total)}
        currency={currency}
      />
    </Column>
  );
}
