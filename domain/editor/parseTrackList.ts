import { compact } from 'es-toolkit';
import { parseDuration } from './parseNumbers';

export interface ParsedTrack {
  title: string;
  /** Such as `3:42`, or '' if the line has none. */
  duration: string;
}

const HEADER_LINE = /^((#|no\.?|track)\s+)?(title|song|name)\s.*(length|duration|time)$/i;
const TOTAL_LINE = /^total (length|time|duration)\b/i;
const POSITION_CELL = /^(\d{1,3}|[A-H]\d{1,2})[.)]?$/;
const PUNCTUATED_POSITION = /^(\d{1,3}|[A-H]\d{1,2})(\s*[.):\-–—]\s+|[.)](?=\D))/;
const BARE_POSITION = /^[A-H]?(\d{1,3})[\s-]+/;
const TRAILING_DURATION = /(?:\s[-–—|·])?(?:\s[([]?|[([])([\d:]{4,8})[)\]]?$/;

function isDuration(text: string): boolean {
  return parseDuration(text) !== null;
}

/** Streaming sites copy a track as several lines. Joins them into one line of tab-separated cells. */
function joinTrackLines(lines: string[]): string[] {
  const isPositionLine = (line: string, position: number): boolean =>
    POSITION_CELL.test(line) && parseInt(line, 10) === position;
  const hasPositionLines =
    isPositionLine(lines[0] ?? '', 1) && lines.some(line => isPositionLine(line, 2));
  const hasDurationLines =
    lines.length % 2 === 0 && lines.every((line, index) => isDuration(line) === (index % 2 === 1));

  const tracks: string[][] = [];
  for (const line of lines) {
    const isContinuation = hasPositionLines
      ? !isPositionLine(line, tracks.length + 1)
      : hasDurationLines && isDuration(line);
    if (isContinuation) {
      tracks.at(-1)?.push(line);
    } else {
      tracks.push([line]);
    }
  }
  return tracks.map(cells => cells.join('\t'));
}

/** A number without punctuation is a position only if it is zero-padded or part of a sequence. */
function removePosition(line: string, index: number, lines: string[]): string {
  if (PUNCTUATED_POSITION.test(line)) {
    return line.replace(PUNCTUATED_POSITION, '');
  }
  const getPosition = (lineIndex: number): number =>
    Number(BARE_POSITION.exec(lines[lineIndex] ?? '')?.[1]);
  const isInSequence =
    getPosition(index) === getPosition(index - 1) + 1 ||
    getPosition(index) === getPosition(index + 1) - 1;
  return isInSequence || /^0\d/.test(line) ? line.replace(BARE_POSITION, '') : line;
}

function splitDuration(text: string): ParsedTrack {
  const match = TRAILING_DURATION.exec(text);
  const duration = match?.[1] ?? '';
  return match && match.index > 0 && isDuration(duration)
    ? { title: text.slice(0, match.index).trim(), duration }
    : { title: text, duration: '' };
}

function parseCells(line: string): ParsedTrack {
  const cells = compact(line.split('\t').map(cell => cell.trim()));
  const [firstCell = '', secondCell = ''] = cells;
  const hasPosition =
    POSITION_CELL.test(firstCell) && (cells.length > 2 || !isDuration(secondCell));
  const [titleCell = '', ...otherCells] = hasPosition ? cells.slice(1) : cells;
  const duration = otherCells.find(isDuration);
  return duration ? { title: titleCell, duration } : splitDuration(titleCell);
}

/** Reads a track list as people copy it: numbered or not, with lengths or not, or as table cells. */
export function parseTrackList(text: string): ParsedTrack[] {
  const lines = text
    .split(/[\r\n]/)
    .map(line => line.replace(/[^\S\t]+/g, ' ').trim())
    .filter(line => line !== '' && !HEADER_LINE.test(line) && !TOTAL_LINE.test(line));
  return joinTrackLines(lines)
    .map((line, index, trackLines) =>
      line.includes('\t')
        ? parseCells(line)
        : splitDuration(removePosition(line, index, trackLines)),
    )
    .map(track => ({ ...track, title: track.title.replace(/^["“]([^"“”]+)["”]$/, '$1') }));
}
