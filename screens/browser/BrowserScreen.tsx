import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { StackHeader } from '../../components/layout/headers';
import { KeyboardScreen } from '../../components/layout/KeyboardScreen';
import { ConfirmSheet } from '../../components/sheets/ConfirmSheet';
import { LoadErrorState } from '../../components/states/errorStates';
import { MessageState } from '../../components/states/MessageState';
import { decideNavigation } from '../../domain/webNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { useServices } from '../../hooks/useServices';
import type { ScreenProps } from '../../navigation/routeParams';
import { Fill, Screen } from '../../theme/primitives';
import { AddressBar, BrowserToolbar } from './browserBars';
import { useBrowserSession } from './useBrowserSession';

function InAppBrowser({ url }: { url: string }): ReactElement {
  const { WebView } = useServices();
  const session = useBrowserSession(url);
  return (
    <KeyboardScreen>
      <AddressBar session={session} />
      <Fill>
        {session.hasFailed ? (
          <ScrollView>
            <LoadErrorState subject="this page" onRetry={session.reload} />
          </ScrollView>
        ) : (
          <WebView {...session.webViewProps} />
        )}
      </Fill>
      <BrowserToolbar session={session} />
      <ConfirmSheet
        {...session.otherAppSheetProps}
        title="Open in another app?"
        confirmLabel="Open"
        confirmColor="accent"
      />
    </KeyboardScreen>
  );
}

/** Opens `url` in the system browser and closes the screen. */
function SystemBrowserRedirect({ url }: { url: string }): ReactElement {
  const navigation = useAppNavigation();
  const openExternalUrl = useEffectEvent(useOpenExternalUrl());
  useEffect(() => {
    openExternalUrl(url);
    navigation.pop();
  }, [navigation, url]);
  return <Screen />;
}

function BlockedLink(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen>
      <StackHeader />
      <ScrollView>
        <MessageState
          icon="link-variant-off"
          title="We can’t open this link"
          message="It isn’t a web address."
          action={{ label: 'Go back', onPress: () => navigation.pop() }}
        />
      </ScrollView>
    </Screen>
  );
}

export function BrowserScreen({ route }: ScreenProps<'Browser'>): ReactElement {
  // A deep link can omit the query string.
  const params = route.params as { url?: string } | undefined;
  const decision = decideNavigation(params?.url ?? '', 'link');
  switch (decision.action) {
    case 'load':
      return <InAppBrowser key={decision.url} url={decision.url} />;
    case 'openExternally':
      return <SystemBrowserRedirect url={decision.url} />;
    default:
      return <BlockedLink />;
  }
}
