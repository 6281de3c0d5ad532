import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatTimeZoneNote } from '../../../../formatters/editor';
import { formatCount } from '../../../../formatters/text';
import { AppText } from '../../../../theme/AppText';
import { InlinePrompt } from '../../parts/InlinePrompt';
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
  return (
    <InlinePrompt
      icon="clock-edit-outline"
      title="Move the lineup with the show?"
      primaryAction={{
        label: `Move ${formatCount(unmovedSlotCount, 'set')}`,
        onPress: () => applyEdits(moveLineup(getValues())),
      }}
      secondaryAction={{
        label: 'Keep set times',
        onPress: () => applyEdits({ lineupBaseAt: getValues('startAt') }),
      }}
    />
  );
}
