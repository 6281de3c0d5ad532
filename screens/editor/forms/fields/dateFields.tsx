import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch, type FieldValues } from 'react-hook-form';
import { useTheme } from 'styled-components/native';
import { FilledButton, OutlineButton } from '../../../../components/controls/buttons';
import { UnderlineTabs } from '../../../../components/controls/UnderlineTabs';
import { SelectField } from '../../../../components/inputs/SelectField';
import { Sheet } from '../../../../components/sheets/Sheet';
import {
  getInstant,
  getWallClock,
  setTimeWithinDay,
  type WallClock,
} from '../../../../domain/editor/wallClock';
import { formatFullDate } from '../../../../formatters/dates';
import {
  formatTimeOfDay,
  formatTimeZoneNote,
  formatWeekdayFullDate,
  formatZonedDateTime,
} from '../../../../formatters/editor';
import { useServices } from '../../../../hooks/useServices';
import { useAppSelector } from '../../../../hooks/useStore';
import { selectToday } from '../../../../store/deviceSlice';
import { Column } from '../../../../theme/primitives';
import { FullBleed } from '../../parts/FullBleed';
import type { DateDescriptor, DateTimeDescriptor } from '../fieldDescriptors';
import { useField } from './useField';

// The wheels report every value that they rest on, so the form changes only on Done.

export function DateField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: DateDescriptor<Values>;
}): ReactElement {
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const { value, setValue, fieldProps } = useField(descriptor);
  const [isOpen, setIsOpen] = useState(false);
  const [date, setDate] = useState(value);

  function openSheet(): void {
    setDate(value);
    setIsOpen(true);
  }

  function commitDate(): void {
    setValue(date);
    setIsOpen(false);
  }

  return (
    <>
      <SelectField {...fieldProps} valueText={formatFullDate(value)} onPress={openSheet} />
      <Sheet
        title={descriptor.label}
        subtitle={formatWeekdayFullDate(date)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Column $gap={16}>
          <DatePicker label="Date" mode="date" value={date} isDark={isDark} onChange={setDate} />
          <FilledButton label="Done" onPress={commitDate} />
        </Column>
      </Sheet>
    </>
  );
}

export function DateTimeField<Values extends FieldValues>({
  descriptor,
}: {
  descriptor: DateTimeDescriptor<Values>;
}): ReactElement {
  const { label, getTimeZone, getDayStart, initialMode = 'date', isOptional } = descriptor;
  const { DatePicker } = useServices();
  const { isDark } = useTheme();
  const { control, getValues } = useFormContext<Values>();
  const timeZone = useWatch({ control, compute: getTimeZone });
  const { value, setValue, fieldProps } = useField(descriptor);
  const defaultWallClock = { date: useAppSelector(selectToday), time: '12:00' };
  const [isOpen, setIsOpen] = useState(false);
  const [mode, setMode] = useState<keyof WallClock>(initialMode);
  const [wallClock, setWallClock] = useState(defaultWallClock);

  function openSheet(): void {
    setWallClock(value ? getWallClock(value, timeZone) : defaultWallClock);
    setMode(initialMode);
    setIsOpen(true);
  }

  function changeWallClock(pickedValue: string): void {
    setWallClock(
      mode === 'time' && getDayStart
        ? setTimeWithinDay(wallClock, pickedValue, getDayStart(getValues()))
        : { ...wallClock, [mode]: pickedValue },
    );
  }

  function commitInstant(instant: string | null): void {
    setValue(instant);
    setIsOpen(false);
  }

  function commitWallClock(): void {
    // Converting an unchanged value would move an instant that lies in a repeated hour.
    const isUnchanged = value !== null && isEqual(wallClock, getWallClock(value, timeZone));
    commitInstant(isUnchanged ? value : getInstant(wallClock, timeZone));
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        valueText={value && formatZonedDateTime(value, timeZone)}
        placeholder="Not set"
        onPress={openSheet}
      />
      <Sheet
        title={label}
        subtitle={formatTimeZoneNote(timeZone)}
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Column $gap={16}>
          <FullBleed>
            <UnderlineTabs
              options={[
                { value: 'date', label: formatWeekdayFullDate(wallClock.date) },
                { value: 'time', label: formatTimeOfDay(wallClock.time) },
              ]}
              value={mode}
              onChange={setMode}
            />
          </FullBleed>
          <DatePicker
            key={mode}
            label={mode === 'date' ? 'Date' : 'Time'}
            mode={mode}
            value={wallClock[mode]}
            isDark={isDark}
            onChange={changeWallClock}
          />
          <Column $gap={8}>
            <FilledButton label="Done" onPress={commitWallClock} />
            {isOptional && value !== null && (
              <OutlineButton label="Clear" color="outline" onPress={() => commitInstant(null)} />
            )}
          </Column>
        </Column>
      </Sheet>
    </>
  );
}
