import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../../theme/metrics';

/** Cancels the screen's side margins, for children that bring their own. */
export const FullBleed = styled.View`
  margin: 0 -${SCREEN_MARGIN}px;
`;
