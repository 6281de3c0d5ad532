import { upperFirst } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { ActionTile } from '../../components/controls/ActionTile';
import { Badge } from '../../components/controls/Badge';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { StackHeader } from '../../components/layout/headers';
import { MenuRow } from '../../components/lists/MenuRow';
import { SyncRefreshControl } from '../../components/lists/SyncRefreshControl';
import { LoadErrorState } from '../../components/states/errorStates';
import { RowsSkeleton } from '../../components/states/skeletons';
import type { EntityCounts } from '../../domain/editor/types';
import { ENTITY_NOUNS, formatEntityCounts } from '../../formatters/editor';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getLoadable } from '../../hooks/useEntities';
import type { EntityType } from '../../services/api/types';
import { editorApi } from '../../store/editor/editorApi';
import { AppText } from '../../theme/AppText';
import { Card, Column, Inset, Row, Screen } from '../../theme/primitives';
import { EditorGate } from './parts/EditorGate';
import { ENTITY_ICONS } from './parts/entityIcons';

const SHORTCUT_TYPES: EntityType[] = ['album', 'performance', 'festival'];

function EditorMenu({ counts }: { counts: EntityCounts[] }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Inset $gap={12} style={{ paddingTop: 12 }}>
      {counts.every(({ totalCount }) => totalCount === 0) && (
        <Card $gap={4}>
          <AppText variant="bodyStrong">The guide is empty</AppText>
          <AppText variant="caption" color="textSecondary">
            Start with an album or a show. You can add its artist and venue as you go, and fans see
            nothing until you publish it.
          </AppText>
        </Card>
      )}
      <Row $gap={8} style={{ alignItems: 'stretch' }}>
        {SHORTCUT_TYPES.map(entityType => (
          <ActionTile
            key={entityType}
            icon={ENTITY_ICONS[entityType]}
            label={`New ${ENTITY_NOUNS[entityType].singular}`}
            onPress={() => navigation.navigate('EditorForm', { entityType })}
          />
        ))}
      </Row>
      <Column>
        {counts.map(typeCounts => {
          const { entityType, hiddenCount } = typeCounts;
          return (
            <MenuRow
              key={entityType}
              icon={ENTITY_ICONS[entityType]}
              title={upperFirst(ENTITY_NOUNS[entityType].plural)}
              subtitle={formatEntityCounts(typeCounts)}
              onPress={() => navigation.navigate('EditorList', { entityType })}
            >
              {hiddenCount > 0 && (
                <Badge icon="eye-off-outline" label={`${hiddenCount} hidden`} tone="warning" />
              )}
            </MenuRow>
          );
        })}
        <MenuRow
          icon="message-text-outline"
          title="Feedback"
          subtitle="What fans have sent"
          onPress={() => navigation.navigate('EditorFeedback')}
        />
      </Column>
    </Inset>
  );
}

function EditorHome(): ReactElement {
  const query = editorApi.useGetEditorOverviewQuery(undefined, { refetchOnMountOrArgChange: true });
  const overview = getLoadable(query);
  return (
    <Screen>
      <StackHeader title="Editor console" />
      <ScrollView refreshControl={<SyncRefreshControl onRefresh={() => void query.refetch()} />}>
        {overview.status === 'ready' && <EditorMenu counts={overview.entity.counts} />}
        {overview.status === 'loading' && <RowsSkeleton />}
        {(overview.status === 'error' || overview.status === 'notFound') && (
          <LoadErrorState subject="the console" onRetry={overview.retry} />
        )}
        <BottomSpacer />
      </ScrollView>
    </Screen>
  );
}

export function EditorHomeScreen(): ReactElement {
  return (
    <EditorGate>
      <EditorHome />
    </EditorGate>
  );
}
