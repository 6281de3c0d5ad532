import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import styled from 'styled-components/native';
import { RADIUS } from '../../theme/metrics';
import { Column, Fill, Inset, Row } from '../../theme/primitives';

/** The container of a skeleton. It tells screen readers that content is loading. */
export const Skeleton = styled(Inset).attrs({
  accessible: true,
  role: 'progressbar',
  'aria-label': 'Loading',
})`
  gap: 16px;
  padding-top: 8px;
  overflow: hidden;
`;

const Block = styled.View`
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme }) => theme.colors.surface};
`;

export function SkeletonBlock(size: {
  width?: DimensionValue;
  height?: number;
  aspectRatio?: number;
}): ReactElement {
  return <Block style={size} />;
}

export function SkeletonLines(): ReactElement {
  return (
    <Column $gap={8}>
      <SkeletonBlock width="35%" height={12} />
      <SkeletonBlock width="80%" height={12} />
      <SkeletonBlock width="55%" height={12} />
    </Column>
  );
}

/** In the shape of `MediaRow`s. */
export function RowsSkeleton({ rowCount = 6 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {range(rowCount).map(index => (
        <Row key={index} $gap={12}>
          <SkeletonBlock width={68} height={68} />
          <Fill>
            <SkeletonLines />
          </Fill>
        </Row>
      ))}
    </Skeleton>
  );
}

export function DetailSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={220} />
      <SkeletonBlock width="65%" height={32} />
      <SkeletonLines />
      <SkeletonBlock height={48} />
      <SkeletonLines />
    </Skeleton>
  );
}
