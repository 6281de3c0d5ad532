import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { useIsTextEnlarged } from '../../hooks/useIsTextEnlarged';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row, WrappingRow } from '../../theme/primitives';
import { Touchable } from '../controls/Touchable';

interface MediaRowProps {
  artwork: ReactNode;
  /** A line above the title: a time, badges. */
  overline?: ReactNode;
  title: string;
  subtitle?: string;
  isStruckThrough?: boolean;
  /** A control of its own at the row's end, such as the star. */
  trailing?: ReactNode;
  onPress: () => void;
}

/** The layout of every list row with artwork. It includes the screen's side margins. */
export function MediaRow({
  artwork,
  overline,
  title,
  subtitle,
  isStruckThrough,
  trailing,
  onPress,
}: MediaRowProps): ReactElement {
  const isTextEnlarged = useIsTextEnlarged();
  return (
    <Container>
      <Target style={{ alignItems: isTextEnlarged ? 'flex-start' : 'center' }} onPress={onPress}>
        {artwork}
        <Fill>
          {overline ? <WrappingRow $gap={8}>{overline}</WrappingRow> : null}
          <AppText
            variant="bodyStrong"
            numberOfLines={isTextEnlarged ? 4 : 2}
            style={isStruckThrough && { textDecorationLine: 'line-through' }}
          >
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textSecondary" numberOfLines={isTextEnlarged ? 2 : 1}>
              {subtitle}
            </AppText>
          ) : null}
        </Fill>
      </Target>
      {trailing}
    </Container>
  );
}

const Container = styled(Row)`
  padding-right: 6px;
`;

const Target = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  gap: 12px;
  padding: 8px 4px 8px ${SCREEN_MARGIN}px;
`;
