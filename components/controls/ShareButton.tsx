import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { RootStackParams } from '../../navigation/routeParams';
import { IconButton } from './IconButton';

export function ShareButton(params: RootStackParams['Share']): ReactElement {
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="export-variant"
      label="Share"
      onPress={() => navigation.navigate('Share', params)}
    />
  );
}
