import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon, type IconName } from '../../../components/controls/Icon';
import { formatZonedTimeRange } from '../../../formatters/editor';
import { formatCount, joinDetails } from '../../../formatters/text';
import type { ApiSchemas } from '../../../services/api/types';
import { AppText } from '../../../theme/AppText';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { Fill, Row } from '../../../theme/primitives';
import type { ColorName } from '../../../theme/themes';
import type { ErrorEntry, SetEntry } from './buildPreviewRows';

const SET_ICONS: Record<SetEntry['kind'], { name: IconName; color: ColorName }> = {
  removed: { name: 'minus-circle-outline', color: 'error' },
  changed: { name: 'clock-edit-outline', color: 'warning' },
  added: { name: 'plus-circle-outline', color: 'accent' },
};

export function ErrorRow({ lineNumber, message, lineText }: ErrorEntry): ReactElement {
  return (
    <Container $gap={12}>
      <Icon name="alert-circle-outline" color="error" size={22} />
      <Fill>
        <AppText variant="captionStrong">{`Line ${lineNumber}: ${message}`}</AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {lineText}
        </AppText>
      </Fill>
    </Container>
  );
}

export function SetRow({ kind, set, timeZone }: SetEntry & { timeZone: string }): ReactElement {
  const formatSchedule = (schedule: ApiSchemas['TimetableSetSchedule']): string =>
    joinDetails(formatZonedTimeRange(schedule, timeZone), schedule.stage);
  const note = joinDetails(
    'isEndInferred' in set && set.isEndInferred && 'The row has no end, so we assumed one',
    'pickCount' in set && set.pickCount > 0 && `Picked by ${formatCount(set.pickCount, 'member')}`,
  );
  return (
    <Container $gap={12}>
      <Icon {...SET_ICONS[kind]} size={22} />
      <Fill>
        <AppText variant="bodyStrong">{set.artistName}</AppText>
        <AppText variant="caption" color={kind === 'changed' ? 'textPrimary' : 'textSecondary'}>
          {formatSchedule(set)}
        </AppText>
        {'previous' in set && (
          <AppText variant="caption" color="textSecondary">
            {`Was ${formatSchedule(set.previous)}`}
          </AppText>
        )}
        {note !== '' && (
          <AppText variant="caption" color="warning">
            {note}
          </AppText>
        )}
      </Fill>
    </Container>
  );
}

const Container = styled(Row)`
  align-items: flex-start;
  padding: 4px ${SCREEN_MARGIN}px 12px;
`;
