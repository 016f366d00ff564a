import { SIGNATURE_SIZE, signatureKind, type Job } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { PhotoTile } from '@/components/media/PhotoTile';
import { INSET } from '@/constants/theme';
import { openEditor } from '@/stores/business/membership';
import { useFormatter } from '@/stores/format';
import { useRecords } from '@/stores/records';

const IMAGE_WIDTH = 150;

type Props = { job: Job };

export function SignatureCard({ job: { id: jobId, businessId } }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const [signature] = useRecords((records) => records.listBy(signatureKind, 'jobId', jobId));
  const title = t('business.signature.title');
  return (
    <Card title={title}>
      {signature ? (
        <Row gap={INSET}>
          <PhotoTile
            mediaKey={signature.imageKey}
            label={title}
            width={IMAGE_WIDTH}
            aspectRatio={SIGNATURE_SIZE.width / SIGNATURE_SIZE.height}
          />
          <Column fills>
            <Text size="label">
              {t('business.signature.signedBy', { name: signature.signerName })}
            </Text>
            <Text size="caption" tone="secondary">
              {formatDateTime(signature.signedAt)}
            </Text>
          </Column>
        </Row>
      ) : (
        <Button
          isCompact
          icon="check"
          label={t('business.signature.get')}
          onPress={() => openEditor(businessId, 'Signature', { jobId })}
        />
      )}
    </Card>
  );
}
