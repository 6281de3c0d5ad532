import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { HeroArtwork } from '../../components/artwork/HeroArtwork';
import { Badge } from '../../components/controls/Badge';
import { StatusBadge } from '../../components/performances/StatusBadge';
import { TimingBadge } from '../../components/performances/TimingBadge';
import { usePerformanceSummary } from '../../components/performances/usePerformanceSummary';
import { PERFORMANCE_TYPE_LABELS } from '../../formatters/performances';
import type { Performance } from '../../services/api/types';
import { AppText } from '../../theme/AppText';
import { getTitleVariant } from '../../theme/metrics';
import { Inset, WrappingRow } from '../../theme/primitives';

interface PerformanceHeroProps {
  performance: Performance;
  artworkHeight: number;
}

export function PerformanceHero({
  performance,
  artworkHeight,
}: PerformanceHeroProps): ReactElement {
  const { artworkSubject } = usePerformanceSummary(performance);
  const { title, type, status } = performance;
  return (
    <>
      <HeroArtwork {...artworkSubject} height={artworkHeight} />
      <Titles $gap={8}>
        <WrappingRow $gap={4}>
          <Badge label={PERFORMANCE_TYPE_LABELS[type]} />
          <TimingBadge performance={performance} />
          <StatusBadge status={status} />
        </WrappingRow>
        <AppText role="heading" variant={getTitleVariant(title)}>
          {title}
        </AppText>
      </Titles>
    </>
  );
}

const Titles = styled(Inset)`
  margin: -56px 0 8px;
`;
