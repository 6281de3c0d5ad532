import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { IconButton } from './IconButton';

export function SearchButton(): ReactElement {
  const navigation = useAppNavigation();
  return <IconButton icon="magnify" label="Search" onPress={() => navigation.navigate('Search')} />;
}
