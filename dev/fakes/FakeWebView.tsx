import { useEffect, useEffectEvent, useImperativeHandle, useState, type ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import type { WebViewProps } from '../../services/webView';
import { selectIsOnline } from '../../store/deviceSlice';
import { FakeWebPage } from './FakeWebPage';

const LOAD_DURATION_MS = 500;
const INITIAL_PROGRESS = 0.4;

interface History {
  urls: string[];
  index: number;
}

/** Keeps a history and reports progress as a web view does, but requests nothing. Fails offline. */
export function FakeWebView({
  ref,
  initialUrl,
  onRequest,
  onPageChange,
  onProgress,
  onError,
}: WebViewProps): ReactElement | null {
  const isOnline = useAppSelector(selectIsOnline);
  const [history, setHistory] = useState<History>({ urls: [initialUrl], index: 0 });
  const [loadedUrl, setLoadedUrl] = useState<string | null>(null);
  const { urls, index } = history;
  const url = urls[index] ?? initialUrl;

  const startLoad = useEffectEvent(() => {
    onPageChange({ url, canGoBack: index > 0, canGoForward: index < urls.length - 1 });
    onProgress(INITIAL_PROGRESS);
  });
  const finishLoad = useEffectEvent(() => {
    onProgress(1);
    if (isOnline) {
      setLoadedUrl(url);
    } else {
      onError();
    }
  });
  useEffect(() => {
    startLoad();
    const timer = setTimeout(finishLoad, LOAD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [history]);

  function loadUrl(nextUrl: string): void {
    if (onRequest(nextUrl, 'topFrame')) {
      setHistory({ urls: [...urls.slice(0, index + 1), nextUrl], index: index + 1 });
    }
  }

  useImperativeHandle(ref, () => ({
    goBack: () => setHistory({ urls, index: index - 1 }),
    goForward: () => setHistory({ urls, index: index + 1 }),
    loadUrl,
    reload: () => setHistory({ urls, index }),
  }));

  return loadedUrl ? <FakeWebPage url={loadedUrl} onFollowLink={loadUrl} /> : null;
}
