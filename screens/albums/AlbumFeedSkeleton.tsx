import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import {
  RowsSkeleton,
  Skeleton,
  SkeletonBlock,
  SkeletonLines,
} from '../../components/states/skeletons';
import { Fill, Row } from '../../theme/primitives';
import { useAlbumLayout } from './useAlbumLayout';

export function AlbumFeedSkeleton(): ReactElement {
  const { isGrid } = useAlbumLayout();
  if (!isGrid) {
    return <RowsSkeleton />;
  }
  return (
    <Skeleton>
      <SkeletonBlock width={120} height={24} />
      {range(2).map(rowIndex => (
        <Row key={rowIndex} $gap={12}>
          {range(2).map(columnIndex => (
            <Fill key={columnIndex} $gap={12}>
              <SkeletonBlock aspectRatio={1} />
              <SkeletonLines />
            </Fill>
          ))}
        </Row>
      ))}
    </Skeleton>
  );
}
