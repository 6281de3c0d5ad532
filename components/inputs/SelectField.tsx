import type { ReactElement, ReactNode } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { Fill } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from '../controls/Icon';
import { Touchable } from '../controls/Touchable';
import { Field, inputFrameStyle, type FieldProps } from './Field';

interface SelectFieldProps extends FieldProps {
  /** Null shows the placeholder. */
  valueText: string | null;
  placeholder?: string;
  leading?: ReactNode;
  icon?: IconName;
  onPress: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueText,
  placeholder = 'Choose',
  leading,
  icon = 'chevron-down',
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const text = valueText ?? placeholder;
  return (
    <Field {...fieldProps}>
      <Frame
        aria-label={`${fieldProps.label}: ${text}`}
        $borderColor={fieldProps.error ? 'error' : 'outline'}
        onPress={onPress}
      >
        {leading}
        <Fill>
          <AppText color={valueText === null ? 'textSecondary' : 'textPrimary'} numberOfLines={2}>
            {text}
          </AppText>
        </Fill>
        <Icon name={icon} size={20} color="textSecondary" />
      </Frame>
    </Field>
  );
}

const Frame = styled(Touchable)<{ $borderColor: ColorName }>`
  ${inputFrameStyle}
  gap: 8px;
  padding: 4px 12px;
`;
