import type { PropsWithChildren, ReactElement } from 'react';
import styled, { css } from 'styled-components/native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from '../../theme/AppText';
import { RADIUS } from '../../theme/metrics';
import { Column } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown below the field while there is no error. */
  hint?: string;
}

/** The label above an input, and the error or hint below it. */
export function Field({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Column $gap={4}>
      <AppText variant="label" color="textSecondary">
        {label}
      </AppText>
      {children}
      {error ? (
        <AppText role="alert" variant="caption" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}

export const inputFrameStyle = css<{ $borderColor: ColorName }>`
  min-height: 48px;
  flex-direction: row;
  align-items: center;
  border: 1px solid ${({ theme, $borderColor }) => theme.colors[$borderColor]};
  border-radius: ${RADIUS.control}px;
`;

export const InputFrame = styled.View<{ $borderColor: ColorName }>`
  ${inputFrameStyle}
`;
