import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { useRegisterBottomBar } from './bottomBarPresence';

/** Holds a screen's main action above the home bar. */
export function BottomBar({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();
  useRegisterBottomBar();
  return <Bar style={{ paddingBottom: Math.max(bottom, 12) }}>{children}</Bar>;
}

/** Ends scrolling content that reaches the bottom of the screen, clear of the home bar. */
export function BottomSpacer(): ReactElement {
  return <View style={{ height: useSafeAreaInsets().bottom + 24 }} />;
}

const Bar = styled.View`
  padding: 12px ${SCREEN_MARGIN}px 0;
  border-top-width: 1px;
  border-top-color: ${({ theme }) => theme.colors.divider};
  background-color: ${({ theme }) => theme.colors.background};
`;
