import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';
import { FramedInput, type FramedInputProps } from './FramedInput';

/** The longest query that the API accepts. */
const MAX_QUERY_LENGTH = 100;

export interface SearchFieldProps extends FramedInputProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <FramedInput
      role="searchbox"
      aria-label={props.placeholder}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_QUERY_LENGTH}
      leading={
        <Leading>
          <Icon name="magnify" color="textSecondary" />
        </Leading>
      }
      trailing={
        props.value ? (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => props.onChangeText('')}
          />
        ) : null
      }
      {...props}
    />
  );
}

const Leading = styled.View`
  margin: 0 -4px 0 12px;
`;
