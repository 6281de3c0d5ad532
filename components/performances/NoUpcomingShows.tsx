import type { ReactElement } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsFavorite } from '../../store/member/memberSelectors';
import { AppText } from '../../theme/AppText';
import { Card, Fill, Inset, Row } from '../../theme/primitives';
import { Icon } from '../controls/Icon';
import { CatalogGate } from '../states/gates';
import { RowsSkeleton } from '../states/skeletons';

/** The empty Upcoming section of the artist or venue `targetId`. */
export function NoUpcomingShows({ targetId }: { targetId: string }): ReactElement {
  const isFavorite = useAppSelector(state => selectIsFavorite(state, targetId));
  return (
    <CatalogGate subject="upcoming shows" skeleton={<RowsSkeleton rowCount={2} />}>
      <Inset>
        <Card>
          <Row $gap={12}>
            <Icon name="calendar-blank-outline" color="accent" />
            <Fill>
              <AppText variant="bodyStrong">No shows announced</AppText>
              <AppText variant="caption" color="textSecondary">
                {isFavorite
                  ? 'We’ll tell you when there’s a new one.'
                  : 'Tap the star to hear about the next one.'}
              </AppText>
            </Fill>
          </Row>
        </Card>
      </Inset>
    </CatalogGate>
  );
}
