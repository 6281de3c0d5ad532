import { rotateCatalogEpoch } from '../catalog/catalogVersion.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(async database => {
  await rotateCatalogEpoch(database);
  return 'Rotated the catalog epoch. Every app syncs from the start.';
});
