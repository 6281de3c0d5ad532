import type { ReactElement } from 'react';
import { PHASE_LABELS } from '../../formatters/performances';
import { Badge } from '../controls/Badge';

const TONES_BY_PHASE = { running: 'accent', ended: 'neutral', cancelled: 'error' } as const;

/** Marks a show, set or festival that is no longer upcoming. */
export function PhaseBadge({ phase }: { phase: keyof typeof TONES_BY_PHASE }): ReactElement {
  return <Badge label={PHASE_LABELS[phase]} tone={TONES_BY_PHASE[phase]} />;
}
