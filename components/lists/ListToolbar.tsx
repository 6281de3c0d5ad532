import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { Column, Inset } from '../../theme/primitives';
import { ChipRow } from '../controls/Chip';
import { SearchField, type SearchFieldProps } from '../inputs/SearchField';

/** The controls above a list: an optional search field over filter chips. */
export function ListToolbar({
  search,
  children,
}: PropsWithChildren<{ search?: SearchFieldProps }>): ReactElement {
  return (
    <Container $gap={4}>
      {search && (
        <SearchContainer>
          <SearchField {...search} />
        </SearchContainer>
      )}
      <ChipRow>{children}</ChipRow>
    </Container>
  );
}

const Container = styled(Column)`
  padding-top: 4px;
`;

const SearchContainer = styled(Inset)`
  padding-top: 8px;
`;
