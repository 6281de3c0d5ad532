import { showErrorToast } from '../components/states/toasts';
import { useServices } from './useServices';

/** Returns a function that opens a URL in another app, with a toast if none can. */
export function useOpenExternalUrl(): (url: string) => void {
  const { system } = useServices();
  return url => {
    system.openUrl(url).catch(() => showErrorToast('No app on this phone can open that link.'));
  };
}
