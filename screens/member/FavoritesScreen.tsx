import type { ReactElement } from 'react';
import { StackHeader } from '../../components/layout/headers';

export function FavoritesScreen(): ReactElement {
  return <StackHeader title="Favorites" />;
}
