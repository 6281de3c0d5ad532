import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import type { Pages } from '../../hooks/usePages';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { TextButton } from '../controls/buttons';

interface PageFooterProps {
  /** Completes "Can’t load …", such as "older releases". */
  subject: string;
  pages: Pick<Pages<unknown>, 'status' | 'retry'>;
}

/** The end of a paged list: a spinner while a page loads, and a retry when one failed. */
export function PageFooter({ subject, pages }: PageFooterProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Container>
      {pages.status === 'loading' && (
        <ActivityIndicator aria-label={`Loading ${subject}`} color={colors.accent} />
      )}
      {pages.status === 'error' && (
        <>
          <AppText
            variant="caption"
            color="textSecondary"
            align="center"
          >{`Can’t load ${subject} right now.`}</AppText>
          <TextButton label="Try again" onPress={pages.retry} />
        </>
      )}
    </Container>
  );
}

const Container = styled.View`
  align-items: center;
  padding: ${SCREEN_MARGIN}px;
`;
