import { useState, type ReactElement } from 'react';
import { FilledButton, OutlineButton } from '../../components/controls/buttons';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { isReleased } from '../../domain/albums';
import { useOpenExternalUrl } from '../../hooks/useOpenExternalUrl';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { Album } from '../../services/api/types';
import { selectToday } from '../../store/deviceSlice';
import { selectStreamingService, updatePreferences } from '../../store/preferencesSlice';
import { Fill, Row } from '../../theme/primitives';

export function ListenButtons({ album }: { album: Album }): ReactElement | null {
  const dispatch = useAppDispatch();
  const openExternalUrl = useOpenExternalUrl();
  const preferredService = useAppSelector(selectStreamingService)?.toLowerCase();
  const isAlbumReleased = useAppSelector(state => isReleased(album, selectToday(state)));
  const [isChoosing, setIsChoosing] = useState(false);

  const { links } = album;
  const mainLink = links.find(link => link.label.toLowerCase() === preferredService) ?? links[0];
  if (!mainLink) {
    return null;
  }
  const verb = isAlbumReleased ? 'Listen' : 'Pre-save';
  return (
    <Row $gap={8}>
      <Fill>
        <FilledButton
          icon={isAlbumReleased ? 'play' : 'bookmark-outline'}
          label={`${verb} on ${mainLink.label}`}
          onPress={() => openExternalUrl(mainLink.url)}
        />
      </Fill>
      {links.length > 1 && (
        <OutlineButton
          label={`${links.length - 1} more`}
          style={{ alignSelf: 'stretch' }}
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
    </Row>
  );
}
