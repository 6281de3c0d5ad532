import type { ReactElement } from 'react';
import { StackHeader } from '../../../components/layout/headers';

export function TimetableImportScreen(): ReactElement {
  return <StackHeader title="TimetableImport" />;
}
