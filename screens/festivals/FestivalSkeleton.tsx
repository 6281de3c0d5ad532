import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock } from '../../components/states/skeletons';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Fill, Row } from '../../theme/primitives';
import { useHeroSize } from './FestivalHero';

export function FestivalSkeleton(): ReactElement {
  const { collapsibleHeight } = useHeroSize();
  return (
    <Skeleton>
      <SkeletonBlock height={collapsibleHeight - 16} />
      <Row $gap={8}>
        {range(3).map(index => (
          <SkeletonBlock key={index} width={64} height={36} />
        ))}
      </Row>
      <Row $gap={24}>
        {range(3).map(index => (
          <SkeletonBlock key={index} width={80} height={32} />
        ))}
      </Row>
      {range(6).map(index => (
        <Row key={index} $gap={12}>
          <SkeletonBlock width={48} height={40} />
          <Fill $gap={8}>
            <SkeletonBlock width="70%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </Fill>
          <SkeletonBlock width={MIN_TARGET_SIZE} height={MIN_TARGET_SIZE} />
        </Row>
      ))}
    </Skeleton>
  );
}
