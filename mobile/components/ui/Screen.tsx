import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { GAP } from '@/constants/theme';
import { FadeIn } from '../common/FadeIn';

type Props = {
  children: ReactNode;
  /** The controls under the thumb, usually a `BottomBar`. */
  footer?: ReactNode;
  /** Pass false if the content is a list or a grid that scrolls by itself. */
  scrolls?: boolean;
};

export function Screen({ children, footer, scrolls = true }: Props) {
  return (
    <>
      <FadeIn from="above" style={styles.body}>
        {scrolls ? (
          <ScrollView
            // Lets a hardware keyboard scroll content that holds no control.
            tabIndex={0}
            contentContainerStyle={styles.scrollContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </FadeIn>
      {footer && (
        <FadeIn from="below" style={styles.footer}>
          {footer}
        </FadeIn>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: GAP },
  scrollContent: { flexGrow: 1, gap: GAP },
  footer: { gap: GAP, marginTop: GAP },
});
