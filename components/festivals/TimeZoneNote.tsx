import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { getVenueClockDifference } from '../../domain/festivalDays';
import { formatClockDifference } from '../../formatters/dates';
import { useVenue } from '../../hooks/useEntities';
import type { Festival } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import { Icon } from '../controls/Icon';

/** Says that times are the device's, where the venue's clock differs. It has the screen's margins. */
export function TimeZoneNote({ festival }: { festival: Festival }): ReactElement | null {
  const venue = useVenue(festival.venueId);
  const differenceMinutes =
    venue.status === 'ready' ? getVenueClockDifference(festival, venue.entity.timeZone) : 0;
  if (differenceMinutes === 0) {
    return null;
  }

  return (
    <Container $gap={8}>
      <Icon name="earth" size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {`Times are in your time zone. The festival is ${formatClockDifference(differenceMinutes)}.`}
      </AppText>
    </Container>
  );
}

const Container = styled(Row)`
  padding: 8px ${SCREEN_MARGIN}px;
`;
