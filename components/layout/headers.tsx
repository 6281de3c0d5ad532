import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../../theme/AppText';
import { HEADER_HEIGHT, SCREEN_MARGIN } from '../../theme/metrics';
import { Divider, Fill, Row } from '../../theme/primitives';
import { IconButton } from '../controls/IconButton';

/** Icon buttons have their own padding, so the bar's is less than the screen margin. */
const BAR_PADDING = 6;

/** A bar below the status bar, for a header that the two below do not cover. */
export function HeaderBar({ children }: PropsWithChildren): ReactElement {
  const { top } = useSafeAreaInsets();
  return <Bar style={{ marginTop: top }}>{children}</Bar>;
}

export function BackButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />;
}

/** The header of a tab. `children` are its icon buttons. */
export function TabHeader({
  title,
  children,
}: PropsWithChildren<{ title: ReactNode }>): ReactElement {
  return (
    <HeaderBar>
      <Title>
        <AppText role="heading" variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
      </Title>
      {children}
    </HeaderBar>
  );
}

interface StackHeaderProps extends PropsWithChildren {
  title?: string;
  /** The line that content scrolls under. Turn it off above fixed controls that have their own. */
  hasDivider?: boolean;
}

/** The header of a pushed screen. `children` are its icon buttons. */
export function StackHeader({
  title,
  hasDivider = Boolean(title),
  children,
}: StackHeaderProps): ReactElement {
  return (
    <>
      <HeaderBar>
        <BackButton />
        <Title>
          {title ? (
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={1}
              adjustsFontSizeToFit
              minimumFontScale={0.75}
            >
              {title}
            </AppText>
          ) : null}
        </Title>
        <Row $gap={4}>{children}</Row>
      </HeaderBar>
      {hasDivider && <Divider />}
    </>
  );
}

const Bar = styled(Row)`
  min-height: ${HEADER_HEIGHT}px;
  padding: 0 ${BAR_PADDING}px;
`;

const Title = styled(Fill)`
  padding: 0 4px 0 ${SCREEN_MARGIN - BAR_PADDING}px;
`;
