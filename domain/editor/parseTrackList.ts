import { compact } from 'es-toolkit';
import { parseDuration } from './parseNumbers';

export interface ParsedTrack {
  title: string;
  /** Such as `3:42`, or '' if the line has none. */
  duration: string;
}

const HEADER_LINE = /^((#|no\.?|track)\s+)?(title|song|name)\s.*(length|duration|time)$/i;
const TOTAL_LINE = /^total (length|time|duration)\b/i;
const SECTION_LINE = /^(side|dis[ck]|cd) (\d{1,2}|[a-h]|one|two|three|four):?$/i;
const IGNORED_LINES = [HEADER_LINE, TOTAL_LINE, SECTION_LINE];
const INVISIBLE_CHARACTERS = /[\u200b\u200e\u200f]/g;
const POSITION_CELL = /^(\d{1,3}|[A-H]\d{1,2})[.)]?$/;
const PUNCTUATED_POSITION = /^(\d{1,3}|[A-H]\d{1,2})(\s*[.):\-–—]\s+|[.)](?=\D))/;
const BARE_POSITION = /^[A-H]?(\d{1,3})[\s-]+/;
const TRAILING_DURATION = /(?:\s[-–—|·])?(?:\s[([]?|[([])([\d:]{4,8})[)\]]?$/;
/** Bandcamp's link to a track's video. */
const VIDEO_SUFFIX = /(:\d\d) video\b/;

function isDuration(text: string): boolean {
  return parseDuration(text) !== null;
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

function splitCells(line: string): string[] {
  return compact(line.split('\t').map(cell => cell.trim()));
}

function parseCells(line: string): ParsedTrack {
  const cells = splitCells(line);
  const [firstCell = '', secondCell = '', ...laterCells] = cells;
  // A number directly before the only duration is a title, such as "22".
  const isFirstCellTitle = isDuration(secondCell) && !laterCells.some(isDuration);
  const hasPosition = POSITION_CELL.test(firstCell) && !isFirstCellTitle;
  const [titleCell = '', ...otherCells] = hasPosition ? cells.slice(1) : cells;
  const title = hasPosition ? titleCell : titleCell.replace(PUNCTUATED_POSITION, '');
  const duration = otherCells.find(isDuration);
  return duration ? { title, duration } : splitDuration(title);
}

/** Returns the number that fills the first cell of `line`, or null. */
function parsePosition(line = ''): number | null {
  return /^\d{1,3}[.)]? ?(\t|$)/.test(line) ? parseInt(line, 10) : null;
}

/** A single number or duration among other lines is a title, such as "22" or "4:44". */
function hasMultilineTracks(lines: string[]): boolean {
  const positions = compact(lines.map(line => parsePosition(line)));
  const isNumbered =
    parsePosition(lines[0]) === 1 ||
    lines.some(line => /^\d{1,3}\.$/.test(line)) ||
    positions.some((position, index) => positions[index + 1] === position + 1);
  const isTitleAndDuration = lines.length === 2 && isDuration(lines[1] ?? '');
  return isNumbered || isTitleAndDuration || lines.filter(isDuration).length > 1;
}

/**
 * Joins the lines of each track into tab-separated cells. A track ends with its duration or before
 * the next position. Lines between tracks, such as "buy track", are dropped.
 */
function joinTrackLines(lines: string[]): string[] {
  const groups: string[][] = [];
  let hasTitle = false;
  let hasEnded = true;
  for (const line of lines) {
    const { title, duration } = parseCells(line);
    if (hasEnded || (hasTitle && parsePosition(line) !== null)) {
      groups.push([line]);
      hasEnded = duration !== '';
      hasTitle = title !== '';
    } else {
      groups.at(-1)?.push(line);
      hasEnded = duration !== '' || (hasTitle && isDuration(line));
      hasTitle = true;
    }
  }
  return groups
    .map(group => group.join('\t'))
    .filter(line => parsePosition(line) !== null || parseCells(line).duration !== '');
}

/** Wikipedia quotes each title, and can follow it with a note or a footnote mark such as `[a]`. */
function removeQuotes(title: string): string {
  return /^["“]/.test(title)
    ? title.replace(/["“]([^"“”]+)["”]/g, '$1').replace(/\[([a-z]|(note )?\d{1,3})\]/g, '')
    : title;
}

/** Reads a track list as people copy it: numbered or not, with lengths or not, or as table cells. */
export function parseTrackList(text: string): ParsedTrack[] {
  const lines = text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[^\S\t\r\n]+/g, ' ')
    .split(/[\r\n]/)
    .map(line => line.replace(VIDEO_SUFFIX, '$1').trim())
    .filter(line => line !== '' && !IGNORED_LINES.some(pattern => pattern.test(line)));
  const trackLines = hasMultilineTracks(lines) ? joinTrackLines(lines) : lines;
  return trackLines
    .map((line, index) =>
      line.includes('\t')
        ? parseCells(line)
        : splitDuration(removePosition(line, index, trackLines)),
    )
    .map(track => ({ ...track, title: removeQuotes(track.title) }));
}
