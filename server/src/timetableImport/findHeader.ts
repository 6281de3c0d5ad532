import { mapValues, maxBy } from 'es-toolkit';
import { createTextError, quoteValue } from './errors.ts';
import { splitRecords, type TextRecord } from './splitRecords.ts';

/** The header is among this many first records. */
export const MAX_HEADER_POSITION = 200;

/** Only this many first characters are parsed with every delimiter. */
const MAX_HEADER_OFFSET = 100_000;

const DELIMITERS = ['\t', ',', ';'];

/** Normalized header names, in order of preference. */
const COLUMN_NAMES = {
  artist: ['artist', 'artists', 'artistname', 'act', 'actname', 'band', 'name', 'title'],
  stage: ['stage', 'stagename', 'location', 'venue'],
  day: ['day'],
  date: ['date'],
  start: ['start', 'starts', 'starttime', 'time', 'times', 'settime', 'timerange', 'from'],
  end: ['end', 'ends', 'endtime', 'finish', 'finishtime', 'until', 'to'],
};

const REQUIRED_COLUMNS = [
  { column: 'artist', advice: 'Name one Artist, Act, Name or Title.' },
  { column: 'stage', advice: 'Name one Stage or Location.' },
  { column: 'start', advice: 'Name one Start or Time.' },
] as const;

export type Column = keyof typeof COLUMN_NAMES;

export interface Header extends TextRecord {
  delimiter: string;
  columnIndexes: Record<Column, number | undefined>;
}

/** Keeps letters and digits outside parentheses: `// Start time (BST)` becomes `starttime`. */
function normalizeHeaderName(cell: string): string {
  return cell.toLowerCase().replaceAll(/\([^()]*\)|[^\p{L}\p{N}]/gu, '');
}

function readHeader(record: TextRecord, delimiter: string): Header {
  const cellNames = record.cells.map(normalizeHeaderName);
  const columnIndexes = mapValues(COLUMN_NAMES, names =>
    names.map(name => cellNames.indexOf(name)).find(index => index >= 0),
  );
  return { ...record, delimiter, columnIndexes };
}

function countColumns(header: Header): number {
  return Object.values(header.columnIndexes).filter(index => index !== undefined).length;
}

function findMissingColumn(header: Header): (typeof REQUIRED_COLUMNS)[number] | undefined {
  return REQUIRED_COLUMNS.find(({ column }) => header.columnIndexes[column] === undefined);
}

function assertUniqueColumns({ cells, columnIndexes, lineNumber }: Header): void {
  const cellNames = cells.map(normalizeHeaderName);
  const usedIndexes = Object.values(columnIndexes);
  const repeatedCell = cells.find(
    (cell, index) =>
      usedIndexes.includes(index) && cellNames.includes(normalizeHeaderName(cell), index + 1),
  );
  if (repeatedCell) {
    throw createTextError(
      `The header on line ${lineNumber} has more than one ${quoteValue(repeatedCell)} column. Keep one.`,
    );
  }
}

/** Returns `record` as a header if it names every required column. */
export function parseHeader(record: TextRecord, delimiter: string): Header | undefined {
  const header = readHeader(record, delimiter);
  if (findMissingColumn(header)) {
    return undefined;
  }
  assertUniqueColumns(header);
  return header;
}

/** Returns the first header in `text`, which also settles the delimiter; throws 422 without one. */
export function findHeader(text: string): Header {
  const leadingText = text.slice(0, MAX_HEADER_OFFSET);
  const candidates = DELIMITERS.flatMap(delimiter =>
    splitRecords(leadingText, delimiter, MAX_HEADER_POSITION).map(record =>
      readHeader(record, delimiter),
    ),
  ).sort((first, second) => first.lineNumber - second.lineNumber);
  const header = candidates.find(candidate => parseHeader(candidate, candidate.delimiter));
  if (header) {
    return header;
  }

  const partialHeader = maxBy(candidates, countColumns);
  const missing = partialHeader && findMissingColumn(partialHeader);
  if (missing && countColumns(partialHeader) >= 2) {
    throw createTextError(
      `The header on line ${partialHeader.lineNumber} has no ${missing.column} column. ${missing.advice}`,
    );
  }
  throw createTextError(
    'We can’t find a header row. Start with Artist, Stage, Day, Start and End, separated by commas, semicolons or tabs.',
  );
}
