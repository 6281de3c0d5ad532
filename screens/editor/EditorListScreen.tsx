import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routeParams';
import { ENTITY_TYPES } from '../../store/api/catalogApi';
import { NotFoundScreen } from '../NotFoundScreen';
import { EntityList } from './list/EntityList';
import { EditorGate } from './parts/EditorGate';

export function EditorListScreen({ route }: ScreenProps<'EditorList'>): ReactElement {
  const { entityType } = route.params;
  if (!ENTITY_TYPES.includes(entityType)) {
    return <NotFoundScreen />;
  }
  return (
    <EditorGate>
      <EntityList key={entityType} entityType={entityType} />
    </EditorGate>
  );
}
