import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Touchable } from '../controls/Touchable';

/** A tappable row that includes the screen's side margins. */
export const InsetRow = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 8px ${SCREEN_MARGIN}px;
`;
