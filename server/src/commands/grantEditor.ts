import { grantEditor } from '../accounts/grantEditor.ts';
import { runDatabaseCommand } from './runDatabaseCommand.ts';

await runDatabaseCommand(database => grantEditor(database, process.argv[2]));
