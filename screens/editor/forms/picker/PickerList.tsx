import { unionBy, upperFirst } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import {
  OutlineButton,
  TextButton,
  type ButtonAction,
} from '../../../../components/controls/buttons';
import { Chip } from '../../../../components/controls/Chip';
import { IconButton } from '../../../../components/controls/IconButton';
import { BottomBar } from '../../../../components/layout/BottomBar';
import { ListToolbar } from '../../../../components/lists/ListToolbar';
import { MessageState } from '../../../../components/states/MessageState';
import type { EntitySummary } from '../../../../domain/editor/types';
import { ENTITY_NOUNS } from '../../../../formatters/editor';
import { useDebouncedValue } from '../../../../hooks/useDebouncedValue';
import { usePages } from '../../../../hooks/usePages';
import type { EntityType } from '../../../../services/api/types';
import { editorApi } from '../../../../store/editor/editorApi';
import { Fill, Inset } from '../../../../theme/primitives';
import { PagedList } from '../../parts/PagedList';
import { SummaryRow } from '../../parts/SummaryRow';
import type { CreatableType } from './InlineCreateForm';

export interface PickerListProps {
  entityTypes: [EntityType, ...EntityType[]];
  selection: EntitySummary[];
  /** A button below the list. */
  action?: ButtonAction;
  onChoose: (summary: EntitySummary) => void;
  onCreate: (entityType: CreatableType, name: string) => void;
}

export function PickerList({
  entityTypes,
  selection,
  action,
  onChoose,
  onCreate,
}: PickerListProps): ReactElement {
  const [entityType, setEntityType] = useState(entityTypes[0]);
  const [searchText, setSearchText] = useState('');
  // Rows keep their order while the picker is open, however the selection changes.
  const [initialSelection] = useState(selection);
  const name = searchText.trim();
  const searchQuery = useDebouncedValue(name) || undefined;
  const pages = usePages(editorApi.useGetSummaryPagesInfiniteQuery({ entityType, q: searchQuery }));
  const { singular, plural } = ENTITY_NOUNS[entityType];
  const canCreate = entityType === 'artist' || entityType === 'venue';
  const leadingItems = searchQuery
    ? []
    : initialSelection.filter(summary => summary.entityType === entityType);

  return (
    <>
      <ListToolbar
        search={{ placeholder: `Search ${plural}`, value: searchText, onChangeText: setSearchText }}
      >
        {entityTypes.length > 1 &&
          entityTypes.map(type => (
            <Chip
              key={type}
              label={upperFirst(ENTITY_NOUNS[type].plural)}
              isSelected={type === entityType}
              onPress={() => setEntityType(type)}
            />
          ))}
      </ListToolbar>
      {canCreate && (
        <Inset>
          <TextButton
            icon="plus-circle-outline"
            label={name ? `Add “${name}” as a new ${singular}` : `Add a new ${singular}`}
            style={{ justifyContent: 'flex-start' }}
            onPress={() => onCreate(entityType, name)}
          />
        </Inset>
      )}
      <Fill>
        <PagedList
          subject={plural}
          pages={{ ...pages, items: unionBy(leadingItems, pages.items, ({ id }) => id) }}
          emptyState={
            <MessageState
              icon="magnify"
              title={searchQuery ? 'Nothing found.' : `No ${plural} yet`}
            />
          }
          renderItem={({ item }) => (
            <SummaryRow
              summary={item}
              onPress={() => onChoose(item)}
              trailing={
                selection.some(({ id }) => id === item.id) && (
                  <IconButton
                    icon="check-circle"
                    label={`Selected: ${item.title}`}
                    color="accent"
                    onPress={() => onChoose(item)}
                  />
                )
              }
            />
          )}
        />
      </Fill>
      {action && (
        <BottomBar>
          <OutlineButton {...action} />
        </BottomBar>
      )}
    </>
  );
}
