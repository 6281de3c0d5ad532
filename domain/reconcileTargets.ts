import { compact, difference, keyBy } from 'es-toolkit';
import { createTrackedTarget, type ChangeScope, type TrackedTarget } from './reminders';
import { findTarget, type ScheduleTarget, type TargetCatalog } from './scheduleTargets';

export interface TargetChange {
  kind: 'moved' | 'cancelled' | 'uncancelled' | 'unlisted' | 'relisted';
  scope: ChangeScope;
  previousTarget: TrackedTarget;
  target: TrackedTarget;
}

interface Reconciliation {
  targetsById: Record<string, TrackedTarget>;
  changes: TargetChange[];
}

function getMissingScope(target: ScheduleTarget, catalog: TargetCatalog): ChangeScope {
  if (!target.festival || target.performanceId in catalog.performancesById) {
    return 'target';
  }
  return target.festival.id in catalog.festivalsById ? 'festivalDay' : 'festival';
}

/** Returns the state of `target` in `catalog`, or null if it no longer needs tracking. */
function updateTarget(
  target: TrackedTarget,
  isPicked: boolean,
  catalog: TargetCatalog,
  now: string,
): TrackedTarget | null {
  const listedTarget = findTarget(target.id, catalog);
  const isUnpickedSlot = target.lineupSlotId !== null && !isPicked;
  // The server omits the picks of unlisted slots, and a slot can return one sync before its pick.
  if (!listedTarget || (isUnpickedSlot && target.suspendedScope)) {
    const suspendedScope = target.suspendedScope ?? getMissingScope(target, catalog);
    return now < target.endAt ? { ...target, suspendedScope } : null;
  }

  const leadMin = listedTarget.isCancelled ? null : target.leadMin;
  return isUnpickedSlot ? null : { ...target, ...listedTarget, leadMin, suspendedScope: null };
}

function hasMoved(previousTarget: ScheduleTarget, target: ScheduleTarget): boolean {
  return (
    target.startAt !== previousTarget.startAt ||
    target.stage !== previousTarget.stage ||
    (target.lineupSlotId !== null && target.endAt !== previousTarget.endAt)
  );
}

function findChanges(previousTarget: TrackedTarget, target: TrackedTarget): TargetChange[] {
  function createChange(kind: TargetChange['kind'], scope: ChangeScope): TargetChange {
    return { kind, scope, previousTarget, target };
  }

  const statusScope = target.festival ? 'festivalDay' : 'target';
  if (target.isCancelled) {
    return previousTarget.isCancelled ? [] : [createChange('cancelled', statusScope)];
  }
  if (target.suspendedScope) {
    return previousTarget.suspendedScope ? [] : [createChange('unlisted', target.suspendedScope)];
  }
  return compact([
    previousTarget.suspendedScope && createChange('relisted', previousTarget.suspendedScope),
    previousTarget.isCancelled && createChange('uncancelled', statusScope),
    hasMoved(previousTarget, target) && createChange('moved', 'target'),
  ]);
}

/**
 * Brings `previousTargetsById` up to date with the `catalog` and `pickedSlotIds` of a completed
 * sync. A target that has ended yields no change, so eviction from the catalog is silent.
 */
export function reconcileTargets(
  previousTargetsById: Record<string, TrackedTarget>,
  pickedSlotIds: string[],
  catalog: TargetCatalog,
  now: string,
): Reconciliation {
  const untrackedSlotIds = difference(pickedSlotIds, Object.keys(previousTargetsById));
  const targets = compact(untrackedSlotIds.map(id => findTarget(id, catalog))).map(
    createTrackedTarget,
  );
  const changes: TargetChange[] = [];

  for (const previousTarget of Object.values(previousTargetsById)) {
    const isPicked = pickedSlotIds.includes(previousTarget.id);
    const target = updateTarget(previousTarget, isPicked, catalog, now);
    if (target) {
      targets.push(target);
    }
    if (target && (now < target.endAt || now < previousTarget.endAt)) {
      changes.push(...findChanges(previousTarget, target));
    }
  }
  return { targetsById: keyBy(targets, target => target.id), changes };
}
