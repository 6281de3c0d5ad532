import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function DeleteAccountScreen(): ReactElement {
  return <StackHeader title="DeleteAccount" />;
}
