import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import type { Performance } from '../../services/api/types';
import {
  selectPerformanceArtworkUrl,
  selectVenuesById,
} from '../../store/catalog/catalogSelectors';
import type { ArtworkSubject } from '../artwork/Artwork';

interface PerformanceSummary {
  artworkSubject: ArtworkSubject;
  venueName: string | undefined;
  openPerformance: () => void;
}

/** What a show's card and its row both show. */
export function usePerformanceSummary(performance: Performance): PerformanceSummary {
  const navigation = useAppNavigation();
  const imageUrl = useAppSelector(state => selectPerformanceArtworkUrl(state, performance));
  const venueName = useAppSelector(state => selectVenuesById(state)[performance.venueId]?.name);
  return {
    artworkSubject: { id: performance.id, name: performance.title, imageUrl },
    venueName,
    openPerformance: () => navigation.navigate('Performance', { performanceId: performance.id }),
  };
}
