import { isWebUrl } from '@daycomb/core/linkPreviews';
import { useImperativeHandle, useRef } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPageProps } from '@/services/interfaces/media';

// WebView hands a URL outside its whitelist to another app, so all pass it and are checked below.
const ORIGIN_WHITELIST = ['*'];
/** Pages create their own frames at these URLs. */
const EMPTY_FRAME_URLS = ['about:blank', 'about:srcdoc'];

export function WebPage({ ref, url, onStateChange, onError }: WebPageProps) {
  const viewRef = useRef<WebView>(null);
  useImperativeHandle(ref, () => ({ goBack: () => viewRef.current?.goBack() }));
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
      onNavigationStateChange={(state) =>
        onStateChange({ url: state.url, canGoBack: state.canGoBack, isLoading: state.loading })
      }
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
