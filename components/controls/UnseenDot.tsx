import type { ReactElement } from 'react';
import styled from 'styled-components/native';

/** Marks an item that is new or unread. `label` says which to a screen reader. */
export function UnseenDot({ label }: { label: string }): ReactElement {
  return <Dot role="img" aria-label={label} />;
}

const Dot = styled.View`
  width: 10px;
  height: 10px;
  margin-right: 2px;
  border-radius: 5px;
  background-color: ${({ theme }) => theme.colors.accent};
`;
