import { countResults, type SearchResults } from '../../domain/catalogSearch';
import type { ArtistSummary, Performance, Venue } from '../../services/api/types';

const COLLAPSED_ROW_COUNT = 3;

type EntityRow =
  | { kind: 'performance'; entity: Performance }
  | { kind: 'artist'; entity: ArtistSummary }
  | { kind: 'venue'; entity: Venue };

export interface HeadingRow {
  kind: 'heading';
  title: string;
  resultCount: number;
  /** `fixed` means that the group has nothing to hide. */
  expansion: 'fixed' | 'collapsed' | 'expanded';
}

export type ResultRow = HeadingRow | EntityRow;

/** Returns each non-empty group under its heading. Long groups are cut short unless they are alone. */
export function buildResultRows(results: SearchResults, expandedTitles: string[]): ResultRow[] {
  const rowsByTitle: Record<string, EntityRow[]> = {
    Performances: results.performances.map(entity => ({ kind: 'performance', entity })),
    Artists: results.artists.map(entity => ({ kind: 'artist', entity })),
    Venues: results.venues.map(entity => ({ kind: 'venue', entity })),
  };

  return Object.entries(rowsByTitle)
    .filter(([, rows]) => rows.length > 0)
    .flatMap(([title, rows]): ResultRow[] => {
      const heading = { kind: 'heading', title, resultCount: rows.length } as const;
      if (rows.length <= COLLAPSED_ROW_COUNT || rows.length === countResults(results)) {
        return [{ ...heading, expansion: 'fixed' }, ...rows];
      }
      return expandedTitles.includes(title)
        ? [{ ...heading, expansion: 'expanded' }, ...rows]
        : [{ ...heading, expansion: 'collapsed' }, ...rows.slice(0, COLLAPSED_ROW_COUNT)];
    });
}
