import type { TimetableImportResult } from '../../../domain/editor/types';
import { formatZonedTimeRange } from '../../../formatters/editor';
import { formatCount, joinDetails } from '../../../formatters/text';
import type { ApiSchemas } from '../../../services/api/types';

export interface PreviewEntry {
  kind: 'error' | 'removed' | 'changed' | 'added';
  title: string;
  detail: string;
  /** The schedule that a changed set had. */
  previousDetail?: string;
  note?: string;
}

export type PreviewRow = PreviewEntry | { kind: 'heading'; title: string; entryCount: number };

function buildSection(title: string, entries: PreviewEntry[]): PreviewRow[] {
  return entries.length > 0
    ? [{ kind: 'heading', title, entryCount: entries.length }, ...entries]
    : [];
}

function formatNote({ isEndInferred = false, pickCount = 0 }): string {
  return joinDetails(
    isEndInferred && 'No end given, so this one is assumed',
    pickCount > 0 && `Picked by ${formatCount(pickCount, 'member')}`,
  );
}

/** Lists what `result` would do, with what needs the editor's attention first. */
export function buildPreviewRows(
  result: TimetableImportResult,
  timetableText: string,
): PreviewRow[] {
  const lines = timetableText.split(/\r\n|\r|\n/);
  const formatSchedule = (schedule: ApiSchemas['TimetableSetSchedule']): string =>
    joinDetails(formatZonedTimeRange(schedule, result.timeZone), schedule.stage);

  function buildSetEntries(
    kind: PreviewEntry['kind'],
    sets: ApiSchemas['TimetableAddedSet' | 'TimetableChangedSet' | 'TimetableRemovedSet'][],
  ): PreviewEntry[] {
    return sets.map(set => ({
      kind,
      title: set.artistName,
      detail: formatSchedule(set),
      previousDetail: 'previous' in set ? formatSchedule(set.previous) : undefined,
      note: formatNote(set),
    }));
  }

  return [
    ...buildSection(
      'Rows with errors',
      result.rowErrors.map(({ lineNumber, message }) => ({
        kind: 'error',
        title: `Line ${lineNumber}: ${message}`,
        detail: lines[lineNumber - 1] ?? '',
      })),
    ),
    ...buildSection('Removed', buildSetEntries('removed', result.removedSets)),
    ...buildSection('Changed', buildSetEntries('changed', result.changedSets)),
    ...buildSection('Added', buildSetEntries('added', result.addedSets)),
  ];
}
