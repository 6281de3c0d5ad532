import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { Skeleton, SkeletonBlock, SkeletonLines } from '../../components/states/skeletons';
import { Fill, Row } from '../../theme/primitives';
import { SETLIST_ARTWORK_SIZE } from './SetlistSummary';

const SONG_COUNT = 7;

export function SetlistSkeleton(): ReactElement {
  return (
    <Skeleton>
      <Row $gap={12}>
        <SkeletonBlock width={SETLIST_ARTWORK_SIZE} height={SETLIST_ARTWORK_SIZE} />
        <Fill>
          <SkeletonLines />
        </Fill>
      </Row>
      {range(SONG_COUNT).map(index => (
        <SkeletonBlock key={index} height={36} />
      ))}
    </Skeleton>
  );
}
