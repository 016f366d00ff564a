import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { RemoteState } from '@/components/ui/RemoteState';
import { Screen } from '@/components/ui/Screen';
import { getDocumentTitle } from '@/stores/documents/selectors';
import { downloadPdf, shareFile } from '@/stores/documents/sending';
import { showError } from '@/stores/feedback';
import { useRemoteData } from '@/stores/remoteData';
import { getServices } from '@/stores/runtime';
import type { DocumentScreenProps } from './createDocumentScreen';

export function DocumentPdfScreen({ document }: DocumentScreenProps) {
  const { t } = useTranslation();
  const remote = useRemoteData(useCallback(() => downloadPdf(document.id), [document.id]));
  const { PdfView } = getServices();
  const title = getDocumentTitle(document);
  const file = remote.data;

  const footer = (
    <BottomBar title={title}>
      {file && (
        <IconButton
          icon="share"
          variant="primary"
          label={t('documents.actions.share')}
          onPress={() => shareFile(file)}
        />
      )}
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      {file ? (
        <PdfView uri={file.uri} label={file.name} onError={showError} />
      ) : (
        <RemoteState remote={remote} />
      )}
    </Screen>
  );
}
