import type { ReactElement } from 'react';
import { Artwork } from '../../../components/artwork/Artwork';
import type { EntityReference } from '../../../services/api/types';

export function SummaryArtwork({
  summary,
  width,
}: {
  summary: EntityReference;
  width: number;
}): ReactElement {
  return (
    <Artwork
      id={summary.id}
      name={summary.title}
      imageUrl={summary.imageUrl}
      width={width}
      shape={summary.entityType === 'artist' ? 'circle' : 'rounded'}
    />
  );
}
