import {
  documentKind,
  findQuoteInvoice,
  getReissueId,
  type BusinessDocument,
  type DocumentStatus,
} from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import {
  confirmAnswer,
  confirmReissue,
  createInvoiceFromQuote,
  createJobFromQuote,
  openDocument,
} from '@/stores/documents/actions';
import { getDocumentTitle } from '@/stores/documents/selectors';
import { confirmSending } from '@/stores/documents/sending';
import { openScreen } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';
import { Button } from '../common/Button';
import { Row } from '../common/Layout';
import { BalanceCard } from './BalanceCard';

type Props = { document: BusinessDocument };

function OpenDocumentButton({ document }: Props) {
  const { t } = useTranslation();
  const label = t('documents.actions.open', { title: getDocumentTitle(document) });
  return <Button label={label} onPress={() => openDocument(document.id)} />;
}

function DraftActions({ document }: Props) {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <Button
        fills
        label={t('common.edit')}
        onPress={() => openScreen('EditDocument', { id: document.id })}
      />
      <Button
        fills
        variant="primary"
        label={t('documents.actions.send')}
        onPress={() => confirmSending(document)}
      />
    </Row>
  );
}

function SentQuoteActions({ document }: Props) {
  const { t } = useTranslation();
  return (
    <Row align="stretch">
      <Button
        fills
        label={t('documents.actions.markDeclined')}
        onPress={() => confirmAnswer(document, 'declined')}
      />
      <Button
        fills
        variant="primary"
        label={t('documents.actions.markAccepted')}
        onPress={() => confirmAnswer(document, 'accepted')}
      />
    </Row>
  );
}

function AcceptedQuoteActions({ document }: Props) {
  const { t } = useTranslation();
  const invoice = useRecords((records) => findQuoteInvoice(records, document.id));
  const { jobId } = document;
  return (
    <>
      {jobId ? (
        <Button
          label={t('documents.actions.openJob')}
          onPress={() => openScreen('Job', { id: jobId })}
        />
      ) : (
        <Button
          variant="primary"
          label={t('documents.actions.convertToJob')}
          onPress={() => createJobFromQuote(document)}
        />
      )}
      {invoice ? (
        <OpenDocumentButton document={invoice} />
      ) : (
        <Button
          label={t('documents.actions.convertToInvoice')}
          onPress={() => createInvoiceFromQuote(document)}
        />
      )}
    </>
  );
}

function ReissueAction({ document }: Props) {
  const { t } = useTranslation();
  const reissue = useRecord(documentKind, getReissueId(document));
  if (reissue) return <OpenDocumentButton document={reissue} />;
  return (
    <Button
      variant="primary"
      label={t('documents.actions.reissue')}
      onPress={() => confirmReissue(document)}
    />
  );
}

/** The actions that move a document on from `status`. */
export function NextActions({ document, status }: Props & { status: DocumentStatus }) {
  if (status === 'draft') return <DraftActions document={document} />;
  if (document.kind === 'invoice' && status !== 'void') return <BalanceCard invoice={document} />;
  if (status === 'sent') return <SentQuoteActions document={document} />;
  if (status === 'accepted') return <AcceptedQuoteActions document={document} />;
  return <ReissueAction document={document} />;
}
