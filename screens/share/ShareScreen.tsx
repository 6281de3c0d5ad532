import type { ReactElement } from 'react';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { getHeadlinerId } from '../../domain/performances';
import {
  buildAlbumStory,
  buildArtistStory,
  buildFestivalStory,
  buildPerformanceStory,
  buildSetlistStory,
  type Story,
  type StoryContext,
} from '../../formatters/stories';
import {
  getLoadable,
  useAlbum,
  useArtistSummary,
  useFestival,
  usePerformance,
  type Loadable,
} from '../../hooks/useEntities';
import { useAppSelector } from '../../hooks/useStore';
import type { RootStackParams, ScreenProps } from '../../navigation/routeParams';
import type { Setlist } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { selectDaysByFestivalId, selectUpcomingSlots } from '../../store/catalog/catalogSelectors';
import { NotFoundScreen } from '../NotFoundScreen';
import { selectStoryContext } from './selectStoryContext';
import { StoryScreen } from './StoryScreen';
import { TimetableShare } from './TimetableShare';

type ShareParams = RootStackParams['Share'];

interface EntityShareProps<Entity> {
  loadable: Loadable<Entity>;
  /** Such as "this album". */
  subject: string;
  buildStory: (entity: Entity, context: StoryContext) => Story;
}

function EntityShare<Entity>({
  loadable,
  subject,
  buildStory,
}: EntityShareProps<Entity>): ReactElement {
  const context = useAppSelector(selectStoryContext);
  return loadable.status === 'ready' ? (
    <StoryScreen story={buildStory(loadable.entity, context)} />
  ) : (
    <UnloadedScreen {...loadable} subject={subject} />
  );
}

function AlbumShare({ subjectId }: ShareParams): ReactElement {
  const loadable = useAlbum(subjectId);
  return <EntityShare loadable={loadable} subject="this album" buildStory={buildAlbumStory} />;
}

function PerformanceShare({ subjectId }: ShareParams): ReactElement {
  const loadable = usePerformance(subjectId);
  return <EntityShare loadable={loadable} subject="this show" buildStory={buildPerformanceStory} />;
}

function ArtistShare({ subjectId }: ShareParams): ReactElement {
  const loadable = useArtistSummary(subjectId);
  const artistIds = loadable.status === 'ready' ? [loadable.entity.id] : [];
  const nextSlot = useAppSelector(state => selectUpcomingSlots(state, artistIds)[0]);
  return (
    <EntityShare
      loadable={loadable}
      subject="this artist"
      buildStory={(artist, context) => buildArtistStory(artist, nextSlot, context)}
    />
  );
}

function FestivalShare({ subjectId }: ShareParams): ReactElement {
  const loadable = useFestival(subjectId);
  const daysByFestivalId = useAppSelector(selectDaysByFestivalId);
  return (
    <EntityShare
      loadable={loadable}
      subject="this festival"
      buildStory={(festival, context) =>
        buildFestivalStory(festival, daysByFestivalId[festival.id] ?? [], context)
      }
    />
  );
}

/** Returns the setlist of `artistId` at the show, else the show's first. */
function useSetlist(performanceId: string, artistId: string | undefined): Loadable<Setlist> {
  const query = catalogApi.useGetPerformanceSetlistsQuery(performanceId);
  const setlists = getLoadable(query);
  if (setlists.status !== 'ready') {
    return setlists;
  }
  const entity =
    setlists.entity.find(setlist => setlist.artistId === artistId) ?? setlists.entity[0];
  return entity
    ? { status: 'ready', entity }
    : { status: 'notFound', retry: () => void query.refetch() };
}

function SetlistShare({ subjectId, artistId }: ShareParams): ReactElement {
  const performance = usePerformance(subjectId);
  const headlinerId =
    performance.status === 'ready' ? getHeadlinerId(performance.entity) : undefined;
  const loadable = useSetlist(subjectId, artistId ?? headlinerId);
  if (performance.status !== 'ready') {
    return <UnloadedScreen {...performance} subject="this setlist" />;
  }
  return (
    <EntityShare
      loadable={loadable}
      subject="this setlist"
      buildStory={(setlist, context) => buildSetlistStory(setlist, performance.entity, context)}
    />
  );
}

export function ShareScreen({ route: { params } }: ScreenProps<'Share'>): ReactElement {
  switch (params.subjectType) {
    case 'album':
      return <AlbumShare {...params} />;
    case 'artist':
      return <ArtistShare {...params} />;
    case 'festival':
      return <FestivalShare {...params} />;
    case 'performance':
      return <PerformanceShare {...params} />;
    case 'setlist':
      return <SetlistShare {...params} />;
    case 'timetable':
      return <TimetableShare {...params} />;
    default:
      // A link can name any subject type.
      return <NotFoundScreen />;
  }
}
