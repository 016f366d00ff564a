import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { registerOverlay } from '@/stores/overlays';

type Props = {
  /** Read by screen readers. */
  label: string;
  isFullScreen?: boolean;
  onDismiss(): void;
  children: ReactNode;
};

/** A modal layer, open while mounted. The backdrop and Android's back button dismiss it. */
export function Overlay({ label, isFullScreen, onDismiss, children }: Props) {
  const { t } = useTranslation();
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => registerOverlay(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={styles.wrapper}
        contentContainerStyle={[styles.surface, isFullScreen && styles.fullScreen]}
      >
        <View
          role="dialog"
          aria-modal
          aria-label={label}
          style={isFullScreen ? styles.fullScreen : styles.surface}
        >
          {children}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: { marginTop: 0, marginBottom: 0, justifyContent: 'flex-end' },
  surface: { flexShrink: 1, maxHeight: '100%' },
  // On iOS, Paper's surface has an inner view that stretches only if `height` is set.
  fullScreen: { flex: 1, height: '100%' },
});
