import { isWebUrl } from '@daycomb/core/linkPreviews';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useImperativeHandle, useRef, useState } from 'react';
import { BackHandler } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';
import type { WebPageProps } from '@/services/interfaces/media';

// WebView hands a URL outside its whitelist to another app, so all pass it and are checked below.
const ORIGIN_WHITELIST = ['*'];
/** Pages create their own frames at these URLs. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function WebPage({ ref, url, onStateChange, onError }: WebPageProps) {
  const viewRef = useRef<WebView>(null);
  const [canGoBack, setCanGoBack] = useState(false);
  useImperativeHandle(ref, () => ({ goBack: () => viewRef.current?.goBack() }));

  // Android's back button goes through the page's history before it closes the screen.
  useFocusEffect(
    useCallback(() => {
      if (!canGoBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        viewRef.current?.goBack();
        return true;
      });
      return () => subscription.remove();
    }, [canGoBack]),
  );

  function reportState(state: WebViewNavigation) {
    setCanGoBack(state.canGoBack);
    onStateChange({ url: state.url, canGoBack: state.canGoBack, isLoading: state.loading });
  }

  return (
    <WebView
      ref={viewRef}
      source={{ uri: url }}
      incognito
      allowsInlineMediaPlayback
      setSupportMultipleWindows={false}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={(request) =>
        isWebUrl(request.url) || EMPTY_FRAME_URLS.includes(request.url)
      }
      onNavigationStateChange={reportState}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
