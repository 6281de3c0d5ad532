import type { ReactElement } from 'react';
import styled from 'styled-components/native';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  isOn: boolean;
  disabled?: boolean;
  onChange: (isOn: boolean) => void;
}

export function Toggle({ label, isOn, disabled, onChange }: ToggleProps): ReactElement {
  return (
    <Target
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Track $isOn={isOn}>
        <Thumb $isOn={isOn} />
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

const Track = styled.View<{ $isOn: boolean }>`
  width: 48px;
  padding: 3px;
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  border: 2px solid ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : theme.colors.outline)};
  border-radius: 14px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.accent : 'transparent')};
`;

const Thumb = styled.View<{ $isOn: boolean }>`
  width: 18px;
  height: 18px;
  border-radius: 9px;
  background-color: ${({ theme, $isOn }) => ($isOn ? theme.colors.onAccent : theme.colors.outline)};
`;
