import { addMinutes, min } from 'date-fns';
import { uniq } from 'es-toolkit';
import { quoteValue, RowError } from './errors.ts';
import { groupByFields } from './groupByFields.ts';
import type { TableRow } from './readTable.ts';
import { resolveSetTimes, type SetTimes, type ZonedFestivalDates } from './resolveSetTimes.ts';
import type { SetSchedule } from './schemas.ts';

const MAX_INFERRED_MINUTES = 60;

/** Returns the normalized form under which two spellings of a name are the same. */
export type NameNormalizer = (name: string) => string;

/** What a row of the text and a stored slot have in common. A key is a normalized name. */
export interface TimetableSet extends SetSchedule {
  artistName: string;
  artistKey: string;
  stageKey: string;
}

export interface ImportedSet extends TimetableSet {
  lineNumber: number;
  isEndInferred: boolean;
}

export interface InvalidRow extends TableRow {
  message: string;
  isDuplicate: boolean;
}

type ParsedRow = Omit<ImportedSet, 'endAt' | 'isEndInferred'> & SetTimes;

function parseRow(
  { lineNumber, cells, alignmentError }: TableRow,
  festival: ZonedFestivalDates,
  normalizeName: NameNormalizer,
): ParsedRow {
  if (alignmentError) {
    throw new RowError(alignmentError);
  }
  if (cells.artist === '') {
    throw new RowError('This row has no artist.');
  }
  if (cells.stage === '' || cells.start === '') {
    const missingCell = cells.stage === '' ? 'stage' : 'start time';
    throw new RowError(`${quoteValue(cells.artist)} has no ${missingCell}.`);
  }
  return {
    lineNumber,
    artistName: cells.artist,
    artistKey: normalizeName(cells.artist),
    stage: cells.stage,
    stageKey: normalizeName(cells.stage),
    ...resolveSetTimes(cells, festival),
  };
}

function inferEnds(stageRows: ParsedRow[]): ImportedSet[] {
  const starts = uniq(stageRows.map(row => row.startAt)).sort();
  const nextStarts = new Map(starts.map((startAt, index) => [startAt, starts[index + 1]]));
  return stageRows.map(row => {
    const latestEnd = addMinutes(row.startAt, MAX_INFERRED_MINUTES);
    const inferredEnd = min([latestEnd, nextStarts.get(row.startAt) ?? latestEnd]);
    return { ...row, endAt: row.endAt ?? inferredEnd.toISOString(), isEndInferred: !row.endAt };
  });
}

/** Turns each of `rows` into a set or an invalid row. Both lists are in line order. */
export function buildSets(
  rows: TableRow[],
  festival: ZonedFestivalDates,
  normalizeName: NameNormalizer,
): { sets: ImportedSet[]; invalidRows: InvalidRow[] } {
  const parsedRows = new Map<string, ParsedRow>();
  const invalidRows: InvalidRow[] = [];
  for (const row of rows) {
    try {
      const parsedRow = parseRow(row, festival, normalizeName);
      const key = [parsedRow.artistKey, parsedRow.stageKey, parsedRow.startAt].join('\n');
      const original = parsedRows.get(key);
      if (original) {
        const message = `${quoteValue(row.cells.artist)} is a duplicate of line ${original.lineNumber}, with the same stage and start.`;
        invalidRows.push({ ...row, message, isDuplicate: true });
      } else {
        parsedRows.set(key, parsedRow);
      }
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      invalidRows.push({ ...row, message: error.message, isDuplicate: false });
    }
  }
  const sets = groupByFields([...parsedRows.values()], ['stageKey'])
    .flatMap(inferEnds)
    .sort((first, second) => first.lineNumber - second.lineNumber);
  return { sets, invalidRows };
}
