import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { TextButton } from '../../../../components/controls/buttons';
import { formatTimeZoneNote } from '../../../../formatters/editor';
import { formatCount } from '../../../../formatters/text';
import { AppText } from '../../../../theme/AppText';
import { WrappingRow } from '../../../../theme/primitives';
import { WarningCard } from '../../parts/WarningCard';
import { useApplyEdits } from '../fields/useField';
import { moveLineup } from './performanceEdits';
import type { PerformanceValues } from './performanceSchema';

export function TimesNote(): ReactElement {
  const { control } = useFormContext<PerformanceValues>();
  const [timeZone, festival] = useWatch({ control, name: ['timeZone', 'festival'] });
  return (
    <AppText variant="caption" color="textSecondary" style={{ marginTop: -8 }}>
      {formatTimeZoneNote(timeZone)}
      {festival && ' Once saved, a festival day runs from its first set to its last.'}
    </AppText>
  );
}

export function MoveSetsOffer(): ReactElement | null {
  const { control, getValues } = useFormContext<PerformanceValues>();
  const applyEdits = useApplyEdits<PerformanceValues>();
  const unmovedSlotCount = useWatch({
    control,
    compute: ({ startAt, lineupBaseAt, lineup }) => (startAt === lineupBaseAt ? 0 : lineup.length),
  });
  if (unmovedSlotCount === 0) {
    return null;
  }
  const slotCountText = formatCount(unmovedSlotCount, 'set');
  return (
    <WarningCard icon="clock-edit-outline" message="The show has moved. Move its lineup with it?">
      <WrappingRow $gap={24}>
        <TextButton
          label={`Move ${slotCountText}`}
          color="textPrimary"
          onPress={() => applyEdits(moveLineup(getValues()))}
        />
        <TextButton
          label="Keep set times"
          color="textSecondary"
          onPress={() => applyEdits({ lineupBaseAt: getValues('startAt') })}
        />
      </WrappingRow>
    </WarningCard>
  );
}
