import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Artwork } from '../../components/artwork/Artwork';
import { MediaRow } from '../../components/lists/MediaRow';
import { ReminderBell } from '../../components/reminders/ReminderBell';
import type { Reminder } from '../../domain/reminders';
import { formatTime } from '../../formatters/dates';
import { formatTargetLocation } from '../../formatters/reminders';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppText } from '../../theme/AppText';

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const navigation = useAppNavigation();
  const { id, title, imageUrl, fireAt, startAt, lineupSlotId, performanceId, festival } = reminder;

  function openTarget(): void {
    if (lineupSlotId && festival) {
      navigation.navigate('MyTimetable', { festivalId: festival.id, date: festival.date });
    } else {
      navigation.navigate('Performance', { performanceId });
    }
  }

  return (
    <MediaRow
      artwork={<Artwork id={id} name={title} imageUrl={imageUrl} width={60} />}
      overline={
        <AppText variant="captionStrong" color="accent">{`Starts ${formatTime(startAt)}`}</AppText>
      }
      title={title}
      subtitle={formatTargetLocation(reminder)}
      trailing={
        <BellMargin>
          <ReminderBell target={reminder} label={formatTime(fireAt)} />
        </BellMargin>
      }
      onPress={openTarget}
    />
  );
}

const BellMargin = styled.View`
  margin-right: 8px;
`;
