import { mapValues } from 'es-toolkit';
import { createTextSchema, MAX_NAME_LENGTH } from '../http/fieldSchemas.ts';
import { createTextError, quoteValue } from './errors.ts';
import {
  findHeader,
  MAX_HEADER_POSITION,
  parseHeader,
  type Column,
  type Header,
} from './findHeader.ts';
import { hasDayPrefix } from './parseTime.ts';
import { splitRecords, type TextRecord } from './splitRecords.ts';

const MAX_ROW_COUNT = 10_000;
const CLOCK_TIME = /\d[:.]\d\d|\d ?[ap]m/i;

const nameCellSchema = createTextSchema(MAX_NAME_LENGTH);

export interface TableRow {
  lineNumber: number;
  /** A missing cell is empty. */
  cells: Record<Column, string>;
  /** Set if the cells do not line up with the header, so that none of them can be trusted. */
  alignmentError?: string;
  /** An empty extra cell is either a trailing delimiter or a sign of misalignment. */
  hasExtraCells: boolean;
}

/** A code fence from a chat message counts as a comment; a row for the act `//Static//` does not. */
function isComment({ cells: [firstCell = '', ...otherCells] }: TextRecord): boolean {
  const prefixes = otherCells.some(Boolean) ? ['// '] : ['//', '```'];
  return prefixes.some(prefix => firstCell.startsWith(prefix));
}

function getAlignmentError({ cells }: TextRecord, header: Header): string | undefined {
  const [firstCell = ''] = cells;
  if (cells.length === 1 && CLOCK_TIME.test(firstCell)) {
    return `${quoteValue(firstCell)} isn’t split into columns. Separate it like the header.`;
  }
  const extraCell = cells.slice(header.cells.length).find(Boolean);
  return extraCell && header.delimiter !== '\t'
    ? `${quoteValue(extraCell)} is past the last column. Put quotes around a name that contains “${header.delimiter}”.`
    : undefined;
}

function readRow(record: TextRecord, header: Header): TableRow {
  const { lineNumber } = record;
  const cells = mapValues(header.columnIndexes, index =>
    index === undefined ? '' : (record.cells[index] ?? ''),
  );
  for (const name of [cells.artist, cells.stage]) {
    const issue = nameCellSchema.safeParse(name).error?.issues[0];
    if (issue) {
      throw createTextError(
        `Check the name ${quoteValue(name)} on line ${lineNumber}. ${issue.message}.`,
      );
    }
  }
  return {
    lineNumber,
    cells,
    alignmentError: getAlignmentError(record, header),
    hasExtraCells: record.cells.length > header.cells.length,
  };
}

/** A later header applies to the rows below it, as when several sheets are pasted together. */
function readRows(records: TextRecord[], firstHeader: Header): TableRow[] {
  const rows: TableRow[] = [];
  let header = firstHeader;
  for (const record of records) {
    const nextHeader = parseHeader(record, header.delimiter);
    if (nextHeader) {
      header = nextHeader;
    } else if (!isComment(record)) {
      rows.push(readRow(record, header));
    }
  }
  return rows;
}

/** Returns the rows below the header of `text`; throws 422 if the text as a whole is unusable. */
export function readTable(text: string): TableRow[] {
  const header = findHeader(text);
  const maxRecordCount = MAX_HEADER_POSITION + MAX_ROW_COUNT + 1;
  const records = splitRecords(text, header.delimiter, maxRecordCount).filter(
    record => record.lineNumber > header.lineNumber,
  );
  if (records.length > MAX_ROW_COUNT) {
    throw createTextError(
      `This timetable is too long. The limit is ${MAX_ROW_COUNT.toLocaleString('en')} rows.`,
    );
  }

  const rows = readRows(records, header);
  if (rows.length === 0) {
    throw createTextError(`There are no sets below the header on line ${header.lineNumber}.`);
  }
  const hasDayColumn = (header.columnIndexes.day ?? header.columnIndexes.date) !== undefined;
  if (!hasDayColumn && !rows.some(row => hasDayPrefix(row.cells.start))) {
    throw createTextError(
      `The header on line ${header.lineNumber} has no day column. Name one Day or Date, or put the date before each start time.`,
    );
  }
  return rows;
}
