import type { ReactElement } from 'react';
import { AlbumShelf } from '../../components/albums/AlbumShelf';
import { FestivalCard } from '../../components/festivals/FestivalCard';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { NewsRow } from '../../components/news/NewsRow';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { selectHomeContent } from '../../store/shows/homeSelectors';
import { CardStrip } from './CardStrip';
import { TodaySection } from './TodaySection';
import { WeekSection } from './WeekSection';

const FESTIVAL_CARD_WIDTH_FRACTION = 0.84;

function SeeAllHeader({ title, onPress }: { title: string; onPress: () => void }): ReactElement {
  const action = { label: 'See all', 'aria-label': `See all ${title.toLowerCase()}`, onPress };
  return <SectionHeader title={title} action={action} />;
}

export function HomeSections(): ReactElement {
  const navigation = useAppNavigation();
  const { todayShows, weekShows, weekShowCount, festivals, albums, newsItems } =
    useAppSelector(selectHomeContent);

  return (
    <>
      <TodaySection shows={todayShows} />
      <WeekSection shows={weekShows} totalCount={weekShowCount} />
      {festivals.length > 0 && (
        <>
          <SeeAllHeader
            title="Festivals"
            onPress={() => navigation.navigate('Tabs', { screen: 'Festivals' })}
          />
          <CardStrip
            label="Upcoming festivals"
            items={festivals}
            widthFraction={FESTIVAL_CARD_WIDTH_FRACTION}
            renderCard={festival => <FestivalCard festival={festival} />}
          />
        </>
      )}
      {albums.length > 0 && (
        <>
          <SeeAllHeader
            title="New albums"
            onPress={() => navigation.navigate('Tabs', { screen: 'Albums' })}
          />
          <AlbumShelf albums={albums} />
        </>
      )}
      {newsItems.length > 0 && (
        <>
          <SeeAllHeader title="News" onPress={() => navigation.navigate('NewsList')} />
          {newsItems.map(newsItem => (
            <NewsRow key={newsItem.id} newsItem={newsItem} />
          ))}
        </>
      )}
    </>
  );
}
