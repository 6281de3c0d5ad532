import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { formatWeekdayDay } from '../../formatters/dates';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { Chip } from '../controls/Chip';
import { SelectionScroller } from './SelectionScroller';

interface FestivalDayChipsProps {
  dates: string[];
  value: string;
  onChange: (date: string) => void;
}

export function FestivalDayChips({ dates, value, onChange }: FestivalDayChipsProps): ReactElement {
  return (
    <Container>
      <SelectionScroller role="radiogroup" selectedIndex={dates.indexOf(value)} gap={8}>
        {dates.map(date => (
          <Chip
            key={date}
            label={formatWeekdayDay(date)}
            isSelected={date === value}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            onPress={() => onChange(date)}
          />
        ))}
      </SelectionScroller>
    </Container>
  );
}

const Container = styled.View`
  padding: 4px 0;
`;
