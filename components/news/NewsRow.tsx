import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { getLocalDate } from '../../domain/dates';
import { formatRelativeDate } from '../../formatters/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { NewsSummary } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Fill } from '../../theme/primitives';
import { Artwork, type ArtworkSubject } from '../artwork/Artwork';
import { Icon } from '../controls/Icon';
import { DividedRow } from '../lists/DividedRow';

/** A story's date, headline and summary. It includes the screen's side margins. */
export const NewsRow = memo(function NewsRow({
  newsItem,
  artwork,
}: {
  newsItem: NewsSummary;
  artwork?: ArtworkSubject;
}): ReactElement {
  const navigation = useAppNavigation();
  const today = useAppSelector(selectToday);
  return (
    <Target onPress={() => navigation.push('NewsDetail', { newsId: newsItem.id })}>
      <Fill>
        <AppText variant="captionStrong" color="accent">
          {formatRelativeDate(getLocalDate(newsItem.publishedAt), today)}
        </AppText>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {newsItem.title}
        </AppText>
        {newsItem.summary ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {newsItem.summary}
          </AppText>
        ) : null}
      </Fill>
      {artwork ? (
        <Artwork {...artwork} width={68} />
      ) : (
        <Icon name="chevron-right" color="textSecondary" />
      )}
    </Target>
  );
});

const Target = styled(DividedRow)`
  margin: 0 ${SCREEN_MARGIN}px;
`;
