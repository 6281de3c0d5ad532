import styled from 'styled-components/native';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { OutlineButton } from '../controls/buttons';

/** Follows a shortened list, inside the screen's side margins. */
export const MoreButton = styled(OutlineButton)`
  margin: 8px ${SCREEN_MARGIN}px 0;
`;
