import type { Performance } from '../performances/schemas.ts';
import { formatNames } from './formatNames.ts';
import type { ShowChange, SlotChange } from './loadShowChanges.ts';
import type { MemberNotification } from './schemas.ts';

export type ChangeDescription = Pick<
  MemberNotification,
  'kind' | 'body' | 'startAt' | 'previousStartAt'
>;

function buildDescription(
  kind: ChangeDescription['kind'],
  body: string,
  startAt: string | null,
  previousStartAt: string | null = null,
): ChangeDescription {
  return {
    kind,
    body,
    startAt,
    previousStartAt: previousStartAt === startAt ? null : previousStartAt,
  };
}

function formatArtists(changes: SlotChange[]): string {
  return formatNames(changes.map(change => change.artistName));
}

/** Returns one sentence for each type among `changes`. */
function formatLineupSentences(changes: SlotChange[]): string[] {
  const [removed, added, moved] = ['removed', 'added', 'moved'].map(type =>
    formatArtists(changes.filter(change => change.type === type)),
  );
  return [
    ...(removed ? [`${removed} left the lineup.`] : []),
    ...(added ? [`${added} joined the lineup.`] : []),
    ...(moved ? [`Sets changed for ${moved}.`] : []),
  ];
}

function formatMoveSentence({ artistName, slot, previousSlot }: SlotChange): string {
  if (slot.stage && slot.stage !== previousSlot.stage) {
    return `${artistName} moved to ${slot.stage}.`;
  }
  return slot.startAt === previousSlot.startAt
    ? `Set changed for ${artistName}.`
    : `New set time for ${artistName}.`;
}

export function describeSlotChanges(changes: SlotChange[]): ChangeDescription {
  const moves = changes.filter(change => change.type === 'moved');
  const otherChanges = changes.filter(change => change.type !== 'moved');
  const kind = otherChanges.length > 0 ? 'lineup_changed' : 'time_changed';
  const [move] = moves;
  if (move && moves.length === 1) {
    const body = [...formatLineupSentences(otherChanges), formatMoveSentence(move)].join(' ');
    return buildDescription(kind, body, move.slot.startAt, move.previousSlot.startAt);
  }
  const [change] = changes;
  const startAt = changes.length === 1 && change?.type === 'added' ? change.slot.startAt : null;
  return buildDescription(kind, formatLineupSentences(changes).join(' '), startAt);
}

export function describeNewShow(
  venueName: string,
  addedSlots: SlotChange[],
  startAt: string,
): ChangeDescription {
  // Reversed, so that the headliner is named first.
  const credit = addedSlots.length > 0 ? ` with ${formatArtists(addedSlots.toReversed())}` : '';
  return buildDescription('new_show', `New show at ${venueName}${credit}.`, startAt);
}

function describeScheduleChange(
  previous: Performance,
  { current, slotChanges }: ShowChange,
): ChangeDescription | null {
  // A festival day's times only follow its first and last slot.
  const hasOwnTimes = !current.festivalId || previous.lineup.length + current.lineup.length === 0;
  if (hasOwnTimes && previous.startAt !== current.startAt) {
    const sentences = formatLineupSentences(slotChanges.filter(change => change.type !== 'moved'));
    const body = [...sentences, 'The start time changed.'].join(' ');
    return buildDescription('time_changed', body, current.startAt, previous.startAt);
  }
  if (slotChanges.length > 0) {
    return describeSlotChanges(slotChanges);
  }
  if (hasOwnTimes && previous.endAt !== current.endAt) {
    return buildDescription('time_changed', 'The end time changed.', current.startAt);
  }
  if (previous.status !== current.status) {
    const body =
      current.status === 'changed' ? 'This show’s details changed.' : 'This show is going ahead.';
    return buildDescription('status_changed', body, current.startAt);
  }
  return null;
}

/** Returns the most important difference in `change`, or null if none warrants a notification. */
export function describeShowChange(change: ShowChange): ChangeDescription | null {
  const { previous, current } = change;
  if (current.status === 'cancelled') {
    return previous && previous.status !== 'cancelled'
      ? buildDescription('cancelled', 'This show is cancelled.', previous.startAt)
      : null;
  }
  if (!previous) {
    return describeNewShow(change.venueName, change.slotChanges, current.startAt);
  }
  if (previous.status === 'cancelled') {
    const body = 'This show is back on.';
    return buildDescription('status_changed', body, current.startAt, previous.startAt);
  }
  return describeScheduleChange(previous, change);
}
