import { chunk, clamp, sumBy } from 'es-toolkit';

// Sizes are in points. One point is three pixels of the story image.

export const STORY_SIZE = { width: 360, height: 640 };
/** Instagram's own controls cover the top 250 and the bottom 340 pixels. */
export const STORY_INSETS = { top: 86, bottom: 114, side: 32 };
export const STORY_CONTENT_WIDTH = STORY_SIZE.width - 2 * STORY_INSETS.side;
export const STORY_LIST_HEIGHT = 304;

/** The average width of a Latin character and the line height, as shares of the font size. */
const CHARACTER_WIDTH_RATIO = 0.58;
export const TITLE_LINE_HEIGHT_RATIO = 1.12;
const MIN_SINGLE_LINE_FONT_SIZE = 30;
/** Chinese, Japanese and Korean characters and emoji start here, and are about twice as wide. */
const MIN_WIDE_CHARACTER = '\u2e80';

export interface TextBox {
  width: number;
  height: number;
  minFontSize: number;
  maxFontSize: number;
}

interface ListLimits {
  maxSingleColumnCount: number;
  maxItemCount: number;
}

export interface ListColumns<Item> {
  columns: Item[][];
  /** The length of the longest column. */
  rowCount: number;
  hiddenCount: number;
}

/** Returns the width of `text` at a font size of 1. */
function estimateTextWidth(text: string): number {
  const unitCount = sumBy(Array.from(text), character => (character < MIN_WIDE_CHARACTER ? 1 : 2));
  return unitCount * CHARACTER_WIDTH_RATIO;
}

/**
 * Returns the font size that puts `title` on one line, if that is large enough. Otherwise returns
 * the size at which it about fills `box` with no word broken across lines.
 */
export function fitFontSize(title: string, box: TextBox): number {
  const lineFontSize = box.width / estimateTextWidth(title);
  const areaFontSize = Math.sqrt((lineFontSize * box.height) / TITLE_LINE_HEIGHT_RATIO);
  const wordFontSize = box.width / Math.max(...title.split(/\s+/).map(estimateTextWidth));
  const fontSize =
    lineFontSize >= MIN_SINGLE_LINE_FONT_SIZE ? lineFontSize : Math.min(areaFontSize, wordFontSize);
  return clamp(Math.floor(fontSize), box.minFontSize, box.maxFontSize);
}

/** Splits `items` into one or two even columns, and counts those past `maxItemCount`. */
export function splitIntoColumns<Item>(items: Item[], limits: ListLimits): ListColumns<Item> {
  const shownItems = items.slice(0, limits.maxItemCount);
  const columnCount = shownItems.length > limits.maxSingleColumnCount ? 2 : 1;
  const rowCount = Math.max(1, Math.ceil(shownItems.length / columnCount));
  return {
    columns: chunk(shownItems, rowCount),
    rowCount,
    hiddenCount: items.length - shownItems.length,
  };
}
