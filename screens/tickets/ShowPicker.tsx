import { FlashList } from '@shopify/flash-list';
import { compact, uniqBy } from 'es-toolkit';
import { useMemo, useState, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Badge } from '../../components/controls/Badge';
import { SearchField } from '../../components/inputs/SearchField';
import { BottomSpacer } from '../../components/layout/BottomBar';
import { MediaRow } from '../../components/lists/MediaRow';
import { StatusBadge } from '../../components/performances/StatusBadge';
import { MessageState } from '../../components/states/MessageState';
import { normalizeSearchText } from '../../domain/normalizeSearchText';
import { groupByPeriod, type TicketShow } from '../../domain/tickets';
import { formatShowStart } from '../../formatters/performances';
import { useAppSelector } from '../../hooks/useStore';
import { selectSearchableShows } from '../../store/account/ticketSelectors';
import { selectNow, selectToday } from '../../store/deviceSlice';
import { AppText } from '../../theme/AppText';
import { Inset } from '../../theme/primitives';
import { ShowArtwork } from './ShowArtwork';

interface ShowPickerProps {
  selectedShow?: TicketShow;
  onSelect: (show: TicketShow) => void;
}

/** Searches the synced shows. The order is the selected show, upcoming ones, then past ones. */
export function ShowPicker({ selectedShow, onSelect }: ShowPickerProps): ReactElement {
  const now = useAppSelector(selectNow);
  const today = useAppSelector(selectToday);
  const searchableShows = useAppSelector(selectSearchableShows);
  const [query, setQuery] = useState('');

  const shows = useMemo(() => {
    const normalizedQuery = normalizeSearchText(query);
    const matches = searchableShows
      .filter(({ searchText }) => searchText.includes(normalizedQuery))
      .map(({ show }) => show);
    const { upcoming, past } = groupByPeriod(matches, now);
    return uniqBy(
      compact([!normalizedQuery && selectedShow, ...upcoming, ...past]),
      show => show.performanceId,
    );
  }, [now, query, searchableShows, selectedShow]);

  return (
    <>
      <SearchContainer>
        <SearchField placeholder="Show, artist or venue" value={query} onChangeText={setQuery} />
      </SearchContainer>
      <FlashList
        data={shows}
        renderItem={({ item: show }) => (
          <MediaRow
            artwork={<ShowArtwork show={show} width={56} />}
            overline={
              <>
                <AppText variant="captionStrong" color="accent">
                  {formatShowStart(show.performance, today)}
                </AppText>
                <StatusBadge status={show.performance.status} />
                {show.performanceId === selectedShow?.performanceId && (
                  <Badge label="Selected" icon="check" tone="accent" />
                )}
              </>
            }
            title={show.performance.title}
            subtitle={show.performance.venueName}
            onPress={() => onSelect(show)}
          />
        )}
        keyExtractor={show => show.performanceId}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <MessageState
            icon="magnify"
            title="Nothing found."
            message="For a show more than a week ago, open it from the calendar and tap Add ticket."
          />
        }
        ListFooterComponent={BottomSpacer}
      />
    </>
  );
}

const SearchContainer = styled(Inset)`
  padding-bottom: 8px;
`;
