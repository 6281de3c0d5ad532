import { useEffect, useRef, useState } from 'react';
import { decideNavigation } from '../../domain/webNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { WebPage, WebViewHandle, WebViewProps } from '../../services/webView';
import { useOtherAppPrompt, type OtherAppPrompt } from './useOtherAppPrompt';

export interface BrowserSession {
  page: WebPage;
  progress: number;
  /** The web view must be unmounted while this is true. `reload` then starts a new one. */
  hasFailed: boolean;
  webViewProps: WebViewProps;
  otherAppSheetProps: OtherAppPrompt['sheetProps'];
  goBack: () => void;
  goForward: () => void;
  reload: () => void;
}

/** Holds the state of a web view that starts at the https `url`, and filters its requests. */
export function useBrowserSession(url: string): BrowserSession {
  const navigation = useAppNavigation();
  const webViewRef = useRef<WebViewHandle>(null);
  const [initialUrl, setInitialUrl] = useState(url);
  const [page, setPage] = useState<WebPage>({ url, canGoBack: false, canGoForward: false });
  const [progress, setProgress] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const otherAppPrompt = useOtherAppPrompt(fallbackUrl => webViewRef.current?.loadUrl(fallbackUrl));

  // Android's back button dispatches GO_BACK. Close and the iOS swipe dispatch POP.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        if (page.canGoBack && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          webViewRef.current?.goBack();
        }
      }),
    [navigation, page.canGoBack],
  );

  function restartWebView(): void {
    // A web view does not pass its initial URL to `onRequest` on Android.
    const decision = decideNavigation(page.url, 'link');
    setInitialUrl(decision.action === 'load' ? decision.url : url);
    setProgress(0);
    setHasFailed(false);
  }

  return {
    page,
    progress,
    hasFailed,
    otherAppSheetProps: otherAppPrompt.sheetProps,
    goBack: () => webViewRef.current?.goBack(),
    goForward: () => webViewRef.current?.goForward(),
    reload() {
      otherAppPrompt.resetDeclineCount();
      if (hasFailed) {
        restartWebView();
      } else {
        webViewRef.current?.reload();
      }
    },
    webViewProps: {
      ref: webViewRef,
      initialUrl,
      onPageChange: setPage,
      onProgress: setProgress,
      onRequest(requestUrl, source) {
        const decision = decideNavigation(requestUrl, source);
        if (decision.action === 'openExternally') {
          otherAppPrompt.requestOtherApp(decision);
        } else if (decision.action === 'redirect') {
          webViewRef.current?.loadUrl(decision.url);
        }
        return decision.action === 'load';
      },
      onError() {
        setPage(failedPage => ({ url: failedPage.url, canGoBack: false, canGoForward: false }));
        setHasFailed(true);
      },
    },
  };
}
