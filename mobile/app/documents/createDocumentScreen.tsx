import { businessKind, type Business } from '@daycomb/core/business';
import { documentKind, type BusinessDocument } from '@daycomb/core/documents';
import type { ComponentType } from 'react';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { useRecord } from '@/stores/records';

export interface DocumentScreenProps<Params = { id: string }> {
  document: BusinessDocument;
  business: Business;
  params: Params;
}

/** Makes a screen that hands `Content` the document whose id is in the route, while it exists. */
export function createDocumentScreen<Params extends { id: string }>(
  Content: ComponentType<DocumentScreenProps<Params>>,
) {
  return function DocumentRoute({ route: { params } }: { route: { params: Params } }) {
    const document = useRecord(documentKind, params.id);
    const business = useRecord(businessKind, document?.businessId);
    if (!document || !business) return <MissingRecordScreen />;
    return <Content document={document} business={business} params={params} />;
  };
}
