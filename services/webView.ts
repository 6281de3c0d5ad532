import type { Ref } from 'react';
import type { NavigationSource } from '../domain/webNavigation';

export interface WebPage {
  url: string;
  canGoBack: boolean;
  canGoForward: boolean;
}

export interface WebViewHandle {
  goBack: () => void;
  goForward: () => void;
  /** Navigates to `url` and keeps the current page in the history. */
  loadUrl: (url: string) => void;
  reload: () => void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  initialUrl: string;
  /** Returns whether `url` may load. A new window that may load replaces the current page. */
  onRequest: (url: string, source: Exclude<NavigationSource, 'link'>) => boolean;
  onPageChange: (page: WebPage) => void;
  /** `progress` runs from 0 to 1. */
  onProgress: (progress: number) => void;
  /** The page was unreachable, or the system ended its process. */
  onError: () => void;
}
