import Papa from 'papaparse';

export interface TextRecord {
  /** The line on which the record starts. A quoted cell can span several. */
  lineNumber: number;
  cells: string[];
}

const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;

/**
 * Spreadsheets copy a cell such as `"Heroes" Tribute` without escaping it, and Papa Parse would
 * read the following rows into that cell. This quotes every cell that has such a stray quote.
 */
function escapeStrayQuotes(text: string, delimiter: string): string {
  const quotedCell = String.raw` *("[^"\t]*(?:""[^"\t]*)*") *(?=[${delimiter}\n]|$)`;
  const plainCell = String.raw`[^${delimiter}\n]+`;
  return text.replaceAll(
    new RegExp(`${quotedCell}|${plainCell}`, 'g'),
    (cell, quotedText: string | undefined) =>
      quotedText ?? (cell.startsWith('"') ? `"${cell.replaceAll('"', '""')}"` : cell),
  );
}

/** Returns the first `maxCount` records that are not blank, with white space collapsed. */
export function splitRecords(text: string, delimiter: string, maxCount: number): TextRecord[] {
  const plainText = text.replaceAll(INVISIBLE_CHARACTERS, '').replaceAll(/\r\n?/g, '\n');
  const records: TextRecord[] = [];
  let lineNumber = 1;
  Papa.parse<string[]>(escapeStrayQuotes(plainText.trimEnd(), delimiter), {
    delimiter,
    newline: '\n',
    step({ data: cells }, parser) {
      const content = cells.join('');
      if (content.trim() !== '') {
        records.push({ lineNumber, cells: cells.map(cell => cell.replaceAll(/\s+/g, ' ').trim()) });
      }
      if (records.length === maxCount) {
        parser.abort();
      }
      lineNumber += content.split('\n').length;
    },
  });
  return records;
}
