import { subMinutes } from 'date-fns';
import { sortBy } from 'es-toolkit';
import type { LeadMin } from '../services/api/types';
import type { ScheduleTarget } from './scheduleTargets';

/** Ascending. */
export const LEAD_MINUTES: LeadMin[] = [5, 10, 15, 30];

/** What a catalog change applies to: one target, its festival day, or its whole festival. */
export type ChangeScope = 'target' | 'festivalDay' | 'festival';

/** A picked slot or a performance with a reminder, as of the last completed sync. */
export interface TrackedTarget extends ScheduleTarget {
  /** Null for a pick without a reminder. */
  leadMin: LeadMin | null;
  /** The last `fireAt` that the clock reached. Setting the clock back does not repeat it. */
  elapsedFireAt: string | null;
  /** What left the catalog, if anything. `leadMin` is kept, because it can be published again. */
  suspendedScope: ChangeScope | null;
}

export interface Reminder extends TrackedTarget {
  leadMin: LeadMin;
  fireAt: string;
}

export function createTrackedTarget(target: ScheduleTarget): TrackedTarget {
  return { ...target, leadMin: null, elapsedFireAt: null, suspendedScope: null };
}

export function getFireAt(target: ScheduleTarget, leadMin: LeadMin): string {
  return subMinutes(target.startAt, leadMin).toISOString();
}

export function getAvailableLeads(target: ScheduleTarget, now: string): LeadMin[] {
  return target.isCancelled ? [] : LEAD_MINUTES.filter(leadMin => getFireAt(target, leadMin) > now);
}

/** Returns `preferredLeadMin`, or the longest available lead if its time has passed, or null. */
export function chooseLead(
  target: ScheduleTarget,
  preferredLeadMin: LeadMin,
  now: string,
): LeadMin | null {
  const leads = getAvailableLeads(target, now).filter(leadMin => leadMin <= preferredLeadMin);
  return leads.at(-1) ?? null;
}

/** Returns the reminders of `targets` that are not suspended, elapsed ones included, by `fireAt`. */
export function listReminders(targets: TrackedTarget[]): Reminder[] {
  const reminders = targets.flatMap(target => {
    const { leadMin, suspendedScope } = target;
    return leadMin && !suspendedScope
      ? { ...target, leadMin, fireAt: getFireAt(target, leadMin) }
      : [];
  });
  return sortBy(reminders, ['fireAt', 'id']);
}

export function isReminderPending({ fireAt, elapsedFireAt }: Reminder, now: string): boolean {
  return fireAt > now && fireAt !== elapsedFireAt;
}

/** Whether `target` moved to so early a start that its reminder time is no longer ahead. */
export function isReminderMissed(
  previousTarget: TrackedTarget,
  target: TrackedTarget,
  now: string,
): boolean {
  return (
    target.leadMin !== null &&
    target.startAt < previousTarget.startAt &&
    getFireAt(target, target.leadMin) <= now
  );
}
