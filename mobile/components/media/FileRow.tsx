import { formatFileSize, shareMedia } from '@/stores/media/files';
import { Column } from '../common/Layout';
import { Icon } from '../icons/Icon';
import { ListRow } from '../ui/ListRow';
import { UploadStatus } from './UploadStatus';

type Props = { mediaKey: string; fileName: string; sizeBytes: number; onLongPress?(): unknown };

/** A file's name and size, above its upload status. It takes the width of its parent. */
export function FileRow({ mediaKey, fileName, sizeBytes, onLongPress }: Props) {
  return (
    <Column>
      <ListRow
        icon="file"
        title={fileName}
        subtitle={formatFileSize(sizeBytes)}
        trailing={<Icon name="download" size={20} tone="secondary" />}
        onPress={() => shareMedia(mediaKey, fileName)}
        onLongPress={onLongPress}
      />
      <UploadStatus mediaKey={mediaKey} />
    </Column>
  );
}
