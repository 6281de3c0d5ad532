import type { PerformanceChange } from '../catalog/performanceSnapshots.ts';
import type { CatalogWrite } from '../catalog/writeCatalog.ts';

export interface CatalogChanges {
  performanceChanges: PerformanceChange[];
  albumIds: string[];
  newsIds: string[];
}

export function notifyCatalogChanges(write: CatalogWrite, changes: CatalogChanges): Promise<void> {
  write.dependencies.logger.debug(
    { changeCount: changes.performanceChanges.length },
    'Performances changed',
  );
  return Promise.resolve();
}
