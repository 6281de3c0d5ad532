import type { TimetableImportResult } from '../../../domain/editor/types';
import type { ApiSchemas } from '../../../services/api/types';

export type ErrorEntry = ApiSchemas['TimetableRowError'] & { kind: 'error'; lineText: string };

export interface SetEntry {
  kind: 'removed' | 'changed' | 'added';
  set: ApiSchemas['TimetableRemovedSet' | 'TimetableChangedSet' | 'TimetableAddedSet'];
}

export type PreviewRow =
  ErrorEntry | SetEntry | { kind: 'heading'; title: string; entryCount: number };

function buildSection(title: string, entries: PreviewRow[]): PreviewRow[] {
  return entries.length > 0
    ? [{ kind: 'heading', title, entryCount: entries.length }, ...entries]
    : [];
}

function buildSetSection(
  kind: SetEntry['kind'],
  title: string,
  sets: SetEntry['set'][],
): PreviewRow[] {
  return buildSection(
    title,
    sets.map(set => ({ kind, set })),
  );
}

/** Lists what `result` would do, with what needs the editor's attention first. */
export function buildPreviewRows(
  result: TimetableImportResult,
  timetableText: string,
): PreviewRow[] {
  const lines = timetableText.split(/\r\n|\r|\n/);
  const errorEntries = result.rowErrors.map((error): ErrorEntry => ({
    ...error,
    kind: 'error',
    lineText: lines[error.lineNumber - 1] ?? '',
  }));
  return [
    ...buildSection('Rows with errors', errorEntries),
    ...buildSetSection('removed', 'Removed', result.removedSets),
    ...buildSetSection('changed', 'Changed', result.changedSets),
    ...buildSetSection('added', 'Added', result.addedSets),
  ];
}
