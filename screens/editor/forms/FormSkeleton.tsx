import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../../components/states/skeletons';
import { Column } from '../../../theme/primitives';

export function FormSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(6).map(index => (
        <Column key={index} $gap={8}>
          <SkeletonBlock width="25%" height={12} />
          <SkeletonBlock height={48} />
        </Column>
      ))}
    </Skeleton>
  );
}
