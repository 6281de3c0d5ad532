import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../../components/controls/Badge';
import { createOptions } from '../../../components/controls/choices';
import { UnderlineTabs } from '../../../components/controls/UnderlineTabs';
import { SearchField } from '../../../components/inputs/SearchField';
import { BottomSpacer } from '../../../components/layout/BottomBar';
import { DividedRow } from '../../../components/lists/DividedRow';
import { MessageState } from '../../../components/states/MessageState';
import { buildSearchableSets } from '../../../domain/stageLineups';
import { formatCount } from '../../../formatters/text';
import { useAppSelector } from '../../../hooks/useStore';
import { selectArtistsById } from '../../../store/catalog/catalogSelectors';
import { selectFavoritesByTargetId, selectIsPicked } from '../../../store/member/memberSelectors';
import { AppText } from '../../../theme/AppText';
import { Fill, Inset } from '../../../theme/primitives';
import { getStageColor } from '../../../theme/themes';
import type { FestivalDay } from '../useFestivalDay';
import {
  buildFinderResult,
  findMatchingRows,
  type FinderRow,
  type FinderTarget,
} from './finderRows';

const TAB_LABELS = { stages: 'Stages', favorites: 'Your artists' };

export interface FinderProps {
  day: FestivalDay;
  onSelect: (target: FinderTarget) => void;
}

function ResultRow({ row, day, onSelect }: FinderProps & { row: FinderRow }): ReactElement {
  const { title, detail, stageIndex, slots, target } = buildFinderResult(row, day);
  const pickCount = useAppSelector(
    state => slots.filter(slot => selectIsPicked(state, slot.id)).length,
  );
  return (
    <Inset>
      <DividedRow onPress={() => onSelect(target)}>
        <StageBar $stageIndex={stageIndex} />
        <Fill>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </Fill>
        {pickCount > 0 && (
          <Badge label={target.slotId ? 'Picked' : formatCount(pickCount, 'pick')} />
        )}
      </DividedRow>
    </Inset>
  );
}

/** Lists the stages or the sets of favorite artists, and searches both stages and sets of all days. */
export function Finder({ day, onSelect }: FinderProps): ReactElement {
  const artistsById = useAppSelector(selectArtistsById);
  const favoritesByTargetId = useAppSelector(selectFavoritesByTargetId);
  const [query, setQuery] = useState('');
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('stages');
  const sets = useMemo(() => buildSearchableSets(day.days, artistsById), [artistsById, day.days]);
  const isSearching = query.trim() !== '';

  function getRows(): FinderRow[] {
    if (isSearching) {
      return findMatchingRows(day.lineups, sets, query);
    }
    return tab === 'stages'
      ? day.lineups
      : sets.filter(set => set.slot.artistId in favoritesByTargetId);
  }

  return (
    <Fill $gap={4}>
      <Inset>
        <SearchField placeholder="Stage or artist" value={query} onChangeText={setQuery} />
      </Inset>
      {!isSearching && (
        <UnderlineTabs options={createOptions(TAB_LABELS)} value={tab} onChange={setTab} />
      )}
      <FlashList
        // Each kind of list starts at its top.
        key={isSearching ? 'search' : tab}
        data={getRows()}
        keyExtractor={row => ('slot' in row ? row.slot.id : `stage:${row.stage}`)}
        renderItem={({ item }) => <ResultRow row={item} day={day} onSelect={onSelect} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListFooterComponent={BottomSpacer}
        ListEmptyComponent={
          isSearching ? (
            <MessageState
              icon="magnify"
              title="Nothing found."
              message="No stage or artist at this festival has that name. Try fewer letters."
            />
          ) : (
            <MessageState
              icon="star-outline"
              title="None of your artists yet"
              message="Star an artist on their page, and their sets at this festival appear here."
            />
          )
        }
      />
    </Fill>
  );
}

const StageBar = styled.View<{ $stageIndex: number }>`
  width: 4px;
  align-self: stretch;
  border-radius: 2px;
  background-color: ${({ theme, $stageIndex }) => getStageColor(theme, $stageIndex)};
`;
