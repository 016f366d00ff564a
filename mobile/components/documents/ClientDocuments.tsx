import { clientKind } from '@daycomb/core/business';
import { sumBy } from '@daycomb/core/collections';
import { DOCUMENT_KINDS, documentKind, getBalance } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { useMembership } from '@/stores/business/membership';
import { openNewDocument } from '@/stores/documents/actions';
import { useMoneyFormatter } from '@/stores/money/format';
import { useRecord, useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/Layout';
import { DocumentHistory } from './DocumentHistory';

type Props = { clientId: string };

/** A client's quotes and invoices. Renders nothing for a worker. */
export function ClientDocuments({ clientId }: Props) {
  const { t } = useTranslation();
  const { formatMoney } = useMoneyFormatter();
  const membership = useMembership(useRecord(clientKind, clientId)?.businessId);
  const documents = useRecords((records) => records.listBy(documentKind, 'clientId', clientId));
  if (!membership?.isAdmin) return null;

  const { id: businessId, currency } = membership.business;
  const balance = sumBy(documents, getBalance);
  const summary =
    balance > 0
      ? t('documents.history.owes', { amount: formatMoney(balance, currency) })
      : undefined;
  return (
    <Card title={t('documents.history.title')} summary={summary}>
      <DocumentHistory documents={documents} />
      <Row align="stretch">
        {DOCUMENT_KINDS.map((kind) => (
          <Button
            key={kind}
            isCompact
            fills
            label={t(`documents.new.${kind}`)}
            onPress={() => openNewDocument({ businessId, clientId, kind })}
          />
        ))}
      </Row>
    </Card>
  );
}
