import { useState, type ReactElement } from 'react';
import { IconButton } from '../../../components/controls/IconButton';
import { Sheet } from '../../../components/sheets/Sheet';
import { Finder, type FinderProps } from './Finder';

const TITLE = 'Find a stage or artist';

export function FinderButton({ day, onSelect }: FinderProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon="magnify" label={TITLE} onPress={() => setIsOpen(true)} />
      <Sheet isFullHeight isVisible={isOpen} title={TITLE} onClose={() => setIsOpen(false)}>
        <Finder
          day={day}
          onSelect={target => {
            setIsOpen(false);
            onSelect(target);
          }}
        />
      </Sheet>
    </>
  );
}
