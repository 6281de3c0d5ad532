import { upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { Chip } from '../../../components/controls/Chip';
import type { Option } from '../../../components/controls/choices';
import { IconButton } from '../../../components/controls/IconButton';
import { StackHeader } from '../../../components/layout/headers';
import { ListToolbar } from '../../../components/lists/ListToolbar';
import { SyncRefreshControl } from '../../../components/lists/SyncRefreshControl';
import { MessageState } from '../../../components/states/MessageState';
import type { SummaryQuery } from '../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../formatters/editor';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { usePages } from '../../../hooks/usePages';
import type { EntityType } from '../../../services/api/types';
import { editorApi } from '../../../store/editor/editorApi';
import { Divider, Screen } from '../../../theme/primitives';
import { DraftOfferSheet } from '../parts/DraftOfferSheet';
import { ENTITY_ICONS } from '../parts/entityIcons';
import { PagedList } from '../parts/PagedList';
import { UnpublishSheet } from '../parts/UnpublishSheet';
import { EntityListRow } from './EntityListRow';
import { usePublishToggle } from './usePublishToggle';

const VISIBILITY_OPTIONS: Option<SummaryQuery['visibility']>[] = [
  { value: undefined, label: 'All' },
  { value: 'draft', label: 'Drafts' },
  { value: 'hidden', label: 'Hidden' },
];

export function EntityList({ entityType }: { entityType: EntityType }): ReactElement {
  const navigation = useAppNavigation();
  const { singular, plural } = ENTITY_NOUNS[entityType];
  const [searchText, setSearchText] = useState('');
  const [visibility, setVisibility] = useState<SummaryQuery['visibility']>();
  const searchQuery = useDebouncedValue(searchText.trim()) || undefined;
  const query = editorApi.useGetSummaryPagesInfiniteQuery({
    entityType,
    visibility,
    q: searchQuery,
  });
  const pages = usePages(query);
  const { togglePublished, pendingId, unpublishPrompt, draftPrompt } = usePublishToggle();
  const createAction = {
    label: `New ${singular}`,
    onPress: () => navigation.navigate('EditorForm', { entityType }),
  };

  function clearFilters(): void {
    setSearchText('');
    setVisibility(undefined);
  }

  return (
    <Screen>
      <StackHeader title={upperFirst(plural)} hasDivider={false}>
        <IconButton icon="plus" {...createAction} />
      </StackHeader>
      <ListToolbar
        search={{ placeholder: `Search ${plural}`, value: searchText, onChangeText: setSearchText }}
      >
        {VISIBILITY_OPTIONS.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === visibility}
            onPress={() => setVisibility(value)}
          />
        ))}
      </ListToolbar>
      <Divider />
      <PagedList
        subject={plural}
        pages={pages}
        refreshControl={<SyncRefreshControl onRefresh={() => void query.refetch()} />}
        renderItem={({ item }) => (
          <EntityListRow
            summary={item}
            isBusy={item.id === pendingId}
            onToggle={() => void togglePublished(item)}
          />
        )}
        emptyState={
          searchQuery || visibility ? (
            <MessageState
              icon="magnify"
              title="Nothing found."
              message="Try another search or filter."
              action={{ label: `Show all ${plural}`, onPress: clearFilters }}
            />
          ) : (
            <MessageState
              icon={ENTITY_ICONS[entityType]}
              title={`No ${plural} yet`}
              message="What you add stays a draft until you publish it."
              action={{ ...createAction, label: `Add the first ${singular}` }}
            />
          )
        }
      />
      <UnpublishSheet prompt={unpublishPrompt} />
      <DraftOfferSheet prompt={draftPrompt} />
    </Screen>
  );
}
