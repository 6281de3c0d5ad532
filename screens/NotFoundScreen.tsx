import type { ReactElement } from 'react';
import { StackHeader } from '../components/layout/headers';
import { NotFoundState } from '../components/states/errorStates';
import { Screen } from '../theme/primitives';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <StackHeader />
      <NotFoundState subject="that page" />
    </Screen>
  );
}
