import type { ReactElement } from 'react';
import { FestivalCard } from '../../components/festivals/FestivalCard';
import { PerformanceCard } from '../../components/performances/PerformanceCard';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectFestivalList,
  selectSpecials,
  selectTours,
} from '../../store/shows/festivalListSelectors';
import { CardList } from './CardList';
import { TourCard } from './TourCard';

export function FestivalList(): ReactElement {
  const festivals = useAppSelector(selectFestivalList);
  return (
    <CardList
      items={festivals}
      getKey={festival => festival.id}
      renderCard={festival => <FestivalCard festival={festival} />}
      emptyState={{
        icon: 'tent',
        title: 'No festivals coming up',
        message: 'Festivals appear here as soon as their dates are announced.',
      }}
    />
  );
}

export function TourList(): ReactElement {
  const tours = useAppSelector(selectTours);
  return (
    <CardList
      items={tours}
      getKey={tour => tour.firstShow.id}
      renderCard={tour => <TourCard tour={tour} />}
      emptyState={{
        icon: 'van-passenger',
        title: 'No tours coming up',
        message: 'When an artist hits the road, all their dates appear here.',
      }}
    />
  );
}

export function SpecialList(): ReactElement {
  const specials = useAppSelector(selectSpecials);
  return (
    <CardList
      items={specials}
      getKey={show => show.id}
      renderCard={show => <PerformanceCard performance={show} />}
      emptyState={{
        icon: 'creation',
        title: 'No specials coming up',
        message: 'Benefits, anniversaries and other one-off nights appear here.',
      }}
    />
  );
}
