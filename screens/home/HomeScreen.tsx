import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { ChipRow } from '../../components/controls/Chip';
import { CityButton, CityChip } from '../../components/controls/CityFilter';
import { SearchButton } from '../../components/controls/SearchButton';
import { TabHeader } from '../../components/layout/headers';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { CatalogGate } from '../../components/states/gates';
import { NoticeList } from '../../components/states/NoticeList';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { useAppSelector } from '../../hooks/useStore';
import { selectActiveCity } from '../../store/shows/citySelectors';
import { AppText } from '../../theme/AppText';
import { Screen } from '../../theme/primitives';
import { HomeSections } from './HomeSections';
import { HomeSkeleton } from './HomeSkeleton';
import { UpdatesButton } from './UpdatesButton';

/** Below this width, the wordmark at display size does not fit beside three buttons. */
const MIN_LARGE_WORDMARK_WIDTH = 340;

function Wordmark(): ReactElement {
  const variant = useSafeAreaFrame().width < MIN_LARGE_WORDMARK_WIDTH ? 'heading' : 'display';
  return (
    <AppText variant={variant}>
      Sidestage
      <AppText variant={variant} color="accent">
        .
      </AppText>
    </AppText>
  );
}

export function HomeScreen(): ReactElement {
  const city = useAppSelector(selectActiveCity);
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title={<Wordmark />}>
        <CityButton />
        <SearchButton />
        <UpdatesButton />
      </TabHeader>
      {city ? (
        <ChipRow>
          <CityChip city={city} />
        </ChipRow>
      ) : null}
      <OfflineBanner />
      <ScrollView
        ref={scrollRef}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
      >
        <NoticeList />
        <CatalogGate subject="what’s on" skeleton={<HomeSkeleton />}>
          <HomeSections />
        </CatalogGate>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 24 } });
