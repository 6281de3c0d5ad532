import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/states/skeletons';
import { Fill, Row } from '../../theme/primitives';

export function TimetableSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock width="45%" height={20} />
      <Row $gap={8}>
        {range(3).map(index => (
          <SkeletonBlock key={index} width={64} height={36} />
        ))}
      </Row>
      {range(5).map(index => (
        <Row key={index} $gap={12}>
          <SkeletonBlock width={48} height={36} />
          <Fill>
            <SkeletonBlock height={68} />
          </Fill>
        </Row>
      ))}
    </Skeleton>
  );
}
