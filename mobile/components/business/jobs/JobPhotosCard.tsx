import { listJobPhotos, type Job } from '@daycomb/core/business';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Layout';
import { PhotoTile } from '@/components/media/PhotoTile';
import { addJobPhotos } from '@/stores/business/jobMedia';
import { openScreen } from '@/stores/navigation';
import { useRecords } from '@/stores/records';

const TILE_SIZE = 88;

type Props = { job: Job };

export function JobPhotosCard({ job }: Props) {
  const { t } = useTranslation();
  const photos = useRecords((records) => listJobPhotos(records, job.id));
  const label = t('business.photos.add');
  return (
    <Card title={t('business.photos.title')}>
      {photos.length === 0 ? (
        <Button isCompact icon="camera" label={label} onPress={() => addJobPhotos(job)} />
      ) : (
        <Row wraps align="flex-start">
          {photos.map(({ id, storageKey }, index) => (
            <PhotoTile
              key={id}
              mediaKey={storageKey}
              width={TILE_SIZE}
              label={t('business.photos.photo', { number: index + 1 })}
              onPress={() => openScreen('JobPhotos', { jobId: job.id, photoId: id })}
            />
          ))}
          <IconButton
            icon="camera"
            label={label}
            onPress={() => addJobPhotos(job)}
            style={styles.addButton}
          />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ addButton: { width: TILE_SIZE, height: TILE_SIZE } });
