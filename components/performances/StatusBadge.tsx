import type { ReactElement } from 'react';
import type { Performance } from '../../services/api/types';
import { Badge } from '../controls/Badge';
import { PhaseBadge } from './PhaseBadge';

export function StatusBadge({ status }: Pick<Performance, 'status'>): ReactElement | null {
  switch (status) {
    case 'changed':
      return <Badge label="New time" tone="warning" />;
    case 'cancelled':
      return <PhaseBadge phase="cancelled" />;
    case 'scheduled':
      return null;
  }
}
