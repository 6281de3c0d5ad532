import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge, type BadgeProps } from '../../components/controls/Badge';
import { TextButton } from '../../components/controls/buttons';
import { StackHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { MessageState } from '../../components/states/MessageState';
import { getLocalDate } from '../../domain/dates';
import { formatRelativeDate, formatTime } from '../../formatters/dates';
import { joinDetails } from '../../formatters/text';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { usePages } from '../../hooks/usePages';
import { useAppSelector } from '../../hooks/useStore';
import type { ApiSchemas } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { editorApi } from '../../store/editor/editorApi';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Card, Screen, WrappingRow } from '../../theme/primitives';
import { EditorGate } from './parts/EditorGate';
import { PagedList } from './parts/PagedList';

type Feedback = ApiSchemas['Feedback'];

const CATEGORY_BADGES: Record<Feedback['category'], BadgeProps> = {
  bug: { label: 'Bug', icon: 'bug-outline', tone: 'error' },
  dataError: { label: 'Data error', icon: 'alert-outline', tone: 'warning' },
  idea: { label: 'Idea', icon: 'lightbulb-outline' },
};

function FeedbackCard({ feedback }: { feedback: Feedback }): ReactElement {
  const { category, text, email, appVersion, createdAt } = feedback;
  const today = useAppSelector(selectToday);
  const openExternalUrl = useOpenExternalUrl();
  return (
    <Container $gap={8}>
      <WrappingRow $gap={8}>
        <Badge {...CATEGORY_BADGES[category]} />
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            formatRelativeDate(getLocalDate(createdAt), today),
            formatTime(createdAt),
            appVersion && `Version ${appVersion}`,
          )}
        </AppText>
      </WrappingRow>
      <AppText selectable>{text}</AppText>
      {email !== null && (
        <TextButton
          icon="email-outline"
          label={email}
          aria-label={`Reply to ${email}`}
          style={{ justifyContent: 'flex-start' }}
          onPress={() =>
            openExternalUrl(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`)
          }
        />
      )}
    </Container>
  );
}

function FeedbackList(): ReactElement {
  const query = editorApi.useGetFeedbackPagesInfiniteQuery(undefined);
  const pages = usePages(query);
  return (
    <Screen>
      <StackHeader title="Feedback" />
      <PagedList
        subject="feedback"
        pages={pages}
        renderItem={({ item }) => <FeedbackCard feedback={item} />}
        refreshControl={<SyncRefreshControl onRefresh={() => void query.refetch()} />}
        emptyState={
          <MessageState
            icon="message-text-outline"
            title="No feedback yet"
            message="Bugs, data errors and ideas that fans send from Settings appear here."
          />
        }
      />
    </Screen>
  );
}

export function EditorFeedbackScreen(): ReactElement {
  return (
    <EditorGate>
      <FeedbackList />
    </EditorGate>
  );
}

const Container = styled(Card)`
  margin: 12px ${SCREEN_MARGIN}px 0;
`;
