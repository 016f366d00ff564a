import { getDocumentStatus } from '@daycomb/core/documents';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Text } from '@/components/common/Text';
import { DocumentHeader } from '@/components/documents/DocumentHeader';
import { LinesCard } from '@/components/documents/LinesCard';
import { NextActions } from '@/components/documents/NextActions';
import { PaymentsCard } from '@/components/documents/PaymentsCard';
import { BottomBar } from '@/components/ui/BottomBar';
import { Screen } from '@/components/ui/Screen';
import { showDocumentMenu } from '@/stores/documents/menu';
import { useBusinessToday } from '@/stores/documents/selectors';
import { openScreen } from '@/stores/navigation';
import type { DocumentScreenProps } from './createDocumentScreen';

export function DocumentScreen({ document }: DocumentScreenProps) {
  const { t } = useTranslation();
  const status = getDocumentStatus(document, useBusinessToday(document.businessId));

  const footer = (
    <>
      <NextActions document={document} status={status} />
      <BottomBar>
        <Button
          fills
          label={t('documents.actions.viewPdf')}
          onPress={() => openScreen('DocumentPdf', { id: document.id })}
        />
        <IconButton
          icon="more"
          label={t('common.more')}
          onPress={() => showDocumentMenu(document)}
        />
      </BottomBar>
    </>
  );
  return (
    <Screen footer={footer}>
      <DocumentHeader document={document} status={status} />
      <LinesCard document={document} />
      {document.notes !== null && (
        <Card title={t('documents.editor.notes')}>
          <Text size="label">{document.notes}</Text>
        </Card>
      )}
      <PaymentsCard invoice={document} />
    </Screen>
  );
}
