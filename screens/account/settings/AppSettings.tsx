import { useState, type ReactElement } from 'react';
import { createOptions } from '../../../components/controls/choices';
import { MenuRow } from '../../../components/lists/MenuRow';
import { SectionHeader } from '../../../components/lists/SectionHeader';
import { OptionSheet } from '../../../components/sheets/OptionSheet';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import {
  selectAppearance,
  updatePreferences,
  type Preferences,
} from '../../../store/preferencesSlice';
import { Inset } from '../../../theme/primitives';

const APPEARANCE_LABELS: Record<Preferences['appearance'], string> = {
  dark: 'Dark',
  light: 'Light',
  system: 'System',
};

const APPEARANCE_OPTIONS = createOptions(APPEARANCE_LABELS);

export function AppSettings(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const appearance = useAppSelector(selectAppearance);
  const [isChoosingAppearance, setIsChoosingAppearance] = useState(false);

  return (
    <>
      <SectionHeader title="App" />
      <Inset>
        <MenuRow
          icon="theme-light-dark"
          title="Appearance"
          subtitle={APPEARANCE_LABELS[appearance]}
          onPress={() => setIsChoosingAppearance(true)}
        />
        <MenuRow
          icon="message-text-outline"
          title="Feedback"
          subtitle="Bugs, wrong listings and ideas"
          onPress={() => navigation.navigate('Feedback')}
        />
      </Inset>
      <OptionSheet
        isVisible={isChoosingAppearance}
        title="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => dispatch(updatePreferences({ appearance: value }))}
        onClose={() => setIsChoosingAppearance(false)}
      />
    </>
  );
}
