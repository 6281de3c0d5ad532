import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { FavoriteButton } from '../../components/controls/FavoriteButton';
import { ShareButton } from '../../components/controls/ShareButton';
import { ArtworkHeader, useArtworkScroll } from '../../components/layout/ArtworkHeader';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { UnloadedScreen } from '../../components/states/UnloadedScreen';
import { usePerformance } from '../../hooks/useEntities';
import type { ScreenProps } from '../../navigation/routeParams';
import { Screen } from '../../theme/primitives';
import { Lineup } from './Lineup';
import { PerformanceActions } from './PerformanceActions';
import { PerformanceFacts } from './PerformanceFacts';
import { PerformanceHero } from './PerformanceHero';
import { StatusNotice } from './StatusNotice';
import { TicketBar } from './TicketBar';

const ARTWORK_HEIGHT_FRACTION = 0.38;

export function PerformanceScreen({ route }: ScreenProps<'Performance'>): ReactElement {
  const loadable = usePerformance(route.params.performanceId);
  const artworkHeight = Math.round(useSafeAreaFrame().height * ARTWORK_HEIGHT_FRACTION);
  const { isSolid, scrollProps } = useArtworkScroll(artworkHeight);
  if (loadable.status !== 'ready') {
    return <UnloadedScreen {...loadable} subject="this show" />;
  }

  const performance = loadable.entity;
  return (
    <Screen>
      <ScrollView {...scrollProps} refreshControl={<SyncRefreshControl isBehindHeader />}>
        <PerformanceHero performance={performance} artworkHeight={artworkHeight} />
        <OfflineBanner />
        <StatusNotice performance={performance} />
        <PerformanceFacts performance={performance} />
        <PerformanceActions performance={performance} />
        <Lineup performance={performance} />
        <BottomSpacer />
      </ScrollView>
      <TicketBar performance={performance} />
      <ArtworkHeader title={performance.title} isSolid={isSolid}>
        <ShareButton subjectType="performance" subjectId={performance.id} />
        <FavoriteButton targetType="performance" target={performance} />
      </ArtworkHeader>
    </Screen>
  );
}
