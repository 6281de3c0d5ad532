import type { Performance } from '../services/api/types';

export const PERFORMANCE_TYPE_LABELS: Record<Performance['type'], string> = {
  gig: 'Gig',
  tour: 'Tour',
  festival: 'Festival',
  special: 'Special',
};
