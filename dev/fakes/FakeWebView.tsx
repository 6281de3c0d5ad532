import type { ReactElement } from 'react';
import type { WebViewProps } from '../../services/webView';
import { AppText } from '../../theme/AppText';

export function FakeWebView({ url }: WebViewProps): ReactElement {
  return <AppText>{url}</AppText>;
}
