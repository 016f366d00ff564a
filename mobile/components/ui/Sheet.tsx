import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MAX_CONTENT_WIDTH, RADIUS } from '@/constants/theme';
import { usePalette } from '@/stores/theme';
import { FadeIn } from '../common/FadeIn';
import { Text } from '../common/Text';
import { HeaderCard } from './HeaderCard';
import { Overlay } from './Overlay';

type Props = { title: string; onDismiss(): void; message?: string; children: ReactNode };

/** A panel at the bottom of the screen. It holds no text input: the keyboard would cover it. */
export function Sheet({ title, message, onDismiss, children }: Props) {
  const palette = usePalette();
  const { top, bottom } = useSafeAreaInsets();
  const panelStyle = {
    backgroundColor: palette.page[0],
    borderColor: palette.outline,
    marginTop: top,
    paddingBottom: bottom,
  };
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <FadeIn from="below" style={[styles.panel, panelStyle]}>
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
          <HeaderCard title={title}>
            {message ? (
              <Text size="label" tone="secondary">
                {message}
              </Text>
            ) : null}
          </HeaderCard>
          {children}
        </ScrollView>
      </FadeIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  content: { gap: GAP, padding: GAP },
});
