import styled from 'styled-components/native';
import { RADIUS, SCREEN_MARGIN, type Spacing } from './metrics';

export const Column = styled.View<{ $gap?: Spacing }>`
  gap: ${({ $gap = 0 }) => $gap}px;
`;

export const Row = styled(Column)`
  flex-direction: row;
  align-items: center;
`;

export const WrappingRow = styled(Row)`
  flex-wrap: wrap;
  row-gap: 4px;
`;

/** A column that takes the remaining space. */
export const Fill = styled(Column)`
  flex: 1;
`;

/** A column inside the screen's side margins. */
export const Inset = styled(Column)`
  padding: 0 ${SCREEN_MARGIN}px;
`;

export const Card = styled(Column)`
  padding: 12px;
  border-radius: ${RADIUS.card}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export const Divider = styled.View`
  height: 1px;
  background-color: ${({ theme }) => theme.colors.divider};
`;

/** The root view of every screen. */
export const Screen = styled.View`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
