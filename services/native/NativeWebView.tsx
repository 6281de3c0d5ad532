import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { WebPage, WebViewProps } from '../webView';

/** The library passes a URL outside this list to `Linking` without calling `onRequest`. */
const EVERY_ORIGIN = ['*'];

export function NativeWebView({
  ref,
  initialUrl,
  onRequest,
  onPageChange,
  onProgress,
  onError,
}: WebViewProps): ReactElement {
  const webViewRef = useRef<WebView>(null);

  function loadUrl(url: string): void {
    webViewRef.current?.injectJavaScript(`location.assign(${JSON.stringify(url)}); true;`);
  }

  function reportPage({ url, canGoBack, canGoForward }: WebPage): void {
    // `url` is empty when the first page fails to load.
    if (url) {
      onPageChange({ url, canGoBack, canGoForward });
    }
  }

  useImperativeHandle(ref, () => ({
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    loadUrl,
    reload: () => webViewRef.current?.reload(),
  }));

  return (
    <WebView
      ref={webViewRef}
      source={{ uri: initialUrl }}
      originWhitelist={EVERY_ORIGIN}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      // Android omits `isTopFrame`.
      onShouldStartLoadWithRequest={(request: { url: string; isTopFrame?: boolean }) =>
        onRequest(request.url, request.isTopFrame === false ? 'subframe' : 'topFrame')
      }
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (onRequest(targetUrl, 'newWindow')) {
          loadUrl(targetUrl);
        }
      }}
      onNavigationStateChange={reportPage}
      onLoadProgress={({ nativeEvent }) => {
        onProgress(nativeEvent.progress);
        // iOS reports a URL when its request starts. If that is cancelled, only this event follows.
        if (nativeEvent.progress === 1) {
          reportPage(nativeEvent);
        }
      }}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
    />
  );
}
