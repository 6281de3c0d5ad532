import type { ReactElement } from 'react';
import { sumBy } from 'es-toolkit';
import { MenuRow } from '../../components/lists/MenuRow';
import { formatCount } from '../../formatters/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useStore';
import { editorApi } from '../../store/editor/editorApi';
import { selectIsEditor } from '../../store/editor/editorSelectors';

export function EditorMenuRow(): ReactElement | null {
  const navigation = useAppNavigation();
  const isEditor = useAppSelector(selectIsEditor);
  const { data: overview } = editorApi.useGetEditorOverviewQuery(undefined, { skip: !isEditor });
  if (!isEditor) {
    return null;
  }
  const draftCount = sumBy(overview?.counts ?? [], counts => counts.draftCount);
  return (
    <MenuRow
      icon="pencil-outline"
      title="Editor console"
      subtitle={draftCount > 0 ? formatCount(draftCount, 'draft') : 'Add shows, albums and news'}
      onPress={() => navigation.navigate('EditorHome')}
    />
  );
}
