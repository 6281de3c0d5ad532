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
          <SectionHeader
            title="Festivals"
            action={{
              label: 'All festivals',
              onPress: () => navigation.navigate('Tabs', { screen: 'Festivals' }),
            }}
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
          <SectionHeader
            title="New albums"
            action={{
              label: 'All albums',
              onPress: () => navigation.navigate('Tabs', { screen: 'Albums' }),
            }}
          />
          <AlbumShelf albums={albums} />
        </>
      )}
      {newsItems.length > 0 && (
        <>
          <SectionHeader
            title="News"
            action={{ label: 'All news', onPress: () => navigation.navigate('NewsList') }}
          />
          {newsItems.map(newsItem => (
            <NewsRow key={newsItem.id} newsItem={newsItem} />
          ))}
        </>
      )}
    </>
  );
}
