import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../components/controls/IconButton';
import type { SetState } from '../../../store/timetable/setSelectors';
import { RADIUS } from '../../../theme/metrics';
import { formatPickLabel } from '../describeSet';

/** The + or − of a set. It has no frame once the set has ended. */
export function PickButton({ set, onPress }: { set: SetState; onPress: () => void }): ReactElement {
  const { isPicked, phase } = set;
  const props = {
    icon: isPicked ? 'minus' : 'plus',
    label: formatPickLabel(set),
    onPress,
  } as const;
  return phase === 'ended' ? (
    <IconButton {...props} color="textSecondary" />
  ) : (
    <FramedIconButton
      {...props}
      color={isPicked ? 'onAccent' : 'textPrimary'}
      $isPicked={isPicked}
    />
  );
}

const FramedIconButton = styled(IconButton)<{ $isPicked: boolean }>`
  border: 2px solid
    ${({ theme, $isPicked }) => ($isPicked ? theme.colors.accent : theme.colors.outline)};
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $isPicked }) => ($isPicked ? theme.colors.accent : 'transparent')};
`;
