import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { TimeZoneNote } from '../../components/festivals/TimeZoneNote';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { PermissionWarning } from '../../components/reminders/PermissionWarning';
import { MemberDataGate } from '../../components/states/MemberDataGate';
import { MessageState } from '../../components/states/MessageState';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import type { ScheduledSlot } from '../../domain/performances';
import { buildTimetable, type TimetableEntry } from '../../domain/timetable';
import { formatTime } from '../../formatters/dates';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useMotionDuration } from '../../hooks/useMotionDuration';
import type { Festival } from '../../services/api/types';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { Inset } from '../../theme/primitives';
import { NowCard } from './NowCard';
import { PickRow } from './PickRow';
import { RemindAllBanner } from './RemindAllBanner';
import { TimetableSkeleton } from './TimetableSkeleton';

const TIME_CHARACTER_WIDTH = 9;
const TIME_COLUMN_PADDING = 15;

interface PickListProps {
  festival: Festival;
  /** The picks of one day, in time order. */
  slots: ScheduledSlot[];
  onAddSets: () => void;
}

/** Returns 0 where a narrow screen or large text leaves no room for the column. */
function useTimeColumnWidth(slots: ScheduledSlot[]): number {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const times = slots.flatMap(slot => [slot.startAt, slot.endAt]).map(formatTime);
  const characterCount = Math.max(0, ...times.map(time => time.length));
  return isNarrow ? 0 : characterCount * TIME_CHARACTER_WIDTH * fontScale + TIME_COLUMN_PADDING;
}

export function PickList({ festival, slots, onAddSets }: PickListProps): ReactElement {
  const entries = useMemo(() => buildTimetable(slots), [slots]);
  const timeColumnWidth = useTimeColumnWidth(slots);
  const listRef = useRef<FlashListRef<TimetableEntry<ScheduledSlot>>>(null);
  const isAnimated = useMotionDuration() === MOTION_DURATION_MS;

  function scrollToSlot(slot: ScheduledSlot): void {
    void listRef.current?.scrollToIndex({ index: slots.indexOf(slot), animated: isAnimated });
  }

  return (
    <FlashList
      ref={listRef}
      data={entries}
      renderItem={({ item }) => (
        <PickRow entry={item} festival={festival} timeColumnWidth={timeColumnWidth} />
      )}
      keyExtractor={entry => entry.slot.id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      refreshControl={<SyncRefreshControl />}
      ListHeaderComponent={
        <>
          <NowCard slots={slots} onPress={scrollToSlot} />
          <NoticeList />
          <OfflineBanner />
          <Inset>
            <PermissionWarning />
            <RemindAllBanner festivalId={festival.id} />
          </Inset>
          <TimeZoneNote festival={festival} />
        </>
      }
      ListEmptyComponent={
        <MemberDataGate subject="your timetable" skeleton={<TimetableSkeleton />}>
          <MessageState
            icon="timeline-plus-outline"
            title="No picks on this day"
            message="Open the lineup and pick the sets you want to see."
            action={{ label: 'See the lineup', onPress: onAddSets }}
          />
        </MemberDataGate>
      }
      ListFooterComponent={<BottomSpacer />}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: 8 } });
