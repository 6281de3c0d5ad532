import type { ReactElement } from 'react';
import { Icon } from '../../components/controls/Icon';
import { isReleased } from '../../domain/albums';
import { formatDaysUntil } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { selectIsFavorite } from '../../store/member/memberSelectors';
import { AppText } from '../../theme/AppText';
import { Card, Fill, Row } from '../../theme/primitives';

export function ReleaseCountdown({ album }: { album: Album }): ReactElement | null {
  const today = useAppSelector(selectToday);
  const isFavorite = useAppSelector(state => selectIsFavorite(state, album.id));
  if (isReleased(album, today)) {
    return null;
  }
  return (
    <Card>
      <Row $gap={12}>
        <Icon name="timer-sand" size={32} color="accent" />
        <Fill>
          <AppText variant="heading">{`Out ${formatDaysUntil(album.releaseDate, today).toLowerCase()}`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {isFavorite
              ? 'We’ll tell you on release day.'
              : 'Star it and we’ll tell you on release day.'}
          </AppText>
        </Fill>
      </Row>
    </Card>
  );
}
