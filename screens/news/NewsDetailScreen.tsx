import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { LoadErrorState } from '../../components/states/errorStates';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { getLocalDate } from '../../domain/dates';
import { formatFullDate } from '../../formatters/dates';
import { getLoadable, useStoredEntity, type Loadable } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routeParams';
import type { NewsItem, NewsSummary } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectNewsById } from '../../store/catalog/catalogSelectors';
import { AppText } from '../../theme/AppText';
import { getTitleVariant } from '../../theme/metrics';
import { Divider, Inset, Screen } from '../../theme/primitives';
import { getNewsArtwork, selectListedNewsById } from './listedNews';
import { ParagraphsSkeleton } from './ParagraphsSkeleton';
import { RelatedEntityRow } from './RelatedEntityRow';

const BODY_SKELETON = <ParagraphsSkeleton paragraphCount={3} />;

function NewsBody({ loadable }: { loadable: Loadable<NewsItem> }): ReactElement {
  if (loadable.status === 'loading') {
    return BODY_SKELETON;
  }
  if (loadable.status !== 'ready') {
    return <LoadErrorState subject="the full story" onRetry={loadable.retry} />;
  }
  const { body, related } = loadable.entity;
  const artwork = getNewsArtwork(loadable.entity);
  return (
    <>
      <Inset $gap={16}>
        {artwork ? <Artwork {...artwork} aspectRatio={16 / 9} imageSize="detail" /> : <Divider />}
        {body.split(/\n\s*\n/).map((paragraph, index) => (
          <Paragraph key={index} selectable>
            {paragraph}
          </Paragraph>
        ))}
      </Inset>
      {related.length > 0 && <SectionHeader title="In this story" />}
      {related.map(reference => (
        <RelatedEntityRow key={reference.id} reference={reference} />
      ))}
    </>
  );
}

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const { newsId } = route.params;
  const query = catalogApi.useGetNewsItemQuery(newsId);
  const syncedSummary = useStoredEntity(selectNewsById, newsId);
  const listedNewsItem = useStoredEntity(selectListedNewsById, newsId);
  const summaryLoadable = getLoadable<NewsSummary>(query, syncedSummary ?? listedNewsItem);
  if (summaryLoadable.status !== 'ready') {
    return <UnloadedScreen {...summaryLoadable} subject="this story" skeleton={BODY_SKELETON} />;
  }

  const { title, summary, publishedAt } = summaryLoadable.entity;
  return (
    <Screen>
      <StackHeader title="News" />
      <OfflineBanner />
      <ScrollView>
        <Headline $gap={8}>
          <AppText variant="captionStrong" color="accent">
            {formatFullDate(getLocalDate(publishedAt))}
          </AppText>
          <AppText role="heading" variant={getTitleVariant(title)}>
            {title}
          </AppText>
          {summary ? <AppText color="textSecondary">{summary}</AppText> : null}
        </Headline>
        <NewsBody loadable={getLoadable(query, listedNewsItem)} />
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}

const Headline = styled(Inset)`
  padding-top: 8px;
  padding-bottom: 16px;
`;

const Paragraph = styled(AppText)`
  line-height: 26px;
`;
