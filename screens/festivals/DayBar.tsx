import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/controls/Badge';
import { TextButton } from '../../components/controls/buttons';
import { FestivalDayChips } from '../../components/festivals/FestivalDayChips';
import { TimeZoneNote } from '../../components/festivals/TimeZoneNote';
import { listDates } from '../../domain/dates';
import { formatWeekdayDay } from '../../formatters/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Inset, Row } from '../../theme/primitives';
import type { FestivalDay } from './useFestivalDay';

interface DayBarProps {
  day: FestivalDay;
  onDateChange: (date: string) => void;
}

/** The day chips, the link to the selected day's show, and the notes that apply to all its sets. */
export function DayBar({ day, onDateChange }: DayBarProps): ReactElement {
  const navigation = useAppNavigation();
  const { festival, date, performance, isCancelled } = day;
  const linkLabel = performance?.ticketUrl && !isCancelled ? 'Tickets' : 'Details';

  return (
    <>
      <Row>
        <Fill>
          <FestivalDayChips dates={listDates(festival)} value={date} onChange={onDateChange} />
        </Fill>
        {performance && (
          <DayLink
            label={linkLabel}
            aria-label={`${linkLabel} for ${formatWeekdayDay(date)}`}
            onPress={() => navigation.navigate('Performance', { performanceId: performance.id })}
          />
        )}
      </Row>
      {isCancelled && (
        <Inset>
          <Badge icon="cancel" label="This day is cancelled" tone="error" />
        </Inset>
      )}
      <TimeZoneNote festival={festival} />
    </>
  );
}

const DayLink = styled(TextButton)`
  padding: 0 ${SCREEN_MARGIN}px 0 8px;
`;
