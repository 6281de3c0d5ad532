import { useState, type ReactElement } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { updatePreferences } from '../../store/preferencesSlice';
import { selectActiveCity, selectCities } from '../../store/shows/citySelectors';
import { OptionSheet } from '../sheets/OptionSheet';
import { Chip } from './Chip';
import { IconButton } from './IconButton';

/** The header button that chooses the city. It is absent while there is nothing to choose. */
export function CityButton(): ReactElement | null {
  const dispatch = useAppDispatch();
  const cities = useAppSelector(selectCities);
  const activeCity = useAppSelector(selectActiveCity);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (cities.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton
        icon={activeCity ? 'map-marker' : 'map-marker-outline'}
        color={activeCity ? 'accent' : 'textPrimary'}
        label="Choose a city"
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        title="City"
        subtitle="For the shows on Home and Calendar"
        isVisible={isSheetVisible}
        options={[
          { value: null, label: 'All cities' },
          ...cities.map(city => ({ value: city, label: city })),
        ]}
        value={activeCity}
        onChange={city => dispatch(updatePreferences({ city }))}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Names the active `city`. Pressing it returns to all cities. */
export function CityChip({ city }: { city: string }): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Chip
      isSelected
      role="checkbox"
      icon="close"
      label={city}
      aria-label={`Only ${city}`}
      onPress={() => dispatch(updatePreferences({ city: null }))}
    />
  );
}
