import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ChipRow, OptionChips } from '../../components/controls/Chip';
import { createOptions } from '../../components/controls/choices';
import { SearchButton } from '../../components/controls/SearchButton';
import { TabHeader } from '../../components/layout/headers';
import { WIDE_POSTER_ASPECT_RATIO } from '../../components/lists/PosterCard';
import { CatalogGate } from '../../components/states/gates';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Skeleton, SkeletonBlock, SkeletonLines } from '../../components/states/skeletons';
import { Column, Screen } from '../../theme/primitives';
import { FestivalList, SpecialList, TourList } from './categoryLists';

type Category = 'festivals' | 'tours' | 'specials';

const CATEGORY_OPTIONS = createOptions<Category>({
  festivals: 'Festivals',
  tours: 'Tours',
  specials: 'Specials',
});

function CardsSkeleton(): ReactElement {
  return (
    <Skeleton>
      {range(2).map(index => (
        <Column key={index} $gap={12}>
          <SkeletonBlock aspectRatio={WIDE_POSTER_ASPECT_RATIO} />
          <SkeletonLines />
        </Column>
      ))}
    </Skeleton>
  );
}

export function FestivalsScreen(): ReactElement {
  const [category, setCategory] = useState<Category>('festivals');
  return (
    <Screen>
      <TabHeader title="Festivals">
        <SearchButton />
      </TabHeader>
      <ChipRow>
        <OptionChips options={CATEGORY_OPTIONS} value={category} onChange={setCategory} />
      </ChipRow>
      <OfflineBanner />
      <CatalogGate subject={category} skeleton={<CardsSkeleton />}>
        {category === 'festivals' && <FestivalList />}
        {category === 'tours' && <TourList />}
        {category === 'specials' && <SpecialList />}
      </CatalogGate>
    </Screen>
  );
}
