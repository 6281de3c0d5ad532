import type { ReactElement } from 'react';
import { UnloadedScreen } from '../../../components/states/UnloadedScreen';
import type { ScreenProps } from '../../../navigation/routeParams';
import { FormSkeleton } from '../forms/FormSkeleton';
import { EditorGate } from '../parts/EditorGate';
import { useEntityDetail } from '../parts/useEntityDetail';
import { TimetableImportForm } from './TimetableImportForm';

function TimetableImport({ festivalId }: { festivalId: string }): ReactElement {
  const detail = useEntityDetail({ entityType: 'festival', id: festivalId });
  return detail.status === 'ready' ? (
    <TimetableImportForm festival={detail.entity.summary} />
  ) : (
    <UnloadedScreen {...detail} subject="this festival" skeleton={<FormSkeleton />} />
  );
}

export function TimetableImportScreen({ route }: ScreenProps<'TimetableImport'>): ReactElement {
  const { festivalId } = route.params;
  return (
    <EditorGate>
      <TimetableImport key={festivalId} festivalId={festivalId} />
    </EditorGate>
  );
}
