import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Loadable } from '../../hooks/useEntities';
import { Screen } from '../../theme/primitives';
import { StackHeader } from '../layout/headers';
import { LoadErrorState, NotFoundState } from './errorStates';
import { DetailSkeleton } from './skeletons';

type UnloadedScreenProps = Exclude<Loadable<unknown>, { status: 'ready' }> & {
  /** Such as "this album". */
  subject: string;
  /** Of the header. */
  title?: string;
  skeleton?: ReactNode;
};

/** A detail screen whose entity is loading, missing or unreachable. */
export function UnloadedScreen({
  status,
  retry,
  subject,
  title,
  skeleton = <DetailSkeleton />,
}: UnloadedScreenProps): ReactElement {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScrollView>
        {status === 'loading' && skeleton}
        {status === 'notFound' && <NotFoundState subject={subject} />}
        {status === 'error' && <LoadErrorState subject={subject} onRetry={retry} />}
      </ScrollView>
    </Screen>
  );
}
