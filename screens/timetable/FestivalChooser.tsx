import { unionBy } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { TextButton } from '../../components/controls/buttons';
import { Icon } from '../../components/controls/Icon';
import { RadioRow } from '../../components/controls/RadioRow';
import { Touchable } from '../../components/controls/Touchable';
import { Sheet } from '../../components/sheets/Sheet';
import { formatDateRange } from '../../formatters/dates';
import { useAppSelector } from '../../hooks/useStore';
import type { Festival } from '../../services/api/types';
import { selectFestivalsWithPicks } from '../../store/timetable/timetableSelectors';
import { AppText } from '../../theme/AppText';
import { MIN_TARGET_SIZE, SCREEN_MARGIN } from '../../theme/metrics';
import { Row } from '../../theme/primitives';

interface FestivalChooserProps {
  festival: Festival;
  onChange: (festivalId: string) => void;
  onAddSets: () => void;
}

/** Names `festival`. The name opens a chooser when the member has picks at other festivals. */
export function FestivalChooser({
  festival,
  onChange,
  onAddSets,
}: FestivalChooserProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const festivals = unionBy(useAppSelector(selectFestivalsWithPicks), [festival], ({ id }) => id);
  const nameText = (
    <AppText variant="bodyStrong" numberOfLines={1}>
      {festival.name}
    </AppText>
  );

  return (
    <>
      <Container $gap={16}>
        {festivals.length > 1 ? (
          <MenuTarget
            aria-label={`${festival.name}, change festival`}
            onPress={() => setIsOpen(true)}
          >
            {nameText}
            <Icon name="chevron-down" size={22} />
          </MenuTarget>
        ) : (
          nameText
        )}
        <TextButton icon="plus" label="Add sets" onPress={onAddSets} />
      </Container>
      <Sheet isVisible={isOpen} title="Your festivals" onClose={() => setIsOpen(false)}>
        {festivals.map(({ id, name, startDate, endDate }) => (
          <RadioRow
            key={id}
            label={name}
            detail={formatDateRange(startDate, endDate)}
            isSelected={id === festival.id}
            onPress={() => {
              onChange(id);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}

const Container = styled(Row)`
  justify-content: space-between;
  padding: 0 ${SCREEN_MARGIN}px;
`;

const MenuTarget = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  flex-shrink: 1;
  flex-direction: row;
  align-items: center;
  gap: 4px;
`;
