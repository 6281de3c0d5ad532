import type { PropsWithChildren, ReactElement } from 'react';
import styled from 'styled-components/native';
import { IconButton } from '../../../../components/controls/IconButton';
import { Touchable } from '../../../../components/controls/Touchable';
import { AppText } from '../../../../theme/AppText';
import { Card, Divider, Fill, Row } from '../../../../theme/primitives';
import { formatRowDetail } from '../describeChanges';
import type { RowState } from './useRows';

interface EditableRowProps extends PropsWithChildren {
  row: RowState;
  onToggle: (row: RowState) => void;
  onMoveUp: ((row: RowState) => void) | undefined;
  onRemove: (row: RowState) => void;
}

/** A summary line that opens in place to show `children`, the row's fields. */
export function EditableRow({
  row,
  onToggle,
  onMoveUp,
  onRemove,
  children,
}: EditableRowProps): ReactElement {
  const { index, title, warning, error, isExpanded } = row;
  const detail = formatRowDetail(row);
  const problem = isExpanded ? undefined : (error ?? warning);
  return (
    <>
      <Line>
        <Summary aria-expanded={isExpanded} onPress={() => onToggle(row)}>
          <Position variant="caption" color="textSecondary">
            {index + 1}
          </Position>
          <Fill>
            <AppText variant={isExpanded ? 'bodyStrong' : 'body'} numberOfLines={2}>
              {title}
            </AppText>
            {detail !== '' && (
              <AppText variant="caption" color="textSecondary" numberOfLines={row.schedule ? 2 : 1}>
                {detail}
              </AppText>
            )}
            {problem !== undefined && (
              <AppText variant="caption" color={error ? 'error' : 'warning'}>
                {problem}
              </AppText>
            )}
          </Fill>
        </Summary>
        {onMoveUp && (
          <IconButton
            icon="arrow-up"
            label={`Move ${title} up`}
            color="textSecondary"
            onPress={() => onMoveUp(row)}
          />
        )}
        <IconButton
          icon="close"
          label={`Remove ${title}`}
          color="textSecondary"
          onPress={() => onRemove(row)}
        />
      </Line>
      {isExpanded ? <Card $gap={12}>{children}</Card> : <Divider />}
    </>
  );
}

const Line = styled(Row)`
  margin-right: -10px;
`;

const Summary = styled(Touchable)`
  flex: 1;
  min-height: 52px;
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 6px 0;
`;

const Position = styled(AppText)`
  min-width: 24px;
`;
