import styled from 'styled-components/native';

/** The root view of a screen with text fields. Edge-to-edge Android needs the padding as iOS does. */
export const KeyboardScreen = styled.KeyboardAvoidingView.attrs({ behavior: 'padding' })`
  flex: 1;
  background-color: ${({ theme }) => theme.colors.background};
`;
