import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { Icon } from '../../components/controls/Icon';
import { UnseenDot } from '../../components/controls/UnseenDot';
import { DividedRow } from '../../components/lists/DividedRow';
import type { Update } from '../../domain/updates';
import { formatUpdateAge, formatUpdateTime } from '../../formatters/updates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { RADIUS, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, WrappingRow } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';

const ARTWORK_WIDTH = 56;

const KIND_STYLES: Record<Update['kind'], { label: string; color: ColorName }> = {
  new_show: { label: 'New show', color: 'accent' },
  time_changed: { label: 'Changed', color: 'warning' },
  cancelled: { label: 'Cancelled', color: 'error' },
  status_changed: { label: 'Show update', color: 'warning' },
  lineup_changed: { label: 'Lineup', color: 'warning' },
  release: { label: 'New release', color: 'accent' },
  news: { label: 'News', color: 'accent' },
};

interface UpdateRowProps {
  update: Update;
  isNew: boolean;
}

export const UpdateRow = memo(function UpdateRow({ update, isNew }: UpdateRowProps): ReactElement {
  const navigation = useAppNavigation();
  const ageText = useAppSelector(state => formatUpdateAge(update.createdAt, selectNow(state)));
  const timeText = formatUpdateTime(update, useAppSelector(selectToday));
  const { kind, title, body, imageUrl, subjectType, subjectId } = update;
  const { label, color } = KIND_STYLES[kind];

  const openSubject = {
    performance: () => navigation.navigate('Performance', { performanceId: subjectId }),
    festival: () => navigation.navigate('Festival', { festivalId: subjectId }),
    album: () => navigation.navigate('Album', { albumId: subjectId }),
    news: () => navigation.navigate('NewsDetail', { newsId: subjectId }),
  } satisfies Record<Update['subjectType'], () => void>;

  return (
    <Container onPress={openSubject[subjectType]}>
      {kind === 'news' ? (
        <NewsTile>
          <Icon name="newspaper-variant-outline" color="textSecondary" />
        </NewsTile>
      ) : (
        <Artwork id={subjectId} name={title} imageUrl={imageUrl} width={ARTWORK_WIDTH} />
      )}
      <Fill>
        <WrappingRow $gap={8}>
          <AppText variant="label" color={color}>
            {label}
          </AppText>
          <Age variant="caption" color="textSecondary">
            {ageText}
          </Age>
          {isNew && <UnseenDot label="Unread" />}
        </WrappingRow>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        {body ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={kind === 'news' ? 3 : undefined}
          >
            {body}
          </AppText>
        ) : null}
        {timeText && (
          <AppText variant="captionStrong" color={color}>
            {timeText}
          </AppText>
        )}
      </Fill>
    </Container>
  );
});

const Container = styled(DividedRow)`
  align-items: flex-start;
  margin: 0 ${SCREEN_MARGIN}px;
`;

const Age = styled(AppText)`
  flex-grow: 1;
`;

const NewsTile = styled.View`
  width: ${ARTWORK_WIDTH}px;
  height: ${ARTWORK_WIDTH}px;
  align-items: center;
  justify-content: center;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;
