import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { Icon } from '../../../components/controls/Icon';
import { Toggle } from '../../../components/controls/Toggle';
import type { EntitySummary } from '../../../domain/editor/types';
import { formatHiddenReason } from '../../../formatters/editor';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { AppText } from '../../../theme/AppText';
import { SCREEN_MARGIN } from '../../../theme/metrics';
import { Row } from '../../../theme/primitives';
import { SUMMARY_ARTWORK_SIZE, SummaryRow } from '../parts/SummaryRow';

interface EntityListRowProps {
  summary: EntitySummary;
  isBusy: boolean;
  onToggle: () => void;
}

export function EntityListRow({ summary, isBusy, onToggle }: EntityListRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { entityType, id, title, published } = summary;
  const hiddenReason = formatHiddenReason(summary);
  return (
    <>
      <SummaryRow
        summary={summary}
        onPress={() => navigation.navigate('EditorForm', { entityType, entityId: id })}
        trailing={
          <ToggleContainer>
            <Toggle
              label={`Published: ${title}`}
              isOn={published}
              disabled={isBusy}
              onChange={onToggle}
            />
          </ToggleContainer>
        }
      />
      {hiddenReason !== null && (
        <HiddenNote $gap={4}>
          <Icon name="eye-off-outline" size={16} color="warning" />
          <AppText variant="caption" color="warning" numberOfLines={2}>
            {hiddenReason}
          </AppText>
        </HiddenNote>
      )}
    </>
  );
}

const ToggleContainer = styled.View`
  padding: 0 10px 0 4px;
`;

const HiddenNote = styled(Row)`
  margin: -6px ${SCREEN_MARGIN}px 8px ${SCREEN_MARGIN + SUMMARY_ARTWORK_SIZE + 12}px;
`;
