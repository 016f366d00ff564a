import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOverlays } from '@/stores/overlays';

type Props = { children: ReactNode };

/** Hides `children` from VoiceOver and TalkBack while an `Overlay` covers them. */
export function OverlayBackground({ children }: Props) {
  const isCovered = useOverlays(({ openCount }) => openCount > 0);
  return (
    <View
      // Otherwise each change would add or remove this native view, and reparent the navigator.
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 } });
