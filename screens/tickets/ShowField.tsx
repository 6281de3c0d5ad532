import { useState, type ReactElement } from 'react';
import { SelectField } from '../../components/inputs/SelectField';
import { Sheet } from '../../components/sheets/Sheet';
import type { TicketShow } from '../../domain/tickets';
import { formatShowStart } from '../../formatters/performances';
import { joinDetails } from '../../formatters/text';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday } from '../../store/deviceSlice';
import { ShowArtwork } from './ShowArtwork';
import { ShowPicker } from './ShowPicker';

interface ShowFieldProps {
  show?: TicketShow;
  error?: string;
  onChange: (show: TicketShow) => void;
}

export function ShowField({ show, error, onChange }: ShowFieldProps): ReactElement {
  const today = useAppSelector(selectToday);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <SelectField
        label="Show"
        placeholder="Choose a show"
        valueText={show?.performance.title ?? null}
        hint={
          show && joinDetails(formatShowStart(show.performance, today), show.performance.venueName)
        }
        error={error}
        leading={show && <ShowArtwork show={show} width={32} />}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        isFullHeight
        isVisible={isPicking}
        title="Choose a show"
        onClose={() => setIsPicking(false)}
      >
        <ShowPicker
          selectedShow={show}
          onSelect={selectedShow => {
            onChange(selectedShow);
            setIsPicking(false);
          }}
        />
      </Sheet>
    </>
  );
}
