import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { ImportActions } from '@/components/transfer/ImportActions';
import { ImportReportList } from '@/components/transfer/ImportReportList';
import { ImportSources } from '@/components/transfer/ImportSources';
import { BottomBar } from '@/components/ui/BottomBar';
import { Screen } from '@/components/ui/Screen';
import { useCurrentMembership } from '@/stores/business/membership';
import { previewImport, useFileImport } from '@/stores/transfer/fileImport';

export function FileImportScreen() {
  const { t } = useTranslation();
  const result = useFileImport((state) => state.result);
  const isBusy = useFileImport((state) => state.progress !== null);
  const businessId = useCurrentMembership()?.business.id;

  function chooseFile() {
    return previewImport(businessId);
  }

  const footer = (
    <>
      <ImportActions onChooseFile={chooseFile} />
      {result ? (
        <BottomBar>
          <Button
            fills
            disabled={isBusy}
            label={t('transfer.import.chooseAnother')}
            onPress={chooseFile}
          />
        </BottomBar>
      ) : (
        <BottomBar title={t('transfer.import.title')} />
      )}
    </>
  );
  return (
    <Screen scrolls={!result} footer={footer}>
      {result ? <ImportReportList result={result} /> : <ImportSources />}
    </Screen>
  );
}
