import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import {
  Skeleton,
  SkeletonBlock,
  SkeletonLines,
  RowsSkeleton,
} from '../../components/states/skeletons';
import { Column, Row } from '../../theme/primitives';
import { TODAY_CARD } from './TodaySection';

export function HomeSkeleton(): ReactElement {
  return (
    <Column $gap={8}>
      <Skeleton>
        <SkeletonBlock width={180} height={24} />
        <Row $gap={12}>
          {range(2).map(index => (
            <CardShape key={index} $gap={12}>
              <SkeletonBlock aspectRatio={TODAY_CARD.aspectRatio} />
              <SkeletonLines />
            </CardShape>
          ))}
        </Row>
        <SkeletonBlock width={120} height={24} />
      </Skeleton>
      <RowsSkeleton rowCount={3} />
    </Column>
  );
}

const CardShape = styled(Column)`
  width: 78%;
  margin-bottom: 16px;
`;
