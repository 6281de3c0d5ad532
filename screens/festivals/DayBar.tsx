import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { FestivalDayChips } from '../../components/festivals/FestivalDayChips';
import { TimeZoneNote } from '../../components/festivals/TimeZoneNote';
import { InsetWarningCard } from '../../components/states/WarningCard';
import { listDates } from '../../domain/dates';
import { formatWeekdayDay } from '../../formatters/dates';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { COMPACT_MAX_FONT_SCALE, SCREEN_MARGIN } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { ScrollerEdge } from './ScrollerEdge';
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
          <>
            <ScrollerEdge />
            <DayLink
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              label={linkLabel}
              aria-label={`${linkLabel} for ${formatWeekdayDay(date)}`}
              onPress={() => navigation.navigate('Performance', { performanceId: performance.id })}
            />
          </>
        )}
      </Row>
      {isCancelled && <InsetWarningCard icon="cancel" title="This day is cancelled" tone="error" />}
      <TimeZoneNote festival={festival} />
    </>
  );
}

const DayLink = styled(TextButton)`
  padding: 0 ${SCREEN_MARGIN}px 0 8px;
`;
