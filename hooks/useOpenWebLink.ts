import { showErrorToast } from '../components/states/toasts';
import { decideNavigation } from '../domain/webNavigation';
import { useAppNavigation } from './useAppNavigation';
import { useOpenExternalUrl } from './useOpenExternalUrl';

/** Returns a function that opens an https URL in the in-app browser, and an http one in the system's. */
export function useOpenWebLink(): (url: string) => void {
  const navigation = useAppNavigation();
  const openExternalUrl = useOpenExternalUrl();
  return url => {
    const decision = decideNavigation(url, 'link');
    if (decision.action === 'load') {
      navigation.navigate('Browser', { url: decision.url });
    } else if (decision.action === 'openExternally') {
      openExternalUrl(decision.url);
    } else {
      showErrorToast('That link isn’t a web address, so we can’t open it.');
    }
  };
}
