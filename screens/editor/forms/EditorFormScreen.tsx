import { useMemo, type ReactElement } from 'react';
import { UnloadedScreen } from '../../../components/states/UnloadedScreen';
import type { EntityDetail, EntityKey } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import { getLoadable } from '../../../hooks/useEntities';
import { useServices } from '../../../hooks/useServices';
import type { ScreenProps } from '../../../navigation/routeParams';
import type { EntityType } from '../../../services/api/types';
import { ENTITY_TYPES } from '../../../store/api/catalogApi';
import { editorApi } from '../../../store/editor/editorApi';
import { NotFoundScreen } from '../../NotFoundScreen';
import { EditorGate } from '../parts/EditorGate';
import { useEntityDetail } from '../parts/useEntityDetail';
import { getFormDefinition } from './definitions/getFormDefinition';
import { EntityForm } from './EntityForm';
import { FormSkeleton } from './FormSkeleton';
import { loadDetailValues } from './formValues';

function BlankForm({
  entityType,
  defaultTimeZone,
}: {
  entityType: EntityType;
  defaultTimeZone: string;
}): ReactElement {
  const { clock } = useServices();
  const definition = getFormDefinition(entityType);
  const values = useMemo(
    () => definition.createValues({ now: new Date(clock.getNow()).toISOString(), defaultTimeZone }),
    [clock, defaultTimeZone, definition],
  );
  return <EntityForm definition={definition} loadedValues={values} />;
}

function BlankFormLoader({ entityType }: { entityType: EntityType }): ReactElement {
  const overview = getLoadable(editorApi.useGetEditorOverviewQuery(undefined));
  return overview.status === 'ready' ? (
    <BlankForm entityType={entityType} defaultTimeZone={overview.entity.defaultTimeZone} />
  ) : (
    <UnloadedScreen {...overview} subject="the form" skeleton={<FormSkeleton />} />
  );
}

function FilledForm({
  detail,
  isDuplicate,
}: {
  detail: EntityDetail;
  isDuplicate: boolean;
}): ReactElement {
  const definition = getFormDefinition(detail.summary.entityType);
  const duplicateValues = isDuplicate ? definition.duplicateValues : undefined;
  const values = useMemo(() => {
    const savedValues = loadDetailValues(definition, detail);
    return duplicateValues ? duplicateValues(savedValues) : savedValues;
  }, [definition, detail, duplicateValues]);
  return (
    <EntityForm
      definition={definition}
      loadedValues={values}
      summary={duplicateValues ? undefined : detail.summary}
    />
  );
}

function FilledFormLoader({
  entityType,
  id,
  isDuplicate,
}: EntityKey & { isDuplicate: boolean }): ReactElement {
  const detail = useEntityDetail({ entityType, id });
  return detail.status === 'ready' ? (
    <FilledForm detail={detail.entity} isDuplicate={isDuplicate} />
  ) : (
    <UnloadedScreen
      {...detail}
      subject={`this ${ENTITY_NOUNS[entityType].singular}`}
      skeleton={<FormSkeleton />}
    />
  );
}

export function EditorFormScreen({ route }: ScreenProps<'EditorForm'>): ReactElement {
  const { entityType, entityId, duplicateOfId } = route.params;
  if (!ENTITY_TYPES.includes(entityType)) {
    return <NotFoundScreen />;
  }
  const sourceId = entityId ?? duplicateOfId;
  return (
    <EditorGate key={JSON.stringify(route.params)}>
      {sourceId ? (
        <FilledFormLoader entityType={entityType} id={sourceId} isDuplicate={!entityId} />
      ) : (
        <BlankFormLoader entityType={entityType} />
      )}
    </EditorGate>
  );
}
