export interface WidgetWriter {
  /** Stores the snapshot where widgets read it, and reloads them. */
  writeSnapshot: (snapshotJson: string) => Promise<void>;
}
