// Snapshot.swift and Snapshot.kt read this format. Change all three together.

/** Widgets treat a snapshot of any other version as outdated. */
export const SNAPSHOT_VERSION = 1;

type WidgetKind = 'today' | 'week' | 'tickets' | 'timetable' | 'festivals';

export interface WidgetRow {
  /** When the event is: `19:30`, `Sat`, `Tonight` or `7 days`. */
  label: string;
  title: string;
  detail: string;
  url: string;
  /** Selects the stage color of `detail`. Never negative. */
  stageIndex?: number;
  tileMonth?: string;
  tileDay?: string;
}

export interface WidgetContent {
  heading: string;
  url: string;
  rows: WidgetRow[];
  /** Present exactly when `rows` is empty. */
  message?: string;
}

/**
 * A widget draws the first entry whose `endMs` is in the future. It asks for a refresh if there is
 * none, or if the device's UTC offset at `endMs` is no longer `utcOffsetMinutes`.
 */
export interface WidgetEntry {
  endMs: number;
  utcOffsetMinutes: number;
  content: WidgetContent;
}

export interface WidgetSnapshot {
  version: typeof SNAPSHOT_VERSION;
  entriesByKind: Record<WidgetKind, WidgetEntry[]>;
}
