import type { ReactElement } from 'react';
import { Artwork } from '../../components/artwork/Artwork';
import type { TicketShow } from '../../domain/tickets';

export function ShowArtwork({ show, width }: { show: TicketShow; width: number }): ReactElement {
  const { title, artworkUrl } = show.performance;
  return <Artwork id={show.performanceId} name={title} imageUrl={artworkUrl} width={width} />;
}
