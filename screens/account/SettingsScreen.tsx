import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function SettingsScreen(): ReactElement {
  return <StackHeader title="Settings" />;
}
