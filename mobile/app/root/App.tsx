import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/ui/DialogHost';
import { KeyboardFrame } from '@/components/ui/KeyboardFrame';
import { NoticeHost } from '@/components/ui/NoticeHost';
import { OverlayBackground } from '@/components/ui/OverlayBackground';
import { useDialog } from '@/stores/dialog';
import { reportError } from '@/stores/feedback';
import { getServices } from '@/stores/runtime';
import { useSession } from '@/stores/session';
import { PaletteContext, useChosenPalette } from '@/stores/theme';
import { SignInScreen } from '../accounts/SignInScreen';
import { CrashScreen } from './CrashScreen';
import { SignedInApp } from './SignedInApp';

/** An open dialog outlives the component tree, and could throw again after a retry. */
function handleRenderError(error: unknown): void {
  reportError(error);
  useDialog.getState().dialog?.close();
}

type Props = {
  /** Drawn above the app, inside its providers. */
  children?: ReactNode;
};

export function App({ children }: Props) {
  const { isAppReady, session } = useSession();
  const palette = useChosenPalette();
  const paperTheme = useMemo(
    () => ({ colors: { backdrop: palette.backdrop, shadow: 'transparent' } }),
    [palette],
  );

  useEffect(() => {
    if (isAppReady) getServices().splashScreen.hide();
  }, [isAppReady]);

  if (!isAppReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PaletteContext value={palette}>
          <StatusBar style={palette.scheme === 'dark' ? 'light' : 'dark'} />
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
            <KeyboardFrame>
              <PaperProvider theme={paperTheme}>
                <OverlayBackground>
                  {session ? <SignedInApp key={session.userId} /> : <SignInScreen />}
                </OverlayBackground>
                <DialogHost />
              </PaperProvider>
            </KeyboardFrame>
            <NoticeHost />
          </ErrorBoundary>
          {children}
        </PaletteContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
