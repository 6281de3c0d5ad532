import { useState } from 'react';
import { showErrorToast } from '../../components/states/toasts';
import { useServices } from '../../hooks/useServices';

/** A page that asks in a loop would otherwise keep the sheet over the browser's Close button. */
const MAX_DECLINE_COUNT = 3;

interface OtherAppRequest {
  url: string;
  fallbackUrl?: string;
}

export interface OtherAppPrompt {
  /** Ignored while the sheet is open, so that a page cannot replace the URL in question. */
  requestOtherApp: (request: OtherAppRequest) => void;
  resetDeclineCount: () => void;
  /** Spread these on a `ConfirmSheet`. */
  sheetProps: { isVisible: boolean; message: string; onConfirm: () => void; onClose: () => void };
}

function describeRequest({ url }: OtherAppRequest): string {
  const { protocol, hostname } = new URL(url);
  return ['http:', 'https:'].includes(protocol)
    ? `This page wants to open ${hostname} in your browser.`
    : `This page wants to open “${protocol.slice(0, -1)}” outside Sidestage.`;
}

/** Asks before a page opens another app. Calls `loadFallbackUrl` if that app is missing. */
export function useOtherAppPrompt(loadFallbackUrl: (url: string) => void): OtherAppPrompt {
  const { system } = useServices();
  const [prompt, setPrompt] = useState<{ request?: OtherAppRequest; isVisible: boolean }>({
    isVisible: false,
  });
  const [declineCount, setDeclineCount] = useState(0);
  const { request, isVisible } = prompt;

  function openOtherApp({ url, fallbackUrl }: OtherAppRequest): void {
    system.openUrl(url).catch(() => {
      if (fallbackUrl) {
        loadFallbackUrl(fallbackUrl);
      } else {
        showErrorToast('This page needs an app that isn’t on this phone.');
      }
    });
  }

  return {
    requestOtherApp(nextRequest) {
      if (declineCount < MAX_DECLINE_COUNT) {
        setPrompt(current =>
          current.isVisible ? current : { request: nextRequest, isVisible: true },
        );
      }
    },
    resetDeclineCount: () => setDeclineCount(0),
    sheetProps: {
      isVisible,
      message: request ? describeRequest(request) : '',
      onConfirm() {
        setPrompt({ request, isVisible: false });
        if (request && isVisible) {
          openOtherApp(request);
        }
      },
      onClose() {
        setPrompt({ request, isVisible: false });
        setDeclineCount(declineCount + 1);
      },
    },
  };
}
