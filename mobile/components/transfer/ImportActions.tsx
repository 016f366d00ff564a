import { useTranslation } from 'react-i18next';
import { confirmImport, openImportTarget, useFileImport } from '@/stores/transfer/fileImport';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';

type Props = { onChooseFile(): unknown };

/** The main action of the current step: choose a file, confirm its preview, or see the result. */
export function ImportActions({ onChooseFile }: Props) {
  const { t } = useTranslation();
  const { progress, result } = useFileImport();

  if (progress) {
    return (
      <Card title={t(`transfer.import.stages.${progress.stage}`)} aria-live="polite">
        <ProgressBar label={t('transfer.import.title')} fraction={progress.fraction} />
      </Card>
    );
  }
  if (!result) {
    const label = t('transfer.import.choose');
    return <Button variant="primary" icon="file" label={label} onPress={onChooseFile} />;
  }

  const { target, importedCount } = result.report;
  if (!result.isPreview) {
    const label = t(`transfer.import.${target}.open`);
    return (
      <Button variant="primary" label={label} onPress={() => openImportTarget(result.report)} />
    );
  }
  if (importedCount === 0) return null;
  return (
    <Button
      variant="primary"
      icon="download"
      label={t(`transfer.import.${target}.confirm`, { count: importedCount })}
      onPress={() => confirmImport(result)}
    />
  );
}
