import { jobKind, listJobPhotos, type Job, type JobPhoto } from '@daycomb/core/business';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { ZoomableImage, type ZoomHandle } from '@/components/media/ZoomableImage';
import { BottomBar } from '@/components/ui/BottomBar';
import { HeaderCard } from '@/components/ui/HeaderCard';
import { MissingRecordScreen } from '@/components/ui/MissingRecordScreen';
import { RemoteState } from '@/components/ui/RemoteState';
import { Screen } from '@/components/ui/Screen';
import { formatMemberName } from '@/stores/business/format';
import { removeJobPhoto } from '@/stores/business/jobMedia';
import { useMembership } from '@/stores/business/membership';
import { confirmDeletion, showMenu } from '@/stores/dialog';
import { joinDetails, useFormatter } from '@/stores/format';
import { shareMedia, useMediaUri } from '@/stores/media/files';
import { useUpload } from '@/stores/media/uploads';
import { goBack, openLink, type ScreenProps } from '@/stores/navigation';
import { useRecord, useRecords } from '@/stores/records';
import { getSession } from '@/stores/session';

type Props = { job: Job; photos: JobPhoto[]; photo: JobPhoto; onSelect(photoId: string): void };

function JobPhotoViewer({ job, photos, photo, onSelect }: Props) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { storageKey, authorId, takenAt, sourceLink } = photo;
  const isAdmin = useMembership(job.businessId)?.isAdmin ?? false;
  const authorName = useRecords((records) => formatMemberName(records, job.businessId, authorId));
  const isUploadPending = useUpload(storageKey) !== undefined;
  const fullImage = useMediaUri(storageKey, 'full');
  const thumbnail = useMediaUri(storageKey, 'thumbnail');
  const zoomRef = useRef<ZoomHandle>(null);

  const uri = fullImage.data ?? thumbnail.data;
  const index = photos.indexOf(photo);
  const [previousPhoto, nextPhoto] = [photos[index - 1], photos[index + 1]];
  const title = t('business.photos.photo', { number: index + 1 });

  async function confirmPhotoDeletion() {
    if (!(await confirmDeletion(t('business.photos.deleteTitle')))) return;
    removeJobPhoto(photo, isUploadPending);
    goBack();
  }

  function showPhotoMenu() {
    return showMenu(title, [
      {
        icon: 'search',
        label: t('business.photos.zoom'),
        onPress: () => zoomRef.current?.toggleZoom(),
      },
      { icon: 'share', label: t('business.photos.share'), onPress: () => shareMedia(storageKey) },
      sourceLink !== null && {
        icon: 'link',
        label: t('capture.message.open'),
        onPress: () => openLink(sourceLink),
      },
      (isAdmin || authorId === getSession().userId) && {
        icon: 'trash',
        label: t('common.delete'),
        isDestructive: true,
        onPress: confirmPhotoDeletion,
      },
    ]);
  }

  const footer = (
    <BottomBar>
      <IconButton
        icon="chevronLeft"
        label={t('business.photos.previous')}
        disabled={!previousPhoto}
        onPress={() => previousPhoto && onSelect(previousPhoto.id)}
        style={styles.stepButton}
      />
      <IconButton
        icon="chevronRight"
        label={t('business.photos.next')}
        disabled={!nextPhoto}
        onPress={() => nextPhoto && onSelect(nextPhoto.id)}
        style={styles.stepButton}
      />
      <IconButton icon="more" label={t('common.more')} onPress={showPhotoMenu} />
    </BottomBar>
  );
  return (
    <Screen scrolls={false} footer={footer}>
      <HeaderCard
        isPinned
        title={job.title}
        subtitle={joinDetails(authorName, formatDateTime(takenAt))}
        accessory={
          <Chip
            label={t('business.photos.position', { number: index + 1, totalCount: photos.length })}
          />
        }
      />
      {uri ? (
        <ZoomableImage ref={zoomRef} uri={uri} label={title} />
      ) : (
        <RemoteState remote={fullImage} />
      )}
    </Screen>
  );
}

export function JobPhotosScreen({ route }: ScreenProps<'JobPhotos'>) {
  const { jobId } = route.params;
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const job = useRecord(jobKind, jobId);
  const photos = useRecords((records) => listJobPhotos(records, jobId));
  const photo = photos.find(({ id }) => id === photoId);
  if (!job || !photo) return <MissingRecordScreen />;
  return (
    <JobPhotoViewer key={photoId} job={job} photos={photos} photo={photo} onSelect={setPhotoId} />
  );
}

const styles = StyleSheet.create({ stepButton: { flexGrow: 1 } });
