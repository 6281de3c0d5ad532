import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '../../theme/AppText';
import { Fill } from '../../theme/primitives';
import { Icon, type IconName } from '../controls/Icon';
import { DividedRow } from './DividedRow';

interface MenuRowProps extends PropsWithChildren {
  icon: IconName;
  title: string;
  subtitle?: string;
  onPress: () => void;
}

/** A row that leads to another screen. `children`, such as a badge, stand before the chevron. */
export function MenuRow({ icon, title, subtitle, onPress, children }: MenuRowProps): ReactElement {
  return (
    <DividedRow onPress={onPress}>
      <Icon name={icon} color="textSecondary" />
      <Fill>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      <View>{children}</View>
      <Icon name="chevron-right" color="textSecondary" />
    </DividedRow>
  );
}
