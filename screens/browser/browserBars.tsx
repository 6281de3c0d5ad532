import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { Icon } from '../../components/controls/Icon';
import { IconButton } from '../../components/controls/IconButton';
import { useRegisterBottomBar } from '../../components/layout/bottomBarPresence';
import { HeaderBar } from '../../components/layout/headers';
import { decideNavigation, getHostName } from '../../domain/webNavigation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import type { BrowserSession } from './useBrowserSession';

/** Keeps the bar visible before the first progress event. */
const MIN_PROGRESS_PERCENT = 5;

export function AddressBar({ session }: { session: BrowserSession }): ReactElement {
  const navigation = useAppNavigation();
  const { page, progress, hasFailed, reload } = session;
  const isLoading = progress < 1 && !hasFailed;
  const isSecure = !isLoading && !hasFailed && page.url.startsWith('https:');
  const percent = Math.max(MIN_PROGRESS_PERCENT, Math.round(progress * 100));

  return (
    <>
      <HeaderBar>
        <IconButton icon="close" label="Close" onPress={() => navigation.pop()} />
        <Address $gap={4}>
          <Icon name={isSecure ? 'lock' : 'web'} size={14} color="textSecondary" />
          {/* The end of a host name identifies its owner, so the start is what gets truncated. */}
          <AppText role="heading" variant="bodyStrong" numberOfLines={1} ellipsizeMode="head">
            {getHostName(page.url) || 'Blank page'}
          </AppText>
        </Address>
        <IconButton icon="refresh" label="Reload" onPress={reload} />
      </HeaderBar>
      <ProgressTrack>
        {isLoading && (
          <ProgressFill
            accessible
            role="progressbar"
            aria-label="Loading page"
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={{ width: `${percent}%` }}
          />
        )}
      </ProgressTrack>
    </>
  );
}

export function BrowserToolbar({ session }: { session: BrowserSession }): ReactElement {
  const openExternalUrl = useOpenExternalUrl();
  const { bottom } = useSafeAreaInsets();
  const { page, goBack, goForward } = session;
  useRegisterBottomBar();
  return (
    <Toolbar $gap={8} style={{ marginBottom: bottom }}>
      <IconButton
        icon="chevron-left"
        label="Previous page"
        disabled={!page.canGoBack}
        onPress={goBack}
      />
      <IconButton
        icon="chevron-right"
        label="Next page"
        disabled={!page.canGoForward}
        onPress={goForward}
      />
      <OpenButton
        icon="open-in-new"
        label="Open in browser"
        disabled={decideNavigation(page.url, 'link').action === 'block'}
        onPress={() => openExternalUrl(page.url)}
      />
    </Toolbar>
  );
}

const Address = styled(Row)`
  flex: 1;
  justify-content: center;
  padding: 0 8px;
`;

const ProgressTrack = styled.View`
  height: 2px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

const ProgressFill = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.accent};
`;

const Toolbar = styled(Row)`
  padding: 4px ${SCREEN_MARGIN}px 4px 6px;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
`;

const OpenButton = styled(TextButton)`
  flex-shrink: 1;
  margin-left: auto;
`;
