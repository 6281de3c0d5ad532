import styled from 'styled-components/native';
import { Touchable } from '../controls/Touchable';

/** A tappable row with a line below it. */
export const DividedRow = styled(Touchable)`
  min-height: 56px;
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 12px 0;
  border-bottom-width: 1px;
  border-bottom-color: ${({ theme }) => theme.colors.divider};
`;
