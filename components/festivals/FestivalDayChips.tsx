import type { ReactElement } from 'react';
import { formatWeekdayDay } from '../../formatters/dates';
import { Chip, ChipRow } from '../controls/Chip';

interface FestivalDayChipsProps {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}

export function FestivalDayChips({ dates, value, onChange }: FestivalDayChipsProps): ReactElement {
  return (
    <ChipRow>
      {dates.map(date => (
        <Chip
          key={date}
          label={formatWeekdayDay(date)}
          isSelected={date === value}
          onPress={() => onChange(date)}
        />
      ))}
    </ChipRow>
  );
}
