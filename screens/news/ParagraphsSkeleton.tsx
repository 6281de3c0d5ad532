import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonLines } from '../../components/states/skeletons';
import { Column } from '../../theme/primitives';

export function ParagraphsSkeleton({ paragraphCount }: { paragraphCount: number }): ReactElement {
  return (
    <Skeleton>
      <Column $gap={32}>
        {range(paragraphCount).map(index => (
          <SkeletonLines key={index} />
        ))}
      </Column>
    </Skeleton>
  );
}
