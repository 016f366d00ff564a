import { businessKind } from '@daycomb/core/business';
import { createDocument, documentKind, type DocumentFields } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { DocumentForm } from '@/components/documents/DocumentForm';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { replaceScreen, type ScreenProps } from '@/stores/navigation';
import { runCommand, useRecord } from '@/stores/records';
import { createId } from '@/stores/runtime';

export function NewDocumentScreen({ route }: ScreenProps<'NewDocument'>) {
  const { businessId, kind, clientId = '', jobId = null, templateId } = route.params;
  const { t } = useTranslation();
  const business = useRecord(businessKind, businessId);
  const template = useRecord(documentKind, templateId);
  if (!business) return <MissingRecordScreen />;

  const initialFields: DocumentFields = {
    clientId,
    // A copy does not bill the time entries that its template billed.
    lines: template?.lines.map((line) => ({ ...line, timeEntryIds: undefined })) ?? [],
    pricesIncludeTax: template?.pricesIncludeTax ?? false,
    notes: template?.notes ?? null,
    issueDate: null,
    dueDate: null,
    validUntil: null,
  };

  function saveDraft(fields: DocumentFields) {
    const id = createId();
    runCommand(createDocument, { ...fields, id, businessId, kind, jobId });
    replaceScreen('Document', { id });
  }

  return (
    <DocumentForm
      title={t(`documents.new.${kind}`)}
      business={business}
      kind={kind}
      initialFields={initialFields}
      onSave={saveDraft}
    />
  );
}
