import styled from 'styled-components/native';
import { Divider } from '../../theme/primitives';

/** Separates a horizontal scroller from the fixed control on its right. */
export const ScrollerEdge = styled(Divider)`
  width: 1px;
  height: 24px;
  margin-right: 4px;
`;
