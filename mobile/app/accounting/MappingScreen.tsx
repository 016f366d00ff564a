import {
  accountingConnectionKind,
  findTaxRate,
  type LedgerAccount,
} from '@daycomb/core/accounting';
import { useTranslation } from 'react-i18next';
import { SelectRow } from '@/components/forms/SelectRow';
import { BottomBar } from '@/components/ui/BottomBar';
import { EmptyState } from '@/components/ui/EmptyState';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { Screen } from '@/components/ui/Screen';
import { saveMapping, useUsedTaxRates } from '@/stores/accounting/connection';
import { joinDetails } from '@/stores/format';
import { useMoneyFormatter } from '@/stores/money/format';
import type { ScreenProps } from '@/stores/navigation';
import { useRecord } from '@/stores/records';

function listAccountOptions(accounts: LedgerAccount[]) {
  return accounts.map(({ id, code, name }) => ({ value: id, label: joinDetails(code, name) }));
}

export function MappingScreen({ route }: ScreenProps<'AccountingMapping'>) {
  const { t } = useTranslation();
  const { formatDecimal } = useMoneyFormatter();
  const { businessId } = route.params;
  const connection = useRecord(accountingConnectionKind, businessId);
  const usedTaxRates = useUsedTaxRates(businessId);
  if (!connection) return <MissingRecordScreen />;

  const { options } = connection;
  const footer = <BottomBar title={t('accounting.mapping.title')} />;
  if (!options) {
    return (
      <Screen footer={footer}>
        <EmptyState
          icon="hourglass"
          title={t('accounting.mapping.loading')}
          message={connection.lastError ?? undefined}
        />
      </Screen>
    );
  }

  return (
    <Screen footer={footer}>
      <HeaderCard grows title={connection.tenantName} subtitle={t('accounting.mapping.hint')} />
      <SelectRow
        label={t('accounting.mapping.sales')}
        hint={t('accounting.mapping.salesHint')}
        value={connection.salesAccountId}
        options={listAccountOptions(options.salesAccounts)}
        onChange={(salesAccountId) => saveMapping(businessId, { salesAccountId })}
      />
      <SelectRow
        label={t('accounting.mapping.payments')}
        hint={t('accounting.mapping.paymentsHint')}
        value={connection.paymentAccountId}
        options={listAccountOptions(options.paymentAccounts)}
        onChange={(paymentAccountId) => saveMapping(businessId, { paymentAccountId })}
      />
      {usedTaxRates.map((ratePct) => {
        const taxRate = findTaxRate(connection, ratePct);
        return (
          <SelectRow
            key={ratePct}
            label={t('accounting.mapping.tax', { rate: formatDecimal(ratePct) })}
            hint={t('accounting.mapping.taxHint')}
            error={taxRate ? undefined : t('accounting.mapping.noEqualRate')}
            value={taxRate?.taxType ?? ''}
            options={options.taxRates.map(({ taxType, name }) => ({ value: taxType, label: name }))}
            onChange={(taxType) => saveMapping(businessId, { taxTypes: { [ratePct]: taxType } })}
          />
        );
      })}
    </Screen>
  );
}
