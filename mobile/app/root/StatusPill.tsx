import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { GAP } from '@/constants/theme';
import { openScreen } from '@/stores/navigation';
import { useSyncStatus } from '@/stores/syncStatus';

function useStatusContent() {
  const { t } = useTranslation();
  const { isOnline, isSyncSlow, hasStorageError, queuedCount, refusedCount } = useSyncStatus();

  if (refusedCount > 0) {
    const label = t('common.sync.refused', { count: refusedCount });
    return (
      <Button
        isCompact
        variant="destructive"
        icon="warning"
        label={label}
        onPress={() => openScreen('UnsavedChanges')}
      />
    );
  }
  if (hasStorageError && queuedCount > 0)
    return <Chip tone="bad" label={t('common.sync.storageFull')} />;
  if (!isOnline) {
    const label =
      queuedCount > 0 ? t('common.sync.waiting', { count: queuedCount }) : t('common.sync.offline');
    return <Chip tone="warning" label={label} />;
  }
  return isSyncSlow ? <Chip label={t('common.sync.syncing')} /> : null;
}

/** Says in words when the device and the server are not in step, and is absent otherwise. */
export const StatusPill = memo(function StatusPill() {
  const content = useStatusContent();
  return (
    content && (
      <View role="status" aria-live="polite" style={styles.pill}>
        {content}
      </View>
    )
  );
});

const styles = StyleSheet.create({ pill: { alignItems: 'center', marginBottom: GAP } });
