import { useTranslation } from 'react-i18next';
import { retryUpload, useUpload } from '@/stores/media/uploads';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

type Props = { mediaKey: string };

/** An upload's progress, or Retry after a failure. Renders nothing once the upload is confirmed. */
export function UploadStatus({ mediaKey }: Props) {
  const { t } = useTranslation();
  const upload = useUpload(mediaKey);
  if (!upload) return null;
  if (!upload.hasFailed) {
    return <ProgressBar label={t('media.uploading')} fraction={upload.fraction} />;
  }
  return (
    <Button
      isCompact
      label={t('media.retry')}
      aria-label={t('media.retryUpload')}
      onPress={() => retryUpload(mediaKey)}
    />
  );
}
