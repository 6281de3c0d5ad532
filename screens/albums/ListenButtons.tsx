import { useState, type ReactElement } from 'react';
import { FilledButton, OutlineButton, TextButton } from '../../components/controls/buttons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { isReleased } from '../../domain/albums';
import { formatCount } from '../../formatters/text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { selectStreamingService, updatePreferences } from '../../store/preferencesSlice';
import { Column, Fill, Row } from '../../theme/primitives';

export function ListenButtons({ album }: { album: Album }): ReactElement | null {
  const dispatch = useAppDispatch();
  const openExternalUrl = useOpenExternalUrl();
  const preferredService = useAppSelector(selectStreamingService)?.toLowerCase();
  const isAlbumReleased = useAppSelector(state => isReleased(album, selectToday(state)));
  const [isChoosing, setIsChoosing] = useState(false);
  const isNarrow = useIsNarrow();

  const { links } = album;
  const mainLink = links.find(link => link.label.toLowerCase() === preferredService) ?? links[0];
  if (!mainLink) {
    return null;
  }
  const verb = isAlbumReleased ? 'Listen' : 'Pre-save';
  const otherLinkCount = links.length - 1;
  return (
    <Column>
      <Row $gap={8}>
        <Fill>
          <FilledButton
            icon={isAlbumReleased ? 'play' : 'bookmark-outline'}
            label={`${verb} on ${mainLink.label}`}
            onPress={() => openExternalUrl(mainLink.url)}
          />
        </Fill>
        {otherLinkCount > 0 && !isNarrow && (
          <OutlineButton
            label={`${otherLinkCount} more`}
            style={{ alignSelf: 'stretch' }}
            onPress={() => setIsChoosing(true)}
          />
        )}
      </Row>
      {otherLinkCount > 0 && isNarrow && (
        <TextButton
          label={formatCount(otherLinkCount, 'more service')}
          onPress={() => setIsChoosing(true)}
        />
      )}
      <OptionSheet
        title={`${verb} on`}
        subtitle="We’ll offer your choice first next time."
        isVisible={isChoosing}
        options={links.map(link => ({ value: link, label: link.label }))}
        value={mainLink}
        onChange={link => {
          dispatch(updatePreferences({ streamingService: link.label }));
          openExternalUrl(link.url);
        }}
        onClose={() => setIsChoosing(false)}
      />
    </Column>
  );
}
