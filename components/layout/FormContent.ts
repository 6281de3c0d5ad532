import styled from 'styled-components/native';
import { Inset } from '../../theme/primitives';

/** The scrolling content of a form, above its `BottomBar`. */
export const FormContent = styled(Inset)`
  padding-top: 8px;
  padding-bottom: 24px;
`;
