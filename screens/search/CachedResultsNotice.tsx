import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { Icon } from '../../components/controls/Icon';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Card, Fill } from '../../theme/primitives';
import type { Search, SearchStatus } from './useSearch';

const REASONS: Partial<Record<SearchStatus, string>> = {
  slow: 'Still searching',
  failed: 'Can’t reach Sidestage',
  offline: 'Offline',
};

/** Says why the results cover only the cache. */
export function CachedResultsNotice({
  status,
  retry,
}: Pick<Search, 'status' | 'retry'>): ReactElement | null {
  const reason = REASONS[status];
  if (!reason) {
    return null;
  }
  return (
    <Container $gap={12}>
      <Icon
        name={status === 'slow' ? 'timer-sand' : 'cloud-off-outline'}
        size={18}
        color="warning"
      />
      <Message accessible role="alert" aria-live="polite">
        <AppText variant="captionStrong">{reason}</AppText>
        <AppText variant="caption" color="textSecondary">
          Some results may be missing
        </AppText>
      </Message>
      {status === 'failed' && <TextButton label="Retry" onPress={retry} />}
    </Container>
  );
}

const Container = styled(Card)`
  flex-direction: row;
  align-items: center;
  margin: 0 ${SCREEN_MARGIN}px 8px;
  padding: 0 12px;
`;

const Message = styled(Fill)`
  padding: 8px 0;
`;
