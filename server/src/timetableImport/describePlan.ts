import { pick } from 'es-toolkit';
import type { ImportPlan } from './planImport.ts';
import type { TimetableImportResult } from './schemas.ts';

const SCHEDULE_FIELDS = ['stage', 'festivalDate', 'startAt', 'endAt'] as const;
const SET_FIELDS = ['artistName', ...SCHEDULE_FIELDS, 'lineNumber', 'isEndInferred'] as const;

/** Returns the counts and lists of `plan` that the editor's preview shows. */
export function describePlan(
  plan: ImportPlan,
): Omit<TimetableImportResult, 'isApplied' | 'newArtistNames' | 'timeZone'> {
  return {
    addedCount: plan.addedSets.length,
    changedCount: plan.changes.length,
    removedCount: plan.removedSlots.length,
    unchangedCount: plan.unchangedCount,
    retainedCount: plan.retainedCount,
    rowErrors: plan.invalidRows.map(row => pick(row, ['lineNumber', 'message'])),
    addedSets: plan.addedSets.map(set => pick(set, SET_FIELDS)),
    changedSets: plan.changes.map(({ slot, set }) => ({
      ...pick(set, SET_FIELDS),
      previous: pick(slot, SCHEDULE_FIELDS),
      pickCount: slot.pickCount,
    })),
    removedSets: plan.removedSlots.map(slot =>
      pick(slot, ['artistName', ...SCHEDULE_FIELDS, 'pickCount']),
    ),
    newStageNames: plan.newStageNames,
  };
}
