import { updateDocument, type DocumentFields } from '@daycomb/core/documents';
import { getChangedFields } from '@daycomb/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentForm } from '@/components/documents/DocumentForm';
import { goBack } from '@/stores/navigation';
import { runCommand } from '@/stores/records';
import type { DocumentScreenProps } from './createDocumentScreen';

export function EditDocumentScreen({ document, business }: DocumentScreenProps) {
  const { t } = useTranslation();
  const [initialFields] = useState<DocumentFields>(() => {
    const { clientId, lines, pricesIncludeTax, notes, issueDate, dueDate, validUntil } = document;
    return { clientId, lines, pricesIncludeTax, notes, issueDate, dueDate, validUntil };
  });
  const { id, kind } = document;

  function saveDraft(fields: DocumentFields) {
    runCommand(updateDocument, { id, ...getChangedFields(initialFields, fields) });
    goBack();
  }

  return (
    <DocumentForm
      title={t(`documents.edit.${kind}`)}
      business={business}
      kind={kind}
      initialFields={initialFields}
      onSave={saveDraft}
    />
  );
}
